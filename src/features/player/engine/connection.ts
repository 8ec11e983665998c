import type { CancelTimer } from '@/services/scheduler';
import type { EngineServices } from '@/services/services';
import type { AppStore } from '@/store/store';

import type { Endpoint } from '../protocol/http-request';
import { type PluginStatus, StatusClient } from '../protocol/status-client';
import { openStream, type Stream } from '../protocol/stream-client';
import { sessionActions, type SessionError } from '../session-slice';
import { Playback } from './playback';
import { startStatusCheck } from './status-check';

const PING_INTERVAL_MS = 2000;
/** `retries` resets only after this long, so that a stream that keeps closing ends in `failed`. */
const STABLE_STREAM_MS = 5000;

interface ConnectionOptions {
  endpoint: Endpoint;
  isReconnect: boolean;
  onStatus(status: PluginStatus): void;
  /** The handler closes the connection. */
  onFailure(error: SessionError): void;
}

/** One connection attempt: the status check, then the stream and the ping. It is never reused. */
export class Connection {
  private readonly statusClient: StatusClient;
  private readonly cancelStatusCheck: () => void;
  private stream: Stream | null = null;
  private playback: Playback | null = null;
  private cancelPing: CancelTimer | null = null;
  private cancelStabilityTimer: CancelTimer | null = null;
  private isClosed = false;

  constructor(
    private readonly services: EngineServices,
    private readonly store: AppStore,
    private readonly options: ConnectionOptions,
  ) {
    this.statusClient = new StatusClient(services, options.endpoint);
    this.cancelStatusCheck = startStatusCheck(services, this.statusClient, {
      hasPermission: options.isReconnect,
      onSuccess: (status) => void this.handleStatus(status),
      onFailure: options.onFailure,
    });
  }

  setBufferMs(bufferMs: number): void {
    this.playback?.setBufferMs(bufferMs);
  }

  /** Releases every socket and timer. Nothing is dispatched and no handler is called afterwards. */
  close(): void {
    this.isClosed = true;
    this.cancelStatusCheck();
    this.cancelPing?.();
    this.cancelStabilityTimer?.();
    this.statusClient.close();
    this.stream?.close();
    this.playback?.close();
  }

  private async handleStatus(status: PluginStatus): Promise<void> {
    this.reportRoundTrip(status);
    this.options.onStatus(status);
    // Audio that arrived before the output runs would stay in the queue as extra delay.
    await this.services.sink.setSampleRate(status.sampleRate);
    if (this.isClosed) return;
    this.startStream(status);
    this.schedulePing();
  }

  private startStream({ sampleRate, sessionToken }: PluginStatus): void {
    const playback = new Playback(this.services, this.store, sampleRate, this.options.isReconnect);
    this.playback = playback;
    this.stream = openStream(
      this.services,
      { ...this.options.endpoint, sessionToken },
      { onPacket: (packet) => playback.playPacket(packet), onFailure: this.options.onFailure },
    );
    this.cancelStabilityTimer = this.services.scheduler.startTimer(STABLE_STREAM_MS, () =>
      this.store.dispatch(sessionActions.streamStabilized()),
    );
  }

  /** A failed ping is ignored: only the stream decides whether the connection is lost. */
  private schedulePing(): void {
    this.cancelPing = this.services.scheduler.startTimer(PING_INTERVAL_MS, () => {
      this.statusClient.requestStatus({ onSuccess: (status) => this.reportRoundTrip(status) });
      this.schedulePing();
    });
  }

  private reportRoundTrip({ roundTripMs }: PluginStatus): void {
    this.store.dispatch(sessionActions.roundTripMeasured(roundTripMs));
  }
}
