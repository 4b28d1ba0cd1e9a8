import fc from 'fast-check';
import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {AppError} from '../../src/utils/app_error';
import {
  addNote,
  addStroke,
  createDevice,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  listVisibleNotes,
  moveToLockedNotebook,
} from '../../test/backup_devices';
import {runCleanupTasks} from '../../test/cleanup';
import {openTestRepositories} from '../../test/repositories';

const SEED = 20270108;

function chooseValue(values, choice) {
  return values[choice % values.length];
}

// As when only one other device's files have reached this one.
function restoreFromDevice(device, source) {
  const listFiles = () => source.cloudStorage.listFiles(source.installationId);
  return restoreFromCloud({
    ...device,
    cloudStorage: {...source.cloudStorage, listFiles},
  });
}

// Each action takes {device, note, strokeId, choice}, where note is a visible note.
const NOTE_ACTIONS = {
  write: ({device, note, strokeId}) => addStroke(device, note.id, strokeId),
  rename: ({device, note, strokeId}) =>
    device.repositories.notes.updateNote(note.id, {title: strokeId}),
  move({device: {repositories}, note, choice}) {
    const notebook = chooseValue(
      repositories.notebooks.listNotebooks(),
      choice,
    );
    repositories.notes.updateNote(note.id, {notebook_id: notebook.id});
  },
  moveToNewNotebook({device: {repositories}, note, strokeId}) {
    const notebook_id = repositories.notebooks.createNotebook({
      title: strokeId,
    });
    repositories.notes.updateNote(note.id, {notebook_id});
  },
  renameNotebook: ({device, note, strokeId}) =>
    device.repositories.notebooks.updateNotebook(note.notebook_id, {
      title: strokeId,
    }),
  moveNotebook({device: {repositories}, note, strokeId}) {
    const folder_id = repositories.folders.createFolder({name: strokeId});
    repositories.notebooks.updateNotebook(note.notebook_id, {folder_id});
  },
  addSiblingNote: ({device, note}) =>
    addNote(device, {notebookId: note.notebook_id}),
  lockNote: ({device, note}) => moveToLockedNotebook(device, note.id),
  lockNotebook: ({device, note}) =>
    device.repositories.notebooks.setLocked(note.notebook_id, true),
  unlockNotebook: ({device, note}) =>
    device.repositories.notebooks.setLocked(note.notebook_id, false),
  deleteNote: ({device, note}) =>
    device.repositories.deletedItems.markDeleted({kind: 'note', id: note.id}),
  purgeNote: ({device, note}) =>
    device.repositories.deletedItems.purgeItems([{kind: 'note', id: note.id}]),
  deleteNotebook: ({device, note}) =>
    device.repositories.deletedItems.markDeleted({
      kind: 'notebook',
      id: note.notebook_id,
    }),
  purgeNotebook: ({device, note}) =>
    device.repositories.deletedItems.purgeItems([
      {kind: 'notebook', id: note.notebook_id},
    ]),
};

// Each action takes (device, choice, devices).
const DEVICE_ACTIONS = {
  createNote: device => addNote(device),
  backUp: device => backUpToCloud(device),
  restore: device => restoreFromCloud(device),

  recoverDeletedItems({repositories: {deletedItems}}) {
    deletedItems.listDeletedItems().forEach(deletedItems.markRestored);
  },

  expireDeletedItems({repositories: {deletedItems}}) {
    deletedItems.purgeItems(deletedItems.listDeletedItems());
  },

  async restoreFromOneDevice(device, choice, devices) {
    const source = chooseValue(devices, choice);
    await backUpToCloud(source);
    await restoreFromDevice(device, source);
  },

  async interruptRestore(device, choice) {
    const interruption = new AppError('store_destroyed', 'Interrupted');
    let stepCount = 0;
    const yieldControl = () =>
      stepCount++ === choice && Promise.reject(interruption);
    await restoreFromCloud({...device, yieldControl}).catch(error => {
      if (error !== interruption) {
        throw error;
      }
    });
  },
};

function createStepsArbitrary(actionName, maxLength) {
  return fc.array(
    fc.record({deviceIndex: fc.nat(2), choice: fc.nat(119), actionName}),
    {maxLength, size: 'max'},
  );
}

const ANY_STEPS = createStepsArbitrary(
  fc.oneof(
    {weight: 5, arbitrary: fc.constant('write')},
    {weight: 4, arbitrary: fc.constantFrom(...Object.keys(NOTE_ACTIONS))},
    {weight: 3, arbitrary: fc.constant('restoreFromOneDevice')},
    {weight: 3, arbitrary: fc.constantFrom(...Object.keys(DEVICE_ACTIONS))},
  ),
  40,
);

// deviceIndexes maps the name of an action to the only device that does it.
function createFieldStepsArbitrary(deviceIndexes) {
  const actionName = fc.constantFrom(
    'write',
    'rename',
    'moveToNewNotebook',
    'renameNotebook',
    'moveNotebook',
    'restoreFromOneDevice',
  );
  return createStepsArbitrary(actionName, 20).map(steps =>
    steps.map(step => ({
      ...step,
      deviceIndex: deviceIndexes[step.actionName] ?? step.deviceIndex,
    })),
  );
}

// Ids decide which version of a conflict keeps the note's id, so the seed has to fix them too.
async function createSeededDevices() {
  const cloud = createFakeCloud();
  const devices = [];
  let idCount = 0;
  for (const installationId of ['a', 'b', 'c']) {
    const device = await createRestoredDevice(cloud);
    device.installationId = installationId;
    device.repositories = await openTestRepositories({
      ...device,
      installation: {getId: async () => installationId},
      crypto: {createUuid: () => `id-${idCount++}`},
    });
    if (devices.length === 0) {
      addNote(device);
      await backUpToCloud(device);
    }
    devices.push(device);
  }
  return devices;
}

function listVisibleStrokeIds(device) {
  return listVisibleNotes(device).flatMap(note => note.strokeIds);
}

function listUnlockedStrokeIds(device) {
  const {getNotebook} = device.repositories.notebooks;
  return listVisibleNotes(device)
    .filter(note => !getNotebook(note.notebook_id).locked)
    .flatMap(note => note.strokeIds);
}

// expectedIds are the written strokes, except those in a note that a user deleted. secretIds are
// those that no user put into an unlocked notebook.
async function runSteps(steps) {
  const devices = await createSeededDevices();
  const expectedIds = new Set();
  const secretIds = new Set();
  for (const [index, {deviceIndex, choice, actionName}] of steps.entries()) {
    const device = devices[deviceIndex];
    const notes = listVisibleNotes(device);
    if (actionName in DEVICE_ACTIONS) {
      await DEVICE_ACTIONS[actionName](device, choice, devices);
    } else if (notes.length > 0) {
      const strokeId = `stroke-${index}`;
      const note = chooseValue(notes, choice);
      const unlockedIds = listUnlockedStrokeIds(device);
      NOTE_ACTIONS[actionName]({device, note, strokeId, choice});
      if (actionName === 'write') {
        expectedIds.add(strokeId);
        secretIds.add(strokeId);
      }
      listUnlockedStrokeIds(device)
        .filter(id => !unlockedIds.includes(id))
        .forEach(id => secretIds.delete(id));
      const remainingIds = listVisibleNotes(device).map(({id}) => id);
      notes
        .filter(({id}) => !remainingIds.includes(id))
        .flatMap(deletedNote => deletedNote.strokeIds)
        .forEach(id => expectedIds.delete(id));
    }
  }
  return {devices, expectedIds: [...expectedIds], secretIds};
}

function assertProperty(stepsArbitrary, numRuns, checkOutcome) {
  return fc.assert(
    fc
      .asyncProperty(stepsArbitrary, async steps =>
        checkOutcome(await runSteps(steps)),
      )
      .afterEach(runCleanupTasks),
    {seed: SEED, numRuns},
  );
}

describe('three devices that edit, delete, back up and restore in any order', () => {
  it('lose no stroke', () =>
    assertProperty(ANY_STEPS, 40, async ({devices, expectedIds}) => {
      await exchangeBackups(...devices);

      for (const device of devices) {
        expect(listVisibleStrokeIds(device)).toEqual(
          expect.arrayContaining(expectedIds),
        );
      }
    }));

  it('unlock no stroke that was written under a lock, unless a user moves it out', () => {
    const stepsArbitrary = ANY_STEPS.map(steps =>
      steps.filter(step => step.actionName !== 'unlockNotebook'),
    );
    return assertProperty(stepsArbitrary, 30, async ({devices, secretIds}) => {
      await exchangeBackups(...devices);

      const unlockedIds = devices.flatMap(listUnlockedStrokeIds);
      expect(unlockedIds.filter(id => secretIds.has(id))).toEqual([]);
    });
  });

  it('end with one library that further restores leave unchanged', () =>
    assertProperty(ANY_STEPS, 40, async ({devices}) => {
      await exchangeBackups(...devices);

      const expectedTables = dumpTables(devices[0]);
      for (const device of devices) {
        await restoreFromCloud(device);
        expect(dumpTables(device)).toEqual(expectedTables);
      }
    }));
});

describe('renames and moves while one device writes', () => {
  it('merge into the same library in either order', () =>
    assertProperty(
      createFieldStepsArbitrary({write: 0}),
      20,
      async ({devices}) => {
        const [forward, backward] = [
          await createDevice(),
          await createDevice(),
        ];
        await Promise.all(devices.map(device => backUpToCloud(device)));

        for (const index of [0, 1, 2]) {
          await restoreFromDevice(forward, devices[index]);
          await restoreFromDevice(backward, devices[2 - index]);
        }

        expect(dumpTables(forward)).toEqual(dumpTables(backward));
      },
    ));

  it("give one note with A's strokes, B's title and C's notebook", () =>
    assertProperty(
      createFieldStepsArbitrary({write: 0, rename: 1, moveToNewNotebook: 2}),
      20,
      async ({devices}) => {
        const [[{id, strokeIds}], [{title}], [{notebook_id}]] =
          devices.map(listVisibleNotes);

        await exchangeBackups(...devices);

        expect(listVisibleNotes(devices[0])).toEqual([
          {id, strokeIds, title, notebook_id},
        ]);
      },
    ));
});
