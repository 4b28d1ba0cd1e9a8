import {getUnionBounds} from '../../src/ink/item_bounds';
import {getItemsBounds} from '../../src/ink/item_transforms';
import {computeChipCrop} from '../../src/utils/chip_crop';
import {createElement, createStroke} from '../../test/item_factories';

const BASELINE_Y = 300;
// Centred on the baseline, where a word's last stroke usually ends.
const CHIP = createElement('timestamp', {x: 400, y: 284, w: 80, h: 32});

// Five letters that are each size points wide and tall.
function createWord({x = 288, baselineY = BASELINE_Y, size = 20} = {}) {
  return [0, 1, 2, 3, 4].map(index =>
    createStroke([
      [x + index * size, baselineY - size],
      [x + (index + 1) * size, baselineY],
    ]),
  );
}

// A line of five words that ends before the chip.
function createLine(baselineY = BASELINE_Y) {
  return [-192, -72, 48, 168, 288].flatMap(x => createWord({x, baselineY}));
}

function createOutline({x, y, w, h}) {
  return createStroke([
    [x + w, y],
    [x, y],
    [x, y + h],
    [x + w, y + h],
    [x + w, y],
  ]);
}

// laterItems are written after the chip is inserted.
function cropItems(items, laterItems = []) {
  const pageItems = [...items, CHIP, ...laterItems].map((item, z) => ({
    ...item,
    z,
  }));
  return computeChipCrop(pageItems[items.length], pageItems);
}

function listIds(items) {
  return items.map(item => item.id);
}

it.each([
  ['a word before the chip', createWord()],
  ['right-to-left writing after the chip', createWord({x: 492})],
  [
    'a word above a chip that had no room beside it',
    createWord({x: 380, baselineY: 270}),
  ],
  ['large finger writing', createWord({x: 20, size: 130})],
  [
    'a word and the dot above it',
    [...createWord(), createStroke([[300, 275]])],
  ],
  [
    'words that were written out of order',
    [288, 60, 400, 174].flatMap(x => createWord({x: x - 50})),
  ],
  [
    'a label of two short lines',
    [...createWord({baselineY: BASELINE_Y - 32}), ...createWord()],
  ],
  [
    'a word and its box',
    [...createWord(), createOutline({x: 280, y: 270, w: 115, h: 40})],
  ],
  [
    'a word and its highlight',
    [
      ...createWord(),
      createStroke(
        [
          [288, 290],
          [388, 290],
        ],
        {tool: 'highlighter', width: 24},
      ),
    ],
  ],
  [
    'a figure of touching shapes',
    [
      createElement('shape', {x: 100, y: 250, w: 140, h: 100}),
      createElement('shape', {x: 245, y: 220, w: 140, h: 140}),
    ],
  ],
  ['an image', [createElement('image', {x: 80, y: 150, w: 300, h: 300})]],
])('holds all of %s', (_title, items) => {
  const crop = cropItems(items);

  const union = getUnionBounds([crop.bounds, getItemsBounds(items)]);
  expect(listIds(crop.items)).toEqual(listIds(items));
  expect(union.w * union.h).toBeCloseTo(crop.bounds.w * crop.bounds.h);
});

it.each([
  ['the next line', createLine(BASELINE_Y + 32)],
  ['the previous line', createLine(BASELINE_Y - 32)],
  [
    'a sticky note beside the line',
    [createElement('sticky', {x: 80, y: 280, w: 180, h: 180})],
  ],
  [
    'a large circle around the word',
    [createOutline({x: 250, y: 190, w: 200, h: 200})],
  ],
  [
    'a connector and the label that it leads to',
    [
      createStroke([
        [286, 292],
        [130, 340],
      ]),
      ...createWord({x: 20, baselineY: 350}),
    ],
  ],
  ['another column', createWord({x: 600})],
  [
    'a bracket around several lines',
    [
      ...createLine(BASELINE_Y + 32),
      createStroke([
        [270, 100],
        [270, 480],
      ]),
    ],
  ],
  [
    'an ascender of the next line',
    [
      ...createLine(BASELINE_Y + 32),
      createStroke([
        [392, 296],
        [392, 332],
      ]),
    ],
  ],
])('leaves out %s', (_title, otherItems) => {
  const word = createWord();

  expect(listIds(cropItems(word, otherItems).items)).toEqual(listIds(word));
});

it('shows the label at the end of a connector that was drawn last', () => {
  const word = createWord();
  const connector = createStroke([
    [150, 100],
    [390, 275],
  ]);

  const crop = cropItems([
    ...createWord({x: 40, baselineY: 100}),
    ...word,
    connector,
  ]);

  expect(listIds(crop.items)).toEqual(listIds(word));
});

it('shows the writing from before the chip although a later line is nearer', () => {
  const word = createWord({x: 380, baselineY: 262});

  expect(listIds(cropItems(word, createLine(310)).items)).toEqual(
    listIds(word),
  );
});

it('starts at the writing rather than at the margin', () => {
  expect(cropItems(createWord({x: 288})).bounds.x).toBeGreaterThan(270);
});

it('thickens the strokes of large writing', () => {
  const {items} = cropItems(
    createWord({x: 0, size: 150}).map(stroke => ({...stroke, width: 2})),
  );

  expect(items[0].width).toBeGreaterThan(3);
});

it('is empty if no writing is near the chip', () => {
  expect(cropItems(createWord({baselineY: 800})).items).toEqual([]);
});
