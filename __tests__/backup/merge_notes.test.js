import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {
  addNote,
  addStroke,
  createDevice,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  interceptCalls,
  listNoteContents,
  listVisibleNotes,
  moveToLockedNotebook,
  transferBackup,
} from '../../test/backup_devices';

const DAY_MS = 24 * 60 * 60 * 1000;

let cloud;
let deviceA;
let deviceB;
let noteId;
let notebookId;

beforeEach(async () => {
  cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  ({noteId, notebookId} = addNote(deviceA));
  await backUpToCloud(deviceA);
  deviceB = await createRestoredDevice(cloud);
});

function editOnBothDevices() {
  addStroke(deviceA, noteId, 'a');
  addStroke(deviceB, noteId, 'b');
}

function deleteNote({repositories}, id) {
  repositories.deletedItems.markDeleted({kind: 'note', id});
}

function purgeNote({repositories}, id) {
  repositories.deletedItems.purgeItems([{kind: 'note', id}]);
}

function findCopy(device) {
  return listVisibleNotes(device).find(note => note.id !== noteId);
}

describe('a note changed on one device', () => {
  it('replaces the older version', async () => {
    addStroke(deviceB, noteId, 'b');

    await transferBackup(deviceB, deviceA);

    expect(listNoteContents(deviceA)).toEqual(['b first']);
  });

  it('replaces the older version although its clock is a day behind', async () => {
    deviceB.clock.shiftWallTime(-DAY_MS);
    addStroke(deviceB, noteId, 'b');

    await transferBackup(deviceB, deviceA);

    expect(listNoteContents(deviceA)).toEqual(['b first']);
  });

  it('is not replaced by a later backup of the older version', async () => {
    addStroke(deviceA, noteId, 'a');

    await transferBackup(deviceB, deviceA);

    expect(listNoteContents(deviceA)).toEqual(['a first']);
  });
});

describe.each([
  ['deleted', deleteNote],
  ['purged', purgeNote],
])('a note %s on A', (_title, removeNote) => {
  beforeEach(() => removeNote(deviceA, noteId));

  it("does not return from B's older copy", async () => {
    await transferBackup(deviceB, deviceA);

    expect(listVisibleNotes(deviceA)).toEqual([]);
  });

  it('is deleted on B too', async () => {
    await transferBackup(deviceA, deviceB);

    expect(listVisibleNotes(deviceB)).toEqual([]);
  });

  it('survives if B edited it meanwhile', async () => {
    addStroke(deviceB, noteId, 'b');

    await exchangeBackups(deviceA, deviceB);

    expect(listNoteContents(deviceA)).toEqual(['b first']);
    expect(listNoteContents(deviceB)).toEqual(['b first']);
  });
});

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

  it('does not bring back a conflict copy that the user purged', async () => {
    editOnBothDevices();
    await transferBackup(deviceB, deviceA);
    purgeNote(deviceA, findCopy(deviceA).id);

    await exchangeBackups(deviceA, deviceB);

    expect(listVisibleNotes(deviceA)).toHaveLength(1);
    expect(listVisibleNotes(deviceB)).toHaveLength(1);
  });
});

describe('a conflict over a locked note', () => {
  function listLockStates(device) {
    return listVisibleNotes(device).map(
      note =>
        device.repositories.notebooks.getNotebook(note.notebook_id).locked,
    );
  }

  it('keeps the copy locked', async () => {
    deviceA.repositories.notebooks.setLocked(notebookId, true);
    editOnBothDevices();

    await transferBackup(deviceA, deviceB);

    expect(listLockStates(deviceB)).toEqual([true, true]);
  });

  it('locks both versions when one moved into a locked notebook', async () => {
    moveToLockedNotebook(deviceA, noteId);
    addStroke(deviceB, noteId, 'b');

    await transferBackup(deviceB, deviceA);
    await transferBackup(deviceA, deviceB);

    expect(listLockStates(deviceA)).toEqual([true, true]);
    expect(listLockStates(deviceB)).toEqual([true, true]);
  });

  it('does not hide the edit in a locked notebook that was then deleted', async () => {
    const id = moveToLockedNotebook(deviceA, noteId);
    deviceA.repositories.deletedItems.markDeleted({kind: 'notebook', id});
    addStroke(deviceB, noteId, 'b');

    await transferBackup(deviceB, deviceA);

    expect(listNoteContents(deviceA)).toContain('b first');
  });

  it('ends locked on a device that had purged the locked notebook', async () => {
    const id = moveToLockedNotebook(deviceA, noteId);
    addStroke(deviceB, noteId, 'b');
    await backUpToCloud(deviceA);
    await backUpToCloud(deviceB);
    const deviceC = await createRestoredDevice(cloud);
    deviceA.repositories.deletedItems.purgeItems([{kind: 'notebook', id}]);
    await restoreFromCloud(deviceA);

    await exchangeBackups(deviceA, deviceB, deviceC);

    expect(listLockStates(deviceA)).not.toContain(false);
    expect(dumpTables(deviceA)).toEqual(dumpTables(deviceC));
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
