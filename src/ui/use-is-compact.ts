import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the screen is so short that illustrations and spacing should shrink. */
export function useIsCompact(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
