import fc from 'fast-check';
import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {AppError} from '../../src/utils/app_error';
import {
  addNote,
  addStroke,
  createRestoredDevice,
  dumpTables,
  exchangeBackups,
  listVisibleNotes,
  moveToLockedNotebook,
} from '../../test/backup_devices';
import {runCleanupTasks} from '../../test/cleanup';
import {openTestRepositories} from '../../test/repositories';

const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 60};

// Each action takes {device, note, strokeId}, where note is a visible note.
const NOTE_ACTIONS = {
  write: ({device, note, strokeId}) => addStroke(device, note.id, strokeId),
  rename: ({device, note, strokeId}) =>
    device.repositories.notes.updateNote(note.id, {title: strokeId}),
  addSiblingNote: ({device, note}) =>
    addNote(device, {notebookId: note.notebook_id}),
  lockNote: ({device, note}) => moveToLockedNotebook(device, note.id),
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

  // As when only one other device's files have reached this one.
  async restoreFromOneDevice(device, choice, devices) {
    const source = devices[choice % devices.length];
    await backUpToCloud(source);
    const listFiles = () =>
      device.cloudStorage.listFiles(source.installationId);
    await restoreFromCloud({
      ...device,
      cloudStorage: {...device.cloudStorage, listFiles},
    });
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

const STEPS = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    choice: fc.nat(23),
    actionName: fc.oneof(
      {weight: 5, arbitrary: fc.constant('write')},
      {weight: 1, arbitrary: fc.constantFrom(...Object.keys(NOTE_ACTIONS))},
      {weight: 2, arbitrary: fc.constant('restoreFromOneDevice')},
      {weight: 3, arbitrary: fc.constantFrom(...Object.keys(DEVICE_ACTIONS))},
    ),
  }),
  {maxLength: 40, size: 'max'},
);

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

// Runs the steps, then lets the devices exchange backups. expectedIds are the written strokes,
// except those in a note that a user deleted.
async function runSteps(steps) {
  const devices = await createSeededDevices();
  const expectedIds = new Set();
  for (const [index, {deviceIndex, choice, actionName}] of steps.entries()) {
    const device = devices[deviceIndex];
    const notes = listVisibleNotes(device);
    if (actionName in DEVICE_ACTIONS) {
      await DEVICE_ACTIONS[actionName](device, choice, devices);
    } else if (notes.length > 0) {
      const strokeId = `stroke-${index}`;
      const note = notes[choice % notes.length];
      NOTE_ACTIONS[actionName]({device, note, strokeId});
      if (actionName === 'write') {
        expectedIds.add(strokeId);
      }
      const remainingIds = listVisibleNotes(device).map(({id}) => id);
      notes
        .filter(({id}) => !remainingIds.includes(id))
        .flatMap(deletedNote => deletedNote.strokeIds)
        .forEach(id => expectedIds.delete(id));
    }
  }
  await exchangeBackups(...devices);
  return {devices, expectedIds: [...expectedIds]};
}

function assertProperty(checkOutcome) {
  return fc.assert(
    fc
      .asyncProperty(STEPS, async steps => checkOutcome(await runSteps(steps)))
      .afterEach(runCleanupTasks),
    PROPERTY_OPTIONS,
  );
}

describe('three devices that edit, delete, back up and restore in any order', () => {
  it('lose no stroke', () =>
    assertProperty(({devices, expectedIds}) => {
      for (const device of devices) {
        expect(listVisibleStrokeIds(device)).toEqual(
          expect.arrayContaining(expectedIds),
        );
      }
    }));

  it('end with one library that further restores leave unchanged', () =>
    assertProperty(async ({devices}) => {
      const expectedTables = dumpTables(devices[0]);
      for (const device of devices) {
        await restoreFromCloud(device);
        expect(dumpTables(device)).toEqual(expectedTables);
      }
    }));
});
