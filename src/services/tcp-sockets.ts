import type { SocketAddress } from './socket-address';

/** `no_route` is how iOS reports a denied local network permission, among other causes. */
export type SocketCloseReason = 'ended' | 'error' | 'no_route';

export interface SocketHandlers {
  onConnect(): void;
  onData(bytes: Uint8Array): void;
  /** Called at most once, also for a failed connect. */
  onClose(reason: SocketCloseReason): void;
}

export interface TcpSocket {
  /** Does nothing unless the socket is connected. */
  write(text: string): void;
  /** No handler is called after `close`. */
  close(): void;
}

export interface TcpSockets {
  /** Never calls a handler synchronously. */
  connect(address: SocketAddress, handlers: SocketHandlers): TcpSocket;
}
