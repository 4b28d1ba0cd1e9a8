import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';

export const ATTACHMENT_MAX_WIDTH = 420;

// A PDF or a lecture in a post. leading is its icon or thumbnail.
export function AttachmentCard({leading, title, detail, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={styles.card}>
      {leading}
      <View style={styles.textColumn}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    maxWidth: ATTACHMENT_MAX_WIDTH,
    padding: 8,
    borderRadius: CORNER_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.surface,
  },
  textColumn: {flex: 1},
}));
