import {getDistance} from '../../src/ink/pointer_track';
import {resamplePoints, rotatePoints} from '../../src/ink/shapes/polyline';
import {recognizeShape} from '../../src/ink/shapes/shape_recognition';
import {
  createRandom,
  generateHandwriting,
} from '../../test/generated_handwriting';
import {listCoordinates} from '../../test/stroke_geometry';

const OPTIONS = {tool: 'pen', pointerType: 'pen', scale: 1};
const SEEDS = Array.from({length: 10}, (_, index) => index + 1);

// vertices is 'x,y x,y ...', as in SVG.
function createPolyline(vertices) {
  const points = vertices.split(' ').map(vertex => {
    const [x, y] = vertex.split(',').map(Number);
    return {x, y};
  });
  return resamplePoints(points, 1);
}

function createArc(radiusX, radiusY, turnCount = 1, segmentCount = 100) {
  const points = Array.from({length: segmentCount + 1}, (_, index) => {
    const angle = (2 * Math.PI * turnCount * index) / segmentCount;
    return {x: radiusX * Math.cos(angle), y: radiusY * Math.sin(angle)};
  });
  return resamplePoints(points, 1);
}

// Rotates the points, and adds a hand's slow wobble and a digitizer's noise.
function distortPoints(points, seed) {
  const random = createRandom(seed);
  const [angle, phaseX, phaseY] = [0, 1, 2].map(() => 2 * Math.PI * random());
  return rotatePoints(points, points[0], angle).map(({x, y}, index) => ({
    x: x + 2.5 * Math.sin(index / 23 + phaseX) + 0.5 * random(),
    y: y + 2.5 * Math.sin(index / 31 + phaseY) + 0.5 * random(),
  }));
}

function listRecognizedTypes(points) {
  const types = SEEDS.map(
    seed => recognizeShape(distortPoints(points, seed), OPTIONS)?.type ?? null,
  );
  return [...new Set(types)];
}

describe('an unsteady drawing at any angle', () => {
  it.each([
    ['a line', 'line', createPolyline('0,0 200,0')],
    ['a circle', 'ellipse', createArc(60, 60)],
    ['a flat ellipse', 'ellipse', createArc(120, 30)],
    ['a circle with a gap', 'ellipse', createArc(60, 60, 0.95)],
    ['a circle with an overlap', 'ellipse', createArc(60, 60, 1.2)],
    ['a square', 'rectangle', createPolyline('0,0 90,0 90,90 0,90 0,0')],
    [
      'a flat rectangle',
      'rectangle',
      createPolyline('0,0 300,0 300,40 0,40 0,0'),
    ],
    [
      'a rectangle that starts on a side',
      'rectangle',
      createPolyline('80,0 200,0 200,99 0,99 0,0 99,0'),
    ],
    ['a triangle', 'triangle', createPolyline('70,0 140,120 0,120 70,0')],
    ['a right triangle', 'triangle', createPolyline('0,0 0,80 200,80 10,4')],
  ])('of %s is recognized as type %s', (_, expectedType, points) => {
    expect(listRecognizedTypes(points)).toEqual([expectedType]);
  });

  it.each([
    ['a parenthesis', createArc(100, 100, 0.2)],
    ['a matrix bracket', createPolyline('12,0 0,0 0,300 12,300')],
    ['a square root sign', createPolyline('0,15 6,30 14,0 400,0')],
    ['an arrow', createPolyline('0,0 400,0 388,-8')],
    ['a zigzag', createPolyline('0,0 20,9 40,0 60,9 80,0 100,9 120,0 140,9')],
    ['a large C', createArc(60, 60, 0.8)],
    [
      'a semicircle',
      [...createArc(80, 80, 0.5), ...createPolyline('-80,0 80,0')],
    ],
    ['a pentagon', createArc(70, 70, 1, 5)],
    ['a hexagon', createArc(70, 70, 1, 6)],
    ['a trapezium', createPolyline('50,0 150,0 200,100 0,100 50,0')],
    ['a parallelogram', createPolyline('60,0 220,0 160,90 0,90 60,0')],
    ['a line drawn there and back', createPolyline('0,0 200,0 0,3')],
  ])('of %s is not a shape', (_, points) => {
    expect(listRecognizedTypes(points)).toEqual([null]);
  });
});

describe('handwriting', () => {
  it('contains no shape in 2,000 generated strokes', () => {
    const shapes = generateHandwriting({seed: 1, strokeCount: 2000})
      .map(({points}) => listCoordinates(points).map(([x, y]) => ({x, y})))
      .filter(points => recognizeShape(points, OPTIONS));

    expect(shapes).toEqual([]);
  });

  it.each([
    ['a dot', createPolyline('0,0'), {}],
    ['a tall l', createPolyline('0,0 0,55'), {}],
    ['a capital O', createArc(22, 27), {}],
    ['an l at 400%', createPolyline('0,0 0,40'), {scale: 4}],
    ['an l on a phone', createPolyline('0,0 0,110'), {scale: 0.5}],
    ['an l from a finger', createPolyline('0,0 0,90'), {pointerType: 'touch'}],
  ])('such as %s is not a shape', (_, points, options) => {
    expect(recognizeShape(points, {...OPTIONS, ...options})).toBeNull();
  });
});

describe('a recognized shape', () => {
  it('can be a highlight as short as one word', () => {
    const options = {...OPTIONS, tool: 'highlighter'};

    expect(recognizeShape(createPolyline('0,0 40,1'), options).type).toBe(
      'line',
    );
  });

  it('is a circle when the ellipse is nearly round', () => {
    const {points} = recognizeShape(createArc(63, 57), OPTIONS);

    const radii = points.map(point => getDistance({x: 0, y: 0}, point));
    expect(new Set(radii.map(Math.round))).toEqual(new Set([60]));
  });

  it('is upright when the rectangle is slightly tilted', () => {
    const drawing = createPolyline('0,0 200,10 195,110 -5,100 0,0');

    const [topLeft, topRight] = recognizeShape(drawing, OPTIONS).points;

    expect(topRight.y).toBe(topLeft.y);
  });

  it('has a level base when the triangle nearly has one', () => {
    const drawing = createPolyline('70,0 140,120 0,125 70,0');

    const {points} = recognizeShape(drawing, OPTIONS);

    expect(new Set(points.map(point => point.y)).size).toBe(2);
  });
});
