import {transformItems} from '../../src/ink/item_transforms';
import {
  decodePoints,
  encodePoints,
  quantizePosition,
} from '../../src/ink/stroke_codec';
import {createRandom} from '../../test/generated_handwriting';
import {createPoints, createStroke} from '../../test/item_factories';
import {checkStrokeProperty} from '../../test/stroke_arbitraries';

// One point for each kind of record.
const POINTS = createPoints([
  [10, 2, 0.5],
  [11, 1.5, 0.3],
  [16, 1.5, 0.3],
  [16, 1.5, 0],
]);
const BYTES = Uint8Array.from(Buffer.from('08EFA00120270CB242C0', 'hex'));

function storePoints(points) {
  return decodePoints(encodePoints(points));
}

describe('stroke codec', () => {
  it('writes the documented format', () => {
    expect(encodePoints(POINTS)).toEqual(BYTES);
  });

  it('reads the documented format', () => {
    expect(decodePoints(BYTES)).toEqual(POINTS);
  });

  it('changes no value by more than half a grid step', () => {
    checkStrokeProperty(({points}) => {
      const stepsPerUnit = [8, 8, 30];
      const errors = storePoints(points).map(
        (value, index) =>
          Math.abs(value - points[index]) * stepsPerUnit[index % 3],
      );

      expect(Math.max(...errors)).toBeLessThan(0.501);
    });
  });

  it('loses nothing more when decoded points are encoded again', () => {
    checkStrokeProperty(({points}) => {
      const bytes = encodePoints(points);

      expect(encodePoints(decodePoints(bytes))).toEqual(bytes);
    });
  });

  it.each([-65, -64, -17, -16, 15, 16, 63, 64])(
    'keeps a step of %i grid units, at the limit of a record',
    unitCount => {
      const points = createPoints([
        [0, 0, 1],
        [unitCount / 8, 0, 1],
        [unitCount / 8, 0, 0],
        [unitCount / 8, unitCount / 8, 1],
      ]);

      expect(storePoints(points)).toEqual(points);
    },
  );

  it('keeps points that are far outside the page', () => {
    const points = createPoints([
      [-5000.5, 90000],
      [70000, -0.125],
    ]);

    expect(storePoints(points)).toEqual(points);
  });

  it('restores a stroke that is stored after each of 100 moves and their reverses', () => {
    const random = createRandom(1);
    const offsets = Array.from({length: 100}, () => 5 * random());
    let stroke = createStroke([], {points: POINTS});

    [...offsets, ...offsets.map(offset => -offset)].forEach(offset => {
      const [moved] = transformItems([stroke], {dx: offset, dy: offset / 3});
      stroke = {...moved, points: storePoints(moved.points)};
    });

    expect(stroke.points).toEqual(POINTS);
  });

  it.each([
    [-0.2, 0],
    [1.4, 1],
  ])('stores a pressure of %d as %d', (pressure, expectedPressure) => {
    expect(storePoints(createPoints([[1, 1, pressure]]))).toEqual(
      createPoints([[1, 1, expectedPressure]]),
    );
  });

  it('quantizes a small negative coordinate to the 0 that decoding gives', () => {
    expect(quantizePosition(-0.01)).toBe(0);
  });

  it.each([...BYTES.keys()])('rejects bytes truncated to length %i', length => {
    expect(() => decodePoints(BYTES.slice(0, length))).toThrow(
      /^bytes has length/,
    );
  });

  it.each([
    ['an extra byte', [...BYTES, 0]],
    ['a huge point count', [0xfe, 0xff, 0xff, 0xff, 0x07]],
    ['a negative point count', [0x01]],
    ['a varint that never ends', [0x02, ...Array(1000).fill(0xff)]],
  ])('rejects bytes with %s', (_, bytes) => {
    expect(() => decodePoints(Uint8Array.from(bytes))).toThrow(
      /^bytes has length/,
    );
  });

  it('rejects a coordinate that is not finite', () => {
    expect(() => encodePoints(createPoints([[1, NaN]]))).toThrow(
      'points[1] is NaN',
    );
  });
});
