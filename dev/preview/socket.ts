import {type CreateSocket, wrapWebSocket} from '../../src/services/socket';
import {previewSettings} from './settings';

export const createPreviewSocket: CreateSocket = ({
  url,
  token,
  onMessage,
  onClose,
}) =>
  // Browsers cannot set handshake headers, so the dev backend reads the token from the subprotocols.
  wrapWebSocket(new WebSocket(url, ['bearer', token]), {
    // A phone without a network receives nothing, not even a close event.
    onMessage: data => previewSettings.get().isOnline && onMessage(data),
    onClose,
  });
