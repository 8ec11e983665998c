import type { SessionError } from './session-slice';

interface FailureText {
  message: string;
  /** Fits on one line of the session bar. */
  summary: string;
  /** One to three things for the user to check. */
  suggestions: string[];
}

export const FAILURE_TEXTS: Record<SessionError, FailureText> = {
  no_wifi: {
    message: 'Connect to the same Wi-Fi as your computer.',
    summary: 'Not on Wi-Fi',
    suggestions: ['Turn on Wi-Fi on this phone.', 'Avoid guest networks.'],
  },
  perm_denied: {
    message: 'Local network access is off',
    summary: 'No network access',
    suggestions: ['In Settings, turn on Local Network.', 'Foldback retries when you return.'],
  },
  unreachable: {
    message: "Can't reach your computer",
    summary: 'Not reachable',
    suggestions: [
      'Check that the plugin is on the master bus.',
      'Use the same Wi-Fi, not a guest network.',
      "Allow your DAW in the Mac's firewall.",
    ],
  },
  timeout: {
    message: "Your computer didn't answer",
    summary: 'No answer',
    suggestions: [
      'Check that the Mac is awake and on the same network.',
      'Turn off any VPN on both devices.',
      'If its address changed, scan the code again.',
    ],
  },
  refused: {
    message: 'Scan the current code again.',
    summary: 'Needs a new scan',
    suggestions: [
      'The plugin window shows it.',
      'With that window open, typing the address again works too.',
    ],
  },
  bad_version: {
    message: 'Update the app or the plugin.',
    summary: 'Needs an update',
    suggestions: ['Install the latest version of both.', 'Reload the plugin on the master bus.'],
  },
};
