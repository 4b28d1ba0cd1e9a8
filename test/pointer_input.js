import {DeviceEventEmitter} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {toScreenPoint} from '../src/ink/viewport_geometry';

// These act on the mounted PageViewport. A point is [x, y, pressure?] in page points.

const SAMPLE_INTERVAL_MS = 8;
const GESTURE_INTERVAL_MS = 1000;
// Relative to the dragged view: the centre of a handle.
const PAN_DOWN_POINT = {x: 22, y: 22};

let pointerCount = 0;
let timeMs = 0;

// Returns {camera, painter, input, transformer}.
export function getViewport() {
  return screen.UNSAFE_root.findAll(node => node.props.viewport?.camera)[0]
    .props.viewport;
}

// Puts a pointer down and returns {movePointer(...points), holdPointer(durationMs),
// liftPointer(phase?, delayMs?)}. Holding needs fake timers, and delayMs is the time until the next
// pointer event. The path is fixed to the screen as view shows it, even if the page scrolls.
export function pressPointer(
  point,
  {pointerType = 'pen', pageIndex = 0, view = getViewport().camera.view} = {},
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

function createPanPosition(x, y) {
  return {
    ...PAN_DOWN_POINT,
    absoluteX: x,
    absoluteY: y,
    translationX: x,
    translationY: y,
  };
}

// Starts dragging the selection and returns {moveDrag(offset, overrides?), endDrag(state?)}. mode is
// 'move', 'resize' or 'rotate', and offset is {dx, dy} in page points from the start.
export function beginSelectionDrag(mode) {
  const {scale} = getViewport().camera.view;
  const {handlerTag} = getByGestureTestId(`selection-${mode}`);
  let position = createPanPosition(0, 0);

  function emitEvent(eventName, states) {
    act(() =>
      DeviceEventEmitter.emit(eventName, {handlerTag, ...position, ...states}),
    );
  }

  function changeState(oldState, state) {
    emitEvent('onGestureHandlerStateChange', {oldState, state});
  }

  changeState(State.UNDETERMINED, State.BEGAN);
  changeState(State.BEGAN, State.ACTIVE);
  return {
    moveDrag({dx, dy}, overrides) {
      position = {...createPanPosition(dx * scale, dy * scale), ...overrides};
      emitEvent('onGestureHandlerEvent', {state: State.ACTIVE});
    },
    endDrag: (state = State.END) => changeState(State.ACTIVE, state),
  };
}

export async function dragSelection(mode, offset) {
  const drag = beginSelectionDrag(mode);
  drag.moveDrag(offset);
  drag.endDrag();
  await act(async () => {});
}
