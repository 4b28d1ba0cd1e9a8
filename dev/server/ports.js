import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {z} from 'zod';
import {createIntegerSchema, readSettings} from '../../server/settings.js';

const POLL_INTERVAL_MS = 100;

const portSchema = createIntegerSchema(1, 65535);

const portSettingsSchema = z.object({
  API_PORT: portSchema.default(3000),
  PREVIEW_PORT: portSchema.default(8080),
  METRO_PORT: portSchema.default(8081),
});

export function readPorts(environment) {
  return readSettings(portSettingsSchema, environment);
}

// address is {port, host}. An absent host means every interface.
export async function assertPortFree(settingName, address) {
  const server = createServer();
  try {
    await once(server.listen(address), 'listening');
  } catch (error) {
    const problem =
      error.code === 'EADDRINUSE'
        ? 'is in use'
        : `is unavailable (${error.code})`;
    throw new Error(
      `Port ${address.port} ${problem}; set ${settingName} to another port`,
    );
  }
  await once(server.close(), 'close');
}

async function isPortListening(address) {
  const socket = connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitUntilListening(address) {
  while (!(await isPortListening(address))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
