import {useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';

// In screen points. Gesture Handler's default is too coarse for nudging a word.
const MIN_DRAG_DISTANCE = 3;

// Returns the pan gesture that drags the selection in mode. origin is the top left corner of the
// gesture's view, in screen points.
export function useSelectionPan({mode, editor, viewport, origin}) {
  const {input, transformer} = viewport;
  const downEventRef = useRef(null);
  // Includes the movement before activation, which the event's translation leaves out. The absolute
  // position is no substitute, because it jumps when the hand lands as a second pointer.
  const translationOriginRef = useRef(null);

  function getPointer({translationX, translationY}) {
    const {x, y} = translationOriginRef.current;
    return {x: x + translationX, y: y + translationY};
  }

  function handleBegin(event) {
    downEventRef.current = event;
  }

  function handleStart(event) {
    // A palm that lands on the selection must not take over from the pen.
    if (input.gesture || transformer.mode || !editor.selection) {
      return;
    }
    const {x, y, absoluteX, absoluteY} = downEventRef.current;
    const start = {x: origin.x + x, y: origin.y + y};
    translationOriginRef.current = {
      x: start.x + event.absoluteX - absoluteX - event.translationX,
      y: start.y + event.absoluteY - absoluteY - event.translationY,
    };
    input.interruptGesture();
    transformer.beginDrag(mode, start, getPointer(event));
  }

  function handleUpdate(event) {
    if (transformer.mode === mode) {
      transformer.continueDrag(getPointer(event));
    }
  }

  function handleEnd(event, isSuccessful) {
    if (transformer.mode !== mode) {
      return;
    }
    if (isSuccessful) {
      transformer.finishDrag(getPointer(event));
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
