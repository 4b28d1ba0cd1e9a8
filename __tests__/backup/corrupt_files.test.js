import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  deleteCloudBackup,
  restoreFromCloud,
} from '../../src/backup/cloud_restore';
import {
  addImageNote,
  addNote,
  addNotes,
  addStroke,
  createDevice,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  listCloudPaths,
  listNoteContents,
  listVisibleNotes,
  transferBackup,
} from '../../test/backup_devices';
import {
  findNotePath,
  flipCloudByte,
  rewriteCloudManifest,
} from '../../test/backup_files';

let cloud;
let deviceA;
let deviceB;

beforeEach(async () => {
  cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
});

describe('a corrupt file', () => {
  it('is named in the result, and the other notes restore', async () => {
    const noteIds = addNotes(deviceA, 3);
    await backUpToCloud(deviceA);
    flipCloudByte(cloud, await findNotePath(deviceA, noteIds[1]));

    const {skippedNotes} = await restoreFromCloud(deviceB);

    expect(skippedNotes).toMatchObject([
      {note: {title: 'Week 2'}, reason: 'unreadable'},
    ]);
    expect(listVisibleNotes(deviceB)).toHaveLength(2);
  });

  it('is uploaded again by its owner after a restore found it', async () => {
    const {noteId} = addNote(deviceA);
    await backUpToCloud(deviceA);
    const expectedPaths = listCloudPaths(cloud).sort();
    flipCloudByte(cloud, await findNotePath(deviceA, noteId));
    await restoreFromCloud(deviceB);

    await transferBackup(deviceA, deviceB);

    expect(listNoteContents(deviceB)).toEqual(['first']);
    expect(listCloudPaths(cloud).sort()).toEqual(expectedPaths);
  });

  it('is kept by its owner if only the download was corrupt', async () => {
    const {noteId} = addNote(deviceA);
    await backUpToCloud(deviceA);
    const notePath = await findNotePath(deviceA, noteId);
    flipCloudByte(cloud, notePath);
    await restoreFromCloud(deviceB);
    flipCloudByte(cloud, notePath);
    const deleteFile = jest.spyOn(deviceA.cloudStorage, 'deleteFile');

    await backUpToCloud(deviceA);

    expect(deleteFile).not.toHaveBeenCalledWith(notePath);
  });

  it('does not stop a restore from a full account', async () => {
    const [noteId] = addNotes(deviceA, 2);
    await backUpToCloud(deviceA);
    flipCloudByte(cloud, await findNotePath(deviceA, noteId));
    deviceB.cloudStorage.setCondition('full');

    await restoreFromCloud(deviceB);

    expect(listVisibleNotes(deviceB)).toHaveLength(1);
  });

  it('leaves the local version of its note', async () => {
    const {noteId} = addNote(deviceA);
    await transferBackup(deviceA, deviceB);
    addStroke(deviceA, noteId, 'new');
    await backUpToCloud(deviceA);
    flipCloudByte(cloud, await findNotePath(deviceA, noteId));

    await restoreFromCloud(deviceB);

    expect(listNoteContents(deviceB)).toEqual(['first']);
  });

  it("is not reported when another device's backup has that version", async () => {
    const {noteId} = addNote(deviceA);
    await exchangeBackups(deviceA, await createDevice(cloud));
    flipCloudByte(cloud, await findNotePath(deviceA, noteId));

    const {skippedNotes} = await restoreFromCloud(deviceB);

    expect(skippedNotes).toEqual([]);
    expect(listNoteContents(deviceB)).toEqual(['first']);
  });
});

describe('a corrupt image', () => {
  let imagePath;

  beforeEach(async () => {
    await addImageNote(deviceA);
    await backUpToCloud(deviceA);
    [imagePath] = listCloudPaths(cloud, '/images/');
    flipCloudByte(cloud, imagePath);
  });

  it('is reported, and its note restores without it', async () => {
    const {skippedNotes} = await restoreFromCloud(deviceB);

    expect(skippedNotes).toMatchObject([
      {note: {title: 'Photo'}, reason: 'image_unreadable'},
    ]);
    expect(listNoteContents(deviceB)).toEqual(['first']);
  });

  it("is fetched by a restore after its owner's next backup", async () => {
    await restoreFromCloud(deviceB);

    await transferBackup(deviceA, deviceB);

    expect(deviceB.files.bytesByPath).toEqual(deviceA.files.bytesByPath);
  });
});

describe('an image that a backup never held', () => {
  it('is reported by a restore', async () => {
    await addImageNote(deviceA);
    await deviceA.files.deletePath('documents/images');

    const {skippedNotes} = await transferBackup(deviceA, deviceB);

    expect(skippedNotes).toMatchObject([{reason: 'image_unreadable'}]);
  });
});

describe('a corrupt conflict copy', () => {
  let mergingDevice;
  let losingDevice;

  // mergingDevice has resolved a conflict, and its copy holds the version of losingDevice.
  beforeEach(async () => {
    const {noteId} = addNote(deviceA);
    await transferBackup(deviceA, deviceB);
    addStroke(deviceA, noteId, 'a');
    addStroke(deviceB, noteId, 'b');
    await backUpToCloud(deviceA);
    await backUpToCloud(deviceB);
    mergingDevice = await createRestoredDevice(cloud);
    cloud.bytesByPath.clear();
    await backUpToCloud(mergingDevice);
    const copy = listVisibleNotes(mergingDevice).find(({id}) => id !== noteId);
    losingDevice = copy.strokeIds.includes('a') ? deviceA : deviceB;
    flipCloudByte(cloud, await findNotePath(mergingDevice, copy.id));
  });

  it('leaves a device the version that the copy holds', async () => {
    const [expectedContent] = listNoteContents(losingDevice);

    await restoreFromCloud(losingDevice);

    expect(listNoteContents(losingDevice)).toContain(expectedContent);
  });

  it('is not deleted elsewhere by a device that could not read it', async () => {
    await backUpToCloud(await createRestoredDevice(cloud));
    await deleteCloudBackup(deviceA, mergingDevice.installationId);

    for (const device of [mergingDevice, losingDevice]) {
      await restoreFromCloud(device);

      expect(listNoteContents(device)).toEqual(['a first', 'b first']);
    }
  });
});

describe('an unusable manifest', () => {
  beforeEach(async () => {
    addNote(deviceA);
    await backUpToCloud(deviceA);
  });

  it.each([
    ['a newer format version', 'backup_too_new', {format_version: 2}],
    ['a note without its notebook', 'backup_damaged', {notebooks: []}],
    [
      'an unknown table name',
      'backup_damaged',
      {tombstones: [{id: 'x', table_name: 'videos', version_vector: {}}]},
    ],
  ])(
    'with %s is refused as %s and changes nothing',
    async (_title, code, changes) => {
      await rewriteCloudManifest(deviceA, changes);
      addNote(deviceB);
      await backUpToCloud(deviceB);
      const expectedTables = dumpTables(deviceB);

      await expect(restoreFromCloud(deviceB)).rejects.toMatchObject({code});

      expect(dumpTables(deviceB)).toEqual(expectedTables);
    },
  );

  it('never replaces the previous snapshot', async () => {
    deviceA.database.runSync('UPDATE notes SET opened_at = -1');

    await expect(backUpToCloud(deviceA)).rejects.toThrow('opened_at');

    expect(listNoteContents(await createRestoredDevice(cloud))).toEqual([
      'first',
    ]);
  });

  it('fails its checksum when one bit differs', async () => {
    flipCloudByte(cloud, listCloudPaths(cloud, '/manifests/')[0]);

    await expect(restoreFromCloud(deviceB)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
  });

  it("is replaced by its device's next backup", async () => {
    flipCloudByte(cloud, listCloudPaths(cloud, '/manifests/')[0]);

    await transferBackup(deviceA, deviceB);

    expect(listNoteContents(deviceB)).toEqual(['first']);
  });

  it("is reported while the other devices' backups restore", async () => {
    await rewriteCloudManifest(deviceA, {format_version: 2});
    addNote(deviceB);
    const deviceC = await createDevice(cloud);

    const {refusals} = await transferBackup(deviceB, deviceC);

    expect(refusals).toMatchObject([{code: 'backup_too_new'}]);
    expect(listVisibleNotes(deviceC)).toHaveLength(1);
  });
});
