import {cloneElement, useState} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {AppText} from '../../src/components/controls/app_text';
import {Touchable} from '../../src/components/controls/touchable';
import {createThemedStyles} from '../../src/components/theme/theme';

const MENU_WIDTH = 250;
const ITEM_HEIGHT = 44;
const MARGIN = 8;

export function FakeContextMenu({actions, onSelect, trigger, style, children}) {
  const [position, setPosition] = useState(null);
  const {width, height} = useWindowDimensions();
  const styles = useStyles();

  function openMenu(event) {
    const {pageX = 0, pageY = 0} = event?.nativeEvent ?? {};
    setPosition({
      left: Math.max(MARGIN, Math.min(pageX, width - MENU_WIDTH - MARGIN)),
      top: Math.max(
        MARGIN,
        Math.min(pageY, height - actions.length * ITEM_HEIGHT - MARGIN),
      ),
    });
  }

  function selectAction(actionId) {
    setPosition(null);
    onSelect(actionId);
  }

  return (
    <View style={style}>
      {cloneElement(children, {
        [trigger === 'press' ? 'onPress' : 'onLongPress']: openMenu,
      })}
      {position && (
        <Portal>
          <Pressable
            role="button"
            aria-label="Close menu"
            style={StyleSheet.absoluteFill}
            onPress={() => setPosition(null)}
          />
          <View role="menu" style={[styles.menu, position]}>
            {actions.map(
              ({id, title, isDestructive, isDisabled, isChecked}) => (
                <Touchable
                  key={id}
                  role="menuitem"
                  aria-label={title}
                  aria-checked={isChecked}
                  disabled={isDisabled}
                  onPress={() => selectAction(id)}
                  style={styles.item}>
                  <AppText color={isDestructive ? 'danger' : 'text'}>
                    {isChecked ? `✓ ${title}` : title}
                  </AppText>
                </Touchable>
              ),
            )}
          </View>
        </Portal>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    borderRadius: 12,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  item: {
    minHeight: ITEM_HEIGHT,
    paddingHorizontal: 16,
    justifyContent: 'center',
  },
}));
