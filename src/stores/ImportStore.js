import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {isPermanentLectureError, LecturesApi} from '../api/LecturesApi';
import {
  formatLectureLink,
  getCourseLink,
  getCourseSource,
} from '../utils/lecture_sources';
import {saveCourseContent} from './course_metadata';
import {describeImportResult} from './import_result';
import {MAX_NOTEBOOK_TITLE_LENGTH} from './LibraryStore';
import {ImportDraft} from './models/ImportDraft';
import {writeData} from './repository_access';

const MAX_ATTEMPTS = 5;
const RETRY_INTERVAL_MS = 60000;

// The import queue. An import stores its videos in one transaction after its last page, so an
// interrupted one starts again from the first page and cannot duplicate or miss a video.
export const ImportStore = types
  .model('ImportStore', {
    draft: types.maybeNull(ImportDraft),
    // {title, loadedCount, totalCount} of the running import.
    progress: types.frozen(null),
  })
  .actions(self => {
    const root = getRoot(self);
    const {repositories, i18n} = getEnv(self);
    const {courses, pendingImports, videos} = repositories;
    const lecturesApi = new LecturesApi(getEnv(self));
    let lastQueueRun = Promise.resolve();
    let retryTimeoutId = null;

    function createCourseNotebook(courseTitle) {
      const title = [...courseTitle]
        .slice(0, MAX_NOTEBOOK_TITLE_LENGTH)
        .join('');
      return root.library.createNotebook({title});
    }

    function completeImport({id, url, notebook_id}, content) {
      const {videoId, startSeconds} = parseLectureLink(url);
      const previousCount = courses.listLectures(id).length;
      writeData(self, () => {
        saveCourseContent(repositories, id, content);
        if (notebook_id || (previousCount === 0 && content.videos.length > 0)) {
          courses.setNotebook(
            id,
            notebook_id ?? createCourseNotebook(content.title),
          );
        }
        if (startSeconds) {
          videos.setFirstPosition(videoId, startSeconds);
        }
        courses.setImportState(id, 'done');
        pendingImports.deleteImport(id);
      });

      const addedCount = courses.listLectures(id).length - previousCount;
      const summaryLines = describeImportResult(i18n, {...content, addedCount});
      if (self.draft?.is_open && self.draft.course_id === id) {
        self.draft.setSummary(summaryLines);
      } else {
        root.feedback.showToast([content.title, ...summaryLines].join('\n'));
      }
      root.courses.refreshMetadata();
    }

    function failImport({id, attempts: previousAttempts}, error) {
      const attempts = previousAttempts + (root.device.is_online ? 1 : 0);
      const hasFailed =
        isPermanentLectureError(error) || attempts >= MAX_ATTEMPTS;
      writeData(self, () => {
        pendingImports.recordFailure(id, attempts, error.code ?? 'unexpected');
        courses.setImportState(id, hasFailed ? 'failed' : 'queued');
      });
      clearTimeout(retryTimeoutId);
      retryTimeoutId = setTimeout(self.processQueue, RETRY_INTERVAL_MS);
    }

    // The user can remove the import or change its notebook while a request runs.
    function getCurrentImport(courseId) {
      return isAlive(self) ? pendingImports.getImport(courseId) : null;
    }

    async function runImport({id, url}) {
      self.setProgress(null);
      writeData(self, () => courses.setImportState(id, 'importing'));
      try {
        const content = await lecturesApi.fetchCourse(
          url,
          progress => isAlive(self) && self.setProgress(progress),
        );
        if (getCurrentImport(id)) {
          completeImport(getCurrentImport(id), content);
        }
      } catch (error) {
        if (getCurrentImport(id)) {
          failImport(getCurrentImport(id), error);
        }
      }
    }

    async function runQueuedImports() {
      for (const courseId of pendingImports.listQueuedIds()) {
        const pendingImport = getCurrentImport(courseId);
        if (pendingImport && root.device.is_online) {
          await runImport(pendingImport);
        }
      }
    }

    return {
      initializeStore() {
        addDisposer(self, () => clearTimeout(retryTimeoutId));
        addDisposer(
          self,
          reaction(
            () => root.device.is_online,
            isOnline => isOnline && self.processQueue(),
          ),
        );
        // A failed write, as on a full disk, must not stop the launch.
        root.feedback.runReportingErrors(courses.requeueInterruptedImports);
        self.processQueue();
      },

      // Runs are chained, so that only one import is in progress at a time.
      processQueue() {
        lastQueueRun = lastQueueRun
          .then(runQueuedImports)
          .catch(root.feedback.showError);
        return lastQueueRun;
      },

      setProgress(progress) {
        self.progress = progress;
      },

      // A null notebookId asks for a new notebook, unless the course is already imported.
      queueImport({link, notebookId = null, title = ''}) {
        const source = getCourseSource(link);
        writeData(self, () => {
          courses.queueCourse({...source, title});
          pendingImports.saveImport({
            id: source.id,
            url: formatLectureLink(link),
            notebook_id: notebookId,
          });
        });
        return self.processQueue();
      },

      // Retries a failed import with five new attempts, or refreshes an imported course.
      importAgain(courseId) {
        const pendingImport = pendingImports.getImport(courseId);
        return self.queueImport({
          link: pendingImport
            ? parseLectureLink(pendingImport.url)
            : getCourseLink(courses.getCourse(courseId)),
          notebookId: pendingImport?.notebook_id,
        });
      },

      // A course that an earlier import filled stays as it was.
      removeImport(courseId) {
        writeData(self, () => {
          pendingImports.deleteImport(courseId);
          if (courses.listLectures(courseId).length > 0) {
            courses.setImportState(courseId, 'done');
          } else {
            courses.deleteCourse(courseId);
          }
        });
      },

      // text is undefined when the user is to type the link.
      openDraft(text) {
        self.draft = ImportDraft.create();
        if (text !== undefined) {
          self.draft.submitText(text);
        }
        return self.draft;
      },
    };
  });
