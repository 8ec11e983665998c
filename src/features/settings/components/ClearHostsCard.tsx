import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { hostsCleared } from '@/features/hosts/hosts-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card } from '@/ui/Card';
import { ActionRow } from '@/ui/ListRow';

export function ClearHostsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const hostCount = useAppSelector(({ hosts }) => hosts.length);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const hasHosts = hostCount > 0;
  const color = hasHosts ? 'error' : 'onSurfaceMuted';

  function closeDialog(): void {
    setIsDialogVisible(false);
  }

  function clearHosts(): void {
    dispatch(hostsCleared());
    closeDialog();
  }

  return (
    <Card>
      <ActionRow
        icon="trash-outline"
        iconColor={color}
        title="Clear recent hosts"
        titleColor={color}
        value={hasHosts ? `${hostCount} saved` : 'None saved'}
        isDisabled={!hasHosts}
        onPress={() => setIsDialogVisible(true)}
      />
      <Portal>
        <Dialog visible={isDialogVisible} style={styles.dialog} onDismiss={closeDialog}>
          <Dialog.Title>Clear recent hosts?</Dialog.Title>
          <Dialog.Content style={styles.dialogContent}>
            <AppText variant="body" color="onSurfaceVariant">
              This phone forgets every saved computer. You can pair them again at any time.
            </AppText>
            <ButtonRow
              buttons={[
                { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
                { label: 'Clear', variant: 'destructive', onPress: clearHosts },
              ]}
            />
          </Dialog.Content>
        </Dialog>
      </Portal>
    </Card>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    borderColor: colors.outlineStrong,
  },
  dialogContent: { gap: spacing.xxl },
});
