import {getRoot, types} from 'mobx-state-tree';
import {
  createTitleIndex,
  findInTitleIndex,
  parseSearchWords,
} from '../../utils/search_text';
import {readData} from '../repository_access';

export const MAX_ELEMENT_RESULTS = 100;

// The title indexes are computed values: they are built at the first keystroke, and kept for as
// long as a component shows results.
export const LibrarySearch = types.model('LibrarySearch', {}).views(self => ({
  get accessible_notebook_ids() {
    const {library, lock} = getRoot(self);
    return library.notebooks.filter(lock.canAccessNotebook).map(({id}) => id);
  },
  get skips_locked_notebooks() {
    return (
      self.accessible_notebook_ids.length <
      getRoot(self).library.notebooks.length
    );
  },
  get notebook_index() {
    return createTitleIndex(getRoot(self).library.notebooks);
  },
  get note_index() {
    return createTitleIndex(
      readData(self, ({search}) =>
        search.listNoteTitles(self.accessible_notebook_ids),
      ),
    );
  },
  get lecture_index() {
    return createTitleIndex(
      readData(self, ({search}) => search.listLectureTitles()),
    );
  },

  // A result contains every word of query, in any order.
  findResults(query) {
    const words = parseSearchWords(query);
    if (words.length === 0) {
      return {
        words,
        notebooks: [],
        notes: [],
        lectures: [],
        elements: [],
        hasMoreElements: false,
      };
    }
    const notes = findInTitleIndex(self.note_index, words);
    const noteVideoIds = new Set(notes.map(note => note.video_id));
    const elements = readData(self, ({search}) =>
      search.findElements({
        words,
        notebookIds: self.accessible_notebook_ids,
        limit: MAX_ELEMENT_RESULTS + 1,
      }),
    );
    return {
      words,
      notebooks: findInTitleIndex(self.notebook_index, words),
      notes,
      lectures: findInTitleIndex(self.lecture_index, words).filter(
        ({id}) => !noteVideoIds.has(id),
      ),
      elements: elements.slice(0, MAX_ELEMENT_RESULTS),
      hasMoreElements: elements.length > MAX_ELEMENT_RESULTS,
    };
  },
}));
