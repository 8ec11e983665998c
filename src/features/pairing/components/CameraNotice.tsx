import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/use-services';
import { spacing } from '@/theme/tokens';
import { CenteredMessage } from '@/ui/CenteredMessage';
import { Glow } from '@/ui/Glow';
import { StackHeader } from '@/ui/headers';
import { Icon } from '@/ui/Icon';
import { PillButton } from '@/ui/PillButton';
import { ScreenLayout } from '@/ui/ScreenLayout';

import type { CameraStatus } from '../use-camera-status';
import { ScanFrame } from './ScanFrame';

const CAMERA_PURPOSE =
  'Foldback uses the camera only to read the pairing code. Nothing is recorded.';

const NOTICES = {
  requesting: { icon: 'camera-outline', title: 'Allow camera access', body: CAMERA_PURPOSE },
  denied: { icon: 'videocam-off-outline', title: 'Camera access is off', body: CAMERA_PURPOSE },
  unavailable: {
    icon: 'warning-outline',
    title: "The camera didn't start",
    body: 'Another app may be using it. You can type the address from the plugin window instead.',
  },
} as const;

export function CameraNotice({
  status,
}: {
  status: Exclude<CameraStatus, 'granted'>;
}): ReactElement {
  const navigation = useNavigation();
  const { openSystemSettings } = useServices();
  const { icon, title, body } = NOTICES[status];
  return (
    <ScreenLayout
      backdrop={<Glow color="info" centerY="42%" />}
      header={<StackHeader title="Scan QR" />}
      contentStyle={styles.content}
      footer={
        <>
          {status === 'denied' && <PillButton label="Open Settings" onPress={openSystemSettings} />}
          <PillButton
            label="Enter manually"
            variant={status === 'unavailable' ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('ManualEntry')}
          />
        </>
      }
    >
      <ScanFrame size={152} color="outlineStrong">
        <Icon name={icon} color="onSurfaceVariant" size={52} />
      </ScanFrame>
      <CenteredMessage title={title} body={body} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
});
