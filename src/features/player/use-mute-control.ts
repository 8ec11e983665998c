import { useAppSelector } from '@/store/hooks';
import type { IconName } from '@/ui/Icon';

import { useSessionController } from './use-session-controller';

interface MuteControl {
  isMuted: boolean;
  buttonProps: { icon: IconName; label: string; onPress(): void };
}

export function useMuteControl(): MuteControl {
  const controller = useSessionController();
  const isMuted = useAppSelector(({ session }) => session.muted);
  return {
    isMuted,
    buttonProps: {
      icon: isMuted ? 'volume-mute' : 'volume-high',
      label: isMuted ? 'Unmute' : 'Mute',
      onPress: () => controller.setMuted(!isMuted),
    },
  };
}
