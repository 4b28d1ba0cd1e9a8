import {getEnv} from 'mobx-state-tree';
import {
  COURSE_ID,
  importLink,
  launchWithPlaylist,
  PLAYLIST_ID,
  PLAYLIST_URL,
} from '../../test/courses';

const VIDEO_COURSE_ID = 'video:lesson00002';
const VIDEO_URL = 'https://www.youtube.com/watch?v=lesson00002';
const VIDEO_IN_PLAYLIST_URL = `${VIDEO_URL}&list=${PLAYLIST_ID}`;

async function launchOffline() {
  const app = await launchWithPlaylist();
  app.services.network.setOnline(false);
  return app;
}

async function submitLink(store, url) {
  const draft = store.imports.openDraft();
  await draft.submitText(url);
  return draft;
}

function listCourseIds(store) {
  return store.courses.all_courses.map(course => course.id).sort();
}

function getNotebookTitle(store, courseId = COURSE_ID) {
  const {notebook_id} = store.courses.getCourse(courseId);
  return store.library.getNotebook(notebook_id)?.title;
}

describe("an import's notebook", () => {
  it('is the chosen one', async () => {
    const {store} = await launchWithPlaylist();
    const draft = await submitLink(store, PLAYLIST_URL);

    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));
    await draft.queueImport();

    expect(getNotebookTitle(store)).toBe('Maths');
  });

  it('stays chosen when the link is shared again offline', async () => {
    const {store, services} = await launchOffline();
    const draft = await submitLink(store, PLAYLIST_URL);
    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));

    await submitLink(store, PLAYLIST_URL);
    services.network.setOnline(true);
    await store.imports.processQueue();

    expect(getNotebookTitle(store)).toBe('Maths');
  });

  it("is a new one when the course's earlier notebook is gone", async () => {
    const {store} = await launchWithPlaylist();
    await importLink(store);
    await store.library.deleteNotebook(store.library.notebooks[0].id);

    const draft = await submitLink(store, PLAYLIST_URL);
    await draft.queueImport();

    expect(getNotebookTitle(store)).toBe('Algebra');
  });

  it('is by default that of the playlist that already has the video', async () => {
    const {store} = await launchWithPlaylist();
    await importLink(store);

    const draft = await submitLink(store, VIDEO_URL);
    await draft.queueImport();

    expect(getNotebookTitle(store, VIDEO_COURSE_ID)).toBe('Algebra');
  });
});

describe('a notebook that is chosen after the import finished', () => {
  async function finishImport() {
    const {store} = await launchWithPlaylist();
    const draft = await submitLink(store, PLAYLIST_URL);
    await draft.queueImport();
    return {store, draft};
  }

  function listNotebookTitles(store) {
    return store.library.notebooks.map(notebook => notebook.title);
  }

  it("becomes the course's notebook", async () => {
    const {store, draft} = await finishImport();

    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));

    expect(getNotebookTitle(store)).toBe('Maths');
  });

  it('replaces the default notebook', async () => {
    const {store, draft} = await finishImport();

    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));

    expect(listNotebookTitles(store)).toEqual(['Maths']);
    expect(store.library.recently_deleted.all_items).toEqual([]);
  });

  it('can be the default notebook', async () => {
    const {store, draft} = await finishImport();

    draft.selectNotebook(store.library.notebooks[0].id);

    expect(getNotebookTitle(store)).toBe('Algebra');
  });

  it('leaves a default notebook that has a note', async () => {
    const {store, draft} = await finishImport();
    store.library.createNote({notebookId: store.library.notebooks[0].id});

    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));

    expect(listNotebookTitles(store)).toContain('Algebra');
  });

  it('leaves an empty notebook that the student chose earlier', async () => {
    const {store} = await launchWithPlaylist();
    const draft = await submitLink(store, PLAYLIST_URL);
    draft.selectNotebook(store.library.createNotebook({title: 'Physics'}));
    await draft.queueImport();

    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));

    expect(listNotebookTitles(store)).toContain('Physics');
  });

  it('leaves the notebook of an earlier import', async () => {
    const {store} = await finishImport();
    const draft = await submitLink(store, PLAYLIST_URL);
    await draft.queueImport();

    draft.selectNotebook(store.library.createNotebook({title: 'Maths'}));

    expect(listNotebookTitles(store)).toEqual(['Maths', 'Algebra']);
  });
});

describe('choosing "This video"', () => {
  it('replaces the playlist that the same link queued offline', async () => {
    const {store} = await launchOffline();
    const draft = await submitLink(store, VIDEO_IN_PLAYLIST_URL);

    await draft.selectScope('video');

    expect(listCourseIds(store)).toEqual([VIDEO_COURSE_ID]);
  });

  it('keeps the playlist that an earlier link queued offline', async () => {
    const {store} = await launchOffline();
    await submitLink(store, PLAYLIST_URL);
    const draft = await submitLink(store, VIDEO_IN_PLAYLIST_URL);

    await draft.selectScope('video');

    expect(listCourseIds(store)).toEqual([COURSE_ID, VIDEO_COURSE_ID]);
  });
});

describe('an unconfirmed draft', () => {
  it('stays unconfirmed when an earlier import of its playlist finishes', async () => {
    const {store} = await launchWithPlaylist();
    const draft = await submitLink(store, VIDEO_IN_PLAYLIST_URL);

    await importLink(store);

    expect(draft.step).toBe('confirmation');
  });

  it('is not queued by the failure of an outdated lookup', async () => {
    const {store} = await launchWithPlaylist();
    jest
      .spyOn(getEnv(store), 'fetch')
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    const draft = store.imports.openDraft(PLAYLIST_URL);

    await draft.submitText(PLAYLIST_URL);

    expect(draft.step).toBe('confirmation');
  });
});
