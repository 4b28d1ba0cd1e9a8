import {useTranslation} from 'react-i18next';
import {useServices, useStore} from '../hooks/store_context';
import {ICON_SYMBOLS} from '../theme/icon_symbols';
import {IconButton} from './icon_button';
import {Touchable} from './touchable';

// Shorter than the delay of the native menu, which does not cancel the press.
const LONG_PRESS_DELAY_MS = 350;

// An action is {id, title, icon, onSelect, isDestructive, isDisabled}, and a toggle also has
// isChecked. Falsy entries are skipped, and an error from onSelect is shown to the user.
function useMenuActions(actions) {
  const {feedback} = useStore();
  const availableActions = actions.filter(Boolean);
  return {
    nativeActions: availableActions.map(
      ({id, title, icon, isDestructive, isDisabled, isChecked}) => ({
        id,
        title,
        sfSymbol: ICON_SYMBOLS[icon]?.sf,
        isDestructive,
        isDisabled,
        isChecked,
      }),
    ),
    selectAction(actionId) {
      const action = availableActions.find(({id}) => id === actionId);
      feedback.runReportingErrors(() => action?.onSelect());
    },
  };
}

// Without a long-press handler, Pressable reports the long press that opened the menu as a press.
function ignoreLongPress() {}

// A tappable item with a long-press menu, whose actions screen readers offer too.
export function MenuItemTouchable({
  actions,
  containerStyle,
  ...touchableProps
}) {
  const {ContextMenu} = useServices().views;
  const {nativeActions, selectAction} = useMenuActions(actions);
  return (
    <ContextMenu
      trigger="longPress"
      actions={nativeActions}
      onSelect={selectAction}
      style={containerStyle}>
      <Touchable
        onLongPress={ignoreLongPress}
        delayLongPress={LONG_PRESS_DELAY_MS}
        accessibilityActions={nativeActions
          .filter(action => !action.isDisabled)
          .map(({id, title}) => ({name: id, label: title}))}
        onAccessibilityAction={event =>
          selectAction(event.nativeEvent.actionName)
        }
        {...touchableProps}
      />
    </ContextMenu>
  );
}

// Opens the menu on a tap. children, one Touchable, replaces the default icon button.
export function MenuButton({actions, icon = 'more', label, color, children}) {
  const {t} = useTranslation();
  const {ContextMenu} = useServices().views;
  const {nativeActions, selectAction} = useMenuActions(actions);
  return (
    <ContextMenu
      trigger="press"
      actions={nativeActions}
      onSelect={selectAction}>
      {children ?? (
        <IconButton
          icon={icon}
          label={label ?? t('common.more')}
          color={color}
        />
      )}
    </ContextMenu>
  );
}
