import {act, fireEvent, screen} from '@testing-library/react-native';
import {seedPages} from '../../test/editor';
import {openLectureScreen, waitForTimeline} from '../../test/lecture_screen';
import {matchTitle, openNoteFromLibrary} from '../../test/library';
import {
  createChip,
  createTimedStroke,
  OTHER_VIDEO_ID,
  VIDEO_ID,
} from '../../test/playback';
import {
  getPlayerState,
  setPlayerLoadResult,
  setPlayerTime,
} from '../../test/player';
import {
  PHONE_SIZE,
  pressButton,
  pressControl,
  renderApp,
} from '../../test/screens';

function getTimestampButton() {
  return screen.getByRole('button', {name: 'Insert timestamp'});
}

describe('the timestamp button', () => {
  it('is disabled in a note with no video', async () => {
    const app = await renderApp();
    await act(async () => seedPages(app));

    await openNoteFromLibrary('Algebra', 'Week 1');

    expect(getTimestampButton()).toBeDisabled();
  });

  it('is disabled until the player is ready', async () => {
    setPlayerLoadResult('pending');

    await openLectureScreen();

    expect(getTimestampButton()).toBeDisabled();
  });

  it('shows the current time', async () => {
    await openLectureScreen();

    await setPlayerTime(419.6);

    expect(getTimestampButton()).toHaveTextContent(/6:59/);
  });
});

describe('the controls', () => {
  it.each([
    ['Back 10 seconds', 115],
    ['Forward 10 seconds', 135],
  ])(
    '"%s" moves the video from 2:05 to second %i',
    async (label, expectedSeconds) => {
      await openLectureScreen();
      await setPlayerTime(125);

      await pressButton(label);

      expect(getPlayerState().seconds).toBe(expectedSeconds);
    },
  );

  it('change the speed', async () => {
    await openLectureScreen();

    await pressButton('Speed: 1×');
    await pressControl('menuitem', '1.5×');

    expect(getPlayerState().playbackRate).toBe(1.5);
  });

  it('seek to where the scrubber is released', async () => {
    await openLectureScreen();
    const scrubber = screen.getByLabelText('Lecture position');
    // The track is inset by 8 points, so it is 300 points long and starts at pageX 28.
    fireEvent(scrubber, 'layout', {
      nativeEvent: {layout: {width: 316, height: 52}},
    });

    fireEvent(scrubber, 'responderGrant', {
      nativeEvent: {pageX: 50, locationX: 30},
    });
    fireEvent(scrubber, 'responderRelease', {nativeEvent: {pageX: 178}});

    expect(getPlayerState().seconds).toBe(1500);
  });

  it('leave out the duration where two times do not fit', async () => {
    await openLectureScreen();
    const scrubber = screen.getByLabelText('Lecture position');

    fireEvent(scrubber, 'layout', {
      nativeEvent: {layout: {width: 92, height: 52}},
    });

    expect(scrubber).toHaveTextContent('0:00');
  });

  it('mark chips and writing on the scrubber', async () => {
    await openLectureScreen({
      items: [createChip({seconds: 750}), createTimedStroke(1500)],
    });

    expect(screen.getByTestId('chip-mark')).toHaveStyle({left: '25%'});
    expect(screen.getByTestId('writing-mark')).toHaveStyle({left: '50%'});
  });
});

describe('a video that cannot be shown', () => {
  it('says "Video unavailable" and keeps the note', async () => {
    setPlayerLoadResult('unavailable');

    await openLectureScreen({items: [createChip({seconds: 125})]});

    expect(screen.getByText('Video unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Play from 2:05')).toBeOnTheScreen();
  });

  it('opens in YouTube at the tapped chip’s time', async () => {
    setPlayerLoadResult('unavailable');
    const {services} = await openLectureScreen({
      items: [createChip({seconds: 125})],
    });

    await pressButton('Play from 2:05');
    await pressButton('Open in YouTube');

    expect(services.linking.openedUrls).toEqual([
      `https://www.youtube.com/watch?v=${VIDEO_ID}&t=125`,
    ]);
  });

  it('loads on Retry', async () => {
    setPlayerLoadResult('load_failed');
    await openLectureScreen();
    setPlayerLoadResult('ready');

    await pressButton('Retry');

    expect(getTimestampButton()).toBeEnabled();
  });

  it('says that the device is offline until it reconnects', async () => {
    const app = await openLectureScreen();
    await pressButton('Back');
    await act(async () => app.services.network.setOnline(false));
    await pressButton(matchTitle('Week 1'));
    await waitForTimeline(app);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    await act(async () => app.services.network.setOnline(true));

    expect(getTimestampButton()).toBeEnabled();
  });
});

describe('a hidden video', () => {
  function coverEditor() {
    const editorScreen = screen.UNSAFE_root.findAll(
      node => node.props.route?.name === 'Editor' && node.props.navigation,
    )[0];
    editorScreen.props.navigation.push('Tabs');
  }

  it.each([
    ['in the background', app => app.services.lifecycle.setState('background')],
    ['when it is collapsed', app => app.store.playback.setCollapsed(true)],
    ['under another screen', coverEditor],
  ])('pauses %s', async (_, hideVideo) => {
    const app = await openLectureScreen();
    await pressButton('Play');

    await act(async () => hideVideo(app));

    expect(getPlayerState().isPlaying).toBe(false);
  });

  it('pauses again if it starts by itself in the background', async () => {
    const {services} = await openLectureScreen();
    await act(async () => services.lifecycle.setState('background'));

    await pressButton('Video');

    expect(getPlayerState().isPlaying).toBe(false);
  });

  it('expands and plays when a chip is tapped', async () => {
    const {store} = await openLectureScreen({
      items: [createChip({seconds: 125})],
    });
    act(() => store.playback.setCollapsed(true));

    await pressButton('Play from 2:05');

    expect(screen.getByText('Playing · 2:05')).toBeOnTheScreen();
  });
});

it('follows a chip into another lecture and back on a phone', async () => {
  const app = await openLectureScreen({
    windowSize: PHONE_SIZE,
    items: [createChip({videoId: OTHER_VIDEO_ID, seconds: 90})],
  });
  await setPlayerTime(600);
  await pressButton('Play from 1:30');
  expect(getPlayerState()).toMatchObject({
    videoId: OTHER_VIDEO_ID,
    seconds: 90,
    isPlaying: true,
  });

  await pressButton('Back to my lecture');
  await waitForTimeline(app);

  expect(getPlayerState()).toMatchObject({videoId: VIDEO_ID, seconds: 600});
});
