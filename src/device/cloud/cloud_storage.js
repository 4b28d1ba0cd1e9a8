import {Platform} from 'react-native';

import {GoogleAccount, ICloudContainer} from '../../../modules/cloud-storage';
import {fetchAbortably} from '../abortable_fetch';
import {fetchIsOnline} from '../system_state';
import {createDriveStorage} from './drive_storage';
import {createICloudStorage} from './icloud_storage';

const DRIVE_API_ORIGIN = 'https://www.googleapis.com';

export function createCloudStorage() {
  return Platform.OS === 'ios'
    ? createICloudStorage({
        container: ICloudContainer,
        fetchIsOnline,
        waitForDelay,
      })
    : createDriveStorage({
        account: GoogleAccount,
        apiOrigin: DRIVE_API_ORIGIN,
        fetch: fetchAbortably,
        waitForDelay,
      });
}

function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}
