import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatAddress } from '@/services/socket-address';
import { colors, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { ScalePressable } from '@/ui/ScalePressable';

import { HostMenu } from './HostMenu';
import { HostSummary, type HostSummaryProps } from './HostSummary';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'forget', label: 'Forget' },
];

interface HostRowProps extends HostSummaryProps {
  onOpen(): void;
  onRename(): void;
  onForget(): void;
}

/** Tap to open, swipe left to reveal Forget, long-press for the menu. */
export function HostRow({
  host,
  statusText,
  isConnected,
  onOpen,
  onRename,
  onForget,
}: HostRowProps): ReactElement {
  const [menuAnchorY, setMenuAnchorY] = useState<number | null>(null);
  // True from the start of a swipe until the row has closed again.
  const [isSwiped, setIsSwiped] = useState(false);

  function openMenu({ nativeEvent }: GestureResponderEvent): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    setMenuAnchorY(nativeEvent.pageY);
  }

  return (
    <>
      <ReanimatedSwipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={() => (
          <ScalePressable
            aria-label="Forget"
            aria-hidden={!isSwiped}
            style={styles.forgetAction}
            onPress={onForget}
          >
            <Icon name="trash-outline" color="background" size={20} />
            <AppText variant="captionStrong" color="background" isFontScaleLimited>
              Forget
            </AppText>
          </ScalePressable>
        )}
      >
        <Pressable
          role="button"
          aria-label={`${host.name}, ${formatAddress(host)}, ${statusText}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          disabled={isSwiped}
          style={({ pressed }) => [
            styles.row,
            (pressed || menuAnchorY !== null) && styles.highlightedRow,
          ]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'rename') onRename();
            if (nativeEvent.actionName === 'forget') onForget();
          }}
          onPress={onOpen}
          onLongPress={openMenu}
        >
          <HostSummary host={host} statusText={statusText} isConnected={isConnected} />
        </Pressable>
      </ReanimatedSwipeable>
      {menuAnchorY !== null && (
        <HostMenu
          anchorY={menuAnchorY}
          onRename={onRename}
          onForget={onForget}
          onDismiss={() => setMenuAnchorY(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface },
  highlightedRow: { backgroundColor: colors.surfaceRaised },
  forgetAction: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.error,
  },
});
