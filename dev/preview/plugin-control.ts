import { createObservable } from './observable';
import type { CommandName } from '../plugin/commands';
import { CONTROL_PATH, RELAY_URL } from '../relay/relay-protocol';

export const pairingCode = createObservable<string | null>(null);

const controlSocket = new WebSocket(RELAY_URL + CONTROL_PATH);
controlSocket.onmessage = ({ data }: MessageEvent<string>) => pairingCode.setValue(data);

export function sendPluginCommand(name: CommandName): void {
  controlSocket.send(name);
}
