import AsyncStorage from '@react-native-async-storage/async-storage';
import {parseApiBaseUrl} from '@scrawlback/common/api_base_url.js';
import {openDatabaseSync} from 'expo-sqlite';

import {fetchAbortably} from './abortable_fetch';
import {biometrics} from './biometrics';
import {createCloudStorage} from './cloud/cloud_storage';
import {crypto} from './crypto';
import {documentPicker} from './document_picker';
import {fileTransfer} from './file_transfer';
import {files} from './files';
import {imagePicker} from './image_picker';
import {
  appearance,
  layoutDirection,
  locale,
  privacyScreen,
} from './interface_settings';
import {keychain} from './keychain';
import {clipboard, incomingShares, linking, shareOut} from './sharing';
import {appInfo, clock, installation, lifecycle, network} from './system_state';
import {ContextMenu} from './views/context_menu';
import {PdfViewer} from './views/pdf_viewer';
import {PointerInput} from './views/pointer_input';
import {VideoPlayer} from './views/video_player';

const DATABASE_NAME = 'scrawlback.db';

export function createDeviceServices() {
  return {
    apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, {
      isRelease: !__DEV__,
    }),
    fetch: fetchAbortably,
    appInfo,
    installation,
    clock,
    crypto,
    database: openDatabaseSync(DATABASE_NAME),
    keyValueStorage: AsyncStorage,
    files,
    fileTransfer,
    keychain,
    biometrics,
    imagePicker,
    documentPicker,
    incomingShares,
    shareOut,
    clipboard,
    linking,
    network,
    lifecycle,
    privacyScreen,
    locale,
    layoutDirection,
    appearance,
    // Without a provider, Skia uses the system's font manager and its fallback for every script.
    fonts: {fontProvider: null, fontFamilies: ['Helvetica Neue', 'sans-serif']},
    getVideoThumbnailUrl,
    cloudStorage: createCloudStorage(),
    views: {VideoPlayer, PointerInput, ContextMenu, PdfViewer},
  };
}

function getVideoThumbnailUrl(videoId) {
  return `https://i.ytimg.com/vi/${encodeURIComponent(videoId)}/mqdefault.jpg`;
}
