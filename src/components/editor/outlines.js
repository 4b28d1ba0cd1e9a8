import {PaintStyle, Skia} from '@shopify/react-native-skia';
import {getFrameCorners, getOutlineFrame} from '../../ink/selection_geometry';
import {createOutlinePath, getPaint} from '../../rendering/skia_objects';
import {LIGHT_COLORS} from '../theme/palette';

// Paper is light in both themes, so these use the light theme's colours. The canvas is in page
// points, and scale is in screen points per page point.

let dashedPaint;

function getDashedPaint() {
  if (!dashedPaint) {
    dashedPaint = Skia.Paint();
    dashedPaint.setColor(Skia.Color(LIGHT_COLORS.accent));
    dashedPaint.setStyle(PaintStyle.Stroke);
    dashedPaint.setStrokeWidth(1.5);
    dashedPaint.setPathEffect(Skia.PathEffect.MakeDash([6, 4], 0));
  }
  return dashedPaint;
}

export function drawDashedPolyline(canvas, points, scale) {
  const path = createOutlinePath(
    points.flatMap(({x, y}) => [x * scale, y * scale]),
  );
  canvas.save();
  canvas.scale(1 / scale, 1 / scale);
  canvas.drawPath(path, getPaint({color: LIGHT_COLORS.accent, opacity: 0.05}));
  canvas.drawPath(path, getDashedPaint());
  canvas.restore();
  path.dispose();
}

export function drawSelectionOutline(canvas, frame, scale) {
  const corners = getFrameCorners(getOutlineFrame(frame, scale));
  drawDashedPolyline(canvas, [...corners, corners[0]], scale);
}

export function drawEraserCursor(canvas, {x, y}, radius, scale) {
  const color = LIGHT_COLORS.outline;
  canvas.drawCircle(x, y, radius, getPaint({color, opacity: 0.15}));
  canvas.drawCircle(x, y, radius, getPaint({color, strokeWidth: 1 / scale}));
}
