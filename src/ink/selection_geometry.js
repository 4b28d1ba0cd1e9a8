import {clampValue} from '../utils/numbers';
import {getItemBounds, inflateBounds, toElementPoint} from './item_bounds';
import {
  clampOffsetToPage,
  createPointMapper,
  getCenter,
  getItemsBounds,
  IDENTITY_TRANSFORM,
  transformBox,
} from './item_transforms';
import {PAGE_HEIGHT, PAGE_WIDTH} from './page_size';

// A frame is the box {x, y, w, h, rotation} around a selection. A drag is {start, end}, both page points.

const MIN_FRAME_LENGTH = 20;
const MIN_TEXT_COLUMN_WIDTH = 48;
const SNAP_ANGLE = 45;
const SNAP_TOLERANCE = 4;
const FREELY_RESIZABLE_KINDS = ['text', 'sticky', 'table', 'shape'];
// The space between a selection and its outline, in screen points.
const OUTLINE_PADDING = 6;

export function getSingleElement(items) {
  return items.length === 1 && items[0].kind !== 'stroke' ? items[0] : null;
}

// A single element's frame turns with it.
export function getSelectionFrame(items) {
  const {
    x,
    y,
    w,
    h,
    rotation = 0,
  } = getSingleElement(items) ?? getItemsBounds(items);
  return {x, y, w, h, rotation};
}

// scale is in screen points per page point.
export function getOutlineFrame(frame, scale) {
  return {...frame, ...inflateBounds(frame, OUTLINE_PADDING / scale)};
}

// Clockwise from the top left corner.
export function getFrameCorners(frame) {
  const {x, y, w, h, rotation} = frame;
  const mapPoint = createPointMapper({origin: getCenter(frame), rotation});
  return [
    mapPoint(x, y),
    mapPoint(x + w, y),
    mapPoint(x + w, y + h),
    mapPoint(x, y + h),
  ];
}

// Other selections keep their proportions.
export function isFreelyResizable(items) {
  return FREELY_RESIZABLE_KINDS.includes(getSingleElement(items)?.kind);
}

function keepTransformOnPage(frame, transform) {
  const bounds = getItemBounds(transformBox(frame, transform));
  return {
    ...IDENTITY_TRANSFORM,
    ...transform,
    ...clampOffsetToPage(bounds, {dx: 0, dy: 0}),
  };
}

// The frame's size after its bottom right corner follows the drag.
function getDraggedSize(frame, drag) {
  const start = toElementPoint(frame, drag.start);
  const end = toElementPoint(frame, drag.end);
  return {w: frame.w + end.x - start.x, h: frame.h + end.y - start.y};
}

// The drag that has the effect of step, which is {dx, dy}, {scale} or {rotation}.
export function createStepDrag(frame, step) {
  const [topLeft, , start] = getFrameCorners(frame);
  const origin = step.scale ? topLeft : getCenter(frame);
  return {start, end: createPointMapper({...step, origin})(start.x, start.y)};
}

export function computeMoveTransform(frame, {start, end}) {
  const offset = {dx: end.x - start.x, dy: end.y - start.y};
  return {
    ...IDENTITY_TRANSFORM,
    ...clampOffsetToPage(getItemBounds(frame), offset),
  };
}

export function computeScaleTransform(frame, drag) {
  const {w, h} = getDraggedSize(frame, drag);
  const bounds = getItemBounds(frame);
  const minScale = MIN_FRAME_LENGTH / Math.max(frame.w, frame.h);
  const maxScale = Math.min(PAGE_WIDTH / bounds.w, PAGE_HEIGHT / bounds.h);
  // Projects the dragged corner onto the frame's diagonal.
  const scale = (w * frame.w + h * frame.h) / (frame.w ** 2 + frame.h ** 2);
  return keepTransformOnPage(frame, {
    origin: getFrameCorners(frame)[0],
    scale: clampValue(scale, Math.min(minScale, 1), Math.max(maxScale, 1)),
  });
}

function getAngle(origin, {x, y}) {
  return (Math.atan2(y - origin.y, x - origin.x) * 180) / Math.PI;
}

export function computeRotateTransform(frame, {start, end}) {
  const origin = getCenter(frame);
  const angle =
    frame.rotation + getAngle(origin, end) - getAngle(origin, start);
  const snappedAngle = Math.round(angle / SNAP_ANGLE) * SNAP_ANGLE;
  const isSnapped = Math.abs(angle - snappedAngle) <= SNAP_TOLERANCE;
  return keepTransformOnPage(frame, {
    origin,
    rotation: (isSnapped ? snappedAngle : angle) - frame.rotation,
  });
}

function getMinWidth({kind, payload}) {
  return kind === 'shape'
    ? MIN_FRAME_LENGTH
    : MIN_TEXT_COLUMN_WIDTH * (payload.cols ?? 1);
}

export function isLineShape(type) {
  return type === 'line' || type === 'arrow';
}

// The {w, h} of a freely resizable element after the drag. Lines and arrows change only in length.
export function computeElementSize(element, drag) {
  const {w, h} = getDraggedSize(element, drag);
  return {
    w: clampValue(w, getMinWidth(element), PAGE_WIDTH),
    h: isLineShape(element.payload.type)
      ? element.h
      : clampValue(h, MIN_FRAME_LENGTH, PAGE_HEIGHT),
  };
}

// Keeps the element's top left corner fixed, whatever its rotation.
export function resizeElement(element, {w, h}) {
  const resizedElement = {...element, w, h};
  const [expectedCorner] = getFrameCorners(element);
  const [corner] = getFrameCorners(resizedElement);
  return {
    ...resizedElement,
    x: element.x + expectedCorner.x - corner.x,
    y: element.y + expectedCorner.y - corner.y,
  };
}
