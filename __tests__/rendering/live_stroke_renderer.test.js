import {StrokeRecorder} from '../../src/ink/stroke_recorder';
import {LiveStrokeRenderer} from '../../src/rendering/live_stroke_renderer';
import {getPageRenderer} from '../../src/rendering/page_renderer';
import {
  createRandom,
  generateStrokePoints,
} from '../../test/generated_handwriting';
import {createStroke} from '../../test/item_factories';
import {
  BLACK,
  countDifferentPixels,
  drawBitmap,
  getPixel,
  WHITE,
} from '../../test/pixels';
import {
  createLine,
  createRenderingServices,
  drawPageBitmap,
  HIGHLIGHTER,
} from '../../test/rendering';
import {listCoordinates} from '../../test/stroke_geometry';

const PEN = {tool: 'pen', color: '#000000', width: 2};
const VIEW = {bounds: {x: 0, y: 40, w: 250, h: 60}, scale: 4};

function recordStroke(style, coordinates) {
  const recorder = new StrokeRecorder(style);
  coordinates.forEach(point => recorder.addPoint(...point));
  return recorder;
}

function drawLiveBitmap(recorder, items, view = VIEW) {
  return drawBitmap(canvas => {
    getPageRenderer(createRenderingServices()).drawPage(canvas, {
      background: 'plain',
      items,
    });
    new LiveStrokeRenderer(recorder, view.scale).drawStroke(canvas);
  }, view);
}

describe('LiveStrokeRenderer', () => {
  it.each([
    ['a short pen stroke', PEN, {pointCount: 60}, 0],
    ['a long pen stroke', PEN, {pointCount: 1000}, 128],
    [
      'a sparsely sampled pen stroke',
      PEN,
      {pointCount: 200, pointsPerLoop: 8},
      128,
    ],
    ['a long highlighter stroke over ink', HIGHLIGHTER, {pointCount: 1000}, 71],
  ])(
    'draws %s at 400%% as it looks after pen-up',
    (_, style, shape, tolerance) => {
      const points = generateStrokePoints(createRandom(3), {
        x: 20,
        y: 66,
        ...shape,
      });
      const recorder = recordStroke(style, listCoordinates(points));
      const line = createLine(66);

      const liveBitmap = drawLiveBitmap(recorder, [line]);

      const storedStroke = createStroke([], {
        ...style,
        points: recorder.getPoints(),
      });
      const storedBitmap = drawPageBitmap({items: [line, storedStroke]}, VIEW);
      // The tolerance allows for anti-aliased edges where the parts of a long stroke overlap.
      expect(countDifferentPixels(liveBitmap, storedBitmap, tolerance)).toBe(0);
    },
  );

  it('draws a dot at pen-down', () => {
    const bitmap = drawLiveBitmap(recordStroke(PEN, [[10, 50, 0.5]]), []);

    expect(getPixel(bitmap, 40, 40)).toEqual(BLACK);
  });

  it('draws nothing outside the page', () => {
    const recorder = recordStroke(PEN, [
      [20, 10, 0.5],
      [-20, 10, 0.5],
    ]);

    const bitmap = drawLiveBitmap(recorder, [], {
      bounds: {x: -20, y: 0, w: 40, h: 20},
      scale: 1,
    });

    expect([getPixel(bitmap, 10, 10), getPixel(bitmap, 30, 10)]).toEqual([
      WHITE,
      BLACK,
    ]);
  });
});
