import AsyncStorage from '@react-native-async-storage/async-storage';
import {createFakeServices} from '../fakes/create_fake_services';
import {createFakeFonts} from '../fakes/fonts';
import {createFakeKeychain} from '../fakes/storage';
import {FONT_FILES} from '../server/font_files';
import {createPreviewCloudStorage} from './cloud_storage';
import {chooseFile, chooseImages, downloadFile} from './file_dialogs';
import {BrowserPdfViewer} from './pdf_viewer';
import {openPersistentDatabase} from './persistent_database';
import {openPersistentFiles} from './persistent_files';
import {BrowserPointerInput} from './pointer_input';

async function loadFonts() {
  const fontEntries = await Promise.all(
    Object.keys(FONT_FILES).map(async family => {
      const response = await fetch(`/fonts/${family}`);
      return [family, new Uint8Array(await response.arrayBuffer())];
    }),
  );
  return createFakeFonts(Object.fromEntries(fontEntries));
}

const layoutDirection = {
  isRtl: () => localStorage.direction === 'rtl',
  async applyDirection(isRtl) {
    localStorage.direction = isRtl ? 'rtl' : 'ltr';
    location.reload();
  },
};

// The shared fakes, with browser versions of those that persist data or open a system dialog.
export async function createPreviewServices() {
  const sqlJs = await window.initSqlJs({
    locateFile: fileName => `/sql.js/${fileName}`,
  });
  const [database, files, fonts] = await Promise.all([
    openPersistentDatabase(sqlJs),
    openPersistentFiles(),
    loadFonts(),
  ]);
  const services = createFakeServices({
    host: window,
    database,
    files,
    fonts,
    apiBaseUrl: `${location.origin}/api`,
  });
  services.imagePicker.chooseImages = chooseImages;
  services.documentPicker.chooseFile = chooseFile;
  localStorage.installationId ??= crypto.randomUUID();

  return {
    ...services,
    installation: {getId: async () => localStorage.installationId},
    keyValueStorage: AsyncStorage,
    keychain: createFakeKeychain(AsyncStorage),
    clipboard: navigator.clipboard,
    shareOut: {
      shareFile: async ({path}) =>
        downloadFile(files.getUri(path), path.split('/').pop()),
      shareText: text => navigator.clipboard.writeText(text),
    },
    linking: {
      ...services.linking,
      openUrl: async url => window.open(url, '_blank', 'noopener'),
    },
    locale: {getLanguageTags: () => navigator.languages},
    layoutDirection,
    cloudStorage: createPreviewCloudStorage(services.fetch),
    views: {
      ...services.views,
      PdfViewer: BrowserPdfViewer,
      PointerInput: BrowserPointerInput,
    },
  };
}
