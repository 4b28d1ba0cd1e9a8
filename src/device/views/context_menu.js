import {MenuView} from '@react-native-menu/menu';
import {Platform} from 'react-native';

export function ContextMenu({
  actions,
  onSelect,
  trigger = 'longPress',
  style,
  children,
}) {
  return (
    <MenuView
      actions={actions.map(createMenuAction)}
      shouldOpenOnLongPress={trigger === 'longPress'}
      onPressAction={({nativeEvent}) => onSelect(nativeEvent.event)}
      style={style}>
      {children}
    </MenuView>
  );
}

function createMenuAction({
  id,
  title,
  sfSymbol,
  isDestructive,
  isDisabled,
  isChecked,
}) {
  return {
    id,
    title,
    image: Platform.OS === 'ios' ? sfSymbol : undefined,
    state: isChecked ? 'on' : undefined,
    attributes: {
      destructive: Boolean(isDestructive),
      disabled: Boolean(isDisabled),
    },
  };
}
