import {act, screen} from '@testing-library/react-native';
import {showSheet} from '../../src/components/sheets/sheet';
import {createElement} from '../../test/item_factories';
import {matchTitle, openNoteFromLibrary} from '../../test/library';
import {simulateBackground} from '../../test/lifecycle';
import {seedCourse} from '../../test/playback';
import {
  openTestRepositories,
  seedNote,
  TEST_VIDEO,
} from '../../test/repositories';
import {
  chooseLongPressAction,
  openTab,
  pressButton,
  renderApp,
  typeText,
  waitForSheetsToClose,
} from '../../test/screens';
import {createTestServices} from '../../test/store';

const NOTE_TITLE = 'Secret plan';

let app;

beforeEach(async () => {
  const services = createTestServices();
  const repositories = await openTestRepositories(services);
  const {notebookId} = seedNote(repositories, {
    title: NOTE_TITLE,
    video: TEST_VIDEO,
    items: [createElement('timestamp', {payload: {label: 'Secret label'}})],
  });
  const {noteId} = seedNote(repositories, {notebookId, title: 'Secret draft'});
  repositories.deletedItems.markDeleted({kind: 'note', id: noteId});
  repositories.notebooks.setLocked(notebookId, true);
  seedCourse(repositories);
  app = await renderApp(services);
});

// Counts titles, content and thumbnails on every mounted screen and sheet, covered ones included.
function countLockedContent() {
  const options = {includeHiddenElements: true};
  return [
    ...screen.queryAllByText(/Secret/, options),
    ...screen.queryAllByLabelText(/Secret/, options),
    ...screen.queryAllByDisplayValue(/Secret/, options),
    ...screen.queryAllByTestId('page-image', options),
  ].length;
}

function stayInBackground(durationMs) {
  return act(async () => simulateBackground(app.services, durationMs));
}

describe('an editor left open in the background', () => {
  beforeEach(() => openNoteFromLibrary('Algebra', NOTE_TITLE));

  it('is covered until the app is active again', async () => {
    await act(async () => app.services.lifecycle.setState('background'));
    expect(screen.getByTestId('relock-cover')).toBeOnTheScreen();

    await act(async () => app.services.lifecycle.setState('active'));
    expect(screen.queryByTestId('relock-cover')).toBeNull();
  });

  it('stays open after 59 s', async () => {
    await stayInBackground(59000);

    expect(screen.getByText(NOTE_TITLE)).toBeOnTheScreen();
  });

  it('shows nothing of the note after 60 s', async () => {
    await stayInBackground(60000);

    expect(countLockedContent()).toBe(0);
  });

  it('shows the note again after Unlock', async () => {
    await stayInBackground(60000);

    await pressButton('Unlock');

    expect(app.store.workspace.editor.title).toBe(NOTE_TITLE);
  });

  it('returns to the Library when the prompt is cancelled', async () => {
    await stayInBackground(60000);
    app.services.biometrics.result = 'cancelled';

    await pressButton('Unlock');

    expect(
      await screen.findByRole('button', {name: 'Algebra, 1 note, Locked'}),
    ).toBeOnTheScreen();
  });
});

describe('locked content', () => {
  it('is not reachable from Courses', async () => {
    app.services.biometrics.result = 'cancelled';

    await openTab('Courses');
    await pressButton(matchTitle('Linear Algebra'));
    await pressButton(matchTitle('Vectors'));

    expect(app.services.biometrics.promptCount).toBe(1);
    expect(countLockedContent()).toBe(0);
  });

  it('is not reachable from search', async () => {
    await typeText('Search', 'secret');

    await screen.findByText(/locked notebooks are not searched/);
    expect(countLockedContent()).toBe(0);
  });

  it('leaves the search results at a relock', async () => {
    await act(() =>
      app.store.lock.requestAccess(app.store.library.notebooks[0].id),
    );
    await typeText('Search', 'secret');
    await screen.findByRole('button', {name: matchTitle('Secret label')});

    await stayInBackground(60000);

    expect(countLockedContent()).toBe(0);
  });

  it('is not reachable from Recently Deleted', async () => {
    app.services.biometrics.result = 'cancelled';

    await pressButton('Recently Deleted');
    await pressButton(/Unlock to see/);

    expect(countLockedContent()).toBe(0);
  });

  it('appears in Recently Deleted after authentication', async () => {
    await pressButton('Recently Deleted');
    await pressButton(/Unlock to see/);

    expect(await screen.findByText('Secret draft')).toBeOnTheScreen();
  });

  it('leaves Recently Deleted at a relock', async () => {
    await pressButton('Recently Deleted');
    await pressButton(/Unlock to see/);
    await screen.findByTestId('page-image', {includeHiddenElements: true});

    await stayInBackground(60000);

    expect(countLockedContent()).toBe(0);
  });

  it('cannot be exported from a PDF sheet that was open at a relock', async () => {
    await pressButton(matchTitle('Algebra'));
    await chooseLongPressAction(matchTitle(NOTE_TITLE), 'Export PDF');
    await screen.findByRole('heading', {name: /PDF/});

    await stayInBackground(60000);
    await waitForSheetsToClose(app);

    expect(screen.queryByRole('heading', {name: /PDF/})).toBeNull();
  });

  it('leaves with the sheet that shows it at a relock', async () => {
    await pressButton(matchTitle('Algebra'));
    await chooseLongPressAction(matchTitle(NOTE_TITLE), 'Rename');
    await screen.findByDisplayValue(NOTE_TITLE);

    await stayInBackground(60000);
    await waitForSheetsToClose(app);

    expect(countLockedContent()).toBe(0);
  });
});

describe('the note picker', () => {
  let pickerResult;

  beforeEach(async () => {
    await act(async () => {
      pickerResult = showSheet('notePicker', {title: 'Attach a note'});
    });
  });

  it('lists no notes when the prompt is cancelled', async () => {
    app.services.biometrics.result = 'cancelled';

    await pressButton(matchTitle('Algebra'));

    expect(countLockedContent()).toBe(0);
  });

  it('returns the note that is chosen after authentication', async () => {
    await pressButton(matchTitle('Algebra'));
    await pressButton(matchTitle(NOTE_TITLE));
    await waitForSheetsToClose(app);

    expect(app.store.library.getNote(await pickerResult).title).toBe(
      NOTE_TITLE,
    );
  });

  it('stops listing the notes at a relock', async () => {
    await pressButton(matchTitle('Algebra'));
    await screen.findByText(NOTE_TITLE);

    await stayInBackground(60000);

    expect(countLockedContent()).toBe(0);
  });
});
