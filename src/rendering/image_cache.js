import {LRUCache} from 'lru-cache';
import {getImagePath} from '../utils/image_paths';
import {
  createAreaImage,
  createEncodedImage,
  getImageByteCount,
} from './skia_objects';

const MAX_ENCODED_BYTES = 96 * 1024 * 1024;
const MAX_DECODED_BYTES = 64 * 1024 * 1024;

// Resolves to {bytes, image}, or to null if the file is missing or is not an image. The caller
// disposes image.
export async function readImageFile(files, fileName) {
  const fileBytes = await files
    .readBytes(getImagePath(fileName))
    .catch(() => []);
  // Native Skia and pdf-lib read a whole ArrayBuffer, so a view into a larger one is copied.
  const bytes = new Uint8Array(fileBytes);
  const image = bytes.length > 0 ? createEncodedImage(bytes) : null;
  return image && {bytes, image};
}

// Holds image files, and the pixels of those drawn most recently, each within a byte limit.
export class ImageCache {
  constructor(files) {
    this.files = files;
    this.pendingLoads = new Map();
    this.encodedImages = new LRUCache({
      maxSize: MAX_ENCODED_BYTES,
      dispose: image => image.dispose(),
    });
    this.decodedImages = new LRUCache({
      maxSize: MAX_DECODED_BYTES,
      sizeCalculation: getImageByteCount,
      dispose: image => image.dispose(),
      memoMethod: fileName => this.decodeImage(fileName),
    });
  }

  hasImage(fileName) {
    return this.encodedImages.has(fileName);
  }

  // Returns an SkImage that the cache owns, or null if the file is not loaded.
  getImage(fileName) {
    return this.encodedImages.get(fileName)
      ? this.decodedImages.memo(fileName)
      : null;
  }

  // Resolves to false if the file is missing or is not an image.
  async loadImage(fileName) {
    if (this.hasImage(fileName)) {
      return true;
    }
    if (!this.pendingLoads.has(fileName)) {
      const load = this.readImage(fileName).finally(() =>
        this.pendingLoads.delete(fileName),
      );
      this.pendingLoads.set(fileName, load);
    }
    return this.pendingLoads.get(fileName);
  }

  async readImage(fileName) {
    const file = await readImageFile(this.files, fileName);
    if (file) {
      this.encodedImages.set(fileName, file.image, {size: file.bytes.length});
    }
    return Boolean(file);
  }

  decodeImage(fileName) {
    const image = this.encodedImages.get(fileName);
    const bounds = {x: 0, y: 0, w: image.width(), h: image.height()};
    return createAreaImage(bounds, 1, canvas => canvas.drawImage(image, 0, 0));
  }
}
