import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {CHIP_TAGS} from '../../utils/chip_input';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';
import {ChipIcon} from './chip_icon';
import {getTagName} from './chip_labels';

function TagOption({tag, name, isSelected, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'secondaryText';
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {tag && <ChipIcon tag={tag} size={12} color={color} />}
        <AppText variant="label" color={color}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

// Chooses one tag or null, which is shown as nullLabel.
export function TagPicker({selectedTag, nullLabel, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('timestamps.tag')} style={styles.row}>
      {[null, ...CHIP_TAGS].map(tag => (
        <TagOption
          key={tag}
          tag={tag}
          name={tag ? getTagName(tag, t) : nullLabel}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  target: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  pill: {
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.accent},
}));
