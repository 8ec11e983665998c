import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/services/use-services';
import { useAppSelector } from '@/store/hooks';
import { useAnnouncement } from '@/ui/use-announcement';

import { selectStateAnnouncement } from '../selectors';

/** Development builds hold the default tag. */
const KEEP_AWAKE_TAG = 'foldback-playback';

function WakeLock(): null {
  // Releasing the lock rejects on Android if the activity has already been destroyed.
  useKeepAwake(KEEP_AWAKE_TAG, { suppressDeactivateWarnings: true });
  return null;
}

/** What follows the session on every screen: announcements, the lock-screen title, keep-awake. */
export function SessionEffects(): ReactElement | null {
  const { sink } = useServices();
  const hostName = useAppSelector(({ session }) => session.target?.name);
  const shouldKeepAwake = useAppSelector(
    ({ preferences, session }) => preferences.keepAwake && session.state === 'playing',
  );
  useAnnouncement(useAppSelector(selectStateAnnouncement));
  useEffect(() => {
    if (hostName) sink.setTitle(hostName);
  }, [hostName, sink]);
  return shouldKeepAwake ? <WakeLock /> : null;
}
