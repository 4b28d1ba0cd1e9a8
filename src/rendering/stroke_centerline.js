import {getPointRadius, POINT_STRIDE} from '../ink/stroke_points';
import {createOutlinePath, getPaint} from './skia_objects';
import {getStrokeStyle} from './stroke_style';

// Widths are rounded to this many page points, so that strokes share paints.
const WIDTH_STEP = 1 / 8;

// Returns the flat x, y of both ends, and of the points between them that are minSpacing apart.
function selectVertices(points, minSpacing) {
  const lastIndex = points.length - POINT_STRIDE;
  let x = points[0];
  let y = points[1];
  const vertices = [x, y];
  for (let index = POINT_STRIDE; index < lastIndex; index += POINT_STRIDE) {
    const dx = points[index] - x;
    const dy = points[index + 1] - y;
    if (dx * dx + dy * dy >= minSpacing * minSpacing) {
      x += dx;
      y += dy;
      vertices.push(x, y);
    }
  }
  vertices.push(points[lastIndex], points[lastIndex + 1]);
  return vertices;
}

function computeMeanWidth({points, width}) {
  let pressureSum = 0;
  for (let index = 2; index < points.length; index += POINT_STRIDE) {
    pressureSum += points[index];
  }
  return (
    2 * getPointRadius(pressureSum / (points.length / POINT_STRIDE), width)
  );
}

// Draws a stroke as a line of constant width, through points at least minSpacing page points apart.
// In a thumbnail this looks like the outline, and has far fewer vertices.
export function drawStrokeCenterline(canvas, stroke, minSpacing) {
  const path = createOutlinePath(selectVertices(stroke.points, minSpacing));
  const stepCount = Math.round(computeMeanWidth(stroke) / WIDTH_STEP);
  const strokeWidth = Math.max(stepCount, 1) * WIDTH_STEP;
  canvas.drawPath(path, getPaint({...getStrokeStyle(stroke), strokeWidth}));
  path.dispose();
}
