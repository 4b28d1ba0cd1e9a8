import {getItemBounds} from '../../src/ink/item_bounds';
import {drawRectangle} from '../../test/pointer_input';
import {pressButton} from '../../test/screens';
import {renderViewport} from '../../test/viewport';

async function duplicateDrawnShape() {
  const app = await renderViewport();
  await drawRectangle({x: 200, y: 200, w: 100, h: 80});
  const [shape] = app.editor.current_page.items;

  await pressButton('Lasso');
  await drawRectangle({x: 150, y: 150, w: 200, h: 180});
  await pressButton('Duplicate');
  return {...app, shape};
}

describe('6. Lasso duplicate', () => {
  it('adds a second copy offset by 20 points', async () => {
    const {repositories, pageId, shape} = await duplicateDrawnShape();

    const bounds = getItemBounds(shape);
    expect(repositories.items.listItems(pageId).map(getItemBounds)).toEqual([
      bounds,
      {...bounds, x: bounds.x + 20, y: bounds.y + 20},
    ]);
  });

  it('removes the copy on undo', async () => {
    const {repositories, pageId, shape} = await duplicateDrawnShape();

    await pressButton('Undo');

    expect(repositories.items.listItems(pageId)).toEqual([shape]);
  });
});
