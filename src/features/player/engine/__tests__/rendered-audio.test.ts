/** The jitter buffer and the output queue together, judged by the samples that they render. */
import { createTrace, generateArrivalTimesMs } from '@dev/bench/trace';
import { simulateTrace } from '@dev/bench/trace-simulation';

describe.each([
  { sampleRate: 48000, packetFrameCount: 480 },
  { sampleRate: 44100, packetFrameCount: 64 },
  { sampleRate: 48000, packetFrameCount: 2048 },
])('at $sampleRate Hz with packets of $packetFrameCount frames', (format) => {
  function simulateStall(durationMs) {
    const trace = createTrace({
      ...format,
      linkSpeedRatio: 1000,
      stalls: [{ startMs: 1000, durationMs }],
    });
    return simulateTrace(trace, { bufferMs: 300 });
  }

  test('a stall 30 ms shorter than the buffer leaves the audio bit-exact', () => {
    expect(simulateStall(270)).toMatchObject({
      alteredBlockCount: 0,
      gapCount: 0,
      dropoutCount: 0,
    });
  });

  test('a stall that delays the first packet leaves the audio bit-exact', () => {
    const trace = createTrace({
      ...format,
      durationSec: 12,
      stalls: [{ startMs: 0, durationMs: 85 }],
    });

    expect(simulateTrace(trace, { bufferMs: 300 }).alteredBlockCount).toBe(0);
  });

  describe('a stall 200 ms longer than the buffer', () => {
    let report;

    beforeAll(() => {
      report = simulateStall(500);
    });

    test('is one dropout', () => {
      expect(report).toMatchObject({ gapCount: 1, dropoutCount: 1 });
    });

    test('is silent for at most 235 ms', () => {
      expect(report.silenceMs).toBeLessThanOrEqual(235);
    });

    test('does not click', () => {
      expect(report.clickCount).toBe(0);
    });

    test('does not change the delay', () => {
      expect(report.maxDelayMs).toBe(report.minDelayMs);
    });
  });

  test('no stall of about the buffer length clicks', () => {
    const durationsMs = [285, 290, 295, 300, 305, 310, 320, 330];

    expect(durationsMs.filter((durationMs) => simulateStall(durationMs).clickCount > 0)).toEqual(
      [],
    );
  });

  test('a second stall during the recovery does not change the delay', () => {
    const stalls = [
      { startMs: 500, durationMs: 700 },
      { startMs: 1220, durationMs: 400 },
    ];

    const report = simulateTrace(createTrace({ ...format, stalls }), { bufferMs: 150 });

    expect(report.maxDelayMs).toBe(report.minDelayMs);
  });

  describe.each([150, 600])('a buffer change from 300 to %d ms', (bufferMs) => {
    const trace = createTrace(format);
    const simulateChange = () =>
      simulateTrace(trace, { bufferMs: 300, controlChanges: [{ timeMs: 1000, bufferMs }] });

    test('gives the delay of that buffer', () => {
      const expectedDelayMs = simulateTrace(trace, { bufferMs }).finalDelayMs;

      expect(Math.abs(simulateChange().finalDelayMs - expectedDelayMs)).toBeLessThan(15);
    });

    test('does not click', () => {
      expect(simulateChange().clickCount).toBe(0);
    });
  });

  describe.each([300, -300])('a drift of %d ppm', (driftPpm) => {
    let report;

    beforeAll(() => {
      report = simulateTrace(createTrace({ ...format, driftPpm, durationSec: 130 }), {
        bufferMs: 150,
      });
    });

    test('changes the delay by less than 30 ms', () => {
      expect(report.maxDelayMs - report.minDelayMs).toBeLessThan(30);
    });

    test('is corrected at 500 ppm or less', () => {
      expect(report.maxRateErrorPpm).toBeLessThanOrEqual(500);
    });

    test('causes no gap', () => {
      expect(report.gapCount).toBe(0);
    });

    test('causes no click', () => {
      expect(report.clickCount).toBe(0);
    });
  });
});

test('a short second stall on a slow link does not change the delay', () => {
  const stalls = [
    { startMs: 2852, durationMs: 389 },
    { startMs: 3266, durationMs: 63 },
  ];
  const trace = createTrace({
    durationSec: 5,
    sampleRate: 44100,
    packetFrameCount: 512,
    linkSpeedRatio: 2,
    stalls,
  });

  const report = simulateTrace(trace, { bufferMs: 300 });

  expect(report.maxDelayMs).toBe(report.minDelayMs);
});

describe('one second of mute', () => {
  const controlChanges = [
    { timeMs: 1000, isMuted: true },
    { timeMs: 2000, isMuted: false },
  ];
  const simulateMute = () => simulateTrace(createTrace({}), { bufferMs: 300, controlChanges });

  test('is silent after its 30 ms ramp', () => {
    expect(simulateMute().silenceMs).toBeCloseTo(970, 0);
  });

  test('does not click', () => {
    expect(simulateMute().clickCount).toBe(0);
  });
});

describe('a sender that falls behind without a backlog', () => {
  function* delayArrivalsAfterOneSecond(trace, delayMs) {
    for (const timeMs of generateArrivalTimesMs(trace))
      yield timeMs < 1000 ? timeMs : timeMs + delayMs;
  }

  test('regains the target depth although stalls keep causing underruns', () => {
    const stalls = Array.from({ length: 30 }, (_, index) => ({
      startMs: 1000 + index * 500,
      durationMs: 85,
    }));
    const trace = createTrace({ durationSec: 15, stalls });

    const report = simulateTrace(trace, {
      bufferMs: 300,
      arrivalTimesMs: delayArrivalsAfterOneSecond(trace, 260),
    });

    expect(report.finalDelayMs - report.minDelayMs).toBeGreaterThanOrEqual(260);
  });

  test('is played again on an output that pulls 100 ms at a time', () => {
    const trace = createTrace({ durationSec: 9 });
    const arrivalTimesMs = delayArrivalsAfterOneSecond(trace, 1000);

    const report = simulateTrace(trace, { bufferMs: 300, outputBlockMs: 100, arrivalTimesMs });

    expect(report.finalDelayMs).toBeGreaterThan(1300);
  });
});
