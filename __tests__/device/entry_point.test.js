import '../../test/device/native_modules';

import {render, screen} from '@testing-library/react-native/pure';
import {registerRootComponent} from 'expo';

import {createDeviceServices} from '../../src/device/device_services';
import {createTestServices} from '../../test/store';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

function listServiceNames({views, ...services}) {
  return Object.keys({...services, ...views}).sort();
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:3000';
});

it('boots index.js with the device services and shows the empty library', async () => {
  // The store lives as long as the app, so its timers are never cleared.
  jest.useFakeTimers();
  require('../../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  // On Android, the offer to connect a cloud account covers the Library at first launch.
  expect(
    await screen.findByText(/No notebooks yet/, {includeHiddenElements: true}),
  ).toBeTruthy();
});

it('provides the same services as the fakes that the other tests use', () => {
  expect(listServiceNames(createDeviceServices())).toEqual(
    listServiceNames(createTestServices()),
  );
});

it('refuses to start a release whose API address is not HTTPS', () => {
  const replacement = jest.replaceProperty(global, '__DEV__', false);

  expect(createDeviceServices).toThrow('must use HTTPS in a release build');
  replacement.restore();
});
