import { toDataURL } from 'qrcode';
import { type ReactElement, useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import type { QrCamera, QrViewfinderProps } from '@/services/qr-camera';

import { useObservable } from './observable';
import { pairingCode } from './plugin-control';
import { deviceSettings } from './simulated-device';

const OTHER_CODES = { invalid: 'Table 12', 'other version': '{"v":2}' };

/** Shows the code that is in view. A tap scans it. */
function Viewfinder({ onScan, onError }: QrViewfinderProps): ReactElement {
  const validCode = useObservable(pairingCode);
  const codeType = useObservable(deviceSettings.code);
  const cameraState = useObservable(deviceSettings.camera);
  const [imageUri, setImageUri] = useState<string | null>(null);
  const code = codeType === 'valid' ? validCode : OTHER_CODES[codeType];

  useEffect(() => {
    if (code) void toDataURL(code, { margin: 2, scale: 12 }).then(setImageUri);
  }, [code]);

  useEffect(() => {
    if (cameraState === 'unavailable') onError();
  }, [cameraState, onError]);

  return (
    <View style={styles.scene}>
      {code && imageUri && (
        <Pressable
          role="button"
          aria-label="Scan this code"
          style={styles.code}
          onPress={() => onScan(code)}
        >
          <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} />
        </Pressable>
      )}
    </View>
  );
}

async function checkPermission(): Promise<boolean> {
  return deviceSettings.camera.getValue() !== 'denied';
}

export const previewCamera: QrCamera = {
  async requestPermission() {
    if (deviceSettings.camera.getValue() === 'prompting') {
      await new Promise(deviceSettings.camera.subscribe);
    }
    return checkPermission();
  },
  checkPermission,
  Viewfinder,
};

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, alignItems: 'center', backgroundColor: '#39424F' },
  code: {
    top: '42%',
    marginTop: -82,
    height: '20%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: 8,
    transform: [{ rotate: '-4deg' }],
  },
});
