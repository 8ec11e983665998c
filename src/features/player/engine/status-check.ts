/**
 * The status check that opens a connection, with detection of a denied local network permission.
 *
 * iOS has no API for that permission. The first connect raises its prompt, which makes the app
 * inactive, and every connect fails with an immediate `no_route` until the user allows access. A
 * computer that is switched off causes the same error, but only once.
 */
import type { CancelTimer } from '@/services/scheduler';
import type { EngineServices } from '@/services/services';

import type { PluginStatus, StatusClient, StatusError } from '../protocol/status-client';
import type { SessionError } from '../session-slice';

const RETRY_INTERVAL_MS = 500;
/** A slower `no_route` comes from the network, not from the permission check. */
const IMMEDIATE_FAILURE_MS = 500;
const DENIAL_FAILURE_COUNT = 4;

interface StatusCheckOptions {
  /** An earlier check has succeeded, so the first failure is final. */
  hasPermission: boolean;
  onSuccess(status: PluginStatus): void;
  onFailure(error: SessionError): void;
}

/** Returns a function that cancels the retries. The caller closes `client`. */
export function startStatusCheck(
  { appState, scheduler }: EngineServices,
  client: StatusClient,
  options: StatusCheckOptions,
): () => void {
  let immediateFailureCount = 0;
  let wasInactiveDuringRequest = false;
  let cancelRetry: CancelTimer | null = null;
  const unsubscribe = appState.subscribe((state) => {
    if (state === 'inactive') wasInactiveDuringRequest = true;
  });

  function sendRequest(): void {
    const startTimeMs = scheduler.getTimeMs();
    wasInactiveDuringRequest = appState.getState() === 'inactive';
    client.requestStatus({
      onSuccess: options.onSuccess,
      onFailure: (error) => handleFailure(error, scheduler.getTimeMs() - startTimeMs),
    });
  }

  function handleFailure(error: StatusError, elapsedMs: number): void {
    const isBlockedByPrompt =
      wasInactiveDuringRequest && (error === 'no_route' || error === 'timeout');
    const isPossibleDenial =
      error === 'no_route' && elapsedMs < IMMEDIATE_FAILURE_MS && appState.getState() === 'active';

    if (options.hasPermission || !(isBlockedByPrompt || isPossibleDenial)) {
      return options.onFailure(error === 'no_route' ? 'unreachable' : error);
    }

    immediateFailureCount = isBlockedByPrompt ? 0 : immediateFailureCount + 1;
    if (immediateFailureCount === DENIAL_FAILURE_COUNT) options.onFailure('perm_denied');
    else cancelRetry = scheduler.startTimer(RETRY_INTERVAL_MS, sendRequest);
  }

  sendRequest();
  return () => {
    cancelRetry?.();
    unsubscribe();
  };
}
