import { type ConnectionTarget, hostConnected } from '@/features/hosts/hosts-slice';
import type { AudioSinkEvent } from '@/services/audio-sink';
import type { CancelTimer } from '@/services/scheduler';
import type { EngineServices } from '@/services/services';
import type { AppStore } from '@/store/store';

import type { BufferMs } from '../buffer-sizes';
import type { PluginStatus } from '../protocol/status-client';
import {
  BACKOFF_DELAYS_MS,
  isConnectedState,
  sessionActions,
  type SessionError,
  type SessionOptions,
  type StreamSession,
} from '../session-slice';
import { Connection } from './connection';

/**
 * Runs the stream session. It turns user commands and device events into actions for the state
 * machine in `session-slice`, and holds the connection, backoff timer and audio output that the
 * resulting state needs.
 */
export class SessionController {
  private connection: Connection | null = null;
  private cancelBackoff: CancelTimer | null = null;
  /** Incremented when an attempt is cancelled, so that code after an `await` can detect that. */
  private attemptId = 0;
  /** A status check of this session has succeeded. */
  private hasConnected = false;

  constructor(
    private readonly services: EngineServices,
    private readonly store: AppStore,
  ) {}

  /** Returns a function that unsubscribes and ends the session. */
  subscribeToDevice(): () => void {
    const { appState, sink, wifi } = this.services;
    const unsubscribeFunctions = [
      sink.subscribe((event) => this.handleSinkEvent(event)),
      wifi.subscribe((isOnWifi) => this.handleWifiChange(isOnWifi)),
      appState.subscribe((state) => {
        // The user may be returning from the system settings with the permission granted.
        if (state === 'active' && this.session.error === 'perm_denied') this.retry();
      }),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.disconnect();
    };
  }

  /** Ends the current session, if any, and starts one with the default buffer. */
  connect(target: ConnectionTarget): void {
    const bufferMs = this.store.getState().preferences.defaultBufferMs;
    this.startSession({ target, bufferMs, muted: false });
  }

  /** Restarts a failed session with its buffer and mute setting. */
  retry(): void {
    const { state, target, bufferMs, muted } = this.session;
    if (state === 'failed' && target) this.startSession({ target, bufferMs, muted });
  }

  disconnect(): void {
    this.releaseResources();
    this.store.dispatch(sessionActions.sessionEnded());
  }

  /** Ends an interruption by reconnecting, unless the audio output refuses to start. */
  async resume(): Promise<void> {
    const { isInterrupted, target } = this.session;
    if (!isInterrupted || !target) return;
    this.cancelAttempt();
    const { attemptId } = this;

    const isOutputRunning = await this.services.sink.start(target.name);
    if (attemptId !== this.attemptId || !isOutputRunning) return;
    this.store.dispatch(sessionActions.interruptionEnded());
    await this.startAttempt();
  }

  setMuted(isMuted: boolean): void {
    this.services.sink.mute(isMuted);
    this.store.dispatch(sessionActions.muteChanged(isMuted));
  }

  setBufferMs(bufferMs: BufferMs): void {
    this.connection?.setBufferMs(bufferMs);
    this.store.dispatch(sessionActions.bufferChanged(bufferMs));
  }

  private get session(): StreamSession {
    return this.store.getState().session;
  }

  private startSession(options: SessionOptions): void {
    this.releaseResources();
    this.hasConnected = false;
    this.services.sink.mute(options.muted);
    this.store.dispatch(sessionActions.sessionStarted(options));
    void this.startAttempt();
  }

  private async startAttempt(): Promise<void> {
    const { target } = this.session;
    if (!target) return;
    this.cancelAttempt();
    const { attemptId } = this;

    const isOnWifi = await this.services.wifi.checkIsOnWifi();
    if (attemptId !== this.attemptId) return;
    if (!isOnWifi) return this.handleFailure('no_wifi');

    const isOutputRunning = await this.services.sink.start(target.name);
    if (attemptId !== this.attemptId) return;
    if (!isOutputRunning) return this.beginInterruption();

    this.connection = new Connection(this.services, this.store, {
      endpoint: target,
      isReconnect: this.hasConnected,
      onStatus: (status) => this.handleStatus(status),
      onFailure: (error) => this.handleFailure(error),
    });
  }

  /** Only a session's first success saves the host: an automatic reconnect changes nothing. */
  private handleStatus(status: PluginStatus): void {
    this.store.dispatch(sessionActions.statusCheckSucceeded(status));
    const { target } = this.session;
    if (this.hasConnected || !target) return;
    this.hasConnected = true;
    this.store.dispatch(hostConnected(target));
  }

  private handleFailure(error: SessionError): void {
    this.cancelAttempt();
    this.store.dispatch(sessionActions.connectionFailed(error));
    if (this.session.state === 'failed') return this.releaseResources();

    const delayMs = BACKOFF_DELAYS_MS[this.session.retries - 1];
    this.cancelBackoff = this.services.scheduler.startTimer(delayMs, () => this.startAttempt());
  }

  private handleWifiChange(isOnWifi: boolean): void {
    const { state, isInterrupted } = this.session;
    if (!isOnWifi && isConnectedState(state)) this.handleFailure('no_wifi');
    if (isOnWifi && state === 'reconnecting' && !isInterrupted) void this.startAttempt();
  }

  private handleSinkEvent(event: AudioSinkEvent): void {
    switch (event) {
      case 'interruption_began':
        return this.beginInterruption();
      case 'interruption_ended':
        return void this.resume();
      case 'headphones_unplugged':
        // An unreleased mix must not move to the loudspeaker by itself.
        return this.setMuted(true);
      case 'stop_requested':
        return this.disconnect();
    }
  }

  private beginInterruption(): void {
    this.cancelAttempt();
    this.store.dispatch(sessionActions.interruptionBegan());
  }

  /** Leaves the audio output running: it drives the `Scheduler` while the phone is locked. */
  private cancelAttempt(): void {
    this.attemptId += 1;
    this.cancelBackoff?.();
    this.connection?.close();
    this.connection = null;
  }

  private releaseResources(): void {
    this.cancelAttempt();
    this.services.sink.stop();
  }
}
