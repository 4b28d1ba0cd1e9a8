// Runs the editor with the phone's video adapter instead of the fake player.
import '../../test/device/native_modules';

import {act, fireEvent, screen} from '@testing-library/react-native';

import {VideoPlayer} from '../../src/device/views/video_player';
import {PEN_IDLE_TIMEOUT_MS} from '../../src/stores/models/WritingPause';
import {advanceTime, loadIframeApi} from '../../test/device/youtube_page';
import {PlayerState} from '../../test/device/youtube_player';
import {openLectureScreen} from '../../test/lecture_screen';
import {createChip, OTHER_VIDEO_ID, VIDEO_ID} from '../../test/playback';
import {TEST_VIDEO} from '../../test/repositories';
import {pressButton} from '../../test/screens';
import {createTestServices} from '../../test/store';

const PROGRESS_INTERVAL_MS = 250;

function openLoadingLecture(noteOptions) {
  const services = createTestServices();
  services.views = {...services.views, VideoPlayer};
  return openLectureScreen({services, ...noteOptions});
}

function reportTime(youtubePlayer, seconds) {
  youtubePlayer.currentTime = seconds;
  advanceTime(2 * PROGRESS_INTERVAL_MS, 50);
}

// Returns the app and its youtubePlayer, playing at 10:00.
async function playLecture({duration = 3000, ...noteOptions} = {}) {
  const app = await openLoadingLecture(noteOptions);
  const youtubePlayer = loadIframeApi({duration});
  await pressButton('Play');
  reportTime(youtubePlayer, 600);
  await act(async () => {});
  return {...app, youtubePlayer};
}

function reportState(youtubePlayer, state) {
  youtubePlayer.setState(state);
  advanceTime();
  return act(async () => {});
}

// Runs the player's clock from 0 to endSeconds.
function restartClock(youtubePlayer, endSeconds) {
  for (let seconds = 0; seconds <= endSeconds; seconds += 4) {
    reportTime(youtubePlayer, seconds);
  }
}

function getTimestampButton() {
  return screen.getByLabelText('Insert timestamp');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the time of two quick skips when a report from before both arrives', async () => {
  const {youtubePlayer} = await playLecture();
  fireEvent.press(screen.getByLabelText('Forward 10 seconds'));
  fireEvent.press(screen.getByLabelText('Forward 10 seconds'));

  reportTime(youtubePlayer, 600.25);

  expect(getTimestampButton()).toHaveTextContent(/10:20/);
});

it.each(['BUFFERING', 'UNSTARTED'])(
  'keeps the time while the player is %s and its own time is 0',
  async stateName => {
    const {youtubePlayer} = await playLecture();
    await reportState(youtubePlayer, PlayerState[stateName]);

    reportTime(youtubePlayer, 0);

    expect(getTimestampButton()).toHaveTextContent(/10:00/);
  },
);

it('plays from a chip after a pause inside the player', async () => {
  const {youtubePlayer} = await playLecture({
    items: [createChip({seconds: 125})],
  });
  await reportState(youtubePlayer, PlayerState.PAUSED);

  await pressButton('Play from 2:05');

  expect(youtubePlayer).toMatchObject({
    state: PlayerState.PLAYING,
    currentTime: 125,
  });
});

it('plays a chip of another lecture once that lecture has loaded', async () => {
  await playLecture({
    items: [createChip({videoId: OTHER_VIDEO_ID, seconds: 90})],
  });

  await pressButton('Play from 1:30');
  const youtubePlayer = loadIframeApi();
  await act(async () => {});

  expect(youtubePlayer).toMatchObject({
    state: PlayerState.PLAYING,
    options: {videoId: OTHER_VIDEO_ID, playerVars: {start: 90}},
  });
});

it('resumes after writing that began while the video was buffering', async () => {
  const {store, editor, youtubePlayer} = await playLecture();
  act(() => store.settings.updateSettings({pause_while_writing: true}));
  await reportState(youtubePlayer, PlayerState.BUFFERING);
  youtubePlayer.setState(PlayerState.PLAYING);
  act(() => editor.setWriting(true));
  advanceTime();

  act(() => editor.setWriting(false));
  await act(async () => jest.advanceTimersByTime(PEN_IDLE_TIMEOUT_MS));

  expect(youtubePlayer).toMatchObject({
    state: PlayerState.PLAYING,
    currentTime: 598,
  });
});

it('enables the scrubber once playback reveals the duration', async () => {
  await openLoadingLecture({video: {...TEST_VIDEO, duration_sec: null}});
  const youtubePlayer = loadIframeApi({duration: 0});

  youtubePlayer.duration = 3000;
  await reportState(youtubePlayer, PlayerState.PLAYING);
  reportTime(youtubePlayer, 0.25);

  expect(screen.getByLabelText('Lecture position')).toBeEnabled();
});

it('does not shorten the lecture to the duration of an advert', async () => {
  const {store} = await openLoadingLecture();
  const youtubePlayer = loadIframeApi({duration: 0});

  youtubePlayer.duration = 15;
  await reportState(youtubePlayer, PlayerState.PLAYING);
  reportTime(youtubePlayer, 0.25);

  expect(store.playback.player.duration_sec).toBe(3000);
});

it('saves an ended lecture as watched although its last time arrives later', async () => {
  const {repositories, youtubePlayer} = await playLecture();

  await reportState(youtubePlayer, PlayerState.ENDED);
  reportTime(youtubePlayer, 3000);

  expect(repositories.videos.getVideo(VIDEO_ID)).toMatchObject({
    position_sec: 0,
    completed: 1,
  });
});

it('plays an ended lecture from its start', async () => {
  const {youtubePlayer} = await playLecture();
  await reportState(youtubePlayer, PlayerState.ENDED);

  await pressButton('Play');

  expect(youtubePlayer).toMatchObject({
    state: PlayerState.PLAYING,
    currentTime: 0,
  });
});

it('plays from a chip that was tapped while the WebView restarted', async () => {
  await playLecture({items: [createChip({seconds: 125})]});
  act(() => screen.UNSAFE_getByType('WebView').props.onRenderProcessGone());

  await pressButton('Play from 2:05');

  expect(loadIframeApi({duration: 3000})).toMatchObject({
    state: PlayerState.PLAYING,
    currentTime: 125,
  });
});

describe.each([
  ['its own duration', {duration: 15}],
  ['the lecture’s duration', {}],
  ['the buffering state', {state: PlayerState.BUFFERING}],
])('an advert that reports %s', (_title, playerFields) => {
  async function playAdvert() {
    const app = await playLecture();
    Object.assign(app.youtubePlayer, playerFields);
    restartClock(app.youtubePlayer, 12);
    return app;
  }

  it('leaves a new chip at the lecture’s time', async () => {
    await playAdvert();

    await pressButton('Insert timestamp');

    expect(screen.getByLabelText('Play from 10:00')).toBeOnTheScreen();
  });

  it('leaves new ink at the lecture’s time', async () => {
    const {store} = await playAdvert();

    expect(store.playback.getVideoTime().video_time_ms).toBe(600000);
  });

  it('is not saved as progress when it is paused', async () => {
    const {repositories, youtubePlayer} = await playAdvert();

    await reportState(youtubePlayer, PlayerState.PAUSED);
    reportTime(youtubePlayer, 14.5);

    expect(repositories.videos.getVideo(VIDEO_ID)).toMatchObject({
      position_sec: 600,
      duration_sec: 3000,
      completed: 0,
    });
  });

  it('ends when the lecture’s time returns', async () => {
    const {youtubePlayer} = await playAdvert();

    Object.assign(youtubePlayer, {state: PlayerState.PLAYING, duration: 3000});
    reportTime(youtubePlayer, 601);

    expect(getTimestampButton()).toHaveTextContent(/10:01/);
  });
});

describe('a clock that restarts at 0:00', () => {
  it('is an advert’s for as long as the duration is not the lecture’s', async () => {
    const {youtubePlayer} = await playLecture();

    youtubePlayer.duration = 180;
    restartClock(youtubePlayer, 60);

    expect(getTimestampButton()).toHaveTextContent(/10:00/);
  });

  it('is the lecture’s after 35 seconds with the lecture’s duration', async () => {
    const {youtubePlayer} = await playLecture();

    restartClock(youtubePlayer, 36);

    expect(getTimestampButton()).toHaveTextContent(/0:36/);
  });

  it('is the lecture’s if the player is paused', async () => {
    const {store, youtubePlayer} = await playLecture();
    await reportState(youtubePlayer, PlayerState.PAUSED);

    reportTime(youtubePlayer, 0);

    expect(store.playback.player.position_seconds).toBe(0);
  });

  it('is the lecture’s after the app seeks there', async () => {
    const {store, youtubePlayer} = await playLecture();
    act(() => store.playback.seekTo(0));

    restartClock(youtubePlayer, 4);

    expect(getTimestampButton()).toHaveTextContent(/0:04/);
  });

  it('is the lecture’s when the player’s own button replays it', async () => {
    const {youtubePlayer} = await playLecture();
    await reportState(youtubePlayer, PlayerState.ENDED);
    reportTime(youtubePlayer, 3000);

    youtubePlayer.seekTo(0);
    restartClock(youtubePlayer, 8);

    expect(getTimestampButton()).toHaveTextContent(/0:08/);
  });
});
