import {act} from '@testing-library/react-native';
import {DOUBLE_TAP_GUARD_MS} from '../../../src/components/editor/tap_handler';
import {createStroke} from '../../../test/item_factories';
import {
  drawStroke,
  getViewport,
  pinchPage,
  tapPage,
} from '../../../test/pointer_input';
import {pressButton} from '../../../test/screens';
import {
  advanceTimers,
  hasInkAt,
  installFakeTimers,
  renderViewport,
} from '../../../test/viewport';

const LINE = [
  [100, 100],
  [300, 100],
];

function listStrokes(editor) {
  return editor.pages.flatMap(page => page.strokes);
}

beforeEach(installFakeTimers);

describe('the second tap of a double tap', () => {
  it('that opens the note leaves no dot', async () => {
    const {editor} = await renderViewport();

    await tapPage([200, 200], {pointerType: 'touch'});

    expect(listStrokes(editor)).toEqual([]);
  });

  it('that opens the note erases nothing', async () => {
    const {editor, store} = await renderViewport({items: [createStroke(LINE)]});
    act(() => store.tools.selectTool('eraser'));

    await tapPage([200, 100]);

    expect(listStrokes(editor)).toHaveLength(1);
  });

  it.each([
    ['Add page', () => {}],
    ['200%', () => getViewport().camera.zoomAtCenter(2)],
    ['Delete', store => store.elements.insertSticker('star')],
  ])('on the "%s" button leaves no dot', async (label, showButton) => {
    const {editor, store} = await renderViewport();
    act(() => showButton(store));
    advanceTimers(DOUBLE_TAP_GUARD_MS);

    await pressButton(label);
    await tapPage([200, 200]);

    expect(listStrokes(editor)).toEqual([]);
  });
});

describe('a tap with the pen leaves a dot', () => {
  it('once the note has been open for longer than a double tap', async () => {
    await renderViewport();
    advanceTimers(DOUBLE_TAP_GUARD_MS);

    await tapPage([200, 200]);

    expect(hasInkAt(200, 200)).toBe(true);
  });

  it.each([
    [
      'choosing the highlighter ends a selection',
      () => pressButton('Highlighter'),
    ],
    ['a tap ends a selection', () => tapPage([50, 50])],
  ])('right after %s', async (_, endSelection) => {
    const {editor, store} = await renderViewport();
    act(() => store.elements.insertSticker('star'));
    advanceTimers(DOUBLE_TAP_GUARD_MS);

    await endSelection();
    await tapPage([200, 200]);

    expect(listStrokes(editor)).toHaveLength(1);
  });

  it('right after a pinch', async () => {
    const {editor} = await renderViewport();
    advanceTimers(DOUBLE_TAP_GUARD_MS);

    pinchPage({center: [300, 300], zoomFactor: 2});
    await tapPage([300, 300]);

    expect(listStrokes(editor)).toHaveLength(1);
  });

  it('right after the second tap of a double tap', async () => {
    const {editor} = await renderViewport();

    await tapPage([100, 100]);
    await tapPage([200, 200]);

    expect(listStrokes(editor)).toHaveLength(1);
  });

  it('right after the first stroke', async () => {
    const {editor} = await renderViewport();

    await drawStroke(LINE);
    await tapPage([200, 200]);

    expect(listStrokes(editor)).toHaveLength(2);
  });
});
