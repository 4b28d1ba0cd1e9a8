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
import {TapHandler} from './tap_handler';
import {ViewportCamera} from './viewport_camera';

function createEmptyPicture() {
  return recordPicture(() => {});
}

// Ends a stroke or a drag that cannot continue. Returns disposers, the first of which ends it too.
function connectGestures({camera, input, transformer, taps}, editor, store) {
  const {device, playback} = store;

  function interruptGesture() {
    input.interruptGesture();
  }

  return [
    interruptGesture,
    reaction(
      () => [device.app_state, editor.scroll_request, editor.pages],
      interruptGesture,
    ),
    // When the page moves under a pointer, as in a rotation, the next sample would draw a stray line.
    // The camera is moving only when a drag itself scrolls it.
    reaction(
      () => [camera.view.scale, camera.view.left, camera.view.top],
      () =>
        (input.gesture || transformer.mode) &&
        !camera.isMoving &&
        interruptGesture(),
      {equals: comparer.shallow},
    ),
    reaction(
      () => editor.is_selection_lifted,
      isLifted => !isLifted && transformer.removeDrag(),
    ),
    reaction(
      () => playback.is_review_mode,
      () => taps.dismissFocus(),
    ),
  ];
}

// Returns the {camera, painter, input, transformer, taps} of one editor, which must not change while
// mounted.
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
    const transformer = new SelectionTransformer({
      editor,
      camera,
      painter,
      services,
    });
    const taps = new TapHandler({editor, camera, tools, playback});
    const input = new PageInputHandler({
      editor,
      camera,
      painter,
      transformer,
      taps,
      tools,
      playback,
      settings,
    });
    return {camera, painter, input, transformer, taps};
  });

  useLayoutEffect(() => {
    const {camera, painter, taps} = viewport;
    // The note opens under the pointer that tapped its row.
    taps.startDoubleTapGuard();
    const disposers = [
      ...connectCamera(editor, camera),
      ...connectGestures(viewport, editor, store),
      () => camera.stopMomentum(),
      () => taps.stopDoubleTapGuard(),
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
