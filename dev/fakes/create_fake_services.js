import appConfig from '../../app.json';
import {formatHex} from '../../src/utils/bytes';
import {createFakeCloudStorage} from './cloud_storage';
import {FakeContextMenu} from './context_menu';
import {
  createFakeClock,
  createFakeLifecycle,
  createFakeNetwork,
} from './device_state';
import {createFakeFileTransfer} from './file_transfer';
import {createFakeFiles} from './files';
import {FakePdfViewer} from './pdf_viewer';
import {FakePointerInput} from './pointer_input';
import {
  createFakeClipboard,
  createFakeIncomingShares,
  createFakeLinking,
  createFakeShareOut,
} from './sharing';
import {createFakeKeychain, createFakeKeyValueStorage} from './storage';
import {
  createFakeBiometrics,
  createFakeDocumentPicker,
  createFakeImagePicker,
} from './system_prompts';
import {FakeVideoPlayer} from './video_player';

function createFakeCrypto(webCrypto) {
  return {
    createUuid: () => webCrypto.randomUUID(),
    async computeSha256(bytes) {
      return formatHex(await webCrypto.subtle.digest('SHA-256', bytes));
    },
  };
}

// The fakes that run both under Node and in a browser. host is {fetch, FormData, Blob, crypto}.
export function createFakeServices({
  host,
  database,
  fonts,
  apiBaseUrl,
  files = createFakeFiles(),
}) {
  const network = createFakeNetwork();
  const crypto = createFakeCrypto(host.crypto);
  const installationId = crypto.createUuid();

  async function fetchWhileOnline(url, options) {
    if (!network.isOnline) {
      throw new TypeError('Network request failed');
    }
    return host.fetch(url, options);
  }

  return {
    apiBaseUrl,
    fetch: fetchWhileOnline,
    appInfo: {version: appConfig.expo.version, deviceName: 'Preview tablet'},
    installation: {getId: async () => installationId},
    clock: createFakeClock(),
    crypto,
    database,
    keyValueStorage: createFakeKeyValueStorage(),
    files,
    fileTransfer: createFakeFileTransfer({
      files,
      fetch: fetchWhileOnline,
      FormData: host.FormData,
      Blob: host.Blob,
    }),
    keychain: createFakeKeychain(),
    biometrics: createFakeBiometrics(),
    imagePicker: createFakeImagePicker(files, crypto.createUuid),
    documentPicker: createFakeDocumentPicker(files, crypto.createUuid),
    incomingShares: createFakeIncomingShares(),
    shareOut: createFakeShareOut(files),
    clipboard: createFakeClipboard(),
    linking: createFakeLinking(),
    network,
    lifecycle: createFakeLifecycle(),
    privacyScreen: {setEnabled() {}},
    appearance: {setColorScheme() {}},
    locale: {getLanguageTags: () => ['en-US']},
    layoutDirection: {isRtl: () => false, applyDirection: async () => {}},
    fonts,
    getVideoThumbnailUrl: videoId => `/thumbnails/${videoId}`,
    cloudStorage: createFakeCloudStorage(),
    views: {
      ContextMenu: FakeContextMenu,
      PdfViewer: FakePdfViewer,
      PointerInput: FakePointerInput,
      VideoPlayer: FakeVideoPlayer,
    },
  };
}
