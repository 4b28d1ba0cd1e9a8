import {seedPages} from '../../../test/editor';
import {
  COURSE_ID,
  createChip,
  OTHER_VIDEO,
  seedCourse,
  VIDEO_ID,
} from '../../../test/playback';
import {TEST_VIDEO} from '../../../test/repositories';
import {launchTestStore} from '../../../test/store';

// Two notebooks with one lecture note and one chip each. "Matrices" was opened last.
async function launchWithTwoLectures() {
  const app = await launchTestStore();
  seedCourse(app.repositories);
  const [, lastIds] = [TEST_VIDEO, OTHER_VIDEO].map(video => {
    const chip = createChip({
      videoId: video.provider_video_id,
      label: video.title,
    });
    const ids = seedPages(app, {video, items: [chip]});
    app.services.clock.advanceTime(1000);
    app.store.workspace.openNote(ids);
    app.store.workspace.closeNote();
    return ids;
  });
  return {...app, ...lastIds};
}

function listChipLabels({store}) {
  return store.playback
    .listCourseChips(COURSE_ID)
    .map(chip => chip.payload.label);
}

function lockNotebook({store, repositories, notebookId}) {
  repositories.notebooks.setLocked(notebookId, true);
  store.notifyDataChanged();
}

it('continues with the lecture that was opened last', async () => {
  const {store, noteId} = await launchWithTwoLectures();

  expect(store.playback.progress.last_lecture).toMatchObject({
    note_id: noteId,
    title: 'Matrices',
  });
});

it('does not continue with a note that has no lecture', async () => {
  const app = await launchTestStore();

  app.store.workspace.openNote(seedPages(app));

  expect(app.store.playback.progress.last_lecture).toBeNull();
});

it('lists a course’s chips by lecture and time, whichever note holds them', async () => {
  const app = await launchWithTwoLectures();

  seedPages(app, {
    items: [
      createChip({videoId: VIDEO_ID, seconds: 1000, label: 'Revision'}),
      createChip({videoId: 'otherCourse', label: 'Unrelated'}),
    ],
  });

  expect(listChipLabels(app)).toEqual(['Vectors', 'Revision', 'Matrices']);
});

describe.each([
  ['a locked notebook', lockNotebook],
  [
    'a deleted notebook',
    ({store, notebookId}) => store.library.deleteNotebook(notebookId),
  ],
  ['a deleted note', ({store, noteId}) => store.library.deleteNote(noteId)],
])('%s', (_, hideLecture) => {
  it('is left out of the Continue card', async () => {
    const app = await launchWithTwoLectures();

    await hideLecture(app);

    expect(app.store.playback.progress.last_lecture.title).toBe('Vectors');
  });

  it('is left out of the course timestamp list', async () => {
    const app = await launchWithTwoLectures();

    await hideLecture(app);

    expect(listChipLabels(app)).toEqual(['Vectors']);
  });
});

it('lists the chips of a locked notebook while it is unlocked', async () => {
  const app = await launchWithTwoLectures();
  lockNotebook(app);

  await app.store.lock.requestAccess(app.notebookId);

  expect(listChipLabels(app)).toEqual(['Vectors', 'Matrices']);
});
