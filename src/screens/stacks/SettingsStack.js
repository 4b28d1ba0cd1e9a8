import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {Backup} from '../backup/Backup';
import {Privacy} from '../settings/Privacy';
import {Settings} from '../settings/Settings';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

export function SettingsStack() {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Settings"
        component={Settings}
        options={{title: t('tabs.settings')}}
      />
      <Stack.Screen
        name="Backup"
        component={Backup}
        options={{title: t('settings.backup')}}
      />
      <Stack.Screen
        name="Privacy"
        component={Privacy}
        options={{title: t('settings.privacy')}}
      />
    </Stack.Navigator>
  );
}
