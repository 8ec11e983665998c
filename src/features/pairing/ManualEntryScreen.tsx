import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

import { ConnectForm } from './components/ConnectForm';
import { RenameForm } from './components/RenameForm';

export function ManualEntryScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'ManualEntry'>): ReactElement {
  const host = useAppSelector(({ hosts }) => hosts.find(({ id }) => id === route.params?.hostId));
  return host ? <RenameForm host={host} /> : <ConnectForm />;
}
