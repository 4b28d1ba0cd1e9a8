import {once} from 'node:events';
import {createServer} from 'node:net';
import {assertPortFree, readPorts} from '../../dev/server/ports.js';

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
