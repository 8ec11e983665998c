import { Linking } from 'react-native';

import type { Services } from '@/services/services';

import { appStateMonitor } from './app-state-monitor';
import { NativeAudioSink } from './audio-sink';
import { fileStorage } from './file-storage';
import { qrCamera } from './qr-camera';
import { createScheduler } from './scheduler';
import { createTcpSockets } from './tcp-sockets';
import { createWifiMonitor } from './wifi-monitor';

export function createNativeServices(): Services {
  const scheduler = createScheduler();
  return {
    appState: appStateMonitor,
    camera: qrCamera,
    scheduler,
    sink: new NativeAudioSink(scheduler),
    sockets: createTcpSockets(scheduler),
    storage: fileStorage,
    wifi: createWifiMonitor(appStateMonitor),
    openSystemSettings: () => void Linking.openSettings(),
  };
}
