import {reaction} from 'mobx';
import {addDisposer, getParent, getRoot, types} from 'mobx-state-tree';
import {PAGE_HEIGHT} from '../../ink/page_size';

// In page points: about one line of handwriting.
const VISIBILITY_MARGIN = 32;

// In review mode, keeps the ink that was being written at the current video time on screen.
export const PageFollowing = types.model('PageFollowing', {}).actions(self => {
  let suspendedInterval = null;

  function getReviewTimeMs() {
    const {fade_time_ms, is_review_mode, player} = getParent(self);
    return is_review_mode && player.is_ready ? (fade_time_ms ?? 0) : null;
  }

  function isSuspended(timeMs, sample) {
    return (
      suspendedInterval !== null &&
      timeMs >= suspendedInterval.startMs &&
      sample.time_ms <= suspendedInterval.endMs
    );
  }

  function handleTimeChange(timeMs, previousTimeMs) {
    // Entering or leaving review mode leaves the page where it is.
    if (timeMs === null || previousTimeMs === null) {
      return;
    }
    const {timeline} = getParent(self);
    const sample = timeline.findLatestInkSample(timeMs);
    const previousSample = timeline.findLatestInkSample(previousTimeMs);
    if (sample && sample !== previousSample && !isSuspended(timeMs, sample)) {
      self.revealPosition(sample.page_id, sample.y);
    }
  }

  return {
    observePlayback() {
      addDisposer(self, reaction(getReviewTimeMs, handleTimeChange));
    },

    // Scrolls only if pageY is off screen, because scrolling line by line would hinder reading.
    revealPosition(pageId, pageY) {
      const {editor} = getRoot(self).workspace;
      const top = Math.max(pageY - VISIBILITY_MARGIN, 0);
      const bottom = Math.min(pageY + VISIBILITY_MARGIN, PAGE_HEIGHT - 1);
      const isVisible = editor.visible_areas.some(
        ({pageId: visiblePageId, bounds}) =>
          visiblePageId === pageId &&
          bounds.y <= top &&
          bottom <= bounds.y + bounds.h,
      );
      if (!isVisible) {
        editor.scrollToPage(pageId, pageY);
      }
    },

    // Keeps what the user tapped on screen until playback reaches ink written after endMs.
    suspendFollowing(startMs, endMs) {
      suspendedInterval = {startMs, endMs};
    },
    resumeFollowing() {
      suspendedInterval = null;
    },
  };
});
