import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

import {type ApiRequest, sendRequest} from '../src/api/request';
import type {Services} from '../src/services';
import {FakeConnectivity} from './fakes/FakeConnectivity';
import {FakeCrashReporter} from './fakes/FakeCrashReporter';

let server: Server;

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function sendToServer(request: ApiRequest, listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const services: Partial<Services> = {
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
  };
  return sendRequest(request, {
    endpoint: 'test',
    services: services as Services,
    token: null,
  });
}

test('encodes query text and omits empty parameters', async () => {
  const result = await sendToServer(
    {url: '/venues', params: {q: 'R&B 40% é+', cursor: null}},
    (request, response) => response.end(JSON.stringify({url: request.url})),
  );

  expect(result).toEqual({data: {url: '/venues?q=R%26B+40%25+%C3%A9%2B'}});
});

test('times out after 10 seconds without a response', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});

  const result = await sendToServer({url: '/me'}, () =>
    jest.advanceTimersByTime(10_000),
  );

  expect(result.error?.kind).toBe('timeout');
});

test('classifies a dropped connection as a network failure', async () => {
  const result = await sendToServer({url: '/me'}, request =>
    request.socket.destroy(),
  );

  expect(result.error?.kind).toBe('network');
});
