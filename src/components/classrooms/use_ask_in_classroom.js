import {useTranslation} from 'react-i18next';
import {buildVideoUrl} from '@scrawlback/common/lecture_link.js';
import {useRequireAccount} from '../account/use_require_account';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';
import {useClassroomPrompts} from './use_classroom_prompts';

// Returns askInClassroom({videoId, seconds, label}), which starts a post that links to that moment.
// The composer opens in a sheet, so the user stays in their note.
export function useAskInClassroom() {
  const {t} = useTranslation();
  const {classrooms, playback} = useStore();
  const requireAccount = useRequireAccount();
  const {promptToJoin} = useClassroomPrompts();

  async function chooseClassroom() {
    const joinedClassrooms = await classrooms.fetchClassrooms();
    if (joinedClassrooms.length <= 1) {
      return joinedClassrooms[0] ?? promptToJoin();
    }
    const classroomId = await showSheet('choice', {
      title: t('classrooms.choose'),
      options: joinedClassrooms.map(({id, name}) => ({value: id, title: name})),
    });
    return joinedClassrooms.find(({id}) => id === classroomId);
  }

  return async function askInClassroom({videoId, seconds, label}) {
    playback.pauseVideo();
    const classroom = (await requireAccount()) && (await chooseClassroom());
    if (classroom) {
      const draft = classrooms.drafts.getDraft(classroom.id);
      draft.appendLines([buildVideoUrl(videoId, seconds), label]);
      await showSheet('question', {classroom, draft});
    }
  };
}
