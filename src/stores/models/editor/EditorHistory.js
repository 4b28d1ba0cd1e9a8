import {observable} from 'mobx';
import {getEnv, types} from 'mobx-state-tree';
import {
  EMPTY_HISTORY,
  hasChanges,
  recordEdit,
  recordRedo,
  recordUndo,
} from '../../../ink/edit_history';
import {intersectsBounds} from '../../../ink/item_bounds';
import {findItemsByIds, getNextZ} from '../../../ink/item_list';
import {getItemsBounds} from '../../../ink/item_transforms';
import {POINT_STRIDE} from '../../../ink/stroke_points';

// Edits to the items of a page, and each page's undo history.
export const EditorHistory = types
  .model('EditorHistory')
  .volatile(() => ({
    histories: observable.map({}, {deep: false}),
    // {page_id, x, y} of the end of the latest stroke.
    last_pen_position: null,
  }))
  .views(self => ({
    getHistory(pageId) {
      return self.histories.get(pageId) ?? EMPTY_HISTORY;
    },
    get can_undo() {
      return self.getHistory(self.current_page_id).undoEdits.length > 0;
    },
    get can_redo() {
      return self.getHistory(self.current_page_id).redoEdits.length > 0;
    },
  }))
  .actions(self => {
    const {storage, crypto} = getEnv(self);

    // Every edit, undo and redo passes through here, and is one transaction.
    function commitEdit(pageId, edit, history) {
      self.getPage(pageId).replaceItems(edit.before, edit.after);
      self.histories.set(pageId, history);
      storage.saveChange({pageId, edit});
    }

    // Scrolls to a change that is off screen, so that undo never removes ink unseen.
    function commitHistoryStep(edit, history) {
      const pageId = self.current_page_id;
      commitEdit(pageId, edit, history);
      self.clearSelection();
      self.endElementEditing();
      const bounds = getItemsBounds(edit.before.concat(edit.after));
      if (!intersectsBounds(bounds, self.getVisibleBounds(pageId))) {
        self.scrollToPage(pageId, bounds.y);
      }
    }

    return {
      // edit is {op, before, after}. Its page becomes current, so that undo reverses this edit.
      applyEdit(pageId, edit) {
        if (hasChanges(edit) && self.getPage(pageId)) {
          commitEdit(pageId, edit, recordEdit(self.getHistory(pageId), edit));
          self.setCurrentPage(pageId);
        }
      },

      undoEdit() {
        const history = self.getHistory(self.current_page_id);
        if (self.can_undo) {
          const {before, after} = history.undoEdits.at(-1);
          commitHistoryStep(
            {before: after, after: before},
            recordUndo(history),
          );
        }
      },

      redoEdit() {
        const history = self.getHistory(self.current_page_id);
        if (self.can_redo) {
          commitHistoryStep(history.redoEdits.at(-1), recordRedo(history));
        }
      },

      // Adds items above all others, each with a new id and z, and returns the added items.
      addItems(pageId, items, {coalesce = false} = {}) {
        const firstZ = getNextZ(self.getPage(pageId).items);
        const after = items.map((item, index) => ({
          ...item,
          id: crypto.createUuid(),
          z: firstZ + index,
        }));
        const coalescingKey = coalesce && self.getCoalescingKey(after[0].id);
        self.applyEdit(pageId, {op: 'add', before: [], after, coalescingKey});
        return after;
      },

      // stroke is a stroke record without id and z.
      addStroke(pageId, stroke) {
        const [x, y] = stroke.points.subarray(-POINT_STRIDE);
        self.addItems(pageId, [stroke]);
        self.last_pen_position = {page_id: pageId, x, y};
      },

      removeItems(pageId, ids, {coalesce = false} = {}) {
        self.applyEdit(pageId, {
          op: 'remove',
          before: findItemsByIds(self.getPage(pageId)?.items ?? [], ids),
          after: [],
          coalescingKey: coalesce && self.getCoalescingKey(ids[0]),
        });
      },

      discardPageHistory(pageId) {
        self.histories.delete(pageId);
        if (self.last_pen_position?.page_id === pageId) {
          self.last_pen_position = null;
        }
      },
    };
  });
