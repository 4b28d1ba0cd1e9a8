import {intersectsLassoPolygon} from '../intersections';
import {getItemBounds, getUnionBounds, intersectsBounds} from '../item_bounds';
import {listItemIds} from '../item_list';
import {getDistance} from '../pointer_track';

// In screen points.
const MIN_VERTEX_DISTANCE = 3;

// Selects the items whose bounds overlap the area that the lasso encloses.
export class LassoGesture {
  // scale is in screen points per page point.
  constructor(page, scale) {
    this.toolName = 'lasso';
    this.page = page;
    this.minVertexDistance = MIN_VERTEX_DISTANCE / scale;
    this.points = [];
  }

  addPoint(point) {
    const lastPoint = this.points.at(-1);
    if (!lastPoint || getDistance(lastPoint, point) >= this.minVertexDistance) {
      this.points.push(point);
    }
  }

  commitGesture(editor) {
    const lassoBounds = getUnionBounds(
      this.points.map(point => ({...point, w: 0, h: 0})),
    );
    const items = this.page.items.filter(item => {
      const bounds = getItemBounds(item);
      return (
        intersectsBounds(bounds, lassoBounds) &&
        intersectsLassoPolygon(bounds, this.points)
      );
    });
    editor.selectItems(this.page.id, listItemIds(items));
  }
}
