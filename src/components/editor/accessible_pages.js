import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';

const SCROLL_FRACTION = 0.8;
const ZOOM_STEP = 1.5;

function scrollByScreens(camera, screenCount) {
  const y = screenCount * camera.view.height;
  camera.moveByGesture({from: {x: 0, y}, to: {x: 0, y: 0}, zoomFactor: 1});
  camera.releaseGesture({x: 0, y: 0});
}

const ACTION_HANDLERS = {
  increment: camera => scrollByScreens(camera, SCROLL_FRACTION),
  decrement: camera => scrollByScreens(camera, -SCROLL_FRACTION),
  zoomIn: camera => camera.zoomAtCenter(ZOOM_STEP),
  zoomOut: camera => camera.zoomAtCenter(1 / ZOOM_STEP),
};

// A screen reader takes over the touches that scroll and zoom, so it gets both as actions.
export const AccessiblePages = observer(function AccessiblePages({
  editor,
  camera,
  children,
}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('viewport.label')}
      aria-valuetext={t('viewport.pageLabel', {
        number: editor.current_page_index + 1,
        total: editor.pages.length,
      })}
      accessibilityActions={[
        {name: 'increment'},
        {name: 'decrement'},
        {name: 'zoomIn', label: t('viewport.zoomIn')},
        {name: 'zoomOut', label: t('viewport.zoomOut')},
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        ACTION_HANDLERS[nativeEvent.actionName](camera)
      }
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
});
