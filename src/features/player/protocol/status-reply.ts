import { z } from 'zod';

import { CHANNEL_COUNT, isSampleRate, type SampleRate } from '@/services/audio-sink';
import { parseJson } from '@/utils/parse-json';

import { hasOtherVersion, PROTOCOL_VERSION, tokenSchema } from './fields';

const statusSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  sampleRate: z.number(),
  channels: z.number(),
  token: tokenSchema.nullish(),
});

export function parseStatusReply(
  bodyText: string,
):
  | { ok: true; sampleRate: SampleRate; issuedToken: string | null }
  | { ok: false; error: 'unreachable' | 'bad_version' } {
  const json = parseJson(bodyText);
  if (hasOtherVersion(json)) return { ok: false, error: 'bad_version' };

  const status = statusSchema.safeParse(json).data;
  if (!status) return { ok: false, error: 'unreachable' };
  if (!isSampleRate(status.sampleRate) || status.channels !== CHANNEL_COUNT) {
    return { ok: false, error: 'bad_version' };
  }
  return { ok: true, sampleRate: status.sampleRate, issuedToken: status.token ?? null };
}
