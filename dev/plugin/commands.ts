import { randomUUID } from 'node:crypto';

import { PROTOCOL_VERSION } from '@/features/player/protocol/fields';

import type { StandInPlugin } from './stand-in-plugin';

/** Raises the tone's −4 dBFS peak to +0.4 dBFS. */
const CLIPPING_GAIN_LINEAR = 1.66;

async function restartPlugin(plugin: StandInPlugin): Promise<void> {
  plugin.kill();
  plugin.settings.protocolVersion = PROTOCOL_VERSION;
  plugin.transport.gainLinear = 1;
  await plugin.listen();
}

/** The commands of the terminal and of the preview's panel. */
export const COMMANDS = {
  play: (plugin) => plugin.transport.play(),
  stop: (plugin) => plugin.transport.stop(),
  kill: (plugin) => plugin.kill(),
  restart: restartPlugin,
  'new-token': (plugin) => {
    plugin.settings.token = randomUUID();
    return restartPlugin(plugin);
  },
  'new-version': (plugin) => {
    plugin.settings.protocolVersion = PROTOCOL_VERSION + 1;
  },
  clip: (plugin) => {
    plugin.transport.gainLinear = CLIPPING_GAIN_LINEAR;
  },
} satisfies Record<string, (plugin: StandInPlugin) => void | Promise<void>>;

export type CommandName = keyof typeof COMMANDS;

export function isCommandName(text: string): text is CommandName {
  return Object.hasOwn(COMMANDS, text);
}
