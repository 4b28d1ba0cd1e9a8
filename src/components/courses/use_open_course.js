import {useNavigation} from '@react-navigation/native';
import {useStore} from '../hooks/store_context';
import {showImportSheet} from './show_import_sheet';
import {useOpenLecture} from './use_open_lecture';

// A playlist opens its list of lectures, and a single video opens its note.
export function useOpenCourse() {
  const navigation = useNavigation();
  const openLecture = useOpenLecture();

  return function openCourse({id: courseId, source_kind, source_id}) {
    if (source_kind === 'video') {
      openLecture({videoId: source_id, courseId});
      return;
    }
    const courseRoute = {
      screen: 'Course',
      params: {courseId},
      initial: false,
      pop: true,
    };
    navigation.navigate(
      'Tabs',
      {screen: 'CoursesTab', params: courseRoute},
      {pop: true},
    );
  };
}

// Returns importLink(text). Without text, the sheet asks for the link.
export function useImportLink() {
  const {imports} = useStore();
  const openCourse = useOpenCourse();

  return async function importLink(text) {
    const course = await showImportSheet(imports, text);
    if (course) {
      openCourse(course);
    }
  };
}
