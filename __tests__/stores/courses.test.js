import {
  COURSE_ID,
  createPlaylist,
  createVideo,
  importLink,
  launchWithPlaylist,
  listLectureTitles,
} from '../../test/courses';

const DAY_MS = 24 * 60 * 60 * 1000;
const VIDEO_ID = 'lesson00002';

async function launchWithLectureNote() {
  const app = await launchWithPlaylist();
  await importLink(app.store);
  const noteId = app.store.courses.createLectureNote({
    courseId: COURSE_ID,
    videoId: VIDEO_ID,
    notebookId: app.store.library.notebooks[0].id,
  });
  await app.server.clearRequests();
  return {...app, noteId};
}

function refreshAfterDays({store, services}, dayCount) {
  services.clock.advanceTime(dayCount * DAY_MS);
  return store.courses.refreshMetadata();
}

describe('a lecture', () => {
  it('has the same note in two courses', async () => {
    const {store, noteId} = await launchWithLectureNote();

    await importLink(store, `https://youtu.be/${VIDEO_ID}`);

    expect(store.courses.listLectures(`video:${VIDEO_ID}`)).toMatchObject([
      {note_id: noteId},
    ]);
  });

  it('has no note while its note is in Recently Deleted', async () => {
    const {store, noteId} = await launchWithLectureNote();

    store.library.deleteNote(noteId);

    expect(store.courses.findLectureNoteId(VIDEO_ID)).toBeNull();
  });

  it('is followed by the next available lecture', async () => {
    const {store, repositories} = await launchWithLectureNote();

    repositories.videos.markUnavailable(VIDEO_ID);

    expect(store.courses.getNextVideo('lesson00001').title).toBe('Lesson 3');
  });

  it('is followed by nothing at the end of its course', async () => {
    const {store} = await launchWithLectureNote();

    expect(store.courses.getNextVideo('lesson00003')).toBeNull();
  });
});

describe('course progress', () => {
  it('averages completed, partly watched and unwatched lectures', async () => {
    const {store, repositories} = await launchWithLectureNote();
    const progress = {position_sec: 910, duration_sec: 1820};

    repositories.progress.saveProgress({
      ...progress,
      video_id: 'lesson00001',
      completed: true,
    });
    repositories.progress.saveProgress({
      ...progress,
      video_id: VIDEO_ID,
      completed: false,
    });

    expect(store.courses.getCourse(COURSE_ID).watched_fraction).toBe(0.5);
  });
});

describe('deleting a course', () => {
  it('keeps its notes linked to their videos', async () => {
    const {store, repositories, noteId} = await launchWithLectureNote();

    store.courses.deleteCourse(COURSE_ID);

    const {video_id} = store.library.getNote(noteId);
    expect(repositories.videos.getVideo(video_id).title).toBe('Lesson 2');
  });

  it('removes the metadata of videos that have no note', async () => {
    const {store, repositories} = await launchWithLectureNote();

    store.courses.deleteCourse(COURSE_ID);

    expect(repositories.videos.getVideo('lesson00001')).toBeNull();
  });
});

describe('provider metadata', () => {
  it('is not requested again within 30 days', async () => {
    const app = await launchWithLectureNote();

    await refreshAfterDays(app, 29);

    expect(await app.server.getRequests()).toEqual([]);
  });

  it('is refreshed after 30 days', async () => {
    const app = await launchWithLectureNote();
    await app.server.setPlaylist(
      createPlaylist([
        {...createVideo(1), title: 'Vectors'},
        createVideo(2),
        createVideo(3),
      ]),
    );

    await refreshAfterDays(app, 31);

    expect(listLectureTitles(app.store)[0]).toBe('Vectors');
  });

  it('marks a removed video unavailable and keeps its note', async () => {
    const app = await launchWithLectureNote();
    await app.server.setPlaylist(
      createPlaylist([createVideo(1), null, createVideo(3)]),
    );
    await app.server.deleteLecture(VIDEO_ID);

    await refreshAfterDays(app, 31);

    expect(app.store.courses.listLectures(COURSE_ID)[1]).toMatchObject({
      available: 0,
      note_id: app.noteId,
    });
  });

  it('takes one request for a playlist whose last refresh failed', async () => {
    const app = await launchWithLectureNote();
    await app.server.failRequests({
      status: 403,
      code: 'lecture_private',
      count: 1,
    });
    await app.store.imports.importAgain(COURSE_ID);
    await app.server.clearRequests();

    await refreshAfterDays(app, 31);

    expect(await app.server.getRequests()).toHaveLength(1);
  });

  it('marks a single video unavailable when Refresh finds it removed', async () => {
    const {store, server, repositories} = await launchWithPlaylist();
    await importLink(store, `https://youtu.be/${VIDEO_ID}`);
    await server.deleteLecture(VIDEO_ID);

    await store.imports.importAgain(`video:${VIDEO_ID}`);

    expect(repositories.videos.getVideo(VIDEO_ID).available).toBe(0);
  });

  it('marks no video unavailable when the server fails', async () => {
    const app = await launchWithLectureNote();
    await app.server.failRequests({count: 10});

    await refreshAfterDays(app, 31);

    expect(app.repositories.videos.getVideo(VIDEO_ID).available).toBe(1);
  });
});
