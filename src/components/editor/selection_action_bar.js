import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {TOOL_COLORS} from '../../stores/ToolStore';
import {clampValue} from '../../utils/numbers';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../hooks/store_context';
import {TOUCH_TARGET} from '../theme/theme';
import {ColorOptions} from '../toolbar/style_options';
import {FloatingBar} from './floating_bar';

// In screen points. The gap clears the handles.
const SELECTION_GAP = 30;
const EDGE_MARGIN = 6;

// Above the selection, or else below it, or else over its top.
function getBarPosition({x, y, w, h}, view, buttonCount) {
  const width = buttonCount * TOUCH_TARGET;
  const maxTop = view.height - TOUCH_TARGET - EDGE_MARGIN;
  const top = [y - SELECTION_GAP - TOUCH_TARGET, y + h + SELECTION_GAP].find(
    candidate => candidate >= EDGE_MARGIN && candidate <= maxTop,
  );
  return {
    left: clampValue(
      x + (w - width) / 2,
      EDGE_MARGIN,
      view.width - width - EDGE_MARGIN,
    ),
    top: top ?? EDGE_MARGIN,
  };
}

// selectionBounds is in screen points.
export const SelectionActionBar = observer(function SelectionActionBar({
  editor,
  taps,
  selectionBounds,
  view,
}) {
  const {t} = useTranslation();
  const {tools} = useStore();
  const {direction} = useLocale();
  // The selection whose colours are showing. Any change of the selection closes them.
  const [recoloredSelection, setRecoloredSelection] = useState(null);
  const {selection, recolorable_items} = editor;

  // Paste is offered with the lasso.
  function handleCut() {
    editor.cutSelection();
    tools.selectTool('lasso');
  }

  function handleDelete() {
    editor.deleteSelection();
    taps.startDoubleTapGuard();
  }

  function renderActionButtons() {
    const actions = [
      editor.can_edit_selection && {
        icon: 'edit',
        label: t('common.edit'),
        onPress: () => editor.editSelection(),
      },
      {icon: 'cut', label: t('selection.cut'), onPress: handleCut},
      {
        icon: 'copy',
        label: t('common.copy'),
        onPress: () => editor.copySelection(),
      },
      editor.can_paste && {
        icon: 'paste',
        label: t('selection.paste'),
        onPress: () => editor.pasteClipboard(),
      },
      {
        icon: 'duplicate',
        label: t('common.duplicate'),
        onPress: () => editor.duplicateSelection(),
      },
      recolorable_items.length > 0 && {
        icon: 'palette',
        label: t('selection.recolor'),
        onPress: () => setRecoloredSelection(selection),
      },
      {
        icon: 'delete',
        label: t('common.delete'),
        color: 'danger',
        onPress: handleDelete,
      },
    ];
    return actions
      .filter(Boolean)
      .map(action => <IconButton key={action.icon} {...action} />);
  }

  function renderBar(buttonCount, buttons) {
    const position = getBarPosition(selectionBounds, view, buttonCount);
    return (
      <FloatingBar
        role="toolbar"
        style={[styles.bar, direction === 'rtl' && styles.mirrored, position]}>
        {buttons}
      </FloatingBar>
    );
  }

  if (selection && recoloredSelection === selection) {
    const colors = TOOL_COLORS[recolorable_items[0].tool ?? 'pen'];
    return renderBar(
      Object.keys(colors).length,
      <ColorOptions colors={colors} onSelect={editor.recolorSelection} />,
    );
  }
  const buttons = renderActionButtons();
  return renderBar(buttons.length, buttons);
});

const styles = StyleSheet.create({
  bar: {position: 'absolute'},
  // The page is always left to right, and changing direction here would turn left into right.
  mirrored: {flexDirection: 'row-reverse'},
});
