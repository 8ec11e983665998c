import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';

import { colors, radii, shadows, sizes, spacing } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';

/** Aligns the menu with the host's name. At the touch point it could overflow a narrow screen. */
const ANCHOR_X = 92;

interface HostMenuProps {
  /** The window coordinate of the touch. */
  anchorY: number;
  onRename(): void;
  onForget(): void;
  onDismiss(): void;
}

export function HostMenu({ anchorY, onRename, onForget, onDismiss }: HostMenuProps): ReactElement {
  // Paper's own handler does not consume Android's back press, which would then leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Menu
      visible
      anchor={{ x: ANCHOR_X, y: anchorY + spacing.xxl }}
      contentStyle={styles.menu}
      onDismiss={onDismiss}
    >
      <Menu.Item
        title="Rename"
        leadingIcon="create-outline"
        onPress={() => {
          onDismiss();
          onRename();
        }}
      />
      <Menu.Item
        title="Forget"
        leadingIcon={({ size }) => <Icon name="trash-outline" color="error" size={size} />}
        titleStyle={styles.destructiveTitle}
        onPress={onForget}
      />
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {
    minWidth: 176,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.outlineStrong,
    boxShadow: shadows.floating,
  },
  destructiveTitle: { color: colors.error },
});
