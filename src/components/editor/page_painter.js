import {PixelRatio} from 'react-native';
import {reaction} from 'mobx';
import {
  getIntersectionBounds,
  inflateBounds,
  intersectsBounds,
} from '../../ink/item_bounds';
import {PAGE_BOUNDS} from '../../ink/page_size';
import {getPageTop, listPageAreas} from '../../ink/viewport_geometry';
import {getBackground} from '../../rendering/backgrounds';
import {getPaint, toSkiaRect} from '../../rendering/skia_objects';
import {TileCache} from '../../rendering/tile_cache';
import {LIGHT_COLORS} from '../theme/palette';
import {drawSelectionOutline} from './outlines';
import {SharedPicture} from './shared_picture';
import {OVERSCAN} from './viewport_camera';

// Per frame. During a gesture, tiles leave most of the frame to the pointer's events.
const GESTURE_TILE_BUDGET_MS = 6;
const IDLE_TILE_BUDGET_MS = 12;
// While zooming out, tiles are redrawn smaller at this ratio, or their number would keep growing.
const MIN_TILE_SCALE_RATIO = 0.75;
// Momentum runs on the UI thread and can outrun drawing, so this many more pages show their paper.
const EXTRA_PAPER_COUNT = 2;

// Draws the canvas into the shared values {pagesPicture, livePicture, originTop}, without React.
// Both pictures are relative to originTop, because Skia's 32-bit coordinates are too coarse for
// the last pages of a long note.
export class PagePainter {
  constructor({editor, camera, services, playback, sharedFrame, emptyPicture}) {
    this.editor = editor;
    this.camera = camera;
    this.playback = playback;
    this.sharedFrame = sharedFrame;
    this.tiles = new TileCache(services, {
      onInvalidate: () => this.requestFrame(),
    });
    this.pagesPicture = new SharedPicture(
      sharedFrame.pagesPicture,
      emptyPicture,
    );
    this.livePicture = new SharedPicture(sharedFrame.livePicture, emptyPicture);
    // The gesture in progress: {page, drawLayer(canvas, scale), erasedIds?, dispose?()}.
    this.liveLayer = null;
    this.tileScale = this.getPixelScale();
    this.originTop = 0;
    this.drawnView = null;
    this.frameRequestId = null;
  }

  // Draws now and after every change. Returns a function that stops and frees all pixels.
  startPainting() {
    const {editor, camera} = this;
    const stopReaction = reaction(
      () => [
        camera.view,
        editor.selection,
        this.listDrawnPages().map(page => this.getContent(page)),
      ],
      () => this.requestFrame(),
      {fireImmediately: true},
    );
    return () => {
      stopReaction();
      cancelAnimationFrame(this.frameRequestId);
      this.frameRequestId = null;
      this.tiles.dispose();
      this.pagesPicture.clearPicture();
      this.livePicture.clearPicture();
    };
  }

  // Swaps the live layer and redraws what it covered in one tick, so nothing flickers.
  setLiveLayer(layer) {
    const previousLayer = this.liveLayer;
    this.liveLayer = layer;
    if (previousLayer || this.editor.is_selection_lifted) {
      this.drawChanges();
    }
    this.drawLiveLayer();
    previousLayer?.dispose?.();
  }

  requestFrame() {
    this.frameRequestId ??= requestAnimationFrame(() => {
      this.frameRequestId = null;
      this.drawPages();
      this.drawLiveLayer();
    });
  }

  getPixelScale() {
    return this.camera.view.scale * PixelRatio.get();
  }

  listDrawnPages() {
    return this.editor.pages.slice(
      this.camera.firstPageIndex,
      this.camera.lastPageIndex + 1,
    );
  }

  getContent(page) {
    const {editor, liveLayer, playback} = this;
    const timeMs = playback.fade_time_ms;
    const erasedIds = liveLayer?.page === page ? liveLayer.erasedIds : null;
    return {
      background: page.background,
      items: page.is_loaded ? page.items : [],
      hiddenIds: erasedIds?.size ? erasedIds : editor.hidden_item_ids,
      fade: timeMs === null ? null : {videoId: playback.video_id, timeMs},
    };
  }

  listAreas(overscan) {
    const {pages} = this.editor;
    return listPageAreas(this.camera.view, pages.length, overscan).map(
      area => ({
        ...area,
        page: pages[area.pageIndex],
        pageId: pages[area.pageIndex].id,
      }),
    );
  }

  // Hands the loaded pages and the zoom to the tiles. Returns setPage's results by page id.
  updateContents() {
    const {camera, tiles} = this;
    if (
      !camera.isMoving ||
      this.getPixelScale() < this.tileScale * MIN_TILE_SCALE_RATIO
    ) {
      this.tileScale = this.getPixelScale();
    }
    tiles.retainPages(camera.nearbyPageIds);
    return new Map(
      this.listDrawnPages()
        .filter(page => page.is_loaded)
        .map(page => [page.id, tiles.setPage(page.id, this.getContent(page))]),
    );
  }

  // Completes the visible tiles under the latest changes, and leaves the rest to later frames.
  drawChanges() {
    const changedBoundsByPage = this.updateContents();
    const changedAreas = this.listAreas(0).flatMap(({pageId, bounds}) => {
      const changedBounds = changedBoundsByPage.get(pageId);
      return changedBounds && intersectsBounds(bounds, changedBounds)
        ? [{pageId, bounds: getIntersectionBounds(bounds, changedBounds)}]
        : [];
    });
    this.tiles.updateTiles(changedAreas, this.tileScale);
    this.recordPages();
    this.requestFrame();
  }

  // Loads pages and draws tiles for one frame's budget, the visible ones first.
  drawPages() {
    const {camera} = this;
    const budgetMs =
      this.liveLayer || camera.isMoving
        ? GESTURE_TILE_BUDGET_MS
        : IDLE_TILE_BUDGET_MS;
    const deadline = performance.now() + budgetMs;
    const visibleAreas = this.listAreas(0);
    const areas = [...visibleAreas, ...this.listAreas(OVERSCAN)];
    visibleAreas.forEach(({page}) => page.loadItems(deadline));
    // Time is left only if every visible page is loaded.
    const hasTime = performance.now() < deadline;
    const drawnAreas = hasTime ? areas.filter(({page}) => page.is_loaded) : [];
    this.updateContents();
    const {drawnTileCount, isComplete} = this.tiles.updateTiles(
      drawnAreas,
      this.tileScale,
      deadline - performance.now(),
    );
    if (drawnTileCount > 0 || camera.view !== this.drawnView) {
      this.recordPages();
    }
    areas.forEach(({page}) => page.loadItems(deadline));
    if (!isComplete || drawnAreas.length < areas.length) {
      this.requestFrame();
    }
  }

  drawOnPage(canvas, pageIndex, drawContent) {
    canvas.save();
    canvas.translate(0, getPageTop(pageIndex) - this.originTop);
    drawContent();
    canvas.restore();
  }

  drawPaper(canvas) {
    const {firstPageIndex, lastPageIndex, view} = this.camera;
    const startIndex = Math.max(firstPageIndex - EXTRA_PAPER_COUNT, 0);
    const edgeRect = toSkiaRect(inflateBounds(PAGE_BOUNDS, 0.75 / view.scale));
    this.editor.pages
      .slice(startIndex, lastPageIndex + EXTRA_PAPER_COUNT + 1)
      .forEach((page, offset) =>
        this.drawOnPage(canvas, startIndex + offset, () => {
          const color = getBackground(page.background).paperColor;
          canvas.drawRect(edgeRect, getPaint({color: LIGHT_COLORS.shadow}));
          canvas.drawRect(toSkiaRect(PAGE_BOUNDS), getPaint({color}));
        }),
      );
  }

  recordPages() {
    const areas = this.listAreas(OVERSCAN).filter(({page}) => page.is_loaded);
    this.drawnView = this.camera.view;
    this.originTop = getPageTop(this.camera.firstPageIndex);
    this.sharedFrame.originTop.set(this.originTop);
    this.pagesPicture.drawPicture(canvas => {
      this.drawPaper(canvas);
      areas.forEach(({pageId, pageIndex, bounds}) =>
        this.drawOnPage(canvas, pageIndex, () =>
          this.tiles.drawPage(canvas, pageId, bounds),
        ),
      );
    });
  }

  drawLiveLayer() {
    const {editor, liveLayer} = this;
    const {scale} = this.camera.view;
    const selection = editor.is_selection_lifted ? null : editor.selection;
    if (!liveLayer && !selection) {
      this.livePicture.clearPicture();
      return;
    }
    this.livePicture.drawPicture(canvas => {
      if (selection) {
        this.drawOnPage(canvas, editor.getPageIndex(selection.page_id), () =>
          drawSelectionOutline(canvas, editor.selection_frame, scale),
        );
      }
      if (liveLayer) {
        this.drawOnPage(canvas, editor.pages.indexOf(liveLayer.page), () =>
          liveLayer.drawLayer(canvas, scale),
        );
      }
    });
  }
}
