import {reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {isPermanentLectureError, LecturesApi} from '../api/LecturesApi';
import {
  formatLectureLink,
  getCourseLink,
  getCourseSource,
} from '../utils/lecture_sources';
import {createTaskQueue} from '../utils/task_queue';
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
    // The imports that have found the server unreachable since the device last connected.
    const unreachableIds = new Set();
    const enqueueTask = createTaskQueue();
    let retryTimeoutId = null;

    function createCourseNotebook(courseTitle) {
      const title = [...courseTitle]
        .slice(0, MAX_NOTEBOOK_TITLE_LENGTH)
        .join('');
      return root.library.createNotebook({title});
    }

    function completeImport({id, url}, content) {
      const {videoId, startSeconds} = parseLectureLink(url);
      const previousCount = courses.listLectures(id).length;
      const needsNotebook =
        !courses.getCourse(id).notebook_id && content.videos.length > 0;
      writeData(self, () => {
        saveCourseContent(repositories, id, content);
        if (needsNotebook) {
          courses.setNotebook(id, createCourseNotebook(content.title));
        }
        if (startSeconds) {
          videos.setFirstPosition(videoId, startSeconds);
        }
        courses.setImportState(id, 'done');
        pendingImports.deleteImport(id);
      });

      const addedCount = courses.listLectures(id).length - previousCount;
      const summaryLines = describeImportResult(i18n, {...content, addedCount});
      if (self.draft?.isShowingImport(id)) {
        self.draft.setSummary(summaryLines, {hasNewNotebook: needsNotebook});
      } else {
        root.feedback.showToast([content.title, ...summaryLines].join('\n'));
      }
      root.courses.refreshMetadata();
    }

    // A network without Internet access, such as one behind a sign-in page, counts as online. It
    // uses one attempt, however long the device stays on it.
    function countAttempts({id, attempts}, error) {
      const isOffline =
        !root.device.is_online ||
        (error.code === 'network_unreachable' && unreachableIds.has(id));
      return isOffline ? attempts : attempts + 1;
    }

    function failImport(pendingImport, error) {
      const {id, source_kind, source_id} = courses.getCourse(pendingImport.id);
      const attempts = countAttempts(pendingImport, error);
      const isPermanent = isPermanentLectureError(error);
      const hasFailed = isPermanent || attempts >= MAX_ATTEMPTS;
      if (error.code === 'network_unreachable') {
        unreachableIds.add(id);
      }
      clearTimeout(retryTimeoutId);
      retryTimeoutId = setTimeout(self.processQueue, RETRY_INTERVAL_MS);
      writeData(self, () => {
        pendingImports.recordFailure(id, attempts, error.code ?? 'unexpected');
        courses.setImportState(id, hasFailed ? 'failed' : 'queued');
        if (isPermanent && source_kind === 'video') {
          videos.markUnavailable(source_id);
        }
      });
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
      for (const courseId of pendingImports.listUnfinishedIds()) {
        const pendingImport = getCurrentImport(courseId);
        if (pendingImport && root.device.is_online) {
          await runImport(pendingImport);
        }
      }
    }

    function handleReconnection() {
      unreachableIds.clear();
      self.processQueue();
    }

    return {
      initializeStore() {
        addDisposer(self, () => clearTimeout(retryTimeoutId));
        addDisposer(
          self,
          reaction(
            () => root.device.is_online,
            isOnline => isOnline && handleReconnection(),
          ),
        );
        // A failed write, as on a full disk, must not stop the launch.
        root.feedback.runReportingErrors(courses.requeueInterruptedImports);
        self.processQueue();
      },

      // Only one import is in progress at a time.
      processQueue() {
        return enqueueTask(runQueuedImports).catch(root.feedback.showError);
      },

      setProgress(progress) {
        self.progress = progress;
      },

      // A null notebookId asks for a new notebook, and an omitted one keeps the course's notebook.
      queueImport({link, notebookId, title = ''}) {
        const source = getCourseSource(link);
        writeData(self, () => {
          courses.queueCourse({...source, title});
          pendingImports.saveImport(source.id, formatLectureLink(link));
          if (notebookId !== undefined) {
            courses.setNotebook(source.id, notebookId);
          }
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
