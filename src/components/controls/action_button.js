import {ActivityIndicator, StyleSheet} from 'react-native';
import {CORNER_RADIUS, TOUCH_TARGET, useColors} from '../theme/theme';
import {AppText} from './app_text';
import {Icon} from './icon';
import {Touchable} from './touchable';

const VARIANT_COLORS = {
  primary: {fill: 'accent', content: 'onAccent'},
  secondary: {fill: 'accentSurface', content: 'accent'},
  danger: {fill: 'danger', content: 'onDanger'},
  plain: {content: 'accent'},
};

// Paper's Button truncates its label to one line, which loses words at large text sizes.
export function ActionButton({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const {fill, content} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, {backgroundColor: colors[fill]}, style]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant="heading"
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
