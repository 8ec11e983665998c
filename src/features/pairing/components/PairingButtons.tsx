import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ButtonRow } from '@/ui/ButtonRow';

export function PairingButtons(): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Scan QR',
          icon: 'qr-code-outline',
          onPress: () => navigation.navigate('Scanner'),
        },
        {
          label: 'Enter manually',
          variant: 'secondary',
          onPress: () => navigation.navigate('ManualEntry'),
        },
      ]}
    />
  );
}
