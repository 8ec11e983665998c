import { z } from 'zod';

import { normalizeHostName } from '@/features/hosts/host-name';

import { formatAddress, isPrivateIpAddress } from './address';
import {
  hasOtherVersion,
  ipAddressSchema,
  parseJson,
  portSchema,
  PROTOCOL_VERSION,
  tokenSchema,
} from './schemas';

const payloadSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  host: ipAddressSchema.refine(isPrivateIpAddress),
  port: portSchema,
  name: z.string().default('').transform(normalizeHostName),
  token: tokenSchema,
});

export type PairingPayload = z.infer<typeof payloadSchema>;
export type PairingCodeError = 'invalid_code' | 'bad_version';

export function parsePairingCode(
  text: string,
): { ok: true; payload: PairingPayload } | { ok: false; error: PairingCodeError } {
  const json = parseJson(text.trim());
  if (hasOtherVersion(json)) return { ok: false, error: 'bad_version' };

  const payload = payloadSchema.safeParse(json).data;
  if (!payload) return { ok: false, error: 'invalid_code' };

  const name = payload.name || formatAddress({ ip: payload.host, port: payload.port });
  return { ok: true, payload: { ...payload, name } };
}
