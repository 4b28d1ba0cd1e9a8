export const IMAGE_DIRECTORY = 'documents/images';

// The path, for the files service, of an image element's payload.fileName.
export function getImagePath(fileName) {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}
