import {AppError} from '../../src/utils/app_error';

// Each fake answers with the values in its properties, which tests and the preview tools set.

export function createFakeBiometrics() {
  const biometrics = {
    capability: 'biometrics',
    result: 'success',
    promptCount: 0,
    getCapability: async () => biometrics.capability,
    async authenticateUser() {
      biometrics.promptCount += 1;
      return biometrics.result;
    },
  };
  return biometrics;
}

// chooseImages(options) resolves to [{bytes, width, height, mimeType}].
export function createFakeImagePicker(files, createUuid) {
  const imagePicker = {
    isPermissionDenied: false,
    chooseImages: async () => [],
    async pickImages(options) {
      if (imagePicker.isPermissionDenied) {
        throw new AppError(
          'photo_permission_denied',
          'Photo permission is denied',
        );
      }
      const images = await imagePicker.chooseImages(options);
      return Promise.all(
        images
          .slice(0, options.maxCount)
          .map(async ({bytes, ...properties}) => {
            const path = `cache/picked/${createUuid()}`;
            await files.writeBytes(path, bytes);
            return {path, ...properties};
          }),
      );
    },
  };
  return imagePicker;
}

// chooseFile() resolves to the file's bytes, or to null for a cancelled picker.
export function createFakeDocumentPicker(files, createUuid) {
  const documentPicker = {
    chooseFile: async () => null,
    async pickFile() {
      const bytes = await documentPicker.chooseFile();
      if (!bytes) {
        return null;
      }
      const path = `cache/picked/${createUuid()}`;
      await files.writeBytes(path, bytes);
      return path;
    },
  };
  return documentPicker;
}
