import {expect, test} from '@playwright/test';
import {createImage} from '../test/server/files.js';
import {queryColumn} from './support/database.js';
import {createAndOpenNote} from './support/library.js';
import {openPreview, pressButton, restartPreview} from './support/preview.js';

async function readStoredPayloads(page) {
  const payloads = await queryColumn(
    page,
    'SELECT payload FROM elements ORDER BY z',
  );
  return payloads.map(payload => JSON.parse(payload));
}

function chooseOption(page, name) {
  return page.getByRole('radio', {name, exact: true}).click();
}

async function choosePhoto(page, buttonName, format) {
  const buffer = await createImage(3000, 2000).toFormat(format).toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({name: 'photo', mimeType: `image/${format}`, buffer});
}

test.beforeEach(async ({page}) => {
  await openPreview(page);
  await createAndOpenNote(page);
});

test('each element can be inserted and edited', async ({page}) => {
  await test.step('text box', async () => {
    await pressButton(page, 'Text box');
    await page.keyboard.type('Rank and nullity');
    await pressButton(page, 'Larger text');
    await chooseOption(page, 'Red');
    await pressButton(page, 'Done');
  });
  await test.step('sticky note', async () => {
    await pressButton(page, 'Sticky note');
    await page.keyboard.type('Ask on Friday');
    await chooseOption(page, 'Pink');
    await pressButton(page, 'Done');
  });
  await test.step('table', async () => {
    await pressButton(page, 'Table');
    await page.keyboard.type('Matrix');
    await page.getByLabel('Row 1, column 2').click();
    await page.keyboard.type('Rank');
    await pressButton(page, 'Rows');
    await page.getByRole('menuitem', {name: 'Add row below'}).click();
    await pressButton(page, 'Done');
  });
  await test.step('shape', async () => {
    await pressButton(page, 'Shape');
    await pressButton(page, 'Rectangle');
    await pressButton(page, 'Edit');
    await chooseOption(page, 'Arrow');
    await chooseOption(page, 'Thickness 5');
    await pressButton(page, 'Done');
  });
  await test.step('sticker', async () => {
    await pressButton(page, 'Sticker');
    await pressButton(page, 'Star');
    await pressButton(page, 'Edit');
    await chooseOption(page, 'Heart');
    await pressButton(page, 'Done');
  });
  await test.step('image', async () => {
    await choosePhoto(page, 'Image', 'jpeg');
    await expect.poll(() => readStoredPayloads(page)).toHaveLength(6);
    await pressButton(page, 'Edit');
    await choosePhoto(page, 'Replace image', 'png');
  });

  await expect
    .poll(() => readStoredPayloads(page))
    .toMatchObject([
      {text: 'Rank and nullity', fontSize: 28, color: '#D32F2F'},
      {text: 'Ask on Friday', color: '#FFD6E5'},
      {rows: 4, cells: expect.arrayContaining([['Matrix', 'Rank', '']])},
      {type: 'arrow', strokeWidth: 7},
      {stickerId: 'heart'},
      {fileName: expect.stringMatching(/^[0-9a-f]{64}\.png$/)},
    ]);
});

test('text being typed survives a restart', async ({page}) => {
  await pressButton(page, 'Text box');
  await page.keyboard.type('Unfinished thought');

  await restartPreview(page);

  expect(await readStoredPayloads(page)).toMatchObject([
    {text: 'Unfinished thought'},
  ]);
});
