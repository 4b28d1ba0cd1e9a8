import {
  addLine,
  createZigzagPoints,
  failFileWrites,
  fillDatabase,
  freeDatabaseSpace,
  openTestEditor,
  reopenNote,
  restartTestEditor,
} from '../../../test/editor';
import {createStroke} from '../../../test/item_factories';

const ALL_RETRIES_MS = 5000;

// Three strokes are saved, and the database is full at the fourth.
async function failFourthStroke() {
  const app = await openTestEditor();
  [100, 200, 300].forEach(y => addLine(app.editor, y));
  fillDatabase(app.services);
  app.editor.addStroke(app.pageId, createStroke(createZigzagPoints()));
  return {...app, expectedItems: app.editor.current_page.items};
}

function runAllRetries() {
  return jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
}

function listStoredItems({repositories, pageId}) {
  return repositories.items.listItems(pageId);
}

function listRecoveryFiles({services}) {
  return services.files.listFiles('documents/recovery');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a full database', () => {
  it('keeps three strokes stored and the fourth on the page', async () => {
    const app = await failFourthStroke();

    expect(app.editor.save_state).toBe('retrying');
    expect(app.editor.current_page.strokes).toHaveLength(4);
    expect(listStoredItems(app)).toEqual(app.expectedItems.slice(0, 3));
  });

  it('is retried 3 times before the recovery copy is written', async () => {
    const app = await failFourthStroke();
    const saveItem = jest.spyOn(app.repositories.items, 'saveItem');
    expect(await listRecoveryFiles(app)).toHaveLength(0);

    await runAllRetries();

    expect(saveItem).toHaveBeenCalledTimes(3);
    expect(app.editor.save_state).toBe('recovery_copy');
    expect(await listRecoveryFiles(app)).toHaveLength(1);
  });

  it('takes the stroke at a retry once there is space', async () => {
    const app = await failFourthStroke();
    freeDatabaseSpace(app.services);

    await runAllRetries();

    expect(app.editor.save_state).toBe('saved');
    expect(listStoredItems(app)).toEqual(app.expectedItems);
  });

  it('loses nothing when the page is unloaded', async () => {
    const {editor, expectedItems} = await failFourthStroke();

    editor.retainPages([]);

    expect(editor.current_page.items).toEqual(expectedItems);
  });
});

describe('the recovery copy', () => {
  it('is written at once when the app goes to the background', async () => {
    const app = await failFourthStroke();

    app.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await listRecoveryFiles(app)).toHaveLength(1);
  });

  it('is restored at the next launch, with a message', async () => {
    const app = await failFourthStroke();
    await runAllRetries();
    freeDatabaseSpace(app.services);

    const {store} = await restartTestEditor(app);

    expect(listStoredItems(app)).toEqual(app.expectedItems);
    expect(store.feedback.dialogs[0].title).toBe('Changes recovered');
    expect(await listRecoveryFiles(app)).toHaveLength(0);
  });

  it('shows the fourth stroke after a restart with the database still full', async () => {
    const app = await failFourthStroke();
    await runAllRetries();

    const {editor} = await restartTestEditor(app);

    expect(editor.current_page.items).toEqual(app.expectedItems);
    expect(editor.save_state).toBe('recovery_copy');
  });

  it('includes the pages and edits made after the first failure', async () => {
    const app = await failFourthStroke();
    await runAllRetries();
    app.editor.removeItems(app.pageId, [app.expectedItems[0].id]);
    app.editor.movePage(app.editor.addPage().id, 0);
    const stroke = addLine(app.editor);
    await jest.advanceTimersByTimeAsync(0);
    freeDatabaseSpace(app.services);

    const {editor} = await restartTestEditor(app);

    expect(editor.pages.map(page => page.items)).toEqual([
      [stroke],
      app.expectedItems.slice(1),
    ]);
  });

  it('is deleted when a later edit is saved', async () => {
    const app = await failFourthStroke();
    await runAllRetries();
    freeDatabaseSpace(app.services);

    addLine(app.editor);
    await jest.advanceTimersByTimeAsync(0);

    expect(listStoredItems(app)).toHaveLength(5);
    expect(await listRecoveryFiles(app)).toHaveLength(0);
  });

  it('is deleted when saves alternately fail and succeed while it is written', async () => {
    const app = await failFourthStroke();
    app.editor.flushChanges();
    freeDatabaseSpace(app.services);
    addLine(app.editor);
    fillDatabase(app.services);
    app.editor.addStroke(app.pageId, createStroke(createZigzagPoints()));
    freeDatabaseSpace(app.services);

    await runAllRetries();

    expect(await listRecoveryFiles(app)).toHaveLength(0);
  });

  it('does not block saving when it outlives the page that it edits', async () => {
    const app = await failFourthStroke();
    await runAllRetries();
    freeDatabaseSpace(app.services);
    app.editor.addPage();
    app.editor.deletePage(app.pageId);

    const {editor} = await restartTestEditor(app);

    expect(editor.save_state).toBe('saved');
  });

  it('does not bring back a page that was deleted with its unsaved stroke', async () => {
    const app = await failFourthStroke();
    const {id: expectedPageId} = app.editor.addPage();
    jest.spyOn(app.repositories.pages, 'deletePage').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    app.editor.deletePage(app.pageId);
    await runAllRetries();
    freeDatabaseSpace(app.services);

    const {editor} = await restartTestEditor(app);

    expect(editor.save_state).toBe('saved');
    expect(editor.pages.map(page => page.id)).toEqual([expectedPageId]);
  });

  it('does not prevent the launch when it is unreadable', async () => {
    const app = await openTestEditor();
    const logError = jest
      .spyOn(console, 'error')
      .mockImplementationOnce(() => {});
    await app.services.files.writeBytes(
      `documents/recovery/${app.noteId}.json`,
      [123],
    );

    const {editor} = await restartTestEditor(app);

    expect(editor.save_state).toBe('saved');
    expect(logError).toHaveBeenCalledTimes(1);
  });
});

describe('leaving a note with unsaved changes', () => {
  it('asks nothing when the recovery copy can be written', async () => {
    const {store} = await failFourthStroke();

    expect(await store.workspace.confirmLeaving()).toBe(true);
  });

  it('tells the user first when the recovery copy fails too', async () => {
    const {store, services} = await failFourthStroke();
    failFileWrites(services);

    const canLeave = store.workspace.confirmLeaving();
    await jest.advanceTimersByTimeAsync(0);
    const [dialog] = store.feedback.dialogs;
    store.feedback.closeDialog(dialog, false);

    expect(dialog.title).toBe('Leave without saving?');
    expect(await canLeave).toBe(false);
  });

  it('keeps changes that are only in memory for the next time the note opens', async () => {
    const app = await failFourthStroke();
    failFileWrites(app.services);
    await runAllRetries();

    const editor = reopenNote(app);

    expect(editor.save_state).toBe('failed');
    expect(editor.current_page.items).toEqual(app.expectedItems);
  });
});
