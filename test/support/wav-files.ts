import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { loadWavFile } from '@dev/plugin/wav-file';

export function createWav({ channels = [[1], [2]], sampleRate = 48000, bitDepth = '16' }) {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, sampleRate, bitDepth, channels);
  return wav;
}

/** Loads `bytes` through a temporary file. */
export function loadWavBytes(bytes) {
  const directory = mkdtempSync(join(tmpdir(), 'foldback-'));
  const filePath = join(directory, 'mix.wav');
  try {
    writeFileSync(filePath, bytes);
    return loadWavFile(filePath);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
