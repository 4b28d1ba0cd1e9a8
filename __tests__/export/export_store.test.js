import {getImagePath} from '../../src/utils/image_paths';
import {openTestEditor, seedPages} from '../../test/editor';
import {createElement} from '../../test/item_factories';
import {readPdfDocument, readPdfPages} from '../../test/pdf';
import {BLACK, getPixel} from '../../test/pixels';
import {createLine, encodeTestImage, RED} from '../../test/rendering';
import {launchTestStore, terminateStore} from '../../test/store';

async function launchWithNote(noteOptions) {
  const app = await launchTestStore();
  return {...app, ...seedPages(app, noteOptions)};
}

function listExportedFiles({files}) {
  return files.listFiles('cache/pdf_export');
}

function lockNotebook({store, repositories, notebookId}) {
  repositories.notebooks.setLocked(notebookId, true);
  store.notifyDataChanged();
}

// Calls onWritten after a file's bytes are stored and before the write resolves.
function interceptFileWrites({files}, onWritten) {
  const {writeBytes} = files;
  jest.spyOn(files, 'writeBytes').mockImplementation(async (path, bytes) => {
    await writeBytes(path, bytes);
    onWritten();
  });
}

afterEach(() => jest.useRealTimers());

describe('ExportStore', () => {
  it('exports 60 complete pages of an open note that was never scrolled', async () => {
    const app = await launchWithNote({pageCount: 60});
    const {noteId} = app;
    const {files} = app.services;
    await files.writeBytes(getImagePath('photo.png'), encodeTestImage());
    const getLineY = pageIndex => 300 + 12 * pageIndex;
    app.repositories.pages.listPages(noteId).forEach((page, index) => {
      app.repositories.items.saveItem(page.id, createElement('image'));
      app.repositories.items.saveItem(
        page.id,
        createLine(getLineY(index), {width: 10}),
      );
    });
    app.store.workspace.openNote({noteId});

    const {path} = await app.store.pdf_export.createPdfFile({noteId});

    const pixels = readPdfPages(await files.readBytes(path), 0.5).map(
      ({bitmap}, index) => ({
        image: getPixel(bitmap, 100, 60),
        ink: getPixel(bitmap, 75, getLineY(index) / 2),
      }),
    );
    // JPEG compression changes the image's red slightly.
    const image = RED.map(channel => expect.closeTo(channel, -1));
    expect(pixels).toEqual(Array(60).fill({image, ink: BLACK}));
  });

  it('exports a stroke that is on screen but failed to save', async () => {
    const {store, services, repositories, editor, noteId, pageId} =
      await openTestEditor();
    jest.spyOn(repositories.items, 'saveItem').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    editor.addStroke(pageId, createLine(100));

    const {path} = await store.pdf_export.createPdfFile({noteId});

    const [{bitmap}] = readPdfPages(await services.files.readBytes(path));
    expect(getPixel(bitmap, 150, 100)).toEqual(BLACK);
  });

  it('writes a note titled ../a/b: "c"? under a safe name in the cache', async () => {
    const {store, noteId} = await launchWithNote({title: '../a/b: "c"?'});

    const {path} = await store.pdf_export.createPdfFile({noteId});

    expect(path).toMatch(/^cache\/pdf_export\/[\w-]+\/a b c\.pdf$/);
  });

  it("records the note's title and the app's language", async () => {
    const title = 'Tydzień 1: (własne) \\ 😀';
    const {store, services, noteId} = await launchWithNote({title});
    store.settings.updateSettings({language: 'pl'});

    const {path} = await store.pdf_export.createPdfFile({noteId});

    const pdfDocument = readPdfDocument(await services.files.readBytes(path));
    expect(pdfDocument).toMatchObject({title, language: 'pl'});
  });

  it('refuses a note in a locked notebook', async () => {
    const app = await launchWithNote();
    lockNotebook(app);

    const result = app.store.pdf_export.createPdfFile({noteId: app.noteId});

    await expect(result).rejects.toMatchObject({code: 'export_unavailable'});
  });

  it('leaves no file if the notebook locks while pages are drawn', async () => {
    const app = await launchWithNote();

    const result = app.store.pdf_export.createPdfFile({
      noteId: app.noteId,
      onProgress: () => lockNotebook(app),
    });

    await expect(result).rejects.toMatchObject({code: 'export_unavailable'});
    expect(await listExportedFiles(app.services)).toEqual([]);
  });

  it('leaves no file if the notebook locks while the file is written', async () => {
    const app = await launchWithNote();
    interceptFileWrites(app.services, () => lockNotebook(app));

    const result = app.store.pdf_export.createPdfFile({noteId: app.noteId});

    await expect(result).rejects.toMatchObject({code: 'export_unavailable'});
    expect(await listExportedFiles(app.services)).toEqual([]);
  });

  it('leaves no file if the export is cancelled while the file is written', async () => {
    const {store, services, noteId} = await launchWithNote();
    const controller = new AbortController();
    interceptFileWrites(services, () => controller.abort());

    const result = store.pdf_export.createPdfFile({
      noteId,
      signal: controller.signal,
    });

    await expect(result).rejects.toMatchObject({code: 'export_cancelled'});
    expect(await listExportedFiles(services)).toEqual([]);
  });

  it('deletes a finished file instead of sharing it once its notebook has locked', async () => {
    const app = await launchWithNote();
    const file = await app.store.pdf_export.createPdfFile({noteId: app.noteId});
    lockNotebook(app);

    const result = app.store.pdf_export.sharePdfFile(file);

    await expect(result).rejects.toMatchObject({code: 'export_unavailable'});
    expect(app.services.shareOut.sharedFiles).toEqual([]);
    expect(await listExportedFiles(app.services)).toEqual([]);
  });

  it('fails instead of exporting a blank page for one that is deleted meanwhile', async () => {
    const {store, repositories, noteId} = await launchWithNote({pageCount: 2});
    const [, secondPage] = repositories.pages.listPages(noteId);

    const result = store.pdf_export.createPdfFile({
      noteId,
      onProgress: () => repositories.pages.deletePage(secondPage.id),
    });

    await expect(result).rejects.toMatchObject({code: 'export_pages_changed'});
  });

  it('keeps a shared file for the receiving app, and deletes it ten minutes later', async () => {
    const {store, services, noteId} = await launchWithNote();
    const file = await store.pdf_export.createPdfFile({noteId});
    jest.useFakeTimers();
    await store.pdf_export.sharePdfFile(file);
    expect(await listExportedFiles(services)).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(10 * 60 * 1000);

    expect(await listExportedFiles(services)).toEqual([]);
  });

  it('deletes leftover files at the next launch', async () => {
    const {store, services, noteId} = await launchWithNote();
    await store.pdf_export.createPdfFile({noteId});
    terminateStore(store);

    await launchTestStore(services);

    expect(await listExportedFiles(services)).toEqual([]);
  });
});
