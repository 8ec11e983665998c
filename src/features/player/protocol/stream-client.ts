import type { NetworkServices } from '@/services/services';
import { InactivityTimer } from '@/utils/inactivity-timer';

import { type Endpoint, formatRequest, type RequestError } from './http-request';
import { PacketDecoder } from './packet-decoder';
import type { AudioPacket } from './packet-format';
import { ReplyParser } from './reply-parser';

/** Six missed heartbeats. */
const INACTIVITY_TIMEOUT_MS = 3000;

interface StreamHandlers {
  onPacket(packet: AudioPacket): void;
  /** Called at most once, after the socket has been closed. */
  onFailure(error: RequestError): void;
}

export interface Stream {
  /** No handler is called after `close`. */
  close(): void;
}

/** Sends `GET /stream` and delivers its packets until the stream fails or is closed. */
export function openStream(
  { scheduler, sockets }: NetworkServices,
  endpoint: Endpoint,
  handlers: StreamHandlers,
): Stream {
  let isClosed = false;
  let isHeadComplete = false;
  const headParser = new ReplyParser('head');
  const decoder = new PacketDecoder((packet) => {
    if (!isClosed) handlers.onPacket(packet);
  });

  // Only body bytes extend this timer, so it also limits the time for the whole head.
  const inactivityTimer = new InactivityTimer(scheduler, INACTIVITY_TIMEOUT_MS, () =>
    failStream('timeout'),
  );
  inactivityTimer.recordActivity();

  const socket = sockets.connect(endpoint, {
    onConnect: () => socket.write(formatRequest('/stream', endpoint)),
    onData: (bytes) => (isHeadComplete ? handleBodyBytes(bytes) : handleHeadBytes(bytes)),
    onClose: () => failStream('unreachable'),
  });

  function handleHeadBytes(bytes: Uint8Array): void {
    const progress = headParser.parseChunk(bytes);
    if (progress.state === 'failed') failStream(progress.error);
    if (progress.state === 'complete') {
      isHeadComplete = true;
      handleBodyBytes(progress.unparsedBytes);
    }
  }

  function handleBodyBytes(bytes: Uint8Array): void {
    inactivityTimer.recordActivity();
    const isWellFormed = decoder.decodeChunk(bytes);
    if (!isWellFormed) failStream('unreachable');
  }

  function failStream(error: RequestError): void {
    if (isClosed) return;
    closeStream();
    handlers.onFailure(error);
  }

  function closeStream(): void {
    isClosed = true;
    inactivityTimer.cancel();
    socket.close();
  }

  return { close: closeStream };
}
