import {screen} from '@testing-library/react-native';
import {openLectureScreen, waitForTimeline} from '../../test/lecture_screen';
import {openNoteFromLibrary} from '../../test/library';
import {createTimedStroke} from '../../test/playback';
import {tapPage} from '../../test/pointer_input';
import {pressButton, restartApp} from '../../test/screens';

const TIP = 'Your handwriting can replay the lecture.';

it('offers review mode after the first stroke beside a lecture', async () => {
  await openLectureScreen();
  expect(screen.queryByText(TIP)).toBeNull();

  await tapPage([100, 100]);

  expect(await screen.findByText(TIP)).toBeOnTheScreen();
});

it('explains review mode once the offer is accepted', async () => {
  await openLectureScreen({items: [createTimedStroke(125)]});

  await pressButton('Try it');

  expect(screen.getByText(/Tap anything you wrote/)).toBeOnTheScreen();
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
