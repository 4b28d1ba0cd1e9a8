import {act, fireEvent, screen} from '@testing-library/react-native';
import {openLectureScreen} from '../../test/lecture_screen';
import {choosePageAction, listStoredPageIds} from '../../test/page_panel';
import {pressButton} from '../../test/screens';

async function addTwoPages() {
  const app = await openLectureScreen();
  await pressButton('Pages');
  await pressButton('New page');
  await pressButton('New page');
  return app;
}

describe('7. Page management', () => {
  it('updates the order when page 3 is dragged to the start', async () => {
    const app = await addTwoPages();
    const [firstId, secondId, thirdId] = listStoredPageIds(app);

    // Jest has no layout, so this is the list's report of the drop. e2e/pages.spec.js drags.
    await act(async () =>
      fireEvent(screen.getByTestId('page-list'), 'dragEnd', {from: 2, to: 0}),
    );

    expect(listStoredPageIds(app)).toEqual([thirdId, firstId, secondId]);
  });

  it('refuses to delete the final page', async () => {
    const app = await addTwoPages();
    for (const pageNumber of [3, 2]) {
      await choosePageAction(pageNumber, 'Delete');
      await pressButton('Delete');
    }

    await choosePageAction(1, 'Delete');

    expect(
      await screen.findByText('A note needs at least one page.'),
    ).toBeOnTheScreen();
    expect(listStoredPageIds(app)).toEqual([app.pageId]);
  });
});
