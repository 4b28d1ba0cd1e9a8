import {randomUUID} from 'node:crypto';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildApp} from '../../../server/app.js';
import {createTokenService} from '../../../server/auth/token_service.js';
import {createLoggerOptions} from '../../../server/logging.js';
import {createDiskStorage} from '../../../server/media/disk_storage.js';
import {migrateDatabase} from '../../../server/postgres/migration_runner.js';
import {createPool} from '../../../server/postgres/pool.js';
import {createPostgresStore} from '../../../server/postgres/store.js';
import {createDevLectureProvider} from './lecture_provider.js';
import {createMemoryMediaStorage} from './memory/media_storage.js';
import {createMemoryStore} from './memory/store.js';
import {SAMPLE_PLAYLIST_URL} from './sample_course.js';
import {createTestAccounts, TEST_LOGINS} from './test_logins.js';

const DEFAULT_MEDIA_DIRECTORY = path.join(tmpdir(), 'scrawlback-dev-media');

async function openStore({
  DATABASE_URL,
  MEDIA_DIRECTORY = DEFAULT_MEDIA_DIRECTORY,
}) {
  if (!DATABASE_URL) {
    return {
      name: 'in-memory',
      services: {
        ...createMemoryStore(),
        mediaStorage: createMemoryMediaStorage(),
      },
      async close() {},
    };
  }
  await migrateDatabase(DATABASE_URL);
  const pool = createPool(DATABASE_URL);
  return {
    name: 'PostgreSQL',
    services: {
      ...createPostgresStore(pool),
      mediaStorage: await createDiskStorage(MEDIA_DIRECTORY),
    },
    close: () => pool.end(),
  };
}

// Returns the API with the sample course and the test logins. `app` is not yet listening.
export async function createDevApi(environment) {
  const store = await openStore(environment);
  await createTestAccounts(store.services.repositories.accounts);
  const app = buildApp(
    {
      ...store.services,
      lectureProvider: createDevLectureProvider(environment),
      tokenService: createTokenService(randomUUID()),
    },
    {
      logger: createLoggerOptions(environment.LOG_LEVEL ?? 'warn'),
      forceCloseConnections: true,
    },
  );
  app.addHook('onClose', store.close);
  return {
    app,
    storeName: store.name,
    samplePlaylistUrl: SAMPLE_PLAYLIST_URL,
    testLogins: TEST_LOGINS,
  };
}
