import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  addNote,
  addStroke,
  createDevice,
  createRestoredDevice,
  dumpTables,
} from '../../test/backup_devices';

let cloud;
let deviceA;

// Backs deviceA up, and calls changeLibrary() at the backup's step stepIndex. Resolves to whether
// the backup had that many steps.
async function backUpWithChangeAtStep(stepIndex, changeLibrary) {
  let stepCount = 0;
  async function yieldControl() {
    if (stepCount++ === stepIndex) {
      changeLibrary();
    }
  }
  await backUpToCloud({...deviceA, yieldControl});
  return stepCount > stepIndex;
}

describe('a change at any step of a backup', () => {
  const CHANGES = {
    'two strokes at both ends of a page': noteId => {
      addStroke(deviceA, noteId, '0');
      addStroke(deviceA, noteId, 'z');
    },
    'a move to a new notebook': noteId => {
      const {notes, notebooks} = deviceA.repositories;
      const notebook_id = notebooks.createNotebook({title: 'New'});
      notes.updateNote(noteId, {notebook_id});
    },
    'a lock, then a stroke': noteId => {
      const {notes, notebooks} = deviceA.repositories;
      notebooks.setLocked(notes.getNote(noteId).notebook_id, true);
      addStroke(deviceA, noteId, 'secret');
    },
    'a purge': id =>
      deviceA.repositories.deletedItems.purgeItems([{kind: 'note', id}]),
  };

  it.each(Object.keys(CHANGES))(
    'is in the snapshot whole or not at all: %s',
    async changeName => {
      for (let stepIndex = 0, hasStep = true; hasStep; stepIndex++) {
        cloud = createFakeCloud();
        deviceA = await createDevice(cloud);
        const {noteId} = addNote(deviceA);
        for (let index = 0; index < 250; index++) {
          addStroke(deviceA, noteId, `stroke-${index}`);
        }
        const tablesBefore = dumpTables(deviceA);

        hasStep = await backUpWithChangeAtStep(stepIndex, () =>
          CHANGES[changeName](noteId),
        );

        expect([tablesBefore, dumpTables(deviceA)]).toContainEqual(
          dumpTables(await createRestoredDevice(cloud)),
        );
      }
    },
  );
});
