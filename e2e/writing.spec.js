import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {createAndOpenNote, openNoteFromLibrary} from './support/library.js';
import {
  dragFingers,
  dragSelection,
  drawRectangle,
  drawStroke,
  getPageBox,
  getScreenPoint,
  tapPage,
} from './support/pen.js';
import {openPreview, pressButton, restartPreview} from './support/preview.js';

const SHAPE_BOX = {x: 200, y: 200, w: 100, h: 80};

async function readGrayLevels(page, clip) {
  return sharp(await page.screenshot({clip}))
    .grayscale()
    .raw()
    .toBuffer();
}

function expectInk(page, point, isExpected = true) {
  async function hasInk() {
    const {x, y} = await getScreenPoint(page, point);
    const levels = await readGrayLevels(page, {
      x: x - 3,
      y: y - 3,
      width: 6,
      height: 6,
    });
    return levels.some(level => level < 64);
  }
  return expect.poll(hasInk).toBe(isExpected);
}

async function getPageTop(page) {
  return (await getPageBox(page)).y;
}

async function selectShape(page) {
  await pressButton(page, 'Lasso');
  await drawRectangle(page, {x: 150, y: 150, w: 200, h: 180});
  await expect(page.getByLabel('1 item selected')).toBeVisible();
}

test.use({hasTouch: true});

test.beforeEach(async ({page}) => {
  await openPreview(page);
  await createAndOpenNote(page);
  await drawRectangle(page, SHAPE_BOX);
});

test('the lasso duplicates a shape 20 points away, and undo removes the copy', async ({
  page,
}) => {
  await selectShape(page);

  await pressButton(page, 'Duplicate');
  await expectInk(page, [320, 250]);
  await pressButton(page, 'Undo');

  await expectInk(page, [320, 250], false);
  await expectInk(page, [300, 250]);
});

test('a selection dragged with the pen is in its new position after a restart', async ({
  page,
}) => {
  await selectShape(page);

  await dragSelection(page, [250, 240], {dx: 200, dy: 0});
  await tapPage(page, [600, 100]);
  await restartPreview(page);
  await openNoteFromLibrary(page);

  await expectInk(page, [450, 200]);
  await expectInk(page, [250, 200], false);
});

test('a selection dragged onto the next page is there, and one undo brings it back', async ({
  page,
}) => {
  await page.setViewportSize({width: 820, height: 1600});
  await pressButton(page, 'Add page');
  await dragFingers(page, [{from: [300, 100], to: [300, 1300]}]);
  await selectShape(page);

  await dragSelection(page, [250, 240], {dx: 0, dy: 1040});

  await expectInk(page, [250, 1240]);
  await expectInk(page, [250, 200], false);
  await pressButton(page, 'Undo');
  await expectInk(page, [250, 1240], false);
  await expectInk(page, [250, 200]);
});

test('a finger scrolls with momentum once a pen has been used', async ({
  page,
}) => {
  const initialTop = await getPageTop(page);

  await dragFingers(page, [{from: [800, 500], to: [800, 300]}], {
    isFling: true,
  });

  await expect.poll(() => getPageTop(page)).toBeLessThan(initialTop - 300);
});

test('a pinch zooms to 500% with sharp ink, and the pen writes there', async ({
  page,
}) => {
  await dragFingers(page, [
    {from: [360, 315], to: [90, 315]},
    {from: [420, 315], to: [690, 315]},
  ]);
  await expect(page.getByRole('button', {name: '500%'})).toBeVisible();

  const {x, y} = await getScreenPoint(page, [250, 200]);
  async function countBlurredPixels() {
    const levels = await readGrayLevels(page, {
      x,
      y: y - 15,
      width: 1,
      height: 30,
    });
    return levels.filter(level => level > 40 && level < 200).length;
  }
  await expectInk(page, [250, 200]);
  await expect.poll(countBlurredPixels).toBeLessThanOrEqual(2);
  await drawStroke(page, [
    [230, 220],
    [270, 220],
  ]);
  await expectInk(page, [250, 220]);
});
