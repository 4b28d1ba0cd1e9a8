import {getItemBounds} from '../../src/ink/item_bounds';
import {transformItems} from '../../src/ink/item_transforms';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../src/ink/page_size';
import {
  computeElementSize,
  computeMoveTransform,
  computeRotateTransform,
  computeScaleTransform,
  getFrameCorners,
  getSelectionFrame,
  resizeElement,
} from '../../src/ink/selection_geometry';
import {createElement, createStroke} from '../../test/item_factories';

// Drags the bottom right corner of the item's frame to `end`.
function dragItem(item, computeTransform, end) {
  const frame = getSelectionFrame([item]);
  const start = getFrameCorners(frame)[2];
  return transformItems([item], computeTransform(frame, {start, end}))[0];
}

describe('moving a selection', () => {
  it.each([
    [
      {x: -5000, y: -5000},
      {x: 0, y: 0},
    ],
    [
      {x: 5000, y: 5000},
      {x: PAGE_WIDTH - 200, y: PAGE_HEIGHT - 100},
    ],
  ])('stops at the page’s edge when dragged to %j', (end, expected) => {
    expect(
      dragItem(createElement('image'), computeMoveTransform, end),
    ).toMatchObject(expected);
  });

  it('keeps a selection that is wider than the page across the page', () => {
    const element = createElement('image', {x: -10, w: 900});

    const {x, w} = dragItem(element, computeMoveTransform, {x: -5000, y: 200});

    expect(x + w).toBe(PAGE_WIDTH);
  });
});

describe('scaling a selection', () => {
  it('keeps its proportions and its top left corner', () => {
    const image = dragItem(createElement('image'), computeScaleTransform, {
      x: 500,
      y: 300,
    });

    expect(image).toMatchObject({x: 100, y: 100, w: 400, h: 200});
  });

  it('scales a stroke’s width with its points', () => {
    const stroke = createStroke([
      [102, 102],
      [198, 198],
    ]);

    const scaledStroke = dragItem(stroke, computeScaleTransform, {
      x: 300,
      y: 300,
    });

    expect(scaledStroke.width).toBe(8);
    expect(getItemBounds(scaledStroke)).toEqual({
      x: 100,
      y: 100,
      w: 200,
      h: 200,
    });
  });

  it('grows no larger than the page', () => {
    const image = dragItem(createElement('image'), computeScaleTransform, {
      x: 9000,
      y: 9000,
    });

    expect(image.x).toBeCloseTo(0);
    expect(image.w).toBeCloseTo(PAGE_WIDTH);
  });

  it('neither vanishes nor flips when dragged past its opposite corner', () => {
    const image = dragItem(createElement('image'), computeScaleTransform, {
      x: 0,
      y: 0,
    });

    expect(image).toMatchObject({w: 20, h: 10});
  });
});

describe('rotating a selection', () => {
  it('snaps to a nearby multiple of 45 degrees', () => {
    const image = dragItem(createElement('image'), computeRotateTransform, {
      x: 153,
      y: 250,
    });

    expect(image.rotation).toBe(90);
  });

  it('moves a selection at the edge back onto the page', () => {
    const image = dragItem(
      createElement('image', {y: 0}),
      computeRotateTransform,
      {x: 150, y: 150},
    );

    expect(getItemBounds(image).y).toBeCloseTo(0);
  });
});

describe('resizing an element', () => {
  it('changes only the length of an arrow', () => {
    const arrow = createElement('shape', {payload: {type: 'arrow'}});

    const size = computeElementSize(arrow, {
      start: {x: 0, y: 0},
      end: {x: 50, y: 80},
    });

    expect(size).toEqual({w: 250, h: 100});
  });

  it('keeps a rotated element’s top left corner in place', () => {
    const shape = createElement('shape', {rotation: 30});
    const [expectedCorner] = getFrameCorners(shape);

    const [corner] = getFrameCorners(resizeElement(shape, {w: 320, h: 40}));

    expect(corner.x).toBeCloseTo(expectedCorner.x);
    expect(corner.y).toBeCloseTo(expectedCorner.y);
  });
});
