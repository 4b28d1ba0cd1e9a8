import {FlatList} from 'react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {createElement} from '../../test/item_factories';
import {openLectureScreen} from '../../test/lecture_screen';
import {choosePageAction, listStoredPageIds} from '../../test/page_panel';
import {pressButton} from '../../test/screens';

async function openPagePanel(noteOptions) {
  const app = await openLectureScreen(noteOptions);
  await pressButton('Pages');
  await screen.findAllByTestId('page-image', {includeHiddenElements: true});
  return app;
}

describe('the page panel', () => {
  it('goes to a tapped page', async () => {
    const {editor} = await openPagePanel({pageCount: 3});

    await pressButton('Page 3');

    expect(editor.current_page_index).toBe(2);
  });

  it('centres the current page only once the list has a height', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await openPagePanel({pageCount: 3});
    expect(scrollToIndex).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('page-list'), 'layout', {
      nativeEvent: {layout: {width: 170, height: 600}},
    });

    expect(scrollToIndex.mock.calls).toEqual([[{index: 0, viewPosition: 0.5}]]);
  });

  it('reorders pages without dragging', async () => {
    const app = await openPagePanel({pageCount: 3});
    const [firstId, secondId, thirdId] = listStoredPageIds(app);

    await choosePageAction(1, 'Move down');

    expect(listStoredPageIds(app)).toEqual([secondId, firstId, thirdId]);
  });

  it('duplicates a page with its content', async () => {
    const app = await openPagePanel({items: [createElement('sticker')]});

    await choosePageAction(1, 'Duplicate');

    expect(app.editor.pages[1].items).toMatchObject([{kind: 'sticker'}]);
  });

  it('keeps a page whose deletion is cancelled', async () => {
    const app = await openPagePanel({pageCount: 2});

    await choosePageAction(2, 'Delete');
    await pressButton('Cancel');

    expect(listStoredPageIds(app)).toHaveLength(2);
  });

  it('mounts only a few of 500 pages', async () => {
    await openPagePanel({pageCount: 500});

    expect(screen.getAllByLabelText(/^Page \d+$/).length).toBeLessThan(30);
  });

  it('refuses page 501 with a message', async () => {
    const app = await openPagePanel({pageCount: 500});

    await pressButton('New page');

    expect(await screen.findByText(/Page limit: 500/)).toBeOnTheScreen();
    expect(listStoredPageIds(app)).toHaveLength(500);
  });
});
