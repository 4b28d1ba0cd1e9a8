import {reaction} from 'mobx';
import {addDisposer, getParent, getRoot, types} from 'mobx-state-tree';

export const PEN_IDLE_TIMEOUT_MS = 2000;
const RESUME_REWIND_SECONDS = 2;

// The "Pause while I write" setting. is_active means that writing, not the user, paused the video.
export const WritingPause = types
  .model('WritingPause', {})
  .volatile(() => ({is_active: false}))
  .actions(self => {
    let idleTimeoutId = null;

    return {
      observeEditor() {
        const {workspace} = getRoot(self);
        addDisposer(
          self,
          reaction(
            () => workspace.editor?.is_writing,
            self.handleWritingChange,
          ),
        );
        addDisposer(self, () => clearTimeout(idleTimeoutId));
      },

      handleWritingChange(isWriting) {
        const {player} = getParent(self);
        const {settings} = getRoot(self);
        clearTimeout(idleTimeoutId);
        if (!isWriting && self.is_active) {
          idleTimeoutId = setTimeout(self.resumeVideo, PEN_IDLE_TIMEOUT_MS);
        }
        if (isWriting && settings.pause_while_writing && player.is_playing) {
          player.setPlaying(false);
          self.is_active = true;
        }
      },

      resumeVideo() {
        const playback = getParent(self);
        const {player} = playback;
        player.seekTo(player.position_seconds - RESUME_REWIND_SECONDS);
        playback.playVideo();
      },

      cancelResume() {
        clearTimeout(idleTimeoutId);
        self.is_active = false;
      },
    };
  });
