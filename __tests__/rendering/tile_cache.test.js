import {recordPicture} from '../../src/rendering/skia_objects';
import {BATCH_ITEM_COUNT} from '../../src/rendering/tile_draft';
import {yieldToEventLoop} from '../../src/rendering/time_slicing';
import {createElement, createStroke} from '../../test/item_factories';
import {
  BLACK,
  countDifferentPixels,
  drawBitmap,
  getPixel,
  WHITE,
} from '../../test/pixels';
import {
  createLine,
  drawPageBitmap,
  HIGHLIGHTER,
  RED,
} from '../../test/rendering';
import {
  createDrawnCache,
  drawFromTiles,
  TILED_AREAS,
  TILED_BOUNDS,
} from '../../test/tiles';

function createDenseLines() {
  return Array.from({length: 100}, (_, index) => createLine(100 + index));
}

describe('TileCache', () => {
  it('draws nothing again for unchanged content', () => {
    const line = createLine(100);
    const {cache, setContent} = createDrawnCache([line]);

    setContent({items: [line]});

    expect(cache.updateTiles(TILED_AREAS, 1)).toEqual({
      drawnTileCount: 0,
      isComplete: true,
    });
  });

  it('draws a stroke added on top without redrawing the strokes under it', () => {
    const items = [createLine(100), createLine(101)];
    const {cache, setContent, listDrawnItems} = createDrawnCache([items[0]]);

    setContent({items});
    cache.updateTiles(TILED_AREAS, 1);

    expect(listDrawnItems()).toEqual([items[1]]);
  });

  it('redraws only the neighbours of an erased stroke', () => {
    const [erased, neighbour, distant] = [100, 102, 150].map(y =>
      createLine(y),
    );
    const {cache, setContent, listDrawnItems} = createDrawnCache([
      erased,
      neighbour,
      distant,
    ]);

    setContent({items: [neighbour, distant]});
    cache.updateTiles(TILED_AREAS, 1);

    expect(listDrawnItems()).toEqual([neighbour]);
  });

  it('leaves no seam around an erased stroke at a fractional scale', () => {
    const scale = 1.37;
    const items = [createLine(185, HIGHLIGHTER), createStroke([[150, 186]])];
    const {cache, setContent} = createDrawnCache(items);
    cache.updateTiles(TILED_AREAS, scale);

    setContent({items: [items[0]]});
    cache.updateTiles(TILED_AREAS, scale);

    const expectedBitmap = drawPageBitmap(
      {items: [items[0]]},
      {bounds: TILED_BOUNDS, scale},
    );
    expect(
      countDifferentPixels(drawFromTiles(cache, scale), expectedBitmap, 20),
    ).toBe(0);
  });

  it('redraws at a review tick only if the tick passes the time of an item', () => {
    const {cache, setContent} = createDrawnCache([
      createLine(100, {video_id: 'a', video_time_ms: 5000}),
    ]);

    const drawnTileCounts = [1000, 2000, 6000, 7000].map(timeMs => {
      setContent({fade: {videoId: 'a', timeMs}});
      return cache.updateTiles(TILED_AREAS, 1).drawnTileCount;
    });

    expect(drawnTileCounts).toEqual([1, 0, 1, 0]);
  });

  it('shows a paste of hundreds of strokes', () => {
    const {cache, drawContents} = createDrawnCache([]);

    drawContents({items: Array.from({length: 300}, () => createLine(100))});

    expect(getPixel(drawFromTiles(cache), 150, 100)).toEqual(BLACK);
  });

  it('does not redraw a stroke that lies between hundreds of faded strokes', () => {
    const fadedItems = Array.from({length: 300}, (_, index) =>
      createLine(index % 2 ? 20 : 280, {video_id: 'a', video_time_ms: 5000}),
    );
    const middleLine = createLine(150);
    const {drawContents, listDrawnItems} = createDrawnCache([
      ...fadedItems,
      middleLine,
    ]);

    drawContents({fade: {videoId: 'a', timeMs: 0}});

    expect(listDrawnItems()).toHaveLength(fadedItems.length);
  });

  it('shows a stroke that is added between two large changes of one frame', () => {
    const pastedItems = Array.from({length: 300}, () => createLine(100));
    const line = createLine(200);
    const {cache, setContent, drawContents} = createDrawnCache([]);

    setContent({items: pastedItems});
    setContent({items: [...pastedItems, line]});
    drawContents({items: [line]});

    const bitmap = drawFromTiles(cache);
    expect([100, 200].map(y => getPixel(bitmap, 150, y))).toEqual([
      WHITE,
      BLACK,
    ]);
  });

  it('spreads the drawing of tiles over calls when the time budget is spent', () => {
    const {cache, setContent} = createDrawnCache([]);
    setContent({background: 'lined'});

    const completions = [1, 2, 3, 4].map(
      () => cache.updateTiles(TILED_AREAS, 1, 0).isComplete,
    );

    expect(completions).toEqual([false, false, false, true]);
  });

  it('spreads the drawing of one dense tile over calls', () => {
    const {cache, setContent, listDrawnItems} = createDrawnCache([]);
    setContent({items: createDenseLines()});

    cache.updateTiles(TILED_AREAS, 1, 0);

    expect(listDrawnItems()).toHaveLength(BATCH_ITEM_COUNT);
  });

  it('shows the previous image of a dense tile until its redraw is complete', () => {
    const {cache, setContent} = createDrawnCache(createDenseLines());
    const expectedBitmap = drawFromTiles(cache);
    setContent({background: 'yellowGrid'});

    cache.updateTiles(TILED_AREAS, 1, 0);

    expect(countDifferentPixels(drawFromTiles(cache), expectedBitmap, 0)).toBe(
      0,
    );
  });

  it('applies an erasure that happens while a dense tile is redrawn', () => {
    const items = [createLine(20), ...createDenseLines()];
    const {cache, setContent, drawContents} = createDrawnCache([]);
    setContent({items});
    cache.updateTiles(TILED_AREAS, 1, 0);

    drawContents({items: items.slice(1)});

    const bitmap = drawFromTiles(cache);
    expect([20, 100, 199].map(y => getPixel(bitmap, 150, y))).toEqual([
      WHITE,
      BLACK,
      BLACK,
    ]);
  });

  it('draws a new stroke on all its tiles even when the time budget is spent', () => {
    const {cache, setContent} = createDrawnCache([]);

    setContent({
      items: [
        createStroke([
          [10, 10],
          [290, 290],
        ]),
      ],
    });

    expect(cache.updateTiles(TILED_AREAS, 1, 0)).toEqual({
      drawnTileCount: 4,
      isComplete: true,
    });
  });

  it('shows the tiles of the previous zoom until the sharp ones are drawn', () => {
    const {cache} = createDrawnCache([createLine(200)]);

    cache.updateTiles(TILED_AREAS, 4, 0);

    expect(getPixel(drawFromTiles(cache), 150, 200)).toEqual(BLACK);
  });

  it('shows old and new ink during a zoom after updating only the bounds of a change', () => {
    const items = [createLine(20), createLine(200)];
    const {cache, setContent} = createDrawnCache([items[0]]);
    cache.updateTiles([], 4);

    const bounds = setContent({items});
    cache.updateTiles([{pageId: 'page', bounds}], 4);

    const bitmap = drawFromTiles(cache);
    expect([20, 200].map(y => getPixel(bitmap, 150, y))).toEqual([
      BLACK,
      BLACK,
    ]);
  });

  it('does not show an erased stroke again on returning to an earlier zoom', () => {
    const {cache, setContent} = createDrawnCache([
      createLine(100),
      createLine(280),
    ]);
    cache.updateTiles(TILED_AREAS, 2);
    setContent({items: []});
    cache.updateTiles(TILED_AREAS, 2);

    cache.updateTiles(TILED_AREAS, 1, 0);

    expect(getPixel(drawFromTiles(cache), 150, 280)).toEqual(WHITE);
  });

  it('evicts the least recently used tiles beyond maxTileCount', () => {
    const {cache} = createDrawnCache([], {maxTileCount: 4});

    cache.updateTiles(
      [{pageId: 'page', bounds: {x: 0, y: 800, w: 10, h: 10}}],
      1,
    );

    expect(cache.updateTiles(TILED_AREAS, 1).drawnTileCount).toBe(1);
  });

  it('keeps the tiles of a view beyond maxTileCount while a part of it is updated', () => {
    const {cache} = createDrawnCache([], {maxTileCount: 2});

    cache.updateTiles(
      [{pageId: 'page', bounds: {x: 0, y: 0, w: 10, h: 10}}],
      1,
    );

    expect(cache.updateTiles(TILED_AREAS, 1).drawnTileCount).toBe(0);
  });

  it('replaces the placeholder once an image file has loaded', async () => {
    const onInvalidate = jest.fn();
    const {cache} = createDrawnCache([createElement('image')], {onInvalidate});

    await yieldToEventLoop();
    cache.updateTiles(TILED_AREAS, 1);

    expect(onInvalidate).toHaveBeenCalledTimes(1);
    expect(getPixel(drawFromTiles(cache), 200, 120)).toEqual(RED);
  });

  it('leaves a recorded frame intact when it is disposed', () => {
    const {cache} = createDrawnCache([createLine(100)]);
    const picture = recordPicture(canvas =>
      cache.drawPage(canvas, 'page', TILED_BOUNDS),
    );

    cache.dispose();

    const bitmap = drawBitmap(canvas => canvas.drawPicture(picture), {
      bounds: TILED_BOUNDS,
    });
    expect(getPixel(bitmap, 150, 100)).toEqual(BLACK);
  });
});
