import {getPageRenderer} from '../src/rendering/page_renderer';
import {TileCache} from '../src/rendering/tile_cache';
import {drawBitmap} from './pixels';
import {createRenderingServices} from './rendering';

// Four tiles at scale 1.
export const TILED_BOUNDS = {x: 0, y: 0, w: 300, h: 300};
export const TILED_AREAS = [{pageId: 'page', bounds: TILED_BOUNDS}];

// Returns a TileCache that has drawn items on the page "page". options go to its constructor.
export function createDrawnCache(items, options) {
  const services = createRenderingServices();
  const cache = new TileCache(services, options);

  function setContent(content) {
    return cache.setPage('page', {background: 'plain', items, ...content});
  }

  function drawContents(...contents) {
    contents.forEach(content => {
      setContent(content);
      cache.updateTiles(TILED_AREAS, 1);
    });
  }

  drawContents({items});
  const drawItems = jest.spyOn(getPageRenderer(services), 'drawItems');
  return {
    cache,
    setContent,
    drawContents,
    listDrawnItems: () => drawItems.mock.calls.flatMap(call => call[1]),
    clearDrawnItems: () => drawItems.mockClear(),
  };
}

export function drawFromTiles(cache, scale = 1) {
  return drawBitmap(canvas => cache.drawPage(canvas, 'page', TILED_BOUNDS), {
    bounds: TILED_BOUNDS,
    scale,
  });
}
