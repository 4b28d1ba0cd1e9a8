// The child process of test/fake_server.js. It runs the commands that it receives over IPC.
import {createMemoryLectureProvider} from '../../dev/server/api/memory/lecture_provider.js';
import {createMemoryMediaStorage} from '../../dev/server/api/memory/media_storage.js';
import {createMemoryStore} from '../../dev/server/api/memory/store.js';
import {SAMPLE_PLAYLIST} from '../../dev/server/api/sample_course.js';
import {buildApp} from '../../server/app.js';
import {SESSION_LIFETIME_MS} from '../../server/auth/sessions.js';
import {addFaultInjection} from './fault_injection.js';
import {createUnsignedTokenService} from './unsigned_token_service.js';

const controlsByBaseUrl = new Map();

async function startServer({playlists = [SAMPLE_PLAYLIST]}) {
  const store = createMemoryStore();
  const tokenService = createUnsignedTokenService();
  const lectureProvider = createMemoryLectureProvider();
  playlists.forEach(lectureProvider.setPlaylist);
  const app = buildApp(
    {
      ...store,
      tokenService,
      lectureProvider,
      mediaStorage: createMemoryMediaStorage(),
    },
    {forceCloseConnections: true},
  );
  const controls = {
    ...addFaultInjection(app),
    setPlaylist: lectureProvider.setPlaylist,
    setVideo: lectureProvider.setVideo,
    deleteLecture: lectureProvider.deleteLecture,
    expireAccessTokens: tokenService.expireAccessTokens,
    revokeSessions: () =>
      store.repositories.sessions.deleteExpired(
        new Date(Date.now() + SESSION_LIFETIME_MS),
      ),
    close: () => app.close(),
  };
  const baseUrl = await app.listen({host: '127.0.0.1', port: 0});
  controlsByBaseUrl.set(baseUrl, controls);
  return {baseUrl, controlNames: Object.keys(controls)};
}

process.on('message', async ({id, baseUrl, name, parameter}) => {
  try {
    const commands = controlsByBaseUrl.get(baseUrl) ?? {startServer};
    process.send({id, result: await commands[name](parameter)});
  } catch (error) {
    process.send({id, errorMessage: error.stack});
  }
});
process.on('disconnect', () => process.exit());
