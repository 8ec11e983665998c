import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Card, CardDivider } from '@/ui/Card';
import { CenteredMessage } from '@/ui/CenteredMessage';
import { Glow } from '@/ui/Glow';
import { StackHeader } from '@/ui/headers';
import { ListRow } from '@/ui/ListRow';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Section } from '@/ui/Section';

import { APP_VERSION } from './app-version';
import { COMPATIBILITY_NOTES } from './compatibility-notes';
import { CompatibilityLink } from './components/CompatibilityLink';

export function AboutScreen(): ReactElement {
  const { unsupportedSummary, certification } = COMPATIBILITY_NOTES;
  return (
    <ScreenLayout backdrop={<Glow centerY="18%" />} header={<StackHeader title="About" />}>
      <View style={styles.identity}>
        <Card isPadded style={styles.appIcon}>
          <BrandMark size={56} />
        </Card>
        <CenteredMessage title="Foldback" body={`Version ${APP_VERSION}`} />
      </View>

      <Card isPadded>
        <AppText variant="heading">A translation check</AppText>
        <AppText variant="body" color="onSurfaceVariant">
          {
            "Hear how your mix translates to a phone speaker. It doesn't replace your studio monitors."
          }
        </AppText>
      </Card>

      <Section title="Privacy">
        <Card>
          <ListRow
            icon="person-outline"
            iconColor="primary"
            title="No account"
            description="Nothing to sign up for."
          />
          <CardDivider />
          <ListRow
            icon="eye-off-outline"
            iconColor="primary"
            title="No analytics, ads or tracking"
            description="No data is collected."
          />
          <CardDivider />
          <ListRow
            icon="lock-closed-outline"
            iconColor="primary"
            title="Stays on your network"
            description="It talks only to your computer."
          />
        </Card>
      </Section>

      <Section title="Compatibility">
        <CompatibilityLink description={`${unsupportedSummary} ${certification}`} />
      </Section>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md },
  appIcon: { borderRadius: radii.panel },
});
