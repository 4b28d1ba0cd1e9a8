import {act, fireEvent, screen} from '@testing-library/react-native';
import {openLectureScreen} from '../../test/lecture_screen';
import {getPlayerState} from '../../test/player';
import {pressButton, waitForSheetsToClose} from '../../test/screens';

function openPenSheet() {
  return pressButton('Pen');
}

async function closeSheet(app) {
  await pressButton('Close');
  await waitForSheetsToClose(app);
}

async function playLecture() {
  const app = await openLectureScreen();
  await pressButton('Play');
  return app;
}

function showDialog({store}) {
  act(() => {
    store.feedback.showAlert({title: 'Restored'});
  });
}

function openPhotoPicker({services}) {
  services.imagePicker.chooseImages = () => new Promise(() => {});
  act(() => {
    fireEvent.press(screen.getByLabelText('Image'));
  });
}

it.each([
  ['a sheet', openPenSheet],
  ['a dialog', showDialog],
  ['the photo picker', openPhotoPicker],
])('pauses under %s', async (_, openOverlay) => {
  const app = await playLecture();

  await openOverlay(app);

  expect(getPlayerState().isPlaying).toBe(false);
});

it('resumes when the sheet closes', async () => {
  const app = await playLecture();
  await openPenSheet();

  await closeSheet(app);

  expect(getPlayerState().isPlaying).toBe(true);
});

it('stays paused if it was paused before the sheet opened', async () => {
  const app = await openLectureScreen();
  await openPenSheet();

  await closeSheet(app);

  expect(getPlayerState().isPlaying).toBe(false);
});
