import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { getCustomName } from '@/features/hosts/host-name';
import { formatAddress } from '@/services/socket-address';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme/tokens';
import { StackHeader } from '@/ui/headers';
import { ScreenLayout } from '@/ui/ScreenLayout';
import { useIsCompact } from '@/ui/use-is-compact';

import { BufferSection } from './components/BufferSection';
import { FailureActions } from './components/FailureActions';
import { FailureCard } from './components/FailureCard';
import { ReadoutCard } from './components/ReadoutCard';
import { SessionControls } from './components/SessionControls';
import { StateGlow } from './components/StateGlow';
import { StateRing } from './components/StateRing';
import { selectSessionState } from './selectors';

export function PlayerScreen(): ReactElement | null {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const state = useAppSelector(selectSessionState);
  const error = useAppSelector(({ session }) => session.error);
  const target = useAppSelector(({ session }) => session.target);

  // Covers both Disconnect and the lock screen's Stop.
  useEffect(() => {
    if (state === 'idle') navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  }, [navigation, state]);

  if (!target) return null;

  return (
    <ScreenLayout
      backdrop={<StateGlow state={state} />}
      header={
        <StackHeader
          title={target.name}
          subtitle={getCustomName(target) ? formatAddress(target) : undefined}
          backIcon="chevron-down"
        />
      }
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      footer={error ? <FailureActions error={error} /> : <SessionControls />}
    >
      <StateRing state={state} />
      {error ? (
        <FailureCard error={error} />
      ) : (
        <>
          <ReadoutCard />
          <BufferSection />
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 0, paddingBottom: spacing.xxl },
  compactContent: { gap: spacing.sm, paddingBottom: 0 },
});
