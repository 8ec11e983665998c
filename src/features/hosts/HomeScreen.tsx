import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairingButtons } from '@/features/pairing/components/PairingButtons';
import { PluginIllustration } from '@/features/pairing/components/PluginIllustration';
import { useAppSelector } from '@/store/hooks';
import { radii, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { CenteredMessage } from '@/ui/CenteredMessage';
import { Glow } from '@/ui/Glow';
import { BrandHeader } from '@/ui/headers';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { useIsCompact } from '@/ui/use-is-compact';

import { HostList } from './components/HostList';
import { WifiBanner } from './components/WifiBanner';

const PAIRING_INSTRUCTION = 'Open the plugin window and scan its code.';

function NoHostsMessage(): ReactElement {
  return (
    <View style={styles.noHosts}>
      <PluginIllustration />
      <CenteredMessage title="No computers yet." body={PAIRING_INSTRUCTION} />
      <PairingButtons />
    </View>
  );
}

/** A short screen gets only the buttons, which leaves room for the list. */
function PairingCard(): ReactElement {
  const isCompact = useIsCompact();
  if (isCompact) return <PairingButtons />;
  return (
    <Card isPadded style={styles.pairingCard}>
      <View style={styles.pairingText}>
        <AppText role="heading" variant="title">
          Pair a computer
        </AppText>
        <AppText variant="body" color="onSurfaceVariant">
          {PAIRING_INSTRUCTION}
        </AppText>
      </View>
      <PairingButtons />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const hosts = useAppSelector((state) => state.hosts);
  return (
    <ScreenLayout backdrop={<Glow />} header={<BrandHeader />}>
      <WifiBanner />
      {hosts.length === 0 ? (
        <NoHostsMessage />
      ) : (
        <>
          <PairingCard />
          <HostList hosts={hosts} />
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  noHosts: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  pairingCard: { gap: spacing.lg, borderRadius: radii.panel },
  pairingText: { gap: spacing.xxs },
});
