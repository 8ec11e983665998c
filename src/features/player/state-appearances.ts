import type { ColorName } from '@/theme/tokens';
import type { IconName } from '@/ui/Icon';

import type { SessionState } from './session-slice';

interface StateAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const STATE_APPEARANCES: Record<SessionState, StateAppearance> = {
  idle: { label: 'Disconnected', icon: 'power', color: 'onSurfaceMuted' },
  connecting: { label: 'Connecting', icon: 'wifi', color: 'info' },
  waiting: { label: 'Waiting for audio', icon: 'play-circle-outline', color: 'info' },
  playing: { label: 'Playing', icon: 'pulse', color: 'primary' },
  reconnecting: { label: 'Reconnecting', icon: 'sync', color: 'warning' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', color: 'error' },
};
