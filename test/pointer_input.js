import {act, fireEvent, screen} from '@testing-library/react-native';
import {getSelectionLayout} from '../src/components/editor/selection_layout';
import {getCenter} from '../src/ink/item_transforms';
import {toPagePoint, toScreenPoint} from '../src/ink/viewport_geometry';

// These act on the mounted PageViewport. A point is [x, y, pressure?] in page points.

const SAMPLE_INTERVAL_MS = 8;
const GESTURE_INTERVAL_MS = 1000;

let pointerCount = 0;
let timeMs = 0;

// Returns {camera, painter, input, transformer, taps}.
export function getViewport() {
  return screen.UNSAFE_root.findAll(node => node.props.viewport?.camera)[0]
    .props.viewport;
}

// Puts a pointer down and returns {movePointer(...points), holdPointer(durationMs),
// liftPointer(phase?, delayMs?)}. Holding needs fake timers, and delayMs is the time until the next
// pointer event. The path is fixed to the screen as view shows it, even if the page scrolls.
export function pressPointer(
  point,
  {
    pointerType = 'pen',
    contactRadius = 0,
    pageIndex = 0,
    view = getViewport().camera.view,
  } = {},
) {
  const pointerId = ++pointerCount;
  let lastPoint = point;

  function sendPoints(phase, points) {
    const samples = points.flatMap(([x, y, pressure = 0.5]) => {
      const screenPoint = toScreenPoint(view, pageIndex, {x, y});
      timeMs += SAMPLE_INTERVAL_MS;
      return [screenPoint.x, screenPoint.y, pressure, timeMs];
    });
    lastPoint = points.at(-1);
    const inputView = screen.getByTestId('pointer-input', {
      includeHiddenElements: true,
    });
    fireEvent(inputView, 'pointerInput', {
      pointerId,
      pointerType,
      phase,
      contactRadius,
      samples,
    });
  }

  sendPoints('down', [point]);
  return {
    movePointer: (...points) => sendPoints('move', points),
    holdPointer(durationMs) {
      timeMs += durationMs;
      act(() => jest.advanceTimersByTime(durationMs));
    },
    liftPointer(phase = 'up', delayMs = GESTURE_INTERVAL_MS) {
      sendPoints(phase, [lastPoint]);
      timeMs += delayMs;
    },
  };
}

// Drags through points with the active tool. options are pressPointer's.
export async function drawStroke([firstPoint, ...otherPoints], options) {
  await screen.findByTestId('pointer-input', {includeHiddenElements: true});
  const pointer = pressPointer(firstPoint, options);
  otherPoints.forEach(point => pointer.movePointer(point));
  pointer.liftPointer();
  await act(async () => {});
}

export function tapPage(point, options) {
  return drawStroke([point], options);
}

export function tapWithTwoFingers() {
  [400, 460]
    .map(x => pressPointer([x, 400], {pointerType: 'touch'}))
    .forEach(finger => finger.liftPointer('up', 0));
}

export function drawRectangle({x, y, w, h}, options) {
  return drawStroke(
    [
      [x, y],
      [x + w, y],
      [x + w, y + h],
      [x, y + h],
      [x, y],
    ],
    options,
  );
}

// Spreads two fingers around center by zoomFactor while moving them down by dy.
export function pinchPage({center: [x, y], zoomFactor, dy = 0}) {
  const offsets = [-100, 100];
  const fingers = offsets.map(offset =>
    pressPointer([x + offset, y], {pointerType: 'touch'}),
  );
  fingers.forEach((finger, index) =>
    finger.movePointer([x + offsets[index] * zoomFactor, y + dy]),
  );
  fingers.forEach(finger => finger.liftPointer());
}

// Puts a pointer on the selection or its handle and returns {moveDrag(offset), endDrag(phase?)}. mode
// is 'move', 'resize' or 'rotate', offset is {dx, dy} in page points from the start, and options are
// pressPointer's.
export function beginSelectionDrag(mode, options) {
  const {editor, view} = getViewport().camera;
  const bounds = getSelectionLayout(editor, view)[mode];
  const {x, y} = toPagePoint(view, 0, getCenter(bounds));
  const pointer = pressPointer([x, y], options);
  return {
    moveDrag: ({dx, dy}) => pointer.movePointer([x + dx, y + dy]),
    endDrag: pointer.liftPointer,
  };
}

export async function dragSelection(mode, offset, options) {
  const drag = beginSelectionDrag(mode, options);
  drag.moveDrag(offset);
  drag.endDrag();
  await act(async () => {});
}
