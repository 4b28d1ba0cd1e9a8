import {reaction} from 'mobx';
import {addDisposer, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {forEachInTimeSlices} from '../../rendering/time_slicing';

// Edits reach the timeline once the pen has been up for this long, so a stroke never waits for it.
export const TIMELINE_REFRESH_DELAY_MS = 600;
const MAX_INTERVAL_GAP_MS = 20000;

// The chips of the open note, and when in the loaded video its ink was written.
export const NoteTimeline = types
  .model('NoteTimeline', {})
  .volatile(() => ({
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

    function listPageRevisions() {
      const pages = getRoot(self).workspace.editor?.pages ?? [];
      return pages.map(({id, revision}) => ({id, revision}));
    }

    function scheduleRefresh(pageRevisions) {
      clearTimeout(refreshTimeoutId);
      if (pageRevisions) {
        refreshTimeoutId = setTimeout(
          self.refreshTimeline,
          TIMELINE_REFRESH_DELAY_MS,
        );
      }
    }

    return {
      observeEditor() {
        const {workspace} = getRoot(self);
        addDisposer(
          self,
          reaction(
            () => workspace.editor?.is_writing === false && listPageRevisions(),
            scheduleRefresh,
          ),
        );
        addDisposer(self, cancelRefresh);
      },

      // For another note or another video.
      reloadTimeline() {
        summariesByPageId.clear();
        self.setSummaries([]);
        return self.refreshTimeline();
      },

      // Reads only the pages that changed, a few milliseconds at a time.
      async refreshTimeline() {
        cancelRefresh();
        const refreshId = refreshCount;
        const videoId = getParent(self).video_id;
        const summaries = [];
        await forEachInTimeSlices(listPageRevisions(), page => {
          if (refreshId === refreshCount) {
            summaries.push(readPageSummary(page, videoId));
          }
        });
        if (refreshId === refreshCount) {
          self.setSummaries(summaries);
        }
      },

      setSummaries(summaries) {
        const noteVideoId = getRoot(self).workspace.editor?.video_id;
        // Chips of the note's own lecture come first.
        const getLectureKey = ({payload}) =>
          payload.videoId === noteVideoId ? '' : payload.videoId;
        self.chips = summaries
          .flatMap(summary => summary.chips)
          .sort(
            (first, second) =>
              getLectureKey(first).localeCompare(getLectureKey(second)) ||
              first.payload.seconds - second.payload.seconds,
          );
        self.ink_samples = summaries
          .flatMap(summary => summary.inkSamples)
          .sort((first, second) => first.time_ms - second.time_ms);
      },
    };
  });
