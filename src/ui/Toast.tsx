import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './use-announcement';

interface ToastProps {
  message: string;
  /** The toast has no timeout of its own. */
  isVisible: boolean;
  hasCloseButton?: boolean;
  onDismiss(): void;
}

/** A warning, positioned by its parent. */
export function Toast({ message, isVisible, hasCloseButton, onDismiss }: ToastProps): ReactElement {
  useAnnouncement(isVisible ? message : null);
  return (
    <Snackbar
      visible={isVisible}
      duration={Infinity}
      icon="close"
      iconAccessibilityLabel="Dismiss"
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      onIconPress={hasCloseButton ? onDismiss : undefined}
      onDismiss={onDismiss}
    >
      <View style={styles.content}>
        <Icon name="alert-circle" color="warning" size={20} />
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: {
    margin: 0,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.outlineStrong,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
