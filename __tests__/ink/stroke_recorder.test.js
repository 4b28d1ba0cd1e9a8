import {computeStrokeOutline} from '../../src/ink/stroke_outline';
import {StrokeRecorder} from '../../src/ink/stroke_recorder';
import {
  createRandom,
  generateStrokePoints,
} from '../../test/generated_handwriting';
import {createStoredStroke} from '../../test/item_factories';
import {checkStrokeProperty} from '../../test/stroke_arbitraries';
import {isInsideOutline, listCoordinates} from '../../test/stroke_geometry';

function createRecorder(overrides) {
  return new StrokeRecorder({
    tool: 'pen',
    color: '#000000',
    width: 2,
    ...overrides,
  });
}

function generateCoordinates(pointCount) {
  return listCoordinates(
    generateStrokePoints(createRandom(1), {x: 20, y: 20, pointCount}),
  );
}

describe('StrokeRecorder', () => {
  it('returns the points that simplifying and storing its input gives', () => {
    checkStrokeProperty(({points, width}) => {
      const recorder = createRecorder({width});

      listCoordinates(points).forEach(point => recorder.addPoint(...point));

      expect(recorder.getPoints()).toEqual(
        createStoredStroke({points, width}).points,
      );
    });
  });

  it('shows the outline of the stored stroke after every point', () => {
    const recorder = createRecorder();

    generateCoordinates(50).forEach(point => {
      recorder.addPoint(...point);

      expect([...recorder.getActiveOutline()]).toEqual([
        ...computeStrokeOutline(recorder.getPoints(), 2),
      ]);
    });
  });

  it('leaves no gap between the parts of a long stroke', () => {
    const recorder = createRecorder();
    const coordinates = generateCoordinates(600);

    coordinates.forEach(point => recorder.addPoint(...point));

    const parts = [...recorder.finishedOutlines, recorder.getActiveOutline()];
    const gaps = coordinates.filter(
      point => !parts.some(outline => isInsideOutline(outline, point)),
    );
    expect(parts.length).toBeGreaterThan(2);
    expect(gaps).toEqual([]);
  });

  it('keeps the active outline short however long the stroke is', () => {
    const recorder = createRecorder();

    const vertexCounts = generateCoordinates(3000).map(point => {
      recorder.addPoint(...point);
      return recorder.getActiveOutline().length / 2;
    });

    expect(Math.max(...vertexCounts)).toBeLessThan(250);
  });

  it('gives a highlighter the same width at any pressure', () => {
    const recorder = createRecorder({tool: 'highlighter'});

    recorder.addPoint(0, 0, 0.1);
    recorder.addPoint(50, 0, 0.9);

    expect([...recorder.getPoints()]).toEqual([0, 0, 0.5, 50, 0, 0.5]);
  });
});
