import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type ConnectionTarget, hostRenamed } from '@/features/hosts/hosts-slice';
import { CHANNEL_COUNT, DEFAULT_SAMPLE_RATE, type SampleRate } from '@/services/audio-sink';

import { type BufferMs, DEFAULT_BUFFER_MS } from './buffer-sizes';
import { type Levels, SILENT_LEVELS } from './engine/levels';
import type { RequestError } from './protocol/http-request';
import type { PluginStatus } from './protocol/status-client';

/** The delay before each reconnect attempt. */
export const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000, 8000];
export const MAX_RETRY_COUNT = BACKOFF_DELAYS_MS.length;

export type SessionState =
  'idle' | 'connecting' | 'waiting' | 'playing' | 'reconnecting' | 'failed';
export type SessionError = RequestError | 'no_wifi' | 'perm_denied';

export interface StreamSession extends Levels {
  hostId: string | null;
  /** Kept after the session ends, for Player's exit transition. */
  target: ConnectionTarget | null;
  state: SessionState;
  /** Set only in the `failed` state. */
  error: SessionError | null;
  bufferMs: BufferMs;
  sampleRate: SampleRate;
  channels: typeof CHANNEL_COUNT;
  /** `bufferMs` plus half of the last measured round trip. */
  delayMs: number;
  /** The number of the latest reconnect attempt, or 0 once the stream is stable. */
  retries: number;
  muted: boolean;
  /** Another app or a call holds the audio output. Implies the `reconnecting` state. */
  isInterrupted: boolean;
  /** Dropouts since the session started or `bufferMs` changed. */
  dropoutCount: number;
}

const initialState: StreamSession = {
  ...SILENT_LEVELS,
  hostId: null,
  target: null,
  state: 'idle',
  error: null,
  bufferMs: DEFAULT_BUFFER_MS,
  sampleRate: DEFAULT_SAMPLE_RATE,
  channels: CHANNEL_COUNT,
  delayMs: DEFAULT_BUFFER_MS,
  retries: 0,
  muted: false,
  isInterrupted: false,
  dropoutCount: 0,
};

export function isConnectedState(state: SessionState): boolean {
  return state === 'waiting' || state === 'playing';
}

export function isConnectingState(state: SessionState): boolean {
  return state === 'connecting' || state === 'reconnecting';
}

export function isActiveState(state: SessionState): boolean {
  return isConnectedState(state) || isConnectingState(state);
}

export interface SessionOptions {
  target: ConnectionTarget;
  bufferMs: BufferMs;
  muted: boolean;
}

/** The state machine. A transition that does not apply to the current state is ignored. */
const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_session, { payload }: PayloadAction<SessionOptions>): StreamSession => ({
      ...initialState,
      ...payload,
      hostId: payload.target.id,
      state: 'connecting',
      delayMs: payload.bufferMs,
    }),
    statusCheckSucceeded(session, { payload: status }: PayloadAction<PluginStatus>) {
      if (!isConnectingState(session.state) || session.isInterrupted) return;
      session.state = 'waiting';
      session.sampleRate = status.sampleRate;
      if (session.target) session.target.sessionToken = status.sessionToken;
    },
    signalDetected(session) {
      if (session.state === 'waiting') session.state = 'playing';
    },
    silenceDetected(session): StreamSession {
      if (session.state !== 'playing') return session;
      return { ...session, ...SILENT_LEVELS, state: 'waiting' };
    },
    streamStabilized(session) {
      if (isConnectedState(session.state)) session.retries = 0;
    },
    connectionFailed(session, { payload: error }: PayloadAction<SessionError>): StreamSession {
      if (!isActiveState(session.state) || session.isInterrupted) return session;
      const isPermanentError = error === 'refused' || error === 'bad_version';
      const shouldRetry =
        session.state !== 'connecting' && !isPermanentError && session.retries < MAX_RETRY_COUNT;
      return shouldRetry
        ? { ...session, ...SILENT_LEVELS, state: 'reconnecting', retries: session.retries + 1 }
        : { ...session, ...SILENT_LEVELS, state: 'failed', error };
    },
    interruptionBegan(session): StreamSession {
      if (!isActiveState(session.state)) return session;
      return { ...session, ...SILENT_LEVELS, state: 'reconnecting', isInterrupted: true };
    },
    interruptionEnded(session) {
      if (!session.isInterrupted) return;
      session.isInterrupted = false;
      // The attempt that follows immediately is the first of a new series.
      session.retries = 1;
    },
    sessionEnded: (session): StreamSession => ({
      ...session,
      ...SILENT_LEVELS,
      hostId: null,
      state: 'idle',
      error: null,
      isInterrupted: false,
    }),
    roundTripMeasured(session, { payload: roundTripMs }: PayloadAction<number>) {
      session.delayMs = session.bufferMs + Math.round(roundTripMs / 2);
    },
    levelsMeasured(session, action: PayloadAction<Levels>) {
      if (isConnectedState(session.state)) Object.assign(session, action.payload);
    },
    sampleRateChanged(session, action: PayloadAction<SampleRate>) {
      session.sampleRate = action.payload;
    },
    dropoutDetected(session) {
      session.dropoutCount += 1;
    },
    bufferChanged(session, { payload: bufferMs }: PayloadAction<BufferMs>) {
      if (bufferMs === session.bufferMs) return;
      session.delayMs += bufferMs - session.bufferMs;
      session.bufferMs = bufferMs;
      session.dropoutCount = 0;
    },
    muteChanged(session, action: PayloadAction<boolean>) {
      session.muted = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(hostRenamed, (session, { payload }) => {
      if (session.target?.id === payload.hostId) session.target.name = payload.name;
    });
  },
});

export const sessionActions = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
