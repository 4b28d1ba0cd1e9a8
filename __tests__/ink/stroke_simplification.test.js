import {encodePoints} from '../../src/ink/stroke_codec';
import {simplifyPoints} from '../../src/ink/stroke_simplification';
import {generateHandwriting} from '../../test/generated_handwriting';
import {createPoints, createStoredStroke} from '../../test/item_factories';
import {checkStrokeProperty} from '../../test/stroke_arbitraries';
import {listCoordinates, measureMaxDistance} from '../../test/stroke_geometry';

function simplifyCoordinates(coordinates) {
  return listCoordinates(simplifyPoints(createPoints(coordinates), 4));
}

describe('simplifyPoints', () => {
  it('reduces a straight line to its ends', () => {
    const line = Array.from({length: 101}, (_, x) => [x, 2 * x]);

    expect(simplifyCoordinates(line)).toEqual([
      [0, 0, 0.5],
      [100, 200, 0.5],
    ]);
  });

  it('keeps the point at which a line doubles back', () => {
    const line = [0, 10, 20, 15, 5].map(x => [x, 0]);

    expect(simplifyCoordinates(line).map(([x]) => x)).toEqual([0, 20, 5]);
  });

  it('keeps a pressure peak on a straight line', () => {
    const line = Array.from({length: 101}, (_, x) => [
      x,
      0,
      1 - Math.abs(x - 50) / 50,
    ]);

    const pressures = simplifyCoordinates(line).map(point => point[2]);

    expect(Math.max(...pressures)).toBeGreaterThan(0.9);
  });

  it('keeps a single point', () => {
    expect(simplifyCoordinates([[3, 4]])).toEqual([[3, 4, 0.5]]);
  });

  it('reduces a steady press in one position to its ends', () => {
    const press = [0, 0.2, 0.5, 0.7, 1].map(pressure => [3, 4, pressure]);

    expect(simplifyCoordinates(press)).toEqual([press[0], press[4]]);
  });

  it('keeps the pressure peak of a tap', () => {
    const tap = [0, 0.5, 1, 0.5, 0].map(pressure => [3, 4, pressure]);

    expect(simplifyCoordinates(tap)).toEqual([tap[0], tap[2], tap[4]]);
  });

  it('leaves every input point within 0.1 points of the stored stroke', () => {
    checkStrokeProperty(({points, width}) => {
      const polyline = listCoordinates(
        createStoredStroke({points, width}).points,
      );

      expect(
        measureMaxDistance(listCoordinates(points), polyline),
      ).toBeLessThan(0.1);
    });
  });

  it('lets the codec store handwriting in at most 1.5 bytes per input point', () => {
    const inputs = generateHandwriting({seed: 2, strokeCount: 100});

    const bytes = inputs.flatMap(input => [
      ...encodePoints(createStoredStroke(input).points),
    ]);

    const inputPoints = inputs.flatMap(input => listCoordinates(input.points));
    expect(bytes.length / inputPoints.length).toBeLessThanOrEqual(1.5);
  });
});
