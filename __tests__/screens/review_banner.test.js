import {screen} from '@testing-library/react-native';
import {openLectureScreen, waitForTimeline} from '../../test/lecture_screen';
import {openNoteFromLibrary} from '../../test/library';
import {createTimedStroke} from '../../test/playback';
import {drawStroke} from '../../test/pointer_input';
import {PHONE_SIZE, pressButton, restartApp} from '../../test/screens';

const TIP = 'Your handwriting can replay the lecture. Try it';

it('offers review mode after the first stroke beside a lecture', async () => {
  await openLectureScreen();
  expect(screen.queryByText(TIP)).toBeNull();

  await drawStroke([
    [100, 100],
    [300, 100],
  ]);

  expect(await screen.findByText(TIP)).toBeOnTheScreen();
});

it('explains review mode once the offer is accepted', async () => {
  await openLectureScreen({items: [createTimedStroke(125)]});

  await pressButton(TIP);

  expect(screen.getByText(/Tap anything you wrote/)).toBeOnTheScreen();
});

it('hides the offer while the page panel is open on a phone', async () => {
  await openLectureScreen({
    windowSize: PHONE_SIZE,
    items: [createTimedStroke(125)],
  });
  await screen.findByText(TIP);

  await pressButton('Pages');
  await screen.findAllByTestId('page-image', {includeHiddenElements: true});

  expect(screen.queryByText(TIP)).toBeNull();
});

it.each(['Close', 'Review mode'])(
  'does not offer it again after "%s" and a restart',
  async buttonName => {
    const app = await openLectureScreen({items: [createTimedStroke(125)]});
    await pressButton(buttonName);

    const restartedApp = await restartApp(app);
    await openNoteFromLibrary('Algebra', 'Week 1');
    await waitForTimeline(restartedApp);

    expect(screen.queryByText(TIP)).toBeNull();
  },
);
