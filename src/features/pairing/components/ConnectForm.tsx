import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AppText } from '@/ui/AppText';
import { PillButton } from '@/ui/PillButton';

import {
  isIpAddressPrefix,
  isPortPrefix,
  parseIpAddress,
  parsePort,
  splitAddress,
} from '../address';
import { addressDraftEdited } from '../address-draft-slice';
import { createTypedTarget } from '../connection-target';
import { useCompletePairing } from '../use-complete-pairing';
import { HostFormLayout } from './HostFormLayout';

export function ConnectForm(): ReactElement {
  const dispatch = useAppDispatch();
  const hosts = useAppSelector((state) => state.hosts);
  const { ipText, portText, nameText } = useAppSelector((state) => state.addressDraft);
  const completePairing = useCompletePairing();
  const portInputRef = useRef<TextInput>(null);
  const [isEditingIp, setIsEditingIp] = useState(false);
  const [isEditingPort, setIsEditingPort] = useState(false);

  // While a field is being edited, it shows an error only if more typing cannot fix it.
  const ip = parseIpAddress(ipText);
  const port = parsePort(portText);
  const isIpIncomplete = ipText === '' || (isEditingIp && isIpAddressPrefix(ipText));
  const isPortIncomplete = portText === '' || (isEditingPort && isPortPrefix(portText));
  const address = ip !== null && port !== null ? { ip, port } : null;

  function handleIpChange(text: string): void {
    setIsEditingIp(true);
    const parts = splitAddress(text);
    dispatch(addressDraftEdited(parts ?? { ipText: text }));
    if (parts) portInputRef.current?.focus();
  }

  function handlePortChange(text: string): void {
    setIsEditingPort(true);
    dispatch(addressDraftEdited(splitAddress(text) ?? { portText: text }));
  }

  function submitForm(): void {
    if (address) completePairing(createTypedTarget(hosts, address, nameText));
  }

  return (
    <HostFormLayout
      title="Enter manually"
      instructions={
        <>
          Type the address shown in the plugin window, or paste it as{' '}
          <AppText variant="monoBody">ip:port</AppText>.
        </>
      }
      ipField={{
        value: ipText,
        placeholder: '0.0.0.0',
        isInvalid: ip === null && !isIpIncomplete,
        autoFocus: true,
        onChangeText: handleIpChange,
        onBlur: () => setIsEditingIp(false),
        onSubmitEditing: () => portInputRef.current?.focus(),
      }}
      portField={{
        ref: portInputRef,
        value: portText,
        placeholder: '00000',
        isInvalid: port === null && !isPortIncomplete,
        onChangeText: handlePortChange,
        onBlur: () => setIsEditingPort(false),
        onSubmitEditing: submitForm,
      }}
      nameField={{
        value: nameText,
        placeholder: 'Studio Mac',
        returnKeyType: 'go',
        onChangeText: (text) => dispatch(addressDraftEdited({ nameText: text })),
        onSubmitEditing: submitForm,
      }}
      submitButton={<PillButton label="Connect" isDisabled={!address} onPress={submitForm} />}
    />
  );
}
