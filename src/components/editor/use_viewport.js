import {useCallback, useLayoutEffect, useState} from 'react';
import {comparer, reaction} from 'mobx';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {recordPicture} from '../../rendering/skia_objects';
import {useServices, useStore} from '../hooks/store_context';
import {connectCamera} from './camera_reactions';
import {PageInputHandler} from './page_input_handler';
import {PagePainter} from './page_painter';
import {SelectionTransformer} from './selection_transformer';
import {ViewportCamera} from './viewport_camera';

function createEmptyPicture() {
  return recordPicture(() => {});
}

// Ends a stroke or a drag that cannot continue. Returns disposers, the first of which ends it too.
function connectGestures({camera, input, transformer}, editor, store) {
  const {device, feedback, playback} = store;

  function interruptGestures() {
    input.interruptGesture();
    transformer.removeDrag();
  }

  return [
    interruptGestures,
    reaction(
      () => [device.app_state, editor.scroll_request, editor.pages],
      interruptGestures,
    ),
    // When the page moves under a pointer, as in a rotation, the next sample would draw a stray line.
    // The camera is moving only when a drag itself scrolls it.
    reaction(
      () => [camera.view.scale, camera.view.left, camera.view.top],
      () =>
        (input.gesture || transformer.mode) &&
        !camera.isMoving &&
        interruptGestures(),
      {equals: comparer.shallow},
    ),
    reaction(
      () => editor.is_selection_lifted,
      isLifted => !isLifted && transformer.removeDrag(),
    ),
    reaction(
      () => playback.is_review_mode,
      () => input.dismissFocus(),
    ),
    // Opening the note, "Add page", the zoom button, deleting a selection and closing a sheet each
    // leave the page where their control was.
    reaction(
      () => [
        editor.scroll_request,
        camera.zoomPercent > 100,
        editor.selection !== null,
        feedback.open_sheet_count,
      ],
      () => input.startDoubleTapGuard(),
      {equals: comparer.shallow, fireImmediately: true},
    ),
    () => input.stopDoubleTapGuard(),
  ];
}

// Returns the {camera, painter, input, transformer} of one editor, which must not change while mounted.
export function useViewport(editor, {width, height}) {
  const store = useStore();
  const services = useServices();
  const [emptyPicture] = useState(createEmptyPicture);
  const left = useSharedValue(0);
  const top = useSharedValue(0);
  const scale = useSharedValue(1);
  const sharedFrame = {
    pagesPicture: useSharedValue(emptyPicture),
    livePicture: useSharedValue(emptyPicture),
    originTop: useSharedValue(0),
  };

  const [viewport] = useState(() => {
    const {tools, playback, settings} = store;
    const camera = new ViewportCamera(
      editor,
      {left, top, scale},
      {width, height},
    );
    const painter = new PagePainter({
      editor,
      camera,
      services,
      playback,
      sharedFrame,
      emptyPicture,
    });
    const input = new PageInputHandler({
      editor,
      camera,
      painter,
      tools,
      playback,
      settings,
    });
    const transformer = new SelectionTransformer({
      editor,
      camera,
      painter,
      services,
    });
    return {camera, painter, input, transformer};
  });

  useLayoutEffect(() => {
    const {camera, painter} = viewport;
    const disposers = [
      ...connectCamera(editor, camera),
      ...connectGestures(viewport, editor, store),
      () => camera.stopMomentum(),
      painter.startPainting(),
    ];
    return () => disposers.forEach(dispose => dispose());
  }, [viewport, editor, store]);

  useLayoutEffect(() => {
    viewport.camera.resizeView({width, height});
  }, [viewport, width, height]);

  const followMomentum = useCallback(
    position => viewport.camera.followMomentum(position),
    [viewport],
  );
  useAnimatedReaction(
    () => ({left: left.get(), top: top.get()}),
    position => scheduleOnRN(followMomentum, position),
  );

  return viewport;
}
