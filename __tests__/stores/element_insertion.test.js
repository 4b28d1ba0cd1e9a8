import {intersectsBounds} from '../../src/ink/item_bounds';
import {getCenter} from '../../src/ink/item_transforms';
import {PAGE_BOUNDS} from '../../src/ink/page_size';
import {openTestEditor} from '../../test/editor';
import {createElement} from '../../test/item_factories';

describe('inserting an element', () => {
  it('centres it in the visible part of the page', async () => {
    const {store, editor, pageId} = await openTestEditor();
    editor.setVisibleAreas([{pageId, bounds: {x: 0, y: 600, w: 400, h: 400}}]);

    store.elements.insertSticker('star');

    expect(getCenter(editor.selection.items[0])).toEqual({x: 200, y: 800});
  });

  it('keeps it clear of what is already there', async () => {
    const {store, editor} = await openTestEditor();

    store.elements.insertShape('rect');
    store.elements.insertSticker('star');

    expect(intersectsBounds(...editor.current_page.items)).toBe(false);
  });

  it('centres it on a page with no free space', async () => {
    const items = [createElement('image', PAGE_BOUNDS)];
    const {store, editor} = await openTestEditor({items});

    store.elements.insertSticker('star');

    expect(getCenter(editor.selection.items[0])).toEqual(
      getCenter(PAGE_BOUNDS),
    );
  });

  it('ends review mode', async () => {
    const {store} = await openTestEditor();
    store.playback.toggleReviewMode();

    store.elements.insertAndEdit('sticky');

    expect(store.playback.is_review_mode).toBe(false);
  });
});

describe('changing the type of a shape', () => {
  it('gives a line that becomes a rectangle some height', async () => {
    const {store, editor, pageId} = await openTestEditor();
    store.elements.insertShape('line');
    editor.beginElementEditing(pageId, editor.selection.items[0].id);

    store.elements.setShapeType('rect');

    expect(editor.editing_element).toMatchObject({w: 210, h: 140});
  });
});
