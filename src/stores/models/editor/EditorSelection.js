import {getEnv, types} from 'mobx-state-tree';
import {getItemBounds, intersectsBounds} from '../../../ink/item_bounds';
import {findItemsByIds, listItemIds} from '../../../ink/item_list';
import {
  getCenter,
  getItemsBounds,
  moveItemsWithinPage,
} from '../../../ink/item_transforms';
import {
  getSelectionFrame,
  getSingleElement,
} from '../../../ink/selection_geometry';

const COPY_OFFSET = {dx: 20, dy: 20};
const RECOLORABLE_KINDS = ['stroke', 'shape', 'text'];

function isHighlight(item) {
  return item.tool === 'highlighter';
}

function recolorItem(item, color) {
  return item.kind === 'stroke'
    ? {...item, color}
    : {...item, payload: {...item.payload, color}};
}

// Items that are outside visibleBounds move to its centre.
function moveItemsIntoView(items, visibleBounds) {
  const bounds = getItemsBounds(items);
  if (intersectsBounds(bounds, visibleBounds)) {
    return items;
  }
  const source = getCenter(bounds);
  const target = getCenter(visibleBounds);
  return moveItemsWithinPage(items, {
    dx: target.x - source.x,
    dy: target.y - source.y,
  });
}

export const EditorSelection = types
  .model('EditorSelection', {
    // True while a drag draws the selection on the live layer instead of the page. Any change of
    // the selection resets it, which cancels the drag.
    is_selection_lifted: false,
  })
  .volatile(() => ({selected_page_id: null, selected_item_ids: []}))
  .views(self => ({
    // {page_id, items} with at least one item, or null.
    get selection() {
      const page = self.selected_page_id && self.getPage(self.selected_page_id);
      const items = page
        ? findItemsByIds(page.items, self.selected_item_ids)
        : [];
      return items.length > 0 ? {page_id: page.id, items} : null;
    },
    get selection_frame() {
      return self.selection && getSelectionFrame(self.selection.items);
    },
    get is_selection_visible() {
      return (
        self.selection !== null &&
        self.isAreaVisible(
          self.selection.page_id,
          getItemBounds(self.selection_frame),
        )
      );
    },
    get can_edit_selection() {
      return Boolean(self.selection && getSingleElement(self.selection.items));
    },
    get lifted_item_ids() {
      return new Set(self.is_selection_lifted ? self.selected_item_ids : []);
    },
    // What the tiles leave out, because the overlay or the live layer shows it.
    get hidden_item_ids() {
      return self.editing_target
        ? new Set([self.editing_target.element_id])
        : self.lifted_item_ids;
    },
    // Highlights that are selected with ink keep their colour, or they would hide that ink.
    get recolorable_items() {
      const items = (self.selection?.items ?? []).filter(item =>
        RECOLORABLE_KINDS.includes(item.kind),
      );
      return items.every(isHighlight)
        ? items
        : items.filter(item => !isHighlight(item));
    },
    get can_paste() {
      return getEnv(self).root.workspace.clipboard_items.length > 0;
    },
  }))
  .actions(self => {
    const {workspace} = getEnv(self).root;

    function addSelectedCopies(pageId, items) {
      self.selectItems(pageId, listItemIds(self.addItems(pageId, items)));
    }

    return {
      selectItems(pageId, ids) {
        self.selected_page_id = pageId;
        self.selected_item_ids = ids;
        self.is_selection_lifted = false;
        self.setCurrentPage(pageId);
      },

      clearSelection() {
        self.selected_page_id = null;
        self.is_selection_lifted = false;
      },

      setSelectionLifted(isLifted) {
        self.is_selection_lifted = isLifted;
      },

      // transformedItems are the selected items after a move, a resize or a rotation, in the
      // coordinates of the page with targetPageId.
      transformSelection(transformedItems, targetPageId) {
        const {selection} = self;
        if (targetPageId === selection.page_id) {
          self.applyEdit(targetPageId, {
            op: 'transform',
            before: selection.items,
            after: transformedItems,
          });
        } else {
          const items = self.transferItems(
            selection,
            targetPageId,
            transformedItems,
          );
          self.selectItems(targetPageId, listItemIds(items));
        }
      },

      // point is the tapped page point, if any.
      editSelection(point) {
        const {page_id, items} = self.selection;
        self.beginElementEditing(page_id, items[0].id, point);
      },

      recolorSelection(color) {
        const before = self.recolorable_items;
        const after = before.map(item => recolorItem(item, color));
        self.applyEdit(self.selected_page_id, {op: 'edit', before, after});
      },

      deleteSelection() {
        self.removeItems(self.selected_page_id, self.selected_item_ids);
        self.clearSelection();
      },

      duplicateSelection() {
        const {page_id, items} = self.selection;
        addSelectedCopies(page_id, moveItemsWithinPage(items, COPY_OFFSET));
      },

      copySelection() {
        workspace.setClipboard(self.selection.items, self.notebook_id);
      },

      cutSelection() {
        self.copySelection();
        self.deleteSelection();
      },

      // The pasted items replace the clipboard's, so that repeated pastes do not cover each other.
      pasteClipboard() {
        const pageId = self.current_page.id;
        const items = moveItemsIntoView(
          moveItemsWithinPage(workspace.clipboard_items, COPY_OFFSET),
          self.getVisibleBounds(pageId),
        );
        addSelectedCopies(pageId, items);
        workspace.setClipboard(items, self.notebook_id);
      },
    };
  });
