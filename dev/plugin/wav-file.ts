import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { isSampleRate } from '@/services/audio-sink';

import type { AudioLoop } from './audio-loop';

const PCM_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;

/** The library types its `fmt` chunk as `object`. */
interface WavFormat {
  audioFormat: number;
  subformat: number[];
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
}

function decodeWav(bytes: Uint8Array): AudioLoop {
  const wav = new WaveFile(bytes);
  const { audioFormat, subformat, numChannels, sampleRate, bitsPerSample } = wav.fmt as WavFormat;
  const formatCode = audioFormat === EXTENSIBLE_FORMAT ? subformat[0] : audioFormat;
  const isFloat = formatCode === FLOAT_FORMAT && [32, 64].includes(bitsPerSample);
  const isInteger = formatCode === PCM_FORMAT && [16, 24].includes(bitsPerSample);

  if (!isFloat && !isInteger) {
    throw new Error(
      `samples are ${bitsPerSample}-bit with format code ${formatCode}; expected 16-bit, 24-bit or float`,
    );
  }
  if (!isSampleRate(sampleRate))
    throw new Error(`sample rate is ${sampleRate} Hz; expected 44100 or 48000`);
  if (![1, 2].includes(numChannels))
    throw new Error(`channel count is ${numChannels}; expected 1 or 2`);

  // The library ignores the subformat, and returns an extensible file's floats as their bit patterns.
  const hasBitPatterns = isFloat && wav.bitDepth === '32';
  const values = wav.getSamples(true);
  const samples = hasBitPatterns ? new Float32Array(Int32Array.from(values).buffer) : values;
  const frameCount = Math.floor(samples.length / numChannels);
  if (frameCount === 0) throw new Error('frame count is 0; expected at least 1');

  const fullScale = isFloat ? 1 : 2 ** (bitsPerSample - 1);
  const readChannel = (channelIndex: number): Float32Array =>
    new Float32Array(frameCount).map(
      (_, index) => samples[index * numChannels + channelIndex] / fullScale,
    );
  return { sampleRate, left: readChannel(0), right: readChannel(numChannels - 1) };
}

export function loadWavFile(filePath: string): AudioLoop {
  try {
    return decodeWav(readFileSync(filePath));
  } catch (error) {
    throw new Error(`Cannot play WAV file ${filePath}: ${(error as Error).message}`);
  }
}
