import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {
  addStroke,
  createDevicesWithSharedNote,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  interceptCalls,
  listNoteContents,
  listVisibleNotes,
  transferBackup,
} from '../../test/backup_devices';

const DAY_MS = 24 * 60 * 60 * 1000;

let cloud;
let deviceA;
let deviceB;
let noteId;

beforeEach(async () => {
  ({cloud, deviceA, deviceB, noteId} = await createDevicesWithSharedNote());
});

function editOnBothDevices() {
  addStroke(deviceA, noteId, 'a');
  addStroke(deviceB, noteId, 'b');
}

function purgeNote({repositories}, id) {
  repositories.deletedItems.purgeItems([{kind: 'note', id}]);
}

function findCopy(device) {
  return listVisibleNotes(device).find(note => note.id !== noteId);
}

describe('a note edited on both devices', () => {
  it.each([0, DAY_MS, -DAY_MS])(
    'survives in both versions with clocks %d ms apart',
    async differenceMs => {
      deviceB.clock.shiftWallTime(differenceMs);
      editOnBothDevices();

      await transferBackup(deviceB, deviceA);

      expect(listNoteContents(deviceA)).toEqual(['a first', 'b first']);
    },
  );

  it('is reported as a conflict', async () => {
    editOnBothDevices();

    const result = await transferBackup(deviceB, deviceA);

    expect(result.conflictNoteIds).toEqual([noteId]);
    expect(findCopy(deviceA).title).toBe('Week 1 (other version)');
  });

  it('changes nothing when merged twice', async () => {
    editOnBothDevices();
    await transferBackup(deviceB, deviceA);
    const expectedTables = dumpTables(deviceA);

    const result = await restoreFromCloud(deviceA);

    expect(dumpTables(deviceA)).toEqual(expectedTables);
    expect(result.updatedNoteIds).toEqual([]);
  });

  it('gives the same two notes on devices that merge independently', async () => {
    editOnBothDevices();
    await backUpToCloud(deviceA);
    await backUpToCloud(deviceB);

    await restoreFromCloud(deviceA);
    await restoreFromCloud(deviceB);

    expect(dumpTables(deviceB)).toEqual(dumpTables(deviceA));
  });

  it('gives exactly three notes when a third device edited it too', async () => {
    const deviceC = await createRestoredDevice(cloud);
    editOnBothDevices();
    addStroke(deviceC, noteId, 'c');
    await transferBackup(deviceB, deviceA);
    await restoreFromCloud(deviceC);

    await exchangeBackups(deviceA, deviceB, deviceC);

    for (const device of [deviceA, deviceB, deviceC]) {
      expect(listNoteContents(device)).toEqual([
        'a first',
        'b first',
        'c first',
      ]);
    }
  });

  it('stays two notes while A keeps writing and only B restores', async () => {
    addStroke(deviceB, noteId, 'b');

    for (const strokeId of ['1', '2', '3', '4', '5', '6']) {
      addStroke(deviceA, noteId, strokeId);
      await transferBackup(deviceA, deviceB);
      await backUpToCloud(deviceB);
    }

    expect(listNoteContents(deviceB)).toEqual(['1 2 3 4 5 6 first', 'b first']);
  });

  it('carries later edits of both versions without another copy', async () => {
    editOnBothDevices();
    await transferBackup(deviceB, deviceA);
    listVisibleNotes(deviceA).forEach(({id}) =>
      addStroke(deviceA, id, 'later'),
    );

    await transferBackup(deviceA, deviceB);

    expect(listNoteContents(deviceB)).toEqual([
      'a first later',
      'b first later',
    ]);
  });

  it('restores after 12 conflicts, each over the previous copy', async () => {
    for (let conflictIndex = 0; conflictIndex < 12; conflictIndex++) {
      editOnBothDevices();
      await transferBackup(deviceB, deviceA);
      await transferBackup(deviceA, deviceB);
      noteId = listVisibleNotes(deviceA).at(-1).id;
    }

    expect(listVisibleNotes(await createRestoredDevice(cloud))).toHaveLength(
      13,
    );
  });

  it('does not bring back a conflict copy that the user purged', async () => {
    editOnBothDevices();
    await transferBackup(deviceB, deviceA);
    purgeNote(deviceA, findCopy(deviceA).id);

    await exchangeBackups(deviceA, deviceB);

    expect(listVisibleNotes(deviceA)).toHaveLength(1);
    expect(listVisibleNotes(deviceB)).toHaveLength(1);
  });
});

describe('a local edit during a restore', () => {
  it('survives when it lands while the newer version downloads', async () => {
    addStroke(deviceB, noteId, 'b');
    await backUpToCloud(deviceB);
    const editOnce = jest
      .fn()
      .mockImplementationOnce(() => addStroke(deviceA, noteId, 'a'));
    const cloudStorage = interceptCalls(
      deviceA.cloudStorage,
      (_methodName, path) => path.includes('/notes/') && editOnce(),
    );

    await restoreFromCloud({...deviceA, cloudStorage});

    expect(listNoteContents(deviceA)).toEqual(['a first', 'b first']);
  });
});
