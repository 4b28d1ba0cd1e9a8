import {formatTimestamp, getSeekSeconds} from '../../src/utils/timestamps';

describe('formatTimestamp', () => {
  it.each([
    [0, '0:00'],
    [419.6, '6:59'],
    [420, '7:00'],
    [3599.9, '59:59'],
    [3600, '1:00:00'],
    [3669, '1:01:09'],
  ])('displays %d seconds as %s', (seconds, expectedText) => {
    expect(formatTimestamp(seconds)).toBe(expectedText);
  });
});

describe('getSeekSeconds', () => {
  it('keeps a time inside the video', () => {
    expect(getSeekSeconds(125, 1820)).toBe(125);
  });

  it('clamps to the duration less one second', () => {
    expect(getSeekSeconds(3669, 1820)).toBe(1819);
  });

  it.each([null, 0])('does not clamp when the duration is %s', durationSec => {
    expect(getSeekSeconds(3669, durationSec)).toBe(3669);
  });

  it('clamps a negative time to the start', () => {
    expect(getSeekSeconds(-5, 1820)).toBe(0);
  });
});
