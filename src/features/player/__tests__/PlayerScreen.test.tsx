import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/theme/tokens';
import { renderApp } from '@test/support/render-app';
import { advanceTimeMs, pressControl, scanCode, startPlaying } from '@test/support/user-actions';

let app;

beforeEach(async () => {
  app = await renderApp();
});

describe('while playing', () => {
  beforeEach(() => startPlaying(app.plugin));

  test.each(['Peak L: −6.0 dB', 'Peak R: −12.0 dB', 'Delay: 304 ms'])('it shows %s', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('a peak above 0 dBFS is red', async () => {
    app.plugin.transport.gainLinear = 2.1;

    await advanceTimeMs(400);

    expect(screen.getByText('+0.4')).toHaveStyle({ color: colors.error });
  });

  test('each state has been announced', () => {
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Connecting'],
      ['Waiting for audio'],
      ['Playing'],
    ]);
  });

  test('Mute silences the output', async () => {
    await pressControl('Mute');

    expect(app.sink.isMuted).toBe(true);
  });

  test('Unmute restores the output', async () => {
    await pressControl('Mute');

    await pressControl('Unmute');

    expect(app.sink.isMuted).toBe(false);
  });

  test('choosing a buffer changes the delay', async () => {
    await pressControl('Low, 150 ms', 'radio');

    expect(screen.getByLabelText('Delay: 154 ms')).toBeOnTheScreen();
  });

  test('choosing a buffer does not change the default', async () => {
    await pressControl('Low, 150 ms', 'radio');

    expect(JSON.parse(app.storage.text).preferences.defaultBufferMs).toBe(300);
  });

  test.each([
    [1, '1 dropout'],
    [2, '2 dropouts · try Safe'],
  ])('%d stalls longer than the buffer show %j', async (stallCount, expectedText) => {
    for (let index = 0; index < stallCount; index++) {
      app.plugin.stallStreams(500);
      await advanceTimeMs(1000);
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Back keeps the stream playing in the session bar', async () => {
    await pressControl('Back');

    expect(screen.getByText('Playing · 304 ms')).toBeOnTheScreen();
  });

  test('the session bar reopens Player', async () => {
    await pressControl('Back');

    await pressControl(/^Open player/);

    expect(screen.getByText('48 kHz · Lossless')).toBeOnTheScreen();
  });

  test.each([
    ['Disconnect', () => pressControl('Disconnect')],
    ['lock-screen Stop', () => act(async () => app.sink.emit('stop_requested'))],
  ])('%s returns to Home', async (_description, endSession) => {
    await endSession();

    expect(screen.getByText('Pair a computer')).toBeOnTheScreen();
  });

  test('an interruption is explained', () => {
    act(() => app.sink.emit('interruption_began'));

    expect(screen.getByText('Paused for a call or other audio')).toBeOnTheScreen();
  });

  test('Resume ends an interruption', async () => {
    act(() => app.sink.emit('interruption_began'));

    await pressControl('Resume');

    expect(screen.getByText('Playing')).toBeOnTheScreen();
  });
});

describe('after a failure', () => {
  test('Retry connects', async () => {
    app.plugin.kill();
    await scanCode();
    expect(screen.getByText("Can't reach your computer")).toBeOnTheScreen();
    app.plugin.listen();

    await pressControl('Retry');

    expect(screen.getByText('Waiting for audio')).toBeOnTheScreen();
  });

  test('Open Settings opens the system settings', async () => {
    app.plugin.connectError = 'no_route';
    await scanCode();
    await advanceTimeMs(2000);

    await pressControl('Open Settings');

    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('Scan QR replaces a refused code', async () => {
    await scanCode('{"v":1,"host":"192.168.1.20","port":47810,"name":"Mac","token":"outdated"}');

    await scanCode();

    expect(screen.getByText('Waiting for audio')).toBeOnTheScreen();
  });
});
