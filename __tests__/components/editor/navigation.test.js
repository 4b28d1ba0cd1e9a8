import {act, render, screen, waitFor} from '@testing-library/react-native';
import {ReducedMotionConfig, ReduceMotion} from 'react-native-reanimated';
import {toPagePoint} from '../../../src/ink/viewport_geometry';
import {createElement} from '../../../test/item_factories';
import {drawStroke, getViewport, pinchPage} from '../../../test/pointer_input';
import {pressButton} from '../../../test/screens';
import {
  layoutViewport,
  performAccessibilityAction,
  renderViewport,
  VIEWPORT_SIZE,
  waitForPainting,
} from '../../../test/viewport';

function listLoadedPageIndices(editor) {
  return editor.pages.flatMap((page, index) => (page.is_loaded ? [index] : []));
}

function scrollToPage(editor, pageIndex, pageY) {
  act(() => editor.scrollToPage(editor.pages[pageIndex].id, pageY));
}

// The finger itself moves 40 points.
async function measureFlingDistance() {
  const {store} = await renderViewport({pageCount: 3});
  store.tools.recordStylusUse();
  const {camera} = getViewport();
  await drawStroke(
    [500, 480, 460].map(y => [300, y]),
    {pointerType: 'touch'},
  );
  await waitFor(() => expect(camera.isMoving).toBe(false));
  return camera.view.top;
}

describe('a 500-page note', () => {
  it('loads only the pages near the viewport when it opens', async () => {
    const {editor} = await renderViewport({pageCount: 500});
    await waitForPainting();

    expect(listLoadedPageIndices(editor)).toEqual([0]);
  });

  it('unloads the pages that scroll out of reach', async () => {
    const {editor} = await renderViewport({pageCount: 500});

    scrollToPage(editor, 300);
    await waitForPainting();

    expect(listLoadedPageIndices(editor)).toEqual([299, 300]);
  });
});

describe('scrolling', () => {
  it('continues after a finger flings the page', async () => {
    expect(await measureFlingDistance()).toBeGreaterThan(200);
  });

  it('continues after a fling under Reduce Motion', async () => {
    // Reanimated warns that the component overrides the system's setting.
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
    warn.mockRestore();

    expect(await measureFlingDistance()).toBeGreaterThan(200);
  });

  it('reaches the next page through a screen reader’s actions', async () => {
    await renderViewport({pageCount: 3});

    performAccessibilityAction('Note pages', 'increment');
    performAccessibilityAction('Note pages', 'increment');

    expect(screen.getByLabelText('Note pages')).toHaveAccessibilityValue({
      text: 'Page 2 of 3',
    });
  });

  it('keeps undo on the page just written on after a small scroll', async () => {
    const {editor} = await renderViewport({pageCount: 2});
    scrollToPage(editor, 0, 800);
    await drawStroke(
      [
        [100, 50],
        [300, 50],
      ],
      {pageIndex: 1},
    );

    pinchPage({center: [300, 800], zoomFactor: 1, dy: 30});

    expect(editor.current_page_index).toBe(1);
  });

  it('follows an undo to ink that is beside the zoomed view', async () => {
    const {editor, pageId} = await renderViewport();
    await drawStroke([
      [20, 280],
      [60, 280],
    ]);
    act(() => getViewport().camera.zoomAtCenter(5));

    act(() => editor.undoEdit());

    expect(editor.getVisibleBounds(pageId).x).toBeLessThan(20);
  });

  it('shows the page that "Add page" appends', async () => {
    const {editor} = await renderViewport();
    scrollToPage(editor, 0, 1000);

    await pressButton('Add page');

    expect(editor.visible_areas.map(area => area.pageId)).toEqual([
      editor.pages[1].id,
    ]);
  });

  it('stays on the current page when an earlier page is deleted', async () => {
    const {editor, pageId} = await renderViewport({pageCount: 3});
    scrollToPage(editor, 2, 400);
    const expectedAreas = editor.visible_areas;

    act(() => editor.deletePage(pageId));

    expect(editor.visible_areas).toEqual(expectedAreas);
  });
});

describe('resizing', () => {
  it('keeps the position through a rotation and back', async () => {
    const {editor} = await renderViewport({pageCount: 3});
    scrollToPage(editor, 1, 500);
    const expectedAreas = editor.visible_areas;

    layoutViewport({width: 400, height: 700});
    expect(editor.visible_areas[0].bounds.y).toBeCloseTo(
      expectedAreas[0].bounds.y,
    );
    layoutViewport(VIEWPORT_SIZE);

    expect(editor.visible_areas).toEqual(expectedAreas);
  });

  it('keeps the page fitted to the width through a very narrow layout', async () => {
    await renderViewport();

    [390, 40, 844, 390].forEach(width => layoutViewport({width, height: 600}));

    expect(getViewport().camera.zoom).toBe(1);
  });

  it('keeps the edited element visible when the keyboard shrinks the viewport', async () => {
    const element = createElement('text', {y: 450});
    const {editor, pageId} = await renderViewport({items: [element]});
    act(() => editor.beginElementEditing(pageId, element.id));

    layoutViewport({...VIEWPORT_SIZE, height: 250});

    const {y, h} = editor.getVisibleBounds(pageId);
    expect(y).toBeLessThan(element.y);
    expect(y + h).toBeGreaterThan(element.y + element.h);
  });
});

describe('a pinch', () => {
  it('keeps the point between the fingers in place', async () => {
    await renderViewport();
    const {camera} = getViewport();

    pinchPage({center: [284, 284], zoomFactor: 3});

    const point = toPagePoint(camera.view, 0, {x: 300, y: 300});
    expect(camera.zoomPercent).toBe(300);
    expect(point).toEqual({
      x: expect.closeTo(284, 0),
      y: expect.closeTo(284, 0),
    });
  });

  it('stops at 500%, and the zoom button fits the page again', async () => {
    await renderViewport();
    pinchPage({center: [300, 300], zoomFactor: 9});

    await pressButton('500%');

    expect(getViewport().camera.zoomPercent).toBe(100);
  });

  it('redraws the tiles at the screen’s resolution when it ends', async () => {
    await renderViewport();

    pinchPage({center: [300, 300], zoomFactor: 4});
    await waitForPainting();

    expect(getViewport().painter.tiles.scale).toBeCloseTo(8);
  });
});
