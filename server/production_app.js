import {buildApp} from './app.js';
import {createTokenService} from './auth/token_service.js';
import {cacheLectureProvider} from './lectures/provider_cache.js';
import {createYouTubeClient} from './lectures/youtube_client.js';
import {createLoggerOptions} from './logging.js';
import {createDiskStorage} from './media/disk_storage.js';
import {createPostgresStore} from './postgres/store.js';

// Every open feed reconnects within seconds of a restart, which overflows Node's default of 511.
const CONNECTION_BACKLOG = 4096;

// Returns the listening app. Closing it also ends `pool`.
export async function startProductionApp(settings, pool) {
  const youTubeClient = createYouTubeClient({
    apiKey: settings.YOUTUBE_API_KEY,
    apiUrl: settings.YOUTUBE_API_URL,
  });
  const app = buildApp(
    {
      ...createPostgresStore(pool),
      mediaStorage: await createDiskStorage(settings.MEDIA_DIRECTORY),
      lectureProvider: cacheLectureProvider(youTubeClient),
      tokenService: createTokenService(settings.TOKEN_SECRET),
    },
    {
      logger: createLoggerOptions(settings.LOG_LEVEL),
      trustProxy: settings.TRUSTED_PROXIES,
    },
  );
  app.addHook('onClose', () => pool.end());
  await app.listen({
    host: settings.HOST,
    port: settings.PORT,
    backlog: CONNECTION_BACKLOG,
  });
  return app;
}
