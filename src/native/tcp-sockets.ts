import { Platform } from 'react-native';
import TcpLibrary from 'react-native-tcp-socket';

import type { SocketAddress } from '@/services/socket-address';
import type {
  SocketCloseReason,
  SocketHandlers,
  TcpSocket,
  TcpSockets,
} from '@/services/tcp-sockets';

import type { NativeScheduler } from './scheduler';

/** iOS truncates this to whole seconds. */
const CONNECT_TIMEOUT_MS = 3000;

// The library's errors have a message and no code.
const NO_ROUTE_PATTERN = /no route to host/i;
/** A VPN forbids binding to Wi-Fi, or the phone is on Ethernet. */
const WIFI_BINDING_ERROR_PATTERN = /EPERM|Interface wifi unreachable/;

class NativeSocket implements TcpSocket {
  private connectedSocket: TcpLibrary.Socket | null = null;
  /** The library's `destroyed` stays false after a peer's close, when a write crashes Android. */
  private isClosed = false;
  private resolveOpen: (() => void) | null = null;

  constructor(
    private readonly address: SocketAddress,
    private readonly handlers: SocketHandlers,
    private readonly scheduler: NativeScheduler,
  ) {}

  /** Resolves when the connect has succeeded, failed or been cancelled. */
  async open(): Promise<void> {
    if (this.isClosed) return;
    await new Promise<void>((resolve) => {
      this.resolveOpen = resolve;
      // Android routes over cellular when the Wi-Fi network has no internet access.
      this.connect({ shouldBindToWifi: Platform.OS === 'android' });
    });
  }

  write(text: string): void {
    this.connectedSocket?.write(text);
  }

  close(): void {
    this.isClosed = true;
    this.connectedSocket?.destroy();
    this.connectedSocket = null;
    this.resolveOpen?.();
  }

  private connect({ shouldBindToWifi }: { shouldBindToWifi: boolean }): void {
    const socket = new TcpLibrary.Socket();
    socket.on('connect', () => this.handleConnect(socket));
    socket.on('data', (data) => {
      // `data` is a string only after `setEncoding`.
      if (!this.isClosed) this.handlers.onData(data as Uint8Array);
      this.scheduler.runDueTimers();
    });
    // A peer's FIN is `close` on iOS, and `end` followed by `close` on Android.
    const handleEnd = (): void => this.reportClose('ended');
    socket.on('end', handleEnd);
    socket.on('close', handleEnd);
    socket.on('error', ({ message }) => {
      // The library has destroyed this socket. Its `close` event must not end the retry.
      socket.removeAllListeners();
      const isConnecting = !this.isClosed && !this.connectedSocket;
      if (isConnecting && shouldBindToWifi && WIFI_BINDING_ERROR_PATTERN.test(message)) {
        this.connect({ shouldBindToWifi: false });
      } else {
        const isNoRoute = Platform.OS === 'ios' && NO_ROUTE_PATTERN.test(message);
        this.reportClose(isNoRoute ? 'no_route' : 'error');
      }
    });
    socket.connect({
      host: this.address.ip,
      port: this.address.port,
      connectTimeout: CONNECT_TIMEOUT_MS,
      ...(shouldBindToWifi && { interface: 'wifi' }),
    });
  }

  private handleConnect(socket: TcpLibrary.Socket): void {
    if (this.isClosed) {
      // Android can lose a `destroy` during the connect, and the library ignores a second one.
      socket.destroy();
      return;
    }
    this.connectedSocket = socket;
    this.resolveOpen?.();
    this.handlers.onConnect();
  }

  private reportClose(reason: SocketCloseReason): void {
    // The caller's own timeout is due before the native connect timeout, and must be seen first.
    this.scheduler.runDueTimers();
    if (this.isClosed) return;
    this.close();
    this.handlers.onClose(reason);
  }
}

export function createTcpSockets(scheduler: NativeScheduler): TcpSockets {
  // The Android module keeps the selected network in one shared field, so connects run in turn.
  let lastConnect = Promise.resolve();
  return {
    connect(address, handlers) {
      const socket = new NativeSocket(address, handlers, scheduler);
      lastConnect = lastConnect.then(() => socket.open());
      return socket;
    },
  };
}
