import Clipboard from '@react-native-clipboard/clipboard';
import {clearSharedPayloads, getSharedPayloads} from 'expo-sharing';
import {AppState, Linking} from 'react-native';
import Share from 'react-native-share';

import {getFileUri} from './file_paths';

const TEXT_SHARE_TYPES = ['text', 'url'];
const INCOMING_SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing/;

export const incomingShares = {
  getSharedTexts() {
    return getSharedPayloads()
      .filter(payload => TEXT_SHARE_TYPES.includes(payload.shareType))
      .map(payload => payload.value);
  },

  clearSharedTexts: clearSharedPayloads,

  subscribe(listener) {
    const subscriptions = [
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      }),
      // In split screen the app is already active, so only the URL announces the share.
      Linking.addEventListener('url', ({url}) => {
        if (INCOMING_SHARE_URL_PATTERN.test(url)) {
          listener();
        }
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};

export const shareOut = {
  async shareFile({path, mimeType}) {
    // react-native-share's Android file provider exposes only the cache directory.
    if (!path.startsWith('cache/')) {
      throw new RangeError(`path "${path}" must be under cache/ to be shared`);
    }
    await Share.open({
      url: getFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};

export const clipboard = {
  readText: () => Clipboard.getString(),
  writeText: text => Clipboard.setString(text),
};

export const linking = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
