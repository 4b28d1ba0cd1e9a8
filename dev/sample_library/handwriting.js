import {StrokeRecorder} from '../../src/ink/stroke_recorder';
import {getGlyph} from './hershey_glyphs';

const SCRIPT_SCALE = 0.62;
const SCRIPT_OFFSETS = {'^': -10, _: 4};
// The cursive font leans further than most handwriting, and the print font not at all.
const CURSIVE_SHEAR = 0.12;
const PRINT_SHEAR = -0.16;
const MAX_JOIN_DISTANCE = 1.5;
const MAX_CORNER_CUT = 4;
const MAX_SAMPLE_DISTANCE = 6;

// A smooth, repeatable value in -1..1 that varies over about wavelength points.
function sampleNoise(x, y, wavelength) {
  const [u, v] = [x, y].map(value => (value * 2 * Math.PI) / wavelength);
  return (Math.sin(u * 0.9 + v * 0.37) + Math.sin(u * 0.41 - v * 0.83 + 2)) / 2;
}

function getDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function interpolatePoint([x1, y1], [x2, y2], fraction) {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

// Replaces each segment with its points at listFractions(segmentLength).
function resampleSegments(polyline, listFractions) {
  const innerPoints = polyline.slice(1).flatMap((end, index) => {
    const start = polyline[index];
    return listFractions(getDistance(start, end)).map(fraction =>
      interpolatePoint(start, end, fraction),
    );
  });
  return [polyline[0], ...innerPoints, polyline.at(-1)];
}

function roundCorners(polyline) {
  return resampleSegments(polyline, length => {
    const cut = Math.min(0.25, MAX_CORNER_CUT / length);
    return [cut, 1 - cut];
  });
}

function subdivideSegments(polyline) {
  return resampleSegments(polyline, length => {
    const count = Math.ceil(length / MAX_SAMPLE_DISTANCE);
    return Array.from({length: count}, (_, index) => (index + 1) / count);
  });
}

// Returns the stored points of polyline as a hand would draw it: rounded, slightly unsteady, and
// pressed harder on downstrokes.
export function traceByHand(polyline, style) {
  const points = subdivideSegments(roundCorners(roundCorners(polyline)));
  const recorder = new StrokeRecorder(style);
  let pressure = 0.45;
  points.forEach(([x, y], index) => {
    const isDownstroke = index > 0 && y > points[index - 1][1];
    pressure += ((isDownstroke ? 0.68 : 0.26) - pressure) * 0.3;
    recorder.addPoint(
      x + 0.7 * sampleNoise(y, x, 37),
      y + 0.6 * sampleNoise(x, y, 41) + 1.4 * sampleNoise(x, y, 230),
      pressure + 0.12 * sampleNoise(x, y, 90),
    );
  });
  return recorder.getPoints();
}

// Returns {polylines, width} of a word whose baseline starts at x, y. ^ raises the next character
// and _ lowers it.
export function layoutWord(word, {x, y, size, isCursive}) {
  const polylines = [];
  let width = 0;
  for (const [, scriptMark, character] of word.matchAll(/([_^]?)(.)/gu)) {
    const glyph = getGlyph(character, {isCursive});
    const scale =
      size *
      (scriptMark ? SCRIPT_SCALE : 1) *
      (1 + 0.07 * sampleNoise(x, y, 61));
    const baselineY = y + size * (SCRIPT_OFFSETS[scriptMark] ?? 0);
    const shear = glyph.isCursive ? CURSIVE_SHEAR : PRINT_SHEAR;
    const originX = x + width;
    for (const glyphPolyline of glyph.polylines) {
      const polyline = glyphPolyline.map(([glyphX, glyphY]) => [
        originX + (glyphX + glyphY * shear) * scale,
        baselineY + glyphY * scale,
      ]);
      const previousEnd = glyph.isCursive && polylines.at(-1)?.at(-1);
      if (
        previousEnd &&
        getDistance(previousEnd, polyline[0]) < MAX_JOIN_DISTANCE
      ) {
        polylines.at(-1).push(...polyline.slice(1));
      } else {
        polylines.push(polyline);
      }
    }
    width += glyph.advance * scale;
  }
  return {polylines, width};
}
