import {observer} from 'mobx-react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {AddClassroomButtons} from '../../components/header/add_classroom_buttons';
import {useStore} from '../../components/hooks/store_context';
import {Attachment} from '../classrooms/Attachment';
import {Classroom} from '../classrooms/Classroom';
import {Classrooms} from '../classrooms/Classrooms';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

export const ClassroomsStack = observer(function ClassroomsStack() {
  const {t} = useTranslation();
  const {account} = useStore();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Classrooms"
        component={Classrooms}
        options={{
          title: t('tabs.classrooms'),
          headerRight: () => <AddClassroomButtons />,
        }}
      />
      {account.is_signed_in && (
        <Stack.Group screenOptions={{title: ''}}>
          <Stack.Screen name="Classroom" component={Classroom} />
          {/* iOS 26 swipes back from anywhere, which competes with panning a zoomed image. */}
          <Stack.Screen
            name="Attachment"
            component={Attachment}
            options={{fullScreenGestureEnabled: false}}
          />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
});
