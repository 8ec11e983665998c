import { useNavigation } from '@react-navigation/native';

import type { ConnectionTarget } from '@/features/hosts/hosts-slice';
import { useSessionController } from '@/features/player/use-session-controller';
import { createResetToHomeAction } from '@/navigation/routes';

/** Returns a function that connects and opens Player, with only Home left to go back to. */
export function useCompletePairing(): (target: ConnectionTarget) => void {
  const controller = useSessionController();
  const navigation = useNavigation();
  return (target) => {
    controller.connect(target);
    navigation.dispatch(createResetToHomeAction('Player'));
  };
}
