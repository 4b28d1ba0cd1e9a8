import {moveFile} from '@dr.pogodin/react-native-fs';
import {randomUUID} from 'expo-crypto';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchImageLibrary} from 'react-native-image-picker';

import {AppError} from '../utils/app_error';
import {parseFileUri} from './file_paths';
import {deleteAbsolutePath, writeFileAtomically} from './files';

const JPEG_QUALITY = 0.85;
const JPEG_ENCODING = {
  format: SaveFormat.JPEG,
  extension: 'jpg',
  mimeType: 'image/jpeg',
};
const PNG_ENCODING = {
  format: SaveFormat.PNG,
  extension: 'png',
  mimeType: 'image/png',
};

export const imagePicker = {
  async pickImages({maxCount, maxEdgePx}) {
    const assets = await pickAssets(maxCount);
    try {
      const images = [];
      // Android's fallback picker ignores selectionLimit. Decoding one image at a time bounds memory.
      for (const asset of assets.slice(0, maxCount)) {
        images.push(await reencodeAsset(asset, maxEdgePx));
      }
      return images;
    } finally {
      await Promise.all(
        assets.map(({uri}) => deleteAbsolutePath(parseFileUri(uri))),
      );
    }
  },
};

// Resolves with temporary copies of the photos. The system picker needs no permission.
async function pickAssets(maxCount) {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  if (errorCode === 'permission') {
    throw new AppError(
      'photo_permission_denied',
      'Access to the photo library was denied',
    );
  }
  if (errorCode) {
    throw new Error(
      `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
    );
  }
  return assets;
}

// An asset can hold GPS data, HEIC bytes labelled as JPEG, or an unapplied EXIF orientation.
// Decoding applies the orientation, and encoding writes no metadata.
async function reencodeAsset(asset, maxEdgePx) {
  const {format, extension, mimeType} =
    asset.type === PNG_ENCODING.mimeType ? PNG_ENCODING : JPEG_ENCODING;
  const image = await decodeImage(asset.uri, maxEdgePx);
  try {
    const {uri, width, height} = await image.saveAsync({
      format,
      compress: JPEG_QUALITY,
    });
    const path = `cache/picked_images/${randomUUID()}.${extension}`;
    await writeFileAtomically(path, temporaryPath =>
      moveFile(parseFileUri(uri), temporaryPath),
    );
    return {path, width, height, mimeType};
  } finally {
    image.release();
  }
}

async function decodeImage(uri, maxEdgePx) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const {width, height} = image;
    if (Math.max(width, height) <= maxEdgePx) {
      return image;
    }
    context.resize(width >= height ? {width: maxEdgePx} : {height: maxEdgePx});
    return await context.renderAsync().finally(() => image.release());
  } finally {
    context.release();
  }
}
