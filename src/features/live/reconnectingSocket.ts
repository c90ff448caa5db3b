import type {SocketEvent} from '../../api/types';
import type {CreateSocket, Socket} from '../../services/socket';

/** The server pings every 10 s. Phones report no close event for a connection that died silently. */
export const SILENCE_TIMEOUT_MS = 25_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const ABNORMAL_CLOSE_CODE = 1006;

type ReconnectingSocketOptions = {
  createSocket: CreateSocket;
  url: string;
  token: string;
  onEvent(event: SocketEvent): void;
  onDisconnect(code: number): void;
};

/** The jitter spreads out the reconnections of all the phones that lost the server at once. */
export function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return (limitMs * (1 + Math.random())) / 2;
}

function parseEvent(data: string): SocketEvent | null {
  try {
    const event = JSON.parse(data);
    return typeof event?.type === 'string' ? event : null;
  } catch {
    // A lost venue event shows up as a version gap, which triggers a refetch.
    return null;
  }
}

/** Keeps one connection open until `close()`. */
export function openReconnectingSocket({
  createSocket,
  url,
  token,
  onEvent,
  onDisconnect,
}: ReconnectingSocketOptions): Socket {
  let socket: Socket | null = null;
  // The silence timeout while connected, the backoff delay otherwise.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let messageCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection(): void {
    messageCount = 0;
    restartTimer(handleSilence, SILENCE_TIMEOUT_MS);
    socket = createSocket({
      url,
      token,
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  function handleMessage(data: string): void {
    restartTimer(handleSilence, SILENCE_TIMEOUT_MS);
    messageCount += 1;
    // The ping sent on connect does not prove that the connection lasts.
    if (messageCount > 1) {
      failureCount = 0;
    }
    const event = parseEvent(data);
    if (event) {
      onEvent(event);
    }
  }

  function handleSilence(): void {
    socket?.close();
    handleClose(ABNORMAL_CLOSE_CODE);
  }

  function handleClose(code: number): void {
    socket = null;
    restartTimer(openConnection, calculateBackoffMs(failureCount));
    failureCount += 1;
    onDisconnect(code);
  }

  openConnection();
  return {
    close() {
      clearTimeout(timer);
      socket?.close();
    },
  };
}
