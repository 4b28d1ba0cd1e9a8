import {act, fireEvent, screen} from '@testing-library/react-native';
import {createElement} from '../../test/item_factories';
import {matchTitle} from '../../test/library';
import {seedNotebooks} from '../../test/library_data';
import {seedCourse} from '../../test/playback';
import {
  openTestRepositories,
  seedNote,
  TEST_VIDEO,
} from '../../test/repositories';
import {
  chooseLongPressAction,
  PHONE_SIZE,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitForSheetsToClose,
} from '../../test/screens';
import {createTestServices} from '../../test/store';

const EMPTY_MESSAGE = 'No notebooks yet — create one or share a lecture link.';

let services;
let repositories;

beforeEach(async () => {
  services = createTestServices();
  repositories = await openTestRepositories(services);
});

function findButton(name) {
  return screen.findByRole('button', {name});
}

describe('notebooks', () => {
  it('creates a notebook with a trimmed title', async () => {
    await renderApp(services);

    await pressButton('New notebook');
    await typeText('Title', '  Physics ');
    await pressButton('Create');

    expect(await findButton('Physics, 0 notes')).toBeOnTheScreen();
  });

  it.each([
    ['an empty', '   ', 'Enter a name.'],
    ['an over-long', 'a'.repeat(81), /Character limit: 80/],
  ])(
    'refuses %s title and keeps the typed text',
    async (_kind, text, message) => {
      await renderApp(services);

      await pressButton('New notebook');
      await typeText('Title', text);
      await pressButton('Create');

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveProp('value', text);
    },
  );

  it('changes the cover colour', async () => {
    seedNote(repositories);
    const app = await renderApp(services);

    await chooseLongPressAction(matchTitle('Algebra'), 'Cover colour');
    await pressControl('radio', 'Plum');
    await waitForSheetsToClose(app);

    expect(app.store.library.notebooks).toMatchObject([{cover_color: 'plum'}]);
  });

  it('returns to the empty Library when the open notebook is deleted', async () => {
    seedNote(repositories);
    await renderApp(services);
    await pressButton(matchTitle('Algebra'));

    await pressButton('More actions');
    await pressControl('menuitem', 'Delete');

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('restores a deleted notebook with Undo', async () => {
    seedNote(repositories);
    await renderApp(services);
    await chooseLongPressAction(matchTitle('Algebra'), 'Delete');

    await pressButton('Undo');

    expect(await findButton('Algebra, 1 note')).toBeOnTheScreen();
  });

  it('opens 200 notebooks and 2,000 notes without reading a page or a stroke', async () => {
    seedNotebooks(repositories, 200, 10);
    const readSpies = ['getAllSync', 'getFirstSync'].map(name =>
      jest.spyOn(services.database, name),
    );

    await renderApp(services);
    await findButton('Subject 200, 10 notes');

    const queries = readSpies.flatMap(spy =>
      spy.mock.calls.map(([sql]) => sql),
    );
    expect(queries).toContainEqual(expect.stringContaining('FROM notebooks'));
    expect(queries.filter(sql => /\b(strokes|pages)\b/.test(sql))).toEqual([]);
  });
});

describe('folders', () => {
  beforeEach(() => {
    const {folders, notebooks} = repositories;
    const parent_id = folders.createFolder({name: 'Science'});
    const folder_id = folders.createFolder({name: 'Physics', parent_id});
    notebooks.createNotebook({title: 'Optics', folder_id});
  });

  it("shows a nested folder's notebooks on a phone", async () => {
    await renderApp(services, PHONE_SIZE);

    await pressButton('Folders in Science');
    await pressButton('Physics');

    expect(await findButton('Optics, 0 notes')).toBeOnTheScreen();
  });

  it('explains why a folder cannot move into its descendant', async () => {
    await renderApp(services);

    await chooseLongPressAction('Science', 'Move');
    await pressControl('radio', 'Physics');

    expect(await screen.findByText(/can’t move into itself/)).toBeOnTheScreen();
  });

  it('moves nested notebooks to the root after the deletion is confirmed', async () => {
    await renderApp(services);

    await chooseLongPressAction('Science', 'Delete');
    await pressButton('Delete');

    expect(await findButton('Optics, 0 notes')).toBeOnTheScreen();
  });

  it('keeps the folder when the deletion is cancelled', async () => {
    await renderApp(services);

    await chooseLongPressAction('Science', 'Delete');
    await pressButton('Cancel');

    expect(await findButton('Science')).toBeOnTheScreen();
  });

  it('deletes an empty folder without asking', async () => {
    repositories.folders.createFolder({name: 'Spare'});
    const {store} = await renderApp(services);

    await chooseLongPressAction('Spare', 'Delete');

    expect(store.library.folder_tree.folders).toHaveLength(2);
  });
});

describe('notes', () => {
  beforeEach(async () => {
    seedNote(repositories);
    seedCourse(repositories);
    await renderApp(services);
    await pressButton(matchTitle('Algebra'));
  });

  it('moves a note to a notebook that is created in the picker', async () => {
    await chooseLongPressAction(matchTitle('Week 1'), 'Move');
    await pressButton('New notebook');
    await typeText('Title', 'Archive');
    await pressButton('Create');

    expect(await screen.findByText('Moved to Archive')).toBeOnTheScreen();
    expect(await screen.findByText(/^No notes yet/)).toBeOnTheScreen();
  });

  it('links a lecture to a note that has none', async () => {
    await chooseLongPressAction(matchTitle('Week 1'), 'Link a lecture');
    await pressButton(matchTitle('Vectors'));

    expect(await findButton(/^Week 1, Vectors/)).toBeOnTheScreen();
  });
});

describe("a note that has its lecture's title", () => {
  beforeEach(() => {
    seedNote(repositories, {title: TEST_VIDEO.title, video: TEST_VIDEO});
  });

  it('shows the course and duration instead of repeating the title', async () => {
    seedCourse(repositories);
    await renderApp(services);

    await pressButton(matchTitle('Algebra'));

    expect(
      await findButton(/^Vectors, Linear Algebra, 50:00, /),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Vectors')).toHaveLength(1);
  });

  it('shows a generic label when the lecture is in no course', async () => {
    await renderApp(services);

    await pressButton(matchTitle('Algebra'));

    expect(await findButton(/^Vectors, Lecture, 50:00, /)).toBeOnTheScreen();
  });
});

describe('Recently Deleted', () => {
  let noteId;

  beforeEach(async () => {
    ({noteId} = seedNote(repositories));
    repositories.deletedItems.markDeleted({kind: 'note', id: noteId});
    await renderApp(services);
    await pressButton('Recently Deleted');
  });

  it('says where a note was restored', async () => {
    await pressButton('Restore Week 1');

    expect(await screen.findByText('Restored to Algebra')).toBeOnTheScreen();
  });

  it('dismisses the message on a tap', async () => {
    await pressButton('Restore Week 1');

    fireEvent(await screen.findByText('Restored to Algebra'), 'touchEnd');

    expect(screen.queryByText('Restored to Algebra')).toBeNull();
  });

  it('purges a note after confirmation', async () => {
    await pressButton('Delete Week 1 now');
    await pressButton('Delete now');

    expect(repositories.notes.getNote(noteId)).toBeNull();
  });
});

describe('search', () => {
  it('opens the page of a result', async () => {
    const {noteId} = seedNote(repositories);
    const page = {
      id: 'page-2',
      note_id: noteId,
      position: 1,
      background: 'plain',
    };
    repositories.pages.insertPage(page);
    repositories.items.saveItem(page.id, createElement('text'));
    const {store} = await renderApp(services);

    await typeText('Search', 'eigen');
    await pressButton('Eigenvalues, Week 1 · Page 2');

    expect(store.workspace.editor.current_page.id).toBe(page.id);
  });

  it('updates the results when a note is renamed', async () => {
    const {noteId} = seedNote(repositories);
    const {store} = await renderApp(services);
    await typeText('Search', 'week');

    await act(async () => store.library.renameNote(noteId, 'Vectors'));

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});
