import {reaction} from 'mobx';
import {addDisposer, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {forEachInTimeSlices} from '../../rendering/time_slicing';

// Edits reach the timeline once the pen has been up for this long, so a stroke never waits for it.
export const TIMELINE_REFRESH_DELAY_MS = 600;
const MAX_INTERVAL_GAP_MS = 20000;

// By lecture, the note's own first, and then by time.
function sortChips(chips, noteVideoId) {
  const videoIds = [
    ...new Set([noteVideoId, ...chips.map(chip => chip.payload.videoId)]),
  ];
  return chips.sort(
    ({payload: first}, {payload: second}) =>
      videoIds.indexOf(first.videoId) - videoIds.indexOf(second.videoId) ||
      first.seconds - second.seconds,
  );
}

// The chips of the open note, and when in the loaded video its ink was written.
export const NoteTimeline = types
  .model('NoteTimeline', {})
  .volatile(() => ({
    is_loaded: false,
    chips: [],
    // {time_ms, page_id, y} in ascending time.
    ink_samples: [],
  }))
  .views(self => ({
    // {start_ms, end_ms} for each period of continuous writing.
    get writing_intervals() {
      const intervals = [];
      for (const {time_ms} of self.ink_samples) {
        const interval = intervals.at(-1);
        if (interval && time_ms - interval.end_ms <= MAX_INTERVAL_GAP_MS) {
          interval.end_ms = time_ms;
        } else {
          intervals.push({start_ms: time_ms, end_ms: time_ms});
        }
      }
      return intervals;
    },
    // The chip that playback passed last.
    get current_chip() {
      const {video_id, displayed_seconds} = getParent(self);
      return self.chips.findLast(
        ({payload}) =>
          payload.videoId === video_id && payload.seconds <= displayed_seconds,
      );
    },
    findLatestInkSample(timeMs) {
      return self.ink_samples.findLast(sample => sample.time_ms <= timeMs);
    },
  }))
  .actions(self => {
    const {timestamps} = getEnv(self).repositories;
    const summariesByPageId = new Map();
    let refreshTimeoutId = null;
    let refreshCount = 0;

    function cancelRefresh() {
      clearTimeout(refreshTimeoutId);
      refreshCount += 1;
    }

    function readPageSummary({id, revision}, videoId) {
      if (summariesByPageId.get(id)?.revision !== revision) {
        summariesByPageId.set(id, {
          revision,
          chips: timestamps.listPageChips(id),
          inkSamples: timestamps.listInkSamples(id, videoId),
        });
      }
      return summariesByPageId.get(id);
    }

    function scheduleRefresh(delayMs) {
      cancelRefresh();
      refreshTimeoutId = setTimeout(self.refreshTimeline, delayMs);
    }

    function handleEditorChange({editor, isWriting}, previousState) {
      if (isWriting) {
        cancelRefresh();
      } else if (editor && editor === previousState.editor) {
        scheduleRefresh(TIMELINE_REFRESH_DELAY_MS);
      }
    }

    return {
      observeEditor() {
        const {workspace} = getRoot(self);
        const readState = () => ({
          editor: workspace.editor,
          isWriting: workspace.editor?.is_writing,
          saveCount: workspace.editor?.save_count,
        });
        addDisposer(self, reaction(readState, handleEditorChange));
        addDisposer(self, cancelRefresh);
      },

      clearChips() {
        self.chips = [];
        self.is_loaded = false;
      },

      // For another video. Opening a note does not wait for its timeline.
      reloadTimeline() {
        cancelRefresh();
        summariesByPageId.clear();
        self.ink_samples = [];
        if (getRoot(self).workspace.editor) {
          scheduleRefresh(0);
        }
      },

      // Reads only the pages that changed, a few milliseconds at a time.
      async refreshTimeline() {
        cancelRefresh();
        const refreshId = refreshCount;
        const videoId = getParent(self).video_id;
        const summaries = [];
        await forEachInTimeSlices(
          getRoot(self).workspace.editor.pages,
          page => {
            if (refreshId === refreshCount) {
              summaries.push(readPageSummary(page, videoId));
            }
          },
        );
        if (refreshId === refreshCount) {
          self.setSummaries(summaries);
        }
      },

      setSummaries(summaries) {
        self.chips = sortChips(
          summaries.flatMap(summary => summary.chips),
          getParent(self).note_video_id,
        );
        self.ink_samples = summaries
          .flatMap(summary => summary.inkSamples)
          .sort((first, second) => first.time_ms - second.time_ms);
        self.is_loaded = true;
      },
    };
  });
