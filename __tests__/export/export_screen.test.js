import {act, screen, waitFor} from '@testing-library/react-native';
import {createElement} from '../../test/item_factories';
import {matchTitle, openNoteFromLibrary} from '../../test/library';
import {simulateBackground} from '../../test/lifecycle';
import {readPdfPages} from '../../test/pdf';
import {BLACK, getPixel, WHITE} from '../../test/pixels';
import {createLine} from '../../test/rendering';
import {openTestRepositories, seedNote} from '../../test/repositories';
import {
  chooseLongPressAction,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  waitForSheetsToClose,
} from '../../test/screens';
import {createTestServices} from '../../test/store';

// The note "Week 1" has three pages, and lastPageItems are on the third.
async function renderWithNote(lastPageItems = [createLine(100)]) {
  const services = createTestServices();
  const repositories = await openTestRepositories(services);
  const {noteId} = seedNote(repositories);
  [1, 2].forEach(position =>
    repositories.pages.insertPage({
      id: `page-${position}`,
      note_id: noteId,
      position,
      background: 'plain',
    }),
  );
  lastPageItems.forEach(item => repositories.items.saveItem('page-2', item));
  return renderApp(services);
}

async function openExportSheet(lastPageItems) {
  const app = await renderWithNote(lastPageItems);
  await pressButton(matchTitle('Algebra'));
  await chooseLongPressAction(matchTitle('Week 1'), 'Export PDF');
  return app;
}

async function waitForSharedFile(app) {
  const {sharedFiles} = app.services.shareOut;
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  await waitForSheetsToClose(app);
  return sharedFiles[0];
}

describe('Export PDF', () => {
  it("shares all pages from the editor's menu", async () => {
    const app = await renderWithNote();
    await openNoteFromLibrary('Algebra', 'Week 1');
    await pressButton('More actions');
    await pressControl('menuitem', 'Export PDF');

    await pressButton('Share PDF');

    const file = await waitForSharedFile(app);
    expect(file.path).toMatch(/\/Week 1\.pdf$/);
    expect(file.mimeType).toBe('application/pdf');
    expect(readPdfPages(file.bytes)).toHaveLength(3);
  });

  it('shares a page range', async () => {
    const app = await openExportSheet();
    await pressControl('radio', 'Page range');
    await typeText('From page', '2');

    await pressButton('Share PDF');

    const pages = readPdfPages((await waitForSharedFile(app)).bytes);
    expect(pages.map(({bitmap}) => getPixel(bitmap, 150, 100))).toEqual([
      WHITE,
      BLACK,
    ]);
  });

  it('explains a page number that the note does not have', async () => {
    const {services} = await openExportSheet();
    await pressControl('radio', 'Page range');
    await typeText('To page', '4');

    await pressButton('Share PDF');

    expect(
      await screen.findByText('Enter a number from 1 to 3.'),
    ).toBeOnTheScreen();
    expect(services.shareOut.sharedFiles).toEqual([]);
  });

  it('ignores an invalid range once all pages are chosen again', async () => {
    const app = await openExportSheet();
    await pressControl('radio', 'Page range');
    await typeText('To page', '');
    await pressControl('radio', 'All pages');

    await pressButton('Share PDF');

    expect(readPdfPages((await waitForSharedFile(app)).bytes)).toHaveLength(3);
  });

  it('says that an image is missing, then shares the rest', async () => {
    const app = await openExportSheet([createElement('image')]);

    await pressButton('Share PDF');

    expect(await screen.findByText('1 image is missing')).toBeOnTheScreen();
    await pressButton('OK');
    expect(readPdfPages((await waitForSharedFile(app)).bytes)).toHaveLength(3);
  });

  it('shares nothing if the notebook relocks while the missing image message is open', async () => {
    const app = await renderWithNote([createElement('image')]);
    await chooseLongPressAction(matchTitle('Algebra'), 'Lock');
    await pressButton('Algebra, 1 note, Locked');
    await chooseLongPressAction(matchTitle('Week 1'), 'Export PDF');
    await pressButton('Share PDF');
    await screen.findByText('1 image is missing');

    await act(async () => simulateBackground(app.services, 60000));

    await waitForSheetsToClose(app);
    expect(app.services.shareOut.sharedFiles).toHaveLength(0);
  });

  it('shows progress, and leaves no file after Cancel', async () => {
    const {services} = await openExportSheet([createElement('image')]);
    let finishImageRead;
    jest
      .spyOn(services.files, 'readBytes')
      .mockReturnValue(new Promise(resolve => (finishImageRead = resolve)));
    await pressButton('Share PDF');
    await screen.findByRole('progressbar', {value: {now: 67}});

    await pressButton('Cancel');
    await act(async () => finishImageRead(new Uint8Array()));

    expect(screen.getByRole('button', {name: 'Share PDF'})).toBeOnTheScreen();
    expect(services.shareOut.sharedFiles).toEqual([]);
    expect(await services.files.listFiles('cache/pdf_export')).toEqual([]);
  });

  it('explains a failure to write the file, and succeeds on a second try', async () => {
    const app = await openExportSheet();
    const writeBytes = jest
      .spyOn(app.services.files, 'writeBytes')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share PDF');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    writeBytes.mockRestore();
    await pressButton('Share PDF');
    await waitForSharedFile(app);
  });
});
