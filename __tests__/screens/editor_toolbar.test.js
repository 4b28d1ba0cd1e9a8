import {Dimensions} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {openLectureScreen} from '../../test/lecture_screen';
import {simulateBackground} from '../../test/lifecycle';
import {
  PHONE_SIZE,
  pressButton,
  pressControl,
  typeText,
  waitForSheetsToClose,
} from '../../test/screens';

async function typeInNewTextBox(text) {
  const app = await openLectureScreen();
  await pressButton('Text box');
  await typeText('Type here', text);
  return app;
}

describe('the toolbar', () => {
  it("opens the selected tool's colours and widths on a second tap", async () => {
    const {store} = await openLectureScreen({windowSize: PHONE_SIZE});
    await pressButton('Highlighter');

    await pressButton('Highlighter');
    await pressControl('radio', 'Pink');
    await pressControl('radio', 'Thickness 5');

    expect(store.tools.highlighter).toEqual({color: '#FF9CC8', width: 36});
  });

  it('ends review mode when a tool is chosen', async () => {
    const {store} = await openLectureScreen();
    await pressButton('Review mode');

    await pressButton('Pen');

    expect(store.playback.is_review_mode).toBe(false);
  });

  it('inserts through the "+" sheet on a phone', async () => {
    const app = await openLectureScreen({windowSize: PHONE_SIZE});

    await pressButton('Insert');
    await pressButton('Shape');
    await pressButton('Ellipse');
    await waitForSheetsToClose(app);

    expect(app.editor.selection.items[0].payload.type).toBe('ellipse');
  });
});

describe('the header at 200% text on a phone', () => {
  async function openWithLargeText() {
    const app = await openLectureScreen({windowSize: PHONE_SIZE});
    const dimensions = {...Dimensions.get('window'), fontScale: 2};
    act(() => Dimensions.set({window: dimensions, screen: dimensions}));
    return app;
  }

  it('gives the title the room of two buttons', async () => {
    await openWithLargeText();

    expect(
      screen.queryByRole('button', {name: /^(Review mode|Pages)$/}),
    ).toBeNull();
  });

  it('offers review mode in its menu', async () => {
    const {store} = await openWithLargeText();

    await pressButton('More actions');
    await pressControl('menuitem', 'Review mode');

    expect(store.playback.is_review_mode).toBe(true);
  });

  it('checks review mode in its menu while that mode is on', async () => {
    await openWithLargeText();
    await pressButton('More actions');
    await pressControl('menuitem', 'Review mode');

    await pressButton('More actions');

    expect(
      screen.getByRole('menuitem', {name: 'Review mode'}).props
        .accessibilityState,
    ).toMatchObject({checked: true});
  });
});

describe('text that reaches the bottom of the page', () => {
  const LONG_TEXT = 'Line\n'.repeat(25);

  it('is all saved, with advice on how to go on', async () => {
    const {repositories, pageId} = await typeInNewTextBox(LONG_TEXT);

    expect(screen.getByText(/Continue on a new one/)).toBeOnTheScreen();
    expect(repositories.items.listItems(pageId)[0].payload.text).toBe(
      LONG_TEXT,
    );
  });

  it('continues in a text box on a new page', async () => {
    const {editor} = await typeInNewTextBox(LONG_TEXT);

    await pressButton('Add page');
    await typeText('Type here', 'Rank');

    expect(editor.pages.map(page => page.items[0].payload.text)).toEqual([
      LONG_TEXT,
      'Rank',
    ]);
  });
});

describe('text being typed', () => {
  it('survives backgrounding', async () => {
    const {services} = await typeInNewTextBox('Rank');

    await act(async () => simulateBackground(services, 120000));

    expect(screen.getByLabelText('Type here')).toHaveDisplayValue('Rank');
  });

  it('survives leaving the note', async () => {
    const {repositories, pageId} = await typeInNewTextBox('Rank');

    await pressButton('Back');

    expect(repositories.items.listItems(pageId)[0].payload.text).toBe('Rank');
  });

  it('runs right to left if it is Arabic, in the English interface', async () => {
    await typeInNewTextBox('١. مرحبا, rank');

    expect(screen.getByLabelText('Type here')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  it('stays, with a message, when an over-long paste is refused', async () => {
    await typeInNewTextBox('Rank');

    await typeText('Type here', 'Rank '.repeat(5000));

    expect(screen.getByText(/doesn’t fit on one page/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Type here')).toHaveDisplayValue('Rank');
  });

  it('is saved in its own table cell', async () => {
    const {repositories, pageId} = await openLectureScreen();
    await pressButton('Table');

    await typeText('Row 2, column 3', 'Pivot');

    const [table] = repositories.items.listItems(pageId);
    expect(table.payload.cells[1]).toEqual(['', '', 'Pivot']);
  });
});
