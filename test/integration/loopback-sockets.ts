import { connect } from 'node:net';

import type { TcpSockets } from '@/services/tcp-sockets';
import { ADVERTISED_IP, LOOPBACK_IP } from '@dev/plugin/pairing';

/** Real TCP sockets that reach only `pluginPort`, with the advertised address mapped to loopback. */
export function createLoopbackSockets(pluginPort): TcpSockets {
  return {
    connect({ ip, port }, handlers) {
      if (ip !== ADVERTISED_IP || port !== pluginPort) {
        throw new Error(`Address is ${ip}:${port}; expected ${ADVERTISED_IP}:${pluginPort}`);
      }
      const socket = connect(pluginPort, LOOPBACK_IP, handlers.onConnect);
      const reportClose = (hadError) => handlers.onClose(hadError ? 'error' : 'ended');
      socket.on('data', handlers.onData);
      // `close` follows every `error`.
      socket.on('error', () => {});
      socket.on('close', reportClose);
      return {
        write: (text) => socket.write(text),
        close: () => socket.off('close', reportClose).destroy(),
      };
    },
  };
}
