import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {
  addNote,
  createDevice,
  launchDevice,
  listNoteContents,
} from '../../test/backup_devices';

describe('a backup file with a locked notebook', () => {
  let oldDevice;
  let newDevice;
  let notebookId;
  let oldStore;

  beforeEach(async () => {
    const cloud = createFakeCloud();
    oldDevice = await createDevice(cloud);
    newDevice = await createDevice(cloud);
    ({notebookId} = addNote(oldDevice));
    oldDevice.repositories.notebooks.setLocked(notebookId, true);
    oldStore = await launchDevice(oldDevice);
  });

  it('is not written when authentication is cancelled', async () => {
    oldDevice.biometrics.result = 'cancelled';

    await oldStore.backup.exportToFile();

    expect(oldDevice.shareOut.sharedFiles).toEqual([]);
    expect(oldDevice.files.bytesByPath.size).toBe(0);
  });

  it('needs authentication when a queued restore brings the notebook in', async () => {
    await oldStore.backup.requestBackup();
    const {backup} = await launchDevice(newDevice);
    newDevice.biometrics.result = 'cancelled';

    await Promise.all([backup.restoreFromCloud(), backup.exportToFile()]);

    expect(newDevice.shareOut.sharedFiles).toEqual([]);
  });

  it('moves the notebook, still locked, to a device with another cloud', async () => {
    await oldStore.backup.exportToFile();
    const device = await createDevice();
    device.documentPicker.chooseFile = () =>
      oldDevice.shareOut.sharedFiles[0].bytes;
    const {backup, lock} = await launchDevice(device);

    await backup.importFromFile();

    expect(listNoteContents(device)).toEqual(['first']);
    expect(lock.canAccess(notebookId)).toBe(false);
  });
});
