import {
  type AudioBufferQueueSourceNode,
  type AudioBufferSourceNode,
  AudioContext,
  type GainNode,
} from 'react-native-audio-api';

import { convertMsToFrames } from '@/features/player/engine/frames';
import { BLOCK_MS, OutputQueue } from '@/features/player/engine/output-queue';
import { CHANNEL_COUNT, type SampleRate } from '@/services/audio-sink';

const TICK_INTERVAL_MS = 100;

interface AudioOutputOptions {
  sampleRate: SampleRate;
  isMuted: boolean;
  /** Called every `TICK_INTERVAL_MS` of the audio clock, also with an empty queue. */
  onTick(): void;
}

/**
 * One audio context and its graph: queue source → fade gain → mute gain → destination. The library
 * does not resample queued buffers, so an output has a fixed sample rate.
 *
 * Never set `playbackRate` or `detune` on the source: its interpolation loses up to 5 dB of treble.
 */
export class AudioOutput {
  readonly sampleRate: SampleRate;
  readonly queue: OutputQueue;
  private readonly context: AudioContext;
  // Every node is a field, because garbage collection releases a node and its handlers.
  private readonly queueSource: AudioBufferQueueSourceNode;
  private readonly fadeNode: GainNode;
  private readonly muteNode: GainNode;
  private readonly tickSource: AudioBufferSourceNode;
  private state: 'created' | 'started' | 'closed' = 'created';

  constructor({ sampleRate, isMuted, onTick }: AudioOutputOptions) {
    const context = new AudioContext({ sampleRate });
    this.context = context;
    this.sampleRate = sampleRate;

    this.queueSource = context.createBufferQueueSource();
    this.fadeNode = context.createGain();
    this.muteNode = context.createGain();
    this.muteNode.gain.value = isMuted ? 0 : 1;
    this.queueSource.connect(this.fadeNode);
    this.fadeNode.connect(this.muteNode);
    this.muteNode.connect(context.destination);

    const tickFrameCount = convertMsToFrames(TICK_INTERVAL_MS, sampleRate);
    this.tickSource = context.createBufferSource();
    this.tickSource.buffer = context.createBuffer(1, tickFrameCount, sampleRate);
    this.tickSource.loop = true;
    this.tickSource.onLoopEnded = onTick;
    this.tickSource.connect(context.destination);

    // `enqueueBuffer` copies, so one buffer is reused. It is filled through `getChannelData`,
    // because `copyToChannel` ignores the bounds of a subarray.
    const blockFrameCount = convertMsToFrames(BLOCK_MS, sampleRate);
    const buffer = context.createBuffer(CHANNEL_COUNT, blockFrameCount, sampleRate);
    this.queue = new OutputQueue({
      context,
      stagingBlock: { left: buffer.getChannelData(0), right: buffer.getChannelData(1) },
      enqueueStagingBlock: () => this.queueSource.enqueueBuffer(buffer),
      fadeGain: this.fadeNode.gain,
      muteGain: this.muteNode.gain,
    });
  }

  /** Starts rendering, or restarts it after an interruption. Rejects if the system refuses. */
  async resume(): Promise<void> {
    await this.context.resume();
    if (this.state !== 'created') return;
    this.state = 'started';
    // The queue source rejects its own default offset, so both arguments are required.
    this.queueSource.start(0, 0);
    this.tickSource.start();
  }

  getClockTimeSec(): number {
    return this.context.currentTime;
  }

  clearQueue(): void {
    this.queueSource.clearBuffers();
    this.queue.resetDepth();
  }

  /** Closes the context, because `stop()` never completes on an empty queue source. */
  async close(): Promise<void> {
    this.state = 'closed';
    this.tickSource.onLoopEnded = null;
    await this.context.close();
  }
}
