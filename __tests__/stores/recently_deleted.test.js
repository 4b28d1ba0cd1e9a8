import {createElement, createStroke} from '../../test/item_factories';
import {seedNote} from '../../test/repositories';
import {launchTestStore, terminateStore} from '../../test/store';

const DAY_MS = 24 * 60 * 60 * 1000;
const IMAGE_PATH = 'documents/images/photo.png';

let app;
let library;
let recentlyDeleted;
let notebookId;
let noteId;
let pageId;

async function launchApp(services) {
  app = await launchTestStore(services);
  library = app.store.library;
  recentlyDeleted = library.recently_deleted;
}

function relaunchAfterDays(dayCount) {
  terminateStore(app.store);
  app.services.clock.advanceTime(dayCount * DAY_MS);
  return launchApp(app.services);
}

function purgeAllItems() {
  return recentlyDeleted.purgeItems(recentlyDeleted.all_items);
}

beforeEach(async () => {
  await launchApp();
  ({notebookId, noteId, pageId} = seedNote(app.repositories, {
    items: [createStroke([[10, 10]]), createElement('image')],
  }));
  await app.services.files.writeBytes(IMAGE_PATH, new Uint8Array(1));
});

describe('a deleted note', () => {
  beforeEach(() => library.deleteNote(noteId));

  it('leaves its notebook', () => {
    expect(library.listNotes(notebookId)).toEqual([]);
    expect(library.countNotes(notebookId)).toBe(0);
  });

  it('is restored with its content', () => {
    recentlyDeleted.restoreItem(recentlyDeleted.all_items[0]);

    expect(library.listNotes(notebookId)).toMatchObject([{id: noteId}]);
    expect(app.repositories.items.listItems(pageId)).toHaveLength(2);
  });

  it('restores its deleted notebook with it', async () => {
    await library.deleteNotebook(notebookId);

    recentlyDeleted.restoreItem({kind: 'note', id: noteId});

    expect(library.notebooks).toMatchObject([{id: notebookId}]);
  });

  it('stays deleted when its notebook is restored', async () => {
    await library.deleteNotebook(notebookId);

    recentlyDeleted.restoreItem({kind: 'notebook', id: notebookId});

    expect(recentlyDeleted.all_items).toMatchObject([{id: noteId}]);
  });

  it('is not purged if it was restored during the confirmation', async () => {
    const items = recentlyDeleted.all_items;
    recentlyDeleted.restoreItem(items[0]);

    await recentlyDeleted.purgeItems(items);

    expect(library.countNotes(notebookId)).toBe(1);
  });

  it('has one day left after 29 days', async () => {
    await relaunchAfterDays(29);

    expect(
      recentlyDeleted.all_items.map(recentlyDeleted.getRemainingDays),
    ).toEqual([1]);
  });

  it('is purged with its content once launches have counted 30 days', async () => {
    await relaunchAfterDays(20);
    await relaunchAfterDays(10);

    expect(app.repositories.notes.getNote(noteId)).toBeNull();
    expect(app.repositories.items.listItems(pageId)).toEqual([]);
  });

  it('is kept when the clock is set a year ahead', async () => {
    app.services.clock.shiftWallTime(365 * DAY_MS);

    await relaunchAfterDays(1);

    expect(recentlyDeleted.all_items).toHaveLength(1);
  });

  it('keeps its age when a device restart resets the monotonic clock', async () => {
    await relaunchAfterDays(20);
    app.services.clock.getMonotonicTimeMs = () => 1000;

    await relaunchAfterDays(0);

    expect(
      recentlyDeleted.all_items.map(recentlyDeleted.getRemainingDays),
    ).toEqual([10]);
  });

  it('gets another 30 days when it is restored and deleted again', async () => {
    await relaunchAfterDays(20);
    recentlyDeleted.restoreItem({kind: 'note', id: noteId});
    library.deleteNote(noteId);

    await relaunchAfterDays(20);

    expect(recentlyDeleted.all_items).toHaveLength(1);
  });

  it('gets another 30 days when it is restored and another device deletes it', async () => {
    await relaunchAfterDays(20);
    recentlyDeleted.restoreItem({kind: 'note', id: noteId});
    app.repositories.deletedItems.markDeleted({kind: 'note', id: noteId});

    await relaunchAfterDays(20);

    expect(recentlyDeleted.all_items).toHaveLength(1);
  });
});

describe('a note that was deleted on another device', () => {
  beforeEach(() => {
    app.repositories.deletedItems.markDeleted({kind: 'note', id: noteId});
    return relaunchAfterDays(31);
  });

  it('has 30 days left whatever its deletion date', () => {
    expect(
      recentlyDeleted.all_items.map(recentlyDeleted.getRemainingDays),
    ).toEqual([30]);
  });

  it('is purged 30 days after this device first saw it', async () => {
    await relaunchAfterDays(30);

    expect(recentlyDeleted.all_items).toEqual([]);
  });
});

describe('a purged notebook', () => {
  it('leaves tombstones for itself and its notes', async () => {
    await library.deleteNotebook(notebookId);

    await purgeAllItems();

    const tombstones = app.services.database.getAllSync(
      'SELECT id FROM tombstones',
    );
    expect(tombstones.map(({id}) => id).sort()).toEqual(
      [notebookId, noteId].sort(),
    );
  });
});

describe('a deleted note of a locked notebook', () => {
  beforeEach(async () => {
    library.deleteNote(noteId);
    await app.store.lock.addLock(notebookId);
  });

  it('is hidden', () => {
    expect(recentlyDeleted.visible_items).toEqual([]);
  });

  it('stays hidden when the notebook is deleted too', async () => {
    await app.store.lock.requestAccess(notebookId);

    await library.deleteNotebook(notebookId);

    expect(recentlyDeleted.visible_items).toMatchObject([{id: notebookId}]);
  });

  it('is not purged without authentication', async () => {
    app.services.biometrics.result = 'cancelled';

    await purgeAllItems();

    expect(recentlyDeleted.all_items).toHaveLength(1);
  });
});

describe('an image file', () => {
  function hasImageFile() {
    return app.services.files.hasFile(IMAGE_PATH);
  }

  beforeEach(() => library.deleteNote(noteId));

  it('is kept for a note in Recently Deleted', async () => {
    await relaunchAfterDays(1);

    expect(await hasImageFile()).toBe(true);
  });

  it('is kept until the next launch, because the clipboard may refer to it', async () => {
    await purgeAllItems();

    expect(await hasImageFile()).toBe(true);
  });

  it('is removed by the launch that purges its last note', async () => {
    await relaunchAfterDays(30);

    expect(await hasImageFile()).toBe(false);
  });

  it('is kept while another note uses it', async () => {
    seedNote(app.repositories, {items: [createElement('image')]});

    await relaunchAfterDays(30);

    expect(await hasImageFile()).toBe(true);
  });

  it('is kept while a recovery copy exists, even an unreadable one', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const otherNoteId = seedNote(app.repositories).noteId;
    await app.services.files.writeBytes(
      `documents/recovery/${otherNoteId}.json`,
      new Uint8Array(1),
    );

    await relaunchAfterDays(30);
    logError.mockRestore();

    expect(await hasImageFile()).toBe(true);
  });
});
