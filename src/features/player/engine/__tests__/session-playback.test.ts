import { formatReply } from '@test/fakes/fake-plugin';
import { createEngineFixture } from '@test/support/engine-fixture';
import { encodeConstantPacket } from '@test/support/packets';

let engine;

function sendPacket(options) {
  engine.plugin.sendToStreams(encodeConstantPacket(options));
}

beforeEach(async () => {
  engine = createEngineFixture();
  await engine.connectToPlugin();
});

describe('signal detection', () => {
  test.each([
    [0, 'waiting'],
    [0.000009, 'waiting'],
    [0.000011, 'playing'],
  ])('a peak of %d leads to %s', (sample, expectedState) => {
    sendPacket({ sample });

    expect(engine.getSession().state).toBe(expectedState);
  });

  test.each([
    [1990, 'playing'],
    [2000, 'waiting'],
  ])('after %d ms of zeros the state is %s', async (durationMs, expectedState) => {
    engine.plugin.transport.play();

    engine.plugin.transport.gainLinear = 0;
    await engine.advanceTimeMs(durationMs);

    expect(engine.getSession().state).toBe(expectedState);
  });

  test('heartbeats keep the stream open', async () => {
    await engine.advanceTimeMs(60_000);

    expect(engine.sockets.getRequests('/stream')).toHaveLength(1);
  });
});

describe('the delay estimate', () => {
  test('is the buffer plus half the round trip', () => {
    expect(engine.getSession().delayMs).toBe(304);
  });

  test('is refreshed after 2 s', async () => {
    engine.plugin.roundTripMs = 40;

    await engine.advanceTimeMs(2000);

    expect(engine.getSession().delayMs).toBe(320);
  });

  test('follows a buffer change immediately', () => {
    engine.controller.setBufferMs(600);

    expect(engine.getSession().delayMs).toBe(604);
  });
});

describe('levels', () => {
  test.each([
    ['before the audio is heard', 290, -Infinity],
    ['while the audio is heard', 330, expect.closeTo(-6.02)],
    ['after the audio has ended', 400, -Infinity],
  ])('the peak matches the sound %s', async (_description, elapsedMs, expectedPeakDbfs) => {
    sendPacket({ sample: 0.5 });

    await engine.advanceTimeMs(elapsedMs);

    expect(engine.getSession().peakL).toEqual(expectedPeakDbfs);
  });

  test.each([
    ['is held for 1.5 s', 1790, expect.closeTo(6.02)],
    ['is then released', 1880, -Infinity],
  ])('a peak above 0 dBFS %s', async (_description, elapsedMs, expectedPeakDbfs) => {
    sendPacket({ sample: 2 });

    await engine.advanceTimeMs(elapsedMs);

    expect(engine.getSession().heldPeakL).toEqual(expectedPeakDbfs);
  });

  test('both channels are measured while muted', async () => {
    engine.controller.setMuted(true);

    engine.plugin.transport.play();
    await engine.advanceTimeMs(500);

    expect(engine.getSession()).toMatchObject({
      peakL: expect.closeTo(-6.02),
      peakR: expect.closeTo(-12.04),
    });
  });

  test('no level is reported in the background', async () => {
    engine.appState.setState('background');

    engine.plugin.transport.play();
    await engine.advanceTimeMs(500);

    expect(engine.getSession().heldPeakL).toBe(-Infinity);
  });
});

test('a buffer change sets the depth of the queue', async () => {
  await engine.startPlaying();

  engine.controller.setBufferMs(600);
  await engine.advanceTimeMs(100);

  expect(engine.sink.getDepthMs()).toBe(610);
});

test('a sample rate change mid-stream switches the output', () => {
  sendPacket({ sampleRate: 44100 });

  expect([engine.sink.sampleRate, engine.getSession().sampleRate]).toEqual([44100, 44100]);
});

test('a sample rate change mid-stream starts again at the target depth', () => {
  sendPacket({ sampleRate: 48000 });

  sendPacket({ sampleRate: 44100, frameCount: 441 });

  expect(engine.sink.getDepthMs()).toBeCloseTo(310);
});

test('failing pings do not stop audio that is still arriving', async () => {
  engine.plugin.transport.play();

  engine.plugin.replyOverrides['/status'] = (socket) => socket.send(formatReply(500));
  await engine.advanceTimeMs(10_000);

  expect(engine.getSession().state).toBe('playing');
});

test('unplugging headphones mutes', () => {
  engine.sink.emit('headphones_unplugged');

  expect([engine.sink.isMuted, engine.getSession().muted]).toEqual([true, true]);
});

describe.each([
  ['Disconnect', () => engine.controller.disconnect()],
  ['lock-screen Stop', () => engine.sink.emit('stop_requested')],
  ['unmounting the app', () => engine.unsubscribeFromDevice()],
])('%s', (_description, endSession) => {
  beforeEach(async () => {
    await engine.startPlaying();
    endSession();
  });

  test('leads to idle', () => {
    expect(engine.getSession().state).toBe('idle');
  });

  test('releases every socket and timer', () => {
    expect(engine.countResources()).toMatchObject({ socketCount: 0, timerCount: 0 });
  });

  test('stops the audio output', () => {
    expect(engine.sink.lockScreenTitle).toBeNull();
  });
});
