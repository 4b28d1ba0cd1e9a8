import {act, screen, waitFor, within} from '@testing-library/react-native';
import {seedPages} from '../../test/editor';
import {openLectureScreen, waitForTimeline} from '../../test/lecture_screen';
import {matchTitle} from '../../test/library';
import {simulateBackground} from '../../test/lifecycle';
import {countDarkPixels, decodeBitmap} from '../../test/pixels';
import {COURSE_ID, createChip, seedCourse} from '../../test/playback';
import {getPlayerState} from '../../test/player';
import {drawStroke} from '../../test/pointer_input';
import {seedNote, TEST_VIDEO} from '../../test/repositories';
import {
  chooseLongPressAction,
  openTab,
  PHONE_SIZE,
  pressButton,
  pressControl,
  renderApp,
  waitForSheetsToClose,
} from '../../test/screens';

const HIDDEN = {includeHiddenElements: true};

// seedLectures(app) stores the course and its notes. Its result is merged into the returned app.
async function openCourseTimestamps(seedLectures) {
  const app = await renderApp();
  const ids = await act(async () => seedLectures(app));
  await act(async () => app.store.notifyDataChanged());
  await openTab('Courses');
  await pressButton(matchTitle('Linear Algebra'));
  await pressButton('All timestamps');
  return {...app, ...ids};
}

function seedChipOnSecondPage(app) {
  const {pages, items} = app.repositories;
  seedCourse(app.repositories);
  const ids = seedPages(app, {video: TEST_VIDEO, pageCount: 3});
  items.saveItem(
    pages.listPages(ids.noteId)[1].id,
    createChip({seconds: 125, label: 'Basis'}),
  );
  return ids;
}

function seedLongCourse({repositories}) {
  const videos = Array.from({length: 35}, (_, index) => ({
    provider_video_id: `lecture${1000 + index}`,
    title: `Lecture ${index + 1}`,
    duration_sec: 3000,
  }));
  seedCourse(repositories, videos);
  for (const video of videos) {
    const items = Array.from({length: 20}, (_, index) =>
      createChip(
        {videoId: video.provider_video_id, seconds: index * 60},
        40 + index * 50,
      ),
    );
    seedNote(repositories, {video, items});
  }
}

async function countCropInkPixels({services: {files}}, rowLabel) {
  const row = screen.getByRole('button', {name: rowLabel});
  const {uri} = within(row).getByTestId('page-image', HIDDEN).props.source;
  const path = [...files.bytesByPath.keys()].find(
    other => files.getUri(other) === uri,
  );
  const bitmap = decodeBitmap(await files.readBytes(path));
  return countDarkPixels(bitmap, {
    x: 0,
    y: 0,
    w: bitmap.width,
    h: bitmap.height,
  });
}

describe('the note’s timestamp list', () => {
  const items = [
    createChip({seconds: 125, label: 'Basis'}),
    createChip({seconds: 461, tag: 'exam'}, 500),
  ];

  it('filters by tag', async () => {
    await openLectureScreen({items});

    await pressControl('radio', 'Exam');

    expect(await screen.findByLabelText('7:41, Exam')).toBeOnTheScreen();
    expect(screen.queryByLabelText('2:05, Basis')).toBeNull();
  });

  it('deletes a chip from a row’s menu', async () => {
    await openLectureScreen({items});

    await chooseLongPressAction('7:41, Exam', 'Delete');

    await waitFor(() =>
      expect(screen.queryByLabelText(/7:41/)).not.toBeOnTheScreen(),
    );
  });

  it('is a sheet on a phone, which closes as a row plays', async () => {
    const app = await openLectureScreen({items, windowSize: PHONE_SIZE});
    await pressButton('Timestamps');

    await pressButton('7:41, Exam');
    await waitForSheetsToClose(app);

    expect(getPlayerState()).toMatchObject({seconds: 461, isPlaying: true});
  });
});

describe('the course timestamp list', () => {
  it('opens a row’s page and plays from its time', async () => {
    const app = await openCourseTimestamps(seedChipOnSecondPage);

    await pressButton('2:05, Basis');
    await waitForTimeline(app);

    expect(app.store.workspace.editor.current_page_index).toBe(1);
    expect(getPlayerState()).toMatchObject({seconds: 125, isPlaying: true});
  });

  it('renders crops only for the visible rows of 700', async () => {
    const {services} = await openCourseTimestamps(seedLongCourse);
    const countRows = () => screen.getAllByLabelText(/^\d+:00$/, HIDDEN).length;
    const countCrops = () =>
      screen.queryAllByTestId('page-image', HIDDEN).length;

    // Compares numbers, because printing elements at each failed poll would starve the renderer.
    await waitFor(() => expect(countCrops()).toBe(countRows()));

    expect(countRows()).toBeLessThan(20);
    expect(services.files.bytesByPath.size).toBe(countRows());
  });

  it('updates a crop after its ink changes', async () => {
    const app = await openCourseTimestamps(seedChipOnSecondPage);
    await waitFor(async () =>
      expect(await countCropInkPixels(app, '2:05, Basis')).toBe(0),
    );
    await pressButton('2:05, Basis');

    await drawStroke(
      [
        [100, 316],
        [250, 316],
      ],
      {pageIndex: 1},
    );
    await pressButton('Back');

    await waitFor(async () =>
      expect(await countCropInkPixels(app, '2:05, Basis')).toBeGreaterThan(100),
    );
  });

  it('lists the chips of the course’s locked notebook once its row unlocks it', async () => {
    await openCourseTimestamps(app => {
      const {notebookId} = seedChipOnSecondPage(app);
      app.repositories.courses.setNotebook(COURSE_ID, notebookId);
      app.repositories.notebooks.setLocked(notebookId, true);
    });

    await pressButton(/^Algebra, Open it with/);

    expect(await screen.findByText('Basis')).toBeOnTheScreen();
  });

  it('removes the rows of a notebook when it relocks', async () => {
    const {store, services, notebookId} =
      await openCourseTimestamps(seedChipOnSecondPage);
    await act(async () => {
      await store.lock.addLock(notebookId);
      await store.lock.requestAccess(notebookId);
    });
    expect(screen.getByText('Basis')).toBeOnTheScreen();

    await act(async () => simulateBackground(services, 60000));

    expect(screen.queryByText('Basis', HIDDEN)).toBeNull();
  });
});
