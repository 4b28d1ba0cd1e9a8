import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {getByTitle} from './support/library.js';
import {
  loadSampleLibrary,
  openPreview,
  pressButton,
} from './support/preview.js';

test('a page of a lecture note exports as a PDF whose chips link to the lecture', async ({
  page,
}) => {
  await openPreview(page);
  await loadSampleLibrary(page);
  await getByTitle(page, 'Continue').click();
  await pressButton(page, 'More actions');
  await page.getByRole('menuitem', {name: 'Export PDF'}).click();
  await page.getByRole('radio', {name: 'Page range'}).click();
  await page.getByLabel('To page').fill('1');

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');

  const download = await downloadEvent;
  const data = new Uint8Array(await readFile(await download.path()));
  const pdfDocument = await getDocument({data}).promise;
  const annotations = await (await pdfDocument.getPage(1)).getAnnotations();
  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
  expect(pdfDocument.numPages).toBe(1);
  // The chip 8:41.
  expect(annotations.map(({url}) => url)).toContainEqual(
    expect.stringMatching(/^https:\/\/www\.youtube\.com\/watch\?v=.+&t=521$/),
  );
  await expect(page.getByRole('heading', {name: 'Export PDF'})).toBeHidden();
});
