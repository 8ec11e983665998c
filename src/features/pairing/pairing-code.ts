import { z } from 'zod';

import { resolveHostName } from '@/features/hosts/host-name';
import { hasOtherVersion, PROTOCOL_VERSION, tokenSchema } from '@/features/player/protocol/fields';
import { parseJson } from '@/utils/parse-json';

import { isPrivateIpAddress } from './address';
import { ipAddressSchema, portSchema } from './address-schemas';

const payloadSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  host: ipAddressSchema.refine(isPrivateIpAddress),
  port: portSchema,
  name: z.string().default(''),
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

  const name = resolveHostName(payload.name, { ip: payload.host, port: payload.port });
  return { ok: true, payload: { ...payload, name } };
}
