import { z } from 'zod';

import { normalizeHostName } from '@/features/hosts/host-name';
import { type Host, MAX_HOST_COUNT } from '@/features/hosts/hosts-slice';
import { ipAddressSchema, portSchema } from '@/features/pairing/address-schemas';
import { BUFFER_SIZES_MS } from '@/features/player/buffer-sizes';
import { tokenSchema } from '@/features/player/protocol/fields';
import { DEFAULT_PREFERENCES, type Preferences } from '@/features/settings/preferences-slice';
import { isSameAddress } from '@/services/socket-address';
import { parseJson } from '@/utils/parse-json';

const FORMAT_VERSION = 1;

export interface StoredData {
  hosts: Host[];
  preferences: Preferences;
}

/** The largest value that `Date` represents. */
const MAX_TIMESTAMP_MS = 8.64e15;
const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP_MS);

const hostSchema = z.object({
  id: z.string().min(1),
  name: z.string().transform(normalizeHostName).pipe(z.string().min(1)),
  ip: ipAddressSchema,
  port: portSchema,
  sessionToken: tokenSchema.nullable(),
  lastConnectedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

const preferencesSchema = z.object({
  onboardingSeen: z.boolean().catch(DEFAULT_PREFERENCES.onboardingSeen),
  defaultBufferMs: z.literal(BUFFER_SIZES_MS).catch(DEFAULT_PREFERENCES.defaultBufferMs),
  keepAwake: z.boolean().catch(DEFAULT_PREFERENCES.keepAwake),
});

const fileSchema = z
  .object({
    hosts: z.array(z.unknown()).transform(parseHosts).catch([]),
    preferences: preferencesSchema.catch(DEFAULT_PREFERENCES),
  })
  .catch({ hosts: [], preferences: DEFAULT_PREFERENCES });

/** Returns the newest valid, distinct hosts among `records`, newest first. */
function parseHosts(records: unknown[]): Host[] {
  const validHosts = records
    .flatMap((record) => hostSchema.safeParse(record).data ?? [])
    .sort((first, second) => (second.lastConnectedAt ?? 0) - (first.lastConnectedAt ?? 0));
  const hosts: Host[] = [];
  for (const host of validHosts) {
    const isDuplicate = hosts.some((other) => other.id === host.id || isSameAddress(other, host));
    if (!isDuplicate && hosts.length < MAX_HOST_COUNT) hosts.push(host);
  }
  return hosts;
}

/** Never throws: an invalid host is dropped, and an invalid preference takes its default. */
export function parseStoredData(text: string): StoredData {
  return fileSchema.parse(parseJson(text));
}

export function serializeStoredData({ hosts, preferences }: StoredData): string {
  return JSON.stringify({ version: FORMAT_VERSION, hosts, preferences });
}
