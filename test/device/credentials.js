// Mirrors the native halves of react-native-keychain and react-native-biometrics.
export const screenLock = {};
export const keychainItems = new Map();

export function resetCredentials() {
  Object.assign(screenLock, {
    hasPasscode: true,
    hasBiometrics: true,
    isPromptCancelled: false,
  });
  keychainItems.clear();
}

function canAuthenticate({allowDeviceCredentials}) {
  return (
    screenLock.hasBiometrics ||
    (allowDeviceCredentials && screenLock.hasPasscode)
  );
}

export const nativeBiometrics = {
  isSensorAvailable: async options => ({available: canAuthenticate(options)}),

  async simplePrompt(options) {
    if (!canAuthenticate(options)) {
      throw new Error('No identities are enrolled.');
    }
    return screenLock.isPromptCancelled
      ? {success: false, error: 'User cancellation'}
      : {success: true};
  },
};

export const nativeKeychain = {
  isPasscodeAuthAvailable: async () => screenLock.hasPasscode,
  getGenericPasswordForOptions: async ({service}) =>
    keychainItems.get(service) ?? false,

  async setGenericPasswordForOptions(
    {service, accessible},
    username,
    password,
  ) {
    keychainItems.set(service, {service, accessible, username, password});
    return {service, storage: 'keychain'};
  },

  async resetGenericPasswordForOptions({service}) {
    keychainItems.delete(service);
    return true;
  },
};
