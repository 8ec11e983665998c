import { convertMsToFrames, createSilence } from '@/features/player/engine/frames';
import { BLOCK_MS, OutputQueue } from '@/features/player/engine/output-queue';
import {
  type AudioSink,
  CHANNEL_COUNT,
  type SampleRate,
  type StereoFrames,
} from '@/services/audio-sink';

import { audioEvents, lockScreenTitle } from './simulated-device';

/** Browsers have no queue source, so each block is scheduled as a source node of its own. */
function createQueue(context: AudioContext): OutputQueue {
  const { sampleRate } = context;
  const fadeNode = context.createGain();
  const muteNode = context.createGain();
  fadeNode.connect(muteNode).connect(context.destination);
  const stagingBlock = createSilence(convertMsToFrames(BLOCK_MS, sampleRate));

  return new OutputQueue({
    context,
    stagingBlock,
    fadeGain: fadeNode.gain,
    muteGain: muteNode.gain,
    enqueueStagingBlock(startFrame) {
      const buffer = context.createBuffer(CHANNEL_COUNT, stagingBlock.left.length, sampleRate);
      buffer.getChannelData(0).set(stagingBlock.left);
      buffer.getChannelData(1).set(stagingBlock.right);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(fadeNode);
      source.start(startFrame / sampleRate);
    },
  });
}

export class WebAudioSink implements AudioSink {
  readonly subscribe = audioEvents.subscribe;
  private output: { context: AudioContext; queue: OutputQueue } | null = null;
  private isMuted = false;

  async start(title: string): Promise<boolean> {
    lockScreenTitle.setValue(title);
    return true;
  }

  setTitle(title: string): void {
    if (lockScreenTitle.getValue() !== null) lockScreenTitle.setValue(title);
  }

  async setSampleRate(sampleRate: SampleRate): Promise<void> {
    if (this.output?.context.sampleRate === sampleRate) return;
    void this.output?.context.close();
    const context = new AudioContext({ sampleRate });
    this.output = { context, queue: createQueue(context) };
    this.mute(this.isMuted);
    // `resume` rejects if `stop` closes the context first.
    await context.resume().catch(() => {});
  }

  write(frames: StereoFrames): void {
    this.output?.queue.write(frames);
  }

  getDepthFrameCount(): number {
    return this.output?.queue.getDepthFrameCount() ?? 0;
  }

  mute(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.output?.queue.setMuted(isMuted);
  }

  stop(): void {
    void this.output?.context.close();
    this.output = null;
    lockScreenTitle.setValue(null);
  }
}
