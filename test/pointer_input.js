import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {toScreenPoint} from '../src/ink/viewport_geometry';

// These act on the mounted PageViewport. A point is [x, y, pressure?] in page points.

const SAMPLE_INTERVAL_MS = 8;
const GESTURE_INTERVAL_MS = 1000;

let pointerCount = 0;
let timeMs = 0;

// Returns {camera, painter, input}.
export function getViewport() {
  return screen.UNSAFE_root.findAll(node => node.props.viewport?.camera)[0]
    .props.viewport;
}

// Puts a pointer down and returns {movePointer(...points), liftPointer(phase?)}.
export function pressPointer(point, {pointerType = 'pen', pageIndex = 0} = {}) {
  const {camera} = getViewport();
  const pointerId = ++pointerCount;
  // A pointer's path is fixed to the screen, even if it scrolls the page.
  const {view} = camera;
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
      samples,
    });
  }

  sendPoints('down', [point]);
  return {
    movePointer: (...points) => sendPoints('move', points),
    liftPointer(phase = 'up') {
      sendPoints(phase, [lastPoint]);
      timeMs += GESTURE_INTERVAL_MS;
    },
  };
}

// Drags through points with the active tool. options is {pointerType, pageIndex}.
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

// mode is 'move', 'resize' or 'rotate', and dx and dy are in page points.
export async function dragSelection(mode, {dx, dy}) {
  const {scale} = getViewport().camera.view;
  const endPoint = {absoluteX: dx * scale, absoluteY: dy * scale};
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`selection-${mode}`), [
      {state: State.BEGAN, absoluteX: 0, absoluteY: 0},
      {state: State.ACTIVE, absoluteX: 0, absoluteY: 0},
      {state: State.ACTIVE, ...endPoint},
      {state: State.END, ...endPoint},
    ]),
  );
}
