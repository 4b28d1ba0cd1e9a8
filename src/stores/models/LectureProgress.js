import {reaction} from 'mobx';
import {addDisposer, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {readData} from '../repository_access';

const SAVE_INTERVAL_SECONDS = 5;
const COMPLETED_FRACTION = 0.95;

// Saves the position of the note's lecture as it changes, so that a killed app resumes too.
export const LectureProgress = types
  .model('LectureProgress', {})
  .views(self => ({
    // The row for the Continue card, or null.
    get last_lecture() {
      const {lock} = getRoot(self);
      return readData(self, ({progress}) =>
        progress.findLastLecture(lock.canAccess),
      );
    },

    // null while there is nothing to save. Following a chip into another lecture leaves that
    // lecture's position as it was.
    get current_progress() {
      const {player, is_other_lecture} = getParent(self);
      if (!player.is_ready || is_other_lecture) {
        return null;
      }
      const {video_id, duration_sec, has_ended, whole_seconds} = player;
      const isNearEnd =
        duration_sec !== null &&
        whole_seconds >= duration_sec * COMPLETED_FRACTION;
      return {
        video_id,
        duration_sec,
        // A finished lecture reopens at its start.
        position_sec: has_ended ? 0 : whole_seconds,
        completed: has_ended || isNearEnd,
      };
    },
  }))
  .actions(self => {
    let savedProgress = null;
    let unsavedProgress = null;

    function saveProgress() {
      try {
        getEnv(self).repositories.progress.saveProgress(unsavedProgress);
      } catch {
        // A full disk must not stop playback. The editor reports it when it affects the note.
      }
      savedProgress = unsavedProgress;
      unsavedProgress = null;
    }

    function isSaveDue({progress, isPlaying, isWriting}) {
      if (!progress) {
        return true;
      }
      const distance = Math.abs(
        progress.position_sec - savedProgress.position_sec,
      );
      return !isWriting && (!isPlaying || distance >= SAVE_INTERVAL_SECONDS);
    }

    function handleStateChange(state, previousState) {
      if (!previousState.progress) {
        // The player has just become ready, at the position that is already stored.
        savedProgress = state.progress;
      } else if (state.progress && state.progress !== previousState.progress) {
        unsavedProgress = state.progress;
      }
      if (unsavedProgress && isSaveDue(state)) {
        saveProgress();
      }
    }

    return {
      observePlayer() {
        const {workspace} = getRoot(self);
        const {player} = getParent(self);
        const readState = () => ({
          progress: self.current_progress,
          isPlaying: player.is_playing,
          isWriting: workspace.editor?.is_writing,
        });
        addDisposer(self, reaction(readState, handleStateChange));
      },
    };
  });
