import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {listItemIds} from '../../ink/item_list';
import {useStore} from '../hooks/store_context';

const SCROLL_FRACTION = 0.8;
const ZOOM_STEP = 1.5;

function scrollByScreens(camera, screenCount) {
  const y = screenCount * camera.view.height;
  camera.moveByGesture({from: {x: 0, y}, to: {x: 0, y: 0}, zoomFactor: 1});
  camera.releaseGesture({x: 0, y: 0});
}

function selectPageItems({editor, camera}, items) {
  editor.endElementEditing();
  editor.selectItems(editor.current_page.id, listItemIds(items));
  camera.revealSelection();
}

// Selects nothing after the last element, and then starts again.
function selectNextElement({editor, camera}) {
  const elements = editor.current_page.items.filter(
    item => item.kind !== 'stroke',
  );
  const selectedId = editor.selection?.items[0].id;
  const index = elements.findIndex(element => element.id === selectedId) + 1;
  selectPageItems({editor, camera}, elements.slice(index, index + 1));
}

const ACTION_HANDLERS = {
  increment: ({camera}) => scrollByScreens(camera, SCROLL_FRACTION),
  decrement: ({camera}) => scrollByScreens(camera, -SCROLL_FRACTION),
  zoomIn: ({camera}) => camera.zoomAtCenter(ZOOM_STEP),
  zoomOut: ({camera}) => camera.zoomAtCenter(1 / ZOOM_STEP),
  selectNext: selectNextElement,
  selectAll: context =>
    selectPageItems(context, context.editor.current_page.items),
};

// A screen reader takes over the touches that scroll, zoom and select, so it gets them as actions.
export const AccessiblePages = observer(function AccessiblePages({
  editor,
  camera,
  children,
}) {
  const {t} = useTranslation();
  const {playback} = useStore();
  const selectionActions = [
    {name: 'selectNext', label: t('viewport.selectNext')},
    {name: 'selectAll', label: t('viewport.selectAll')},
  ];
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
        ...(playback.is_review_mode ? [] : selectionActions),
      ]}
      onAccessibilityAction={({nativeEvent}) =>
        ACTION_HANDLERS[nativeEvent.actionName]({editor, camera})
      }
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
});
