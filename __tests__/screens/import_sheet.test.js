import {act, screen} from '@testing-library/react-native';
import {
  COURSE_ID,
  createVideos,
  importLink,
  PLAYLIST_ID,
  PLAYLIST_URL,
  shareIntoApp,
  startLectureServer,
} from '../../test/courses';
import {
  chooseLongPressAction,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  waitForSheetsToClose,
} from '../../test/screens';

const UNSUPPORTED_MESSAGE = 'This link is not a supported lecture video.';

async function renderCourses() {
  const {server, services} = await startLectureServer();
  const app = await renderApp(services);
  await openTab('Courses');
  return {...app, server};
}

function countRows({services}, tableName) {
  return services.database.getAllSync(`SELECT * FROM ${tableName}`).length;
}

describe('Add link', () => {
  it('shows the title and video count of a typed link', async () => {
    await renderCourses();
    await pressButton('Add link');

    await typeText('YouTube link', ` ${PLAYLIST_URL} `);
    await pressButton('Continue');

    expect(await screen.findByText('Algebra')).toBeOnTheScreen();
    expect(screen.getByText('3 lectures')).toBeOnTheScreen();
  });

  it('looks up a pasted link', async () => {
    const {services} = await renderCourses();
    services.clipboard.writeText('Watch this https://youtu.be/lesson00002');
    await pressButton('Add link');

    await pressButton('Paste');

    expect(await screen.findByText('Lesson 2')).toBeOnTheScreen();
  });

  it('keeps the typed text when there is nothing to paste', async () => {
    await renderCourses();
    await pressButton('Add link');
    await typeText('YouTube link', 'youtu.be/lesson');

    await pressButton('Paste');

    expect(screen.getByDisplayValue('youtu.be/lesson')).toBeOnTheScreen();
  });

  it('keeps an unsupported link in the field, beside the error', async () => {
    await renderCourses();
    await pressButton('Add link');

    await typeText('YouTube link', 'https://video.example.org/12345');
    await pressButton('Continue');

    expect(screen.getByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen();
    expect(
      screen.getByDisplayValue('https://video.example.org/12345'),
    ).toBeOnTheScreen();
  });
});

describe('a shared link', () => {
  it('is refused and not stored if it is unsupported', async () => {
    const app = await renderCourses();

    await shareIntoApp(app.services, 'https://video.example.org/12345');

    expect(await screen.findByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen();
    expect(countRows(app, 'pending_imports') + countRows(app, 'courses')).toBe(
      0,
    );
  });

  it('opens the sheet on a cold start', async () => {
    const {services} = await startLectureServer();
    services.incomingShares.simulateShare(PLAYLIST_URL);

    await renderApp(services);

    expect(await screen.findByText('3 lectures')).toBeOnTheScreen();
  });

  it('is offered again if the app closed before it was answered', async () => {
    const app = await renderCourses();
    await shareIntoApp(app.services, PLAYLIST_URL);

    await restartApp(app);

    expect(await screen.findByText('3 lectures')).toBeOnTheScreen();
  });

  it('is discarded when the sheet is closed', async () => {
    const app = await renderCourses();
    await shareIntoApp(app.services, PLAYLIST_URL);

    await pressButton('Close');
    await waitForSheetsToClose(app);

    expect(countRows(app, 'pending_imports')).toBe(0);
  });

  it('waits until the link shared before it is answered', async () => {
    const {services} = await renderCourses();
    await shareIntoApp(services, 'https://youtu.be/lesson00001');
    await shareIntoApp(services, 'https://youtu.be/lesson00002');
    await screen.findByText('Lesson 1');

    await pressButton('Close');

    expect(await screen.findByText('Lesson 2')).toBeOnTheScreen();
  });

  it('replaces the error of the link shared before it', async () => {
    const {services} = await renderCourses();
    await shareIntoApp(services, 'https://www.youtube.com/@example');
    await screen.findByText(UNSUPPORTED_MESSAGE);

    await shareIntoApp(services, 'https://youtu.be/lesson00002');

    expect(await screen.findByText('Lesson 2')).toBeOnTheScreen();
  });

  it('replaces the summary of the link shared before it', async () => {
    const {services} = await renderCourses();
    await shareIntoApp(services, 'https://youtu.be/lesson00001');
    await pressButton('Import');
    await screen.findByText('1 lecture added.');

    await shareIntoApp(services, 'https://youtu.be/lesson00002');

    expect(await screen.findByText('Lesson 2')).toBeOnTheScreen();
  });

  it('says in the summary that a 730-video playlist was truncated at 500', async () => {
    const {services} = await startLectureServer(createVideos(730));
    await renderApp(services);
    await shareIntoApp(services, PLAYLIST_URL);

    await pressButton('Import');

    expect(
      await screen.findByText(/Only the first 500 videos/),
    ).toBeOnTheScreen();
  });

  it('is queued once when shared twice offline', async () => {
    const app = await renderCourses();
    act(() => app.services.network.setOnline(false));

    for (const trackingId of ['first', 'second']) {
      await shareIntoApp(app.services, `${PLAYLIST_URL}&si=${trackingId}`);
      await pressButton('Done');
      await waitForSheetsToClose(app);
    }

    expect(countRows(app, 'pending_imports')).toBe(1);
  });

  it('imports only the video when "This video" is chosen', async () => {
    const {store, services} = await renderCourses();
    await shareIntoApp(
      services,
      `https://www.youtube.com/watch?v=lesson00002&list=${PLAYLIST_ID}`,
    );

    await pressControl('radio', 'This video');
    await pressButton('Import');
    await screen.findByText('1 lecture added.');

    expect(store.courses.all_courses).toMatchObject([
      {id: 'video:lesson00002'},
    ]);
  });
});

describe('Courses', () => {
  it('names the cause of a failed import and removes it on request', async () => {
    const {store} = await renderCourses();
    await act(() =>
      importLink(store, 'https://www.youtube.com/playlist?list=PLunknown'),
    );
    await screen.findByText(/can’t find this video or playlist/);

    await pressButton('Remove');

    expect(screen.getByText('No courses yet')).toBeOnTheScreen();
  });

  it('deletes a course after confirmation', async () => {
    const {store} = await renderCourses();
    await act(() => importLink(store));

    await chooseLongPressAction(/^Algebra, 3 lectures/, 'Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
  });

  it("asks for another notebook when the course's is gone", async () => {
    const {store} = await renderCourses();
    await act(() => importLink(store));
    await act(() =>
      store.library.deleteNotebook(
        store.courses.getCourse(COURSE_ID).notebook_id,
      ),
    );

    await pressButton(/^Algebra, 3 lectures/);
    await pressButton(/^Lesson 1/);

    expect(
      await screen.findByRole('heading', {name: 'Notebook for notes'}),
    ).toBeOnTheScreen();
  });
});
