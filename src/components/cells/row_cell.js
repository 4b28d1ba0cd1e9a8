import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';

// One row of a list or a RowGroup. leading and trailing are optional elements.
export function RowCell({
  icon,
  leading,
  title,
  description,
  value,
  trailing,
  hasChevron,
  isDestructive,
  style,
  ...touchableProps
}) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...touchableProps}>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.textColumn}>
        <View style={styles.titleLine}>
          <AppText
            color={isDestructive ? 'danger' : 'text'}
            style={styles.wrappingText}>
            {title}
          </AppText>
          {Boolean(value) && (
            <AppText color="secondaryText" style={styles.wrappingText}>
              {value}
            </AppText>
          )}
        </View>
        {Boolean(description) && (
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevronForward" size={18} color="outline" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  textColumn: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrappingText: {flexShrink: 1},
});
