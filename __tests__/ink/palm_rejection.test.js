import {createInput} from '../../test/input_state_machine';

const PALM_RADIUS = 120;
const FLAT_FINGER_RADIUS = 64;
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

  it('that slides with no stylus near neither draws nor scrolls', () => {
    const {pressPointer, strokes, handler} = createInput({canFingerDraw});

    const palm = pressPointer('touch', 300, 300, PALM_RADIUS);
    palm.moveTo(380, 340, PALM_RADIUS + 10);
    palm.liftPointer();

    expect(strokes).toEqual([]);
    expect(handler.moveViewport).not.toHaveBeenCalled();
  });
});

describe('the scrolling of a palm that lands as small as a finger', () => {
  function slidePalm() {
    const input = createInput();
    const palm = input.pressPointer('touch', 300, 400);
    palm.moveTo(300, 360);
    return {...input, palm};
  }

  it.each([
    ['its contact grows', ({palm}) => palm.moveTo(300, 350, PALM_RADIUS)],
    ['the system cancels it', ({palm}) => palm.liftPointer('cancel')],
    ['the stylus hovers above it', ({hoverStylus}) => hoverStylus(200, 150)],
    ['the stylus lands', ({pressPointer}) => pressPointer('pen', 100, 150)],
    [
      'the rest of the hand lands',
      ({pressPointer}) => pressPointer('touch', 400, 480, PALM_RADIUS),
    ],
  ])('is reverted when %s', (_, sendEvent) => {
    const input = slidePalm();

    sendEvent(input);

    expect(input.handler.revertViewport).toHaveBeenCalledTimes(1);
  });

  it('stays once the user has had time to see it', () => {
    const {pressPointer, handler, advanceTime} = slidePalm();
    advanceTime(1000);

    pressPointer('pen', 100, 150);

    expect(handler.revertViewport).not.toHaveBeenCalled();
  });
});

describe('a small contact', () => {
  // Writes one stroke at (500, 100) with the palm 250 points lower and offsetX to the side.
  function writeWithPalm({pressPointer, advanceTime}, offsetX) {
    const palm = pressPointer('touch', 500 + offsetX, 350);
    pressPointer('pen', 500, 100).liftPointer();
    advanceTime(1000);
    return palm;
  }

  it('beside the resting palm does not scroll', () => {
    const input = createInput();
    writeWithPalm(input, 250);

    input.pressPointer('touch', 660, 280).moveTo(700, 240);

    expect(input.handler.moveViewport).not.toHaveBeenCalled();
  });

  describe.each([
    ['right', 250],
    ['left', -250],
  ])('while a stylus hovers in the %s hand', (_, offsetX) => {
    function createHoveringInput() {
      const input = createInput();
      writeWithPalm(input, offsetX).liftPointer();
      input.hoverStylus(500, 150);
      return input;
    }

    it('does not scroll on that hand’s side', () => {
      const {pressPointer, handler} = createHoveringInput();

      pressPointer('touch', 500 + offsetX, 400).moveTo(500 + offsetX, 300);

      expect(handler.moveViewport).not.toHaveBeenCalled();
    });

    it('scrolls on the other side', () => {
      const {pressPointer, handler} = createHoveringInput();

      pressPointer('touch', 500 - offsetX, 400).moveTo(500 - offsetX, 300);

      expect(handler.moveViewport).toHaveBeenCalledTimes(1);
    });
  });
});

describe('a finger', () => {
  it('scrolls from its first movement when it lies flat', () => {
    const {pressPointer, handler} = createInput();

    pressPointer('touch', 300, 400, FLAT_FINGER_RADIUS).moveTo(300, 385);

    expect(handler.moveViewport).toHaveBeenCalledTimes(1);
  });

  it('scrolls on a touchscreen that reports one large radius for every contact', () => {
    const {pressPointer, handler} = createInput();

    pressPointer('touch', 300, 400, PALM_RADIUS).moveTo(300, 300);

    expect(handler.moveViewport).toHaveBeenCalledTimes(1);
  });

  it('scrolls under a stylus that no longer hovers', () => {
    const {pressPointer, handler, hoverStylus, advanceTime} = createInput();
    hoverStylus(300, 150);
    advanceTime(200);

    pressPointer('touch', 300, 400).moveTo(300, 300);

    expect(handler.moveViewport).toHaveBeenCalledTimes(1);
  });

  it('scrolls past a resting palm', () => {
    const {pressPointer, handler} = createInput();
    pressPointer('touch', 300, 600, PALM_RADIUS);

    pressPointer('touch', 200, 100).moveTo(200, 600);

    expect(handler.moveViewport).toHaveBeenCalledTimes(1);
  });

  it('keeps its stroke when the palm slides to where the stroke began', () => {
    const {pressPointer, strokes} = createInput({canFingerDraw: true});
    const palm = pressPointer('touch', 300, 700, PALM_RADIUS);
    const finger = pressPointer('touch', 300, 400);

    finger.moveTo(300, 200);
    palm.moveTo(300, 500);
    finger.liftPointer();

    expect(strokes).toHaveLength(1);
  });

  it.each([
    ['it flattens', ({finger}) => finger.moveTo(380, 400, PALM_RADIUS)],
    ['a stylus hovers above it', ({hoverStylus}) => hoverStylus(300, 150)],
  ])('keeps a long stroke when %s', (_, sendEvent) => {
    const input = createInput({canFingerDraw: true});
    const finger = input.pressPointer('touch', 300, 400);
    finger.moveTo(340, 400);
    input.advanceTime(1000);

    sendEvent({...input, finger});
    finger.liftPointer();

    expect(input.strokes).toHaveLength(1);
  });

  it('keeps its stroke when the palm lands', () => {
    const {pressPointer, strokes} = createInput({canFingerDraw: true});
    const finger = pressPointer('touch', 10, 10);
    finger.moveTo(40, 10);

    pressPointer('touch', 300, 300, PALM_RADIUS);
    finger.moveTo(70, 10);
    finger.liftPointer();

    expect(strokes).toEqual([PEN_STROKE]);
  });
});
