import {listItemIds} from '../../../src/ink/item_list';
import {MAX_PAGE_COUNT} from '../../../src/stores/models/editor/EditorPages';
import {addLine, openTestEditor, reopenNote} from '../../../test/editor';

function listBackgrounds(editor) {
  return editor.pages.map(page => page.background);
}

function listPageIds(editor) {
  return editor.pages.map(page => page.id);
}

describe('page operations', () => {
  it('adds a page with the note’s background and makes it current', async () => {
    const {editor} = await openTestEditor();
    editor.setBackground('plain');

    const page = editor.addPage();

    expect(page.background).toBe('lined');
    expect(editor.current_page).toBe(page);
  });

  it('adds a page after the given index', async () => {
    const app = await openTestEditor();
    const lastPage = app.editor.addPage();

    const page = app.editor.addPage(0);

    expect(listPageIds(reopenNote(app))).toEqual([
      app.pageId,
      page.id,
      lastPage.id,
    ]);
  });

  it('refuses page 501 with a message', async () => {
    const {editor, store, pageId} = await openTestEditor({
      pageCount: MAX_PAGE_COUNT,
    });

    await store.feedback.runReportingErrors(() => editor.addPage());
    await store.feedback.runReportingErrors(() => editor.duplicatePage(pageId));

    expect(editor.pages).toHaveLength(500);
    expect(store.feedback.toast.message).toBe(
      'This note is full. Page limit: 500.',
    );
  });

  it('duplicates a page with copies of its items', async () => {
    const app = await openTestEditor();
    const stroke = addLine(app.editor);

    app.editor.duplicatePage(app.pageId);

    const {items} = reopenNote(app).pages[1];
    expect(items).toEqual([{...stroke, id: expect.any(String)}]);
    expect(listItemIds(items)).not.toContain(stroke.id);
  });

  it('refuses to delete the only page', async () => {
    const {editor, pageId} = await openTestEditor();

    expect(() => editor.deletePage(pageId)).toThrow(
      expect.objectContaining({code: 'last_page_required'}),
    );
  });

  it('moves to the following page when the current one is deleted', async () => {
    const {editor} = await openTestEditor({pageCount: 3});
    const [, secondPage, thirdPage] = editor.pages;
    editor.scrollToPage(secondPage.id);

    editor.deletePage(secondPage.id);

    expect(editor.current_page).toBe(thirdPage);
  });

  it('forgets the pen position on a deleted page', async () => {
    const {editor, pageId} = await openTestEditor({pageCount: 2});
    addLine(editor);

    editor.deletePage(pageId);

    expect(editor.last_pen_position).toBeNull();
  });

  it('stores a new page order', async () => {
    const app = await openTestEditor({pageCount: 3});
    const [firstId, secondId, thirdId] = listPageIds(app.editor);

    app.editor.movePage(thirdId, 0);

    expect(listPageIds(reopenNote(app))).toEqual([thirdId, firstId, secondId]);
  });
});

describe('backgrounds', () => {
  it('changes only the current page by default', async () => {
    const app = await openTestEditor({pageCount: 2});

    app.editor.setBackground('dotGrid');

    expect(listBackgrounds(reopenNote(app))).toEqual(['dotGrid', 'lined']);
  });

  it('changes every page, and pages added later, with allPages', async () => {
    const app = await openTestEditor({pageCount: 2});
    app.editor.setBackground('plain', {allPages: true});

    const editor = reopenNote(app);
    editor.addPage();

    expect(listBackgrounds(editor)).toEqual(['plain', 'plain', 'plain']);
  });
});

describe('page revisions', () => {
  it.each([
    ['a stroke', addLine],
    ['a new background', editor => editor.setBackground('plain')],
  ])('follows the stored revision after %s', async (_, changePage) => {
    const {editor, repositories, pageId} = await openTestEditor();
    const previousRevision = editor.current_page.revision;

    changePage(editor);

    const {revision} = editor.current_page;
    expect(revision).not.toBe(previousRevision);
    expect(revision).toBe(repositories.pages.getPage(pageId).revision);
  });
});
