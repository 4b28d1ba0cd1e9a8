import {AccessibilityInfo} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {
  expectAccessibleScreen,
  listControlLabels,
} from '../../test/accessibility';
import {addNote, createDevice} from '../../test/backup_devices';
import {
  PLAYLIST_URL,
  shareIntoApp,
  startLectureServer,
} from '../../test/courses';
import {matchTitle} from '../../test/library';
import {createChip, seedCourse} from '../../test/playback';
import {
  openTestRepositories,
  seedNote,
  TEST_VIDEO,
} from '../../test/repositories';
import {
  chooseLongPressAction,
  openTab,
  PHONE_SIZE,
  pressButton,
  renderApp,
  setWindowSize,
  typeText,
} from '../../test/screens';
import {createTestServices} from '../../test/store';

async function renderSeededApp() {
  const services = createTestServices();
  const repositories = await openTestRepositories(services);
  seedCourse(repositories);
  const {notebookId} = seedNote(repositories);
  seedNote(repositories, {
    notebookId,
    title: 'Week 2',
    video: TEST_VIDEO,
    items: [createChip({seconds: 125})],
  });
  await renderApp(services);
}

describe('the Library tab has accessible controls', () => {
  beforeEach(renderSeededApp);

  it('in the wide layout', async () => {
    await expectAccessibleScreen('Actions for Algebra');
  });

  it('in the folder panel of the narrow layout', async () => {
    setWindowSize(PHONE_SIZE);

    await expectAccessibleScreen('Folders');
  });

  it('in search results', async () => {
    await typeText('Search', 'week');

    await expectAccessibleScreen(matchTitle('Week 1'));
  });

  it('in a notebook', async () => {
    await pressButton(matchTitle('Algebra'));

    await expectAccessibleScreen('Actions for Week 1');
  });

  it('in Recently Deleted', async () => {
    await chooseLongPressAction(matchTitle('Algebra'), 'Delete');
    await pressButton('Recently Deleted');

    await expectAccessibleScreen('Restore Algebra');
  });

  it.each([
    ['Rename', 'Title'],
    ['Cover colour', 'Teal'],
    ['Move', 'Close'],
  ])('in a notebook\'s "%s" sheet', async (actionTitle, expectedLabel) => {
    await chooseLongPressAction(matchTitle('Algebra'), actionTitle);

    await expectAccessibleScreen(expectedLabel);
  });

  it.each([
    ['Move', 'New notebook'],
    ['Link a lecture', matchTitle('Matrices')],
    ['Export PDF', 'Share PDF'],
  ])('in a note\'s "%s" sheet', async (actionTitle, expectedLabel) => {
    await pressButton(matchTitle('Algebra'));
    await chooseLongPressAction(matchTitle('Week 1'), actionTitle);

    await expectAccessibleScreen(expectedLabel);
  });
});

describe('the Courses tab has accessible controls', () => {
  beforeEach(async () => {
    await renderSeededApp();
    await openTab('Courses');
  });

  it('in the course list', async () => {
    await expectAccessibleScreen(matchTitle('Linear Algebra'));
  });

  it('in a course', async () => {
    await pressButton(matchTitle('Linear Algebra'));

    await expectAccessibleScreen(matchTitle('Matrices'));
  });

  it("in a course's timestamps", async () => {
    await pressButton(matchTitle('Linear Algebra'));
    await pressButton('All timestamps');

    await expectAccessibleScreen(/^2:05/);
  });

  it('in the link form', async () => {
    await pressButton('Add link');

    await expectAccessibleScreen('YouTube link');
  });
});

it('has accessible controls in the import sheet of a shared link', async () => {
  const {services} = await startLectureServer();
  await renderApp(services);

  await shareIntoApp(services, PLAYLIST_URL);
  await screen.findByText('3 lectures');

  await expectAccessibleScreen('Import');
});

describe('the Settings tab has accessible controls', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Settings');
  });

  it('in the settings list', async () => {
    await expectAccessibleScreen(matchTitle('Pause while I write'));
  });

  it("in a setting's sheet", async () => {
    await pressButton(matchTitle('Appearance'));

    await expectAccessibleScreen('Dark');
  });

  it('in Privacy', async () => {
    await pressButton('Privacy');

    await expectAccessibleScreen(matchTitle('Your notes'));
  });
});

describe('backup has accessible controls', () => {
  beforeEach(async () => {
    const cloud = createFakeCloud();
    const oldTablet = await createDevice(cloud, 'Old tablet');
    addNote(oldTablet);
    await backUpToCloud(oldTablet);
    await renderApp(await createDevice(cloud));
  });

  it('in the restore offer', async () => {
    await expectAccessibleScreen('Not now');
  });

  it('on the Backup screen', async () => {
    await pressButton('Not now');
    await openTab('Settings');
    await pressButton('Restore and transfer');

    await expectAccessibleScreen('Delete the backup of Old tablet');
  });
});

it("labels a dialog's backdrop and buttons in the interface language", async () => {
  const {store} = await renderApp();
  await act(async () => store.settings.updateSettings({language: 'de'}));

  await act(async () => {
    store.feedback.requestConfirmation({title: 'Titel'});
  });

  expect(listControlLabels()).toEqual(['Schließen', 'Abbrechen', 'OK']);
});

it("announces a field's error to VoiceOver", async () => {
  await renderApp();
  await openTab('Courses');
  await pressButton('Add link');

  await typeText('YouTube link', 'https://example.com');
  await pressButton('Continue');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('This link is not a supported lecture video.', {
    queue: true,
  });
});
