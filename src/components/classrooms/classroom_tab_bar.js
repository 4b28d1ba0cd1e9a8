import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';
import {createThemedStyles, TOUCH_TARGET} from '../theme/theme';

export function ClassroomTabBar({selectedTab, hasReports, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tabs = [
    {tab: 'feed', title: t('feed.title')},
    {
      tab: 'members',
      title: t('members.title'),
      badgeLabel: hasReports ? t('members.reports') : undefined,
    },
  ];
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({tab, title, badgeLabel}) => (
        <Touchable
          key={tab}
          role="tab"
          aria-label={title}
          aria-valuetext={badgeLabel}
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[styles.tab, tab === selectedTab && styles.selectedTab]}>
          <AppText
            variant="heading"
            color={tab === selectedTab ? 'accent' : 'secondaryText'}
            maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {badgeLabel && <View style={styles.badge} />}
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  selectedTab: {borderBottomColor: colors.accent},
  badge: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger},
}));
