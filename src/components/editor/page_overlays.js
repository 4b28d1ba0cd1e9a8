import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../ink/page_size';
import {getPageTop} from '../../ink/viewport_geometry';

// The children are laid out at layoutScale. The inner view cancels that scale in the same commit as
// their layout; in the animated style it would arrive a frame later, and they would jump.
function PageOverlay({camera, pageIndex, layoutScale, children}) {
  const {left, top, scale} = camera.sharedView;
  const pageTop = getPageTop(pageIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: -left.get() * scale.get()},
      {translateY: (pageTop - top.get()) * scale.get()},
      {scale: scale.get()},
    ],
  }));
  const layoutStyle = {
    width: PAGE_WIDTH * layoutScale,
    height: PAGE_HEIGHT * layoutScale,
    transform: [{scale: 1 / layoutScale}],
  };
  return (
    <Animated.View
      testID={`page-${pageIndex}`}
      style={[styles.page, positionStyle]}>
      <View collapsable={false} style={[styles.page, layoutStyle]}>
        {children}
      </View>
    </Animated.View>
  );
}

// The overlays lie under the pointer input, so that a palm cannot press a chip and a stroke can
// start on one. They are raised while an element is edited, because its text input needs touches.
export const PageOverlays = observer(function PageOverlays({
  editor,
  camera,
  renderPageOverlay,
}) {
  const {firstPageIndex, lastPageIndex, restingScale} = camera;
  return (
    <View
      collapsable={false}
      style={[styles.layer, editor.editing_target && styles.raisedLayer]}>
      {editor.pages
        .slice(firstPageIndex, lastPageIndex + 1)
        .map((page, offset) => (
          <PageOverlay
            key={page.id}
            camera={camera}
            pageIndex={firstPageIndex + offset}
            layoutScale={restingScale}>
            {renderPageOverlay({page, scale: restingScale})}
          </PageOverlay>
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  raisedLayer: {zIndex: 1},
  page: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    transformOrigin: 'left top',
    pointerEvents: 'box-none',
  },
});
