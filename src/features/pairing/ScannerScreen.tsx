import type { ReactElement } from 'react';

import { CameraNotice } from './components/CameraNotice';
import { LiveScanner } from './components/LiveScanner';
import { useCameraStatus } from './use-camera-status';

export function ScannerScreen(): ReactElement {
  const { status, markUnavailable } = useCameraStatus();
  return status === 'granted' ? (
    <LiveScanner onCameraError={markUnavailable} />
  ) : (
    <CameraNotice status={status} />
  );
}
