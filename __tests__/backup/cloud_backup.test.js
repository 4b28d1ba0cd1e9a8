import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  deleteCloudBackup,
  listCloudBackups,
} from '../../src/backup/cloud_restore';
import {
  addCompleteLibrary,
  addNote,
  addNotes,
  addStroke,
  cloneDevice,
  createDevice,
  createImageElement,
  createRestoredDevice,
  dumpTables,
  interceptCalls,
  listCloudPaths,
  listNoteContents,
  listVisibleNotes,
} from '../../test/backup_devices';
import {findNotePath} from '../../test/backup_files';
import {generateHandwriting} from '../../test/generated_handwriting';
import {createStoredStroke} from '../../test/item_factories';

let cloud;
let deviceA;

beforeEach(async () => {
  cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
});

// Resolves to the directory name of each file that the device's next backup uploads.
async function listUploads(device) {
  const writeFile = jest.spyOn(device.cloudStorage, 'writeFile');
  await backUpToCloud(device);
  return writeFile.mock.calls.map(([path]) => path.split('/')[1]);
}
describe('a library with every element kind', () => {
  beforeEach(async () => {
    await addCompleteLibrary(deviceA);
    await backUpToCloud(deviceA);
  });

  it('restores equal in every table', async () => {
    const deviceB = await createRestoredDevice(cloud);

    expect(dumpTables(deviceB)).toEqual(dumpTables(deviceA));
  });

  it("restores images into the other device's documents directory", async () => {
    const deviceB = await createRestoredDevice(cloud);

    expect(deviceB.files.bytesByPath.size).toBe(1);
    expect(deviceB.files.bytesByPath).toEqual(deviceA.files.bytesByPath);
  });

  it('uploads nothing when nothing changed', async () => {
    expect(await listUploads(deviceA)).toEqual([]);
  });
});

describe('a note of many compression steps and stroke batches', () => {
  it('restores equal', async () => {
    const items = generateHandwriting({seed: 1, strokeCount: 2001}).map(
      createStoredStroke,
    );
    addNote(deviceA, {items});

    await backUpToCloud(deviceA);

    expect(dumpTables(await createRestoredDevice(cloud))).toEqual(
      dumpTables(deviceA),
    );
  });
});

describe('a later backup by a device that holds fewer notes', () => {
  it.each([
    ['restored 3 of them', () => createRestoredDevice(cloud)],
    ["is a clone of A's app data", () => cloneDevice(deviceA, cloud)],
  ])('leaves all 20 to restore when B %s', async (_title, createDeviceB) => {
    addNotes(deviceA, 3);
    await backUpToCloud(deviceA);
    const deviceB = await createDeviceB();
    addNotes(deviceA, 17);
    await backUpToCloud(deviceA);

    await backUpToCloud(deviceB);

    expect(listVisibleNotes(deviceB)).toHaveLength(3);
    expect(listVisibleNotes(await createRestoredDevice(cloud))).toHaveLength(
      20,
    );
  });
});

describe('an incremental backup', () => {
  it('uploads one note file and the manifest for one stroke in 350 notes', async () => {
    const noteIds = addNotes(deviceA, 350);
    await backUpToCloud(deviceA);

    addStroke(deviceA, noteIds[200], 'new');

    expect(await listUploads(deviceA)).toEqual(['notes', 'manifests']);
  });

  it('reads the pages of the changed note only', async () => {
    const [noteId] = addNotes(deviceA, 5);
    await backUpToCloud(deviceA);
    addStroke(deviceA, noteId, 'new');
    const listPages = jest.spyOn(
      deviceA.repositories.pages,
      'listPageSummaries',
    );

    await backUpToCloud(deviceA);

    expect(new Set(listPages.mock.calls.flat())).toEqual(new Set([noteId]));
  });

  it('uploads only the manifest for a renamed note', async () => {
    const {noteId} = addNote(deviceA);
    await backUpToCloud(deviceA);

    deviceA.repositories.notes.updateNote(noteId, {title: 'Renamed'});

    expect(await listUploads(deviceA)).toEqual(['manifests']);
  });

  it('prunes the previous snapshot', async () => {
    const {noteId} = addNote(deviceA);
    await backUpToCloud(deviceA);
    addStroke(deviceA, noteId, 'new');

    await backUpToCloud(deviceA);

    expect(listCloudPaths(cloud)).toHaveLength(2);
  });

  it('confirms the files, then the manifest, before it prunes', async () => {
    const {noteId} = addNote(deviceA);
    const snapshot = await backUpToCloud(deviceA);
    addStroke(deviceA, noteId, 'new');
    const methodNames = [];
    const cloudStorage = interceptCalls(deviceA.cloudStorage, methodName =>
      methodNames.push(methodName),
    );

    await backUpToCloud({...deviceA, cloudStorage}, snapshot);

    expect(methodNames).toEqual([
      'listFiles',
      'writeFile',
      'confirmUploaded',
      'writeFile',
      'confirmUploaded',
      'deleteFile',
      'deleteFile',
    ]);
  });

  it.each([
    ['lost', path => cloud.bytesByPath.delete(path)],
    ['truncated', path => cloud.bytesByPath.set(path, new Uint8Array(4))],
  ])('replaces a note file that the cloud %s', async (_title, damageFile) => {
    const {noteId} = addNote(deviceA);
    const snapshot = await backUpToCloud(deviceA);
    damageFile(await findNotePath(deviceA, noteId));

    await backUpToCloud(deviceA, snapshot);

    expect(listNoteContents(await createRestoredDevice(cloud))).toEqual([
      'first',
    ]);
  });

  it('backs up a note whose local image file is missing', async () => {
    const image = await createImageElement(deviceA, new Uint8Array([7]));
    addNote(deviceA, {items: [image]});
    await deviceA.files.deletePath('documents/images');

    await backUpToCloud(deviceA);

    expect(listNoteContents(await createRestoredDevice(cloud))).toEqual([
      'first',
    ]);
  });
});

describe('the list of backups', () => {
  it('has the device name, the date and the note count', async () => {
    const [noteId] = addNotes(deviceA, 3);
    deviceA.repositories.deletedItems.markDeleted({kind: 'note', id: noteId});
    const {manifest} = await backUpToCloud(deviceA);

    expect(await listCloudBackups(await createDevice(cloud))).toMatchObject([
      {deviceName: 'Tablet', createdAt: manifest.created_at, noteCount: 2},
    ]);
  });

  it('includes a device that has no name', async () => {
    addNote(deviceA);
    await backUpToCloud({...deviceA, deviceName: null});

    expect(await listCloudBackups(deviceA)).toMatchObject([{noteCount: 1}]);
  });

  it('counts the notes with changes that this device lacks', async () => {
    const [noteId] = addNotes(deviceA, 3);
    await backUpToCloud(deviceA);
    const deviceB = await createRestoredDevice(cloud);
    addStroke(deviceA, noteId, 'new');
    await backUpToCloud(deviceA);

    expect(await listCloudBackups(deviceB)).toMatchObject([
      {unseenNoteCount: 1},
    ]);
  });

  it("loses only the deleted device's files", async () => {
    const deviceB = await createDevice(cloud);
    addNote(deviceB);
    await backUpToCloud(deviceB);
    const expectedPaths = listCloudPaths(cloud);
    addNote(deviceA);
    await backUpToCloud(deviceA);

    await deleteCloudBackup(deviceB, deviceA.installationId);

    expect(listCloudPaths(cloud)).toEqual(expectedPaths);
  });
});
