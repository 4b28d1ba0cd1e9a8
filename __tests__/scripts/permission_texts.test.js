import appConfig from '../../app.json';

const {ios, locales} = appConfig.expo;
const PERMISSION_KEYS = Object.keys(ios.infoPlist).filter(key =>
  key.endsWith('UsageDescription'),
);

// Without it, iOS ends the app when the user chooses Save Image for a shared attachment.
it('declares the permission to add a photo to the library', () => {
  expect(PERMISSION_KEYS).toContain('NSPhotoLibraryAddUsageDescription');
});

it.each(Object.entries(locales))(
  'translates every permission text into %s',
  (_languageCode, filePath) => {
    const translations = require(`../../${filePath}`).ios;

    expect(Object.keys(translations)).toEqual(PERMISSION_KEYS);
  },
);
