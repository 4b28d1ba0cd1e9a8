import {CourseList} from '../../components/courses/course_list';

export function Courses() {
  return <CourseList />;
}
