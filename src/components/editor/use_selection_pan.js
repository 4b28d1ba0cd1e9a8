import {useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';

// In screen points. Gesture Handler's default is too coarse for nudging a word.
const MIN_DRAG_DISTANCE = 3;

// Returns the pan gesture that drags the selection in mode, from the page point `start`.
export function useSelectionPan({mode, editor, viewport, start}) {
  const {camera, input, transformer} = viewport;
  const downPointRef = useRef(null);
  // The movement before activation, which the event's translation leaves out. The absolute position
  // is no substitute, because it jumps when the hand lands on the selection as a second pointer.
  const offsetRef = useRef(null);

  function getDrag({translationX, translationY}) {
    const {scale} = camera.view;
    const end = {
      x: start.x + (offsetRef.current.x + translationX) / scale,
      y: start.y + (offsetRef.current.y + translationY) / scale,
    };
    return {start, end};
  }

  function handleBegin({absoluteX, absoluteY}) {
    downPointRef.current = {x: absoluteX, y: absoluteY};
  }

  function handleStart(event) {
    // A palm that lands on the selection must not take over from the pen.
    if (input.gesture || transformer.mode || !editor.selection) {
      return;
    }
    offsetRef.current = {
      x: event.absoluteX - event.translationX - downPointRef.current.x,
      y: event.absoluteY - event.translationY - downPointRef.current.y,
    };
    input.interruptGesture();
    transformer.beginDrag(mode, getDrag(event));
  }

  function handleUpdate(event) {
    if (transformer.mode === mode) {
      transformer.continueDrag(getDrag(event));
    }
  }

  function handleEnd(event, isSuccessful) {
    if (transformer.mode !== mode) {
      return;
    }
    if (isSuccessful) {
      transformer.finishDrag(getDrag(event));
    } else {
      transformer.removeDrag();
    }
  }

  return Gesture.Pan()
    .withTestId(`selection-${mode}`)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(handleBegin)
    .onStart(handleStart)
    .onUpdate(handleUpdate)
    .onEnd(handleEnd);
}
