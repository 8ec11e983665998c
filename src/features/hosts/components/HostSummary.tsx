import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress } from '@/services/socket-address';
import { sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { IconTile } from '@/ui/IconTile';

import { getCustomName } from '../host-name';
import type { Host } from '../hosts-slice';

export interface HostSummaryProps {
  host: Host;
  statusText: string;
  isConnected: boolean;
}

export function HostSummary({ host, statusText, isConnected }: HostSummaryProps): ReactElement {
  // The default name is the address, so the status takes the second line instead of a repetition.
  const hasCustomName = getCustomName(host) !== '';
  const status = (
    <AppText
      variant="caption"
      color={isConnected ? 'primary' : 'onSurfaceVariant'}
      isFontScaleLimited
    >
      {statusText}
    </AppText>
  );
  return (
    <View style={styles.summary}>
      <IconTile icon="desktop-outline" size={sizes.touchTarget} isAccented={isConnected} />
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {host.name}
          </AppText>
          {hasCustomName && status}
        </View>
        {hasCustomName ? (
          <AppText variant="monoCaption" color="onSurfaceMuted" isFontScaleLimited>
            {formatAddress(host)}
          </AppText>
        ) : (
          status
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  nameLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
});
