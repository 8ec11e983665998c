import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getCustomName } from '@/features/hosts/host-name';
import { type Host, hostRenamed } from '@/features/hosts/hosts-slice';
import { formatAddress } from '@/services/socket-address';
import { useAppDispatch } from '@/store/hooks';
import { PillButton } from '@/ui/PillButton';

import { HostFormLayout } from './HostFormLayout';

export function RenameForm({ host }: { host: Host }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [nameText, setNameText] = useState(getCustomName(host));

  function saveName(): void {
    dispatch(hostRenamed(host, nameText));
    navigation.goBack();
  }

  return (
    <HostFormLayout
      title="Rename"
      instructions="Choose the name that this computer has on Home and on the lock screen."
      ipField={{ value: host.ip, readOnly: true }}
      portField={{ value: String(host.port), readOnly: true }}
      nameField={{
        value: nameText,
        placeholder: formatAddress(host),
        autoFocus: true,
        returnKeyType: 'done',
        onChangeText: setNameText,
        onSubmitEditing: saveName,
      }}
      submitButton={<PillButton label="Save" onPress={saveName} />}
    />
  );
}
