/** The browser entry. It passes stand-ins to the same `<App>` that the phone runs. */
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import type { Services } from '@/services/services';

import { timerScheduler } from '../timer-scheduler';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { previewCamera } from './preview-camera';
import { previewStorage } from './preview-storage';
import { relaySockets } from './relay-sockets';
import { openSystemSettings, previewAppState, previewWifi } from './simulated-device';
import { WebAudioSink } from './web-audio-sink';

const services: Services = {
  appState: previewAppState,
  camera: previewCamera,
  scheduler: timerScheduler,
  sink: new WebAudioSink(),
  sockets: relaySockets,
  storage: previewStorage,
  wifi: previewWifi,
  openSystemSettings,
};

registerRootComponent(() => (
  <PhoneFrame>
    <App services={services} />
  </PhoneFrame>
));

createRoot(document.getElementById('panel')!).render(<ControlPanel />);
