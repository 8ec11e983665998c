import { z } from 'zod';

import { MAX_PORT, MIN_PORT, parseIpAddress } from './address';

export const PROTOCOL_VERSION = 1;

export const ipAddressSchema = z.string().transform(parseIpAddress).pipe(z.string());

export const portSchema = z.int().min(MIN_PORT).max(MAX_PORT);

/** Printable ASCII without spaces, so that a token cannot inject an HTTP header. */
export const tokenSchema = z.string().regex(/^[\x21-\x7e]{1,256}$/);

const otherVersionSchema = z.object({
  v: z.number().refine((version) => version !== PROTOCOL_VERSION),
});

/** Returns whether the pairing code or status reply `json` has a numeric `v` of another version. */
export function hasOtherVersion(json: unknown): boolean {
  return otherVersionSchema.safeParse(json).success;
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
