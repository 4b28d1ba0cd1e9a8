import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {DeviceSupport} from '../../modules/device-support';

export const keychain = {
  async readSecret(key) {
    const credentials = await getGenericPassword({
      service: await getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },

  async writeSecret(key, value) {
    await setGenericPassword(key, value, {
      service: await getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async deleteSecret(key) {
    await resetGenericPassword({service: await getServiceName(key)});
  },
};

// Secrets belong to one installation: the iOS keychain outlives an uninstall, and an Android
// device transfer copies the ciphertext without its key.
async function getServiceName(key) {
  return `${await DeviceSupport.getInstallationId()}.${key}`;
}
