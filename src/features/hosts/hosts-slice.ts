import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSameAddress, type SocketAddress } from '@/services/socket-address';

import { resolveHostName } from './host-name';

export const MAX_HOST_COUNT = 10;

/** A computer to connect to. It becomes a saved `Host` when a connection succeeds. */
export interface ConnectionTarget extends SocketAddress {
  id: string;
  name: string;
  sessionToken: string | null;
}

/** Timestamps are epoch milliseconds. */
export interface Host extends ConnectionTarget {
  lastConnectedAt: number | null;
  createdAt: number;
}

/** Ordered by `lastConnectedAt`, newest first. */
const initialState: Host[] = [];

const hostsSlice = createSlice({
  name: 'hosts',
  initialState,
  reducers: {
    hostConnected: {
      prepare: (target: ConnectionTarget) => ({ payload: { target, connectedAt: Date.now() } }),
      reducer(hosts, action: PayloadAction<{ target: ConnectionTarget; connectedAt: number }>) {
        const { target, connectedAt } = action.payload;
        const createdAt = findHost(hosts, target)?.createdAt ?? connectedAt;
        const connectedHost = { ...target, lastConnectedAt: connectedAt, createdAt };
        const otherHosts = hosts.filter((host) => !isSameAddress(host, target));
        return [connectedHost, ...otherHosts].slice(0, MAX_HOST_COUNT);
      },
    },
    hostRenamed: {
      prepare: (host: Host, nameText: string) => ({
        payload: { hostId: host.id, name: resolveHostName(nameText, host) },
      }),
      reducer(hosts, action: PayloadAction<{ hostId: string; name: string }>) {
        const host = hosts.find(({ id }) => id === action.payload.hostId);
        if (host) host.name = action.payload.name;
      },
    },
    hostForgotten: (hosts, action: PayloadAction<string>) =>
      hosts.filter(({ id }) => id !== action.payload),
    hostsCleared: () => initialState,
  },
});

export function findHost(hosts: Host[], address: SocketAddress): Host | undefined {
  return hosts.find((host) => isSameAddress(host, address));
}

export const { hostConnected, hostRenamed, hostForgotten, hostsCleared } = hostsSlice.actions;
export const hostsReducer = hostsSlice.reducer;
