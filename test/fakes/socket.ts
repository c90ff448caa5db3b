import type {SocketEvent} from '../../src/api/types';
import type {CreateSocket, SocketOptions} from '../../src/services/socket';

/** The server's end of the app's sockets. Wrap `emit` and `close` in `act` while the app is rendered. */
export class FakeSocketServer {
  /** Every connection attempt, oldest first. */
  readonly connections: SocketOptions[] = [];
  private readonly openConnections = new Set<SocketOptions>();

  createSocket: CreateSocket = options => {
    this.connections.push(options);
    this.openConnections.add(options);
    return {close: () => this.openConnections.delete(options)};
  };

  get openCount(): number {
    return this.openConnections.size;
  }

  emit(event: SocketEvent): void {
    this.emitText(JSON.stringify(event));
  }

  emitText(data: string): void {
    [...this.openConnections].forEach(({onMessage}) => onMessage(data));
  }

  close(code = 1006): void {
    const connections = [...this.openConnections];
    this.openConnections.clear();
    connections.forEach(({onClose}) => onClose(code));
  }
}
