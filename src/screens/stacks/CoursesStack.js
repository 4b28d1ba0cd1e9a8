import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {AddLinkButton} from '../../components/header/add_link_button';
import {Course} from '../courses/Course';
import {Courses} from '../courses/Courses';
import {CourseTimestamps} from '../courses/CourseTimestamps';
import {STACK_SCREEN_OPTIONS} from './stack_options';

const Stack = createNativeStackNavigator();

export function CoursesStack() {
  const {t} = useTranslation();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name="Courses"
        component={Courses}
        options={{
          title: t('tabs.courses'),
          headerRight: () => <AddLinkButton />,
        }}
      />
      <Stack.Screen name="Course" component={Course} options={{title: ''}} />
      <Stack.Screen
        name="CourseTimestamps"
        component={CourseTimestamps}
        options={{title: t('timestamps.title')}}
      />
    </Stack.Navigator>
  );
}
