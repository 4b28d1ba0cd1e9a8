import {yieldToEventLoop} from '../../src/rendering/time_slicing';
import {generateHandwriting} from '../../test/generated_handwriting';
import {
  createElement,
  createStoredStroke,
  createStroke,
} from '../../test/item_factories';
import {BLACK, countDifferentPixels, getPixel, WHITE} from '../../test/pixels';
import {createLine, RED} from '../../test/rendering';
import {createDrawnCache, drawFromTiles, TILED_AREAS} from '../../test/tiles';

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

  it('removes strokes that were written before a zoom without drawing any item', () => {
    const items = [100, 101, 102].map(y => createLine(y));
    const expectedCache = createDrawnCache([items[0]]).cache;
    expectedCache.updateTiles(TILED_AREAS, 2);
    const {cache, setContent, drawContents, clearDrawnItems, listDrawnItems} =
      createDrawnCache([items[0]]);
    drawContents(...listWritingSteps(items));
    cache.updateTiles(TILED_AREAS, 2);
    clearDrawnItems();

    setContent({items: [items[0]]});
    cache.updateTiles(TILED_AREAS, 2);

    expect(listDrawnItems()).toEqual([]);
    expect(
      countDifferentPixels(
        drawFromTiles(cache, 2),
        drawFromTiles(expectedCache, 2),
        0,
      ),
    ).toBe(0);
  });

  it('keeps a background that was chosen while the tiles of a zoom were drawn', () => {
    const items = [105, 110, 115].map(y => createLine(y));
    const {cache, setContent, drawContents} = createDrawnCache([]);
    drawContents(...listWritingSteps(items));
    // The first call searches a tile's items, and the second begins to draw them.
    cache.updateTiles(TILED_AREAS, 2, 0);
    cache.updateTiles(TILED_AREAS, 2, 0);
    setContent({items, background: 'yellowGrid'});
    cache.updateTiles(TILED_AREAS, 2);

    setContent({items: items.slice(0, 2), background: 'yellowGrid'});
    cache.updateTiles(TILED_AREAS, 2);

    expect(getPixel(drawFromTiles(cache), 110, 115)).toEqual(YELLOW_PAPER);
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
