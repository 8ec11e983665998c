import type {
  SocketCloseReason,
  SocketHandlers,
  TcpSocket,
  TcpSockets,
} from '@/services/tcp-sockets';

import { RELAY_URL, SOCKET_PATH } from '../relay/relay-protocol';
import { timerScheduler } from '../timer-scheduler';
import { deviceSettings } from './simulated-device';

/** A stall that the Low and Normal buffers cannot cover, and the Safe buffer can. */
const STALL_DURATION_MS = 450;
const STALL_INTERVAL_MS = 1500;

function isLinkStalled(): boolean {
  const link = deviceSettings.link.getValue();
  if (link === 'stalling') return performance.now() % STALL_INTERVAL_MS < STALL_DURATION_MS;
  return link === 'unresponsive';
}

function createFailingSocket(handlers: SocketHandlers, reason: SocketCloseReason): TcpSocket {
  return { write() {}, close: timerScheduler.startTimer(0, () => handlers.onClose(reason)) };
}

/** Carries each TCP connection over a WebSocket to the relay. */
export const relaySockets: TcpSockets = {
  connect({ ip, port }, handlers) {
    if (deviceSettings.localNetwork.getValue() === 'denied') {
      return createFailingSocket(handlers, 'no_route');
    }

    const webSocket = new WebSocket(`${RELAY_URL}${SOCKET_PATH}?ip=${ip}&port=${port}`);
    const pendingChunks: Uint8Array[] = [];
    const isOpen = (): boolean => webSocket.readyState === WebSocket.OPEN;
    webSocket.binaryType = 'arraybuffer';
    webSocket.onclose = () => handlers.onClose('ended');
    webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data === 'string') return handlers.onConnect();
      pendingChunks.push(new Uint8Array(data));
      if (isLinkStalled()) return;
      for (const chunk of pendingChunks.splice(0)) {
        if (isOpen()) handlers.onData(chunk);
      }
    };

    return {
      write(text) {
        if (isOpen()) webSocket.send(text);
      },
      close() {
        webSocket.onclose = null;
        webSocket.onmessage = null;
        webSocket.close();
      },
    };
  },
};
