import ReactNativeBiometrics from 'react-native-biometrics';
import {isPasscodeAuthAvailable} from 'react-native-keychain';

const biometricAuthenticator = new ReactNativeBiometrics();
const deviceOwnerAuthenticator = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

export const biometrics = {
  async getCapability() {
    const {available} = await biometricAuthenticator.isSensorAvailable();
    if (available) {
      return 'biometrics';
    }
    return (await isPasscodeAuthAvailable()) ? 'passcode' : 'none';
  },

  async authenticateUser({promptMessage, cancelLabel, passcodeLabel}) {
    try {
      const {success} = await deviceOwnerAuthenticator.simplePrompt({
        promptMessage,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // The library rejects for a lockout, a missing passcode and a prompt that the system closed.
      return 'failed';
    }
  },
};
