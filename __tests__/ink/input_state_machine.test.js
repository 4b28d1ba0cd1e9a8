import {InputStateMachine} from '../../src/ink/input_state_machine';

// Records the finished strokes as lists of [x, y, pressure].
function createInput({canFingerDraw = false, ...overrides} = {}) {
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
    handleTap: jest.fn(() => false),
    handleLongPress: jest.fn(() => false),
    handleTwoFingerDoubleTap: jest.fn(),
    moveViewport: jest.fn(),
    releaseViewport: jest.fn(),
    stopViewport: () => false,
    ...overrides,
  };
  const machine = new InputStateMachine(handler);

  function pressPointer(pointerType, startX, startY) {
    const pointerId = ++pointerCount;
    let position = [startX, startY];

    function sendEvent(phase, pressure = 0.5) {
      timeMs += 10;
      machine.handlePointerInput({
        pointerId,
        pointerType,
        phase,
        samples: [...position, pressure, timeMs],
      });
    }

    sendEvent('down');
    return {
      moveTo(x, y) {
        position = [x, y];
        sendEvent('move');
      },
      liftPointer: (phase = 'up') => sendEvent(phase, 0),
    };
  }

  function advanceTime(durationMs) {
    timeMs += durationMs;
  }

  return {machine, handler, strokes, pressPointer, advanceTime};
}

const PEN_STROKE = [
  [10, 10, 0.5],
  [40, 10, 0.5],
  [70, 10, 0.5],
  [70, 10, 0.5],
];

describe.each([false, true])('a palm, with canFingerDraw %s', canFingerDraw => {
  it('that lands before the stylus leaves one unbroken stroke and no scrolling', () => {
    const {pressPointer, strokes, handler} = createInput({canFingerDraw});

    const palm = pressPointer('touch', 300, 300);
    const pen = pressPointer('pen', 10, 10);
    pen.moveTo(40, 10);
    palm.moveTo(380, 340);
    pen.moveTo(70, 10);
    pen.liftPointer();
    palm.moveTo(200, 400);
    palm.liftPointer();

    expect(strokes).toEqual([PEN_STROKE]);
    expect(handler.moveViewport).not.toHaveBeenCalled();
  });

  it('that lands and lifts during a stroke leaves it unbroken, with no scrolling', () => {
    const {pressPointer, strokes, handler} = createInput({canFingerDraw});

    const pen = pressPointer('pen', 10, 10);
    pen.moveTo(40, 10);
    const palm = pressPointer('touch', 300, 300);
    palm.moveTo(380, 340);
    palm.liftPointer();
    pen.moveTo(70, 10);
    pen.liftPointer();

    expect(strokes).toEqual([PEN_STROKE]);
    expect(handler.moveViewport).not.toHaveBeenCalled();
  });

  it('that lands just after the stylus lifts is ignored', () => {
    const {pressPointer, strokes, handler} = createInput({canFingerDraw});
    pressPointer('pen', 10, 10).liftPointer();

    const palm = pressPointer('touch', 300, 300);
    palm.moveTo(380, 340);
    palm.liftPointer();

    expect(strokes).toHaveLength(1);
    expect(handler.moveViewport).not.toHaveBeenCalled();
  });

  it('that rests leaves no dot when the gesture is interrupted', () => {
    const {pressPointer, strokes, machine} = createInput({canFingerDraw});
    pressPointer('touch', 300, 300);

    machine.interruptGesture();

    expect(strokes).toEqual([]);
  });

  it('that rests and lifts is neither ink nor a tap', () => {
    const {pressPointer, strokes, handler, advanceTime} = createInput({
      canFingerDraw,
    });

    const palm = pressPointer('touch', 300, 300);
    advanceTime(2000);
    palm.liftPointer();

    expect(strokes).toEqual([]);
    expect(handler.handleTap).not.toHaveBeenCalled();
  });
});

describe('a stylus', () => {
  it('leaves a dot with its pressure at a tap', () => {
    const {pressPointer, strokes} = createInput();

    pressPointer('pen', 10, 10).liftPointer();

    expect(strokes).toEqual([
      [
        [10, 10, 0.5],
        [10, 10, 0.5],
      ],
    ]);
  });

  it('leaves no ink at a tap that the handler uses', () => {
    const {pressPointer, strokes} = createInput({handleTap: () => true});

    pressPointer('pen', 10, 10).liftPointer();

    expect(strokes).toEqual([]);
  });

  it('leaves no ink after a long press that the handler uses', () => {
    const {pressPointer, strokes, machine} = createInput({
      handleLongPress: () => true,
    });

    const pen = pressPointer('pen', 10, 10);
    machine.handleLongPressTimeout();
    pen.liftPointer();

    expect(strokes).toEqual([]);
  });

  it('keeps a stroke that the system cancels', () => {
    const {pressPointer, strokes} = createInput();

    const pen = pressPointer('pen', 10, 10);
    pen.moveTo(40, 10);
    pen.liftPointer('cancel');

    expect(strokes).toHaveLength(1);
  });

  it('ends a finger’s scrolling without momentum', () => {
    const {pressPointer, handler} = createInput();
    pressPointer('touch', 300, 300).moveTo(300, 200);

    pressPointer('pen', 10, 10);

    expect(handler.releaseViewport).toHaveBeenCalledWith({x: 0, y: 0});
  });
});

describe('a finger that draws', () => {
  it('starts a pinch and leaves no ink when a second finger lands', () => {
    const {pressPointer, strokes, handler} = createInput({canFingerDraw: true});
    const firstFinger = pressPointer('touch', 50, 100);
    firstFinger.moveTo(100, 100);

    const secondFinger = pressPointer('touch', 200, 100);
    secondFinger.moveTo(300, 100);
    secondFinger.liftPointer();
    firstFinger.liftPointer();

    expect(strokes).toEqual([]);
    expect(handler.moveViewport).toHaveBeenCalledWith({
      from: {x: 150, y: 100},
      to: {x: 200, y: 100},
      zoomFactor: 2,
    });
  });

  it('leaves no ink when the system cancels it as a palm', () => {
    const {pressPointer, strokes} = createInput({canFingerDraw: true});

    const finger = pressPointer('touch', 50, 100);
    finger.moveTo(100, 100);
    finger.liftPointer('cancel');

    expect(strokes).toEqual([]);
  });

  it('leaves no dot when it only stops the momentum', () => {
    const {pressPointer, strokes} = createInput({
      canFingerDraw: true,
      stopViewport: () => true,
    });

    pressPointer('touch', 50, 100).liftPointer();

    expect(strokes).toEqual([]);
  });
});

describe('a finger that scrolls', () => {
  it('releases with its velocity', () => {
    const {pressPointer, handler} = createInput();

    const finger = pressPointer('touch', 100, 300);
    finger.moveTo(100, 260);
    finger.liftPointer();

    expect(handler.releaseViewport).toHaveBeenCalledWith({x: 0, y: -2000});
  });

  it('has no velocity after a pause', () => {
    const {pressPointer, handler, advanceTime} = createInput();

    const finger = pressPointer('touch', 100, 300);
    finger.moveTo(100, 260);
    advanceTime(300);
    finger.liftPointer();

    expect(handler.releaseViewport).toHaveBeenCalledWith({x: 0, y: 0});
  });

  it('does not scroll while it drifts as slowly as a resting palm', () => {
    const {pressPointer, handler, advanceTime} = createInput();

    const palm = pressPointer('touch', 300, 300);
    for (let x = 301; x < 340; x++) {
      advanceTime(100);
      palm.moveTo(x, 300);
    }

    expect(handler.moveViewport).not.toHaveBeenCalled();
  });

  it('does not pinch with a palm that has been resting', () => {
    const {pressPointer, handler, advanceTime} = createInput();
    pressPointer('touch', 600, 600);
    advanceTime(2000);

    pressPointer('touch', 100, 300).moveTo(100, 200);

    expect(handler.moveViewport).toHaveBeenCalledWith({
      from: {x: 100, y: 300},
      to: {x: 100, y: 200},
      zoomFactor: 1,
    });
  });
});

describe('two touches with two fingers', () => {
  it.each([
    ['quick taps', 1, {}],
    ['slow taps', 0, {intervalMs: 600}],
    ['swipes', 0, {distance: 50}],
    ['contacts that the system cancels', 0, {phase: 'cancel'}],
  ])('that are %s make %i double tap', (_, expectedCount, options) => {
    const {intervalMs = 100, distance = 0, phase} = options;
    const {pressPointer, handler, advanceTime} = createInput();

    for (let index = 0; index < 2; index++) {
      const fingers = [100, 160].map(x => pressPointer('touch', x, 100));
      fingers[0].moveTo(100, 100 + distance);
      fingers.forEach(finger => finger.liftPointer(phase));
      advanceTime(intervalMs);
    }

    expect(handler.handleTwoFingerDoubleTap).toHaveBeenCalledTimes(
      expectedCount,
    );
  });
});
