import {useCallback, useLayoutEffect, useState} from 'react';
import {reaction} from 'mobx';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {FrameRecorder} from '../../rendering/frame_recorder';
import {useServices, useStore} from '../hooks/store_context';
import {connectCamera} from './camera_reactions';
import {PageInputHandler} from './page_input_handler';
import {PagePainter} from './page_painter';
import {ViewportCamera} from './viewport_camera';

function createEmptyPicture() {
  return new FrameRecorder().recordFrame(() => {});
}

// Returns the {camera, painter, input} of one editor, which must not change while mounted.
export function useViewport(editor, {width, height}) {
  const {tools, playback, device} = useStore();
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
    });
    const input = new PageInputHandler({
      editor,
      camera,
      painter,
      tools,
      playback,
    });
    return {camera, painter, input};
  });

  useLayoutEffect(() => {
    const {camera, painter, input} = viewport;
    const disposers = [
      ...connectCamera(editor, camera),
      reaction(
        () => [device.app_state, editor.scroll_request],
        () => input.interruptGesture(),
      ),
      reaction(
        () => playback.is_review_mode,
        () => input.dismissFocus(),
      ),
      painter.startPainting(),
    ];
    return () => {
      input.interruptGesture();
      camera.stopMomentum();
      disposers.forEach(dispose => dispose());
    };
  }, [viewport, editor, device, playback]);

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
