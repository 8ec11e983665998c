import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatPairingCode } from '@dev/plugin/pairing';

import { PLUGIN_ADDRESS, PLUGIN_TOKEN } from '../fakes/fake-plugin';

export const PAIRING_CODE = formatPairingCode(PLUGIN_ADDRESS, PLUGIN_TOKEN);

/** Long enough for a transition, and for a connection to the fake plugin. */
const SETTLE_MS = 300;

export function advanceTimeMs(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimeMs(SETTLE_MS);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Reports `text` from the open Scanner's camera. */
export async function showCode(text) {
  fireEvent(screen.getByTestId('viewfinder'), 'scan', text);
  await advanceTimeMs(SETTLE_MS);
}

export async function scanCode(text = PAIRING_CODE) {
  await pressControl('Scan QR');
  await showCode(text);
}

export async function startPlaying(plugin) {
  await scanCode();
  act(() => plugin.transport.play());
  await advanceTimeMs(500);
}

/** Returns the names in Home's list, top first. */
export function getListedHostNames() {
  return screen
    .queryAllByLabelText(/, [\d.]+:\d+, /)
    .map((row) => row.props.accessibilityLabel.replace(/, [\d.]+:\d+, .*/, ''));
}
