import {transformItems} from '../../src/ink/item_transforms';
import {
  decodePoints,
  encodePoints,
  quantizePosition,
} from '../../src/ink/stroke_codec';
import {createRandom} from '../../test/generated_handwriting';
import {createPoints, createStroke} from '../../test/item_factories';
import {checkStrokeProperty} from '../../test/stroke_arbitraries';

const POINTS = createPoints([
  [10, 2, 0.5],
  [11, 1.5, 0.25],
]);
const BYTES = Uint8Array.of(5, 0xc0, 0x02, 32, 64, 15, 64, 31);

describe('stroke codec', () => {
  it('writes the documented format', () => {
    expect(encodePoints(POINTS)).toEqual(BYTES);
  });

  it('reads the documented format', () => {
    expect(decodePoints(BYTES)).toEqual(POINTS);
  });

  it('changes no value by more than half a grid step', () => {
    checkStrokeProperty(({points}) => {
      const decodedPoints = decodePoints(encodePoints(points));
      const errors = points.map((value, index) =>
        Math.abs(value - decodedPoints[index]),
      );

      expect(Math.max(...errors)).toBeLessThanOrEqual(1 / 32);
    });
  });

  it('loses nothing more when decoded points are encoded again', () => {
    checkStrokeProperty(({points}) => {
      const bytes = encodePoints(points);

      expect(encodePoints(decodePoints(bytes))).toEqual(bytes);
    });
  });

  it('keeps points that are far outside the page', () => {
    const points = createPoints([
      [-5000.5, 90000],
      [70000, -0.0625],
    ]);

    expect(decodePoints(encodePoints(points))).toEqual(points);
  });

  it('stores a constant pressure once', () => {
    const points = createPoints(Array(100).fill([1, 1, 0.25]));

    expect(encodePoints(points)).toHaveLength(2 + 200 + 1);
    expect(decodePoints(encodePoints(points))).toEqual(points);
  });

  it('restores a stroke that is stored after each of 100 moves and their reverses', () => {
    const random = createRandom(1);
    const offsets = Array.from({length: 100}, () => 5 * random());
    let stroke = createStroke([], {points: POINTS});

    [...offsets, ...offsets.map(offset => -offset)].forEach(offset => {
      const [moved] = transformItems([stroke], {dx: offset, dy: offset / 3});
      stroke = {...moved, points: decodePoints(encodePoints(moved.points))};
    });

    expect(stroke.points).toEqual(POINTS);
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
    ['a varint that never ends', [0x02, ...Array(1000).fill(0xff)]],
    ['too long', [...BYTES, 0]],
    ['only a header with a huge point count', [0xfe, 0xff, 0xff, 0xff, 0x07]],
  ])('rejects bytes that are %s', (_, bytes) => {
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
