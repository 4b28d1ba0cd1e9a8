import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  addNote,
  addNotes,
  createDevice,
  listCloudPaths,
  waitForBackupTasks,
} from '../../test/backup_devices';
import {
  openTab,
  pressButton,
  renderApp,
  waitForSheetsToClose,
} from '../../test/screens';

const BACKUP_OFF = 'Backup off — sign in to your device cloud account.';

let cloud;
let device;

beforeEach(async () => {
  cloud = createFakeCloud();
  device = await createDevice(cloud);
});

async function backUpOldTablet() {
  const oldTablet = await createDevice(cloud, 'Old tablet');
  addNotes(oldTablet, 2);
  await backUpToCloud(oldTablet);
}

async function openBackupScreen() {
  await renderApp(device);
  await openTab('Settings');
  await pressButton('Restore and transfer');
}

describe('the first launch', () => {
  beforeEach(backUpOldTablet);

  it('offers the backup by device, note count and date, and restores it', async () => {
    const app = await renderApp(device);
    await screen.findByLabelText(/^Old tablet, 2 notes · .*20\d\d/);

    await pressButton('Restore');
    await waitForSheetsToClose(app);

    expect(await screen.findByRole('button', {name: /^Algebra/})).toBeTruthy();
    await act(() => waitForBackupTasks(app.store));
  });

  it('asks to connect the account before it offers the backup', async () => {
    device.cloudStorage.setCondition('needs_connection');
    await renderApp(device);

    await pressButton('Connect account');

    expect(await screen.findByText('Restore your notes?')).toBeTruthy();
  });
});

describe('the Library', () => {
  it('says that backup is off once a note exists', async () => {
    device.cloudStorage.setCondition('signed_out');
    const {store} = await renderApp(device);
    expect(screen.queryByText(BACKUP_OFF)).toBeNull();

    addNote(device);
    await act(async () => store.notifyDataChanged());

    expect(await screen.findByText(BACKUP_OFF)).toBeTruthy();
  });
});

describe('Settings', () => {
  beforeEach(() => {
    addNote(device);
  });

  it.each([
    ['available', /^Backup is on, Last backup: /],
    ['full', /^Your cloud storage is full.*No backup yet/],
    ['signed_out', `${BACKUP_OFF}, No backup yet`],
  ])(
    'shows the status after "Back up now" when the cloud is %s',
    async (condition, expectedStatus) => {
      device.cloudStorage.setCondition(condition);
      const {store} = await renderApp(device);
      await openTab('Settings');

      await pressButton('Back up now');
      await act(() => waitForBackupTasks(store));

      expect(await screen.findByLabelText(expectedStatus)).toBeTruthy();
    },
  );

  it("deletes an old device's backup only after confirmation", async () => {
    await backUpOldTablet();
    await openBackupScreen();

    await pressButton('Delete the backup of Old tablet');
    expect(listCloudPaths(cloud)).toHaveLength(3);
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('Old tablet')).toBeNull());
    expect(listCloudPaths(cloud)).toEqual([]);
  });

  it('says that an imported file is not a backup', async () => {
    device.documentPicker.chooseFile = () => new Uint8Array([1, 2, 3]);
    await openBackupScreen();

    await pressButton('Import from a file');

    expect(
      await screen.findByText(/^This file is not a Scrawlback backup/),
    ).toBeTruthy();
  });
});
