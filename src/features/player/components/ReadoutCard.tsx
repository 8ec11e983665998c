import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { type ColorName, colors, sizes, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { useIsCompact } from '@/ui/use-is-compact';

import { formatDbfs } from '../meter-scale';
import type { Channel } from '../ring-geometry';
import { selectIsConnected } from '../selectors';

interface ReadoutProps {
  label: string;
  value: string;
  unit: string;
  color?: ColorName;
}

function Readout({ label, value, unit, color }: ReadoutProps): ReactElement {
  const isConnected = useAppSelector(selectIsConnected);
  const isCompact = useIsCompact();
  return (
    <View
      accessible
      aria-label={`${label}: ${isConnected ? `${value} ${unit}` : 'not available'}`}
      style={styles.readout}
    >
      <AppText variant="overline" color="onSurfaceMuted" isFontScaleLimited>
        {label}
      </AppText>
      <View style={styles.valueLine}>
        <AppText
          variant={isCompact ? 'monoBody' : 'monoTitle'}
          color={isConnected ? color : 'onSurfaceMuted'}
          isFontScaleLimited
        >
          {isConnected ? value : '–'}
        </AppText>
        <AppText variant="monoMicro" color="onSurfaceMuted" isFontScaleLimited>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

function getPeakColor(peakDbfs: number): ColorName {
  if (peakDbfs > 0) return 'error';
  return peakDbfs === -Infinity ? 'onSurfaceMuted' : 'onSurface';
}

function PeakReadout({ channel }: { channel: Channel }): ReactElement {
  const peakDbfs = useAppSelector(({ session }) => session[`heldPeak${channel}`]);
  return (
    <Readout
      label={`Peak ${channel}`}
      value={formatDbfs(peakDbfs)}
      unit="dB"
      color={getPeakColor(peakDbfs)}
    />
  );
}

export function ReadoutCard(): ReactElement {
  const delayMs = useAppSelector(({ session }) => session.delayMs);
  const isCompact = useIsCompact();
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <PeakReadout channel="L" />
      <View style={styles.divider} />
      <Readout label="Delay" value={String(delayMs)} unit="ms" />
      <View style={styles.divider} />
      <PeakReadout channel="R" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  compactCard: { paddingVertical: spacing.sm },
  divider: { width: sizes.border, marginVertical: spacing.xs, backgroundColor: colors.outline },
  readout: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  valueLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
