import {when} from 'mobx';
import {
  COURSE_ID,
  createPlaylist,
  createVideo,
  createVideos,
  importLink,
  launchWithPlaylist,
  listLectureTitles,
} from '../../test/courses';
import {launchTestStore, terminateStore} from '../../test/store';

function listTitles(videos) {
  return videos.map(video => video.title);
}

function getImportState(store) {
  return store.courses.getCourse(COURSE_ID).import_state;
}

// Resolves once the attempt that the reconnection started has ended.
async function reconnectDevice({store, services}) {
  services.network.setOnline(false);
  services.network.setOnline(true);
  await when(() => getImportState(store) === 'importing');
  await when(() => getImportState(store) !== 'importing');
}

async function failAttempts(app, attemptCount) {
  await app.server.failRequests({count: attemptCount});
  await importLink(app.store);
  for (let attempt = 2; attempt <= attemptCount; attempt++) {
    await reconnectDevice(app);
  }
}

describe('importing a playlist', () => {
  it('imports the first 500 of 730 videos in order', async () => {
    const {store} = await launchWithPlaylist(createVideos(730));

    await importLink(store);

    expect(listLectureTitles(store)).toEqual(listTitles(createVideos(500)));
  });

  it('says that a 730-video playlist was cut at 500', async () => {
    const {store} = await launchWithPlaylist(createVideos(730));

    await importLink(store);

    expect(store.feedback.toast.message).toContain('Only the first 500 videos');
  });

  it('counts the skipped entries of all pages in the summary', async () => {
    const {store} = await launchWithPlaylist([null, ...createVideos(60), null]);

    await importLink(store);

    expect(store.feedback.toast.message).toContain(
      '2 private or deleted videos were skipped.',
    );
  });

  it('lists a repeated video once, at its first position', async () => {
    const {store} = await launchWithPlaylist([1, 2, 1].map(createVideo));

    await importLink(store);

    expect(listLectureTitles(store)).toEqual(['Lesson 1', 'Lesson 2']);
  });

  it('creates a notebook named after the course', async () => {
    const {store} = await launchWithPlaylist();

    await importLink(store);

    expect(store.library.notebooks).toMatchObject([{title: 'Algebra'}]);
  });

  it('shortens a 100-character course title for the notebook', async () => {
    const {store, server} = await launchWithPlaylist();
    await server.setPlaylist(createPlaylist(createVideos(1), 'A'.repeat(100)));

    await importLink(store);

    expect(store.library.notebooks).toMatchObject([{title: 'A'.repeat(80)}]);
  });

  it("uses the link's start time as the first playback position", async () => {
    const {store, repositories} = await launchWithPlaylist();

    await importLink(store, 'https://youtu.be/lesson00002?t=702');

    expect(repositories.videos.getVideo('lesson00002').position_sec).toBe(702);
  });
});

describe('importing a playlist again', () => {
  it('adds new videos in playlist order', async () => {
    const {store, server} = await launchWithPlaylist([1, 3].map(createVideo));
    await importLink(store);
    await server.setPlaylist(createPlaylist(createVideos(4)));

    await importLink(store);

    expect(listLectureTitles(store)).toEqual(listTitles(createVideos(4)));
  });

  it('creates no second course or notebook', async () => {
    const {store} = await launchWithPlaylist();
    await importLink(store);

    await importLink(store);

    expect(store.courses.all_courses).toHaveLength(1);
    expect(store.library.notebooks).toHaveLength(1);
  });

  it('keeps the note of a lecture', async () => {
    const {store, server} = await launchWithPlaylist();
    await importLink(store);
    const noteId = store.courses.createLectureNote({
      courseId: COURSE_ID,
      videoId: 'lesson00002',
      notebookId: store.library.notebooks[0].id,
    });
    await server.setPlaylist(createPlaylist([2, 9, 1].map(createVideo)));

    await store.imports.importAgain(COURSE_ID);

    expect(store.courses.listLectures(COURSE_ID)[0].note_id).toBe(noteId);
  });

  it('keeps a video that left the playlist at its position', async () => {
    const {store, server} = await launchWithPlaylist();
    await importLink(store);
    await server.setPlaylist(createPlaylist([1, 3].map(createVideo)));

    await store.imports.importAgain(COURSE_ID);

    expect(listLectureTitles(store)).toEqual(listTitles(createVideos(3)));
  });
});

describe('an import interrupted after its second page', () => {
  it('finishes on reconnecting after a network error', async () => {
    const app = await launchWithPlaylist(createVideos(180));
    await app.server.failRequests({mode: 'disconnect', skipCount: 2, count: 1});
    await importLink(app.store);

    await reconnectDevice(app);

    expect(listLectureTitles(app.store)).toEqual(listTitles(createVideos(180)));
  });

  it('finishes at the next launch after the app closed', async () => {
    const app = await launchWithPlaylist(createVideos(180));
    importLink(app.store);
    await when(() => app.store.imports.progress?.loadedCount === 100);
    terminateStore(app.store);

    const {store} = await launchTestStore(app.services);
    await when(() => getImportState(store) === 'done');

    expect(listLectureTitles(store)).toEqual(listTitles(createVideos(180)));
  });
});

describe('the attempts of a queued import', () => {
  it('are not used while offline', async () => {
    const {store, services, repositories} = await launchWithPlaylist();
    services.network.setOnline(false);

    await importLink(store);
    await store.imports.processQueue();

    expect(repositories.pendingImports.getImport(COURSE_ID).attempts).toBe(0);
  });

  it('are not used when the connection drops during the import', async () => {
    const {store, services, repositories} = await launchWithPlaylist(
      createVideos(180),
    );
    when(
      () => store.imports.progress !== null,
      () => services.network.setOnline(false),
    );

    await importLink(store);

    expect(repositories.pendingImports.getImport(COURSE_ID).attempts).toBe(0);
  });

  it('are used once per connection on a network without Internet access', async () => {
    const app = await launchWithPlaylist();
    await app.server.failRequests({mode: 'disconnect', count: 10});
    await importLink(app.store);

    await app.store.imports.processQueue();
    await reconnectDevice(app);
    await app.store.imports.processQueue();

    expect(app.repositories.pendingImports.getImport(COURSE_ID).attempts).toBe(
      2,
    );
  });

  it('continue a minute after a failure', async () => {
    const {store, server} = await launchWithPlaylist();
    await server.failRequests({count: 1});
    jest.useFakeTimers();
    await importLink(store);

    jest.advanceTimersByTime(60000);
    jest.useRealTimers();
    await when(() => getImportState(store) === 'done');

    expect(listLectureTitles(store)).toHaveLength(3);
  });

  it('continue after a failure that could not be recorded', async () => {
    const {store, server, repositories} = await launchWithPlaylist();
    await server.failRequests({count: 1});
    jest
      .spyOn(repositories.pendingImports, 'recordFailure')
      .mockImplementationOnce(() => {
        throw Object.assign(new Error('disk is full'), {code: 'SQLITE_FULL'});
      });
    await importLink(store);

    await store.imports.importAgain(COURSE_ID);

    expect(getImportState(store)).toBe('done');
  });

  it.each([
    [4, 'queued'],
    [5, 'failed'],
  ])(
    'leave the import, after %d failures, %s',
    async (attemptCount, expectedState) => {
      const app = await launchWithPlaylist();

      await failAttempts(app, attemptCount);

      expect(getImportState(app.store)).toBe(expectedState);
    },
  );

  it('end at once for a playlist that does not exist', async () => {
    const {store} = await launchWithPlaylist();

    await importLink(store, 'https://www.youtube.com/playlist?list=PLunknown');

    expect(store.courses.all_courses).toMatchObject([
      {import_state: 'failed', error_code: 'lecture_not_found'},
    ]);
  });

  it('start again with Retry', async () => {
    const app = await launchWithPlaylist();
    await failAttempts(app, 5);

    await app.store.imports.importAgain(COURSE_ID);

    expect(getImportState(app.store)).toBe('done');
  });
});

describe('removing an import', () => {
  it('stores nothing from a request that was still running', async () => {
    const {store} = await launchWithPlaylist(createVideos(180));
    when(
      () => store.imports.progress !== null,
      () => store.imports.removeImport(COURSE_ID),
    );

    await importLink(store);

    expect(store.courses.all_courses).toEqual([]);
  });

  it('keeps the lectures of an earlier import', async () => {
    const app = await launchWithPlaylist();
    await importLink(app.store);
    await failAttempts(app, 5);

    app.store.imports.removeImport(COURSE_ID);

    expect(app.store.courses.all_courses).toMatchObject([
      {import_state: 'done', video_count: 3},
    ]);
  });
});
