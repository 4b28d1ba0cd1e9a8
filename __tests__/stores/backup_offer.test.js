import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {AppError} from '../../src/utils/app_error';
import {
  addNote,
  addNotes,
  createDevice,
  createRestoredDevice,
  launchDevice,
  listCloudPaths,
  listVisibleNotes,
} from '../../test/backup_devices';
import {terminateStore} from '../../test/store';

const OFFLINE_ERROR = new AppError('cloud_unreachable', 'Offline');

let cloud;
let oldDevice;
let newDevice;

beforeEach(async () => {
  cloud = createFakeCloud();
  oldDevice = await createDevice(cloud);
  addNote(oldDevice);
  await backUpToCloud(oldDevice);
  newDevice = await createDevice(cloud);
});

function listNewDevicePaths() {
  return listCloudPaths(cloud, newDevice.installationId);
}

describe('the first launch', () => {
  it('offers nothing when the account has no backup', async () => {
    cloud.bytesByPath.clear();

    const {backup} = await launchDevice(newDevice);

    expect(backup.offer_kind).toBeNull();
  });

  it('uploads nothing before the user answers the offer', async () => {
    const {backup} = await launchDevice(newDevice);
    addNote(newDevice);

    await backup.requestBackup();

    expect(backup.offer_kind).toBe('restore');
    expect(listNewDevicePaths()).toEqual([]);
  });

  it('treats a failed lookup as unknown, and offers the restore once one succeeds', async () => {
    const listFiles = jest
      .spyOn(newDevice.cloudStorage, 'listFiles')
      .mockRejectedValue(OFFLINE_ERROR);
    const store = await launchDevice(newDevice);
    addNote(newDevice);
    await store.backup.requestBackup();
    terminateStore(store);
    listFiles.mockRestore();

    const {backup} = await launchDevice(newDevice);

    expect(backup.offer_kind).toBe('restore');
    expect(listNewDevicePaths()).toEqual([]);
  });

  it('offers again after a restore that was interrupted', async () => {
    const store = await launchDevice(newDevice);
    const {readFile} = newDevice.cloudStorage;
    jest
      .spyOn(newDevice.cloudStorage, 'readFile')
      .mockImplementationOnce(readFile)
      .mockRejectedValueOnce(OFFLINE_ERROR);
    await expect(store.backup.restoreFromCloud()).rejects.toBe(OFFLINE_ERROR);
    terminateStore(store);

    const {backup} = await launchDevice(newDevice);

    expect(backup.offer_kind).toBe('restore');
  });

  it('does not offer again after a refusal', async () => {
    const store = await launchDevice(newDevice);
    store.backup.declineOffer();
    terminateStore(store);

    const {backup} = await launchDevice(newDevice);

    expect(backup.offer_kind).toBeNull();
  });

  it('never uploads an empty library', async () => {
    const {backup} = await launchDevice(newDevice);
    backup.declineOffer();

    await backup.requestBackup();

    expect(listNewDevicePaths()).toEqual([]);
  });

  it('keeps all 20 notes restorable after a reinstall that declined and backed up', async () => {
    addNotes(oldDevice, 19);
    await backUpToCloud(oldDevice);
    const {backup} = await launchDevice(newDevice);
    backup.declineOffer();
    newDevice.repositories.notebooks.createNotebook({title: 'Fresh start'});

    await backup.requestBackup();

    expect(listNewDevicePaths()).toHaveLength(1);
    expect(listVisibleNotes(await createRestoredDevice(cloud))).toHaveLength(
      20,
    );
  });
});
