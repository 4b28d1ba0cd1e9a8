import {useTranslation} from 'react-i18next';
import {buildVideoUrl} from '@scrawlback/common/lecture_link.js';
import {useStore} from '../hooks/store_context';
import {useOpenNote} from '../library/use_open_note';
import {showSheet} from '../sheets/sheet';
import {showImportSheet} from './show_import_sheet';

// Returns openLecture({videoId, seconds, courseId}), which opens the lecture's note. It creates the
// note if there is none, and first offers to import a lecture that is in no course.
export function useOpenLecture() {
  const {t} = useTranslation();
  const {courses, feedback, imports, library, lock} = useStore();
  const openNote = useOpenNote();

  async function findOrImportCourse(videoId, courseId) {
    return (
      courses.getCourse(courseId) ??
      courses.findCourseOfVideo(videoId) ??
      showImportSheet(imports, buildVideoUrl(videoId))
    );
  }

  function chooseNotebookId(course) {
    return course.notebook_id && library.getNotebook(course.notebook_id)
      ? course.notebook_id
      : showSheet('notebookPicker', {
          title: t('courses.chooseNotebook'),
          suggestedTitle: course.title,
        });
  }

  // Resolves to null if the user cancels a step.
  async function createNote(videoId, courseId) {
    const course = await findOrImportCourse(videoId, courseId);
    const notebookId = course && (await chooseNotebookId(course));
    if (!notebookId || !(await lock.requestAccess(notebookId))) {
      return null;
    }
    // After a double tap, the first tap has created the note by now.
    return (
      courses.findLectureNoteId(videoId) ??
      courses.createLectureNote({courseId: course.id, videoId, notebookId})
    );
  }

  return function openLecture({videoId, seconds = null, courseId}) {
    return feedback.runReportingErrors(async () => {
      const noteId =
        courses.findLectureNoteId(videoId) ??
        (await createNote(videoId, courseId));
      if (noteId) {
        await openNote({
          noteId,
          playFrom: seconds === null ? undefined : {videoId, seconds},
        });
      }
    });
  };
}
