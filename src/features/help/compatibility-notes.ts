/** The compatibility text of the setup guide, About and the Compatibility screen. */
export const COMPATIBILITY_NOTES = {
  requirement: 'Needs a macOS VST3 host',
  unsupportedSummary: 'Windows and hosts without VST3 are not supported.',
  certification: 'VST3 hosts may work, but not all are certified.',
  vst3Hosts: ['Ableton Live', 'Bitwig Studio', 'Cubase', 'FL Studio', 'REAPER', 'Studio One'],
  unsupportedSetups: [
    { name: 'Logic Pro, GarageBand', reason: 'Audio Units only' },
    { name: 'Pro Tools', reason: 'AAX only' },
    { name: 'Windows computers', reason: 'Any host' },
  ],
  network: 'Network conditions affect quality and delay. Busy or weak Wi-Fi causes dropouts.',
};
