import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  deleteCloudBackup,
  restoreFromCloud,
} from '../../src/backup/cloud_restore';
import {AppError} from '../../src/utils/app_error';
import {
  addNote,
  addNotes,
  addStroke,
  createDevice,
  createImageElement,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  findNotePath,
  flipCloudByte,
  interceptCalls,
  listCloudPaths,
  listNoteContents,
  listVisibleNotes,
  rewriteCloudManifest,
  transferBackup,
} from '../../test/backup_devices';

let cloud;
let deviceA;
let deviceB;

async function createDevices() {
  cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
}

beforeEach(createDevices);

async function addImageNote(device) {
  const image = await createImageElement(device, new Uint8Array([1, 2, 3]));
  return addNote(device, {title: 'Photo', items: [image]});
}

// Runs runScenario(countCall) once for each call that it counts. countCall throws at that call.
// Resolves to the number of calls.
async function failEachCallInTurn(runScenario) {
  for (let failingIndex = 0; ; failingIndex++) {
    let callCount = 0;
    await createDevices();
    await runScenario(() => {
      if (callCount++ === failingIndex) {
        throw new AppError('cloud_unreachable', `Call ${failingIndex} failed`);
      }
    });
    if (callCount <= failingIndex) {
      return callCount;
    }
  }
}

// Restores deviceB, and awaits task() just before its first read of a path that has pathPart.
function restoreWithTaskBeforeRead(pathPart, task) {
  const runTaskOnce = jest.fn().mockImplementationOnce(task);
  const cloudStorage = interceptCalls(
    deviceB.cloudStorage,
    (_methodName, path) => path.includes(pathPart) && runTaskOnce(),
  );
  return restoreFromCloud({...deviceB, cloudStorage});
}

describe('a failure at each call in turn', () => {
  it('leaves a restorable snapshot after a backup', async () => {
    const callCount = await failEachCallInTurn(async countCall => {
      const [noteId] = addNotes(deviceA, 2);
      await backUpToCloud(deviceA);
      const previousTables = dumpTables(deviceA);
      addStroke(deviceA, noteId, 'new');
      await addImageNote(deviceA);
      const cloudStorage = interceptCalls(deviceA.cloudStorage, countCall);

      const [{status}] = await Promise.allSettled([
        backUpToCloud({...deviceA, cloudStorage}),
      ]);

      const {skippedNotes} = await restoreFromCloud(deviceB);
      expect(skippedNotes).toEqual([]);
      expect([
        dumpTables(deviceA),
        status === 'rejected' && previousTables,
      ]).toContainEqual(dumpTables(deviceB));
    });

    expect(callCount).toBeGreaterThan(8);
  });

  it('leaves local notes unharmed by a restore, and a retry completes', async () => {
    const callCount = await failEachCallInTurn(async countCall => {
      const [conflictId, updatedId] = addNotes(deviceA, 2);
      await transferBackup(deviceA, deviceB);
      addStroke(deviceA, conflictId, 'a');
      addStroke(deviceB, conflictId, 'b');
      addStroke(deviceA, updatedId, 'update');
      addStroke(deviceA, (await addImageNote(deviceA)).noteId, 'photo');
      await backUpToCloud(deviceA);
      const {runSync} = deviceB.database;
      deviceB.database.runSync = (...args) => {
        countCall();
        return runSync(...args);
      };

      await Promise.allSettled([
        restoreFromCloud({
          ...deviceB,
          cloudStorage: interceptCalls(deviceB.cloudStorage, countCall),
          files: interceptCalls(deviceB.files, countCall),
        }),
      ]);

      deviceB.database.runSync = runSync;
      expect(listNoteContents(deviceB)).toEqual(
        expect.arrayContaining([
          'b first',
          expect.stringMatching(/^first( update)?$/),
        ]),
      );
      await restoreFromCloud(deviceB);
      expect(listNoteContents(deviceB)).toEqual([
        'a first',
        'b first',
        'first photo',
        'first update',
      ]);
      expect(deviceB.files.bytesByPath).toEqual(deviceA.files.bytesByPath);
    });

    expect(callCount).toBeGreaterThan(20);
  });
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

  it('does not cost a device the version that the copy holds', async () => {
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

describe('a backup that changes during a restore', () => {
  it.each(['/manifests/', '/notes/'])(
    'restores from the new snapshot when the owner prunes a file in %s',
    async pathPart => {
      const {noteId} = addNote(deviceA);
      await backUpToCloud(deviceA);
      addStroke(deviceA, noteId, 'new');

      const {skippedNotes} = await restoreWithTaskBeforeRead(pathPart, () =>
        backUpToCloud(deviceA),
      );

      expect(skippedNotes).toEqual([]);
      expect(listNoteContents(deviceB)).toEqual(['first new']);
    },
  );

  it('uses the previous version of a note whose file has not arrived, and says so', async () => {
    const {noteId} = addNote(deviceA);
    await backUpToCloud(deviceA);
    const previousFiles = new Map(cloud.bytesByPath);
    addStroke(deviceA, noteId, 'new');
    await backUpToCloud(deviceA);
    cloud.bytesByPath.delete(await findNotePath(deviceA, noteId));
    previousFiles.forEach((bytes, path) => cloud.bytesByPath.set(path, bytes));

    const {skippedNotes} = await restoreFromCloud(deviceB);

    expect(listNoteContents(deviceB)).toEqual(['first']);
    expect(skippedNotes).toMatchObject([{note: {id: noteId}}]);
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
