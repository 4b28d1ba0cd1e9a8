import {act, screen} from '@testing-library/react-native';
import {PAGE_PITCH} from '../../../src/ink/viewport_geometry';
import {measureElementHeight} from '../../../src/rendering/element_layout';
import {createElement, createStroke} from '../../../test/item_factories';
import {
  beginSelectionDrag,
  dragSelection,
  drawRectangle,
  tapPage,
} from '../../../test/pointer_input';
import {pressButton, pressControl} from '../../../test/screens';
import {
  hasInkAt,
  performAccessibilityAction,
  renderViewport,
} from '../../../test/viewport';

const LINE = [
  [100, 100],
  [300, 100],
];

// Selects the first of items, with the lasso as the tool.
async function renderSelection(items, noteOptions) {
  const app = await renderViewport({items, ...noteOptions});
  await act(async () => {
    app.store.tools.selectTool('lasso');
    app.editor.selectItems(app.pageId, [items[0].id]);
  });
  return app;
}

describe('a selection', () => {
  it('of many strokes shows at its new position as soon as it is dropped', async () => {
    await renderViewport({
      items: Array.from({length: 50}, () => createStroke(LINE)),
    });
    await pressButton('Lasso');
    await drawRectangle({x: 50, y: 50, w: 300, h: 100});

    await dragSelection('move', {dx: 0, dy: 200});

    expect([hasInkAt(200, 100), hasInkAt(200, 300)]).toEqual([false, true]);
  });

  it.each([
    ['text', {text: 'Every basis has the same number of vectors'}],
    [
      'table',
      {
        cells: [
          ['linearly independent', 'b'],
          ['c', 'spanning set'],
        ],
      },
    ],
  ])(
    'of a %s grows taller to fit its text when narrowed',
    async (kind, payload) => {
      const {editor, services} = await renderViewport({
        items: [createElement(kind, {w: 500, payload})],
      });
      await pressButton('Lasso');
      await tapPage([200, 150]);

      await dragSelection('resize', {dx: -400, dy: -60});

      const [element] = editor.current_page.items;
      expect(element.w).toBeCloseTo(100);
      expect(element.h).toBeGreaterThan(100);
      expect(element.h).toBe(measureElementHeight(element, services.fonts));
    },
  );

  it('takes the colour chosen in its action bar', async () => {
    const {editor} = await renderViewport({items: [createStroke(LINE)]});
    await pressButton('Lasso');
    await tapPage([200, 100]);

    await pressButton('Change colour');
    await pressControl('radio', 'Red');

    expect(editor.current_page.items[0].color).toBe('#D32F2F');
  });

  it('can be pasted on another page while it is still selected off screen', async () => {
    const {editor} = await renderSelection([createElement('shape')], {
      pageCount: 2,
    });
    await pressButton('Copy');
    act(() => editor.scrollToPage(editor.pages[1].id));

    await pressButton('Paste');

    expect(editor.pages[1].items).toHaveLength(1);
  });

  it('can be pasted after it is cut', async () => {
    const {editor} = await renderViewport({items: [createElement('shape')]});
    await pressButton('Lasso');
    await tapPage([200, 150]);

    await pressButton('Cut');
    await pressButton('Paste');

    expect(editor.current_page.items).toMatchObject([{x: 120, y: 120}]);
  });
});

describe('dragging a selection', () => {
  it('drops it on the next page', async () => {
    const {editor, pageId} = await renderSelection(
      [createElement('shape', {y: 900})],
      {pageCount: 2},
    );
    await act(async () => editor.scrollToPage(pageId, 1000));

    await dragSelection('move', {dx: 0, dy: 300});

    expect(editor.selection).toMatchObject({
      page_id: editor.pages[1].id,
      items: [{x: 100, y: 1200 - PAGE_PITCH}],
    });
  });

  it('drops it on no page that is off screen', async () => {
    const {editor, pageId} = await renderSelection([createElement('shape')], {
      pageCount: 2,
    });

    await dragSelection('move', {dx: 0, dy: 1200});

    expect(editor.selection.page_id).toBe(pageId);
  });

  it('leaves alone an item that the hand taps meanwhile', async () => {
    const items = [createElement('shape'), createElement('sticker', {y: 400})];
    const {editor} = await renderSelection(items);
    const drag = beginSelectionDrag('move');
    drag.moveDrag({dx: 50, dy: 0});

    await tapPage([200, 450], {pointerType: 'touch'});
    drag.endDrag();

    expect(editor.current_page.items).toMatchObject([{x: 150}, items[1]]);
  });

  it('removes the action bar', async () => {
    await renderSelection([createElement('shape')]);

    beginSelectionDrag('move').moveDrag({dx: 50, dy: 0});

    expect(
      screen.queryByLabelText('Delete', {includeHiddenElements: true}),
    ).toBeNull();
  });

  it('is cancelled when an insertion takes the selection', async () => {
    const shape = createElement('shape');
    const {editor, store} = await renderSelection([shape]);
    const drag = beginSelectionDrag('move');
    drag.moveDrag({dx: 50, dy: 0});

    act(() => store.elements.insertSticker('star'));
    drag.endDrag();

    expect(editor.current_page.items).toMatchObject([shape, {kind: 'sticker'}]);
  });

  it('shows the ink at its old position when the system cancels the drag', async () => {
    await renderSelection([createStroke(LINE)]);
    const drag = beginSelectionDrag('move');
    drag.moveDrag({dx: 0, dy: 200});
    expect([hasInkAt(200, 100), hasInkAt(200, 300)]).toEqual([false, true]);

    drag.endDrag('cancel');

    expect([hasInkAt(200, 100), hasInkAt(200, 300)]).toEqual([true, false]);
  });
});

describe('a screen reader’s actions', () => {
  it('select the page’s elements in turn', async () => {
    const items = [
      createElement('shape'),
      createStroke(LINE),
      createElement('text'),
    ];
    const {editor} = await renderViewport({items});

    performAccessibilityAction('Note pages', 'selectNext');
    performAccessibilityAction('Note pages', 'selectNext');

    expect(editor.selection.items).toEqual([items[2]]);
  });

  it('select everything on the page', async () => {
    await renderViewport({items: [createElement('shape'), createStroke(LINE)]});

    performAccessibilityAction('Note pages', 'selectAll');

    expect(screen.getByLabelText('2 items selected')).toBeOnTheScreen();
  });

  it.each([
    ['move', '1 item selected', 'moveRight', {x: 120, y: 100}],
    [
      'resize',
      'Resize',
      'increment',
      {w: expect.closeTo(220), h: expect.closeTo(110)},
    ],
    ['rotate', 'Rotate', 'decrement', {rotation: expect.closeTo(345)}],
  ])('%s the selection by one step', async (_, label, actionName, expected) => {
    const {editor} = await renderSelection([createElement('sticker')]);

    performAccessibilityAction(label, actionName);

    expect(editor.current_page.items).toMatchObject([expected]);
  });
});
