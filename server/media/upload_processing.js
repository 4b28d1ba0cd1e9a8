import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {MAX_ATTACHMENT_BYTES} from '@scrawlback/common/limits.js';
import {fileTypeFromFile} from 'file-type';
import sharp from 'sharp';
import {ApiError} from '../api_error.js';

export const THUMBNAIL_CONTENT_TYPE = 'image/jpeg';
const THUMBNAIL_EDGE_PIXELS = 640;
const MAX_IMAGE_PIXELS = 64_000_000;
// Below the limit, because an encoded size is only roughly proportional to the pixel count.
const SCALED_IMAGE_TARGET_BYTES = MAX_ATTACHMENT_BYTES * 0.8;
const MAX_FILE_NAME_LENGTH = 120;

const ENCODING_BY_CONTENT_TYPE = {
  'image/jpeg': {format: 'jpeg', options: {quality: 90}},
  'image/png': {format: 'png', options: {adaptiveFiltering: true}},
  'image/webp': {format: 'webp', options: {quality: 90}},
};

// Each file is read for one request only, and the cache would keep deleted files open.
sharp.cache(false);

// Re-encoding can enlarge a file, so the image is scaled down until it fits MAX_ATTACHMENT_BYTES.
async function encodeWithinLimit(image) {
  let output = await image.toBuffer({resolveWithObject: true});
  while (output.info.size > MAX_ATTACHMENT_BYTES) {
    const {width, height, size} = output.info;
    const scale = Math.sqrt(SCALED_IMAGE_TARGET_BYTES / size);
    const edgePixels = Math.floor(Math.max(width, height) * scale);
    output = await image
      .clone()
      .resize(edgePixels, edgePixels, {fit: 'inside'})
      .toBuffer({resolveWithObject: true});
  }
  return output;
}

// sharp writes no metadata unless asked to, so re-encoding removes EXIF, GPS and XMP data.
async function encodeImage(path, {format, options}) {
  const image = sharp(path, {
    autoOrient: true,
    limitInputPixels: MAX_IMAGE_PIXELS,
  });
  try {
    return await Promise.all([
      encodeWithinLimit(image.clone().toFormat(format, options)),
      image
        .clone()
        .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({background: 'white'})
        .jpeg()
        .toBuffer(),
    ]);
  } catch (error) {
    throw new ApiError(
      'unsupported_file_type',
      `file must be an undamaged image of at most ${MAX_IMAGE_PIXELS} pixels`,
      {cause: error},
    );
  }
}

async function processImage(path, contentType) {
  const [{data, info}, thumbnail] = await encodeImage(
    path,
    ENCODING_BY_CONTENT_TYPE[contentType],
  );
  return {
    properties: {
      kind: 'image',
      contentType,
      byteCount: info.size,
      // A photo's file name often holds its capture time.
      fileName: null,
      width: info.width,
      height: info.height,
    },
    openContent: () => Readable.from(data),
    thumbnail,
  };
}

// The app percent-encodes the name. A name that is not valid percent-encoding is kept as sent.
function decodeFileName(encodedName) {
  try {
    return decodeURIComponent(encodedName);
  } catch {
    return encodedName;
  }
}

function sanitizeFileName(encodedName = '') {
  const fileName = decodeFileName(encodedName);
  const characters = [...fileName.replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')];
  return characters.slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || null;
}

async function processPdf(path, fileName) {
  return {
    properties: {
      kind: 'pdf',
      contentType: 'application/pdf',
      byteCount: (await stat(path)).size,
      fileName: sanitizeFileName(fileName),
      width: null,
      height: null,
    },
    openContent: () => createReadStream(path),
    thumbnail: null,
  };
}

// Types the file by its content alone. Returns {properties, openContent, thumbnail}.
export async function processUpload({path, fileName}) {
  const contentType = (await fileTypeFromFile(path))?.mime;
  if (contentType === 'application/pdf') {
    return processPdf(path, fileName);
  }
  if (contentType in ENCODING_BY_CONTENT_TYPE) {
    return processImage(path, contentType);
  }
  throw new ApiError(
    'unsupported_file_type',
    'The content of file must be JPEG, PNG, WebP or PDF',
  );
}
