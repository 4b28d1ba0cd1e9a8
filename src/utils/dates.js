import {convertToAsciiDigits} from './digits';

const FORMAT_OPTIONS = {
  time: {hour: 'numeric', minute: '2-digit'},
  day: {month: 'short', day: 'numeric'},
  date: {year: 'numeric', month: 'short', day: 'numeric'},
  dateTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
};

// Creating an Intl.DateTimeFormat costs milliseconds on Hermes, too much for each list row.
const formatters = new Map();

function formatTime(timeMs, languageCode, formatName) {
  const key = `${languageCode} ${formatName}`;
  if (!formatters.has(key)) {
    formatters.set(
      key,
      new Intl.DateTimeFormat(languageCode, FORMAT_OPTIONS[formatName]),
    );
  }
  // Dates use Latin digits, like video times. Hermes on iOS ignores the numberingSystem option.
  return convertToAsciiDigits(formatters.get(key).format(timeMs));
}

export function formatDateTime(timeMs, languageCode) {
  return formatTime(timeMs, languageCode, 'dateTime');
}

// Returns the time for today, the day for this year, and the full date otherwise.
export function formatShortDate(timeMs, languageCode, nowMs) {
  const date = new Date(timeMs);
  const now = new Date(nowMs);
  if (date.toDateString() === now.toDateString()) {
    return formatTime(timeMs, languageCode, 'time');
  }
  return formatTime(
    timeMs,
    languageCode,
    date.getFullYear() === now.getFullYear() ? 'day' : 'date',
  );
}
