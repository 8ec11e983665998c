import type { Unsubscribe } from '@/utils/emitter';

/** On iOS the app is `inactive` while a system prompt covers it. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getState(): AppLifecycleState;
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}
