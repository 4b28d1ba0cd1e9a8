import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {Library} from '../library/Library';
import {Notebook} from '../library/Notebook';
import {RecentlyDeleted} from '../library/RecentlyDeleted';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

export function LibraryStack() {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Library"
        component={Library}
        options={{title: t('tabs.library')}}
      />
      <Stack.Screen name="Notebook" component={Notebook} />
      <Stack.Screen
        name="RecentlyDeleted"
        component={RecentlyDeleted}
        options={{title: t('recentlyDeleted.title')}}
      />
    </Stack.Navigator>
  );
}
