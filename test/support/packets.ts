import { encodePacket } from '@dev/plugin/packet-encoder';

/** Encodes a packet whose samples all equal `sample`. */
export function encodeConstantPacket({
  sample = 0.5,
  frameCount = 480,
  sampleRate = 48000,
  isDiscontinuity = false,
} = {}) {
  const samples = new Float32Array(frameCount).fill(sample);
  return encodePacket({ left: samples, right: samples, sampleRate, isDiscontinuity });
}
