import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createZigzagPoints,
  failFileWrites,
  fillDatabase,
  freeDatabaseSpace,
} from '../../../test/editor';
import {createElement, createStroke} from '../../../test/item_factories';
import {countDifferentPixels} from '../../../test/pixels';
import {
  drawStroke,
  getViewport,
  pressPointer,
  tapPage,
  tapWithTwoFingers,
} from '../../../test/pointer_input';
import {pressButton} from '../../../test/screens';
import {
  captureCanvas,
  hasInkAt,
  layoutViewport,
  renderViewport,
  VIEWPORT_SIZE,
  waitForPainting,
} from '../../../test/viewport';

const LINE = [
  [100, 100],
  [300, 100],
];
const CHIP_BOX = {x: 100, y: 84, w: 80, h: 32};

describe('writing', () => {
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

  it('lands where the pen aimed after the palm slid the page', async () => {
    const {editor, store} = await renderViewport();
    store.tools.recordStylusUse();
    const {camera} = getViewport();
    const expectedView = camera.view;
    pressPointer([300, 400], {pointerType: 'touch'}).movePointer([300, 350]);

    await drawStroke(LINE, {view: expectedView});

    expect(camera.view).toEqual(expectedView);
    expect(editor.last_pen_position).toMatchObject({x: 300, y: 100});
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

  it('saves the stroke in progress when the note closes', async () => {
    const {repositories, pageId} = await renderViewport();
    pressPointer([100, 100]).movePointer([300, 100]);

    await pressButton('Back');

    expect(repositories.items.listItems(pageId)).toHaveLength(1);
  });

  it('ends the stroke in progress at a rotation, with no stray line', async () => {
    const {editor} = await renderViewport();
    const pen = pressPointer([100, 100]);
    pen.movePointer([300, 100]);

    layoutViewport({width: 400, height: 700});
    pen.movePointer([310, 100]);
    pen.liftPointer();

    expect(editor.last_pen_position).toMatchObject({x: 300, y: 100});
  });

  it('continues the stroke when only the viewport’s height changes', async () => {
    const {editor} = await renderViewport();
    act(() => getViewport().camera.zoomAtCenter(1.234));
    const pen = pressPointer([100, 100]);

    layoutViewport({...VIEWPORT_SIZE, height: 700});
    pen.movePointer([310, 100]);
    pen.liftPointer();

    expect(editor.last_pen_position).toMatchObject({x: 310, y: 100});
  });

  it('continues a stroke at the end of the note when the viewport gets shorter', async () => {
    const {editor, pageId} = await renderViewport();
    act(() => editor.scrollToPage(pageId, 1080));
    const pen = pressPointer([100, 900]);

    layoutViewport({...VIEWPORT_SIZE, height: 550});
    pen.movePointer([310, 900]);
    pen.liftPointer();

    expect(editor.last_pen_position).toMatchObject({x: 310, y: 900});
  });

  it('keeps the stroke in progress when the previous one is undone', async () => {
    const {editor} = await renderViewport();
    await drawStroke(LINE);
    const pen = pressPointer([100, 300]);
    pen.movePointer([300, 300]);

    act(() => editor.undoEdit());
    pen.liftPointer();

    expect([hasInkAt(200, 100), hasInkAt(200, 300)]).toEqual([false, true]);
  });

  it('is undone by a double tap with two fingers', async () => {
    const {editor} = await renderViewport();
    await drawStroke(LINE);

    tapWithTwoFingers();
    tapWithTwoFingers();

    expect(editor.current_page.strokes).toEqual([]);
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
