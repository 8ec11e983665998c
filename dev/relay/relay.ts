import { once } from 'node:events';
import { connect } from 'node:net';

import { type WebSocket, WebSocketServer } from 'ws';

import { CONTROL_PATH, METRO_PORT, RELAY_PORT, RELAY_URL, SOCKET_PATH } from './relay-protocol';
import { COMMANDS, isCommandName } from '../plugin/commands';
import { ADVERTISED_IP, formatPairingCode, LOOPBACK_IP } from '../plugin/pairing';
import type { StandInPlugin } from '../plugin/stand-in-plugin';

/** Any web page can open a WebSocket to loopback, so only the preview's origins are admitted. */
const ALLOWED_ORIGINS = ['localhost', LOOPBACK_IP].map((host) => `http://${host}:${METRO_PORT}`);

function relayTcpConnection(webSocket: WebSocket, plugin: StandInPlugin): void {
  const tcpSocket = connect(plugin.port, LOOPBACK_IP, () => webSocket.send(''));
  tcpSocket.on('data', (bytes) => webSocket.send(bytes));
  tcpSocket.on('error', () => webSocket.close());
  tcpSocket.on('close', () => webSocket.close());
  webSocket.on('message', (message) => tcpSocket.write(message.toString()));
  webSocket.on('close', () => tcpSocket.destroy());
}

function serveCommands(webSocket: WebSocket, plugin: StandInPlugin): void {
  function sendPairingCode(): void {
    const address = { ip: ADVERTISED_IP, port: plugin.port };
    webSocket.send(formatPairingCode(address, plugin.settings.token));
  }
  sendPairingCode();
  webSocket.on('message', async (message) => {
    const name = message.toString();
    if (isCommandName(name)) await COMMANDS[name](plugin);
    sendPairingCode();
  });
}

/** Lets the browser preview reach `plugin`. It dials only the plugin's port on loopback. */
export async function startRelay(plugin: StandInPlugin): Promise<void> {
  const server = new WebSocketServer({ host: LOOPBACK_IP, port: RELAY_PORT });
  server.on('connection', (webSocket, { url = '', headers: { origin = '' } }) => {
    const { pathname, searchParams } = new URL(url, RELAY_URL);
    const isPluginAddress =
      searchParams.get('ip') === ADVERTISED_IP && searchParams.get('port') === String(plugin.port);

    if (!ALLOWED_ORIGINS.includes(origin)) webSocket.close();
    else if (pathname === CONTROL_PATH) serveCommands(webSocket, plugin);
    else if (pathname === SOCKET_PATH && isPluginAddress) relayTcpConnection(webSocket, plugin);
    else webSocket.close();
  });
  await once(server, 'listening');
}
