import {autorun} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {NoteChanges} from '../../src/database/note_changes';
import {writeRecoveryCopy} from '../../src/database/recovery_copies';
import {
  addNote,
  addStroke,
  createDevice,
  createImageElement,
  dumpTables,
  launchDevice,
  listNoteContents,
  waitForBackupTasks,
} from '../../test/backup_devices';
import {findNotePath, flipCloudByte} from '../../test/backup_files';
import {registerCleanup} from '../../test/cleanup';
import {createStroke} from '../../test/item_factories';
import {seedNote, TEST_VIDEO} from '../../test/repositories';
import {terminateStore} from '../../test/store';

let cloud;
let oldDevice;
let newDevice;
let noteId;
let notebookId;
let pageId;

beforeEach(async () => {
  cloud = createFakeCloud();
  oldDevice = await createDevice(cloud);
  oldDevice.settings = {settings: {player_side: 'right'}};
  ({noteId, notebookId, pageId} = addNote(oldDevice));
  await backUpToCloud(oldDevice);
  newDevice = await createDevice(cloud);
});

async function launchAndRestore() {
  const store = await launchDevice(newDevice);
  await store.backup.restoreFromCloud();
  await waitForBackupTasks(store);
  return store;
}

describe('settings', () => {
  it('travel from one device to a new one', async () => {
    const oldStore = await launchDevice(oldDevice);
    oldStore.settings.updateSettings({default_background: 'dotGrid'});
    oldStore.tools.updateToolStyle('pen', {width: 7});
    await oldStore.backup.requestBackup();

    const {settings, tools} = await launchAndRestore();

    expect([settings.default_background, tools.pen.width]).toEqual([
      'dotGrid',
      7,
    ]);
  });

  it('stay as they are on a device that has notes', async () => {
    addNote(newDevice);

    const {settings} = await launchAndRestore();

    expect(settings.player_side).toBe('left');
  });
});

describe('a restore with a newer version of a note', () => {
  let store;

  beforeEach(async () => {
    store = await launchAndRestore();
    addStroke(oldDevice, noteId, 'new');
    await backUpToCloud(oldDevice);
  });

  it('leaves the note unchanged while it is open, and says so', async () => {
    store.workspace.openNote({noteId});

    await store.backup.restoreFromCloud();

    expect(listNoteContents(newDevice)).toEqual(['first']);
    expect(store.feedback.dialogs[0].message).toMatch(/open.*\n• Week 1/);
  });

  it('loses no edit that was only in a recovery copy', async () => {
    const editor = store.workspace.openNote({noteId});
    const runSync = jest
      .spyOn(newDevice.database, 'runSync')
      .mockImplementation(sql => {
        if (sql.includes('strokes')) {
          throw new Error('database or disk is full');
        }
      });
    const stroke = createStroke([[1, 1]], {id: 'unsaved'});
    editor.applyEdit(pageId, {
      op: 'add',
      before: [],
      after: [stroke],
    });
    store.workspace.closeNote();
    runSync.mockRestore();
    await store.backup.restoreFromCloud();
    terminateStore(store);

    await launchAndRestore();

    expect(listNoteContents(newDevice)).toEqual(['first new', 'first unsaved']);
  });

  it('loses no edit in a recovery copy that one launch could not read', async () => {
    terminateStore(store);
    const changes = new NoteChanges(noteId);
    const stroke = createStroke([[1, 1]], {id: 'unsaved'});
    changes.recordItems(pageId, {before: [], after: [stroke]});
    await writeRecoveryCopy(newDevice.files, changes);
    jest
      .spyOn(newDevice.files, 'readBytes')
      .mockRejectedValueOnce(new Error('EIO'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    terminateStore(await launchAndRestore());

    await launchAndRestore();

    expect(listNoteContents(newDevice)).toEqual(['first new', 'first unsaved']);
  });

  it('hides a newly locked notebook from search before the note arrives', async () => {
    oldDevice.repositories.notebooks.setLocked(notebookId, true);
    await backUpToCloud(oldDevice);
    const {search} = store.library;
    // An observer, such as the Library screen, keeps the computed value cached.
    registerCleanup(autorun(() => search.accessible_notebook_ids));
    const {snapshots} = getEnv(store).repositories;
    const {setNotePages} = snapshots;
    let searchedNotebookIds;
    jest.spyOn(snapshots, 'setNotePages').mockImplementation((...args) => {
      searchedNotebookIds = search.accessible_notebook_ids;
      setNotePages(...args);
    });

    await store.backup.restoreFromCloud();

    expect(searchedNotebookIds).toEqual([]);
  });
});

describe('a restore that the end of the app interrupts', () => {
  it('has its temporary rows deleted at the next launch', async () => {
    const {findDetachedPageId} = newDevice.repositories.snapshots;
    const yieldControl = () =>
      findDetachedPageId() && Promise.reject(new Error('Terminated'));
    await expect(
      restoreFromCloud({...newDevice, yieldControl}),
    ).rejects.toThrow('Terminated');

    await launchDevice(newDevice);

    const {pages, manifest_records} = dumpTables(newDevice);
    expect([pages, manifest_records]).toEqual([{}, {}]);
  });
});

describe('an image that the launch cleanup deleted', () => {
  let image;

  beforeEach(async () => {
    image = await createImageElement(oldDevice, Uint8Array.of(1, 2, 3));
    ({noteId, pageId} = addNote(oldDevice, {items: [image]}));
    await backUpToCloud(oldDevice);
  });

  it('returns when an interrupted restore runs again', async () => {
    const store = await launchDevice(newDevice);
    const {writeBytes} = newDevice.files;
    jest
      .spyOn(newDevice.files, 'writeBytes')
      .mockImplementationOnce(async (path, bytes) => {
        await writeBytes(path, bytes);
        terminateStore(store);
      });
    await expect(store.backup.restoreFromCloud()).rejects.toThrow();

    await launchAndRestore();

    expect(await newDevice.files.listFiles('documents/images')).toEqual([
      image.payload.fileName,
    ]);
  });

  it('is not downloaded for an older version of its note', async () => {
    terminateStore(await launchAndRestore());
    newDevice.repositories.items.deleteItem(pageId, image);
    newDevice.repositories.notes.markNoteChanged(noteId);

    await launchAndRestore();

    expect(await newDevice.files.listFiles('documents/images')).toEqual([]);
  });
});

describe('the report of a corrupt note', () => {
  it('names the note', async () => {
    flipCloudByte(cloud, await findNotePath(oldDevice, noteId));

    const {feedback} = await launchAndRestore();

    expect(feedback.dialogs[0].message).toMatch(/damaged.*\n• Week 1$/);
  });

  it('names only the notebook of a locked note', async () => {
    oldDevice.repositories.notebooks.setLocked(notebookId, true);
    await backUpToCloud(oldDevice);
    flipCloudByte(cloud, await findNotePath(oldDevice, noteId));

    const {feedback} = await launchAndRestore();

    expect(feedback.dialogs[0].message).toMatch(/\n• A note in Algebra$/);
  });
});

it('keeps the lecture of an arriving note when a course is deleted meanwhile', async () => {
  seedNote(oldDevice.repositories, {video: TEST_VIDEO});
  await backUpToCloud(oldDevice);
  const store = await launchDevice(newDevice);
  const {readFile} = newDevice.cloudStorage;
  jest.spyOn(newDevice.cloudStorage, 'readFile').mockImplementation(path => {
    store.courses.deleteCourse('playlist:PLother');
    return readFile(path);
  });

  await store.backup.restoreFromCloud();

  expect(
    newDevice.repositories.videos.getVideo(TEST_VIDEO.provider_video_id),
  ).toMatchObject(TEST_VIDEO);
});
