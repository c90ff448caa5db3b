export type SocketListeners = {
  onMessage(data: string): void;
  /** Called once when the connection ends or cannot be established, but not after `close()`. */
  onClose(code: number): void;
};

export type SocketOptions = SocketListeners & {url: string; token: string};

export type Socket = {close(): void};

export type CreateSocket = (options: SocketOptions) => Socket;

export function wrapWebSocket(
  webSocket: WebSocket,
  {onMessage, onClose}: SocketListeners,
): Socket {
  webSocket.onmessage = event => onMessage(String(event.data));
  // Every error is followed by a close event, so errors need no handler.
  webSocket.onclose = event => onClose(event.code);
  return {
    close() {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
