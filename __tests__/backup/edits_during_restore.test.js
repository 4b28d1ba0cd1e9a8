import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  addNote,
  createDevice,
  listNoteContents,
  transferBackup,
} from '../../test/backup_devices';
import {restoreWithTaskBeforeRead} from '../../test/backup_files';

let deviceA;
let deviceB;
let folderId;
let notebook;

beforeEach(async () => {
  const cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
  const {folders, notebooks} = deviceA.repositories;
  folderId = folders.createFolder({name: 'Year 1'});
  const id = notebooks.createNotebook({title: 'Algebra', folder_id: folderId});
  notebook = {kind: 'notebook', id};
  addNote(deviceA, {notebookId: id});
  await backUpToCloud(deviceA);
});

describe.each([
  ['deletes', ({deletedItems}) => deletedItems.markDeleted(notebook)],
  ['purges', ({deletedItems}) => deletedItems.purgeItems([notebook])],
  [
    'purges with its folder',
    ({deletedItems, folders}) => {
      deletedItems.purgeItems([notebook]);
      folders.purgeFolder(folderId);
    },
  ],
])(
  'a notebook that the user %s before its note arrives',
  (_title, removeNotebook) => {
    beforeEach(() =>
      restoreWithTaskBeforeRead(deviceB, '/notes/', () =>
        removeNotebook(deviceB.repositories),
      ),
    );

    it('returns with the note', () => {
      expect(listNoteContents(deviceB)).toEqual(['first']);
    });

    it('stays on the device that wrote the note', async () => {
      await transferBackup(deviceB, deviceA);

      expect(listNoteContents(deviceA)).toEqual(['first']);
    });
  },
);
