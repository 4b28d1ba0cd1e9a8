import {deviceSupport} from '../../test/device/native_modules';

import NetInfo from '@react-native-community/netinfo';
import {
  AppState,
  Appearance,
  DeviceEventEmitter,
  I18nManager,
} from 'react-native';

import {crypto} from '../../src/device/crypto';
import {
  appearance,
  layoutDirection,
  locale,
  privacyScreen,
} from '../../src/device/interface_settings';
import {clock, lifecycle, network} from '../../src/device/system_state';
import {registerCleanup} from '../../test/cleanup';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    {languageTag: 'pt-BR', languageCode: 'pt'},
    {languageTag: 'en-US', languageCode: 'en'},
  ],
}));

describe('network', () => {
  const listener = jest.fn();

  function emitNetworkState(state) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }

  // The fake device starts offline.
  beforeEach(async () => {
    registerCleanup(network.subscribe(listener));
    await NetInfo.refresh();
  });

  it('reports the current state after subscribing', () => {
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('reports only changes of connectivity', () => {
    listener.mockClear();

    emitNetworkState({type: 'wifi', isConnected: true});
    emitNetworkState({type: 'cellular', isConnected: true});

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('sends no reachability request', () => {
    const fetchSpy = jest.spyOn(global, 'fetch');

    emitNetworkState({type: 'wifi', isConnected: true});

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

it('reports only the three lifecycle states', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'unknown', 'background', 'active'].forEach(state =>
    emitAppState(state),
  );

  expect(listener.mock.calls.flat()).toEqual([
    'inactive',
    'background',
    'active',
  ]);
});

it('reads monotonic time from the native clock that counts sleep', () => {
  deviceSupport.getMonotonicTimeMs.mockReturnValueOnce(61000);

  expect(clock.getMonotonicTimeMs()).toBe(61000);
});

it('formats a SHA-256 hash as 64 lowercase hex digits', async () => {
  expect(await crypto.computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('lists the language tags in order of preference', () => {
  expect(locale.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

it.each([true, false])(
  'sets both direction flags to %s before reloading',
  async isRtl => {
    const calls = [];
    jest
      .spyOn(I18nManager, 'allowRTL')
      .mockImplementation(value => calls.push(['allowRTL', value]));
    jest
      .spyOn(I18nManager, 'forceRTL')
      .mockImplementation(value => calls.push(['forceRTL', value]));
    jest
      .spyOn(global.expo, 'reloadAppAsync')
      .mockImplementation(() => calls.push(['reloadAppAsync']));

    await layoutDirection.applyDirection(isRtl);

    expect(calls).toEqual([
      ['allowRTL', isRtl],
      ['forceRTL', isRtl],
      ['reloadAppAsync'],
    ]);
  },
);

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])(
  'applies the appearance %s as the color scheme %s',
  (setting, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    appearance.setColorScheme(setting);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);

it('enables the native app switcher cover', () => {
  privacyScreen.setEnabled(true);

  expect(deviceSupport.setAppSwitcherCoverEnabled).toHaveBeenCalledWith(true);
});
