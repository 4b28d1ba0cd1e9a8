import {act, fireEvent, screen} from '@testing-library/react-native';
import {registerCleanup} from './cleanup';
import {seedPages} from './editor';
import {openNoteFromLibrary} from './library';
import {countDarkPixels, drawBitmap} from './pixels';
import {getViewport} from './pointer_input';
import {renderApp} from './screens';

// At this width one page point is one screen point.
export const VIEWPORT_SIZE = {width: 800, height: 600};

export function layoutViewport(layout) {
  fireEvent(screen.getByTestId('page-viewport'), 'layout', {
    nativeEvent: {layout},
  });
}

// Launches the app and opens a seeded note from the Library. noteOptions are seedPages's.
export async function renderViewport(noteOptions) {
  const app = await renderApp();
  let ids;
  act(() => {
    ids = seedPages(app, noteOptions);
  });
  await openNoteFromLibrary('Algebra', 'Week 1');
  await screen.findByTestId('page-viewport');
  layoutViewport(VIEWPORT_SIZE);
  return {...app, ...ids, editor: app.store.workspace.editor};
}

// For the current test. React's act needs the real task queues.
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  registerCleanup(() => jest.useRealTimers());
}

export function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export async function waitForPainting() {
  const {painter} = getViewport();
  while (painter.frameRequestId !== null) {
    await act(() => new Promise(requestAnimationFrame));
  }
}

// Returns the bitmap of the first drawn page as the canvas shows it now, one pixel per page point.
export function captureCanvas() {
  const {pagesPicture, livePicture} = getViewport().painter.sharedFrame;
  return drawBitmap(canvas => {
    canvas.drawPicture(pagesPicture.get());
    canvas.drawPicture(livePicture.get());
  });
}

export function hasInkAt(x, y) {
  return countDarkPixels(captureCanvas(), {x: x - 2, y: y - 2, w: 4, h: 4}) > 0;
}

export function performAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}
