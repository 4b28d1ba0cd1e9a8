import {yieldToEventLoop} from '../../src/rendering/time_slicing';
import {generateHandwriting} from '../../test/generated_handwriting';
import {
  createElement,
  createStoredStroke,
  createStroke,
} from '../../test/item_factories';
import {BLACK, countDifferentPixels, getPixel, WHITE} from '../../test/pixels';
import {createLine, RED} from '../../test/rendering';
import {createDrawnCache, drawFromTiles} from '../../test/tiles';

const FADED_BLACK = [204, 204, 204];
const YELLOW_PAPER = [253, 246, 211];

// The contents that add items one by one on top of the first.
function listWritingSteps(items) {
  return items.map((_, index) => ({items: items.slice(0, index + 1)}));
}

describe('undo in a TileCache', () => {
  it('restores the pixels from before 100 strokes without drawing any item', () => {
    const items = generateHandwriting({seed: 1, strokeCount: 101}).map(
      createStoredStroke,
    );
    const {cache, drawContents, clearDrawnItems, listDrawnItems} =
      createDrawnCache([items[0]]);
    const expectedBitmap = drawFromTiles(cache);
    drawContents(...listWritingSteps(items));
    clearDrawnItems();

    drawContents(...listWritingSteps(items).reverse());

    expect(listDrawnItems()).toEqual([]);
    expect(countDifferentPixels(drawFromTiles(cache), expectedBitmap, 0)).toBe(
      0,
    );
  });

  it('restores strokes that were erased in separate frames without drawing any item', () => {
    const items = [100, 102, 104].map(y => createLine(y));
    const {cache, drawContents, clearDrawnItems, listDrawnItems} =
      createDrawnCache(items);
    const expectedBitmap = drawFromTiles(cache);
    drawContents({hiddenIds: new Set([items[0].id])}, {items: [items[2]]});
    clearDrawnItems();

    drawContents({items});

    expect(listDrawnItems()).toEqual([]);
    expect(countDifferentPixels(drawFromTiles(cache), expectedBitmap, 0)).toBe(
      0,
    );
  });

  it('removes a stroke whose saved pixels were evicted', () => {
    const diagonals = Array.from({length: 70}, () =>
      createStroke([
        [0, 0],
        [250, 250],
      ]),
    );
    const {cache, drawContents} = createDrawnCache([]);
    drawContents(...listWritingSteps(diagonals));

    drawContents(...listWritingSteps(diagonals).reverse(), {items: []});

    expect(getPixel(drawFromTiles(cache), 100, 100)).toEqual(WHITE);
  });

  it('does not bring back an erased stroke when the newest one is removed', () => {
    const [older, newest] = [100, 150].map(y => createLine(y));
    const {cache, drawContents} = createDrawnCache([older]);

    drawContents({items: [older, newest]}, {items: [newest]}, {items: []});

    expect(getPixel(drawFromTiles(cache), 150, 100)).toEqual(WHITE);
  });

  it('keeps a newer stroke when an older one is removed', () => {
    const [older, newer] = [100, 101].map(y => createLine(y));
    const {cache, drawContents} = createDrawnCache([]);

    drawContents({items: [older]}, {items: [older, newer]}, {items: [newer]});

    expect(getPixel(drawFromTiles(cache), 150, 101)).toEqual(BLACK);
  });

  it('keeps a background that was chosen after the undone stroke', () => {
    const items = [createLine(105)];
    const {cache, drawContents} = createDrawnCache([]);

    drawContents(
      {items},
      {items, background: 'yellowGrid'},
      {items: [], background: 'yellowGrid'},
    );

    expect(getPixel(drawFromTiles(cache), 150, 105)).toEqual(YELLOW_PAPER);
  });

  it('fades a stroke that is restored after review mode began', () => {
    const items = [createLine(100, {video_id: 'a', video_time_ms: 5000})];
    const fade = {videoId: 'a', timeMs: 0};
    const {cache, drawContents} = createDrawnCache(items);

    drawContents({items: []}, {items: [], fade}, {items, fade});

    expect(getPixel(drawFromTiles(cache), 150, 100)).toEqual(FADED_BLACK);
  });

  it('shows an image that was deleted while its file loaded', async () => {
    const items = [createElement('image')];
    const {cache, drawContents} = createDrawnCache(items);
    drawContents({items: []});
    await yieldToEventLoop();

    drawContents({items});

    expect(getPixel(drawFromTiles(cache), 200, 120)).toEqual(RED);
  });
});
