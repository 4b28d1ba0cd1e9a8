import {addDisposer, getEnv, getRoot, types} from 'mobx-state-tree';
import {parseLectureLink} from '@scrawlback/common/lecture_link.js';
import {formatLectureLink} from '../utils/lecture_sources';

// Texts shared into the app that the import sheet has yet to answer, oldest first.
export const ShareStore = types
  .model('ShareStore', {pending_texts: types.array(types.string)})
  .views(self => ({
    get next_text() {
      return self.pending_texts.length > 0 ? self.pending_texts[0] : null;
    },
  }))
  .actions(self => {
    const {incomingShares, repositories} = getEnv(self);

    function handleShareEvent() {
      getRoot(self).feedback.runReportingErrors(self.receiveShares);
    }

    return {
      initializeStore() {
        self.pending_texts = repositories.pendingImports.listReceivedUrls();
        addDisposer(self, incomingShares.subscribe(handleShareEvent));
        handleShareEvent();
      },

      // The system's copy is cleared only after the link is in the database.
      receiveShares() {
        for (const sharedText of incomingShares.getSharedTexts()) {
          const link = parseLectureLink(sharedText);
          const text = link ? formatLectureLink(link) : sharedText;
          if (link) {
            repositories.pendingImports.saveReceivedUrl(text);
          }
          if (!self.pending_texts.includes(text)) {
            self.pending_texts.push(text);
          }
        }
        incomingShares.clearSharedTexts();
      },

      finishShare(text) {
        self.pending_texts.remove(text);
        repositories.pendingImports.deleteReceivedUrl(text);
      },
    };
  });
