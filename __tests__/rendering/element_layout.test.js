import {
  CHIP_STYLE,
  getTableCellBoxes,
  measureChipSize,
  measureElementHeight,
} from '../../src/rendering/element_layout';
import {isRightToLeftText} from '../../src/rendering/paragraph';
import {getTestFonts} from '../../test/fonts';
import {createElement} from '../../test/item_factories';

const fonts = getTestFonts();

function measureTextBox(text) {
  return measureElementHeight(
    createElement('text', {payload: {text, fontSize: 20}}),
    fonts,
  );
}

describe('isRightToLeftText', () => {
  it.each([
    ['مصفوفة matrix', true],
    ['(12) مصفوفة', true],
    ['matrix مصفوفة', false],
    ['١٢ 矩阵', false],
    ['', false],
  ])('for %j is %s', (text, expected) => {
    expect(isRightToLeftText(text)).toBe(expected);
  });
});

describe('measureElementHeight', () => {
  it('gives an empty text box the height of one line', () => {
    expect(measureTextBox('')).toBe(measureTextBox('One'));
  });

  it('grows by a line when the text wraps', () => {
    expect(
      measureTextBox('This sentence needs two lines') - measureTextBox('One'),
    ).toBe(27);
  });
});

describe('getTableCellBoxes', () => {
  it('divides a table with short texts evenly', () => {
    const boxes = getTableCellBoxes(createElement('table'), fonts);

    expect(boxes[1][1]).toEqual({x: 100, y: 50, w: 100, h: 50});
  });

  it('makes only the row with a long text taller', () => {
    const cells = [
      ['one\ntwo\nthree', ''],
      ['', ''],
    ];

    const boxes = getTableCellBoxes(
      createElement('table', {payload: {cells, fontSize: 20}}),
      fonts,
    );

    expect(boxes.map(([box]) => box.h)).toEqual([3 * 27 + 16, 27 + 16]);
  });
});

describe('measureChipSize', () => {
  it('makes room for a label', () => {
    expect(
      measureChipSize({seconds: 125, label: 'Proof'}, fonts).w,
    ).toBeGreaterThan(measureChipSize({seconds: 125, label: ''}, fonts).w + 30);
  });

  it('limits the width of a chip with a long label', () => {
    expect(
      measureChipSize({seconds: 125, label: 'W'.repeat(60)}, fonts).w,
    ).toBe(CHIP_STYLE.maxWidth);
  });
});
