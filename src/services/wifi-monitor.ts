import type { Unsubscribe } from '@/utils/emitter';

export interface WifiMonitor {
  /** Queries the system, never a cache. */
  checkIsOnWifi(): Promise<boolean>;
  /** Calls `listener` when the phone joins or leaves Wi-Fi. */
  subscribe(listener: (isOnWifi: boolean) => void): Unsubscribe;
}
