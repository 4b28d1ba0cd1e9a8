import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

export function ClassroomTabBar({selectedTab, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const titlesByTab = {feed: t('feed.title'), members: t('members.title')};
  return (
    <View role="tablist" style={styles.bar}>
      {Object.entries(titlesByTab).map(([tab, title]) => (
        <Touchable
          key={tab}
          role="tab"
          aria-label={title}
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}>
          <AppText
            variant="heading"
            color={tab === selectedTab ? 'accent' : 'secondaryText'}
            maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {paddingHorizontal: 16, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    minWidth: 112,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTab: {borderBottomColor: colors.accent},
}));
