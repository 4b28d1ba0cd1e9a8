import {getItemBounds} from '../../src/ink/item_bounds';
import {computeStrokeOutline} from '../../src/ink/stroke_outline';
import {getPointRadius} from '../../src/ink/stroke_points';
import {generateHandwriting} from '../../test/generated_handwriting';
import {createPoints, createStoredStroke} from '../../test/item_factories';
import {checkStrokeProperty} from '../../test/stroke_arbitraries';
import {
  isInsideOutline,
  listCoordinates,
  listFlatteningErrors,
  measureMaxDistance,
} from '../../test/stroke_geometry';

function computeOutline(coordinates, width) {
  return computeStrokeOutline(createPoints(coordinates), width);
}

function listCirclePoints(pointCount, radius, [centerX, centerY] = [0, 0]) {
  return Array.from({length: pointCount}, (_, index) => [
    centerX + radius * Math.cos((2 * Math.PI * index) / pointCount),
    centerY + radius * Math.sin((2 * Math.PI * index) / pointCount),
  ]);
}

function listUncoveredPoints(outline, coordinates) {
  return coordinates.filter(point => !isInsideOutline(outline, point));
}

describe('computeStrokeOutline', () => {
  it('is empty without points', () => {
    expect(computeOutline([], 4)).toHaveLength(0);
  });

  it('makes one point a round dot of the stroke width', () => {
    const outline = computeOutline([[0, 0]], 4);

    expect(listUncoveredPoints(outline, listCirclePoints(50, 1.9))).toEqual([]);
    expect(
      listUncoveredPoints(outline, listCirclePoints(50, 2.1)),
    ).toHaveLength(50);
  });

  it('sizes the dot of a tap by its highest pressure', () => {
    const tap = [0, 0.4, 0.8, 0.3, 0].map(pressure => [5, 5, pressure]);

    expect(computeOutline(tap, 4)).toEqual(computeOutline([[5, 5, 0.8]], 4));
  });

  it('is wider where the pressure is higher', () => {
    const outline = computeOutline(
      [
        [0, 0, 0.1],
        [100, 0, 0.9],
      ],
      4,
    );

    expect(
      listUncoveredPoints(outline, [
        [5, 2],
        [95, 2],
      ]),
    ).toEqual([[5, 2]]);
  });

  it('has its full width right after a quick press', () => {
    const outline = computeOutline(
      [
        [0, 0, 0],
        [1.125, 0, 0.5],
        [20, 0, 0.5],
      ],
      4,
    );

    expect(isInsideOutline(outline, [4, 1.8])).toBe(true);
  });

  it('keeps a right angle sharp', () => {
    const corner = [
      [0, 0],
      [100, 0],
      [100, 100],
    ];

    expect(isInsideOutline(computeOutline(corner, 4), [101.3, -1.3])).toBe(
      true,
    );
  });

  it('turns a sparsely sampled circle into a round one', () => {
    const outline = computeOutline(listCirclePoints(20, 50), 2);

    // The polygon through the samples varies in radius by 0.6.
    const leftHalf = listCirclePoints(200, 1).filter(([x]) => x < 0);
    const scaleCircle = radius =>
      leftHalf.map(([x, y]) => [radius * x, radius * y]);
    expect(listUncoveredPoints(outline, scaleCircle(50.3))).toEqual([]);
    expect(listUncoveredPoints(outline, scaleCircle(50.45))).toEqual(
      scaleCircle(50.45),
    );
  });

  it('leaves no gap where the pen doubles back as it lifts', () => {
    const outline = computeOutline(
      [
        [0, 0, 0.9],
        [0, 10, 0.9],
        [0, 9.3, 0.1],
      ],
      2,
    );

    const interiorPoints = [8, 8.5, 9, 9.5, 10].flatMap(y =>
      listCirclePoints(90, 1.15, [0, y]),
    );
    expect(listUncoveredPoints(outline, interiorPoints)).toEqual([]);
  });

  it('covers every point of the stroke', () => {
    checkStrokeProperty(({points, width}) => {
      const outline = computeStrokeOutline(points, width);

      expect(listUncoveredPoints(outline, listCoordinates(points))).toEqual([]);
    });
  });

  it('has no spikes', () => {
    checkStrokeProperty(({points, width}) => {
      const vertices = listCoordinates(computeStrokeOutline(points, width), 2);

      expect(
        measureMaxDistance(vertices, listCoordinates(points)),
      ).toBeLessThan(1.25 * width);
    });
  });

  it('stays inside the bounds of the stroke', () => {
    checkStrokeProperty(stroke => {
      const {x, y, w, h} = getItemBounds(stroke);
      const vertices = listCoordinates(
        computeStrokeOutline(stroke.points, stroke.width),
        2,
      );

      const overshoots = vertices.map(([vertexX, vertexY]) =>
        Math.max(x - vertexX, y - vertexY, vertexX - x - w, vertexY - y - h),
      );
      expect(Math.max(...overshoots)).toBeLessThan(0.001);
    });
  });

  it.each([0.01, 2000])('has finite vertices at a width of %d', width => {
    checkStrokeProperty(({points}) => {
      const outline = computeStrokeOutline(points, width);

      expect(outline.every(Number.isFinite)).toBe(true);
    });
  });

  it('has no hole where a stroke is much wider than its segments are long', () => {
    const width = 400;
    const radius = 0.9 * getPointRadius(0, width);
    checkStrokeProperty(({points}) => {
      const outline = computeStrokeOutline(points, width);

      const samples = listCoordinates(points).flatMap(point =>
        listCirclePoints(3, radius, point),
      );
      expect(listUncoveredPoints(outline, samples)).toEqual([]);
    });
  });

  it('covers both ends of a stroke of 10,000 corners', () => {
    const zigzag = Array.from({length: 10000}, (_, index) => [
      index,
      20 * (index % 2),
    ]);

    const outline = computeOutline(zigzag, 2);

    expect(listUncoveredPoints(outline, [zigzag[0], zigzag.at(-1)])).toEqual(
      [],
    );
  });
});

describe.each([
  ['dense samples of a thin pen', 1, 2],
  ['dense samples of a wide pen', 1, 7],
  ['sparse samples of a thin pen', 4, 2],
  ['sparse samples of a wide pen', 4, 7],
])('the outline of handwriting stored from %s', (_, sampleInterval, width) => {
  const strokes = generateHandwriting({seed: 3, strokeCount: 60}).map(input => {
    const samples = listCoordinates(input.points).filter(
      (sample, index) => index % sampleInterval === 0,
    );
    const {points} = createStoredStroke({points: createPoints(samples), width});
    return {samples, outline: computeStrokeOutline(points, width)};
  });

  it('has no gap within a third of a radius of any sample', () => {
    const gaps = strokes.flatMap(({samples, outline}) =>
      listUncoveredPoints(
        outline,
        samples.flatMap(sample =>
          listCirclePoints(6, getPointRadius(sample[2], width) / 3, sample),
        ),
      ),
    );

    expect(gaps).toEqual([]);
  });

  it('has no spike beyond its largest radius', () => {
    const overshoots = strokes.map(
      ({samples, outline}) =>
        measureMaxDistance(listCoordinates(outline, 2), samples) -
        Math.max(...samples.map(sample => getPointRadius(sample[2], width))),
    );

    expect(Math.max(...overshoots)).toBeLessThan(0.2);
  });

  it('has no visible polygon edge', () => {
    const errors = strokes.flatMap(({outline}) =>
      listFlatteningErrors(outline),
    );

    expect(Math.max(...errors)).toBeLessThan(0.15);
  });
});
