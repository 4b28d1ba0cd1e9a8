import {intersectsEraserSegment} from '../intersections';
import {getItemBounds, inflateBounds, intersectsBounds} from '../item_bounds';
import {getDistance} from '../pointer_track';

// In screen points, so that zooming in erases more precisely.
const ERASER_RADIUS = 7;
// The whole page is searched again only after the eraser has moved this many page points.
const SEARCH_DISTANCE = 60;

// Removes every stroke that the eraser touches, as one edit.
export class EraserGesture {
  // scale is in screen points per page point.
  constructor(page, scale) {
    this.toolName = 'eraser';
    this.page = page;
    this.radius = ERASER_RADIUS / scale;
    this.point = null;
    // Replaced whenever it grows, because the tile cache compares it by identity.
    this.erasedIds = new Set();
    this.searchCenter = null;
    this.nearbyStrokes = [];
  }

  addPoint(point) {
    const start = this.point ?? point;
    this.point = point;
    if (
      !this.searchCenter ||
      getDistance(this.searchCenter, point) > SEARCH_DISTANCE
    ) {
      this.findNearbyStrokes(
        point,
        Math.max(getDistance(start, point), SEARCH_DISTANCE),
      );
    }
    const touchedIds = this.nearbyStrokes
      .filter(
        stroke =>
          !this.erasedIds.has(stroke.id) &&
          intersectsEraserSegment(stroke, start, point, this.radius),
      )
      .map(stroke => stroke.id);
    if (touchedIds.length > 0) {
      this.erasedIds = new Set([...this.erasedIds, ...touchedIds]);
    }
  }

  findNearbyStrokes(center, distance) {
    const bounds = inflateBounds(
      {...center, w: 0, h: 0},
      distance + this.radius,
    );
    this.searchCenter = center;
    this.nearbyStrokes = this.page.items.filter(
      item =>
        item.kind === 'stroke' && intersectsBounds(getItemBounds(item), bounds),
    );
  }

  commitGesture(editor) {
    editor.removeItems(this.page.id, [...this.erasedIds]);
  }
}
