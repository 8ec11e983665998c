import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { MAX_PORT, MIN_PORT, parseIpAddress, parsePort } from '@/features/pairing/address';
import { tokenSchema } from '@/features/player/protocol/fields';

import { createToneLoop } from './audio-loop';
import { DEFAULT_PORT } from './pairing';
import type { PluginOptions } from './stand-in-plugin';
import { loadWavFile } from './wav-file';

export const ALL_INTERFACES_IP = '0.0.0.0';

/** Throws an error that names the option if a value is invalid. */
export function parsePluginOptions(args: string[]): PluginOptions {
  const { values } = parseArgs({
    args,
    options: {
      'bind-address': { type: 'string', default: ALL_INTERFACES_IP },
      port: { type: 'string', default: String(DEFAULT_PORT) },
      token: { type: 'string', default: randomUUID() },
      'require-token': { type: 'boolean', default: false },
      'transport-stopped': { type: 'boolean', default: false },
      'wav-file': { type: 'string' },
    },
  });

  const bindAddress = parseIpAddress(values['bind-address']);
  if (bindAddress === null) {
    throw new Error(`--bind-address is "${values['bind-address']}"; expected an IPv4 address`);
  }
  const port = parsePort(values.port);
  if (port === null) {
    throw new Error(
      `--port is "${values.port}"; expected an integer from ${MIN_PORT} to ${MAX_PORT}`,
    );
  }
  if (!tokenSchema.safeParse(values.token).success) {
    throw new Error('--token must be 1 to 256 printable ASCII characters without spaces');
  }

  return {
    bindAddress,
    port,
    token: values.token,
    isTokenRequired: values['require-token'],
    isTransportStopped: values['transport-stopped'],
    loop: values['wav-file'] === undefined ? createToneLoop() : loadWavFile(values['wav-file']),
  };
}
