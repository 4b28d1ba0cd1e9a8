import {TextInput, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {useInputAlignment} from '../hooks/use_input_alignment';
import {
  CORNER_RADIUS,
  createThemedStyles,
  TOUCH_TARGET,
  useColors,
} from '../theme/theme';

export function SearchField({query, onChangeQuery}) {
  const {t} = useTranslation();
  const alignment = useInputAlignment();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, alignment]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('search.clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    marginHorizontal: 16,
    marginVertical: 4,
    paddingStart: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
