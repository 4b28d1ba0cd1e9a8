import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useClassroomPrompts} from './use_classroom_prompts';

// Returns the button props of Join and Create. Both end by opening the classroom.
export function useAddClassroomActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {promptToCreate, promptToJoin} = useClassroomPrompts();

  async function addClassroom(showPrompt) {
    const classroom = await showPrompt();
    if (classroom) {
      navigation.navigate('Classroom', {classroomId: classroom.id});
    }
  }

  return {
    joinAction: {
      icon: 'join',
      label: t('classrooms.joinWithCode'),
      onPress: () => addClassroom(promptToJoin),
    },
    createAction: {
      icon: 'add',
      label: t('classrooms.create'),
      onPress: () => addClassroom(promptToCreate),
    },
  };
}
