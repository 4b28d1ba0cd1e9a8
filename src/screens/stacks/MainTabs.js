import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../components/controls/icon';
import {useColors} from '../../components/theme/theme';
import {ClassroomsStack} from './ClassroomsStack';
import {CoursesStack} from './CoursesStack';
import {LibraryStack} from './LibraryStack';
import {SettingsStack} from './SettingsStack';

// Taller than the default, which clips the labels of tall scripts such as Arabic and Thai.
const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator();

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon
        name={icon}
        size={24}
        color={focused ? 'accent' : 'secondaryText'}
      />
    ),
  };
}

export function MainTabs() {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
        tabBarLabelStyle: {fontSize: 12},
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
