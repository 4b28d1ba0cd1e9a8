import {act} from '@testing-library/react-native';
import {LONG_PRESS_DURATION_MS} from '../../../src/ink/input_state_machine';
import {listItemIds} from '../../../src/ink/item_list';
import {createElement} from '../../../test/item_factories';
import {
  beginSelectionDrag,
  dragSelection,
  drawStroke,
  getViewport,
  pinchPage,
  pressPointer,
  tapPage,
} from '../../../test/pointer_input';
import {installFakeTimers, renderViewport} from '../../../test/viewport';

const FINGER = {pointerType: 'touch', contactRadius: 20};
const PALM = {pointerType: 'touch', contactRadius: 120};
const OFFSET = {dx: 50, dy: 0};

beforeEach(installFakeTimers);

// Selects items after a stylus has been used. The default item covers (100, 100) to (300, 200).
async function renderSelection(items = [createElement('shape')]) {
  const {editor, pageId, store} = await renderViewport({items});
  act(() => store.tools.selectTool('lasso'));
  await tapPage([600, 500]);
  act(() => editor.selectItems(pageId, listItemIds(items)));
  return {editor, items};
}

describe('a palm on the selection', () => {
  it.each(['move', 'resize', 'rotate'])('does not %s it', async mode => {
    const {editor, items} = await renderSelection();

    await dragSelection(mode, OFFSET, PALM);

    expect(editor.current_page.items).toEqual(items);
  });

  it('does not tap it', async () => {
    const {editor, items} = await renderSelection();

    await tapPage([200, 150], PALM);

    expect(editor.selection.items).toEqual(items);
  });

  it('that is as small as a finger has its drag cancelled by the pen', async () => {
    const {editor, items} = await renderSelection();
    const palmDrag = beginSelectionDrag('move', FINGER);
    palmDrag.moveDrag(OFFSET);

    await drawStroke([
      [400, 300],
      [500, 300],
    ]);
    palmDrag.endDrag();

    expect(editor.current_page.items).toEqual(items);
  });

  it('lets the pen drag it', async () => {
    const {editor} = await renderSelection();
    pressPointer([250, 170], PALM);

    await dragSelection('move', OFFSET);

    expect(editor.current_page.items).toMatchObject([{x: 150, y: 100}]);
  });
});

describe('a finger on the selection', () => {
  it('drags it, even if a second finger lands meanwhile', async () => {
    const {editor} = await renderSelection();
    const drag = beginSelectionDrag('move', FINGER);
    drag.moveDrag(OFFSET);

    pressPointer([280, 170], FINGER).movePointer([400, 300]);
    drag.endDrag();

    expect(editor.current_page.items).toMatchObject([{x: 150, y: 100}]);
  });

  it('pinches with a second finger', async () => {
    await renderSelection();

    pinchPage({center: [300, 150], zoomFactor: 2});

    expect(getViewport().camera.zoomPercent).toBe(200);
  });
});

describe('the pen on the selection', () => {
  it('edits a single element at a tap', async () => {
    const {editor, items} = await renderSelection([createElement('text')]);

    await tapPage([200, 150]);

    expect(editor.editing_target.element_id).toBe(items[0].id);
  });

  it('deselects several items at a tap', async () => {
    const {editor} = await renderSelection([
      createElement('shape'),
      createElement('text'),
    ]);

    await tapPage([200, 150]);

    expect(editor.selection).toBeNull();
  });

  it('drags it however slowly it moves', async () => {
    const {editor} = await renderSelection();
    const pen = pressPointer([200, 150]);

    for (const x of [203, 206, 209]) {
      pen.holdPointer(1000);
      pen.movePointer([x, 150]);
    }
    pen.liftPointer();

    expect(editor.current_page.items).toMatchObject([{x: 109}]);
  });

  it('drags all of it after resting on its timestamp', async () => {
    const {editor} = await renderSelection([
      createElement('shape'),
      createElement('timestamp'),
    ]);
    const pen = pressPointer([120, 110]);

    pen.holdPointer(LONG_PRESS_DURATION_MS);
    pen.movePointer([170, 110]);
    pen.liftPointer();

    expect(editor.current_page.items).toMatchObject([{x: 150}, {x: 150}]);
  });
});
