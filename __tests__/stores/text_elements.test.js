import {createPointMapper, getCenter} from '../../src/ink/item_transforms';
import {PAGE_HEIGHT} from '../../src/ink/page_size';
import {openTestEditor, reopenNote, restartTestEditor} from '../../test/editor';
import {createElement} from '../../test/item_factories';

function enterText({store}, text) {
  store.elements.updateContent(() => ({text}));
}

async function startTyping(text, kind = 'text') {
  const app = await openTestEditor();
  app.store.elements.insertAndEdit(kind);
  enterText(app, text);
  return app;
}

async function startEditing(element) {
  const app = await openTestEditor({items: [element]});
  app.editor.beginElementEditing(app.pageId, element.id);
  return app;
}

function listTexts(editor) {
  return editor.current_page.items.map(item => item.payload.text);
}

function getTopLeftCorner(element) {
  const transform = {origin: getCenter(element), rotation: element.rotation};
  return createPointMapper(transform)(element.x, element.y);
}

describe('text being typed', () => {
  it('survives an app that is killed in the background', async () => {
    const app = await startTyping('Rank and nullity');

    app.services.lifecycle.setState('background');
    const {editor} = await restartTestEditor(app);

    expect(listTexts(editor)).toEqual(['Rank and nullity']);
  });

  it('is undone together with its new text box', async () => {
    const app = await startTyping('R');
    enterText(app, 'Rank');

    app.editor.undoEdit();

    expect(listTexts(app.editor)).toEqual([]);
  });

  it('grows its box by one line for each line break', async () => {
    const app = await startTyping('One');
    const oneLineHeight = app.editor.editing_element.h;

    enterText(app, 'One\nTwo\nThree');

    expect(app.editor.editing_element.h - oneLineHeight).toBeCloseTo(64, -1);
  });

  it('stays still while a rotated box grows', async () => {
    const element = createElement('text', {x: 300, y: 300, rotation: 40});
    const app = await startEditing(element);

    enterText(app, 'Line\n'.repeat(9));

    const corner = getTopLeftCorner(app.editor.editing_element);
    expect(corner.x).toBeCloseTo(getTopLeftCorner(element).x);
    expect(corner.y).toBeCloseTo(getTopLeftCorner(element).y);
  });
});

describe('a blank text box', () => {
  it('leaves nothing to undo if it was new', async () => {
    const app = await startTyping(' \n');

    app.store.elements.finishEditing();

    expect(listTexts(app.editor)).toEqual([]);
    expect(app.editor.can_undo).toBe(false);
  });

  it('disappears when the note closes', async () => {
    const app = await startTyping('');

    expect(listTexts(reopenNote(app))).toEqual([]);
  });

  it('is gone after the app is killed', async () => {
    const app = await startTyping('');

    const {editor} = await restartTestEditor(app);

    expect(listTexts(editor)).toEqual([]);
  });

  it('comes back with its earlier text after one undo', async () => {
    const app = await startEditing(createElement('text'));
    enterText(app, '');
    app.store.elements.finishEditing();

    app.editor.undoEdit();

    expect(listTexts(app.editor)).toEqual(['Eigenvalues']);
  });

  it('stays if it is a sticky note', async () => {
    const app = await startTyping('', 'sticky');

    app.store.elements.finishEditing();

    expect(listTexts(app.editor)).toEqual(['']);
  });
});

describe('long text', () => {
  it('gets a wider box and a smaller size to stay on the page', async () => {
    const text = 'orthogonal basis '.repeat(300);

    const {editor} = await startTyping(text);

    const {y, h, payload} = editor.editing_element;
    expect(payload.text).toBe(text);
    expect(y + h).toBeLessThanOrEqual(PAGE_HEIGHT);
  });

  it.each([
    ['more lines than a page holds', 'Line\n'.repeat(70)],
    ['a million characters', 'x'.repeat(1000000)],
  ])('is refused at %s, keeping the earlier text', async (_title, text) => {
    const app = await startTyping('Rank');

    enterText(app, text);

    expect(app.store.elements.editing_error.code).toBe('text_too_long');
    expect(listTexts(app.editor)).toEqual(['Rank']);
  });

  it('can be shortened if it already overflows the page', async () => {
    const payload = {text: 'Line\n'.repeat(80)};
    const app = await startEditing(createElement('text', {payload}));

    enterText(app, 'Line\n'.repeat(79));

    expect(listTexts(app.editor)).toEqual(['Line\n'.repeat(79)]);
  });
});
