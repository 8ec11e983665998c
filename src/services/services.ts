import type { AppStateMonitor } from './app-state-monitor';
import type { AudioSink } from './audio-sink';
import type { FileStorage } from './file-storage';
import type { QrCamera } from './qr-camera';
import type { Scheduler } from './scheduler';
import type { TcpSockets } from './tcp-sockets';
import type { WifiMonitor } from './wifi-monitor';

export interface NetworkServices {
  scheduler: Scheduler;
  sockets: TcpSockets;
}

export interface EngineServices extends NetworkServices {
  appState: AppStateMonitor;
  sink: AudioSink;
  wifi: WifiMonitor;
}

/** Every device capability that the app uses. The entry point passes them to `<App>`. */
export interface Services extends EngineServices {
  camera: QrCamera;
  storage: FileStorage;
  openSystemSettings(): void;
}
