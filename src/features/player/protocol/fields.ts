/** The fields that the pairing code and the status reply share. */
import { z } from 'zod';

export const PROTOCOL_VERSION = 1;

/** Printable ASCII without spaces, so that a token cannot inject an HTTP header. */
export const tokenSchema = z.string().regex(/^[\x21-\x7e]{1,256}$/);

const otherVersionSchema = z.object({
  v: z.number().refine((version) => version !== PROTOCOL_VERSION),
});

/** Returns whether the pairing code or status reply `json` has a numeric `v` of another version. */
export function hasOtherVersion(json: unknown): boolean {
  return otherVersionSchema.safeParse(json).success;
}
