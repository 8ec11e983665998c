import type { RootState } from '@/store/store';

import { BUFFER_SIZES_MS, type BufferMs } from './buffer-sizes';
import { FAILURE_TEXTS } from './failure-texts';
import { isConnectedState, MAX_RETRY_COUNT, type SessionState } from './session-slice';
import { STATE_APPEARANCES } from './state-appearances';

const INTERRUPTION_HINT = 'Paused for a call or other audio';
const REPEATED_DROPOUT_COUNT = 2;

export function selectSessionState({ session }: RootState): SessionState {
  return session.state;
}

export function selectIsConnected({ session }: RootState): boolean {
  return isConnectedState(session.state);
}

/** The line below Player's state label. */
export function selectStateHint({ session }: RootState): string | null {
  switch (session.state) {
    case 'idle':
      return null;
    case 'connecting':
      return 'Looking for the plugin';
    case 'waiting':
      return 'Press play in your DAW';
    case 'playing':
      return `${session.sampleRate / 1000} kHz · Lossless`;
    case 'reconnecting':
      return session.isInterrupted
        ? INTERRUPTION_HINT
        : `Attempt ${session.retries} of ${MAX_RETRY_COUNT}`;
    case 'failed':
      return session.retries === MAX_RETRY_COUNT ? `After ${MAX_RETRY_COUNT} attempts` : null;
  }
}

/** The state in a few words, for the session bar. */
export function selectStateSummary({ session }: RootState): string {
  if (session.error) return FAILURE_TEXTS[session.error].summary;
  return session.isInterrupted ? 'Paused' : STATE_APPEARANCES[session.state].label;
}

/** What a screen reader says when the state changes. Null before the first session. */
export function selectStateAnnouncement({ session }: RootState): string | null {
  if (!session.target) return null;
  if (session.error) return FAILURE_TEXTS[session.error].message;
  return session.isInterrupted ? INTERRUPTION_HINT : STATE_APPEARANCES[session.state].label;
}

/** The next larger buffer, if there is one and dropouts have repeated. */
export function selectSuggestedBufferMs({ session }: RootState): BufferMs | undefined {
  if (session.dropoutCount < REPEATED_DROPOUT_COUNT) return undefined;
  return BUFFER_SIZES_MS.find((bufferMs) => bufferMs > session.bufferMs);
}
