import {createFakeCloud} from '../dev/fakes/cloud_storage';
import {backUpToCloud} from '../src/backup/cloud_backup';
import {restoreFromCloud} from '../src/backup/cloud_restore';
import {AppError} from '../src/utils/app_error';
import {
  addNote,
  addStroke,
  createRestoredDevice,
  listVisibleNotes,
  moveToLockedNotebook,
} from './backup_devices';
import {openTestRepositories} from './repositories';

function chooseValue(values, choice) {
  return values[choice % values.length];
}

// As when only one other device's files have reached this one.
export function restoreFromDevice(device, source) {
  const listFiles = () => source.cloudStorage.listFiles(source.installationId);
  return restoreFromCloud({
    ...device,
    cloudStorage: {...source.cloudStorage, listFiles},
  });
}

// Each action takes {device, note, strokeId, choice}, where note is a visible note.
export const NOTE_ACTIONS = {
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
  deleteFolders({device: {repositories}}) {
    for (const {id} of repositories.folders.listFolders()) {
      repositories.notebooks.moveNotebooksToRoot(id);
      repositories.folders.purgeFolder(id);
    }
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
export const DEVICE_ACTIONS = {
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

export function listVisibleStrokeIds(device) {
  return listVisibleNotes(device).flatMap(note => note.strokeIds);
}

export function listUnlockedStrokeIds(device) {
  const {getNotebook} = device.repositories.notebooks;
  return listVisibleNotes(device)
    .filter(note => !getNotebook(note.notebook_id).locked)
    .flatMap(note => note.strokeIds);
}

function runNoteAction(scenario, {deviceIndex, choice, actionName}, strokeId) {
  const {devices, expectedIds, secretIds} = scenario;
  const device = devices[deviceIndex];
  const notes = listVisibleNotes(device);
  if (notes.length === 0) {
    return;
  }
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

// Calls runAction() at yield number yieldIndex of a restore from source, if it has that many.
async function runDuringRestore(device, source, yieldIndex, runAction) {
  await backUpToCloud(source);
  let yieldCount = 0;
  const yieldControl = () => yieldCount++ === yieldIndex && runAction();
  await restoreFromDevice({...device, yieldControl}, source);
}

// A step is {deviceIndex, actionName, choice, yieldIndex}. A note action that has a yieldIndex runs
// during a restore. In the result, expectedIds are the written strokes, except those in a note that a
// user deleted, and secretIds are those that no user put into an unlocked notebook.
export async function runSteps(steps) {
  const devices = await createSeededDevices();
  const scenario = {devices, expectedIds: new Set(), secretIds: new Set()};
  for (const [index, step] of steps.entries()) {
    const {deviceIndex, actionName, choice, yieldIndex} = step;
    const device = devices[deviceIndex];
    const runAction = () => runNoteAction(scenario, step, `stroke-${index}`);
    if (actionName in DEVICE_ACTIONS) {
      await DEVICE_ACTIONS[actionName](device, choice, devices);
    } else if (yieldIndex === null) {
      runAction();
    } else {
      const source = chooseValue(devices, choice);
      await runDuringRestore(device, source, yieldIndex, runAction);
    }
  }
  return scenario;
}
