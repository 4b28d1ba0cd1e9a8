import {useTranslation} from 'react-i18next';
import {useStore} from '../hooks/store_context';
import {showSheet} from '../sheets/sheet';

export function useCourseActions() {
  const {t} = useTranslation();
  const {courses, feedback, imports} = useStore();

  async function changeNotebook(course) {
    const notebookId = await showSheet('notebookPicker', {
      title: t('courses.chooseNotebook'),
      selectedId: course.notebook_id,
      suggestedTitle: course.title,
    });
    if (notebookId) {
      courses.setNotebook(course.id, notebookId);
    }
  }

  async function deleteCourse(course) {
    const isConfirmed = await feedback.requestConfirmation({
      title: t('courses.deleteTitle'),
      message: t('courses.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      courses.deleteCourse(course.id);
    }
  }

  function getCourseActions(course) {
    return [
      {
        id: 'refresh',
        title: t('courses.refresh'),
        icon: 'refresh',
        onSelect: () => imports.importAgain(course.id),
      },
      course.video_count > 0 && {
        id: 'notebook',
        title: t('courses.chooseNotebook'),
        icon: 'notebook',
        onSelect: () => changeNotebook(course),
      },
      {
        id: 'delete',
        title: t('common.delete'),
        icon: 'delete',
        isDestructive: true,
        onSelect: () => deleteCourse(course),
      },
    ];
  }

  return {getCourseActions, deleteCourse};
}
