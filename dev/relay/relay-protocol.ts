import { LOOPBACK_IP } from '../plugin/pairing';

export const METRO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${METRO_PORT}/index.html`;

export const RELAY_PORT = 47800;
export const RELAY_URL = `ws://${LOOPBACK_IP}:${RELAY_PORT}`;

/** Carries a TCP connection to `?ip=…&port=…`. An empty first message means that it connected. */
export const SOCKET_PATH = '/socket';
/** Takes command names. Sends the pairing code when it opens and after each command. */
export const CONTROL_PATH = '/control';
