import {comparer, reaction, untracked} from 'mobx';
import {getItemBounds} from '../../ink/item_bounds';
import {getPageTop, listPageAreas} from '../../ink/viewport_geometry';
import {REVEAL_MARGIN} from './viewport_camera';

// In page points: the space above a requested page, and above a requested line.
const PAGE_TOP_MARGIN = 14;
const LINE_TOP_MARGIN = 140;

function applyScrollRequest(editor, camera, {page_id, page_y, page_x}) {
  const {view} = camera;
  const pageY = Math.max(page_y - LINE_TOP_MARGIN, -PAGE_TOP_MARGIN);
  const top = getPageTop(editor.getPageIndex(page_id)) + pageY;
  camera.jumpToView({
    left:
      page_x === undefined ? view.left : page_x - REVEAL_MARGIN / view.scale,
    // The camera clamps -Infinity to the start of the note, at any view size.
    top: top < 0 ? -Infinity : top,
  });
}

// Keeps the current page still when pages before it are added, moved or deleted.
function followPageList(editor, camera, previousPages) {
  const previousIndex = previousPages.indexOf(editor.current_page);
  const shift =
    getPageTop(editor.current_page_index) - getPageTop(previousIndex);
  camera.jumpToView({top: camera.view.top + shift});
}

function revealEditedElement(editor, camera) {
  const {view} = camera;
  const {page_id, point} = editor.editing_target;
  const elementBounds = getItemBounds(editor.editing_element);
  const isTooTall =
    elementBounds.h * view.scale + 2 * REVEAL_MARGIN > view.height;
  // Without a tapped point, the caret is at the end of the text.
  const caretY = point?.y ?? elementBounds.y + elementBounds.h;
  camera.revealPageBounds(
    page_id,
    isTooTall ? {...elementBounds, y: caretY, h: 0} : elementBounds,
  );
}

// A small scroll does not move undo to another page than the one just written on.
function updateVisiblePages(editor, camera, hasCenterChanged) {
  const {pages} = editor;
  const areas = listPageAreas(camera.view, pages.length).map(
    ({pageIndex, bounds}) => ({
      pageId: pages[pageIndex].id,
      bounds,
    }),
  );
  editor.setVisibleAreas(areas);
  const isCurrentVisible = areas.some(
    area => area.pageId === editor.current_page_id,
  );
  if (!isCurrentVisible || (hasCenterChanged && camera.isMoving)) {
    editor.setCurrentPage(pages[findCenterIndex(camera)].id);
  }
}

function findCenterIndex(camera) {
  return camera.findPageIndex(camera.view.height / 2);
}

// Keeps the camera and the editor's position in step. Returns the reactions' disposers.
export function connectCamera(editor, camera) {
  return [
    reaction(
      () => ({request: editor.scroll_request, pages: editor.pages}),
      ({request}, previous) => {
        if (request === previous?.request) {
          followPageList(editor, camera, previous.pages);
        } else {
          applyScrollRequest(editor, camera, request);
        }
        updateVisiblePages(editor, camera, false);
      },
      {fireImmediately: true},
    ),
    reaction(
      () => ({
        view: camera.view,
        centerIndex: untracked(() => findCenterIndex(camera)),
      }),
      ({centerIndex}, previous) =>
        updateVisiblePages(
          editor,
          camera,
          centerIndex !== previous.centerIndex,
        ),
    ),
    reaction(
      () => camera.nearbyPageIds,
      pageIds => editor.retainPages(pageIds),
    ),
    reaction(
      () =>
        editor.editing_element && [
          editor.editing_target,
          editor.editing_element.h,
          camera.restingView.height,
        ],
      trigger => trigger && revealEditedElement(editor, camera),
      {equals: comparer.shallow},
    ),
  ];
}
