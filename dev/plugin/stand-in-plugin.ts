import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { PROTOCOL_VERSION } from '@/features/player/protocol/fields';

import { timerScheduler } from '../timer-scheduler';
import type { AudioLoop } from './audio-loop';
import { formatStatusBody, isAuthorized, type PluginSettings } from './pairing';
import { Transport } from './transport';

/** About five seconds of audio. A receiver that falls further behind is disconnected. */
const MAX_UNSENT_BYTE_COUNT = 2_000_000;

export interface PluginOptions {
  bindAddress: string;
  /** 0 selects a free port. */
  port: number;
  token: string;
  isTokenRequired: boolean;
  isTransportStopped: boolean;
  loop: AudioLoop;
}

/** Serves the protocol of docs/protocol.md in place of the desktop plugin. */
export class StandInPlugin {
  readonly settings: PluginSettings;
  readonly transport: Transport;
  port: number;
  readonly streams = new Set<ServerResponse>();
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  constructor(private readonly options: PluginOptions) {
    const { port, token, isTokenRequired, isTransportStopped, loop } = options;
    this.port = port;
    this.settings = { token, isTokenRequired, protocolVersion: PROTOCOL_VERSION };
    this.transport = new Transport(timerScheduler, loop, (bytes) => this.broadcastPacket(bytes));
    if (isTransportStopped) this.transport.stop();
    else this.transport.play();
  }

  async listen(): Promise<void> {
    if (this.server.listening) return;
    await once(this.server.listen(this.port, this.options.bindAddress), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  /** Drops every connection and stops listening, as a crashed DAW does. */
  kill(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  close(): void {
    this.kill();
    this.transport.close();
  }

  private handleRequest({ url, headers }: IncomingMessage, response: ServerResponse): void {
    if (!isAuthorized(this.settings, headers.authorization)) {
      response.writeHead(401).end();
    } else if (url === '/status') {
      response.setHeader('Content-Type', 'application/json');
      response.end(
        formatStatusBody(this.settings, this.options.loop.sampleRate, headers.authorization),
      );
    } else if (url === '/stream') {
      this.startStream(response);
    } else {
      response.writeHead(404).end();
    }
  }

  private startStream(response: ServerResponse): void {
    // Node uses chunked encoding unless the header is explicitly removed.
    response.removeHeader('Transfer-Encoding');
    response.writeHead(200, { 'Content-Type': 'application/octet-stream', Connection: 'close' });
    response.flushHeaders();
    response.on('close', () => this.streams.delete(response));
    this.streams.add(response);
  }

  private broadcastPacket(bytes: Uint8Array): void {
    for (const stream of this.streams) {
      if (stream.writableLength > MAX_UNSENT_BYTE_COUNT) stream.destroy();
      else stream.write(bytes);
    }
  }
}
