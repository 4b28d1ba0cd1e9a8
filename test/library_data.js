import {createElement, createStroke} from './item_factories';
import {seedNote, TEST_VIDEO} from './repositories';

// Adds the imported course "Geometry", whose only lecture is TEST_VIDEO.
export function seedCourse({database, clock}, repositories) {
  const nowMs = clock.getWallTimeMs();
  repositories.videos.saveVideo(TEST_VIDEO);
  database.runSync(
    `INSERT INTO courses (id, source_kind, source_id, title, import_state, imported_at, refreshed_at)
     VALUES ('geometry', 'playlist', 'PL1', 'Geometry', 'done', ?, ?)`,
    [nowMs, nowMs],
  );
  database.runSync(
    "INSERT INTO course_videos (course_id, provider_video_id, position) VALUES ('geometry', ?, 0)",
    [TEST_VIDEO.provider_video_id],
  );
}

// Every note has one stroke and one text box.
export function seedNotebooks(repositories, notebookCount, notesPerNotebook) {
  const items = [createStroke([[10, 10]]), createElement('text')];
  repositories.runInTransaction(() => {
    for (let number = 1; number <= notebookCount; number++) {
      const notebookId = repositories.notebooks.createNotebook({
        title: `Subject ${number}`,
      });
      for (let week = 1; week <= notesPerNotebook; week++) {
        seedNote(repositories, {notebookId, title: `Week ${week}`, items});
      }
    }
  });
}
