import * as fc from 'fast-check';

import {
  isIpAddressPrefix,
  isPortPrefix,
  parseIpAddress,
  parsePort,
  splitAddress,
} from '../address';

describe('parseIpAddress', () => {
  test.each([
    ['clean input', '192.168.1.20'],
    ['surrounding whitespace', ' 192.168.1.20 \r\n'],
    ['commas', '192,168,1,20'],
    ['leading zeros', '192.168.001.020'],
    ['full-width characters', '１９２．１６８．１．２０'],
    ['ideographic full stops', '192。168。1。20'],
    ['invisible format characters', '\u202a192.168.1.20\u200b'],
  ])('normalizes %s', (_description, text) => {
    expect(parseIpAddress(text)).toBe('192.168.1.20');
  });

  test.each([
    '',
    '192.168.1.300',
    '192.168.1',
    '192.168.1.',
    '1.2.3.4.5',
    '1..2.3',
    '0x7f.0.0.1',
    'studio.local',
  ])('rejects %j', (text) => {
    expect(parseIpAddress(text)).toBeNull();
  });

  test('returns any canonical address unchanged', () => {
    fc.assert(
      fc.property(fc.ipV4(), (ip) => parseIpAddress(ip) === ip),
      { seed: 1 },
    );
  });
});

describe('parsePort', () => {
  test.each([
    ['1024', 1024],
    ['65535', 65535],
    [' 47810\n', 47810],
    ['４７８１０', 47810],
  ])('parses %j', (text, expectedPort) => {
    expect(parsePort(text)).toBe(expectedPort);
  });

  test.each(['', '80', '1023', '65536', '4e4', '47810.5', '-2000', '0x1000'])(
    'rejects %j',
    (text) => {
      expect(parsePort(text)).toBeNull();
    },
  );
});

describe('splitAddress', () => {
  test.each([
    '192.168.1.20:47810',
    ' 192.168.1.20 : 47810\n',
    'http://192.168.1.20:47810/',
    'HTTP://192.168.1.20:47810/status',
    '192.168.1.20：47810',
    '192.168.1.20\n47810',
    '192.168.1.20:47810.',
  ])('splits %j', (text) => {
    expect(splitAddress(text)).toEqual({ ipText: '192.168.1.20', portText: '47810' });
  });

  test.each(['192.168.1.20:', 'http://192.168.1.20/'])('gives an empty port for %j', (text) => {
    expect(splitAddress(text)).toEqual({ ipText: '192.168.1.20', portText: '' });
  });

  test.each(['192.168.1.20', 'http:', 'studio.local:47810'])('does not split %j', (text) => {
    expect(splitAddress(text)).toBeNull();
  });
});

describe('incomplete input', () => {
  test('every prefix of a valid address is an address prefix', () => {
    const property = fc.property(fc.ipV4(), fc.nat(15), (ip, length) =>
      isIpAddressPrefix(ip.slice(0, length)),
    );
    fc.assert(property, { seed: 1 });
  });

  test.each(['192.168.1.300', '192..', 'a'])('%j cannot become an address', (text) => {
    expect(isIpAddressPrefix(text)).toBe(false);
  });

  test.each([
    ['80', true],
    ['65536', false],
    ['4e', false],
  ])('isPortPrefix(%j) is %s', (text, isExpectedPrefix) => {
    expect(isPortPrefix(text)).toBe(isExpectedPrefix);
  });
});
