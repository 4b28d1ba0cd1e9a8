import '../../test/device/native_modules';

import {PLAYER_STATES} from 'react-native-youtube-iframe';

import {createPositionFilter} from '../../src/device/views/position_filter';

const {BUFFERING, ENDED, PAUSED, PLAYING} = PLAYER_STATES;
const DURATION_SEC = 3000;

// Returns whether the filter accepts the report.
function sendReport(filter, state, seconds, durationSec = DURATION_SEC) {
  return filter.acceptReport({state, seconds, durationSec}, DURATION_SEC);
}

function createPlayingFilter(seconds) {
  const filter = createPositionFilter(seconds);
  sendReport(filter, PLAYING, seconds);
  return filter;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('without an advert', () => {
  it.each([0.5, 1, 2])('accepts the whole first minute at %d×', rate => {
    const filter = createPositionFilter(0);
    const stepSeconds = rate / 4;
    const times = Array.from(
      {length: 60 / stepSeconds},
      (_, index) => index * stepSeconds,
    );

    expect(
      times.filter(seconds => sendReport(filter, PLAYING, seconds)),
    ).toEqual(times);
  });

  it('accepts 0:00 after a seek there crossed a report of 0:04', () => {
    const filter = createPlayingFilter(4);
    filter.recordSeek(0);
    sendReport(filter, PLAYING, 4.25);

    expect(sendReport(filter, PLAYING, 0.1)).toBe(true);
  });

  it('accepts the player’s own skip from 0:08 back to 0:00', () => {
    const filter = createPlayingFilter(8);

    expect(sendReport(filter, PLAYING, 0.1)).toBe(true);
  });

  it.each([PAUSED, PLAYING])(
    'accepts a jump to 0:00 from a pause that buffers and is then %s',
    state => {
      const filter = createPlayingFilter(600);
      sendReport(filter, PAUSED, 600);
      sendReport(filter, BUFFERING, 0);

      expect(sendReport(filter, state, 0)).toBe(true);
    },
  );

  it.each([DURATION_SEC, 0])(
    'accepts a replay after an end that was reported at %i s',
    endSeconds => {
      const filter = createPlayingFilter(DURATION_SEC - 1);
      sendReport(filter, ENDED, endSeconds);

      expect(sendReport(filter, PLAYING, 0.1)).toBe(true);
    },
  );
});

describe('an advert', () => {
  it('is rejected before a resumed lecture starts', () => {
    expect(sendReport(createPositionFilter(600), PLAYING, 0.1)).toBe(false);
  });

  it('is rejected after a seek from a pause', () => {
    const filter = createPlayingFilter(600);
    sendReport(filter, PAUSED, 600);
    filter.recordSeek(1200);
    jest.advanceTimersByTime(3000);

    expect(sendReport(filter, PLAYING, 0.1)).toBe(false);
  });

  it('is rejected at the lecture’s start if it reports its own duration', () => {
    expect(sendReport(createPositionFilter(0), PLAYING, 0.1, 15)).toBe(false);
  });
});
