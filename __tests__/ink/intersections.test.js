import {
  findItemAtPoint,
  intersectsEraserSegment,
  intersectsLassoPolygon,
} from '../../src/ink/intersections';
import {createElement, createStroke} from '../../test/item_factories';

// text is like '0,0 10,5'.
function parsePoints(text) {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',').map(Number);
    return {x, y};
  });
}

describe('intersectsEraserSegment', () => {
  const line = createStroke(
    [
      [100, 0],
      [100, 200],
    ],
    {width: 4},
  );

  it.each([
    ['crosses the stroke between the samples of both', '0,100 200,100', true],
    ['ends within both radii of the stroke', '0,100 93.5,100', true],
    ['ends just outside both radii', '0,100 92.5,100', false],
    ['passes within reach of the end of the stroke', '0,206 200,206', true],
    ['rests on the stroke', '100,50 100,50', true],
    ['moves along the extension of the stroke', '100,210 100,300', false],
  ])('for an eraser that %s (%s) is %s', (_, segment, expected) => {
    expect(intersectsEraserSegment(line, ...parsePoints(segment), 5)).toBe(
      expected,
    );
  });

  it('finds a dot', () => {
    const dot = createStroke([[100, 103]]);

    expect(
      intersectsEraserSegment(dot, ...parsePoints('0,100 200,100'), 5),
    ).toBe(true);
  });

  it('ignores the empty part of the bounds of a stroke', () => {
    const diagonal = createStroke([
      [0, 0],
      [100, 100],
    ]);

    expect(
      intersectsEraserSegment(diagonal, ...parsePoints('80,10 90,20'), 5),
    ).toBe(false);
  });
});

describe('intersectsLassoPolygon', () => {
  const bounds = {x: 50, y: 50, w: 20, h: 20};

  it.each([
    [
      'surrounds the bounds without touching them',
      '0,0 100,0 100,100 0,100',
      true,
    ],
    [
      'has the bounds in its concave corner',
      '0,0 100,0 100,20 20,20 20,100 0,100',
      false,
    ],
    ['lies inside the bounds', '55,55 60,55 60,60', true],
    [
      'crosses the bounds with no corner inside',
      '0,58 100,58 100,62 0,62',
      true,
    ],
    ['reaches the bounds only with its closing edge', '0,110 0,0 110,0', true],
    ['passes diagonally beside the bounds', '0,90 0,0 90,0', false],
    ['circles the bounds twice', '0,0 200,0 0,200 1,1 199,1 1,199', true],
    [
      'has a vertex level with the top of the bounds',
      '100,0 90,50 100,100 150,50',
      false,
    ],
  ])('for a lasso that %s (%s) is %s', (_, lasso, expected) => {
    expect(intersectsLassoPolygon(bounds, parsePoints(lasso))).toBe(expected);
  });
});

describe('findItemAtPoint', () => {
  it('returns the topmost item', () => {
    const items = [createElement('sticky'), createStroke([[150, 150]])];

    expect(findItemAtPoint(items, {x: 153, y: 150}, 4)).toBe(items[1]);
  });

  it('follows the rotation of an element', () => {
    const bar = createElement('shape', {
      x: 0,
      y: 95,
      w: 200,
      h: 10,
      rotation: 45,
    });

    expect(findItemAtPoint([bar], {x: 150, y: 150}, 0)).toBe(bar);
    expect(findItemAtPoint([bar], {x: 150, y: 50}, 0)).toBeNull();
  });
});
