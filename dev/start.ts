/** `npm run dev`: the stand-in plugin, the preview's relay and Metro. Takes the plugin's options. */
import { spawn } from 'node:child_process';

import { parsePluginOptions } from './plugin/options';
import { LOOPBACK_IP } from './plugin/pairing';
import { startPluginInTerminal } from './plugin/terminal';
import { startRelay } from './relay/relay';
import { METRO_PORT, PREVIEW_URL } from './relay/relay-protocol';
import { runScript } from './run-script';

/** This process exits when Metro does. */
function startMetro(hostType: 'lan' | 'localhost'): void {
  const args = ['start', '--dev-client', '--port', String(METRO_PORT), '--host', hostType];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // Standard input carries the plugin's commands.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_FOLDER: 'dev/preview/public',
    },
  });
  metro.on('exit', (exitCode) => process.exit(exitCode));
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => metro.kill());
}

void runScript(async (args) => {
  const options = parsePluginOptions(args);
  await startRelay(await startPluginInTerminal(options));
  console.log(`Preview: ${PREVIEW_URL}`);
  startMetro(options.bindAddress === LOOPBACK_IP ? 'localhost' : 'lan');
});
