import * as fc from 'fast-check';

import { DEFAULT_PREFERENCES } from '@/features/settings/preferences-slice';
import { createSampleHosts } from '@dev/sample-hosts';

import { parseStoredData, serializeStoredData } from '../stored-data';
import VERSION_1_FILE from './format-version-1.json';

const { hosts, preferences } = VERSION_1_FILE;

function parseFile(overrides) {
  return parseStoredData(JSON.stringify({ ...VERSION_1_FILE, ...overrides }));
}

test('reads every field of a version 1 file', () => {
  expect(parseFile({})).toEqual({ hosts, preferences });
});

test('writes format version 1', () => {
  expect(JSON.parse(serializeStoredData({ hosts, preferences }))).toEqual(VERSION_1_FILE);
});

test.each([
  { ip: 'studio.local' },
  { port: 80 },
  { name: '' },
  { sessionToken: 'a\r\nb' },
  { lastConnectedAt: 1e20 },
])('drops only the host with %j', (overrides) => {
  expect(parseFile({ hosts: [{ ...hosts[0], ...overrides }, hosts[1]] })).toEqual({
    hosts: [hosts[1]],
    preferences,
  });
});

test('resets only an invalid preference', () => {
  const data = parseFile({ preferences: { ...preferences, defaultBufferMs: 5 } });

  expect(data).toEqual({ hosts, preferences: { ...preferences, defaultBufferMs: 300 } });
});

test('keeps the newer of two hosts with the same address', () => {
  const olderHost = { ...hosts[0], id: 'older', lastConnectedAt: 1 };

  expect(parseFile({ hosts: [olderHost, hosts[0]] }).hosts).toEqual([hosts[0]]);
});

test('keeps the ten newest hosts', () => {
  const newestHosts = createSampleHosts(10);

  expect(parseFile({ hosts: [hosts[1], ...newestHosts] }).hosts).toEqual(newestHosts);
});

test.each(['', '{"version":1,"hos', 'null', '[]'])('returns the defaults for %j', (text) => {
  expect(parseStoredData(text)).toEqual({ hosts: [], preferences: DEFAULT_PREFERENCES });
});

test('keeps the hosts whatever the preferences hold', () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    expect(parseFile({ preferences: value }).hosts).toEqual(hosts);
  });
  fc.assert(property, { seed: 1 });
});
