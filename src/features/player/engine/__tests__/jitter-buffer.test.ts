import { SimulatedOutput } from '@dev/bench/simulated-output';
import { encodeConstantPacket } from '@test/support/packets';

import { PacketDecoder } from '../../protocol/packet-decoder';
import { JitterBuffer } from '../jitter-buffer';

const FRAMES_PER_MS = 48;

function createPlayer({ shouldFadeIn = false } = {}) {
  const output = new SimulatedOutput(48000);
  const onDropout = jest.fn();
  const jitterBuffer = new JitterBuffer({
    sink: output.queue,
    sampleRate: 48000,
    targetDepthMs: 150,
    shouldFadeIn,
    onDropout,
  });
  const decoder = new PacketDecoder((packet) => jitterBuffer.writePacket(packet));
  const receivePacket = (options?) => decoder.decodeChunk(encodeConstantPacket(options));
  const renderMs = (durationMs) => output.renderFrames(durationMs * FRAMES_PER_MS).left;

  function streamMs(durationMs, packetOptions?) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += 10) {
      receivePacket(packetOptions);
      renderMs(10);
    }
  }

  const getDepthMs = () => output.queue.getDepthFrameCount() / FRAMES_PER_MS;
  return { onDropout, receivePacket, renderMs, streamMs, getDepthMs };
}

test('the first sample plays at full level after the target depth', () => {
  const player = createPlayer();

  player.receivePacket({ sample: 0.5 });

  expect(player.renderMs(160).indexOf(0.5)).toBe(150 * FRAMES_PER_MS);
});

test('a resumed stream reaches full level 5 ms after the target depth', () => {
  const player = createPlayer({ shouldFadeIn: true });

  player.receivePacket({ sample: 0.5, frameCount: 960 });

  expect(player.renderMs(170).indexOf(0.5)).toBe(155 * FRAMES_PER_MS);
});

describe('after the sender paused', () => {
  let player;

  beforeEach(() => {
    player = createPlayer();
    player.streamMs(500);
    player.renderMs(1000);
    player.receivePacket({ sample: 0.25, isDiscontinuity: true });
  });

  test('the first sample plays at full level after the target depth', () => {
    expect(player.renderMs(160).indexOf(0.25)).toBe(150 * FRAMES_PER_MS);
  });

  test('no dropout is counted', () => {
    expect(player.onDropout).not.toHaveBeenCalled();
  });
});

test('an underrun during digital silence is not a dropout', () => {
  const player = createPlayer();
  player.streamMs(500, { sample: 0 });

  player.renderMs(1000);
  player.receivePacket({ sample: 0 });

  expect(player.onDropout).not.toHaveBeenCalled();
});

test('playback restarts at the target depth when no backlog follows an underrun', () => {
  const player = createPlayer();
  player.streamMs(500);

  player.renderMs(1000);
  player.streamMs(110);

  expect(player.getDepthMs()).toBe(150);
});

test('a depth that stays over 100 ms below the target is padded', () => {
  const player = createPlayer();
  player.streamMs(500);

  player.renderMs(120);
  player.streamMs(10_000);

  expect(player.getDepthMs()).toBe(150);
});

test('a depth error under 20 ms is not corrected', () => {
  const player = createPlayer();
  player.streamMs(500);

  player.renderMs(15);
  player.streamMs(15_000);

  expect(player.getDepthMs()).toBe(135);
});

test.each([
  ['excess', (player) => player.receivePacket({ frameCount: 50 * FRAMES_PER_MS })],
  ['deficit', (player) => player.renderMs(50)],
])(
  'a depth %s of 50 ms is removed during silence, faster than splicing could',
  (_description, createError) => {
    const player = createPlayer();
    player.streamMs(500);

    createError(player);
    player.streamMs(16_000, { sample: 0 });

    expect(player.getDepthMs()).toBe(150);
  },
);

test.each([
  [NaN, 0],
  [Infinity, 1],
  [-Infinity, -1],
  [1.5, 1],
  [-1, -1],
])('a sample of %d plays as %d', (sample, expectedSample) => {
  const player = createPlayer();

  player.receivePacket({ sample });

  expect(player.renderMs(160)[150 * FRAMES_PER_MS]).toBe(expectedSample);
});
