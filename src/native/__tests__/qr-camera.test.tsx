import '@test/fakes/native/install-native-fakes';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { qrCamera } from '../qr-camera';

function renderViewfinder() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<qrCamera.Viewfinder {...handlers} />);
  return { ...handlers, cameraView: screen.getByTestId('camera-view') };
}

test.each([{ raw: 'content', data: 'display text' }, { data: 'content' }])(
  'reports the content of %j',
  (result) => {
    const { cameraView, onScan } = renderViewfinder();

    fireEvent(cameraView, 'barcodeScanned', result);

    expect(onScan).toHaveBeenCalledWith('content');
  },
);

test('reports a camera that fails to start', () => {
  const { cameraView, onError } = renderViewfinder();

  fireEvent(cameraView, 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  ['requestPermission', 'requestCameraPermissionsAsync'],
  ['checkPermission', 'getCameraPermissionsAsync'],
])('%s reports a denial from %s', async (methodName, libraryMethodName) => {
  Camera[libraryMethodName].mockResolvedValueOnce({ granted: false });

  expect(await qrCamera[methodName]()).toBe(false);
});
