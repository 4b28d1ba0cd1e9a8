import {getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {isPermanentLectureError, LecturesApi} from '../../api/LecturesApi';
import {formatLectureLink, getCourseSource} from '../../utils/lecture_sources';
import {writeData} from '../repository_access';

// The state of the import sheet.
export const ImportDraft = types
  .model('ImportDraft', {
    is_open: true,
    text: '',
    // Matters only for a link that names both a video and a playlist.
    scope: types.optional(types.enumeration(['video', 'playlist']), 'playlist'),
    chosen_notebook_id: types.maybeNull(types.string),
    first_page: types.frozen(null),
    error_code: types.maybeNull(types.string),
    is_queued: false,
    summary_lines: types.frozen(null),
  })
  .views(self => ({
    get parsed_link() {
      return parseLectureLink(self.text);
    },
    get has_scope_choice() {
      return Boolean(self.parsed_link?.videoId && self.parsed_link.playlistId);
    },
    get link() {
      return self.has_scope_choice && self.scope === 'video'
        ? {...self.parsed_link, playlistId: null}
        : self.parsed_link;
    },
    get url() {
      return self.link && formatLectureLink(self.link);
    },
    get course_id() {
      return self.link && getCourseSource(self.link).id;
    },
    get course() {
      return getRoot(self).courses.getCourse(self.course_id);
    },
    get has_pending_import() {
      return Boolean(self.course) && self.course.import_state !== 'done';
    },
    // undefined stands for a new notebook named after the course.
    get notebook() {
      const {courses, library} = getRoot(self);
      const isSingleVideo = self.link?.playlistId === null;
      const course =
        self.course ??
        (isSingleVideo ? courses.findCourseOfVideo(self.link.videoId) : null);
      const notebookId = self.chosen_notebook_id ?? course?.notebook_id;
      return notebookId ? library.getNotebook(notebookId) : undefined;
    },
    get step() {
      if (self.summary_lines) {
        return 'summary';
      }
      if (!self.link || self.error_code) {
        return 'entry';
      }
      if (self.is_queued) {
        // The user can remove a failed import from within the sheet.
        return self.has_pending_import ? 'queued' : 'entry';
      }
      return self.first_page ? 'confirmation' : 'loading';
    },
    // Whether the link needs no further answer from the user.
    get has_outcome() {
      return self.is_queued || self.error_code !== null;
    },
    isShowingImport(courseId) {
      return self.is_open && self.is_queued && self.course_id === courseId;
    },
  }))
  .actions(self => {
    let lookupCount = 0;
    // The course whose import this draft added to the queue, rather than found there.
    let addedCourseId = null;
    // The notebook that the finished import created because none was chosen.
    let defaultNotebookId = null;

    function replaceNotebook(notebookId) {
      writeData(self, ({courses, deletedItems, notes}) => {
        courses.setNotebook(self.course_id, notebookId);
        if (
          defaultNotebookId !== null &&
          defaultNotebookId !== notebookId &&
          notes.countNotes(defaultNotebookId) === 0
        ) {
          deletedItems.purgeItems([{kind: 'notebook', id: defaultNotebookId}]);
        }
      });
    }

    function applyLookup({firstPage, error}) {
      if (firstPage) {
        self.first_page = firstPage;
      } else if (isPermanentLectureError(error)) {
        self.error_code = error.code;
      } else {
        self.queueImport();
      }
    }

    async function lookUpLink() {
      const {url} = self;
      const lookupNumber = ++lookupCount;
      self.first_page = null;
      self.is_queued = false;
      self.error_code = url ? null : 'unsupported_link';
      if (url && getRoot(self).device.is_offline) {
        self.queueImport();
      } else if (url) {
        const result = await new LecturesApi(getEnv(self)).fetchPage(url).then(
          firstPage => ({firstPage}),
          error => ({error}),
        );
        if (isAlive(self) && self.is_open && lookupNumber === lookupCount) {
          self.applyLookup(result);
        }
      }
    }

    function startLookup() {
      return getRoot(self).feedback.runReportingErrors(self.lookUpLink);
    }

    return {
      applyLookup,
      lookUpLink,

      submitText(text) {
        self.text = text;
        return startLookup();
      },

      selectScope(scope) {
        if (scope === self.scope) {
          return;
        }
        if (addedCourseId === self.course_id) {
          getRoot(self).imports.removeImport(addedCourseId);
        }
        self.scope = scope;
        return startLookup();
      },

      selectNotebook(notebookId) {
        self.chosen_notebook_id = notebookId;
        if (self.step === 'queued') {
          self.queueImport();
        } else if (self.step === 'summary') {
          // The import finished while the notebook picker was open.
          replaceNotebook(notebookId);
        }
      },

      queueImport() {
        if (!self.has_pending_import) {
          addedCourseId = self.course_id;
        }
        const completion = getRoot(self).imports.queueImport({
          link: self.link,
          notebookId: self.notebook?.id ?? null,
          title: self.first_page?.title,
        });
        self.is_queued = true;
        getRoot(self).shares.finishShare(self.text);
        return completion;
      },

      setSummary(summaryLines, {hasNewNotebook}) {
        self.summary_lines = summaryLines;
        defaultNotebookId = hasNewNotebook ? self.course.notebook_id : null;
      },

      closeDraft() {
        self.is_open = false;
      },
    };
  });
