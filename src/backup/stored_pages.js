import {AppError} from '../utils/app_error';

// Moves pages, each {id, position, background, elements, stroke_batches}, out of and into the
// database in short steps.
export const STROKES_PER_STEP = 200;

async function readPageItems({repositories, yieldControl}, pageId) {
  const {snapshots} = repositories;
  const stroke_batches = [];
  let afterId = '';
  while (afterId !== undefined) {
    await yieldControl();
    const {batches, lastId} = snapshots.readStrokeBatches(
      pageId,
      afterId,
      STROKES_PER_STEP,
    );
    stroke_batches.push(...batches);
    afterId = lastId;
  }
  return {elements: snapshots.listElementRows(pageId), stroke_batches};
}

// Resolves to {note, pages} as they were at one instant, although the user may write between the
// steps: a page whose revision changes is read again. note is a tombstone if it has been purged.
export async function readStoredNote(context, noteId) {
  const {snapshots, pages} = context.repositories;
  const itemsByPageId = new Map();
  const isStale = row => itemsByPageId.get(row.id)?.revision !== row.revision;

  let pageRows = pages.listPageSummaries(noteId);
  while (pageRows.some(isStale)) {
    for (const {id, revision} of pageRows.filter(isStale)) {
      itemsByPageId.set(id, {
        revision,
        items: await readPageItems(context, id),
      });
    }
    pageRows = pages.listPageSummaries(noteId);
  }
  return {
    note: snapshots.getRecord('notes', noteId),
    pages: pageRows.map(({id, background}, position) => ({
      id,
      position,
      background,
      ...itemsByPageId.get(id).items,
    })),
  };
}

// No note shows the pages yet. Resolves to a Map from each page's id to its id in the database.
export async function writeDetachedPages({repositories, yieldControl}, pages) {
  const {snapshots} = repositories;
  const pageIds = new Map();
  for (const page of pages) {
    await yieldControl();
    const pageId = snapshots.insertDetachedPage(page);
    pageIds.set(page.id, pageId);
    for (const batch of page.stroke_batches) {
      await yieldControl();
      if (snapshots.insertStrokeBatch(pageId, batch) !== batch.stroke_count) {
        throw new AppError(
          'backup_damaged',
          `Page ${page.id} has a duplicate stroke id`,
        );
      }
    }
  }
  return pageIds;
}

// Must not run beside writeDetachedPages.
export async function deleteDetachedPages({repositories, yieldControl}) {
  const {snapshots} = repositories;
  let pageId = snapshots.findDetachedPageId();
  while (pageId) {
    await yieldControl();
    snapshots.deletePagePart(pageId, STROKES_PER_STEP);
    pageId = snapshots.findDetachedPageId();
  }
}
