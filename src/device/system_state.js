import NetInfo from '@react-native-community/netinfo';
import {nativeApplicationVersion} from 'expo-application';
import {deviceName, modelName} from 'expo-device';
import {AppState, Platform} from 'react-native';

import {DeviceSupport} from '../../modules/device-support';

const LIFECYCLE_STATES = ['active', 'inactive', 'background'];

// By default NetInfo polls a Google host on iOS. The app uses only the connection state.
NetInfo.configure({reachabilityShouldRun: () => false});

export const appInfo = {
  version: nativeApplicationVersion,
  // iOS reveals only "iPhone" or "iPad" as the name, so the model says more.
  deviceName: Platform.OS === 'ios' ? modelName : (deviceName ?? modelName),
};

export const installation = {
  getId: () => DeviceSupport.getInstallationId(),
};

export const clock = {
  getWallTimeMs: () => Date.now(),
  // performance.now() stops while the device sleeps.
  getMonotonicTimeMs: () => DeviceSupport.getMonotonicTimeMs(),
};

export const network = {
  // NetInfo also notifies when only a detail changes, such as the signal strength.
  subscribe(listener) {
    let reportedIsOnline;
    return NetInfo.addEventListener(state => {
      if (isOnline(state) !== reportedIsOnline) {
        reportedIsOnline = isOnline(state);
        listener(reportedIsOnline);
      }
    });
  },
};

export async function fetchIsOnline() {
  return isOnline(await NetInfo.fetch());
}

// isConnected is null while the state is unknown.
function isOnline(networkState) {
  return networkState.isConnected !== false;
}

export const lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (LIFECYCLE_STATES.includes(state)) {
        listener(state);
      }
    });
    return () => subscription.remove();
  },
};
