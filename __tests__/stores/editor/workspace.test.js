import {
  addLine,
  openTestEditor,
  restartTestEditor,
  seedPages,
} from '../../../test/editor';
import {launchTestStore} from '../../../test/store';

describe('opening a note', () => {
  it('refuses a note in a locked notebook', async () => {
    const app = await launchTestStore();
    const {noteId, notebookId} = seedPages(app);
    app.repositories.notebooks.setLocked(notebookId, true);
    app.store.notifyDataChanged();

    expect(() => app.store.workspace.openNote({noteId})).toThrow(
      expect.objectContaining({code: 'note_unavailable'}),
    );
  });

  it('resumes at the last page after a restart', async () => {
    const app = await openTestEditor({pageCount: 4});
    app.editor.scrollToPage(app.editor.pages[2].id);

    const {editor} = await restartTestEditor(app);

    expect(editor.current_page_index).toBe(2);
  });

  it('shows the first page when the requested page is gone', async () => {
    const app = await launchTestStore();
    const {noteId, pageId} = seedPages(app, {pageCount: 2});

    const editor = app.store.workspace.openNote({noteId, pageId: 'deleted'});

    expect(editor.current_page_id).toBe(pageId);
  });

  it('keeps the history of the note that is already open', async () => {
    const {editor, store, noteId, pageId} = await openTestEditor();
    addLine(editor);

    expect(store.workspace.openNote({noteId, pageId}).can_undo).toBe(true);
  });

  it('follows a rename', async () => {
    const {editor, store, noteId} = await openTestEditor();

    store.library.renameNote(noteId, 'Week 2');

    expect(editor.title).toBe('Week 2');
  });
});

describe('finger drawing', () => {
  it.each([
    ['auto', false, true],
    ['auto', true, false],
    ['always', true, true],
    ['never', false, false],
  ])(
    'in mode %s with stylus use %s is %s',
    async (mode, hasUsedStylus, expected) => {
      const {store} = await launchTestStore();
      store.settings.updateSettings({finger_drawing: mode});

      if (hasUsedStylus) {
        store.tools.recordStylusUse();
      }

      expect(store.tools.can_finger_draw).toBe(expected);
    },
  );

  it('stays off after a restart once a stylus was used', async () => {
    const app = await openTestEditor();
    app.store.tools.recordStylusUse();

    const {store} = await restartTestEditor(app);

    expect(store.tools.can_finger_draw).toBe(false);
  });

  it('is on again on a new device that received the old one’s settings', async () => {
    const app = await openTestEditor();
    app.store.tools.recordStylusUse();
    app.services.installation = {getId: async () => 'new-phone'};

    const {store} = await restartTestEditor(app);

    expect(store.tools.can_finger_draw).toBe(true);
  });
});
