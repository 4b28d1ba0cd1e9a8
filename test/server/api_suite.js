import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createMemoryLectureProvider} from '../../dev/server/api/memory/lecture_provider.js';
import {createMemoryStore} from '../../dev/server/api/memory/store.js';
import {buildApp} from '../../server/app.js';
import {createTokenService} from '../../server/auth/token_service.js';
import {createDiskStorage} from '../../server/media/disk_storage.js';
import {createPool} from '../../server/postgres/pool.js';
import {createPostgresStore} from '../../server/postgres/store.js';
import {createApiClient, signUpUser} from './api_client.js';
import {createTemporaryDatabase} from './temporary_database.js';

const {DATABASE_URL} = process.env;

export function describeWithPostgres(title, defineTests) {
  if (DATABASE_URL) {
    describe(title, defineTests);
  } else {
    // eslint-disable-next-line jest/no-disabled-tests
    describe.skip(`${title} (skipped: DATABASE_URL is not set)`, defineTests);
  }
}

export function expectError(response, status, code) {
  expect(response).toMatchObject({
    status,
    body: {code, message: expect.any(String)},
  });
}

export function createMediaDirectory() {
  return mkdtemp(path.join(tmpdir(), 'scrawlback-media-'));
}

async function openMemoryStore() {
  return {store: createMemoryStore(), async closeStore() {}};
}

async function openPostgresStore() {
  const database = await createTemporaryDatabase(DATABASE_URL);
  await database.applyMigrations();
  const pool = createPool(database.url);
  return {
    store: createPostgresStore(pool),
    async closeStore() {
      await pool.end();
      await database.dropDatabase();
    },
  };
}

async function startApi(openStore) {
  const {store, closeStore} = await openStore();
  const mediaDirectory = await createMediaDirectory();
  const services = {
    ...store,
    mediaStorage: await createDiskStorage(mediaDirectory),
    lectureProvider: createMemoryLectureProvider(),
    tokenService: createTokenService('test-token-secret-0123456789abcdef'),
  };
  // Trusting loopback lets a test choose its client address with X-Forwarded-For.
  const app = buildApp(services, {
    trustProxy: 'loopback',
    forceCloseConnections: true,
  });
  app.addHook('onClose', async () => {
    await closeStore();
    await rm(mediaDirectory, {recursive: true});
  });
  const baseUrl = await app.listen({host: '127.0.0.1', port: 0});

  return {
    app,
    baseUrl,
    services,
    anonymous: createApiClient(baseUrl),
    signUpUser: fields => signUpUser(baseUrl, fields),

    async createClassroomWithMember() {
      const owner = await signUpUser(baseUrl, {displayName: 'Owner'});
      const member = await signUpUser(baseUrl, {displayName: 'Member'});
      const classroom = await owner.createClassroom();
      await member.joinClassroom(classroom);
      return {owner, member, classroom};
    },

    async countMediaFiles(namePrefix = '') {
      const entries = await readdir(mediaDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter(
        entry => entry.isFile() && entry.name.startsWith(namePrefix),
      ).length;
    },
  };
}

// Runs `defineTests(api)` against each store. The tests of one run share a server,
// and `api` has its properties once they start.
export function describeApi(title, defineTests) {
  function defineSuite(openStore) {
    const api = {};
    beforeAll(async () => {
      Object.assign(api, await startApi(openStore));
    });
    afterEach(() => jest.restoreAllMocks());
    afterAll(() => api.app.close());
    defineTests(api);
  }

  describe(`${title}, in memory`, () => defineSuite(openMemoryStore));
  describeWithPostgres(`${title}, on PostgreSQL`, () =>
    defineSuite(openPostgresStore),
  );
}
