import {memo} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import {Canvas, Group, Picture} from '@shopify/react-native-skia';
import {useDerivedValue} from 'react-native-reanimated';

// One canvas holds both pictures, so that the live highlighter multiplies with the page under it.
export const PageCanvas = memo(function PageCanvas({camera, painter}) {
  const {left, top, scale} = camera.sharedView;
  const {pagesPicture, livePicture, originTop} = painter.sharedFrame;
  const pixelRatio = PixelRatio.get();

  // Translating by whole device pixels keeps the tiles sharp.
  const transform = useDerivedValue(() => {
    const pixelScale = scale.get() * pixelRatio;
    return [
      {translateX: Math.round(-left.get() * pixelScale) / pixelRatio},
      {
        translateY:
          Math.round((originTop.get() - top.get()) * pixelScale) / pixelRatio,
      },
      {scale: scale.get()},
    ];
  });

  // The tiles are sRGB. In the default Display P3, a highlight would change colour at pen-up.
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        <Picture picture={pagesPicture} />
        <Picture picture={livePicture} />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: {flex: 1},
});
