import {getItemBounds, getUnionBounds} from '../../src/ink/item_bounds';
import {createElement, createStroke} from '../../test/item_factories';

describe('getItemBounds', () => {
  it('includes the width of a stroke', () => {
    const stroke = createStroke(
      [
        [10, 50],
        [30, 20],
      ],
      {width: 4},
    );

    expect(getItemBounds(stroke)).toEqual({x: 8, y: 18, w: 24, h: 34});
  });

  it('includes the rotation of an element about its centre', () => {
    const shape = createElement('shape', {
      x: 0,
      y: 0,
      w: 100,
      h: 20,
      rotation: 90,
    });

    expect(getItemBounds(shape)).toEqual({
      x: expect.closeTo(40),
      y: expect.closeTo(-40),
      w: expect.closeTo(20),
      h: expect.closeTo(100),
    });
  });
});

describe('getUnionBounds', () => {
  it('encloses all bounds', () => {
    const boundsList = [
      {x: 0, y: 10, w: 5, h: 5},
      {x: 20, y: -10, w: 5, h: 5},
    ];

    expect(getUnionBounds(boundsList)).toEqual({x: 0, y: -10, w: 25, h: 25});
  });

  it('is null for an empty list', () => {
    expect(getUnionBounds([])).toBeNull();
  });
});
