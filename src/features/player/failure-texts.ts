import type { SessionError } from './session-slice';

interface FailureText {
  message: string;
  /** One to three things for the user to check. */
  suggestions: string[];
}

export const FAILURE_TEXTS: Record<SessionError, FailureText> = {
  no_wifi: {
    message: 'Connect to the same Wi-Fi as your computer.',
    suggestions: ['Turn on Wi-Fi on this phone.', 'Join your main network, not a guest one.'],
  },
  perm_denied: {
    message: 'Local network access is off',
    suggestions: ['In Settings, turn on Local Network.', 'Come back, and Foldback tries again.'],
  },
  unreachable: {
    message: "Can't reach your computer",
    suggestions: [
      'Check that the plugin is on the master bus.',
      'Use the same Wi-Fi, not a guest network.',
      "Allow your DAW in the Mac's firewall.",
    ],
  },
  timeout: {
    message: "Your computer didn't answer",
    suggestions: [
      'Wake the Mac and use the same Wi-Fi.',
      'Turn off any VPN on both devices.',
      'If its address changed, scan the code again.',
    ],
  },
  refused: {
    message: 'Scan the current code again.',
    suggestions: [
      'Open the plugin window to see the code.',
      'With that window open, typing the address again works too.',
    ],
  },
  bad_version: {
    message: 'Update the app or the plugin.',
    suggestions: ['Install the latest version of both.', 'Reload the plugin on the master bus.'],
  },
};
