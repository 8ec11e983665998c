import { createWav, loadWavBytes } from '@test/support/wav-files';

test.each([
  ['16', [[16384], [-32768]]],
  ['24', [[4194304], [-8388608]]],
  ['32f', [[0.5], [-1]]],
  ['64', [[0.5], [-1]]],
])('scales bit depth %s to full scale 1', (bitDepth, channels) => {
  const loop = loadWavBytes(createWav({ bitDepth, channels }).toBuffer());

  expect(loop).toEqual({
    sampleRate: 48000,
    left: Float32Array.of(0.5),
    right: Float32Array.of(-1),
  });
});

test('reads floats in the extensible format', () => {
  const wav = createWav({ bitDepth: '32f', channels: [[0.5], [-1]] });
  const floatSubformat = [3, 0x00100000, 0xaa000080, 0x719b3800];
  Object.assign(wav.fmt, {
    chunkSize: 40,
    audioFormat: 0xfffe,
    cbSize: 22,
    validBitsPerSample: 32,
    dwChannelMask: 3,
    subformat: floatSubformat,
  });

  expect(loadWavBytes(wav.toBuffer()).right).toEqual(Float32Array.of(-1));
});

test('plays a mono file on both channels', () => {
  const loop = loadWavBytes(createWav({ channels: [[16384, 8192]] }).toBuffer());

  expect([loop.left, loop.right]).toEqual([Float32Array.of(0.5, 0.25), Float32Array.of(0.5, 0.25)]);
});

test.each([
  [{ sampleRate: 96000 }, 'sample rate is 96000 Hz'],
  [{ bitDepth: '8' }, 'samples are 8-bit'],
  [{ bitDepth: '32' }, 'samples are 32-bit'],
  [{ channels: [[1], [2], [3], [4]] }, 'channel count is 4'],
  [{ channels: [[], []] }, 'frame count is 0'],
])('rejects a file with %j', (options, expectedMessage) => {
  expect(() => loadWavBytes(createWav(options).toBuffer())).toThrow(expectedMessage);
});

test('names a file that is not a WAV file', () => {
  expect(() => loadWavBytes('ID3 and MP3 frames')).toThrow(/^Cannot play WAV file .*mix\.wav/);
});
