import {createHash} from 'node:crypto';
import sharp from 'sharp';

// Returns a sharp pipeline, to be finished with a format and toBuffer().
export function createImage(width = 40, height = 20) {
  return sharp({create: {width, height, channels: 3, background: 'blue'}});
}

// Like createImage, with reproducible pseudorandom pixels, which compress poorly.
export function createNoiseImage(width, height) {
  const channels = 3;
  const pixels = createHash('shake128', {
    outputLength: width * height * channels,
  }).digest();
  return sharp(pixels, {raw: {width, height, channels}});
}

export function createPng() {
  return createImage().png().toBuffer();
}

export function createPdf(byteCount = 100) {
  const content = Buffer.alloc(byteCount, ' ');
  content.write('%PDF-1.7\n');
  return content;
}
