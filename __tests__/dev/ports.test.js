import {once} from 'node:events';
import net from 'node:net';
import {
  assertPortFree,
  readPorts,
  waitUntilListening,
} from '../../dev/server/ports.js';

const HOST = '127.0.0.1';

const server = net.createServer();
let address;

beforeAll(async () => {
  await once(server.listen({host: HOST, port: 0}), 'listening');
  address = {host: HOST, port: server.address().port};
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => once(server.close(), 'close'));

function createRefusedSocket() {
  return new net.Socket().destroy(new Error('connect ECONNREFUSED'));
}

it('names the setting whose port is in use', async () => {
  await expect(assertPortFree('API_PORT', address)).rejects.toThrow(
    `Port ${address.port} is in use; set API_PORT to another port`,
  );
});

it('names the setting whose value is not a port number', () => {
  expect(() => readPorts({METRO_PORT: '80a'})).toThrow(
    'METRO_PORT must be an integer from 1 to 65535',
  );
});

it('waits for a server that refuses the first two connections', async () => {
  const connectSpy = jest
    .spyOn(net, 'connect')
    .mockImplementationOnce(createRefusedSocket)
    .mockImplementationOnce(createRefusedSocket);

  await waitUntilListening(address);

  expect(connectSpy).toHaveBeenCalledTimes(3);
});
