import { randomUUID } from 'expo-crypto';

import { getCustomName, resolveHostName } from '@/features/hosts/host-name';
import { type ConnectionTarget, findHost, type Host } from '@/features/hosts/hosts-slice';
import type { SocketAddress } from '@/services/socket-address';

import type { PairingPayload } from './pairing-code';

/** A rescan keeps the saved name, unless that is the `ip:port` default. */
export function createScannedTarget(hosts: Host[], payload: PairingPayload): ConnectionTarget {
  const address = { ip: payload.host, port: payload.port };
  const savedHost = findHost(hosts, address);
  return {
    ...address,
    id: savedHost?.id ?? randomUUID(),
    name: getCustomName(savedHost) || payload.name,
    sessionToken: payload.token,
  };
}

/** A typed address sends no token, even for a saved host, whose token may be outdated. */
export function createTypedTarget(
  hosts: Host[],
  address: SocketAddress,
  nameText: string,
): ConnectionTarget {
  const savedHost = findHost(hosts, address);
  return {
    ...address,
    id: savedHost?.id ?? randomUUID(),
    name: resolveHostName(nameText.trim() || getCustomName(savedHost), address),
    sessionToken: null,
  };
}
