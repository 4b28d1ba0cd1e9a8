import {countDarkPixels} from '../../test/pixels';
import {drawStroke} from '../../test/pointer_input';
import {pressButton} from '../../test/screens';
import {
  captureCanvas,
  renderViewport,
  waitForPainting,
} from '../../test/viewport';

const STROKE_YS = [100, 200, 300];

describe('5. Undo and redo', () => {
  it('shows 2 of 3 strokes after undoing twice and redoing once', async () => {
    await renderViewport();
    for (const y of STROKE_YS) {
      await drawStroke([
        [100, y],
        [300, y],
      ]);
    }

    await pressButton('Undo');
    await pressButton('Undo');
    await pressButton('Redo');

    await waitForPainting();
    const bitmap = captureCanvas();
    const visibleYs = STROKE_YS.filter(
      y => countDarkPixels(bitmap, {x: 200, y: y - 2, w: 4, h: 4}) > 0,
    );
    expect(visibleYs).toEqual([100, 200]);
  });
});
