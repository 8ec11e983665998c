import { PROTOCOL_VERSION } from '@/features/player/protocol/fields';
import type { Scheduler } from '@/services/scheduler';
import { isSameAddress } from '@/services/socket-address';
import type { SocketCloseReason } from '@/services/tcp-sockets';
import type { AudioLoop } from '@dev/plugin/audio-loop';
import {
  ADVERTISED_IP,
  DEFAULT_PORT,
  formatStatusBody,
  isAuthorized,
  type PluginSettings,
} from '@dev/plugin/pairing';
import { Transport } from '@dev/plugin/transport';

import type { FakeSocket, FakeSockets } from './fake-sockets';

export const PLUGIN_ADDRESS = { ip: ADVERTISED_IP, port: DEFAULT_PORT };
export const PLUGIN_TOKEN = 'test-token';
export const STREAM_HEAD = 'HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n';

/** A constant −6.0 dBFS on the left and −12.0 dBFS on the right. */
export const CONSTANT_LOOP: AudioLoop = {
  sampleRate: 48000,
  left: new Float32Array(480).fill(0.5),
  right: new Float32Array(480).fill(0.25),
};

export function formatReply(statusCode: number, body = ''): string {
  return `HTTP/1.1 ${statusCode} Status\r\nContent-Length: ${body.length}\r\n\r\n${body}`;
}

/** The stand-in plugin's pairing rules and transport, served over `FakeSockets`. */
export class FakePlugin {
  readonly settings: PluginSettings = {
    token: PLUGIN_TOKEN,
    isTokenRequired: false,
    protocolVersion: PROTOCOL_VERSION,
  };
  readonly transport: Transport;
  /** While set, every connect fails with this reason. */
  connectError: SocketCloseReason | null = null;
  roundTripMs = 8;
  /** Replaces the reply to a path, to simulate a faulty peer. */
  readonly replyOverrides: Partial<Record<string, (socket: FakeSocket) => void>> = {};
  private streams: FakeSocket[] = [];
  private stalledChunks: Uint8Array[] | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly sockets: FakeSockets,
  ) {
    sockets.onConnection = (socket) => this.handleConnection(socket);
    this.transport = new Transport(scheduler, CONSTANT_LOOP, (bytes) => this.sendToStreams(bytes));
    this.transport.stop();
  }

  kill(): void {
    this.connectError = 'error';
    this.sockets.getOpenSockets().forEach((socket) => socket.end());
  }

  listen(): void {
    this.connectError = null;
  }

  sendToStreams(bytes: Uint8Array): void {
    if (this.stalledChunks) this.stalledChunks.push(bytes);
    else for (const socket of this.streams) socket.send(bytes);
  }

  /** Holds stream data for `durationMs`, then delivers it in one burst. */
  stallStreams(durationMs: number): void {
    const chunks: Uint8Array[] = [];
    this.stalledChunks = chunks;
    this.scheduler.startTimer(durationMs, () => {
      this.stalledChunks = null;
      chunks.forEach((bytes) => this.sendToStreams(bytes));
    });
  }

  private handleConnection(socket: FakeSocket): void {
    if (this.connectError) return socket.end(this.connectError);
    if (!isSameAddress(socket.address, PLUGIN_ADDRESS)) return socket.end('error');
    socket.onWrite = (request) =>
      this.scheduler.startTimer(this.roundTripMs, () => this.sendReply(socket, request));
    socket.accept();
  }

  private sendReply(socket: FakeSocket, request: string): void {
    const path = request.split(' ')[1];
    const authorization = /^Authorization: (.*)$/m.exec(request)?.[1];
    const sendOverride = this.replyOverrides[path];
    if (sendOverride) {
      sendOverride(socket);
    } else if (!isAuthorized(this.settings, authorization)) {
      socket.send(formatReply(401));
    } else if (path === '/status') {
      socket.send(
        formatReply(200, formatStatusBody(this.settings, CONSTANT_LOOP.sampleRate, authorization)),
      );
    } else {
      socket.send(STREAM_HEAD);
      this.streams = [...this.streams.filter((stream) => !stream.isClosed), socket];
    }
  }
}
