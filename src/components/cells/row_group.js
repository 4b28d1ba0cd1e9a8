import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {CORNER_RADIUS, createThemedStyles} from '../theme/theme';

export function RowGroup({title, footer, children}) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText
          role="heading"
          variant="label"
          color="secondaryText"
          style={styles.outerText}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </View>
      {footer && (
        <AppText
          variant="detail"
          color="secondaryText"
          style={styles.outerText}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {gap: 8},
  outerText: {paddingHorizontal: 16},
  card: {
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  dividedRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
