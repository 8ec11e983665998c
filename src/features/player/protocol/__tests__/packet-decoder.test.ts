import * as fc from 'fast-check';

import { encodePacket } from '@dev/plugin/packet-encoder';
import { encodeConstantPacket } from '@test/support/packets';

import { PacketDecoder } from '../packet-decoder';
import { HEADER_OFFSETS } from '../packet-format';

function decodeChunks(...chunks) {
  const packets = [];
  const decoder = new PacketDecoder((packet) =>
    packets.push({ ...packet, left: packet.left.slice(), right: packet.right.slice() }),
  );
  const isWellFormed = chunks.every((chunk) => decoder.decodeChunk(chunk));
  return { packets, isWellFormed };
}

test('decodes the example packet of docs/protocol.md', () => {
  const hexText = '46424b31 80bb0000 0100 02 01 0000003f 0000803e 0000003f 000080be';

  const { packets } = decodeChunks(Buffer.from(hexText.replaceAll(' ', ''), 'hex'));

  expect(packets).toEqual([
    {
      sampleRate: 48000,
      isDiscontinuity: true,
      peakLeftLinear: 0.5,
      peakRightLinear: 0.25,
      left: Float32Array.of(0.5),
      right: Float32Array.of(-0.25),
    },
  ]);
});

test.each([0, 8192])('decodes a packet of %d frames', (frameCount) => {
  expect(decodeChunks(encodeConstantPacket({ frameCount })).packets[0].right).toHaveLength(
    frameCount,
  );
});

test('emits nothing for a truncated packet', () => {
  expect(decodeChunks(encodeConstantPacket().subarray(0, -1))).toEqual({
    packets: [],
    isWellFormed: true,
  });
});

test('ignores unknown flag bits', () => {
  const bytes = encodeConstantPacket().with(HEADER_OFFSETS.flags, 0b11111110);

  expect(decodeChunks(bytes).packets[0].isDiscontinuity).toBe(false);
});

test.each([
  ['magic', encodeConstantPacket().with(HEADER_OFFSETS.magic, 0)],
  ['sample rate', encodeConstantPacket({ sampleRate: 96000 })],
  ['frame count', encodeConstantPacket({ frameCount: 8193 })],
  ['channel count', encodeConstantPacket().with(HEADER_OFFSETS.channelCount, 1)],
])('rejects an invalid %s from the header alone', (_fieldName, bytes) => {
  expect(decodeChunks(bytes.subarray(0, 20)).isWellFormed).toBe(false);
});

test.each([NaN, Infinity, -1])('replaces a peak of %d by the peak of the samples', (peak) => {
  const bytes = encodeConstantPacket({ sample: -0.25 });
  new DataView(bytes.buffer).setFloat32(HEADER_OFFSETS.peakLeftLinear, peak, true);

  expect(decodeChunks(bytes).packets[0].peakLeftLinear).toBe(0.25);
});

test('decodes the same packets under any chunking', () => {
  const packetArbitrary = fc.nat(40).chain((frameCount) => {
    const samples = fc.float32Array({ minLength: frameCount, maxLength: frameCount });
    return fc.record({
      left: samples,
      right: samples,
      sampleRate: fc.constantFrom(44100, 48000),
      isDiscontinuity: fc.boolean(),
    });
  });
  const splitsArbitrary = fc.array(fc.nat(), { maxLength: 300, size: 'max' });

  const property = fc.property(
    fc.array(packetArbitrary, { minLength: 1 }),
    splitsArbitrary,
    (sentPackets, splits) => {
      const bytes = Buffer.concat(sentPackets.map(encodePacket));
      const offsets = [0, ...splits.map((split) => split % bytes.length)].sort(
        (first, second) => first - second,
      );
      const chunks = offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));

      expect(decodeChunks(...chunks).packets).toMatchObject(sentPackets);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});
