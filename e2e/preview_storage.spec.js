import {expect, test} from '@playwright/test';
import {createAndOpenNote} from './support/library.js';
import {countStoredStrokes, drawRectangle} from './support/pen.js';
import {openPreview, restartPreview} from './support/preview.js';

// Every later transaction stays pending, until the next page load.
function suspendIndexedDb(page) {
  return page.evaluate(() => {
    IDBDatabase.prototype.transaction = () => ({
      objectStore: () => ({put() {}, transaction: {}}),
    });
  });
}

test('a stroke survives a reload that precedes its copy to IndexedDB', async ({
  page,
}) => {
  await openPreview(page);
  await createAndOpenNote(page);
  await suspendIndexedDb(page);
  await drawRectangle(page, {x: 100, y: 100, w: 80, h: 80});

  await restartPreview(page);

  expect(await countStoredStrokes(page)).toBe(1);
});
