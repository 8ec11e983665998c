import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { type Host, hostRenamed } from '@/features/hosts/hosts-slice';
import { useAppDispatch } from '@/store/hooks';
import { PillButton } from '@/ui/PillButton';

import { formatAddress } from '../address';
import { HostFormLayout } from './HostFormLayout';

export function RenameForm({ host }: { host: Host }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const defaultName = formatAddress(host);
  const [nameText, setNameText] = useState(host.name === defaultName ? '' : host.name);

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
        placeholder: defaultName,
        autoFocus: true,
        returnKeyType: 'done',
        onChangeText: setNameText,
        onSubmitEditing: saveName,
      }}
      submitButton={<PillButton label="Save" onPress={saveName} />}
    />
  );
}
