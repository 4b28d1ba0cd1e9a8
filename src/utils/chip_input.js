import {removeInvisibleCharacters} from '@scrawlback/common/invisible_characters.js';
import {AppError} from './app_error';
import {normalizeDigits} from './digits';
import {parseName} from './names';
import {formatTimestamp} from './timestamps';

export const CHIP_TAGS = ['important', 'question', 'exam'];
const MAX_CHIP_LABEL_LENGTH = 60;
// Bounds the time of a lecture whose duration is unknown.
const MAX_SECONDS = 100 * 3600 - 1;

// h:m:s, m:s or s, where every part after the first is below 60.
const CLOCK_PATTERN = /^(?:(?:(\d+):(?=[0-5]?\d:))?(\d+):(?=[0-5]?\d$))?(\d+)$/;
const UNIT_PATTERN = /^(?=\d)(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)?$/;
// Brackets and sentence punctuation around a time that was copied from a text.
const OUTER_PUNCTUATION_PATTERN = /^[([@]|[)\]]?[.,]?$/g;
// After a colon, a point or comma starts a fraction of a second rather than another part.
const FRACTION_PATTERN = /(:\d+)[.,]\d+$/;
const SEPARATOR_PATTERN = / ?[:.,;。،٫] ?| /g;

function toClockText(text) {
  return text.replace(FRACTION_PATTERN, '$1').replace(SEPARATOR_PATTERN, ':');
}

// The last unit may be left out, as in 1h30 and 2m5.
function toUnitText(text) {
  return text
    .replace(/['’′]{2}$/, 's')
    .replace(/ ?(?:h(?:ours?|rs?)?|時間|小时|小時|시간)[., ]*/, 'h')
    .replace(/ ?(?:m(?:in(?:ute)?s?)?|分[钟鐘]?|['’′분])[., ]*/, 'm')
    .replace(/ ?(?:s(?:ec(?:ond)?s?)?|["”秒초])$/, 's')
    .replace(/h\d+$/, '$&m')
    .replace(/m\d+$/, '$&s');
}

// Returns the match of hours, minutes and seconds, or null.
function matchTime(text) {
  const timeText = normalizeDigits(removeInvisibleCharacters(text))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(OUTER_PUNCTUATION_PATTERN, '');
  return (
    CLOCK_PATTERN.exec(toClockText(timeText)) ??
    UNIT_PATTERN.exec(toUnitText(timeText))
  );
}

// Returns the seconds in a time such as 2:05, 1:01:09, 2.05, 2 05, 2m5s, 2 min or 125.
export function parseChipTime(text, durationSec) {
  const match = matchTime(text);
  if (!match) {
    throw new AppError('time_invalid', `text "${text}" is not a time`);
  }
  const [hours, minutes, seconds] = match
    .slice(1)
    .map(part => Number(part ?? 0));
  const totalSeconds = hours * 3600 + minutes * 60 + seconds;
  const maxSeconds = durationSec || MAX_SECONDS;
  if (totalSeconds > maxSeconds) {
    throw new AppError(
      'time_too_late',
      `time ${totalSeconds} s exceeds maxSeconds ${maxSeconds}`,
      {time: formatTimestamp(maxSeconds)},
    );
  }
  return totalSeconds;
}

// The label is optional.
export function parseChipLabel(text) {
  return text.trim() === '' ? '' : parseName(text, MAX_CHIP_LABEL_LENGTH);
}
