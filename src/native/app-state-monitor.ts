import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycleState, AppStateMonitor } from '@/services/app-state-monitor';

/** React Native can report `unknown` during launch. */
function convertStatus(status: AppStateStatus): AppLifecycleState {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const appStateMonitor: AppStateMonitor = {
  getState: () => convertStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};
