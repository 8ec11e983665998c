import type { SampleRate } from '@/services/audio-sink';
import type { CancelTimer } from '@/services/scheduler';
import type { NetworkServices } from '@/services/services';
import type { SocketCloseReason, TcpSocket } from '@/services/tcp-sockets';

import { type Endpoint, formatRequest, type RequestError } from './http-request';
import { ReplyParser, type ReplyProgress } from './reply-parser';
import { parseStatusReply } from './status-reply';

const REPLY_TIMEOUT_MS = 3000;

export interface PluginStatus {
  sampleRate: SampleRate;
  /** The token that the reply issued, else the one that the request carried. */
  sessionToken: string | null;
  /** Excludes the TCP handshake. */
  roundTripMs: number;
}

export type StatusError = RequestError | 'no_route';

interface StatusHandlers {
  onSuccess(status: PluginStatus): void;
  onFailure?(error: StatusError): void;
}

interface PendingRequest {
  handlers: StatusHandlers;
  parser: ReplyParser;
  cancelTimeout: CancelTimer;
}

/** Sends `GET /status` over a keep-alive socket, which it replaces after any failure. */
export class StatusClient {
  private socket: TcpSocket | null = null;
  private request: PendingRequest | null = null;
  private sendTimeMs = 0;

  constructor(
    private readonly services: NetworkServices,
    private endpoint: Endpoint,
  ) {}

  /** Does nothing while another request is in flight. */
  requestStatus(handlers: StatusHandlers): void {
    if (this.request) return;
    const { scheduler, sockets } = this.services;
    this.request = {
      handlers,
      parser: new ReplyParser('head_and_body'),
      cancelTimeout: scheduler.startTimer(REPLY_TIMEOUT_MS, () => this.failRequest('timeout')),
    };
    if (this.socket) {
      this.sendRequest();
    } else {
      this.socket = sockets.connect(this.endpoint, {
        onConnect: () => this.sendRequest(),
        onData: (bytes) => this.handleData(bytes),
        onClose: (reason) => this.handleClose(reason),
      });
    }
  }

  /** Cancels the request in flight without calling its handlers. */
  close(): void {
    this.clearRequest();
    this.closeSocket();
  }

  private sendRequest(): void {
    this.sendTimeMs = this.services.scheduler.getTimeMs();
    this.socket?.write(formatRequest('/status', this.endpoint));
  }

  private handleData(bytes: Uint8Array): void {
    if (this.request) this.handleProgress(this.request.parser.parseChunk(bytes));
    else this.closeSocket();
  }

  private handleClose(reason: SocketCloseReason): void {
    const progress = this.request?.parser.parseEndOfInput();
    if (progress?.state === 'complete') this.handleProgress(progress);
    else this.failRequest(reason === 'no_route' ? 'no_route' : 'unreachable');
  }

  private handleProgress(progress: ReplyProgress): void {
    if (progress.state === 'incomplete') return;
    if (progress.state === 'failed') return this.failRequest(progress.error);

    const reply = parseStatusReply(progress.bodyText);
    if (!reply.ok) return this.failRequest(reply.error);

    const handlers = this.request?.handlers;
    this.clearRequest();
    if (!progress.shouldKeepAlive) this.closeSocket();
    if (reply.issuedToken) this.endpoint = { ...this.endpoint, sessionToken: reply.issuedToken };
    handlers?.onSuccess({
      sampleRate: reply.sampleRate,
      sessionToken: this.endpoint.sessionToken,
      roundTripMs: this.services.scheduler.getTimeMs() - this.sendTimeMs,
    });
  }

  private failRequest(error: StatusError): void {
    const handlers = this.request?.handlers;
    this.close();
    handlers?.onFailure?.(error);
  }

  private clearRequest(): void {
    this.request?.cancelTimeout();
    this.request = null;
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = null;
  }
}
