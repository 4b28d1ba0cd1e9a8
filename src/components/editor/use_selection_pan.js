import {useEffect, useRef} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useServices} from '../hooks/store_context';
import {createSelectionDrag} from './selection_drag';

// In screen points. Gesture Handler's default is too coarse for nudging a word.
const MIN_DRAG_DISTANCE = 3;

function endDrag(dragRef, editor, painter) {
  if (dragRef.current) {
    dragRef.current = null;
    editor.setSelectionLifted(false);
    painter.setLiveLayer(null);
  }
}

// Returns the pan gesture that drags the selection in mode, from the page point `start`.
export function useSelectionPan({mode, editor, viewport, start}) {
  const services = useServices();
  const dragRef = useRef(null);
  const downPointRef = useRef(null);
  const {camera, painter, input} = viewport;

  // The event's translation starts at activation, so the selection would lag behind the pointer.
  function handleBegin({absoluteX, absoluteY}) {
    downPointRef.current = {x: absoluteX, y: absoluteY};
  }

  function updateDrag({absoluteX, absoluteY}) {
    const {scale} = camera.view;
    const end = {
      x: start.x + (absoluteX - downPointRef.current.x) / scale,
      y: start.y + (absoluteY - downPointRef.current.y) / scale,
    };
    dragRef.current.updateDrag({start, end});
  }

  function handleStart(event) {
    // A palm that lands on the selection must not take over from the pen.
    if (input.gesture || editor.is_selection_lifted || !editor.selection) {
      return;
    }
    input.interruptGesture();
    dragRef.current = createSelectionDrag(
      mode,
      editor,
      services,
      painter.getPixelScale(),
    );
    updateDrag(event);
    editor.setSelectionLifted(true);
    painter.setLiveLayer(dragRef.current);
  }

  function handleUpdate(event) {
    if (dragRef.current) {
      updateDrag(event);
      painter.drawLiveLayer();
    }
  }

  function handleEnd(event, isSuccessful) {
    if (dragRef.current && isSuccessful && editor.is_selection_lifted) {
      updateDrag(event);
      editor.transformSelection(dragRef.current.getResultItems());
    }
    endDrag(dragRef, editor, painter);
  }

  // Undo can remove the selection, and this gesture with it, in the middle of a drag.
  useEffect(() => () => endDrag(dragRef, editor, painter), [editor, painter]);

  return Gesture.Pan()
    .withTestId(`selection-${mode}`)
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(handleBegin)
    .onStart(handleStart)
    .onUpdate(handleUpdate)
    .onEnd(handleEnd);
}
