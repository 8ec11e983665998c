import { useEffect, useState } from 'react';

import { useServices } from '@/services/use-services';

export type CameraStatus = 'requesting' | 'granted' | 'denied' | 'unavailable';

/** Requests the camera permission on mount, and notices a later grant in the system settings. */
export function useCameraStatus(): { status: CameraStatus; markUnavailable(): void } {
  const { appState, camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting');

  useEffect(() => {
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('unavailable'),
    );
  }, [camera]);

  useEffect(() => {
    if (status !== 'denied') return;
    return appState.subscribe(async (state) => {
      if (state === 'active' && (await camera.checkPermission())) setStatus('granted');
    });
  }, [appState, camera, status]);

  return { status, markUnavailable: () => setStatus('unavailable') };
}
