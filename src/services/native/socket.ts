import {type CreateSocket, wrapWebSocket} from '../socket';

/** React Native's constructor. The DOM typings, which take precedence, lack its third parameter. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: {headers: Record<string, string>},
) => WebSocket;

export const createNativeSocket: CreateSocket = ({
  url,
  token,
  ...listeners
}) => {
  const NativeWebSocket = WebSocket as unknown as NativeWebSocketConstructor;
  const headers = {Authorization: `Bearer ${token}`};
  return wrapWebSocket(new NativeWebSocket(url, null, {headers}), listeners);
};
