import {View} from 'react-native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

export function AccountStack() {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Account"
        component={View}
        options={{title: t('tabs.settings')}}
      />
    </Stack.Navigator>
  );
}
