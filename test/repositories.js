import {createRepositories} from '../src/database/create_repositories';
import {prepareDatabase} from '../src/database/prepare_database';

export const TEST_VIDEO = {
  provider_video_id: 'Lec01_abc-9',
  title: 'Vectors',
  duration_sec: 3000,
};

// For seeding a device before it launches, and for tests that need no store.
export async function openTestRepositories(services) {
  prepareDatabase(services.database);
  return createRepositories(services, await services.installation.getId());
}

// Creates a one-page note that holds items, in a new notebook unless notebookId is given.
export function seedNote(
  repositories,
  {title = 'Week 1', video = null, items = [], notebookId} = {},
) {
  const notebook_id =
    notebookId ?? repositories.notebooks.createNotebook({title: 'Algebra'});
  if (video) {
    repositories.videos.saveVideo(video);
  }
  const noteId = repositories.notes.createNote({
    notebook_id,
    title,
    video_id: video?.provider_video_id,
    default_background: 'lined',
  });
  const [{id: pageId}] = repositories.pages.listPages(noteId);
  items.forEach(item => repositories.items.saveItem(pageId, item));
  return {notebookId: notebook_id, noteId, pageId};
}
