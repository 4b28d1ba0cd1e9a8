import {clampValue} from './numbers';

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

// Returns m:ss, or h:mm:ss from one hour.
export function formatTimestamp(seconds) {
  const totalSeconds = Math.floor(seconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

// durationSec is null or 0 for live streams and until the player reports it.
export function getSeekSeconds(seconds, durationSec) {
  const maxSeconds = durationSec ? durationSec - 1 : Infinity;
  return clampValue(seconds, 0, maxSeconds);
}
