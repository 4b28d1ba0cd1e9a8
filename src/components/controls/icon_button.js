import {CORNER_RADIUS, createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {Icon} from './icon';
import {Touchable} from './touchable';

// Leave isSelected undefined unless the button is a toggle.
export function IconButton({
  icon,
  label,
  color = 'text',
  isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.button, isSelected && styles.selected, style]}
      {...touchableProps}>
      <Icon name={icon} size={24} color={isSelected ? 'accent' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: CORNER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {backgroundColor: colors.accentSurface},
}));
