import {clampValue} from '../utils/numbers';
import {getIntersectionBounds, inflateBounds} from './item_bounds';
import {PAGE_BOUNDS, PAGE_HEIGHT, PAGE_WIDTH} from './page_size';

// Note coordinates are page points from the first page's top left corner, with pages stacked
// vertically. A view is {width, height, scale, left, top}: its size in screen points, screen points
// per page point, and its top left corner in note coordinates.

export const MAX_ZOOM = 5;
const PAGE_GAP = 18;
export const PAGE_PITCH = PAGE_HEIGHT + PAGE_GAP;

// In screen points.
export const FOOTER_HEIGHT = 88;
const NARROW_WIDTH = 500;

function getMargin(width) {
  return width < NARROW_WIDTH ? 6 : 16;
}

export function getFitScale(width) {
  return Math.max(width - 2 * getMargin(width), 1) / PAGE_WIDTH;
}

export function getPageTop(pageIndex) {
  return pageIndex * PAGE_PITCH;
}

// The index of the page nearest to the screen coordinate y.
export function findPageIndex(view, y, pageCount) {
  const noteY = view.top + y / view.scale + PAGE_GAP / 2;
  return clampValue(Math.floor(noteY / PAGE_PITCH), 0, pageCount - 1);
}

export function toPagePoint({scale, left, top}, pageIndex, {x, y}) {
  return {x: left + x / scale, y: top + y / scale - getPageTop(pageIndex)};
}

export function toScreenPoint({scale, left, top}, pageIndex, {x, y}) {
  return {x: (x - left) * scale, y: (y + getPageTop(pageIndex) - top) * scale};
}

// Returns the [min, max] of the view's left and of its top.
export function getScrollRanges({width, height, scale}, pageCount) {
  const margin = getMargin(width) / scale;
  const noteHeight = getPageTop(pageCount - 1) + PAGE_HEIGHT;
  const maxLeft = PAGE_WIDTH + margin - width / scale;
  const maxTop = noteHeight + (FOOTER_HEIGHT - height) / scale;
  return {
    left: [-margin, Math.max(maxLeft, -margin)],
    top: [-margin, Math.max(maxTop, -margin)],
  };
}

export function clampView(view, pageCount) {
  const ranges = getScrollRanges(view, pageCount);
  return {
    ...view,
    left: clampValue(view.left, ...ranges.left),
    top: clampValue(view.top, ...ranges.top),
  };
}

// Returns the view at scale in which the content at the screen point `from` is at `to`.
export function moveView(view, from, to, scale) {
  return {
    ...view,
    scale,
    left: view.left + from.x / view.scale - to.x / scale,
    top: view.top + from.y / view.scale - to.y / scale,
  };
}

// Returns the view after the shortest scroll that shows bounds (in note coordinates), or their top
// left part if they do not fit.
export function revealBounds(view, {x, y, w, h}) {
  return {
    ...view,
    left: Math.min(Math.max(view.left, x + w - view.width / view.scale), x),
    top: Math.min(Math.max(view.top, y + h - view.height / view.scale), y),
  };
}

// Returns {pageIndex, bounds} for each page's part within overscan screen points of the view.
export function listPageAreas(view, pageCount, overscan = 0) {
  const {width, height, scale} = view;
  const firstIndex = findPageIndex(view, -overscan, pageCount);
  const lastIndex = findPageIndex(view, height + overscan, pageCount);
  const areas = [];
  for (let pageIndex = firstIndex; pageIndex <= lastIndex; pageIndex++) {
    const corner = toPagePoint(view, pageIndex, {x: 0, y: 0});
    const viewBounds = {...corner, w: width / scale, h: height / scale};
    const bounds = getIntersectionBounds(
      inflateBounds(viewBounds, overscan / scale),
      PAGE_BOUNDS,
    );
    if (bounds.w > 0 && bounds.h > 0) {
      areas.push({pageIndex, bounds});
    }
  }
  return areas;
}
