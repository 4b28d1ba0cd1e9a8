import {StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {PAGE_HEIGHT} from '../../ink/page_size';
import {FOOTER_HEIGHT, getPageTop} from '../../ink/viewport_geometry';
import {ActionButton} from '../controls/action_button';
import {useStore} from '../hooks/store_context';

// A long press replaces the press, so the hand that rests here to write the last line adds no page.
function ignoreLongPress() {}

export const AddPageFooter = observer(function AddPageFooter({
  editor,
  camera,
  taps,
}) {
  const {t} = useTranslation();
  const {elements, feedback} = useStore();
  const {top, scale} = camera.sharedView;
  const lastIndex = editor.pages.length - 1;
  const noteHeight = getPageTop(lastIndex) + PAGE_HEIGHT;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (noteHeight - top.get()) * scale.get()}],
  }));

  function handlePress() {
    feedback.runReportingErrors(() => editor.addPage());
    taps.startDoubleTapGuard();
  }

  return (
    <Animated.View style={[styles.footer, positionStyle]}>
      {camera.lastPageIndex === lastIndex && !elements.is_editing && (
        <ActionButton
          variant="secondary"
          icon="addPage"
          label={t('viewport.addPage')}
          onPress={handlePress}
          onLongPress={ignoreLongPress}
        />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: FOOTER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
