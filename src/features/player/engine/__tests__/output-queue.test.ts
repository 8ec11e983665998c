import { SimulatedOutput } from '@dev/bench/simulated-output';

const BLOCK_FRAME_COUNT = 240;

function createFrames(frameCount, sample) {
  const samples = new Float32Array(frameCount).fill(sample);
  return { left: samples, right: samples };
}

let output;

beforeEach(() => {
  output = new SimulatedOutput(48000);
  output.queue.write(createFrames(2 * BLOCK_FRAME_COUNT, 1));
});

test('the depth is negative by the silence played after an underrun', () => {
  output.renderFrames(2 * BLOCK_FRAME_COUNT + 100);

  expect(output.queue.getDepthFrameCount()).toBe(-100);
});

test('the last 5 ms of the queue fade out', () => {
  const { left } = output.renderFrames(2 * BLOCK_FRAME_COUNT);

  expect([left[240], left[360], left[479]]).toEqual([1, expect.closeTo(0.5), expect.closeTo(0)]);
});

test('a write before the fade-out postpones it', () => {
  output.renderFrames(BLOCK_FRAME_COUNT);

  output.queue.write(createFrames(BLOCK_FRAME_COUNT, 1));

  expect(output.renderFrames(BLOCK_FRAME_COUNT)).toEqual(createFrames(BLOCK_FRAME_COUNT, 1));
});

test('a write during the fade-out lets it finish', () => {
  output.renderFrames(360);

  output.queue.write(createFrames(2 * BLOCK_FRAME_COUNT, 0));

  expect(output.renderFrames(1).left[0]).toBeCloseTo(0.5);
});

test('frames staged before an underrun are not played after it', () => {
  output.queue.write(createFrames(100, 1));
  output.renderFrames(1000);

  output.queue.write(createFrames(2 * BLOCK_FRAME_COUNT, 0));

  expect(output.renderFrames(BLOCK_FRAME_COUNT)).toEqual(createFrames(BLOCK_FRAME_COUNT, 0));
});
