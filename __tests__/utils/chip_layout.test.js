import fc from 'fast-check';
import {getItemBounds, intersectsBounds} from '../../src/ink/item_bounds';
import {PAGE_HEIGHT, PAGE_WIDTH} from '../../src/ink/page_size';
import {fitChipWidth, placeChip} from '../../src/utils/chip_layout';
import {createElement, createStroke} from '../../test/item_factories';

const SIZE = {w: 80, h: 32};
const penPositions = fc.record({
  x: fc.integer({min: 0, max: PAGE_WIDTH}),
  y: fc.integer({min: 0, max: PAGE_HEIGHT}),
});

function isInsidePage({x, y, w, h}) {
  return x >= 0 && y >= 0 && x + w <= PAGE_WIDTH && y + h <= PAGE_HEIGHT;
}

describe('placeChip', () => {
  it('stays inside the page for any pen position', () => {
    fc.assert(
      fc.property(penPositions, penPosition => {
        expect(isInsidePage(placeChip(SIZE, penPosition, []))).toBe(true);
      }),
      {seed: 1},
    );
  });

  it('keeps twelve chips inserted in a row from covering each other', () => {
    fc.assert(
      fc.property(fc.option(penPositions), penPosition => {
        const chips = [];
        while (chips.length < 12) {
          const box = placeChip(SIZE, penPosition, chips);
          expect(chips.filter(chip => intersectsBounds(chip, box))).toEqual([]);
          chips.push(createElement('timestamp', box));
        }
      }),
      {seed: 1, numRuns: 15},
    );
  });

  it('keeps four chips inserted in a row off the word before them', () => {
    const word = createStroke([
      [100, 190],
      [280, 210],
    ]);
    const chips = [];

    while (chips.length < 4) {
      const box = placeChip(SIZE, {x: 280, y: 210}, [word, ...chips]);
      chips.push(createElement('timestamp', box));
    }

    expect(
      chips.filter(chip => intersectsBounds(chip, getItemBounds(word))),
    ).toEqual([]);
  });

  it.each([
    [
      'in the corner of the page',
      {x: 760, y: 1078},
      {x: 500, y: 1000, w: 260, h: 78},
    ],
    ['without a pen position', null, {x: 0, y: 300, w: PAGE_WIDTH, h: 500}],
  ])('keeps a second chip off an image %s', (_title, penPosition, bounds) => {
    const image = createElement('image', bounds);
    const firstChip = createElement(
      'timestamp',
      placeChip(SIZE, penPosition, [image]),
    );

    const box = placeChip(SIZE, penPosition, [image, firstChip]);

    expect(intersectsBounds(box, bounds)).toBe(false);
  });

  it.each([
    ['right to left', 500, 400],
    ['up to the right edge', 600, 760],
  ])('does not cover a word written %s', (_title, startX, endX) => {
    const word = createStroke([
      [startX, 200],
      [endX, 200],
    ]);

    const box = placeChip(SIZE, {x: endX, y: 200}, [word]);

    expect(intersectsBounds(box, getItemBounds(word))).toBe(false);
  });
});

describe('fitChipWidth', () => {
  const FULL_SIZE = {w: 200, h: 32};
  const MIN_SIZE = {w: 100, h: 32};

  it('keeps the scale of a resized chip', () => {
    expect(fitChipWidth({x: 10, h: 64}, FULL_SIZE, MIN_SIZE)).toEqual({
      x: 10,
      w: 400,
    });
  });

  it('stops growing at the right edge', () => {
    expect(fitChipWidth({x: 600, h: 32}, FULL_SIZE, MIN_SIZE)).toEqual({
      x: 600,
      w: 160,
    });
  });

  it('moves a chip that has no room for its minimum size', () => {
    expect(fitChipWidth({x: 700, h: 32}, FULL_SIZE, MIN_SIZE)).toEqual({
      x: 668,
      w: 100,
    });
  });
});
