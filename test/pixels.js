import {AlphaType, ColorType} from '@shopify/react-native-skia';
import {PAGE_BOUNDS} from '../src/ink/page_size';
import {
  createAreaImage,
  createEncodedImage,
} from '../src/rendering/skia_objects';

// A bitmap is {width, height, data}, with four RGBA bytes per pixel.

export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];

function convertToBitmap(image) {
  const size = {width: image.width(), height: image.height()};
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return {...size, data};
}

// Returns the bitmap of drawContent(canvas), which draws in page points.
export function drawBitmap(
  drawContent,
  {bounds = PAGE_BOUNDS, scale = 1} = {},
) {
  return convertToBitmap(createAreaImage(bounds, scale, drawContent));
}

export function decodeBitmap(imageBytes) {
  return convertToBitmap(createEncodedImage(imageBytes));
}

// Returns the bytes of an image file. drawContent(canvas) draws in pixels.
export function encodeImage({width, height, format}, drawContent) {
  const bounds = {x: 0, y: 0, w: width, h: height};
  const image = createAreaImage(bounds, 1, drawContent);
  const bytes = image.encodeToBytes(format);
  image.dispose();
  return bytes;
}

// Returns [red, green, blue].
export function getPixel({width, data}, x, y) {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return Array.from(data.subarray(offset, offset + 3));
}

// Counts the pixels in which some channel differs by more than tolerance (0..255).
export function countDifferentPixels(first, second, tolerance) {
  if (first.width !== second.width || first.height !== second.height) {
    throw new RangeError(
      `first is ${first.width}×${first.height}, second is ${second.width}×${second.height}`,
    );
  }
  let count = 0;
  for (let offset = 0; offset < first.data.length; offset += 4) {
    for (let index = offset; index < offset + 4; index++) {
      const difference = first.data[index] - second.data[index];
      if (difference > tolerance || difference < -tolerance) {
        count += 1;
        break;
      }
    }
  }
  return count;
}

// Counts the pixels inside {x, y, w, h} whose green channel is below half.
export function countDarkPixels(bitmap, {x, y, w, h}) {
  let count = 0;
  for (let row = y; row < y + h; row++) {
    for (let column = x; column < x + w; column++) {
      count += getPixel(bitmap, column, row)[1] < 128 ? 1 : 0;
    }
  }
  return count;
}

// Halves both dimensions, which must be even, by averaging.
export function shrinkBitmap({width, height, data}) {
  const shrunkData = new Float32Array(data.length / 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const source = 4 * (row * width + column);
      const target = 4 * ((row >> 1) * (width / 2) + (column >> 1));
      for (let channel = 0; channel < 4; channel++) {
        shrunkData[target + channel] += data[source + channel] / 4;
      }
    }
  }
  return {width: width / 2, height: height / 2, data: shrunkData};
}
