import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

import { toString as renderQrCode } from 'qrcode';

import { isPrivateIpAddress } from '@/features/pairing/address';
import { formatAddress } from '@/services/socket-address';

import { COMMANDS, isCommandName } from './commands';
import { ALL_INTERFACES_IP } from './options';
import { formatPairingCode } from './pairing';
import { type PluginOptions, StandInPlugin } from './stand-in-plugin';

const COMMAND_HELP = `Commands: ${Object.keys(COMMANDS).join(', ')}`;

function findLanIp(bindAddress: string): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((entries = []) => entries.map(({ address }) => address))
    .filter((ip) => bindAddress === ALL_INTERFACES_IP || ip === bindAddress)
    .find(isPrivateIpAddress);
}

async function printPairingCode(plugin: StandInPlugin, bindAddress: string): Promise<void> {
  const lanIp = findLanIp(bindAddress);
  const address = { ip: lanIp ?? bindAddress, port: plugin.port };
  console.log(`Stand-in plugin: ${formatAddress(address)}`);
  if (lanIp) {
    const pairingCode = formatPairingCode(address, plugin.settings.token);
    console.log(await renderQrCode(pairingCode, { type: 'terminal', small: true }));
  } else {
    console.log('No QR code: the plugin listens on no private LAN address.');
  }
}

async function readCommands(plugin: StandInPlugin, bindAddress: string): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    const name = line.trim().toLowerCase();
    if (isCommandName(name)) await COMMANDS[name](plugin);
    else console.log(`Unknown command "${name}". ${COMMAND_HELP}`);
    if (name === 'new-token') await printPairingCode(plugin, bindAddress);
  }
}

/** Starts a plugin, prints its pairing code, and runs each line of standard input as a command. */
export async function startPluginInTerminal(options: PluginOptions): Promise<StandInPlugin> {
  const plugin = new StandInPlugin(options);
  await plugin.listen();
  await printPairingCode(plugin, options.bindAddress);
  console.log(COMMAND_HELP);
  void readCommands(plugin, options.bindAddress);
  return plugin;
}
