import {observable} from 'mobx';
import {getEnv, types} from 'mobx-state-tree';
import {
  EMPTY_HISTORY,
  getRedoStep,
  getUndoStep,
  hasChanges,
  recordEdit,
} from '../../../ink/edit_history';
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

    // Every edit, undo and redo passes through here, and is one transaction. steps is
    // [{pageId, edit, history}].
    function commitSteps(steps) {
      for (const {pageId, edit, history} of steps) {
        self.getPage(pageId).replaceItems(edit.before, edit.after);
        self.histories.set(pageId, history);
      }
      storage.saveChange({pageEdits: steps});
    }

    function createEditStep(pageId, edit) {
      return {pageId, edit, history: recordEdit(self.getHistory(pageId), edit)};
    }

    // The two halves of a transfer step together, unless the other page has a later edit.
    function listLinkedSteps(getStep, transferId) {
      return [...self.histories]
        .map(([pageId, history]) => ({pageId, ...getStep(history)}))
        .filter(({edit}) => edit?.transferId === transferId);
    }

    // Scrolls to a change that is off screen, so that undo never removes or moves ink unseen.
    function revealStep({pageId, edit: {before, after}}) {
      const bounds = getItemsBounds(after.length > 0 ? after : before);
      self.setCurrentPage(pageId);
      if (!self.isAreaVisible(pageId, bounds)) {
        self.scrollToPage(pageId, bounds.y, bounds.x);
      }
    }

    // getStep is getUndoStep or getRedoStep.
    function commitHistoryStep(getStep) {
      const pageId = self.current_page_id;
      const step = getStep(self.getHistory(pageId));
      if (!step) {
        return;
      }
      const {transferId} = step.edit;
      const steps = transferId
        ? listLinkedSteps(getStep, transferId)
        : [{pageId, ...step}];
      commitSteps(steps);
      self.clearSelection();
      self.endElementEditing();
      // Of a transfer's two steps, this is the one that receives the items.
      revealStep(steps.find(({edit}) => edit.after.length > 0) ?? steps[0]);
    }

    // The copies have new ids, and are above all items of the page.
    function copyItemsToPage(pageId, items) {
      const firstZ = getNextZ(self.getPage(pageId).items);
      return items.map((item, index) => ({
        ...item,
        id: crypto.createUuid(),
        z: firstZ + index,
      }));
    }

    return {
      // edit is {op, before, after}. Its page becomes current, so that undo reverses this edit.
      applyEdit(pageId, edit) {
        if (hasChanges(edit) && self.getPage(pageId)) {
          commitSteps([createEditStep(pageId, edit)]);
          self.setCurrentPage(pageId);
        }
      },

      undoEdit() {
        commitHistoryStep(getUndoStep);
      },

      redoEdit() {
        commitHistoryStep(getRedoStep);
      },

      // Adds copies of items, and returns them.
      addItems(pageId, items, {coalesce = false} = {}) {
        const after = copyItemsToPage(pageId, items);
        const coalescingKey = coalesce && self.getCoalescingKey(after[0].id);
        self.applyEdit(pageId, {op: 'add', before: [], after, coalescingKey});
        return after;
      },

      // Removes source.items from source.page_id, and adds copies of items to another page.
      // Returns the copies.
      transferItems(source, pageId, items) {
        const after = copyItemsToPage(pageId, items);
        const transferId = crypto.createUuid();
        commitSteps([
          createEditStep(source.page_id, {
            op: 'remove',
            before: source.items,
            after: [],
            transferId,
          }),
          createEditStep(pageId, {op: 'add', before: [], after, transferId}),
        ]);
        return after;
      },

      // stroke is a stroke record without id and z. Returns the added item.
      addStroke(pageId, stroke) {
        const [x, y] = stroke.points.subarray(-POINT_STRIDE);
        self.last_pen_position = {page_id: pageId, x, y};
        return self.addItems(pageId, [stroke])[0];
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
