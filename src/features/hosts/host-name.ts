import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { formatAddress, type SocketAddress } from '@/services/socket-address';

export const MAX_NAME_LENGTH = 40;

/**
 * Returns `text` as one trimmed line of at most `MAX_NAME_LENGTH` code points, truncated between
 * graphemes so that no emoji is split. The result can be empty.
 */
export function normalizeHostName(text: string): string {
  const line = text.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim();
  let name = '';
  for (const grapheme of splitGraphemes(line)) {
    if (Array.from(name + grapheme).length > MAX_NAME_LENGTH) break;
    name += grapheme;
  }
  return name.trimEnd();
}

/** Returns the normalized `text`, or the default name `ip:port` if that is empty. */
export function resolveHostName(text: string, address: SocketAddress): string {
  return normalizeHostName(text) || formatAddress(address);
}

/** Returns an empty string without a `host`, or if it has the default name. */
export function getCustomName(host: (SocketAddress & { name: string }) | undefined): string {
  return host && host.name !== formatAddress(host) ? host.name : '';
}
