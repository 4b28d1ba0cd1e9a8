import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {LONG_PRESS_DURATION_MS} from '../../src/ink/input_state_machine';
import {NEUTRAL_PRESSURE} from '../../src/ink/stroke_points';

const ERASER_BUTTON_MASK = 32;
const PHASES = {
  pointerdown: 'down',
  pointermove: 'move',
  pointerup: 'up',
  pointercancel: 'cancel',
};

// The wheel acts as two fingers this far from the cursor. A wide pair does not zoom as it scrolls.
const SCROLL_FINGER_OFFSET = 5000;
const ZOOM_FINGER_OFFSET = 100;
const WHEEL_IDLE_MS = 150;
const ZOOM_PER_WHEEL_PIXEL = 0.004;

function getLocalPoint(element, {clientX, clientY}) {
  const {left, top} = element.getBoundingClientRect();
  return {x: clientX - left, y: clientY - top};
}

function listenToPointers(element, emitInput, signal) {
  const pointerTypes = new Map();

  function handlePointerEvent(event) {
    const {pointerId} = event;
    const phase = PHASES[event.type];
    if (phase === 'down') {
      element.setPointerCapture(pointerId);
      pointerTypes.set(
        pointerId,
        event.buttons & ERASER_BUTTON_MASK ? 'eraser' : event.pointerType,
      );
    }
    const pointerType = pointerTypes.get(pointerId);
    if (!pointerType) {
      return;
    }
    const coalescedEvents = event.getCoalescedEvents?.() ?? [];
    const samples = (
      coalescedEvents.length > 0 ? coalescedEvents : [event]
    ).flatMap(sample => {
      const {x, y} = getLocalPoint(element, sample);
      return [
        x,
        y,
        pointerType === 'pen' ? sample.pressure : NEUTRAL_PRESSURE,
        sample.timeStamp,
      ];
    });
    if (phase === 'up' || phase === 'cancel') {
      pointerTypes.delete(pointerId);
    }
    const contactRadius = Math.max(event.width, event.height) / 2;
    emitInput({pointerId, pointerType, phase, contactRadius, samples});
  }

  function handleHover(event) {
    if (event.pointerType === 'pen' && event.buttons === 0) {
      const {x, y} = getLocalPoint(element, event);
      emitInput({
        pointerId: -1,
        pointerType: 'pen',
        phase: 'hover',
        contactRadius: 0,
        samples: [x, y, 0, event.timeStamp],
      });
    }
  }

  Object.keys(PHASES).forEach(type =>
    element.addEventListener(type, handlePointerEvent, {signal}),
  );
  element.addEventListener('pointermove', handleHover, {signal});
}

// The wheel scrolls. With Ctrl, which is also how a trackpad reports a pinch, it zooms.
function listenToWheel(element, emitInput, signal) {
  let fingers = null;
  let idleTimer;

  function emitFingers(phase, timeMs = performance.now()) {
    [-1, 1].forEach(side =>
      emitInput({
        pointerId: `wheel${side}`,
        pointerType: 'touch',
        phase,
        contactRadius: 0,
        samples: [
          fingers.x + side * fingers.offset,
          fingers.y,
          NEUTRAL_PRESSURE,
          timeMs,
        ],
      }),
    );
  }

  function liftFingers() {
    emitFingers('up');
    fingers = null;
  }

  function handleWheel(event) {
    event.preventDefault();
    if (!fingers) {
      fingers = {
        ...getLocalPoint(element, event),
        offset: event.ctrlKey ? ZOOM_FINGER_OFFSET : SCROLL_FINGER_OFFSET,
      };
      // Backdated, so that a short scroll is not a two-finger tap.
      emitFingers('down', performance.now() - LONG_PRESS_DURATION_MS);
    }
    if (event.ctrlKey) {
      fingers.offset *= Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    } else {
      fingers.x -= event.deltaX;
      fingers.y -= event.deltaY;
    }
    emitFingers('move');
    clearTimeout(idleTimer);
    idleTimer = setTimeout(liftFingers, WHEEL_IDLE_MS);
  }

  element.addEventListener('wheel', handleWheel, {signal, passive: false});
}

export function BrowserPointerInput({style, onPointerInput}) {
  const elementRef = useRef(null);
  const emitInput = useEffectEvent(onPointerInput);

  useEffect(() => {
    const element = elementRef.current;
    const controller = new AbortController();
    Object.assign(element.style, {
      touchAction: 'none',
      userSelect: 'none',
      cursor: 'crosshair',
    });
    listenToPointers(element, emitInput, controller.signal);
    listenToWheel(element, emitInput, controller.signal);
    return () => controller.abort();
  }, []);

  return <View ref={elementRef} testID="pointer-input" style={style} />;
}
