import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {
  addStroke,
  createDevicesWithSharedNote,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  listNoteContents,
  listVisibleNotes,
  moveToLockedNotebook,
  transferBackup,
} from '../../test/backup_devices';

let cloud;
let deviceA;
let deviceB;
let noteId;
let notebookId;

beforeEach(async () => {
  ({cloud, deviceA, deviceB, noteId, notebookId} =
    await createDevicesWithSharedNote());
});

function editOnBothDevices() {
  addStroke(deviceA, noteId, 'a');
  addStroke(deviceB, noteId, 'b');
}

function listLockStates(device) {
  return listVisibleNotes(device).map(
    note => device.repositories.notebooks.getNotebook(note.notebook_id).locked,
  );
}

describe('a lock', () => {
  beforeEach(async () => {
    deviceA.repositories.notebooks.setLocked(notebookId, true);
    await transferBackup(deviceA, deviceB);
    deviceB.repositories.notebooks.setLocked(notebookId, false);
  });

  function isLocked({repositories}) {
    return repositories.notebooks.getNotebook(notebookId).locked;
  }

  it('is removed by a later unlock', async () => {
    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(isLocked)).toEqual([false, false]);
  });

  it('wins over a concurrent unlock', async () => {
    deviceA.repositories.notebooks.updateNotebook(notebookId, {title: 'Diary'});

    await exchangeBackups(deviceA, deviceB);

    expect([deviceA, deviceB].map(isLocked)).toEqual([true, true]);
  });
});

describe('a notebook that A unlocked after moving its note to another locked one', () => {
  beforeEach(async () => {
    deviceA.repositories.notebooks.setLocked(notebookId, true);
    await transferBackup(deviceA, deviceB);
    moveToLockedNotebook(deviceA, noteId);
    deviceA.repositories.notebooks.setLocked(notebookId, false);
  });

  it('keeps the note locked at every step of a restore', async () => {
    const lockStates = new Set();
    const yieldControl = () => lockStates.add(listLockStates(deviceB)[0]);

    await transferBackup(deviceA, {...deviceB, yieldControl});

    expect([...lockStates]).toEqual([true]);
  });

  it('stays locked while the note is in use and cannot move', async () => {
    await transferBackup(deviceA, {...deviceB, isNoteInUse: () => true});

    expect(listLockStates(deviceB)).toEqual([true]);
  });
});

describe('a locked notebook that A purged and that B kept without ever seeing the lock', () => {
  it('stays locked on a third device', async () => {
    deviceA.repositories.notebooks.setLocked(notebookId, true);
    await backUpToCloud(deviceA);
    const deviceC = await createRestoredDevice(cloud);
    addStroke(deviceC, noteId, 'secret');
    deviceA.repositories.deletedItems.purgeItems([
      {kind: 'notebook', id: notebookId},
    ]);
    addStroke(deviceB, noteId, 'b');
    await exchangeBackups(deviceA, deviceB);

    await transferBackup(deviceB, deviceC);

    expect(deviceC.repositories.notebooks.getNotebook(notebookId).locked).toBe(
      true,
    );
  });
});

describe('a conflict over a locked note', () => {
  it('keeps the copy locked', async () => {
    deviceA.repositories.notebooks.setLocked(notebookId, true);
    editOnBothDevices();

    await transferBackup(deviceA, deviceB);

    expect(listLockStates(deviceB)).toEqual([true, true]);
  });

  it('locks both versions when one moved into a locked notebook', async () => {
    moveToLockedNotebook(deviceA, noteId);
    editOnBothDevices();

    await transferBackup(deviceB, deviceA);
    await transferBackup(deviceA, deviceB);

    expect(listLockStates(deviceA)).toEqual([true, true]);
    expect(listLockStates(deviceB)).toEqual([true, true]);
  });

  it('locks a copy that was made before the move into a locked notebook arrived', async () => {
    editOnBothDevices();
    await transferBackup(deviceA, deviceB);
    moveToLockedNotebook(deviceA, noteId);

    await exchangeBackups(deviceA, deviceB);

    expect(listLockStates(deviceA)).toEqual([true, true]);
  });

  describe('that A moved out of its notebook', () => {
    beforeEach(async () => {
      moveToLockedNotebook(deviceA, noteId);
      await transferBackup(deviceA, deviceB);
      deviceA.repositories.notes.updateNote(noteId, {notebook_id: notebookId});
    });

    it('keeps what B wrote meanwhile locked', async () => {
      addStroke(deviceB, noteId, 'secret');

      await exchangeBackups(deviceA, deviceB);

      expect([deviceA, deviceB].map(listLockStates)).toEqual([[true], [true]]);
    });

    it("keeps B's writing locked although A purged the notebook and its folder", async () => {
      const {deletedItems, folders} = deviceA.repositories;
      const id = deviceB.repositories.notes.getNote(noteId).notebook_id;
      const folder_id = deviceB.repositories.folders.createFolder({
        name: 'Year 1',
      });
      deviceB.repositories.notebooks.updateNotebook(id, {folder_id});
      await transferBackup(deviceB, deviceA);
      deletedItems.purgeItems([{kind: 'notebook', id}]);
      folders.purgeFolder(folder_id);
      addStroke(deviceB, noteId, 'secret');

      await transferBackup(deviceB, deviceA);

      expect(listLockStates(deviceA)).toEqual([true]);
    });

    it('applies the move if B only renamed the note', async () => {
      deviceB.repositories.notes.updateNote(noteId, {title: 'Renamed'});

      await exchangeBackups(deviceA, deviceB);

      expect([deviceA, deviceB].map(listLockStates)).toEqual([
        [false],
        [false],
      ]);
    });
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
