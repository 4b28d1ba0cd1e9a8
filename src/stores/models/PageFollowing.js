import {reaction} from 'mobx';
import {addDisposer, getParent, getRoot, types} from 'mobx-state-tree';

// In page points. Nearer ink is still on screen, and scrolling line by line would hinder reading.
const MIN_SCROLL_DISTANCE = 160;

// In review mode, scrolls to the ink that was being written at the current video time.
export const PageFollowing = types.model('PageFollowing', {}).actions(self => {
  let followedSample = null;
  let suspendedInterval = null;

  function followSample(sample) {
    const timeMs = getParent(self).fade_time_ms;
    const isSuspended =
      suspendedInterval !== null &&
      timeMs >= suspendedInterval.startMs &&
      sample.time_ms <= suspendedInterval.endMs;
    const {editor} = getRoot(self).workspace;
    const isOnScreen =
      followedSample?.page_id === sample.page_id &&
      Math.abs(followedSample.y - sample.y) < MIN_SCROLL_DISTANCE;
    if (!isSuspended && !isOnScreen) {
      followedSample = sample;
      editor.scrollToPage(sample.page_id, sample.y);
    }
  }

  function findCurrentSample() {
    const {fade_time_ms, timeline} = getParent(self);
    return fade_time_ms === null
      ? null
      : timeline.findLatestInkSample(fade_time_ms);
  }

  return {
    observePlayback() {
      // Entering review mode leaves the page where it is.
      const handleSampleChange = (sample, previousSample) =>
        sample && previousSample !== null && followSample(sample);
      addDisposer(self, reaction(findCurrentSample, handleSampleChange));
    },

    // Keeps what the user tapped on screen until ink written after endMs is reached.
    suspendFollowing(startMs, endMs) {
      suspendedInterval = {startMs, endMs};
      followedSample = null;
    },
    resumeFollowing() {
      suspendedInterval = null;
    },
  };
});
