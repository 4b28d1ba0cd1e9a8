import {deviceSupport} from '../../test/device/native_modules';

import {biometrics} from '../../src/device/biometrics';
import {keychain} from '../../src/device/keychain';
import {keychainItems, screenLock} from '../../test/device/credentials';

describe('keychain', () => {
  beforeEach(() => keychain.writeSecret('session', 'token'));

  it('keeps the secrets of different keys apart', async () => {
    await keychain.writeSecret('other', 'other token');

    expect(await keychain.readSecret('session')).toBe('token');
  });

  it('reads a deleted secret as null', async () => {
    await keychain.deleteSecret('session');

    expect(await keychain.readSecret('session')).toBeNull();
  });

  it('does not read the secret of a previous installation', async () => {
    deviceSupport.getInstallationId.mockResolvedValueOnce('installation-2');

    expect(await keychain.readSecret('session')).toBeNull();
  });

  it('restricts a secret to this device', () => {
    expect([...keychainItems.values()]).toMatchObject([
      {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    ]);
  });
});

describe('biometrics', () => {
  function authenticateUser() {
    return biometrics.authenticateUser({
      promptMessage: 'Unlock',
      cancelLabel: 'Cancel',
    });
  }

  it.each([
    ['biometrics', {hasBiometrics: true, hasPasscode: true}],
    ['passcode', {hasBiometrics: false, hasPasscode: true}],
    ['none', {hasBiometrics: false, hasPasscode: false}],
  ])('reports the capability %s for %j', async (expectedCapability, lock) => {
    Object.assign(screenLock, lock);

    expect(await biometrics.getCapability()).toBe(expectedCapability);
  });

  it('accepts the passcode when no biometrics are enrolled', async () => {
    screenLock.hasBiometrics = false;

    expect(await authenticateUser()).toBe('success');
  });

  it('reports a dismissed prompt as cancelled', async () => {
    screenLock.isPromptCancelled = true;

    expect(await authenticateUser()).toBe('cancelled');
  });

  it('reports a prompt that the system refuses as failed', async () => {
    Object.assign(screenLock, {hasBiometrics: false, hasPasscode: false});

    expect(await authenticateUser()).toBe('failed');
  });
});
