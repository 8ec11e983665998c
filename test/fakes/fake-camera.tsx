import { View } from 'react-native';

import type { QrCamera } from '@/services/qr-camera';

/** Tests fire `scan` and `error` events on the view with the test ID `viewfinder`. */
export class FakeCamera implements QrCamera {
  isGranted = true;

  requestPermission = async () => this.isGranted;
  checkPermission = async () => this.isGranted;
  Viewfinder = (props) => <View testID="viewfinder" {...props} />;
}
