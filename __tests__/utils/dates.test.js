import {formatShortDate} from '../../src/utils/dates';

const NOW_MS = new Date(2027, 5, 15, 18).getTime();

it.each([
  ['the time for today', new Date(2027, 5, 15, 9, 5), '9:05'],
  ['the day for this year', new Date(2027, 4, 24), '24. Mai'],
  ['the full date for another year', new Date(2026, 4, 24), '24. Mai 2026'],
])('shows %s', (_title, date, expectedText) => {
  expect(formatShortDate(date.getTime(), 'de', NOW_MS)).toBe(expectedText);
});

it('formats a Bengali date with Latin digits', () => {
  const timeMs = new Date(2026, 4, 24).getTime();

  expect(formatShortDate(timeMs, 'bn', NOW_MS)).toMatch(/24.+2026/);
});
