import {createNativeSocket} from './socket';

function openSocket() {
  const webSocket = {
    onmessage: null as ((event: {data: string}) => void) | null,
    onclose: null as ((event: {code: number}) => void) | null,
    close: () => webSocket.onclose?.({code: 1000}),
  };
  const WebSocket = jest.fn(() => webSocket);
  Object.assign(globalThis, {WebSocket});
  const listeners = {onMessage: jest.fn(), onClose: jest.fn()};
  const socket = createNativeSocket({
    url: 'wss://api.jukepin.test/events',
    token: 'token-1',
    ...listeners,
  });
  return {WebSocket, socket, webSocket, ...listeners};
}

test('sends the token in the Authorization header', () => {
  expect(openSocket().WebSocket).toHaveBeenCalledWith(
    'wss://api.jukepin.test/events',
    null,
    {
      headers: {Authorization: 'Bearer token-1'},
    },
  );
});

test('passes on messages', () => {
  const {webSocket, onMessage} = openSocket();

  webSocket.onmessage?.({data: '{"type":"ping"}'});

  expect(onMessage).toHaveBeenCalledWith('{"type":"ping"}');
});

test('reports the close code', () => {
  const {webSocket, onClose} = openSocket();

  webSocket.onclose?.({code: 4403});

  expect(onClose).toHaveBeenCalledWith(4403);
});

test('does not report its own close', () => {
  const {socket, onClose} = openSocket();

  socket.close();

  expect(onClose).not.toHaveBeenCalled();
});
