import {StyleSheet, useWindowDimensions} from 'react-native';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/controls/app_text';
import {Icon} from '../../components/controls/icon';
import {ClassroomsStack} from './ClassroomsStack';
import {CoursesStack} from './CoursesStack';
import {LibraryStack} from './LibraryStack';
import {SettingsStack} from './SettingsStack';

// The default height clips large text, and tall scripts such as Arabic and Thai.
const HEIGHT_WITHOUT_LABEL = 41;
const LABEL_HEIGHT = 17;
const MAX_FONT_SCALE = 1.3;

const Tabs = createBottomTabNavigator();

function getTabColor(isFocused) {
  return isFocused ? 'accent' : 'secondaryText';
}

function renderTabLabel({focused, position, children}) {
  return (
    <AppText
      variant="caption"
      color={getTabColor(focused)}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.label,
        position === 'beside-icon' && styles.labelBesideIcon,
      ]}>
      {children}
    </AppText>
  );
}

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} size={24} color={getTabColor(focused)} />
    ),
  };
}

export function MainTabs() {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const labelHeight = LABEL_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabel: renderTabLabel,
        tabBarStyle: {
          height: HEIGHT_WITHOUT_LABEL + labelHeight + insets.bottom,
        },
      }}>
      <Tabs.Screen
        name="LibraryTab"
        component={LibraryStack}
        options={createTabOptions(t('tabs.library'), 'library')}
      />
      <Tabs.Screen
        name="CoursesTab"
        component={CoursesStack}
        options={createTabOptions(t('tabs.courses'), 'courses')}
      />
      <Tabs.Screen
        name="ClassroomsTab"
        component={ClassroomsStack}
        options={createTabOptions(t('tabs.classrooms'), 'classrooms')}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {fontWeight: '500'},
  labelBesideIcon: {marginStart: 6},
});
