import {Text, View} from 'react-native';
import {createSnippet} from '../../utils/search_text';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {createThemedStyles} from '../theme/theme';

function Snippet({spans, ...textProps}) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {spans.map(({text, isMatch}, index) => (
        <Text key={index} style={isMatch && styles.match}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

// words are emphasised in both text and description.
export function SearchResultCell({leading, text, description, words, onPress}) {
  const styles = useStyles();
  const spans = createSnippet(text, words);
  return (
    <Touchable
      aria-label={`${spans.map(span => span.text).join('')}, ${description}`}
      onPress={onPress}
      style={styles.row}>
      {leading}
      <View style={styles.textColumn}>
        <Snippet spans={spans} numberOfLines={2} />
        <Snippet
          spans={createSnippet(description, words)}
          variant="detail"
          color="secondaryText"
          numberOfLines={2}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  textColumn: {flex: 1},
  match: {
    fontWeight: '700',
    color: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
