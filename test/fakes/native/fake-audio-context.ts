/** The audio graph of react-native-audio-api. It renders 10 ms at a time on `phone.clock`. */
import { SimulatedGain } from '@dev/bench/simulated-gain';
import { SimulatedQueueSource } from '@dev/bench/simulated-queue-source';

import { audioSystem } from './fake-audio-system';
import { phone } from './simulated-phone';

const RENDER_INTERVAL_MS = 10;

class FakeNode {
  connect(nextNode) {
    this.nextNode = nextNode;
  }

  start() {
    if (this.isStarted) throw new Error('Cannot call start more than once');
    this.isStarted = true;
  }
}

class FakeQueueSourceNode extends FakeNode {
  queue = new SimulatedQueueSource();

  start(_when, offset = -1) {
    if (offset < 0) throw new RangeError(`offset must be non-negative: ${offset}`);
    super.start();
  }

  enqueueBuffer(buffer) {
    this.queue.enqueueBlock({ left: buffer.getChannelData(0), right: buffer.getChannelData(1) });
  }

  clearBuffers() {
    this.queue.clearBlocks();
  }
}

export class AudioContext {
  destination = new FakeNode();
  queueSource = new FakeQueueSourceNode();
  bufferSource = new FakeNode();
  currentFrame = 0;

  constructor({ sampleRate }) {
    this.sampleRate = sampleRate;
    audioSystem.openContexts.push(this);
  }

  get currentTime() {
    return this.currentFrame / this.sampleRate;
  }

  createBufferQueueSource = () => this.queueSource;
  createBufferSource = () => this.bufferSource;
  createGain = () => Object.assign(new FakeNode(), { gain: new SimulatedGain() });

  createBuffer(channelCount, length) {
    const channels = Array.from({ length: channelCount }, () => new Float32Array(length));
    return { length, getChannelData: (index) => channels[index] };
  }

  async resume() {
    if (audioSystem.isOutputBusy || !audioSystem.openContexts.includes(this)) {
      throw new Error('Failed to resume audio context.');
    }
    this.stopRendering();
    this.scheduleRender();
  }

  async close() {
    this.stopRendering();
    audioSystem.openContexts = audioSystem.openContexts.filter((context) => context !== this);
  }

  stopRendering() {
    this.cancelRender?.();
  }

  scheduleRender() {
    this.cancelRender = phone.clock.startTimer(RENDER_INTERVAL_MS, () => {
      this.scheduleRender();
      this.renderBlock();
    });
  }

  renderBlock() {
    const { bufferSource, destination, queueSource, sampleRate } = this;
    const block = queueSource.queue.pullFrames((sampleRate * RENDER_INTERVAL_MS) / 1000);
    for (let node = queueSource.nextNode; node !== destination; node = node.nextNode) {
      node.gain.applyToFrames(block, this.currentFrame, sampleRate);
    }
    if (queueSource.isStarted) audioSystem.renderedBlocks.push(block);
    this.currentFrame += block.left.length;

    const isLooping =
      bufferSource.isStarted && bufferSource.loop && bufferSource.nextNode === destination;
    if (isLooping && this.currentFrame % bufferSource.buffer.length === 0)
      bufferSource.onLoopEnded?.();
  }
}
