export const MIN_PORT = 1024;
export const MAX_PORT = 65535;
const MAX_OCTET = 255;

/** Converts full-width characters to ASCII and removes the invisible ones that a paste carries. */
function normalizeInput(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      // Decimal keypads in many locales have a comma and no dot. CJK keyboards type U+3002.
      .replace(/[,\u3002]/g, '.')
      .trim()
  );
}

/** Returns whether `text` is an IPv4 address or can become one by appending characters. */
export function isIpAddressPrefix(text: string): boolean {
  const input = normalizeInput(text);
  return (
    /^(\d{1,3}\.){0,3}\d{0,3}$/.test(input) &&
    input.split('.').every((octet) => Number(octet) <= MAX_OCTET)
  );
}

/** Returns the address without leading zeros, which a socket would read as octal, or null. */
export function parseIpAddress(text: string): string | null {
  if (!isIpAddressPrefix(text)) return null;
  const octets = normalizeInput(text).split('.').filter(Boolean);
  return octets.length === 4 ? octets.map(Number).join('.') : null;
}

/** Returns false if appending characters to `text` cannot produce a valid port. */
export function isPortPrefix(text: string): boolean {
  const input = normalizeInput(text);
  return /^\d*$/.test(input) && Number(input) <= MAX_PORT;
}

export function parsePort(text: string): number | null {
  const port = Number(normalizeInput(text));
  return isPortPrefix(text) && port >= MIN_PORT ? port : null;
}

/**
 * Splits `ip:port`, `ip port` or `http://ip:port/` without validating either part. `portText` is
 * empty for `ip:` and for a URL without a port. Returns null if `text` has none of these forms.
 */
export function splitAddress(text: string): { ipText: string; portText: string } | null {
  const input = normalizeInput(text);
  const urlAuthority = /^https?:\/\/([^/]+)\//i.exec(input)?.[1];
  const address = urlAuthority ?? input.replace(/^https?:\/\//i, '');
  const match = /^(\d+(?:\.\d+){3})[\s:]+(\S*?)\.?$/.exec(address);
  if (match) return { ipText: match[1], portText: match[2] };
  return urlAuthority ? { ipText: urlAuthority, portText: '' } : null;
}

/** Returns whether the normalized address `ip` is in 10/8, 172.16/12 or 192.168/16. */
export function isPrivateIpAddress(ip: string): boolean {
  const [firstOctet, secondOctet] = ip.split('.').map(Number);
  return (
    firstOctet === 10 ||
    (firstOctet === 172 && secondOctet >= 16 && secondOctet <= 31) ||
    (firstOctet === 192 && secondOctet === 168)
  );
}
