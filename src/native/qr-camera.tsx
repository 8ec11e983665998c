import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrCamera, QrViewfinderProps } from '@/services/qr-camera';

function Viewfinder({ onScan, onError }: QrViewfinderProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display text, and `raw` is the content of the code.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const qrCamera: QrCamera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
