/**
 * The whole app on its native adapters. Only `phone.clock` advances in these tests. Jest's timers
 * stay frozen, as React Native's do on a locked Android phone.
 */
import '../fakes/native/install-native-fakes';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createNativeServices } from '@/native/native-services';

import { FakePlugin } from '../fakes/fake-plugin';
import { audioSystem } from '../fakes/native/fake-audio-system';
import { phone } from '../fakes/native/simulated-phone';
import { renderWithServices } from '../support/render-app';
import { PAIRING_CODE, pressControl } from '../support/user-actions';

let plugin;

function advancePhoneTimeMs(durationMs) {
  return act(() => phone.clock.advanceTimeMs(durationMs));
}

/** Returns how much of the next `durationMs` of output is the plugin's audio, unaltered. */
async function measureAudibleMs(durationMs) {
  audioSystem.renderedBlocks = [];
  await advancePhoneTimeMs(durationMs);
  return (
    10 *
    audioSystem.renderedBlocks.filter(({ left }) => left.every((sample) => sample === 0.5)).length
  );
}

beforeEach(async () => {
  plugin = new FakePlugin(phone.clock, phone.network);
  plugin.transport.play();
  await renderWithServices(createNativeServices());
  await pressControl('Scan QR');
  fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data: PAIRING_CODE });
  await advancePhoneTimeMs(1000);
  expect(screen.getByText('Playing')).toBeOnTheScreen();
  act(() => phone.setAppState('background'));
});

describe('7. Lock screen', () => {
  test('the audio continues for 60 s', async () => {
    expect(await measureAudibleMs(60_000)).toBe(60_000);
  });

  test('pings continue every 2 s', async () => {
    phone.network.clearHistory();

    await advancePhoneTimeMs(60_000);

    expect(phone.network.getRequests('/status')).toHaveLength(30);
  });

  test('it shows the host name and nothing else about the host', () => {
    expect(audioSystem.notification).toEqual({
      title: 'Studio Mac',
      artist: 'Foldback',
      state: 'playing',
      speed: 1,
      isLiveStream: true,
    });
  });
});

describe('on a locked phone', () => {
  test('the stream reconnects after the plugin restarts', async () => {
    act(() => plugin.kill());
    await advancePhoneTimeMs(5000);

    plugin.listen();
    await advancePhoneTimeMs(3000);

    expect(await measureAudibleMs(1000)).toBe(1000);
  });

  test('a stopped transport is detected within 3 s', async () => {
    act(() => plugin.transport.stop());

    await advancePhoneTimeMs(3000);

    expect(screen.getByText('Waiting for audio')).toBeOnTheScreen();
  });

  test('a half-open stream is detected', async () => {
    plugin.transport.close();

    await advancePhoneTimeMs(3200);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  test.each([
    ['Stop', () => act(() => audioSystem.events.emit('playbackNotificationStop', {}))],
    ['swiping the app away', () => screen.unmount()],
  ])('%s releases the sockets and the audio', async (_description, endSession) => {
    endSession();
    await advancePhoneTimeMs(100);

    expect(phone.network.getOpenSockets()).toEqual([]);
    expect(audioSystem).toMatchObject({
      notification: null,
      isSessionActive: false,
      openContexts: [],
    });
  });
});
