// The real routes over in-memory repositories, with unsigned tokens. They run in a child
// process, because jest-expo replaces the globals and export conditions that Fastify needs.
// A test file shares one process, so only its first server waits for the modules to load.
import {fork} from 'node:child_process';
import path from 'node:path';

const PROCESS_PATH = path.join(__dirname, 'server', 'fake_server_process.js');

const pendingCommands = new Map();
let serverProcess = null;
let nextCommandId = 0;

function handleReply({id, result, errorMessage}) {
  const {resolve, reject} = pendingCommands.get(id);
  pendingCommands.delete(id);
  if (errorMessage) {
    reject(new Error(errorMessage));
  } else {
    resolve(result);
  }
}

function handleExit(exitCode) {
  for (const id of pendingCommands.keys()) {
    handleReply({
      id,
      errorMessage: `The fake server exited with code ${exitCode}`,
    });
  }
}

function sendCommand(command) {
  serverProcess ??= fork(PROCESS_PATH, {execArgv: []})
    .on('message', handleReply)
    .on('exit', handleExit);
  return new Promise((resolve, reject) => {
    const id = nextCommandId++;
    pendingCommands.set(id, {resolve, reject});
    serverProcess.send({id, ...command});
  });
}

afterAll(() => {
  serverProcess?.kill();
});

// Starts an empty server on a free loopback port.
//
// `options.playlists` defaults to the sample playlist.
//
// Returns `baseUrl` and these asynchronous controls:
// - close()
// - setPlaylist({playlistId, title, videos}): a null video is a private or deleted entry
// - setVideo({providerVideoId, title, durationSec})
// - deleteLecture(videoIdOrPlaylistId)
// - expireAccessTokens(): the tokens issued so far get 401, and a refresh succeeds
// - revokeSessions(): a refresh gets 401 too
// - failRequests({method, path, mode, status, code, skipCount, count}): all are optional.
//   `path` matches the end of the request's path. `mode` is 'status' (the default, with 500
//   and 'server_error'), 'disconnect', 'timeout' (never answers) or 'lost_response' (runs
//   the route, then disconnects). It lets `skipCount` requests pass, then fails `count`.
// - clearFailures()
// - getRequests(): [{method, path, query}]
// - clearRequests()
export async function startFakeServer(options = {}) {
  const {baseUrl, controlNames} = await sendCommand({
    name: 'startServer',
    parameter: options,
  });
  const controls = controlNames.map(name => [
    name,
    parameter => sendCommand({baseUrl, name, parameter}),
  ]);
  return {baseUrl, ...Object.fromEntries(controls)};
}
