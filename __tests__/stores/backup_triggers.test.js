import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {BACKUP_INTERVAL_MS} from '../../src/stores/backup/CloudBackup';
import {AppError} from '../../src/utils/app_error';
import {
  addNote,
  addStroke,
  cloneDevice,
  createDevice,
  createRestoredDevice,
  launchDevice,
  listCloudPaths,
  listNoteContents,
  waitForBackupTasks,
} from '../../test/backup_devices';
import {terminateStore} from '../../test/store';

let cloud;
let device;
let store;
let noteId;

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  cloud = createFakeCloud();
  device = await createDevice(cloud);
  ({noteId} = addNote(device));
  store = await launchDevice(device);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function hasCloudBackup() {
  await waitForBackupTasks(store);
  return listCloudPaths(cloud, '/manifests/').length > 0;
}

async function restartApp() {
  terminateStore(store);
  store = await launchDevice(device);
}

describe('a backup starts', () => {
  it('when a note closes, not when it opens', async () => {
    store.workspace.openNote({noteId});
    expect(await hasCloudBackup()).toBe(false);

    store.workspace.closeNote();

    expect(await hasCloudBackup()).toBe(true);
  });

  it('after 15 minutes', async () => {
    jest.advanceTimersByTime(15 * 60 * 1000 - 1);
    expect(await hasCloudBackup()).toBe(false);

    jest.advanceTimersByTime(1);

    expect(await hasCloudBackup()).toBe(true);
  });

  it('on "Back up now"', async () => {
    await store.backup.backUpNow();

    expect(await hasCloudBackup()).toBe(true);
  });

  it('on "Back up now" after it reconnects a signed-out account', async () => {
    const {cloudStorage} = device;
    cloudStorage.setCondition('signed_out');
    await store.backup.requestBackup();
    cloudStorage.connectAccount = () => cloudStorage.setCondition('available');

    await store.backup.backUpNow();

    expect(await hasCloudBackup()).toBe(true);
  });

  it('on going to the background', async () => {
    device.lifecycle.setState('background');

    expect(await hasCloudBackup()).toBe(true);
  });

  it('on reconnecting after a failure', async () => {
    device.network.setOnline(false);
    jest
      .spyOn(device.cloudStorage, 'listFiles')
      .mockRejectedValueOnce(new AppError('cloud_unreachable', 'Offline'));
    await store.backup.requestBackup();

    device.network.setOnline(true);

    expect(await hasCloudBackup()).toBe(true);
  });

  it('on returning to the app after signing in', async () => {
    device.cloudStorage.setCondition('signed_out');
    await store.backup.requestBackup();
    device.lifecycle.setState('inactive');
    device.cloudStorage.setCondition('available');

    device.lifecycle.setState('active');

    expect(await hasCloudBackup()).toBe(true);
  });

  it('at launch when one was due while the app was not running', async () => {
    await store.backup.requestBackup();
    addStroke(device, noteId, 'new');
    device.clock.advanceTime(BACKUP_INTERVAL_MS);

    await restartApp();

    expect(listNoteContents(await createRestoredDevice(cloud))).toEqual([
      'first new',
    ]);
  });
});

describe('a running backup', () => {
  it('is followed by one more for all the requests made meanwhile', async () => {
    const listFiles = jest.spyOn(device.cloudStorage, 'listFiles');
    jest
      .spyOn(device.cloudStorage, 'confirmUploaded')
      .mockImplementationOnce(() => {
        addStroke(device, noteId, 'new');
        store.backup.requestBackup();
        store.backup.requestBackup();
      });

    await store.backup.requestBackup();
    await waitForBackupTasks(store);

    expect(listFiles).toHaveBeenCalledTimes(2);
    expect(listNoteContents(await createRestoredDevice(cloud))).toEqual([
      'first new',
    ]);
  });

  it('reads nothing until the pen lifts', async () => {
    const editor = store.workspace.openNote({noteId});
    editor.setWriting(true);
    const getAllSync = jest.spyOn(device.database, 'getAllSync');

    store.backup.requestBackup();
    await jest.advanceTimersByTimeAsync(1000);
    expect(getAllSync).not.toHaveBeenCalled();

    editor.setWriting(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(await hasCloudBackup()).toBe(true);
  });

  it('continues in the background, where Android runs no timers', async () => {
    let nowMs = performance.now();
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1000));
    const timerCount = jest.getTimerCount();
    store.backup.requestBackup();
    await new Promise(setImmediate);
    expect(jest.getTimerCount()).toBe(timerCount + 1);

    device.lifecycle.setState('background');

    expect(await hasCloudBackup()).toBe(true);
  });

  it('ends quietly when the app is killed', async () => {
    const logWarning = jest.spyOn(console, 'warn');
    jest
      .spyOn(device.cloudStorage, 'writeFile')
      .mockImplementationOnce(() => terminateStore(store));

    await store.backup.requestBackup();

    expect(listCloudPaths(cloud)).toEqual([]);
    expect(logWarning).not.toHaveBeenCalled();
  });
});

describe('the last backup time', () => {
  it('survives a restart', async () => {
    await store.backup.requestBackup();

    await restartApp();

    expect(store.backup.last_backup_at).toBe(device.clock.getWallTimeMs());
  });

  it('is not set until the cloud confirms the manifest', async () => {
    jest
      .spyOn(device.cloudStorage, 'confirmUploaded')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new AppError('cloud_unreachable', 'Stalled'));

    await store.backup.requestBackup();

    expect(store.backup.last_backup_at).toBeNull();
    expect(store.backup.problem_code).toBe('cloud_unreachable');
  });

  it("does not follow the app's data to a clone", async () => {
    await store.backup.requestBackup();
    const clone = await cloneDevice(device, cloud);

    const {backup} = await launchDevice({
      ...clone,
      keyValueStorage: device.keyValueStorage,
    });

    expect(backup.last_backup_at).toBeNull();
  });
});
