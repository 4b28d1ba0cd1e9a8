import {isAlive} from 'mobx-state-tree';
import {
  createFakeCloud,
  createFakeCloudStorage,
} from '../dev/fakes/cloud_storage';
import {createFakeDatabase} from '../dev/fakes/database';
import {backUpToCloud} from '../src/backup/cloud_backup';
import {restoreFromCloud} from '../src/backup/cloud_restore';
import {getImagePath} from '../src/utils/image_paths';
import {registerCleanup} from './cleanup';
import {createElement, createStroke} from './item_factories';
import {seedCourse} from './playback';
import {openTestRepositories, seedNote, TEST_VIDEO} from './repositories';
import {createTestServices, launchTestStore, terminateStore} from './store';

const TABLE_NAMES = [
  'folders',
  'notebooks',
  'notes',
  'pages',
  'strokes',
  'elements',
  'tombstones',
  'videos',
  'courses',
  'course_videos',
  'deleted_courses',
  'manifest_records',
];

// A device is both the services of an app and the context of the functions in src/backup.
export async function createDevice(cloud, deviceName = 'Tablet') {
  const connection = new global.sqlJs.Database();
  registerCleanup(() => connection.close());
  const services = createTestServices({
    cloudStorage: createFakeCloudStorage(cloud),
    database: createFakeDatabase(connection),
    appInfo: {version: '1.0.0', deviceName},
  });
  return {
    ...services,
    repositories: await openTestRepositories(services),
    installationId: await services.installation.getId(),
    deviceName,
    settings: {},
    maxFolderLevel: 5,
    onProgress() {},
    onLibraryChange() {},
    async yieldControl() {},
    formatCopyTitle: title => `${title} (other version)`,
    isNoteInUse: () => false,
  };
}

export async function createRestoredDevice(cloud) {
  const device = await createDevice(cloud);
  await restoreFromCloud(device);
  return device;
}

export async function createDevicesWithSharedNote() {
  const cloud = createFakeCloud();
  const deviceA = await createDevice(cloud);
  const ids = addNote(deviceA);
  await backUpToCloud(deviceA);
  return {cloud, deviceA, deviceB: await createRestoredDevice(cloud), ...ids};
}

// Resolves once the store's queued backups and lookups have ended.
export function waitForBackupTasks(store) {
  return store.backup.enqueueTask(null, () => {});
}

// A task runs until its next step after the store ends, and needs the database until then.
async function stopBackupTasks(store) {
  if (isAlive(store)) {
    const tasksPromise = waitForBackupTasks(store);
    terminateStore(store);
    await tasksPromise;
  }
}

// Starts the app on the device, and resolves to its root store after the first cloud lookup.
export async function launchDevice(device) {
  const {store} = await launchTestStore(device);
  registerCleanup(() => stopBackupTasks(store));
  await waitForBackupTasks(store);
  return store;
}

// Copies the database, as a device transfer does. The installation id differs.
export async function cloneDevice(source, cloud) {
  const clone = await createDevice(cloud);
  clone.repositories.runInTransaction(() => {
    for (const tableName of TABLE_NAMES) {
      for (const row of source.database.getAllSync(
        `SELECT * FROM ${tableName}`,
      )) {
        const columns = Object.keys(row);
        clone.database.runSync(
          `INSERT INTO ${tableName} (${columns}) VALUES (${columns.map(() => '?')})`,
          Object.values(row),
        );
      }
    }
  });
  return clone;
}

// source backs up and target restores. Resolves to the restore's result.
export async function transferBackup(source, target) {
  await backUpToCloud(source);
  return restoreFromCloud(target);
}

// Two rounds carry each device's changes, and then what merging them changed, to every other.
export async function exchangeBackups(...devices) {
  for (const device of devices) {
    await backUpToCloud(device);
  }
  for (const device of [...devices, ...devices]) {
    await restoreFromCloud(device);
    await backUpToCloud(device);
  }
}

// Every row by table name and key. A page's id and revision differ between devices, so a page is
// named by its note and position.
export function dumpTables({database}) {
  const pageNames = new Map(
    database
      .getAllSync('SELECT * FROM pages')
      .map(({id, note_id, position}) => [id, `${note_id}/${position}`]),
  );
  function normalizeRow({revision, ...row}) {
    const entries = Object.entries(row).map(([column, value]) => [
      column,
      column.includes('_vector')
        ? JSON.parse(value)
        : (pageNames.get(value) ?? value),
    ]);
    return [entries.slice(0, 2).join(), Object.fromEntries(entries)];
  }
  const readRows = tableName =>
    Object.fromEntries(
      database.getAllSync(`SELECT * FROM ${tableName}`).map(normalizeRow),
    );
  return Object.fromEntries(TABLE_NAMES.map(name => [name, readRows(name)]));
}

export function addStroke({repositories}, noteId, strokeId) {
  const [page] = repositories.pages.listPages(noteId);
  const coordinates = [
    [10, 10],
    [40, 25],
  ];
  repositories.items.saveItem(
    page.id,
    createStroke(coordinates, {id: strokeId}),
  );
  repositories.pages.renewRevision(page.id);
  repositories.notes.markNoteChanged(noteId);
}

// Takes and returns what seedNote does. The note has one stroke, whose id is 'first'.
export function addNote(device, options) {
  const ids = seedNote(device.repositories, options);
  addStroke(device, ids.noteId, 'first');
  return ids;
}

export function addNotes(device, noteCount) {
  const notebookId = device.repositories.notebooks.createNotebook({
    title: 'Algebra',
  });
  return Array.from(
    {length: noteCount},
    (_, index) =>
      addNote(device, {title: `Week ${index + 1}`, notebookId}).noteId,
  );
}

// Returns the id of the new notebook.
export function moveToLockedNotebook(
  {repositories: {notebooks, notes}},
  noteId,
) {
  const notebook_id = notebooks.createNotebook({title: 'Diary'});
  notebooks.setLocked(notebook_id, true);
  notes.updateNote(noteId, {notebook_id});
  return notebook_id;
}

// Stores an image file and resolves to an element that shows it.
export async function createImageElement({crypto, files}, bytes) {
  const fileName = `${await crypto.computeSha256(bytes)}.png`;
  await files.writeBytes(getImagePath(fileName), bytes);
  return createElement('image', {payload: {fileName}});
}

export async function addImageNote(device) {
  const image = await createImageElement(device, new Uint8Array([1, 2, 3]));
  return addNote(device, {title: 'Photo', items: [image]});
}

export function addCourse({repositories}) {
  return seedCourse(repositories, [TEST_VIDEO]);
}

// Fills every table, with every kind of item in a locked notebook. Resolves to that note's ids.
export async function addCompleteLibrary(device) {
  const {courses, folders, notebooks, deletedItems, progress} =
    device.repositories;
  const video_id = TEST_VIDEO.provider_video_id;
  const parent_id = folders.createFolder({name: 'Year 1'});
  const notebookId = notebooks.createNotebook({
    title: 'Diary',
    folder_id: folders.createFolder({name: 'Autumn', parent_id}),
  });
  notebooks.setLocked(notebookId, true);
  const items = [
    ...['sticky', 'table', 'sticker', 'shape', 'timestamp'].map(kind =>
      createElement(kind, {rotation: 100 / 3}),
    ),
    createElement('text', {payload: {text: 'مرحبا "x"\n\u2028𝑓 🙂'}}),
    await createImageElement(device, new Uint8Array([1, 2, 3])),
    createStroke([[5, 5, 0.3]], {
      tool: 'highlighter',
      width: 0.1 + 0.2,
      video_id,
      video_time_ms: 125000,
    }),
  ];
  courses.deleteCourse(addCourse(device));
  device.clock.advanceTime(1000);
  addCourse(device);
  progress.saveProgress({
    video_id,
    position_sec: 90,
    duration_sec: null,
    completed: true,
  });
  deletedItems.markDeleted({kind: 'note', id: addNote(device).noteId});
  deletedItems.purgeItems([{kind: 'notebook', id: addNote(device).notebookId}]);
  return addNote(device, {
    title: 'Secret',
    video: TEST_VIDEO,
    items,
    notebookId,
  });
}

// The notes that the Library shows, each as {id, title, notebook_id, strokeIds}.
export function listVisibleNotes({database}) {
  return database
    .getAllSync(
      `SELECT notes.id, notes.title, notebook_id, (
         SELECT json_group_array(strokes.id) FROM strokes JOIN pages ON pages.id = page_id
         WHERE note_id = notes.id
       ) AS strokeIds
       FROM notes JOIN notebooks ON notebooks.id = notebook_id
       WHERE notes.deleted_at IS NULL AND notebooks.deleted_at IS NULL ORDER BY notes.id`,
    )
    .map(note => ({...note, strokeIds: JSON.parse(note.strokeIds).sort()}));
}

// One sorted string of stroke ids for each visible note, such as ['a first', 'b first'].
export function listNoteContents(device) {
  return listVisibleNotes(device)
    .map(note => note.strokeIds.join(' '))
    .sort();
}

export function listCloudPaths(cloud, pathPart = '') {
  return [...cloud.bytesByPath.keys()].filter(path => path.includes(pathPart));
}

// Returns a copy of service whose asynchronous methods first await beforeCall(methodName, ...args).
export function interceptCalls(service, beforeCall) {
  const interceptMethod =
    methodName =>
    async (...args) => {
      await beforeCall(methodName, ...args);
      return service[methodName](...args);
    };
  return Object.fromEntries(
    Object.keys(service).map(name => [name, interceptMethod(name)]),
  );
}
