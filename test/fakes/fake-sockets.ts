import type { Scheduler } from '@/services/scheduler';
import type { SocketAddress } from '@/services/socket-address';
import type {
  SocketCloseReason,
  SocketHandlers,
  TcpSocket,
  TcpSockets,
} from '@/services/tcp-sockets';

/** The app calls `write` and `close`. The peer calls `accept`, `send` and `end`. */
export class FakeSocket implements TcpSocket {
  isClosed = false;
  writtenTexts: string[] = [];
  onWrite: ((text: string) => void) | null = null;

  constructor(
    readonly address: SocketAddress,
    private readonly handlers: SocketHandlers,
  ) {}

  write(text: string): void {
    this.writtenTexts.push(text);
    this.onWrite?.(text);
  }

  close(): void {
    this.isClosed = true;
  }

  accept(): void {
    if (!this.isClosed) this.handlers.onConnect();
  }

  send(data: string | Uint8Array): void {
    if (!this.isClosed) this.handlers.onData(typeof data === 'string' ? Buffer.from(data) : data);
  }

  end(reason: SocketCloseReason = 'ended'): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.handlers.onClose(reason);
  }
}

/** An in-memory network. Nothing is ever dialed. */
export class FakeSockets implements TcpSockets {
  history: FakeSocket[] = [];
  /** The peer. Without one, a connect is never answered. */
  onConnection: ((socket: FakeSocket) => void) | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  connect({ ip, port }: SocketAddress, handlers: SocketHandlers): FakeSocket {
    const socket = new FakeSocket({ ip, port }, handlers);
    this.history.push(socket);
    this.scheduler.startTimer(0, () => this.onConnection?.(socket));
    return socket;
  }

  getOpenSockets(): FakeSocket[] {
    return this.history.filter((socket) => !socket.isClosed);
  }

  getRequests(path: string): string[] {
    return this.history
      .flatMap((socket) => socket.writtenTexts)
      .filter((text) => text.startsWith(`GET ${path} `));
  }

  clearHistory(): void {
    this.history = this.getOpenSockets();
    for (const socket of this.history) socket.writtenTexts = [];
  }
}
