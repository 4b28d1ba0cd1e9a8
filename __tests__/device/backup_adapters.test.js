// The backup store over the phone's cloud, file and crypto adapters. Only their native halves and
// the Drive server are fakes.
import '../../test/device/native_modules';

import {createDriveStorage} from '../../src/device/cloud/drive_storage';
import {createICloudStorage} from '../../src/device/cloud/icloud_storage';
import {crypto} from '../../src/device/crypto';
import {files} from '../../src/device/files';
import {
  addCompleteLibrary,
  addStroke,
  createDevice,
  dumpTables,
  launchDevice,
  waitForBackupTasks,
} from '../../test/backup_devices';
import {
  createErrorReply,
  startDriveServer,
  VALID_TOKEN,
} from '../../test/device/drive_server';
import {disk, resetFileSystem} from '../../test/device/file_system';
import {createFakeICloudContainer} from '../../test/device/icloud_container';

async function waitForDelay() {}

function createICloudAccount() {
  const account = {bytesByPath: new Map(), isFull: false};
  account.createStorage = () =>
    createICloudStorage({
      container: createFakeICloudContainer(account),
      fetchIsOnline: async () => true,
      waitForDelay,
    });
  return account;
}

async function createDriveAccount() {
  const drive = await startDriveServer();
  const account = {
    isFull: false,
    createStorage: () =>
      createDriveStorage({
        account: {
          getAccountStatus: async () => 'available',
          getAccessToken: async () => VALID_TOKEN,
        },
        apiOrigin: drive.origin,
        fetch: global.nodeGlobals.fetch,
        waitForDelay,
      }),
  };
  drive.interceptRequest = ({method}) =>
    account.isFull &&
    method === 'POST' &&
    createErrorReply(403, 'storageQuotaExceeded');
  return account;
}

async function createPhone(services) {
  return {...(await createDevice()), crypto, files, ...services};
}

describe.each([
  ['iCloud', createICloudAccount],
  ['Drive', createDriveAccount],
])('with %s', (_name, createAccount) => {
  let account;
  let oldPhone;
  let backup;
  let noteId;

  async function restoreNewPhone() {
    resetFileSystem();
    const phone = await createPhone({cloudStorage: account.createStorage()});
    const store = await launchDevice(phone);
    await store.backup.restoreFromCloud();
    await waitForBackupTasks(store);
    return phone;
  }

  function backUpStroke(strokeId) {
    addStroke(oldPhone, noteId, strokeId);
    return backup.requestBackup();
  }

  beforeEach(async () => {
    account = await createAccount();
    oldPhone = await createPhone({cloudStorage: account.createStorage()});
    ({noteId} = await addCompleteLibrary(oldPhone));
    ({backup} = await launchDevice(oldPhone));
    await backup.requestBackup();
  });

  it('restores the latest backup equal, images included', async () => {
    await backUpStroke('new');
    const expectedDisk = new Map(disk);

    const newPhone = await restoreNewPhone();

    expect(dumpTables(newPhone)).toEqual(dumpTables(oldPhone));
    expect(disk).toEqual(expectedDisk);
  });

  describe('and a full account', () => {
    let backedUpTables;

    beforeEach(async () => {
      backedUpTables = dumpTables(oldPhone);
      account.isFull = true;
      await backUpStroke('new');
    });

    it('reports the full account', () => {
      expect(backup.problem_code).toBe('cloud_quota_exceeded');
    });

    it('keeps the previous snapshot restorable', async () => {
      expect(dumpTables(await restoreNewPhone())).toEqual(backedUpTables);
    });

    it('accumulates no files over further attempts', async () => {
      const {length: fileCount} = await oldPhone.cloudStorage.listFiles('');

      await backUpStroke('newer');

      expect(await oldPhone.cloudStorage.listFiles('')).toHaveLength(fileCount);
    });

    it('completes the backup once there is space', async () => {
      account.isFull = false;

      await backup.requestBackup();

      expect(backup.problem_code).toBeNull();
      expect(dumpTables(await restoreNewPhone())).toEqual(dumpTables(oldPhone));
    });
  });
});

it('imports an exported file under any name', async () => {
  const shareFile = jest.fn(({path}) => files.readBytes(path));
  const oldPhone = await createPhone({shareOut: {shareFile}});
  await addCompleteLibrary(oldPhone);
  const expectedDisk = new Map(disk);
  await (await launchDevice(oldPhone)).backup.exportToFile();
  resetFileSystem();
  await files.writeBytes(
    'cache/renamed',
    await shareFile.mock.results[0].value,
  );
  const newPhone = await createPhone({
    documentPicker: {pickFile: async () => 'cache/renamed'},
  });
  const store = await launchDevice(newPhone);

  await store.backup.importFromFile();
  await waitForBackupTasks(store);

  expect(dumpTables(newPhone)).toEqual(dumpTables(oldPhone));
  expect(disk).toEqual(expectedDisk);
});
