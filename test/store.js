import {webcrypto} from 'node:crypto';
import {destroy, getEnv, isAlive} from 'mobx-state-tree';
import {createFakeServices} from '../dev/fakes/create_fake_services';
import {createFakeDatabase} from '../dev/fakes/database';
import {launchStore} from '../src/stores/launch_store';
import {registerCleanup} from './cleanup';
import {getTestFonts} from './fonts';

async function rejectRequest(url) {
  throw new TypeError(`No apiBaseUrl was given, so ${url} is unreachable`);
}

// One object is one device: launching with it again is a restart.
export function createTestServices({apiBaseUrl, ...overrides} = {}) {
  const connection = new global.sqlJs.Database();
  const host = {
    ...global.nodeGlobals,
    crypto: webcrypto,
    ...(!apiBaseUrl && {fetch: rejectRequest}),
  };
  const services = createFakeServices({
    host,
    database: createFakeDatabase(connection),
    fonts: getTestFonts(),
    apiBaseUrl: apiBaseUrl ?? 'http://localhost',
  });
  return {...services, ...overrides};
}

// Ends the store without closing anything first, as when the system kills the process.
export function terminateStore(store) {
  if (isAlive(store)) {
    destroy(store);
  }
}

export async function launchTestStore(services = createTestServices()) {
  const store = await launchStore(services);
  registerCleanup(() => terminateStore(store));
  return {store, services, repositories: getEnv(store).repositories};
}
