import {
  BlendMode,
  ClipOp,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import {LRUCache} from 'lru-cache';
import {computeStrokeOutline} from '../ink/stroke_outline';

// The get functions return objects that a cache owns: use them at once, and do not change or
// dispose them. A recorded picture holds its own references, so eviction cannot affect it.

// Larger than everything that one frame draws, on both sides of the origin.
const RECORDING_RECT = {x: -1e5, y: -1e5, width: 2e5, height: 2e5};
const BYTES_PER_PIXEL = 4;

function disposeObject(skiaObject) {
  skiaObject.dispose();
}

// Converts {x, y, w, h} to an SkRect.
export function toSkiaRect({x, y, w, h}) {
  return {x, y, width: w, height: h};
}

// Grows bounds to the nearest pixel edges at scale pixels per point.
export function expandToPixels({x, y, w, h}, scale) {
  const left = Math.floor(x * scale) / scale;
  const top = Math.floor(y * scale) / scale;
  return {
    x: left,
    y: top,
    w: Math.ceil((x + w) * scale) / scale - left,
    h: Math.ceil((y + h) * scale) / scale - top,
  };
}

// Clips to whole pixels.
export function clipToBounds(canvas, bounds) {
  canvas.clipRect(toSkiaRect(bounds), ClipOp.Intersect, false);
}

// Converts a flat x, y polygon in one native call. The caller disposes the path.
export function createOutlinePath(outline) {
  const {length} = outline;
  const lineVerb = PathVerb.Line;
  const commands = [[PathVerb.Move, outline[0], outline[1]]];
  for (let index = 2; index < length; index += 2) {
    commands.push([lineVerb, outline[index], outline[index + 1]]);
  }
  return Skia.Path.MakeFromCmds(commands);
}

function createPaint({color, opacity, isMultiplied, strokeWidth}) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(paint.getAlphaf() * opacity);
  if (isMultiplied) {
    paint.setBlendMode(BlendMode.Multiply);
  }
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

const paints = new LRUCache({max: 256, dispose: disposeObject});
const svgPaths = new LRUCache({
  max: 1024,
  dispose: disposeObject,
  memoMethod: pathData => Skia.Path.MakeFromSVGString(pathData),
});
const strokePaths = new LRUCache({
  max: 12000,
  dispose: disposeObject,
  memoMethod: ({points, width}) =>
    createOutlinePath(computeStrokeOutline(points, width)),
});

// Returns a paint that fills, or that strokes if strokeWidth is given.
export function getPaint({
  color,
  opacity = 1,
  isMultiplied = false,
  strokeWidth = 0,
}) {
  const key = `${color} ${opacity} ${isMultiplied} ${strokeWidth}`;
  let paint = paints.get(key);
  if (!paint) {
    paint = createPaint({color, opacity, isMultiplied, strokeWidth});
    paints.set(key, paint);
  }
  return paint;
}

export function getSvgPath(pathData) {
  return svgPaths.memo(pathData);
}

export function getStrokePath(stroke) {
  return strokePaths.memo(stroke);
}

export function evictStrokePath(stroke) {
  strokePaths.delete(stroke);
}

// Returns a transparent CPU surface that shows the area bounds at scale pixels per point. Its
// canvas takes points. The caller disposes it.
export function createAreaSurface(bounds, scale) {
  const widthPx = Math.max(Math.round(bounds.w * scale), 1);
  const heightPx = Math.max(Math.round(bounds.h * scale), 1);
  const surface = Skia.Surface.Make(widthPx, heightPx);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(widthPx / bounds.w, heightPx / bounds.h);
  canvas.translate(-bounds.x, -bounds.y);
  return surface;
}

// Calls drawContent(canvas) on an area surface. The caller disposes the returned SkImage.
export function createAreaImage(bounds, scale, drawContent) {
  const surface = createAreaSurface(bounds, scale);
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

// The size of the decoded pixels.
export function getImageByteCount(image) {
  return image.width() * image.height() * BYTES_PER_PIXEL;
}

// Returns an SkImage that decodes when drawn, or null if bytes is not an image file.
export function createEncodedImage(bytes) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

// Returns the SkPicture of drawContent(canvas). The caller disposes it.
export function recordPicture(drawContent) {
  const recorder = Skia.PictureRecorder();
  drawContent(recorder.beginRecording(RECORDING_RECT));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
