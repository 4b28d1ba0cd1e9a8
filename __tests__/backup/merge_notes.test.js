import {
  addStroke,
  createDevicesWithSharedNote,
  exchangeBackups,
  listNoteContents,
  listVisibleNotes,
  transferBackup,
} from '../../test/backup_devices';

const DAY_MS = 24 * 60 * 60 * 1000;

let deviceA;
let deviceB;
let noteId;
let notebookId;

beforeEach(async () => {
  ({deviceA, deviceB, noteId, notebookId} =
    await createDevicesWithSharedNote());
});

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
