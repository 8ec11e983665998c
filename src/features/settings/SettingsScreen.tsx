import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { APP_VERSION } from '@/features/help/app-version';
import { AppText } from '@/ui/AppText';
import { Card, CardDivider } from '@/ui/Card';
import { LargeTitleHeader } from '@/ui/headers';
import { NavigationRow } from '@/ui/ListRow';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { Section } from '@/ui/Section';

import { ClearHostsCard } from './components/ClearHostsCard';
import { PlaybackSettingsCard } from './components/PlaybackSettingsCard';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<LargeTitleHeader title="Settings" />}>
      <Section title="Playback">
        <PlaybackSettingsCard />
      </Section>
      <Section title="Help">
        <Card>
          <NavigationRow
            icon="map-outline"
            title="Setup guide"
            onPress={() => navigation.navigate('SetupGuide')}
          />
          <CardDivider />
          <NavigationRow
            icon="extension-puzzle-outline"
            title="Compatibility"
            onPress={() => navigation.navigate('Compatibility')}
          />
          <CardDivider />
          <NavigationRow
            icon="information-circle-outline"
            title="About"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </Section>
      <Section title="Saved on this phone">
        <ClearHostsCard />
      </Section>
      <AppText variant="caption" color="onSurfaceMuted" isCentered>
        Foldback {APP_VERSION}
      </AppText>
    </ScreenLayout>
  );
}
