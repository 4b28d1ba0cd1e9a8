import {STROKE_BATCH_SIZE} from '../../../src/database/repositories/items';
import {
  addLine,
  createZigzagPoints,
  fillDatabase,
  openTestEditor,
} from '../../../test/editor';
import {createStroke} from '../../../test/item_factories';
import {createLine, createSizedChip} from '../../../test/rendering';

const STROKE_COUNT = 2 * STROKE_BATCH_SIZE;

async function openDensePage(otherItems = []) {
  const strokes = Array.from({length: STROKE_COUNT}, () => createLine(100));
  const app = await openTestEditor({items: [...otherItems, ...strokes]});
  return {...app, page: app.editor.current_page};
}

function loadOneBatch(page) {
  const getTime = jest
    .spyOn(performance, 'now')
    .mockReturnValueOnce(0)
    .mockReturnValue(1);
  page.loadItems(1);
  getTime.mockRestore();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading a page in batches', () => {
  it('stops at the deadline', async () => {
    const {page} = await openDensePage();

    loadOneBatch(page);

    expect(page.is_loaded).toBe(false);
  });

  it('ends with the stored items in z order', async () => {
    const {page, repositories} = await openDensePage([createSizedChip()]);
    loadOneBatch(page);

    page.loadItems(Infinity);

    expect(page.loaded_items).toEqual(repositories.items.listItems(page.id));
  });

  it('keeps a stroke that is written between two batches', async () => {
    const {page, editor} = await openDensePage();
    loadOneBatch(page);

    addLine(editor);
    page.loadItems(Infinity);

    expect(page.items).toHaveLength(STROKE_COUNT + 1);
  });

  it('puts a stroke that is written between two batches above all others', async () => {
    const {page, editor, repositories} = await openDensePage();
    const topZ = repositories.items.listItems(page.id).at(-1).z;
    loadOneBatch(page);

    const stroke = editor.addStroke(page.id, createLine(200));

    expect(stroke.z).toBeGreaterThan(topZ);
  });

  it('copies every stroke when the page is duplicated between two batches', async () => {
    const {page, editor, repositories} = await openDensePage();
    loadOneBatch(page);

    const copy = editor.duplicatePage(page.id);

    expect(repositories.items.listItems(copy.id)).toHaveLength(STROKE_COUNT);
  });

  it('includes an edit that the database has not accepted', async () => {
    const {page, editor, services} = await openDensePage();
    fillDatabase(services);
    editor.addStroke(page.id, createStroke(createZigzagPoints()));
    page.unloadItems();

    page.loadItems(Infinity);

    expect(editor.save_state).toBe('retrying');
    expect(page.loaded_items).toHaveLength(STROKE_COUNT + 1);
  });

  it('leaves out strokes whose erasure is saved between two batches', async () => {
    const {page, editor, repositories} = await openDensePage();
    jest.spyOn(repositories.items, 'deleteItem').mockImplementationOnce(() => {
      throw new Error('database is locked');
    });
    editor.removeItems(
      page.id,
      page.items.map(item => item.id),
    );
    page.unloadItems();
    loadOneBatch(page);

    editor.flushChanges();
    page.loadItems(Infinity);

    expect(page.loaded_items).toEqual([]);
  });

  it('lists the chips without loading the strokes', async () => {
    const chip = createSizedChip();
    const {page} = await openDensePage([chip]);

    expect(page.chips.map(({id}) => id)).toEqual([chip.id]);
    expect(page.is_loaded).toBe(false);
  });
});
