import {useWindowDimensions, View} from 'react-native';
import {ActionButton} from '../controls/action_button';
import {Icon} from '../controls/icon';
import {CORNER_RADIUS, createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {AlertText} from './alert_text';

// At the default text size. With less room, the action wraps below the message.
const MIN_CONTENT_WIDTH = 180;

// action is {label, onPress}.
export function Banner({
  icon = 'info',
  message,
  action,
  isError = false,
  style,
}) {
  const {fontScale} = useWindowDimensions();
  const styles = useStyles();
  return (
    <View style={[styles.banner, isError && styles.errorBanner, style]}>
      <View
        style={[styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}]}>
        <Icon name={icon} size={20} color={isError ? 'danger' : 'accent'} />
        <AlertText message={message} style={styles.message} />
      </View>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    backgroundColor: colors.accentSurface,
  },
  errorBanner: {backgroundColor: colors.dangerSurface},
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  message: {flex: 1, paddingVertical: 12},
  action: {minWidth: TOUCH_TARGET, maxWidth: '100%', paddingHorizontal: 4},
}));
