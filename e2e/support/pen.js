import {queryColumn} from './database.js';

// A point is [x, y, pressure?] in page points.

const PAGE_WIDTH = 768;
// The app takes a touch that lands right after a pen stroke for the palm.
const PALM_GUARD_WAIT_MS = 400;

export function getPageBox(page, pageIndex = 0) {
  return page.getByTestId(`page-${pageIndex}`).boundingBox();
}

function toScreenPoint(pageBox, [x, y]) {
  const scale = pageBox.width / PAGE_WIDTH;
  return {x: pageBox.x + x * scale, y: pageBox.y + y * scale};
}

export async function getScreenPoint(page, point) {
  return toScreenPoint(await getPageBox(page), point);
}

// Drags a stylus through points with the active tool. Unless isPaced, the events are sent without
// waiting, so that a slow machine does not turn a tap into a long press.
export async function drawStroke(
  page,
  points,
  {pageIndex = 0, isPaced = false} = {},
) {
  // Waits for the screen's transition to end.
  await page.getByTestId('page-viewport').hover({trial: true});
  const box = await getPageBox(page, pageIndex);
  const session = await page.context().newCDPSession(page);

  function sendPenEvent(type, [x, y, force = 0.5]) {
    return session.send('Input.dispatchMouseEvent', {
      type,
      ...toScreenPoint(box, [x, y]),
      pointerType: 'pen',
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      clickCount: 1,
      force,
    });
  }

  const events = [
    ['mousePressed', points[0]],
    ...points.slice(1).map(point => ['mouseMoved', point]),
    ['mouseReleased', points.at(-1)],
  ];
  if (isPaced) {
    for (const event of events) {
      await sendPenEvent(...event);
    }
  } else {
    await Promise.all(events.map(event => sendPenEvent(...event)));
  }
  await session.detach();
}

// Paced, because Chromium can merge unpaced moves into one, which starts no pan gesture.
export function dragSelection(page, [x, y], {dx, dy}) {
  const points = [0, 0.25, 0.5, 0.75, 1].map(fraction => [
    x + dx * fraction,
    y + dy * fraction,
  ]);
  return drawStroke(page, points, {isPaced: true});
}

export function tapPage(page, point, options) {
  return drawStroke(page, [point], options);
}

export function drawRectangle(page, {x, y, w, h}, options) {
  return drawStroke(
    page,
    [
      [x, y],
      [x + w, y],
      [x + w, y + h],
      [x, y + h],
      [x, y],
    ],
    options,
  );
}

// Each finger is {from: [x, y], to: [x, y]} in screen points from the viewport's top left corner.
// The fingers lift while moving if isFling, and otherwise after a pause.
export async function dragFingers(page, fingers, {isFling = false} = {}) {
  const stepCount = 10;
  await page.waitForTimeout(PALM_GUARD_WAIT_MS);
  const box = await page.getByTestId('page-viewport').boundingBox();
  const session = await page.context().newCDPSession(page);
  const startSec = Date.now() / 1000;

  function sendTouchEvent(type, step, delaySec = 0) {
    const touchPoints = fingers.map(({from, to}, id) => ({
      id,
      x: box.x + from[0] + ((to[0] - from[0]) * step) / stepCount,
      y: box.y + from[1] + ((to[1] - from[1]) * step) / stepCount,
    }));
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : touchPoints,
      timestamp: startSec + step / 60 + delaySec,
    });
  }

  await sendTouchEvent('touchStart', 0);
  for (let step = 1; step <= stepCount; step++) {
    await sendTouchEvent('touchMove', step);
  }
  await sendTouchEvent('touchEnd', stepCount, isFling ? 0 : 0.2);
  await session.detach();
}

export async function countStoredStrokes(page) {
  const [rowCount] = await queryColumn(page, 'SELECT count(*) FROM strokes');
  return rowCount;
}
