import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { Card, CardDivider } from '@/ui/Card';
import { Glow } from '@/ui/Glow';
import { StackHeader } from '@/ui/headers';
import { ListRow } from '@/ui/ListRow';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Section } from '@/ui/Section';

import { COMPATIBILITY_NOTES } from './compatibility-notes';
import { RequirementTiles } from './components/RequirementTiles';

export function CompatibilityScreen(): ReactElement {
  const { requirement, certification, vst3Hosts, unsupportedSetups, network } = COMPATIBILITY_NOTES;
  return (
    <ScreenLayout backdrop={<Glow />} header={<StackHeader title="Compatibility" />}>
      <RequirementTiles />
      <AppText role="heading" variant="title" isCentered>
        {requirement}
      </AppText>

      <Section title="May work">
        <Card isPadded>
          <View style={styles.cardHeader}>
            <AppText variant="heading" style={styles.cardTitle}>
              Hosts that load VST3
            </AppText>
            <Badge icon="checkmark" label="VST3" color="primary" />
          </View>
          <AppText variant="caption" color="onSurfaceVariant">
            These and other {certification}
          </AppText>
          <View style={styles.chips}>
            {vst3Hosts.map((name) => (
              <View key={name} style={styles.chip}>
                <AppText variant="captionStrong">{name}</AppText>
              </View>
            ))}
          </View>
        </Card>
      </Section>

      <Section title="Not supported">
        <Card>
          {unsupportedSetups.map(({ name, reason }, index) => (
            <Fragment key={name}>
              {index > 0 && <CardDivider />}
              <ListRow icon="close-circle" iconColor="error" title={name} value={reason} />
            </Fragment>
          ))}
        </Card>
      </Section>

      <Card>
        <ListRow icon="speedometer-outline" title="Your network matters" description={network} />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cardTitle: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
});
