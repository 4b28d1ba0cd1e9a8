import {createInput} from '../../test/input_state_machine';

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
    const {pressPointer, handler, advanceTime} = createInput();
    pressPointer('touch', 300, 300).moveTo(300, 200);
    advanceTime(1000);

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
