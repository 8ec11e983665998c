import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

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

/** Announces state changes and keeps the screen awake, whichever screen is open. */
export function SessionEffects(): ReactElement | null {
  const shouldKeepAwake = useAppSelector(
    ({ preferences, session }) => preferences.keepAwake && session.state === 'playing',
  );
  useAnnouncement(useAppSelector(selectStateAnnouncement));
  return shouldKeepAwake ? <WakeLock /> : null;
}
