import {comparer, reaction} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {getCenter} from '../ink/item_transforms';
import {PAGE_BOUNDS, PAGE_WIDTH} from '../ink/page_size';
import {isLineShape} from '../ink/selection_geometry';
import {measureElementHeight} from '../rendering/element_layout';
import {AppError} from '../utils/app_error';
import {isBlankTextBox} from '../utils/text_box';
import {
  createContinuationDraft,
  createImageDraft,
  createShapeDraft,
  createStickerDraft,
  DEFAULT_DRAFTS,
} from './elements/element_drafts';
import {findFreeBox} from './elements/element_placement';
import {importImage} from './elements/image_import';
import {findCellAtPoint, getCellCenter} from './elements/table_geometry';
import {fitElementToPayload} from './elements/text_fitting';

const FIRST_CELL = {row: 0, column: 0};

// Inserts elements into the open note, and changes the one that is being edited.
export const ElementStore = types
  .model('ElementStore', {})
  .volatile(() => ({
    // The {row, column} that has the cursor in the edited table.
    selected_cell: FIRST_CELL,
    // Why the latest change was refused. A toast would be behind the keyboard.
    editing_error: null,
    is_picking_image: false,
  }))
  .views(self => ({
    get editor() {
      return getRoot(self).workspace.editor;
    },
    // Chips are edited in a sheet instead.
    get edited_element() {
      const element = self.editor?.editing_element;
      return element && element.kind !== 'timestamp' ? element : null;
    },
    get is_editing() {
      return self.edited_element !== null;
    },
  }))
  .actions(self => {
    const {fonts, i18n, linking} = getEnv(self);

    function removeBlankTextBox(editor, {page_id, element_id}) {
      const element = editor.getItem(page_id, element_id);
      if (element && isBlankTextBox(element)) {
        editor.removeItems(page_id, [element_id], {coalesce: true});
      }
    }

    // Without free space in view or in fallbackArea, the element goes to the centre of the view.
    function insertDraft(draft, fallbackArea) {
      const {editor} = self;
      const {id: pageId, items} = editor.current_page;
      const visibleArea = editor.getVisibleBounds(pageId);
      const center = getCenter(visibleArea);
      const box =
        findFreeBox(draft, visibleArea, center, items) ??
        (fallbackArea && findFreeBox(draft, fallbackArea, center, items));
      getRoot(self).playback.exitReviewMode();
      return editor.insertElement({...draft, ...box, pageId});
    }

    function insertAndSelect(draft) {
      const {id} = insertDraft(draft);
      self.editor.selectItems(self.editor.current_page.id, [id]);
    }

    function saveChanges(changes, {coalesce = true} = {}) {
      const {page_id, element_id} = self.editor.editing_target;
      self.editor.updateElement(page_id, element_id, changes, {coalesce});
    }

    function saveCenteredChanges({w, h, payload}) {
      const {x, y} = getCenter(self.edited_element);
      saveChanges({x: x - w / 2, y: y - h / 2, w, h, payload});
    }

    async function offerPhotoSettings() {
      const isConfirmed = await getRoot(self).feedback.requestConfirmation({
        title: i18n.t('elements.photoPermissionTitle'),
        message: i18n.t('elements.photoPermissionMessage'),
        confirmLabel: i18n.t('common.openSettings'),
      });
      if (isConfirmed) {
        await linking.openSettings();
      }
    }

    // Resolves to null if no photo was chosen, or if the note closed while the picker was open.
    async function pickImage() {
      const {editor} = self;
      self.setPickingImage(true);
      try {
        const image = await importImage(getEnv(self));
        return isAlive(self) && self.editor === editor ? image : null;
      } catch (error) {
        if (error.code !== 'photo_permission_denied') {
          throw new AppError('image_import_failed', error.message);
        }
        await offerPhotoSettings();
        return null;
      } finally {
        if (isAlive(self)) {
          self.setPickingImage(false);
        }
      }
    }

    return {
      initializeStore() {
        const disposeReaction = reaction(
          () => [self.editor, self.editor?.editing_target],
          self.handleTargetChange,
          {equals: comparer.shallow},
        );
        addDisposer(self, disposeReaction);
      },

      handleTargetChange([, target], [previousEditor, previousTarget]) {
        if (
          previousTarget &&
          previousTarget.element_id !== target?.element_id
        ) {
          removeBlankTextBox(previousEditor, previousTarget);
        }
        self.editing_error = null;
        self.selected_cell =
          self.edited_element?.kind === 'table' && target.point
            ? findCellAtPoint(self.edited_element, target.point, fonts)
            : FIRST_CELL;
      },

      // kind is 'text', 'sticky' or 'table'.
      insertAndEdit(kind) {
        const draft = DEFAULT_DRAFTS[kind];
        const h = Math.max(draft.h, measureElementHeight(draft, fonts));
        const {id} = insertDraft({...draft, h}, PAGE_BOUNDS);
        self.editor.beginElementEditing(self.editor.current_page.id, id);
      },

      // Moves the cursor from the edited text box to a new one on a new page. Throws page_limit_reached.
      continueOnNewPage() {
        const {editor} = self;
        const draft = createContinuationDraft(self.edited_element);
        const page = editor.addPage(
          editor.getPageIndex(editor.editing_target.page_id),
        );
        const {id} = editor.insertElement({
          ...draft,
          h: measureElementHeight(draft, fonts),
        });
        editor.beginElementEditing(page.id, id);
      },

      insertShape(type) {
        insertAndSelect(createShapeDraft(type, getRoot(self).tools.pen.color));
      },

      insertSticker(stickerId) {
        insertAndSelect(createStickerDraft(stickerId));
      },

      setPickingImage(isPickingImage) {
        self.is_picking_image = isPickingImage;
      },

      async insertImage() {
        const image = await pickImage();
        if (image) {
          insertAndSelect(createImageDraft(image));
        }
      },

      async replaceImage() {
        const {id, w, h} = self.edited_element;
        const image = await pickImage();
        if (image && self.edited_element?.id === id) {
          const longEdge = Math.min(Math.max(w, h), PAGE_WIDTH);
          saveCenteredChanges(createImageDraft(image, longEdge));
        }
      },

      setShapeType(type) {
        const {w, h, payload} = self.edited_element;
        const keepsBox = isLineShape(type) === isLineShape(payload.type);
        saveCenteredChanges({
          w,
          h: keepsBox ? h : createShapeDraft(type, payload.color, w).h,
          payload: {type},
        });
      },

      // For payload changes that leave the element's size as it is.
      updateStyle(changes) {
        saveChanges({payload: changes});
      },

      // getChanges(payload) returns changes to text, cells or fontSize. They are saved at once, or
      // refused whole with editing_error. options are those of Editor's updateElement.
      updateContent(getChanges, options) {
        const element = self.edited_element;
        if (!element) {
          return;
        }
        try {
          const payload = {...element.payload, ...getChanges(element.payload)};
          saveChanges(fitElementToPayload(element, payload, fonts), options);
          self.editing_error = null;
        } catch (error) {
          self.editing_error = error;
        }
      },

      // Editing restarts at the cell, so that it scrolls into view and gets its own undo entry.
      selectCell(cell) {
        if (!self.is_editing) {
          return;
        }
        const {page_id, element_id} = self.editor.editing_target;
        const point = getCellCenter(self.edited_element, cell, fonts);
        self.editor.beginElementEditing(page_id, element_id, point);
      },

      // changeTable(payload) adds or removes a row or a column, and the cursor moves to nextCell.
      // Its own undo entry lets undo restore a deleted row with the text just typed in it.
      resizeTable(changeTable, nextCell) {
        self.updateContent(changeTable, {coalesce: false});
        if (!self.editing_error) {
          self.selectCell(nextCell);
        }
      },

      // Leaves the element selected, ready to be moved.
      finishEditing() {
        const {page_id, element_id} = self.editor.editing_target;
        self.editor.endElementEditing();
        self.editor.selectItems(page_id, [element_id]);
      },
    };
  });
