import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Editor} from '../editor/Editor';
import {AccountStack} from './AccountStack';
import {MainTabs} from './MainTabs';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{...STACK_SCREEN_OPTIONS, headerShown: false}}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {/* A swipe-back recognizer would cancel a stroke that starts near the screen's edge. */}
      <Stack.Screen
        name="Editor"
        component={Editor}
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name="AccountStack" component={AccountStack} />
    </Stack.Navigator>
  );
}
