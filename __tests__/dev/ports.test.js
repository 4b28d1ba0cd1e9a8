import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {
  assertPortFree,
  readPorts,
  waitUntilListening,
} from '../../dev/server/ports.js';

describe('a port that is in use', () => {
  const host = '127.0.0.1';
  const server = createServer();

  beforeAll(() => once(server.listen({host, port: 0}), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  it('is reported with the name of its setting', async () => {
    const {port} = server.address();

    await expect(assertPortFree('API_PORT', {host, port})).rejects.toThrow(
      `Port ${port} is in use; set API_PORT to another port`,
    );
  });
});

it('names the setting whose value is not a port number', () => {
  expect(() => readPorts({METRO_PORT: '80a'})).toThrow(
    'METRO_PORT must be an integer from 1 to 65535',
  );
});

it('waits for a server that starts listening later', async () => {
  const host = '127.0.0.1';
  const server = createServer();
  await once(server.listen({host, port: 0}), 'listening');
  const address = {host, port: server.address().port};
  await once(server.close(), 'close');

  const listeningAfterWait = waitUntilListening(address).then(
    () => server.listening,
  );
  await setTimeout(50);
  await once(server.listen(address).unref(), 'listening');

  await expect(listeningAfterWait).resolves.toBe(true);
  server.close();
});
