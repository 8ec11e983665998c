import { formatAddress, type SocketAddress } from '@/services/socket-address';

export type RequestError = 'unreachable' | 'timeout' | 'refused' | 'bad_version';

export interface Endpoint extends SocketAddress {
  /** Has passed `tokenSchema`. Null for a typed address. */
  sessionToken: string | null;
}

export function formatRequest(path: '/status' | '/stream', endpoint: Endpoint): string {
  const lines = [`GET ${path} HTTP/1.1`, `Host: ${formatAddress(endpoint)}`];
  if (endpoint.sessionToken !== null) lines.push(`Authorization: Bearer ${endpoint.sessionToken}`);
  return `${lines.join('\r\n')}\r\n\r\n`;
}
