import {randomUUID} from 'node:crypto';
import {expect, test} from '@playwright/test';
import {createImage} from '../test/server/files.js';
import {queryColumn} from './support/database.js';
import {
  createAndOpenNote,
  getByTitle,
  openNoteFromLibrary,
} from './support/library.js';
import {countStoredStrokes, drawRectangle} from './support/pen.js';
import {
  loadSampleLibrary,
  openPreview,
  openTab,
  pressButton,
  restartPreview,
} from './support/preview.js';

async function openOtherDevice(browser, options) {
  const page = await browser.newPage();
  await openPreview(page, options);
  return page;
}

// The rows and image files that a restore must reproduce.
function readLibrary(page) {
  return page.evaluate(async () => {
    const {database, files} = window.previewServices;
    const readRows = (tableName, columns = '*') =>
      database.getAllSync(`SELECT ${columns} FROM ${tableName} ORDER BY 1, 2`);
    return {
      folders: readRows('folders'),
      notebooks: readRows('notebooks'),
      notes: readRows('notes'),
      strokes: readRows('strokes', 'page_id, id, width, hex(points)'),
      elements: readRows('elements'),
      lectures: readRows('course_videos'),
      imageNames: await files.listFiles('documents/images'),
    };
  });
}

async function insertPhoto(page) {
  const buffer = await createImage(300, 200).png().toBuffer();
  await page.evaluate(
    bytes => {
      window.previewServices.imagePicker.chooseImages = () => [
        {bytes, width: 300, height: 200, mimeType: 'image/png'},
      ];
    },
    [...buffer],
  );
  await pressButton(page, 'Image');
  await expect
    .poll(() => queryColumn(page, 'SELECT kind FROM elements'))
    .toContain('image');
}

// The element kinds that the sample library lacks.
async function insertOtherElements(page) {
  await pressButton(page, 'Text box');
  await page.keyboard.type('Rank and nullity');
  for (const name of ['Done', 'Shape', 'Rectangle']) {
    await pressButton(page, name);
  }
  await insertPhoto(page);
}

async function backUpFromSettings(page) {
  await restartPreview(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Backup complete')).toBeVisible();
}

test('a new device restores every element kind, and a locked notebook stays locked', async ({
  page: tablet,
  browser,
}) => {
  const cloudAccount = randomUUID();
  await openPreview(tablet, {cloudAccount});
  await loadSampleLibrary(tablet);
  await createAndOpenNote(tablet, 'Photos');
  await insertOtherElements(tablet);
  await backUpFromSettings(tablet);

  const phone = await openOtherDevice(browser, {cloudAccount});
  await expect(phone.getByText('Preview tablet')).toBeVisible();
  await pressButton(phone, 'Restore');
  await expect(phone.getByText(/notes restored/)).toBeVisible();

  const library = await readLibrary(phone);
  expect(library).toEqual(await readLibrary(tablet));
  expect(new Set(library.elements.map(({kind}) => kind)).size).toBe(7);
  expect(library.imageNames).toHaveLength(1);
  await expect(getByTitle(phone, 'Journal')).toHaveAccessibleName(/Locked/);
  await phone.close();
});

test('a note written on two devices survives in both versions', async ({
  page: tablet,
  browser,
}) => {
  const cloudAccount = randomUUID();
  await openPreview(tablet, {cloudAccount});
  await createAndOpenNote(tablet);
  const manifestUpload = tablet.waitForResponse(/\/manifests\//);
  await pressButton(tablet, 'Back');
  await manifestUpload;
  const phone = await openOtherDevice(browser, {cloudAccount});
  await pressButton(phone, 'Restore');

  await openNoteFromLibrary(phone);
  await drawRectangle(phone, {x: 100, y: 100, w: 80, h: 80});
  await getByTitle(tablet, 'Untitled note').click();
  await drawRectangle(tablet, {x: 300, y: 100, w: 80, h: 80});
  await backUpFromSettings(phone);
  await backUpFromSettings(tablet);
  await pressButton(tablet, 'Restore and transfer');
  await pressButton(tablet, 'Restore to this device');

  await expect(tablet.getByText(/both versions were kept/)).toBeVisible();
  await pressButton(tablet, 'OK');
  await openTab(tablet, 'Library');
  await getByTitle(tablet, 'Algebra').click();
  await expect(
    getByTitle(tablet, 'Untitled note (other version)'),
  ).toBeVisible();
  expect(await countStoredStrokes(tablet)).toBe(2);
  await phone.close();
});

test('a backup file moves the library to a device with another cloud account', async ({
  page: tablet,
  browser,
}) => {
  await openPreview(tablet);
  await loadSampleLibrary(tablet);
  const phone = await openOtherDevice(browser);
  for (const page of [tablet, phone]) {
    await openTab(page, 'Settings');
    await pressButton(page, 'Restore and transfer');
  }

  const fileChooser = phone.waitForEvent('filechooser');
  const download = tablet.waitForEvent('download');
  await pressButton(tablet, 'Export to a file');
  const archivePath = await (await download).path();
  await pressButton(phone, 'Import from a file');
  await (await fileChooser).setFiles(archivePath);

  await expect(phone.getByText(/notes restored/)).toBeVisible();
  expect(await readLibrary(phone)).toEqual(await readLibrary(tablet));
  await phone.close();
});
