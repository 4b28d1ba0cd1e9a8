import {reloadAppAsync} from 'expo';
import {getLocales} from 'expo-localization';
import {Appearance, I18nManager} from 'react-native';

import {DeviceSupport} from '../../modules/device-support';

export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
};

export const layoutDirection = {
  isRtl: () => I18nManager.isRTL,

  // React Native persists both flags and reads them when it starts.
  async applyDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    await reloadAppAsync('The layout direction changed');
  },
};

export const appearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    );
  },
};

export const privacyScreen = {
  setEnabled(isEnabled) {
    DeviceSupport.setAppSwitcherCoverEnabled(isEnabled);
  },
};
