import {MenuButton} from '../controls/menus';
import {useCourseActions} from '../courses/use_course_actions';
import {HeaderActions} from './header_actions';

export function CourseMenuButton({course}) {
  const {getCourseActions} = useCourseActions();
  return (
    <HeaderActions>
      <MenuButton color="accent" actions={getCourseActions(course)} />
    </HeaderActions>
  );
}
