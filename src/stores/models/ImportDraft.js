import {getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {isPermanentLectureError, LecturesApi} from '../../api/LecturesApi';
import {formatLectureLink, getCourseSource} from '../../utils/lecture_sources';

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
    // undefined stands for a new notebook named after the course.
    get notebook() {
      const notebookId = self.chosen_notebook_id ?? self.course?.notebook_id;
      return notebookId
        ? getRoot(self).library.getNotebook(notebookId)
        : undefined;
    },
    get step() {
      if (self.summary_lines) {
        return 'summary';
      }
      if (!self.link || self.error_code) {
        return 'entry';
      }
      if (self.is_queued) {
        const wasRemoved = !self.course || self.course.import_state === 'done';
        return wasRemoved ? 'entry' : 'queued';
      }
      return self.first_page ? 'confirmation' : 'loading';
    },
  }))
  .actions(self => {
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
        if (isAlive(self) && self.is_open && self.url === url) {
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
        if (self.is_queued) {
          getRoot(self).imports.removeImport(self.course_id);
        }
        self.scope = scope;
        return startLookup();
      },

      selectNotebook(notebookId) {
        self.chosen_notebook_id = notebookId;
        if (self.step === 'queued') {
          self.queueImport();
        }
      },

      queueImport() {
        const completion = getRoot(self).imports.queueImport({
          link: self.link,
          notebookId: self.notebook?.id,
          title: self.first_page?.title,
        });
        self.is_queued = true;
        getRoot(self).shares.finishShare(self.text);
        return completion;
      },

      setSummary(summaryLines) {
        self.summary_lines = summaryLines;
      },

      closeDraft() {
        self.is_open = false;
      },
    };
  });
