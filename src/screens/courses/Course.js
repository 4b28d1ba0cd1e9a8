import {useLayoutEffect} from 'react';
import {observer} from 'mobx-react';
import {LectureList} from '../../components/courses/lecture_list';
import {CourseMenuButton} from '../../components/header/course_menu_button';
import {useStore} from '../../components/hooks/store_context';

export const Course = observer(function Course({navigation, route}) {
  const course = useStore().courses.getCourse(route.params.courseId);

  useLayoutEffect(() => {
    if (course) {
      navigation.setOptions({
        title: course.title,
        headerRight: () => <CourseMenuButton course={course} />,
      });
    } else {
      navigation.popTo('Courses');
    }
  }, [course, navigation]);

  return course && <LectureList course={course} />;
});
