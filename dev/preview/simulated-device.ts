/** The state of the simulated phone. The control panel changes it, and the stand-ins read it. */
import type { AppLifecycleState, AppStateMonitor } from '@/services/app-state-monitor';
import type { AudioSinkEvent } from '@/services/audio-sink';
import type { WifiMonitor } from '@/services/wifi-monitor';
import { createEmitter } from '@/utils/emitter';

import { createObservable, type Observable } from './observable';

export interface DeviceSetting<Value extends string = string> extends Observable<Value> {
  label: string;
  options: Value[];
}

/** The first option is the default. */
function createSetting<const Value extends string>(
  label: string,
  options: Value[],
): DeviceSetting<Value> {
  return { label, options, ...createObservable(options[0]) };
}

export const deviceSettings = {
  wifi: createSetting('Wi-Fi', ['on', 'off']),
  link: createSetting('Link', ['normal', 'stalling', 'unresponsive']),
  localNetwork: createSetting('Local network permission', ['granted', 'denied']),
  camera: createSetting('Camera', ['granted', 'denied', 'prompting', 'unavailable']),
  code: createSetting('Code in view', ['valid', 'invalid', 'other version']),
  storage: createSetting('Storage', ['available', 'full']),
};

export const audioEvents = createEmitter<AudioSinkEvent>();
export const lockScreenTitle = createObservable<string | null>(null);

const appState = createObservable<AppLifecycleState>('active');

export const previewAppState: AppStateMonitor = {
  getState: appState.getValue,
  subscribe: appState.subscribe,
};

export const previewWifi: WifiMonitor = {
  checkIsOnWifi: async () => deviceSettings.wifi.getValue() === 'on',
  subscribe: (listener) => deviceSettings.wifi.subscribe((value) => listener(value === 'on')),
};

/** Simulates a visit to the system settings that grants both permissions. */
export function openSystemSettings(): void {
  appState.setValue('background');
  deviceSettings.camera.setValue('granted');
  deviceSettings.localNetwork.setValue('granted');
  appState.setValue('active');
}
