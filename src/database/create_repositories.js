import {createCourseRepository} from './repositories/courses';
import {createDeletedItemRepository} from './repositories/deleted_items';
import {createFolderRepository} from './repositories/folders';
import {createItemRepository} from './repositories/items';
import {createManifestRecordRepository} from './repositories/manifest_records';
import {createNotebookRepository} from './repositories/notebooks';
import {createNoteRepository} from './repositories/notes';
import {createPageRepository} from './repositories/pages';
import {createPendingImportRepository} from './repositories/pending_imports';
import {createProgressRepository} from './repositories/progress';
import {createSearchRepository} from './repositories/search';
import {createSnapshotRepository} from './repositories/snapshots';
import {createTimestampRepository} from './repositories/timestamps';
import {createVideoRepository} from './repositories/videos';
import {runInTransaction} from './transactions';

export function createRepositories({database, clock, crypto}, installationId) {
  const context = {
    database,
    installationId,
    clock,
    createUuid: crypto.createUuid,
  };
  const pages = createPageRepository(context);
  return {
    folders: createFolderRepository(context),
    notebooks: createNotebookRepository(context),
    notes: createNoteRepository(context, pages),
    pages,
    items: createItemRepository(context),
    deletedItems: createDeletedItemRepository(context),
    search: createSearchRepository(context),
    videos: createVideoRepository(context),
    courses: createCourseRepository(context),
    pendingImports: createPendingImportRepository(context),
    progress: createProgressRepository(context),
    timestamps: createTimestampRepository(context),
    snapshots: createSnapshotRepository(context),
    manifestRecords: createManifestRecordRepository(context),
    runInTransaction: task => runInTransaction(context.database, task),
  };
}
