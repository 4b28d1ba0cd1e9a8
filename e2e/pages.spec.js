import {expect, test} from '@playwright/test';
import {queryColumn} from './support/database.js';
import {createAndOpenNote} from './support/library.js';
import {drawRectangle} from './support/pen.js';
import {openPreview, pressButton} from './support/preview.js';

function listPageIds(page) {
  return queryColumn(page, 'SELECT id FROM pages ORDER BY position');
}

async function dragThumbnail(page, fromNumber, toNumber) {
  const getThumbnail = number =>
    page.getByRole('button', {name: `Page ${number}`, exact: true});
  await getThumbnail(fromNumber).hover();
  const {x, y, width, height} = await getThumbnail(toNumber).boundingBox();
  await page.mouse.down();
  // The thumbnail tilts once the long press has started the drag.
  await expect(getThumbnail(fromNumber)).not.toHaveCSS('transform', 'none');
  await page.mouse.move(x + width / 2, y + height / 4, {steps: 30});
  await page.mouse.up();
}

async function chooseDelete(page, number) {
  await pressButton(page, `Actions for page ${number}`);
  await page.getByRole('menuitem', {name: 'Delete'}).click();
}

test.beforeEach(async ({page}) => {
  await openPreview(page);
  await createAndOpenNote(page);
});

test('7. Page management', async ({page}) => {
  await pressButton(page, 'Pages');
  await pressButton(page, 'New page');
  await pressButton(page, 'New page');
  const [firstId, secondId, thirdId] = await listPageIds(page);

  await dragThumbnail(page, 3, 1);
  await expect
    .poll(() => listPageIds(page))
    .toEqual([thirdId, firstId, secondId]);

  for (const number of [3, 2]) {
    await chooseDelete(page, number);
    await pressButton(page, 'Delete');
  }
  await chooseDelete(page, 1);

  await expect(page.getByText('A note needs at least one page.')).toBeVisible();
  expect(await listPageIds(page)).toEqual([thirdId]);
});

test('a page can be dragged in a scrolled page panel', async ({page}) => {
  await pressButton(page, 'Pages');
  for (let pageCount = 1; pageCount < 12; pageCount++) {
    await pressButton(page, 'New page');
  }
  const lastId = (await listPageIds(page)).at(-1);

  await dragThumbnail(page, 12, 11);

  await expect
    .poll(async () => (await listPageIds(page)).indexOf(lastId))
    .toBe(10);
});

test('8. Background change', async ({page}) => {
  const strokeQuery = 'SELECT hex(points) FROM strokes';
  await drawRectangle(page, {x: 100, y: 100, w: 200, h: 100});
  const strokesBefore = await queryColumn(page, strokeQuery);
  const viewport = page.getByTestId('page-viewport');
  const linedImage = await viewport.screenshot();

  await pressButton(page, 'Background');
  await page.getByRole('radio', {name: 'Dot grid'}).click();

  await expect
    .poll(() => queryColumn(page, 'SELECT background FROM pages'))
    .toEqual(['dotGrid']);
  await expect(page.getByRole('radio', {name: 'Dot grid'})).toBeHidden();
  await expect
    .poll(async () => linedImage.equals(await viewport.screenshot()))
    .toBe(false);
  expect(strokesBefore).toHaveLength(1);
  expect(await queryColumn(page, strokeQuery)).toEqual(strokesBefore);
});
