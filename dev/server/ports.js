import {once} from 'node:events';
import {createServer} from 'node:net';
import {z} from 'zod';
import {createIntegerSchema, readSettings} from '../../server/settings.js';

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
