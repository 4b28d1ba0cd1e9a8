import {destroy} from 'mobx-state-tree';
import {createRepositories} from '../database/create_repositories';
import {prepareDatabase} from '../database/prepare_database';
import {createI18n} from '../locales/i18n';
import {RootStore} from './RootStore';

// The store's environment is services plus repositories, installationId and i18n.
export async function launchStore(services) {
  prepareDatabase(services.database);
  const installationId = await services.installation.getId();
  const repositories = createRepositories(services, installationId);
  const store = RootStore.create(
    {},
    {...services, repositories, installationId, i18n: createI18n()},
  );
  try {
    await store.initializeStores();
  } catch (error) {
    destroy(store);
    throw error;
  }
  return store;
}
