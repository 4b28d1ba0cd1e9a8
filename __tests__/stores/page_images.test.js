import {addLine, openTestEditor} from '../../test/editor';
import {countDarkPixels, decodeBitmap} from '../../test/pixels';
import {createChip} from '../../test/playback';
import {yieldToEventLoop} from '../../src/rendering/time_slicing';
import {CROP_ASPECT_RATIO} from '../../src/utils/chip_crop';

function loadImageUri({store, pageId}, options) {
  return store.page_images.loadImageUri({pageId, widthPx: 768, ...options});
}

async function loadBitmap(app, options) {
  const path = (await loadImageUri(app, options)).replace('file:///', '');
  return decodeBitmap(await app.services.files.readBytes(path));
}

function listCachedPaths({services}) {
  return [...services.files.bytesByPath.keys()].filter(path =>
    path.startsWith('cache/page_images/'),
  );
}

describe('page images', () => {
  it("draws the page's ink in its thumbnail", async () => {
    const app = await openTestEditor();
    addLine(app.editor, 100);

    const bitmap = await loadBitmap(app);

    expect(countDarkPixels(bitmap, {x: 100, y: 100, w: 100, h: 1})).toBe(100);
  });

  it('crops to the ink next to a chip', async () => {
    const chip = createChip({seconds: 125}, 84);
    const app = await openTestEditor({items: [chip]});
    addLine(app.editor, 100);

    const bitmap = await loadBitmap(app, {chipId: chip.id, widthPx: 384});

    const height = Math.round(384 / CROP_ASPECT_RATIO);
    const middleRow = {x: 0, y: Math.floor(height / 2), w: 384, h: 1};
    expect(bitmap).toMatchObject({width: 384, height});
    expect(countDarkPixels(bitmap, middleRow)).toBeGreaterThanOrEqual(100);
  });

  it('has no crop for a chip that was deleted', async () => {
    const app = await openTestEditor();

    expect(await loadImageUri(app, {chipId: 'deleted'})).toBeNull();
  });

  it('reads the strokes once for concurrent and later requests', async () => {
    const app = await openTestEditor();
    const createBatchReader = jest.spyOn(
      app.repositories.items,
      'createBatchReader',
    );

    await Promise.all([loadImageUri(app), loadImageUri(app)]);
    await loadImageUri(app);

    expect(createBatchReader).toHaveBeenCalledTimes(1);
  });

  it('replaces the cached file after an edit', async () => {
    const app = await openTestEditor();
    await loadImageUri(app);
    addLine(app.editor, 100);

    const bitmap = await loadBitmap(app);

    expect(countDarkPixels(bitmap, {x: 100, y: 100, w: 100, h: 1})).toBe(100);
    expect(listCachedPaths(app)).toHaveLength(1);
  });

  it('removes only the files of a deleted page', async () => {
    const app = await openTestEditor();
    const keptPage = app.editor.addPage();
    await loadImageUri(app);
    await loadImageUri(app, {pageId: keptPage.id});
    app.editor.deletePage(app.pageId);

    await app.store.page_images.deleteImagesOfDeletedPages();

    expect(listCachedPaths(app)).toEqual([
      expect.stringContaining(keptPage.id),
    ]);
  });

  it('withholds a cached image once its notebook is locked', async () => {
    const app = await openTestEditor();
    await loadImageUri(app);

    await app.store.lock.addLock(app.notebookId);

    expect(await loadImageUri(app)).toBeNull();
  });

  it('renders nothing for a cancelled request', async () => {
    const app = await openTestEditor();
    const controller = new AbortController();

    const request = loadImageUri(app, {signal: controller.signal});
    controller.abort();
    await request;

    expect(listCachedPaths(app)).toEqual([]);
  });

  it.each([
    ['during a stroke', editor => editor.setWriting(true)],
    ['between two strokes', editor => addLine(editor)],
  ])('postpones rendering %s', async (_, startWriting) => {
    const app = await openTestEditor();
    startWriting(app.editor);
    const createBatchReader = jest.spyOn(
      app.repositories.items,
      'createBatchReader',
    );

    const request = loadImageUri(app);
    await yieldToEventLoop();
    await yieldToEventLoop();
    expect(createBatchReader).not.toHaveBeenCalled();
    app.editor.setWriting(false);

    expect(await request).toMatch(/\.png$/);
  });
});
