import { PROTOCOL_VERSION } from '@/features/player/protocol/fields';
import { CHANNEL_COUNT } from '@/services/audio-sink';
import type { SocketAddress } from '@/services/socket-address';

export const DEFAULT_PORT = 47810;
export const DEFAULT_HOST_NAME = 'Studio Mac';
/** Shown by the preview and the tests, which map it to loopback. It is never dialed. */
export const ADVERTISED_IP = '192.168.1.20';
export const LOOPBACK_IP = '127.0.0.1';

export interface PluginSettings {
  token: string;
  /** Refuses requests without a token, as a plugin does while its window is closed. */
  isTokenRequired: boolean;
  protocolVersion: number;
}

export function formatPairingCode({ ip, port }: SocketAddress, token: string): string {
  return JSON.stringify({ v: PROTOCOL_VERSION, host: ip, port, name: DEFAULT_HOST_NAME, token });
}

export function isAuthorized(settings: PluginSettings, authorization: string | undefined): boolean {
  if (authorization === undefined) return !settings.isTokenRequired;
  return authorization === `Bearer ${settings.token}`;
}

/** A request without `authorization` is issued the token. */
export function formatStatusBody(
  settings: PluginSettings,
  sampleRate: number,
  authorization: string | undefined,
): string {
  return JSON.stringify({
    v: settings.protocolVersion,
    sampleRate,
    channels: CHANNEL_COUNT,
    token: authorization === undefined ? settings.token : undefined,
  });
}
