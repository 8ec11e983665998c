import { View } from 'react-native';

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
};

export function CameraView(props) {
  return <View testID="camera-view" {...props} />;
}
