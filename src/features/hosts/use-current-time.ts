import { useEffect, useState } from 'react';

import { useServices } from '@/services/use-services';

const REFRESH_INTERVAL_MS = 15_000;

/** Returns epoch milliseconds, refreshed periodically in the foreground and on returning to it. */
export function useCurrentTimeMs(): number {
  const { appState } = useServices();
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => {
    function refreshTime(): void {
      if (appState.getState() === 'active') setCurrentTimeMs(Date.now());
    }
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refreshTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return currentTimeMs;
}
