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

  expect(screen.getByLabelText('Lecture position')).toBeEnabled();
});

it('does not shorten the lecture to the duration of an advert', async () => {
  const {store} = await openLoadingLecture();
  const youtubePlayer = loadIframeApi({duration: 0});

  youtubePlayer.duration = 15;
  await reportState(youtubePlayer, PlayerState.PLAYING);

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
