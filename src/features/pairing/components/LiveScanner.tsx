import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FAILURE_TEXTS } from '@/features/player/failure-texts';
import { useServices } from '@/services/use-services';
import { colors, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { StackHeader } from '@/ui/headers';
import { PillButton } from '@/ui/PillButton';
import { Toast } from '@/ui/Toast';

import type { PairingCodeError } from '../pairing-code';
import { useCodeScanner } from '../use-code-scanner';
import { ScanFrame } from './ScanFrame';

const ERROR_MESSAGES: Record<PairingCodeError, string> = {
  invalid_code: 'Not a pairing code',
  bad_version: FAILURE_TEXTS.bad_version.message,
};

const FRAME_HEIGHT_RATIO = 0.33;
/** The scrim is a border around the frame, wide enough to reach every edge of a phone's screen. */
const SCRIM_WIDTH = 600;
const TOAST_AREA_HEIGHT = 52;

export function LiveScanner({ onCameraError }: { onCameraError(): void }): ReactElement {
  const { camera } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const frameSize = Math.round(useSafeAreaFrame().height * FRAME_HEIGHT_RATIO);
  const { lastError, isErrorVisible, hideError, handleScan } = useCodeScanner();

  return (
    <View style={styles.screen}>
      {/* A mounted viewfinder keeps the camera on behind another screen. */}
      {isFocused && <camera.Viewfinder onScan={handleScan} onError={onCameraError} />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <StackHeader title="Scan QR" />
      </View>
      <View style={styles.content}>
        <View>
          <View style={styles.scrim} />
          <ScanFrame size={frameSize} color={isErrorVisible ? 'warning' : 'primary'} />
        </View>
        <View style={styles.instructions}>
          <AppText role="heading" variant="heading" isCentered isFontScaleLimited>
            Point at the plugin window
          </AppText>
          <AppText variant="caption" isCentered isFontScaleLimited>
            It pairs as soon as the code is in the frame.
          </AppText>
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <View style={styles.toastArea}>
          <Toast
            message={ERROR_MESSAGES[lastError]}
            isVisible={isErrorVisible}
            onDismiss={hideError}
          />
        </View>
        <PillButton
          label="Enter manually"
          variant="secondary"
          icon="keypad-outline"
          onPress={() => navigation.navigate('ManualEntry')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  header: { zIndex: 1 },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    // Without clipping, iOS draws this border into a bitmap of its full size.
    overflow: 'hidden',
    borderWidth: SCRIM_WIDTH,
    borderRadius: SCRIM_WIDTH + radii.panel,
    borderColor: colors.scrim,
  },
  instructions: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl },
  toastArea: { minHeight: TOAST_AREA_HEIGHT, justifyContent: 'flex-end' },
});
