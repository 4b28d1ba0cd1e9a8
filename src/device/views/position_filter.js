import {PLAYER_STATES} from 'react-native-youtube-iframe';

const STOPPED_STATES = [PLAYER_STATES.PAUSED, PLAYER_STATES.ENDED];
// Buffering, cued and unstarted occur on the way to playing, and the time can then be 0.
export const SETTLED_STATES = [PLAYER_STATES.PLAYING, ...STOPPED_STATES];
// For this long after a seek, the player can still report the positions that it left.
const SEEK_SETTLING_MS = 2000;
// Two times that are further apart are not one continuous playback.
const MAX_STEP_SECONDS = 5;
const MAX_ADVERT_START_SECONDS = 1.5;
// Unless the duration changes, a jump to 0:00 on the player's own bar looks like an advert. This
// bounds how long that mistake holds the position. A position below it is never held.
const MAX_UNCONFIRMED_ADVERT_SECONDS = 35;

// Decides which of the player's reports, {state, seconds, durationSec}, are positions in the video.
// The IFrame API has no advert state. During an advert, seconds is the advert's own time, and
// durationSec is either the advert's or the video's.
export function createPositionFilter(startSeconds) {
  let videoSeconds = startSeconds;
  // No advert interrupts a paused or ended video.
  let isVideoStopped = false;
  // The latest time of the current advert, or null.
  let advertSeconds = null;
  // {seconds, requestedAtMs} of the latest seek.
  let seek = null;

  function isAdvert({state, seconds, durationSec}, videoDurationSec) {
    const isAtStart = seconds < MAX_ADVERT_START_SECONDS;
    const continuesAdvert =
      advertSeconds !== null &&
      Math.abs(seconds - advertSeconds) <= MAX_STEP_SECONDS;
    if (durationSec > 0 && durationSec < videoDurationSec / 2) {
      return isAtStart || continuesAdvert;
    }
    const interruptsPlayback =
      isAtStart && !isVideoStopped && !STOPPED_STATES.includes(state);
    return (
      (interruptsPlayback || continuesAdvert) &&
      seconds < MAX_UNCONFIRMED_ADVERT_SECONDS &&
      videoSeconds >= MAX_UNCONFIRMED_ADVERT_SECONDS
    );
  }

  function precedesSeek({seconds}) {
    return (
      seek !== null &&
      performance.now() - seek.requestedAtMs < SEEK_SETTLING_MS &&
      Math.abs(seconds - seek.seconds) > MAX_STEP_SECONDS
    );
  }

  return {
    recordSeek(seconds) {
      seek = {seconds, requestedAtMs: performance.now()};
      videoSeconds = seconds;
      isVideoStopped = false;
    },

    // Returns whether report is a position in the video. videoDurationSec is 0 if unknown.
    acceptReport(report, videoDurationSec) {
      const {state, seconds} = report;
      advertSeconds = isAdvert(report, videoDurationSec) ? seconds : null;
      const isPosition =
        advertSeconds === null &&
        SETTLED_STATES.includes(state) &&
        !precedesSeek(report);
      if (isPosition) {
        videoSeconds = seconds;
        isVideoStopped = STOPPED_STATES.includes(state);
      }
      return isPosition;
    },
  };
}
