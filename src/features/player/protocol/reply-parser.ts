import { Buffer } from 'buffer';

import { HTTPParser } from 'http-parser-js';

import type { RequestError } from './http-request';

const MAX_REPLY_BYTE_COUNT = 16 * 1024;
/** Returned from `kOnHeadersComplete`, it makes `execute` stop at the end of the head. */
const STOP_AFTER_HEAD = 2;

export type ReplyProgress =
  | { state: 'incomplete' }
  | { state: 'failed'; error: RequestError }
  | { state: 'complete'; bodyText: string; shouldKeepAlive: boolean; unparsedBytes: Uint8Array };

/** Incrementally parses one HTTP reply, or only its head. Any status but 200 is a failure. */
export class ReplyParser {
  private readonly parser = new HTTPParser(HTTPParser.RESPONSE);
  private readonly bodyChunks: Buffer[] = [];
  private byteCount = 0;
  private statusError: RequestError | null = null;
  private shouldKeepAlive = false;
  private isComplete = false;

  constructor(scope: 'head' | 'head_and_body') {
    this.parser[HTTPParser.kOnHeadersComplete] = ({ statusCode, shouldKeepAlive }) => {
      if (statusCode === 401 || statusCode === 403) this.statusError = 'refused';
      else if (statusCode !== 200) this.statusError = 'unreachable';
      this.shouldKeepAlive = shouldKeepAlive;
      return scope === 'head' ? STOP_AFTER_HEAD : undefined;
    };
    this.parser[HTTPParser.kOnBody] = (chunk) => this.bodyChunks.push(chunk);
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      this.isComplete = true;
    };
  }

  parseChunk(chunk: Uint8Array): ReplyProgress {
    const allowedBytes = chunk.subarray(0, MAX_REPLY_BYTE_COUNT - this.byteCount);
    this.byteCount += allowedBytes.length;
    // The parser needs a Buffer, and returns its errors instead of throwing them.
    const parsedByteCount = this.parser.execute(Buffer.from(allowedBytes));

    if (this.statusError) return { state: 'failed', error: this.statusError };
    const isOverLimit = !this.isComplete && this.byteCount === MAX_REPLY_BYTE_COUNT;
    if (typeof parsedByteCount !== 'number' || isOverLimit) {
      return { state: 'failed', error: 'unreachable' };
    }
    return this.getProgress(chunk.subarray(parsedByteCount));
  }

  /** Completes a reply whose body is delimited by the end of the connection. */
  parseEndOfInput(): ReplyProgress {
    this.parser.finish();
    return this.getProgress(new Uint8Array());
  }

  private getProgress(unparsedBytes: Uint8Array): ReplyProgress {
    if (!this.isComplete) return { state: 'incomplete' };
    const bodyText = Buffer.concat(this.bodyChunks).toString();
    return { state: 'complete', bodyText, shouldKeepAlive: this.shouldKeepAlive, unparsedBytes };
  }
}
