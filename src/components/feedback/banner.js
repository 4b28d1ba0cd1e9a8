import {View} from 'react-native';
import {ActionButton} from '../controls/action_button';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {CORNER_RADIUS, createThemedStyles, TOUCH_TARGET} from '../theme/theme';

// action is {label, onPress}.
export function Banner({
  icon = 'info',
  message,
  action,
  isError = false,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, isError && styles.errorBanner, style]}>
      <Icon name={icon} size={20} color={isError ? 'danger' : 'accent'} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="detail"
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <ActionButton variant="plain" style={styles.action} {...action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: CORNER_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.accentSurface,
  },
  errorBanner: {backgroundColor: colors.dangerSurface},
  message: {flex: 1, paddingVertical: 12},
  action: {minWidth: TOUCH_TARGET, maxWidth: '40%', paddingHorizontal: 4},
}));
