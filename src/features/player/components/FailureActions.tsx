import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '@/services/use-services';
import { ButtonRow } from '@/ui/ButtonRow';
import { PillButton, type PillButtonProps } from '@/ui/PillButton';

import type { SessionError } from '../session-slice';
import { useSessionController } from '../use-session-controller';

/** The action that is most likely to fix `error` is the primary button. */
export function FailureActions({ error }: { error: SessionError }): ReactElement {
  const controller = useSessionController();
  const navigation = useNavigation();
  const { openSystemSettings } = useServices();

  const buttons: PillButtonProps[] = [
    { label: 'Retry', icon: 'refresh', onPress: () => controller.retry() },
    { label: 'Disconnect', onPress: () => controller.disconnect() },
  ];
  if (error === 'perm_denied') {
    buttons.unshift({
      label: 'Open Settings',
      icon: 'settings-outline',
      onPress: openSystemSettings,
    });
  } else if (error === 'refused') {
    buttons.unshift({
      label: 'Scan QR',
      icon: 'qr-code-outline',
      onPress: () => navigation.navigate('Scanner'),
    });
  }

  const [primaryButton, ...otherButtons] = buttons;
  return (
    <>
      <PillButton {...primaryButton} />
      <ButtonRow buttons={otherButtons.map((button) => ({ ...button, variant: 'secondary' }))} />
    </>
  );
}
