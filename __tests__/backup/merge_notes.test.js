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
let notebookId;

beforeEach(async () => {
  ({cloud, deviceA, deviceB, noteId, notebookId} =
    await createDevicesWithSharedNote());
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

function updateNote({repositories}, changes) {
  repositories.notes.updateNote(noteId, changes);
}

// Returns the id of the new notebook.
function moveToNewNotebook(device) {
  const notebook_id = device.repositories.notebooks.createNotebook({
    title: 'New',
  });
  updateNote(device, {notebook_id});
  return notebook_id;
}

function deleteNotebook({repositories}, id) {
  repositories.deletedItems.markDeleted({kind: 'notebook', id});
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

  it('survives if B moved it meanwhile', async () => {
    const notebook_id = moveToNewNotebook(deviceB);

    await exchangeBackups(deviceA, deviceB);

    expect(listVisibleNotes(deviceA)).toMatchObject([
      {notebook_id, strokeIds: ['first']},
    ]);
  });

  it('survives if B edited it meanwhile', async () => {
    addStroke(deviceB, noteId, 'b');

    await exchangeBackups(deviceA, deviceB);

    expect(listNoteContents(deviceA)).toEqual(['b first']);
    expect(listNoteContents(deviceB)).toEqual(['b first']);
  });
});

describe('a note that B wrote in', () => {
  beforeEach(() => addStroke(deviceB, noteId, 'b'));

  async function expectOneNote(expectedFields) {
    await exchangeBackups(deviceA, deviceB);
    for (const device of [deviceA, deviceB]) {
      expect(listVisibleNotes(device)).toMatchObject([
        {...expectedFields, strokeIds: ['b', 'first']},
      ]);
    }
  }

  it("takes A's rename", async () => {
    updateNote(deviceA, {title: 'Renamed'});

    await expectOneNote({title: 'Renamed'});
  });

  it("takes A's move", async () => {
    await expectOneNote({notebook_id: moveToNewNotebook(deviceA)});
  });

  it('keeps a notebook that A moved it into and deleted', async () => {
    const notebook_id = moveToNewNotebook(deviceA);
    deleteNotebook(deviceA, notebook_id);

    await expectOneNote({notebook_id});
  });

  it('does not keep a notebook that A moved it out of and deleted', async () => {
    const id = moveToNewNotebook(deviceA);
    deleteNotebook(deviceA, notebookId);

    await exchangeBackups(deviceA, deviceB);

    expect(deviceB.repositories.notebooks.listNotebooks()).toMatchObject([
      {id},
    ]);
  });

  it('gets no conflict copy when A deletes its notebook and undoes that', async () => {
    deleteNotebook(deviceA, notebookId);
    deviceA.repositories.deletedItems.markRestored({
      kind: 'notebook',
      id: notebookId,
    });

    await expectOneNote({notebook_id: notebookId});
  });
});

describe('a note renamed on one device', () => {
  beforeEach(() => updateNote(deviceA, {title: 'Renamed'}));

  it('is reported as updated', async () => {
    const {updatedNoteIds} = await transferBackup(deviceA, deviceB);

    expect(updatedNoteIds).toEqual([noteId]);
  });

  it('restores without a download of its pages', async () => {
    const readFile = jest.spyOn(deviceB.cloudStorage, 'readFile');

    await transferBackup(deviceA, deviceB);

    expect(readFile).not.toHaveBeenCalledWith(
      expect.stringContaining('/notes/'),
    );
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
