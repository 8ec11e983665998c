import type { AppLifecycleState, AppStateMonitor } from '@/services/app-state-monitor';

import { FakeEventSource } from './fake-event-source';

export class FakeAppState extends FakeEventSource<AppLifecycleState> implements AppStateMonitor {
  private state: AppLifecycleState = 'active';

  getState(): AppLifecycleState {
    return this.state;
  }

  setState(state: AppLifecycleState): void {
    this.state = state;
    this.emit(state);
  }
}
