import '@test/fakes/native/install-native-fakes';

import { Platform } from 'react-native';

import { audioSystem } from '@test/fakes/native/fake-audio-system';
import { phone } from '@test/fakes/native/simulated-phone';

import { NativeAudioSink } from '../audio-sink';
import { createScheduler } from '../scheduler';

const RAMP = Float32Array.from({ length: 4800 }, (_, index) => (index + 1) / 4800);
const SILENT_BLOCK = Array(480).fill(0);

let events;
let scheduler;
let sink;

async function renderMs(durationMs, channel = 'left') {
  audioSystem.renderedBlocks = [];
  await phone.clock.advanceTimeMs(durationMs);
  return audioSystem.renderedBlocks.flatMap((block) => [...block[channel]]);
}

function writeRamp(startIndex = 0, endIndex = RAMP.length) {
  const left = RAMP.subarray(startIndex, endIndex);
  sink.write({ left, right: left.map((sample) => -sample) });
}

beforeEach(async () => {
  events = [];
  scheduler = createScheduler();
  sink = new NativeAudioSink(scheduler);
  sink.subscribe((event) => events.push(event));
  await sink.start('Studio Mac');
});

describe('start', () => {
  test('claims a session in the playback category', () => {
    expect(audioSystem).toMatchObject({
      sessionOptions: { iosCategory: 'playback' },
      isSessionActive: true,
      hasAudioFocus: true,
    });
  });

  test('enables only the controls that stop the stream', () => {
    expect(audioSystem.enabledControls).toEqual(
      new Set(Platform.select({ ios: ['stop'], android: ['stop', 'pause'] })),
    );
  });

  test('does nothing while running', async () => {
    await sink.start('Studio Mac');

    expect(audioSystem.focusRequestCount).toBe(1);
  });
});

test('setTitle changes the title on the lock screen', async () => {
  sink.setTitle('Mix room');
  await renderMs(0);

  expect(audioSystem.notification.title).toBe('Mix room');
});

describe('the output', () => {
  test.each([
    ['left', 1],
    ['right', -1],
  ])('plays writes of any length bit-exact on the %s', async (channel, sign) => {
    writeRamp(0, 7);
    writeRamp(7, 1000);
    writeRamp(1000);

    expect(await renderMs(90, channel)).toEqual(
      Array.from(RAMP.subarray(0, 4320), (sample) => sign * sample),
    );
  });

  test('is silent 30 ms after mute', async () => {
    writeRamp();

    sink.mute(true);
    await renderMs(30);

    expect(await renderMs(10)).toEqual(SILENT_BLOCK);
  });

  test('drives the scheduler while its queue is empty', async () => {
    const callback = jest.fn();
    scheduler.startTimer(250, callback);

    await renderMs(300);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('is replaced after its clock has stopped', async () => {
    audioSystem.openContexts[0].stopRendering();
    await renderMs(1000);

    await jest.advanceTimersByTimeAsync(1000);
    writeRamp();

    expect(await renderMs(10)).toEqual([...RAMP.subarray(0, 480)]);
  });
});

describe('a sample rate change', () => {
  test('leaves one context, at the new rate', async () => {
    await sink.setSampleRate(44100);

    expect(audioSystem.openContexts.map((context) => context.sampleRate)).toEqual([44100]);
  });

  test('plays frames that are written before it completes', async () => {
    void sink.setSampleRate(44100);
    writeRamp();

    expect(await renderMs(10)).toEqual([...RAMP.subarray(0, 441)]);
  });

  test('keeps the output muted', async () => {
    sink.mute(true);

    await sink.setSampleRate(44100);
    writeRamp();

    expect(await renderMs(10)).toEqual(Array(441).fill(0));
  });

  test('that the system refuses is reported as an interruption', async () => {
    audioSystem.isOutputBusy = true;

    await sink.setSampleRate(44100);

    expect(events).toEqual(['interruption_began']);
  });
});

describe('during an interruption', () => {
  beforeEach(() => {
    writeRamp();
    audioSystem.beginInterruption();
  });

  test('the queued audio is discarded', async () => {
    await sink.start('Studio Mac');

    expect(await renderMs(10)).toEqual(SILENT_BLOCK);
  });

  test('a stopped clock does not replace the context', async () => {
    const [context] = audioSystem.openContexts;

    await jest.advanceTimersByTimeAsync(5000);

    expect(audioSystem.openContexts[0]).toBe(context);
  });

  test('start requests the audio focus again', async () => {
    await sink.start('Studio Mac');

    expect(audioSystem.hasAudioFocus).toBe(true);
  });

  test('start does not start the foreground service again', async () => {
    await sink.start('Studio Mac');

    expect(audioSystem.notificationShowCount).toBe(1);
  });

  test('start resolves to false while a call holds the output', async () => {
    audioSystem.isOutputBusy = true;

    expect(await sink.start('Studio Mac')).toBe(false);
  });
});

test.each([
  ['interruption', { type: 'began' }, ['interruption_began']],
  ['interruption', { type: 'ended', shouldResume: false }, ['interruption_ended']],
  ['playbackNotificationStop', {}, ['stop_requested']],
  ...Platform.select({
    ios: [
      ['routeChange', { reason: 'OldDeviceUnavailable' }, ['headphones_unplugged']],
      ['routeChange', { reason: 'NewDeviceAvailable' }, []],
    ],
    android: [
      ['routeChange', {}, ['headphones_unplugged']],
      ['playbackNotificationPause', {}, ['stop_requested']],
    ],
  }),
])('%s %j is reported as %j', (eventName, payload, expectedEvents) => {
  audioSystem.events.emit(eventName, payload);

  expect(events).toEqual(expectedEvents);
});

describe('stop', () => {
  const RELEASED_STATE = {
    openContexts: [],
    notification: null,
    hasAudioFocus: false,
    isSessionActive: false,
  };

  beforeEach(async () => {
    sink.stop();
    await renderMs(0);
  });

  test('releases the context, the notification and the session', () => {
    expect(audioSystem).toMatchObject(RELEASED_STATE);
  });

  test('removes every library listener', () => {
    expect(audioSystem.events.eventNames()).toEqual([]);
  });

  test('is not undone by setTitle', async () => {
    sink.setTitle('Mix room');
    await renderMs(0);

    expect(audioSystem.notification).toBeNull();
  });

  test('can be repeated', async () => {
    sink.stop();
    await renderMs(0);

    expect(console.warn).not.toHaveBeenCalled();
  });

  test('waits for a start that is in progress', async () => {
    void sink.start('Studio Mac');
    sink.stop();
    await renderMs(0);

    expect(audioSystem).toMatchObject(RELEASED_STATE);
  });
});
