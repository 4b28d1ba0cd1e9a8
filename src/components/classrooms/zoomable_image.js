import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useLayoutSize} from '../hooks/use_layout_size';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

// A transform is {scale, x, y}, with the offset measured from the centre of the view.
function limitOffset({scale, x, y}, {width, height}) {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

// Keeps the part of the image under point in position.
function zoomAtPoint(transform, requestedScale, point, size) {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const pointX = point.x - size.width / 2;
  const pointY = point.y - size.height / 2;
  return limitOffset(
    {
      scale,
      x: pointX + (transform.x - pointX) * ratio,
      y: pointY + (transform.y - pointY) * ratio,
    },
    size,
  );
}

export function ZoomableImage({uri, label}) {
  const [{width, height}, handleLayout] = useLayoutSize();
  const size = {width, height};
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    const scale = transform.value.scale * scaleChange;
    transform.value = zoomAtPoint(
      transform.value,
      scale,
      {x: focalX, y: focalY},
      size,
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = transform.value;
      transform.value = limitOffset(
        {scale, x: x + changeX, y: y + changeY},
        size,
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(point => {
      const scale = transform.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.value = withTiming(
        zoomAtPoint(transform.value, scale, point, size),
      );
    });

  const imageStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.value;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.frame}>
        <Animated.Image
          source={{uri}}
          resizeMode="contain"
          resizeMethod="scale"
          style={[styles.image, imageStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {width: '100%', height: '100%'},
});
