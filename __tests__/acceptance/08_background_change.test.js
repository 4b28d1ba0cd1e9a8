import {openLectureScreen} from '../../test/lecture_screen';
import {drawRectangle} from '../../test/pointer_input';
import {
  pressButton,
  pressControl,
  waitForSheetsToClose,
} from '../../test/screens';

function listBackgrounds({repositories, noteId}) {
  return repositories.pages.listPages(noteId).map(page => page.background);
}

describe('8. Background change', () => {
  it('changes a lined page to dot grid and leaves its strokes unchanged', async () => {
    const app = await openLectureScreen({pageCount: 2});
    await drawRectangle({x: 100, y: 100, w: 200, h: 100});
    const [stroke] = app.editor.current_page.items;

    await pressButton('Background');
    await pressControl('radio', 'Dot grid');
    await waitForSheetsToClose(app);

    expect(listBackgrounds(app)).toEqual(['dotGrid', 'lined']);
    expect(app.repositories.items.listItems(app.pageId)).toEqual([stroke]);
  });

  it('changes every page with "Apply to all pages"', async () => {
    const app = await openLectureScreen({pageCount: 2});

    await pressButton('Background');
    await pressControl('switch', 'Apply to all pages');
    await pressControl('radio', 'Dot grid');
    await waitForSheetsToClose(app);

    expect(listBackgrounds(app)).toEqual(['dotGrid', 'dotGrid']);
  });
});
