import {MAX_IMAGE_EDGE_PX} from '@scrawlback/common/limits.js';
import {getImagePath} from '../../utils/image_paths';

const FILE_EXTENSIONS = {'image/jpeg': 'jpg', 'image/png': 'png'};

// Lets the user pick a photo and stores it under its content hash.
// Resolves to {fileName, width, height}, or to null if the picker is cancelled.
export async function importImage({imagePicker, files, crypto}) {
  const [image] = await imagePicker.pickImages({
    maxCount: 1,
    maxEdgePx: MAX_IMAGE_EDGE_PX,
  });
  if (!image) {
    return null;
  }
  try {
    const bytes = await files.readBytes(image.path);
    const hash = await crypto.computeSha256(bytes);
    const fileName = `${hash}.${FILE_EXTENSIONS[image.mimeType]}`;
    await files.writeBytes(getImagePath(fileName), bytes);
    return {fileName, width: image.width, height: image.height};
  } finally {
    await files.deletePath(image.path);
  }
}
