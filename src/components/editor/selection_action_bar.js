import {useState} from 'react';
import {View} from 'react-native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {clampValue} from '../../ink/item_transforms';
import {TOOL_COLORS} from '../../stores/ToolStore';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useStore} from '../hooks/store_context';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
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

function ColorButton({label, color, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.colorButton} onPress={onPress}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
    </Touchable>
  );
}

// selectionBounds is in screen points.
export const SelectionActionBar = observer(function SelectionActionBar({
  editor,
  selectionBounds,
  view,
}) {
  const {t} = useTranslation();
  const {tools} = useStore();
  const styles = useStyles();
  // The selection whose colours are showing. Any change of the selection closes them.
  const [recoloredSelection, setRecoloredSelection] = useState(null);
  const {selection, recolorable_items} = editor;

  // Paste is offered with the lasso.
  function handleCut() {
    editor.cutSelection();
    tools.selectTool('lasso');
  }

  function renderColorButtons() {
    const colors = TOOL_COLORS[recolorable_items[0].tool ?? 'pen'];
    return Object.entries(colors).map(([name, color]) => (
      <ColorButton
        key={name}
        label={t(`inkColors.${name}`)}
        color={color}
        onPress={() => editor.recolorSelection(color)}
      />
    ));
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
        onPress: () => editor.deleteSelection(),
      },
    ];
    return actions
      .filter(Boolean)
      .map(action => <IconButton key={action.icon} {...action} />);
  }

  const buttons =
    selection && recoloredSelection === selection
      ? renderColorButtons()
      : renderActionButtons();
  return (
    <FloatingBar
      role="toolbar"
      style={[
        styles.bar,
        getBarPosition(selectionBounds, view, buttons.length),
      ]}>
      {buttons}
    </FloatingBar>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {position: 'absolute'},
  colorButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
