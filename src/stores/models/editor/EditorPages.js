import {getEnv, types} from 'mobx-state-tree';
import {AppError} from '../../../utils/app_error';
import {clampValue} from '../../../utils/numbers';
import {Page} from '../Page';

export const MAX_PAGE_COUNT = 500;

function insertAtIndex(values, index, value) {
  return [...values.slice(0, index), value, ...values.slice(index)];
}

// The note's list of pages. These operations are not part of any page's undo history.
export const EditorPages = types
  .model('EditorPages')
  .volatile(() => ({pages: []}))
  .views(self => ({
    get can_add_page() {
      return self.pages.length < MAX_PAGE_COUNT;
    },
    get can_delete_page() {
      return self.pages.length > 1;
    },
    getPageIndex(pageId) {
      return self.pages.findIndex(page => page.id === pageId);
    },
    getPage(pageId) {
      return self.pages[self.getPageIndex(pageId)];
    },
  }))
  .actions(self => {
    const {storage, crypto} = getEnv(self);

    function insertPage(index, background, items) {
      if (!self.can_add_page) {
        throw new AppError(
          'page_limit_reached',
          `Note ${self.note_id} already has ${MAX_PAGE_COUNT} pages`,
          {maxCount: MAX_PAGE_COUNT},
        );
      }
      const page = new Page({id: crypto.createUuid(), background}, storage);
      const after = items.map(item => ({...item, id: crypto.createUuid()}));
      self.pages = insertAtIndex(self.pages, index, page);
      storage.saveChange({
        pages: self.pages,
        pageEdits: [{pageId: page.id, edit: {before: [], after}}],
      });
      self.scrollToPage(page.id);
      return page;
    }

    return {
      afterCreate() {
        self.pages = storage.readPages().map(row => new Page(row, storage));
      },

      // Returns the new page. Throws page_limit_reached.
      addPage(afterIndex = self.pages.length - 1) {
        return insertPage(afterIndex + 1, self.default_background, []);
      },

      // Returns the new page. Throws page_limit_reached.
      duplicatePage(pageId) {
        const {background, items} = self.getPage(pageId);
        return insertPage(self.getPageIndex(pageId) + 1, background, items);
      },

      // Throws last_page_required.
      deletePage(pageId) {
        const index = self.getPageIndex(pageId);
        if (index === -1) {
          return;
        }
        if (!self.can_delete_page) {
          throw new AppError(
            'last_page_required',
            `pageId ${pageId} is the only page of note ${self.note_id}`,
          );
        }
        self.clearSelection();
        self.endElementEditing();
        self.discardPageHistory(pageId);
        self.pages = self.pages.filter(page => page.id !== pageId);
        storage.saveChange({pages: self.pages, deletedPageIds: [pageId]});
        if (self.current_page_id === pageId) {
          self.scrollToPage((self.pages[index] ?? self.pages.at(-1)).id);
        }
      },

      movePage(pageId, toIndex) {
        const movedPage = self.getPage(pageId);
        if (!movedPage) {
          return;
        }
        const otherPages = self.pages.filter(page => page !== movedPage);
        const index = clampValue(toIndex, 0, otherPages.length);
        self.pages = insertAtIndex(otherPages, index, movedPage);
        storage.saveChange({pages: self.pages});
      },

      // With allPages, pages added later get the background too.
      setBackground(background, {allPages = false} = {}) {
        const pages = allPages ? self.pages : [self.current_page];
        pages.forEach(page => page.setBackground(background));
        if (allPages) {
          self.default_background = background;
        }
        storage.saveChange({
          pages: self.pages,
          defaultBackground: allPages ? background : null,
        });
      },
    };
  });
