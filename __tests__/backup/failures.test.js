import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {AppError} from '../../src/utils/app_error';
import {
  addImageNote,
  addNote,
  addNotes,
  addStroke,
  createDevice,
  dumpTables,
  interceptCalls,
  listNoteContents,
  transferBackup,
} from '../../test/backup_devices';
import {findNotePath, restoreWithTaskBeforeRead} from '../../test/backup_files';

let cloud;
let deviceA;
let deviceB;

async function createDevices() {
  cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
}

beforeEach(createDevices);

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

describe('a backup that changes during a restore', () => {
  it.each(['/manifests/', '/notes/'])(
    'restores from the new snapshot when the owner prunes a file in %s',
    async pathPart => {
      const {noteId} = addNote(deviceA);
      await backUpToCloud(deviceA);
      addStroke(deviceA, noteId, 'new');

      const {skippedNotes} = await restoreWithTaskBeforeRead(
        deviceB,
        pathPart,
        () => backUpToCloud(deviceA),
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
