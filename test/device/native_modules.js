// Import this before any adapter. It installs fakes of the native half of each phone library, so
// the libraries' own JavaScript runs in the tests, and it resets the fakes before every test.
import {NativeModules} from 'react-native';

import {
  nativeBiometrics,
  nativeKeychain,
  resetCredentials,
} from './credentials';
import {disk, nativeFileSystem, resetFileSystem} from './file_system';

const INSTALLATION_ID = 'installation-1';

export const deviceSupport = {
  getInstallationId: jest.fn(async () => INSTALLATION_ID),
  getMonotonicTimeMs: jest.fn(() => 0),
  setAppSwitcherCoverEnabled: jest.fn(async () => {}),
  async renameFile(sourcePath, destinationPath) {
    disk.set(destinationPath, disk.get(sourcePath));
    disk.delete(sourcePath);
  },
};

export const nativeImagePicker = {launchImageLibrary: jest.fn()};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async () => ({success: true, message: ''})),
};

export const nativeClipboard = {
  getString: jest.fn(async () => ''),
  setString: jest.fn(),
  addListener() {},
  removeListeners() {},
};

const nativeNetInfo = {
  getCurrentState: async () => ({type: 'none', isConnected: false}),
  configure() {},
  addListener() {},
  removeListeners() {},
};

const reactNativeModules = {
  ImagePicker: nativeImagePicker,
  ReactNativeBiometrics: nativeBiometrics,
  ReactNativeFs: nativeFileSystem,
  RNCClipboard: nativeClipboard,
  RNCNetInfo: nativeNetInfo,
  RNKeychainManager: nativeKeychain,
  RNShare: nativeShare,
};
for (const [name, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, name, {value});
}

Object.assign(global.expo.modules, {
  DeviceSupport: deviceSupport,
  ICloudContainer: {isSignedIn: async () => false},
  GoogleAccount: {getAccountStatus: async () => 'needs_connection'},
});

// These libraries are views, shared objects or constants, and are replaced as a whole.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));
jest.mock('expo-application', () => ({
  applicationId: 'app.scrawlback.notes',
  nativeApplicationVersion: '1.0.0',
}));
jest.mock('expo-crypto', () => {
  const {createHash, randomUUID} = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
    digest: async (algorithm, bytes) =>
      Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
    randomUUID: () => randomUUID(),
  };
});
jest.mock('expo-image-manipulator', () => require('./image_manipulator'));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () =>
    require('../../dev/fakes/database').createFakeDatabase(
      new global.sqlJs.Database(),
    ),
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => require('./web_view'));
jest.mock('../../modules/pointer-input', () => ({
  PointerInputView: 'PointerInputView',
}));

beforeEach(() => {
  jest.clearAllMocks();
  resetCredentials();
  resetFileSystem();
});
