import {InputStateMachine} from '../src/ink/input_state_machine';

const FINGER_RADIUS = 20;

// Records the finished strokes as lists of [x, y, pressure].
export function createInput({canFingerDraw = false, ...overrides} = {}) {
  const strokes = [];
  let samples = [];
  let timeMs = 0;
  let pointerCount = 0;
  const handler = {
    canDraw: pointerType => pointerType !== 'touch' || canFingerDraw,
    beginDrawing: (_, sample) => (samples = [sample]),
    continueDrawing: newSamples => samples.push(...newSamples),
    finishDrawing: () =>
      strokes.push(samples.map(({x, y, pressure}) => [x, y, pressure])),
    cancelDrawing: jest.fn(),
    beginDrag: () => false,
    handleTap: jest.fn(() => false),
    handleLongPress: jest.fn(() => false),
    handleTwoFingerDoubleTap: jest.fn(),
    moveViewport: jest.fn(),
    releaseViewport: jest.fn(),
    revertViewport: jest.fn(),
    stopViewport: () => false,
    ...overrides,
  };
  const machine = new InputStateMachine(handler);

  function pressPointer(
    pointerType,
    startX,
    startY,
    startRadius = FINGER_RADIUS,
  ) {
    const pointerId = ++pointerCount;
    let position = [startX, startY];
    let contactRadius = startRadius;

    function sendEvent(phase, pressure = 0.5) {
      timeMs += 10;
      machine.handlePointerInput({
        pointerId,
        pointerType,
        phase,
        contactRadius,
        samples: [...position, pressure, timeMs],
      });
    }

    sendEvent('down');
    return {
      moveTo(x, y, radius = contactRadius) {
        contactRadius = radius;
        position = [x, y];
        sendEvent('move');
      },
      liftPointer: (phase = 'up') => sendEvent(phase, 0),
    };
  }

  function hoverStylus(x, y) {
    machine.handlePointerInput({
      pointerId: -1,
      pointerType: 'pen',
      phase: 'hover',
      contactRadius: 0,
      samples: [x, y, 0, timeMs],
    });
  }

  function advanceTime(durationMs) {
    timeMs += durationMs;
  }

  return {machine, handler, strokes, pressPointer, hoverStylus, advanceTime};
}
