import {saveCourseContent} from '../../src/stores/course_metadata';
import {getCourseSource} from '../../src/utils/lecture_sources';
import {SAMPLE_PLAYLIST} from '../server/api/sample_course';
import {PageWriter} from './page_writer';
import {COURSE_NOTEBOOK, OTHER_NOTEBOOKS} from './sample_notebooks';

// The lectures before this one are watched.
const CURRENT_LECTURE_INDEX = 7;
const CURRENT_POSITION_SECONDS = 1640;

// Returns the id of the last folder in folderPath, or null for an empty path.
function findOrCreateFolder({folders}, folderPath) {
  return folderPath.reduce(
    (parent_id, name) =>
      folders
        .listFolders()
        .find(folder => folder.parent_id === parent_id && folder.name === name)
        ?.id ?? folders.createFolder({name, parent_id}),
    null,
  );
}

function createNote(
  environment,
  notebookId,
  {title, videoId, background, pageWriters},
) {
  const {notes, pages, items} = environment.repositories;
  const noteId = notes.createNote({
    notebook_id: notebookId,
    title,
    video_id: videoId,
    default_background: background,
  });
  for (let position = 1; position < pageWriters.length; position++) {
    pages.insertPage({
      id: environment.crypto.createUuid(),
      note_id: noteId,
      position,
      background,
    });
  }
  pages.listPages(noteId).forEach((page, index) => {
    const writer = new PageWriter(environment, videoId);
    pageWriters[index](writer);
    writer.items.forEach(item => items.saveItem(page.id, item));
  });
}

function findOrCreateNotebook(environment, sample) {
  const {repositories} = environment;
  const {title, coverColor, folderPath = [], isLocked = false} = sample;
  const existingNotebook = repositories.notebooks
    .listNotebooks()
    .find(notebook => notebook.title === title);
  if (existingNotebook) {
    return existingNotebook.id;
  }
  const notebookId = repositories.notebooks.createNotebook({
    title,
    cover_color: coverColor,
    folder_id: findOrCreateFolder(repositories, folderPath),
  });
  repositories.notebooks.setLocked(notebookId, isLocked);
  sample.notes.forEach(note => createNote(environment, notebookId, note));
  return notebookId;
}

function saveCourse(repositories, notebookId) {
  const {courses} = repositories;
  const {playlistId, title} = SAMPLE_PLAYLIST;
  const source = getCourseSource({playlistId});
  const videos = SAMPLE_PLAYLIST.videos.map(video => ({
    provider_video_id: video.providerVideoId,
    title: video.title,
    duration_sec: video.durationSec,
  }));
  courses.queueCourse({...source, title});
  saveCourseContent(repositories, source.id, {title, videos});
  courses.setNotebook(source.id, notebookId);
  courses.setImportState(source.id, 'done');
}

function saveCourseProgress({progress, videos, notes}) {
  const videoIds = SAMPLE_PLAYLIST.videos
    .slice(0, CURRENT_LECTURE_INDEX + 1)
    .map(lecture => lecture.providerVideoId);
  videoIds.forEach((video_id, index) => {
    const completed = index < CURRENT_LECTURE_INDEX;
    const position_sec = completed ? 0 : CURRENT_POSITION_SECONDS;
    progress.saveProgress({
      video_id,
      position_sec,
      duration_sec: null,
      completed,
    });
  });
  notes.saveReadingPosition(videos.findLectureNoteId(videoIds.at(-1)), null);
}

// Adds the sample course and the notebooks whose titles are not in the library yet. environment is
// the services plus repositories.
export function loadSampleLibrary(environment) {
  const {repositories} = environment;
  repositories.runInTransaction(() => {
    OTHER_NOTEBOOKS.forEach(sample =>
      findOrCreateNotebook(environment, sample),
    );
    saveCourse(
      repositories,
      findOrCreateNotebook(environment, COURSE_NOTEBOOK),
    );
    saveCourseProgress(repositories);
  });
}
