// Mirrors expo-image-manipulator. The content of a fake image file is the JSON {width, height, ...}.
import {randomUUID} from 'node:crypto';
import {fileURLToPath} from 'node:url';

import {disk} from './file_system';

export const SaveFormat = {JPEG: 'jpeg', PNG: 'png'};

function createImageRef({width, height}) {
  let isReleased = false;
  return {
    width,
    height,
    release() {
      isReleased = true;
    },
    async saveAsync({format}) {
      if (isReleased) {
        throw new Error('Cannot use shared object that was already released');
      }
      const path = `/app/Caches/ImageManipulator/${randomUUID()}`;
      disk.set(path, Buffer.from(JSON.stringify({width, height, format})));
      return {uri: `file://${path}`, width, height};
    },
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    let targetSize = {};
    return {
      release() {},
      resize(size) {
        targetSize = size;
      },
      async renderAsync() {
        const {width, height} = JSON.parse(disk.get(fileURLToPath(uri)));
        const scale =
          targetSize.width / width || targetSize.height / height || 1;
        return createImageRef({
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        });
      },
    };
  },
};
