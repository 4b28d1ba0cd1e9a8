import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createZigzagPoints,
  failFileWrites,
  fillDatabase,
  freeDatabaseSpace,
} from '../../../test/editor';
import {createElement, createStroke} from '../../../test/item_factories';
import {countDarkPixels, countDifferentPixels} from '../../../test/pixels';
import {
  dragSelection,
  drawRectangle,
  drawStroke,
  getViewport,
  pressPointer,
  tapPage,
} from '../../../test/pointer_input';
import {pressButton, pressControl} from '../../../test/screens';
import {
  captureCanvas,
  renderViewport,
  waitForPainting,
} from '../../../test/viewport';
import {measureElementHeight} from '../../../src/rendering/element_layout';

const LINE = [
  [100, 100],
  [300, 100],
];
const CHIP_BOX = {x: 100, y: 84, w: 80, h: 32};

function hasInkAt(x, y) {
  return countDarkPixels(captureCanvas(), {x: x - 2, y: y - 2, w: 4, h: 4}) > 0;
}

describe('writing', () => {
  it('leaves a dot at a tap with the pen', async () => {
    await renderViewport();

    await tapPage([200, 200]);

    expect(hasInkAt(200, 200)).toBe(true);
  });

  it('shows the same pixels just before and just after pen-up', async () => {
    await renderViewport();
    await waitForPainting();
    const pen = pressPointer([100, 100, 0.3]);
    pen.movePointer([150, 130, 0.6], [200, 100, 0.8], [250, 140, 0.4]);
    const liveBitmap = captureCanvas();

    pen.liftPointer();

    expect(hasInkAt(200, 100)).toBe(true);
    expect(countDifferentPixels(liveBitmap, captureCanvas(), 64)).toBe(0);
  });

  it('draws with a finger only until a stylus has been used', async () => {
    const {editor} = await renderViewport();

    await drawStroke(LINE, {pointerType: 'touch'});
    await drawStroke(LINE, {pointerType: 'pen'});
    await drawStroke(LINE, {pointerType: 'touch'});

    expect(editor.current_page.strokes).toHaveLength(2);
  });

  it('erases with the eraser end while the pen is selected, visibly before it lifts', async () => {
    const {editor} = await renderViewport({items: [createStroke(LINE)]});

    const eraser = pressPointer([150, 50], {pointerType: 'eraser'});
    eraser.movePointer([150, 150]);
    await waitForPainting();
    expect(hasInkAt(250, 100)).toBe(false);
    eraser.liftPointer();

    expect(editor.current_page.items).toEqual([]);
  });

  it('saves the stroke in progress when the app goes to the background', async () => {
    const {services, repositories, pageId} = await renderViewport();
    pressPointer([100, 100]).movePointer([300, 100]);

    await act(async () => services.lifecycle.setState('background'));

    expect(repositories.items.listItems(pageId)).toHaveLength(1);
  });

  it('does not redraw the page while the pen moves', async () => {
    await renderViewport({items: [createStroke(LINE)]});
    await waitForPainting();
    const {pagesPicture} = getViewport().painter.sharedFrame;
    const expectedPicture = pagesPicture.get();

    pressPointer([100, 50]).movePointer([200, 200], [300, 50]);
    await waitForPainting();

    expect(pagesPicture.get()).toBe(expectedPicture);
  });
});

describe('a chip on the page', () => {
  it('plays at a tap with the pen, which leaves no ink', async () => {
    const {editor, store} = await renderViewport({
      items: [createElement('timestamp', CHIP_BOX)],
    });

    await tapPage([120, 100]);

    expect(store.playback.video_id).toBe('lecture0001');
    expect(editor.current_page.strokes).toEqual([]);
  });

  it('lets a stroke start on it', async () => {
    const {editor, store} = await renderViewport({
      items: [createElement('timestamp', CHIP_BOX)],
    });

    await drawStroke([
      [120, 100],
      [300, 100],
    ]);

    expect(store.playback.video_id).toBeNull();
    expect(editor.current_page.strokes).toHaveLength(1);
  });

  it('is selected by a long press', async () => {
    await renderViewport({items: [createElement('timestamp', CHIP_BOX)]});

    pressPointer([120, 100]);

    expect(await screen.findByLabelText('1 item selected')).toBeOnTheScreen();
  });
});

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

    await pressButton('Change color');
    await pressControl('radio', 'Red');

    expect(editor.current_page.items[0].color).toBe('#D32F2F');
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

describe('a stroke that cannot be saved', () => {
  async function drawUnsavedStroke() {
    const app = await renderViewport();
    fillDatabase(app.services);
    const pen = pressPointer([100, 100]);
    pen.movePointer([300, 100], ...createZigzagPoints());
    pen.liftPointer();
    return app;
  }

  it('stays on screen under a warning until a retry succeeds', async () => {
    const {services} = await drawUnsavedStroke();
    await screen.findByText(/kept in a recovery copy/);
    expect(hasInkAt(200, 100)).toBe(true);

    freeDatabaseSpace(services);
    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText(/Couldn’t save/)).toBeNull());
  });

  it('is reported before leaving if the recovery copy fails too', async () => {
    const {services} = await drawUnsavedStroke();
    failFileWrites(services);

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
