import {act, screen} from '@testing-library/react-native';
import {openLectureScreen, waitForTimeline} from '../../test/lecture_screen';
import {COURSE_ID, OTHER_VIDEO_ID, seedCourse} from '../../test/playback';
import {getPlayerState, setPlayerTime} from '../../test/player';
import {PHONE_SIZE, pressButton, restartApp} from '../../test/screens';

async function openFirstLectureOfCourse(options) {
  const app = await openLectureScreen(options);
  seedCourse(app.repositories);
  app.repositories.courses.setNotebook(COURSE_ID, app.notebookId);
  await act(async () => app.store.notifyDataChanged());
  return app;
}

it('reopens a lecture closed at 17:20 on page 3 there after a restart', async () => {
  const app = await openLectureScreen({pageCount: 4});
  act(() => app.editor.scrollToPage(app.editor.pages[2].id));
  await pressButton('Play');
  await setPlayerTime(1040);
  await pressButton('Back');
  const restartedApp = await restartApp(app);

  await pressButton('Continue, Vectors, 17:20 of 50:00');
  await waitForTimeline(restartedApp);

  expect(getPlayerState().seconds).toBe(1040);
  expect(restartedApp.store.workspace.editor.current_page_index).toBe(2);
});

it('shows the second at which the note closed on the Continue card', async () => {
  await openLectureScreen();
  await pressButton('Play');
  await setPlayerTime(1040);
  await setPlayerTime(1042);

  await pressButton('Back');

  expect(
    screen.getByText('17:22 of 50:00', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('has no Continue card for a locked notebook', async () => {
  const app = await openLectureScreen();
  app.repositories.notebooks.setLocked(app.notebookId, true);

  await restartApp(app);

  expect(await screen.findByText('Algebra')).toBeOnTheScreen();
  expect(screen.queryByText(/Continue|Vectors/)).toBeNull();
});

it('opens the next lecture of the course', async () => {
  const app = await openFirstLectureOfCourse();

  await pressButton('Next lecture, Matrices');
  await waitForTimeline(app);

  expect(getPlayerState().videoId).toBe(OTHER_VIDEO_ID);
  expect(screen.getByLabelText('Insert timestamp')).toBeEnabled();
});

it('offers the next lecture on a phone when the video ends', async () => {
  const {store} = await openFirstLectureOfCourse({windowSize: PHONE_SIZE});

  act(() => store.playback.player.handleEnded());

  expect(screen.getByLabelText('Next lecture, Matrices')).toBeOnTheScreen();
});

it('opens the next lecture from the Continue card of a watched lecture', async () => {
  const app = await openFirstLectureOfCourse();
  await setPlayerTime(2990);
  await pressButton('Back');
  const restartedApp = await restartApp(app);

  await pressButton('Next lecture, Matrices');
  await waitForTimeline(restartedApp);

  expect(getPlayerState().videoId).toBe(OTHER_VIDEO_ID);
});

it('goes back 10 seconds from the end of the video on a phone', async () => {
  const {store} = await openFirstLectureOfCourse({windowSize: PHONE_SIZE});
  await setPlayerTime(3000);
  act(() => store.playback.player.handleEnded());

  await pressButton('Back 10 seconds');

  expect(getPlayerState().seconds).toBe(2990);
});
