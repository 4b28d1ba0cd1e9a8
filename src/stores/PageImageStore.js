import {reaction, when} from 'mobx';
import {addDisposer, getEnv, getRoot, isAlive, types} from 'mobx-state-tree';
import {PAGE_BOUNDS} from '../ink/page_size';
import {renderPagePng} from '../rendering/page_images';
import {forEachInTimeSlices, yieldToEventLoop} from '../rendering/time_slicing';
import {computeChipCrop} from '../utils/chip_crop';
import {createTaskQueue} from '../utils/task_queue';

const CACHE_DIRECTORY = 'cache/page_images';
const CLEANUP_DELAY_MS = 5000;
// Longer than the pause between two strokes or keystrokes.
const EDIT_IDLE_TIMEOUT_MS = 800;
// Widths are rounded up to a step, so that similar sizes share a file.
const WIDTH_STEP_PX = 128;
const MAX_WIDTH_PX = 1280;

function getPageDirectory(pageId) {
  return `${CACHE_DIRECTORY}/${pageId}`;
}

function getCachePath(page, {widthPx, chipId = 'page'}) {
  const name = [page.revision, widthPx, encodeURIComponent(chipId)].join('_');
  return `${getPageDirectory(page.id)}/${name}.png`;
}

// Returns the {background, items, bounds} to draw, or null if the chip is gone.
function selectContent({background}, items, chipId) {
  if (!chipId) {
    return {background, items, bounds: PAGE_BOUNDS};
  }
  const chip = items.find(item => item.id === chipId);
  return chip ? {background: 'plain', ...computeChipCrop(chip, items)} : null;
}

function roundWidth(widthPx) {
  const stepCount = Math.max(Math.ceil(widthPx / WIDTH_STEP_PX), 1);
  return Math.min(stepCount * WIDTH_STEP_PX, MAX_WIDTH_PX);
}

// Thumbnails and crops of saved pages, rendered on demand and cached on disk by page revision.
export const PageImageStore = types
  .model('PageImageStore', {})
  .volatile(() => ({has_recent_edit: false}))
  .views(self => ({
    get is_user_editing() {
      const {editor} = getRoot(self).workspace;
      return editor !== null && (editor.is_writing || self.has_recent_edit);
    },
    canShowPage(pageId) {
      const {pages, notes} = getEnv(self).repositories;
      const page = pages.getPage(pageId);
      return (
        Boolean(page) &&
        getRoot(self).lock.canAccess(notes.getNote(page.note_id).notebook_id)
      );
    },
  }))
  .actions(self => {
    const {files, fonts, repositories} = getEnv(self);
    const runInOrder = createTaskQueue();
    let cleanupTimer = null;
    let idleTimer = null;

    // Tasks run one at a time, and none starts while the user writes or types.
    function enqueueTask(task, signal) {
      const isNeeded = () => isAlive(self) && !signal?.aborted;
      return runInOrder(async () => {
        if (isNeeded()) {
          await yieldToEventLoop();
          await when(() => !isAlive(self) || !self.is_user_editing);
        }
        return isNeeded() ? task() : null;
      });
    }

    async function findCachedPath(request) {
      const page = repositories.pages.getPage(request.pageId);
      const path = page && getCachePath(page, request);
      return path && (await files.hasFile(path)) ? path : null;
    }

    async function deleteOtherRevisions(page) {
      const directory = getPageDirectory(page.id);
      for (const fileName of await files.listFiles(directory)) {
        if (!fileName.startsWith(`${page.revision}_`)) {
          await files.deletePath(`${directory}/${fileName}`);
        }
      }
    }

    // Resolves to {page, items}, of one revision. page is null if it was deleted meanwhile.
    async function readPage(pageId) {
      const readBatch = repositories.items.createBatchReader(pageId);
      let items = readBatch();
      while (!items) {
        await yieldToEventLoop();
        items = readBatch();
      }
      return {page: repositories.pages.getPage(pageId), items};
    }

    async function renderToCache(request) {
      if (!isAlive(self) || !self.canShowPage(request.pageId)) {
        return null;
      }
      const {page, items} = await readPage(request.pageId);
      const content = page && selectContent(page, items, request.chipId);
      if (!content) {
        return null;
      }
      const bytes = await renderPagePng({files, fonts}, content, {
        widthPx: request.widthPx,
        bounds: content.bounds,
      });
      const path = getCachePath(page, request);
      await files.writeBytes(path, bytes);
      await deleteOtherRevisions(page);
      return path;
    }

    function handleSaveCountChange(saveCount, previousSaveCount) {
      if (saveCount > previousSaveCount) {
        self.setRecentEdit(true);
        clearTimeout(idleTimer);
        idleTimer = setTimeout(
          () => self.setRecentEdit(false),
          EDIT_IDLE_TIMEOUT_MS,
        );
      }
    }

    function scheduleCleanup() {
      clearTimeout(cleanupTimer);
      cleanupTimer = setTimeout(
        () => self.deleteImagesOfDeletedPages().catch(console.error),
        CLEANUP_DELAY_MS,
      );
    }

    return {
      initializeStore() {
        addDisposer(
          self,
          reaction(() => getRoot(self).data_revision, scheduleCleanup),
        );
        addDisposer(
          self,
          reaction(
            () => getRoot(self).workspace.editor?.save_count,
            handleSaveCountChange,
          ),
        );
        addDisposer(self, () => {
          clearTimeout(cleanupTimer);
          clearTimeout(idleTimer);
        });
      },

      setRecentEdit(hasRecentEdit) {
        self.has_recent_edit = hasRecentEdit;
      },

      // With chipId, the image is a crop of the writing next to that chip. Resolves to null if the
      // page or chip is gone, its notebook is locked, or signal aborts the render.
      async loadImageUri({pageId, chipId, widthPx, signal}) {
        if (!self.canShowPage(pageId)) {
          return null;
        }
        const request = {pageId, chipId, widthPx: roundWidth(widthPx)};
        const path =
          (await findCachedPath(request)) ??
          (await enqueueTask(
            // An earlier task may have rendered the same image in the meantime.
            async () =>
              (await findCachedPath(request)) ?? renderToCache(request),
            signal,
          ));
        return path && files.getUri(path);
      },

      deleteImagesOfDeletedPages() {
        return enqueueTask(async () =>
          forEachInTimeSlices(
            await files.listFiles(CACHE_DIRECTORY),
            pageId =>
              !repositories.pages.getPage(pageId) &&
              files.deletePath(getPageDirectory(pageId)),
          ),
        );
      },
    };
  });
