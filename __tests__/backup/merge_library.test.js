import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {
  addNote,
  addStroke,
  createDevice,
  dumpTables,
  exchangeBackups,
  listNoteContents,
  transferBackup,
} from '../../test/backup_devices';

let deviceA;
let deviceB;

beforeEach(async () => {
  const cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
});

async function addSharedNote() {
  const ids = addNote(deviceA);
  await transferBackup(deviceA, deviceB);
  return ids;
}

// Creates folders that nest in the order of names, on both devices. Resolves to their ids.
async function addSharedFolders(...names) {
  const ids = [];
  for (const name of names) {
    ids.push(
      deviceA.repositories.folders.createFolder({name, parent_id: ids.at(-1)}),
    );
  }
  await transferBackup(deviceA, deviceB);
  return ids;
}

function listFolderPaths(device) {
  const folders = device.repositories.folders.listFolders();
  function getPath(folderId) {
    const {name, parent_id} = folders.find(({id}) => id === folderId);
    return parent_id ? `${getPath(parent_id)}/${name}` : name;
  }
  return folders.map(({id}) => getPath(id)).sort();
}

describe.each([
  ['deleted', (deletedItems, item) => deletedItems.markDeleted(item)],
  ['purged', (deletedItems, item) => deletedItems.purgeItems([item])],
])('a notebook %s on A', (_title, removeItem) => {
  let noteId;
  let notebookId;

  function removeNotebook() {
    removeItem(deviceA.repositories.deletedItems, {
      kind: 'notebook',
      id: notebookId,
    });
  }

  beforeEach(async () => {
    ({noteId, notebookId} = await addSharedNote());
    removeNotebook();
  });

  it('is deleted on both devices', async () => {
    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(listNoteContents)).toEqual([[], []]);
  });

  it('returns to A with a note that B edited meanwhile', async () => {
    addStroke(deviceB, noteId, 'b');

    await transferBackup(deviceB, deviceA);

    expect(listNoteContents(deviceA)).toEqual(['b first']);
  });

  it('stays on B, which edited one of its notes meanwhile', async () => {
    addStroke(deviceB, noteId, 'b');

    await transferBackup(deviceA, deviceB);

    expect(listNoteContents(deviceB)).toEqual(['b first']);
  });

  it('stays on B while one of its notes is in use', async () => {
    await transferBackup(deviceA, {...deviceB, isNoteInUse: () => true});

    expect(listNoteContents(deviceB)).toEqual(['first']);
  });

  it("stays deleted when A removes it again after seeing B's edit", async () => {
    addStroke(deviceB, noteId, 'b');
    await exchangeBackups(deviceA, deviceB);
    removeNotebook();

    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(listNoteContents)).toEqual([[], []]);
  });
});

describe('a notebook that A took back out of Recently Deleted', () => {
  it('keeps its notes when it expires on the other device', async () => {
    const item = {kind: 'notebook', id: (await addSharedNote()).notebookId};
    deviceA.repositories.deletedItems.markDeleted(item);
    await transferBackup(deviceA, deviceB);
    deviceA.repositories.deletedItems.markRestored(item);
    deviceB.repositories.deletedItems.purgeItems([item]);

    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(listNoteContents)).toEqual([
      ['first'],
      ['first'],
    ]);
  });
});

describe('a notebook that A deleted and that an edit kept on B', () => {
  let notebook;
  let otherNoteId;

  beforeEach(async () => {
    const {noteId, notebookId} = addNote(deviceA);
    notebook = {kind: 'notebook', id: notebookId};
    otherNoteId = addNote(deviceA, {notebookId}).noteId;
    await transferBackup(deviceA, deviceB);
    deviceA.repositories.deletedItems.markDeleted(notebook);
    addStroke(deviceB, noteId, 'b');
  });

  it('keeps its other notes when it later expires on A', async () => {
    await transferBackup(deviceA, deviceB);
    deviceA.repositories.deletedItems.purgeItems([notebook]);

    await exchangeBackups(deviceA, deviceB);

    expect(listNoteContents(deviceB)).toEqual(['b first', 'first']);
    expect(dumpTables(deviceA)).toEqual(dumpTables(deviceB));
  });

  it('loses a note that A purged on its own', async () => {
    deviceA.repositories.deletedItems.purgeItems([
      {kind: 'note', id: otherNoteId},
    ]);

    await transferBackup(deviceA, deviceB);

    expect(listNoteContents(deviceB)).toEqual(['b first']);
  });

  it("takes B's later edits without a conflict copy", async () => {
    await transferBackup(deviceB, deviceA);
    addStroke(deviceB, otherNoteId, 'later');

    await transferBackup(deviceB, deviceA);

    expect(listNoteContents(deviceA)).toEqual(['b first', 'first later']);
  });
});

describe('a notebook changed on both devices', () => {
  let notebookId;

  beforeEach(async () => {
    ({notebookId} = await addSharedNote());
  });

  function updateNotebook({repositories}, changes) {
    repositories.notebooks.updateNotebook(notebookId, changes);
  }

  function listNotebooks() {
    return [deviceA, deviceB].map(({repositories}) =>
      repositories.notebooks.getNotebook(notebookId),
    );
  }

  it('keeps a rename and a move', async () => {
    const [folder_id] = await addSharedFolders('Year 1');
    updateNotebook(deviceA, {title: 'Renamed'});
    updateNotebook(deviceB, {folder_id});

    await exchangeBackups(deviceA, deviceB);

    const expected = {title: 'Renamed', folder_id};
    expect(listNotebooks()).toMatchObject([expected, expected]);
  });

  it('keeps the later of two renames although its clock is a day behind', async () => {
    updateNotebook(deviceA, {title: 'Zoology'});
    await transferBackup(deviceA, deviceB);
    deviceB.clock.shiftWallTime(-24 * 60 * 60 * 1000);
    updateNotebook(deviceB, {title: 'Biology'});
    updateNotebook(deviceA, {cover_color: 'teal'});

    await exchangeBackups(deviceA, deviceB);

    const expected = {title: 'Biology', cover_color: 'teal'};
    expect(listNotebooks()).toMatchObject([expected, expected]);
  });
});

describe('the folder tree', () => {
  it('keeps a rename and a move of one folder', async () => {
    const [parent_id] = await addSharedFolders('x');
    const [folderId] = await addSharedFolders('y');
    deviceA.repositories.folders.updateFolder(folderId, {name: 'z'});
    deviceB.repositories.folders.updateFolder(folderId, {parent_id});

    await exchangeBackups(deviceA, deviceB);

    expect(listFolderPaths(deviceA)).toEqual(['x', 'x/z']);
    expect(dumpTables(deviceB)).toEqual(dumpTables(deviceA));
  });

  it('has no cycle after two folders moved into each other', async () => {
    const [firstId] = await addSharedFolders('x');
    const [secondId] = await addSharedFolders('y');
    deviceA.repositories.folders.updateFolder(firstId, {parent_id: secondId});
    deviceB.repositories.folders.updateFolder(secondId, {parent_id: firstId});

    await exchangeBackups(deviceA, deviceB);

    expect([
      ['x', 'x/y'],
      ['y', 'y/x'],
    ]).toContainEqual(listFolderPaths(deviceA));
    expect(dumpTables(deviceB)).toEqual(dumpTables(deviceA));
  });

  it('moves a folder that would be on level 6 to the top', async () => {
    const upperIds = await addSharedFolders('1', '2', '3', '4');
    const [movedId] = await addSharedFolders('5');
    deviceA.repositories.folders.updateFolder(movedId, {
      parent_id: upperIds.at(-1),
    });
    deviceB.repositories.folders.createFolder({name: '6', parent_id: movedId});

    await transferBackup(deviceB, deviceA);

    expect(listFolderPaths(deviceA).slice(-2)).toEqual(['1/2/3/4/5', '6']);
  });

  it('moves what B put in a folder that A deleted to the top', async () => {
    const [folderId] = await addSharedFolders('old');
    deviceA.repositories.folders.purgeFolder(folderId);
    const {folders, notebooks} = deviceB.repositories;
    folders.createFolder({name: 'new', parent_id: folderId});
    const notebookId = notebooks.createNotebook({
      title: 'New',
      folder_id: folderId,
    });

    await transferBackup(deviceA, deviceB);

    expect(listFolderPaths(deviceB)).toEqual(['new']);
    expect(notebooks.getNotebook(notebookId).folder_id).toBeNull();
  });
});
