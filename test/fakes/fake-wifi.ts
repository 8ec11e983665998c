import type { WifiMonitor } from '@/services/wifi-monitor';

import { FakeEventSource } from './fake-event-source';

export class FakeWifi extends FakeEventSource<boolean> implements WifiMonitor {
  /** Assigning it sends no event, as on iOS in the background. */
  isOnWifi = true;

  async checkIsOnWifi(): Promise<boolean> {
    return this.isOnWifi;
  }

  setIsOnWifi(isOnWifi: boolean): void {
    this.isOnWifi = isOnWifi;
    this.emit(isOnWifi);
  }
}
