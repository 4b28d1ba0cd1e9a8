import {act, screen} from '@testing-library/react-native';
import {toScreenPoint} from '../../../src/ink/viewport_geometry';
import {createElement} from '../../../test/item_factories';
import {beginSelectionDrag, getViewport} from '../../../test/pointer_input';
import {
  advanceTimers,
  installFakeTimers,
  renderViewport,
} from '../../../test/viewport';

const TO_BOTTOM_EDGE = {dx: 0, dy: 480};

beforeEach(installFakeTimers);

// Selects a shape at page point (100, y) in a note of five pages.
async function renderSelection(y = 100) {
  const shape = createElement('shape', {y});
  const {editor, pageId} = await renderViewport({items: [shape], pageCount: 5});
  await act(async () => editor.selectItems(pageId, [shape.id]));
  return {editor, camera: getViewport().camera};
}

function dragAndHold(offset, durationMs = 1000) {
  const drag = beginSelectionDrag('move');
  drag.moveDrag(offset);
  advanceTimers(durationMs);
  return drag;
}

describe('a selection that is held at the bottom edge', () => {
  it('drops under the pointer on a page that was off screen', async () => {
    const {editor, camera} = await renderSelection();
    const start = toScreenPoint(camera.view, 0, editor.selection_frame);

    dragAndHold(TO_BOTTOM_EDGE, 4800).endDrag();

    const end = toScreenPoint(camera.view, 3, editor.pages[3].items[0]);
    expect(end.y).toBeCloseTo(start.y + TO_BOTTOM_EDGE.dy);
  });

  it('has its action bar again after the drop', async () => {
    await renderSelection();

    dragAndHold(TO_BOTTOM_EDGE).endDrag();

    expect(screen.getByLabelText('Duplicate')).toBeOnTheScreen();
  });

  it.each([
    ['it leaves the edge', drag => drag.moveDrag({dx: 0, dy: 200})],
    ['it is dropped', drag => drag.endDrag()],
    ['the system cancels the drag', drag => drag.endDrag('cancel')],
  ])('stops scrolling when %s', async (_, changeDrag) => {
    const {camera} = await renderSelection();
    changeDrag(dragAndHold(TO_BOTTOM_EDGE, 200));
    const expectedTop = camera.view.top;

    advanceTimers(200);

    expect(camera.view.top).toBe(expectedTop);
  });
});

describe('a dragged selection', () => {
  it('scrolls sideways on a zoomed page', async () => {
    const {camera} = await renderSelection();
    await act(async () => camera.jumpToView({scale: 2, left: 0}));

    dragAndHold({dx: 300, dy: 0}, 500);

    expect(camera.view.left).toBeGreaterThan(100);
  });

  it('does not scroll when it is only nudged near an edge', async () => {
    const {camera} = await renderSelection(540);
    const expectedTop = camera.view.top;

    dragAndHold({dx: 100, dy: 8});

    expect(camera.view.top).toBe(expectedTop);
  });
});
