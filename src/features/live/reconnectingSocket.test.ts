import {FakeSocketServer} from '../../../test/fakes/socket';
import {calculateBackoffMs, openReconnectingSocket} from './reconnectingSocket';

const PING = {
  type: 'ping',
  version: 1,
  online: true,
  serverTime: '2027-01-08T21:00:00Z',
} as const;

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
});

function openSocket() {
  const server = new FakeSocketServer();
  const listeners = {onEvent: jest.fn(), onDisconnect: jest.fn()};
  const socket = openReconnectingSocket({
    createSocket: server.createSocket,
    url: 'wss://api.jukepin.test/venues/venue-1/events',
    token: 'token-1',
    ...listeners,
  });
  return {server, socket, ...listeners};
}

function measureReconnectDelayMs(server: FakeSocketServer) {
  const startMs = Date.now();
  server.close();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

test('doubles the backoff after each failure, up to a limit', () => {
  const {server} = openSocket();

  const delaysMs = Array.from({length: 7}, () =>
    measureReconnectDelayMs(server),
  );

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('adds jitter to the backoff', () => {
  jest.mocked(Math.random).mockReturnValue(0.5);

  expect(calculateBackoffMs(2)).toBe(3000);
});

test('resets the backoff once a connection has lasted', () => {
  const {server} = openSocket();
  measureReconnectDelayMs(server);

  server.emit(PING);
  server.emit(PING);

  expect(measureReconnectDelayMs(server)).toBe(500);
});

test('keeps backing off from a server that closes right after its first ping', () => {
  const {server} = openSocket();
  measureReconnectDelayMs(server);

  server.emit(PING);

  expect(measureReconnectDelayMs(server)).toBe(1000);
});

test('closes a connection after 25 s of silence', () => {
  const {server, onDisconnect} = openSocket();

  jest.advanceTimersByTime(25_000);

  expect(server.openCount).toBe(0);
  expect(onDisconnect.mock.calls).toEqual([[1006]]);
});

test('restarts the silence timeout on each message', () => {
  const {server, onDisconnect} = openSocket();

  jest.advanceTimersByTime(24_000);
  server.emit(PING);
  jest.advanceTimersByTime(24_000);

  expect(onDisconnect).not.toHaveBeenCalled();
});

test.each(['<html>', 'null', '{"version": 2}'])(
  'ignores the malformed message %s',
  data => {
    const {server, onEvent} = openSocket();

    server.emitText(data);

    expect(onEvent).not.toHaveBeenCalled();
  },
);

test('does not reconnect when closed during the backoff', () => {
  const {server, socket} = openSocket();
  server.close();

  socket.close();
  jest.runAllTimers();

  expect(server.connections).toHaveLength(1);
});
