import {comparer} from 'mobx';
import {listVersionedFields} from '../utils/versioned_fields';
import {isCopySuperseded} from './conflict_copies';
import {restoreImages} from './images';
import {
  reviveNotebookIfDeleted,
  reviveNotebookIfPurged,
} from './merge_containers';
import {readNoteFile} from './note_file';
import {planNoteMerge} from './note_plan';
import {writeDetachedPages} from './stored_pages';
import {isTombstone} from './versions';

function hasLocalNote({local}) {
  return local !== undefined && !isTombstone(local);
}

function needsRemotePages({local, winner, copy}) {
  return winner === local ? Boolean(copy) : !isTombstone(winner);
}

function replacesOrMovesLocalNote(plan) {
  const {local, winner, record} = plan;
  return (
    hasLocalNote(plan) &&
    (winner !== local || record.notebook_id !== local.notebook_id)
  );
}

function getOutcome(plan) {
  const {local, winner, record, copy} = plan;
  if (copy && !copy.deleted_at) {
    return 'conflict';
  }
  const isVisibleChange = hasLocalNote(plan)
    ? winner !== local ||
      listVersionedFields(local).some(field => local[field] !== record[field])
    : !isTombstone(record);
  return isVisibleChange ? 'updated' : 'unchanged';
}

// Resolves to the result of writeDetachedPages.
async function downloadPages(context, directory, {file}) {
  const pages = await readNoteFile(context, directory, file.path);
  await restoreImages(context, directory, file.image_paths);
  return writeDetachedPages(context, pages);
}

// pageIds maps the id that each page has in record's library to its id in the local database.
// Without it, the note keeps its pages.
function saveVersion(context, {file, ...record}, pageIds) {
  const {snapshots} = context.repositories;
  if (isTombstone(record)) {
    snapshots.setNotePages(record.id, []);
    snapshots.saveTombstone(record);
    return;
  }
  reviveNotebookIfPurged(context, record.notebook_id);
  if (pageIds) {
    const last_page_id = pageIds.get(record.last_page_id) ?? null;
    snapshots.saveRecord('notes', {...record, last_page_id});
    snapshots.setNotePages(record.id, [...pageIds.values()]);
  } else {
    snapshots.saveRecord('notes', record);
  }
}

function applyPlan(context, plan, remotePageIds) {
  const {local, winner, record, copy, needsLiveNotebook} = plan;
  if (winner === local) {
    saveVersion(context, record);
    if (copy) {
      saveVersion(context, copy, remotePageIds);
    }
  } else {
    if (copy) {
      const localPages = context.repositories.pages.listPageSummaries(local.id);
      saveVersion(context, copy, new Map(localPages.map(({id}) => [id, id])));
    }
    saveVersion(context, record, remotePageIds);
  }
  if (needsLiveNotebook) {
    reviveNotebookIfDeleted(context, record.notebook_id);
  }
}

// Merges remote, a note or a tombstone of the snapshot. Resolves to 'unchanged', 'updated',
// 'conflict' (both versions were kept) or 'protected' (isProtected() forbade a change to the local
// note). It can leave detached pages.
export async function mergeNote(context, directory, remote, isProtected) {
  const {snapshots, runInTransaction} = context.repositories;
  if (isCopySuperseded(remote, snapshots)) {
    return 'unchanged';
  }
  let plan = planNoteMerge(context, remote);
  let remotePageIds;
  if (needsRemotePages(plan)) {
    remotePageIds = await downloadPages(context, directory, remote);
    await context.yieldControl();
    // The user may have changed the note meanwhile. Nothing from here on is asynchronous, so no edit
    // can come between this plan and its transaction.
    plan = planNoteMerge(context, remote);
  }
  if (replacesOrMovesLocalNote(plan) && isProtected()) {
    return 'protected';
  }
  if (plan.copy || !comparer.structural(plan.record, plan.local)) {
    runInTransaction(() => applyPlan(context, plan, remotePageIds));
  }
  return getOutcome(plan);
}
