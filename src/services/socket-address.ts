export interface SocketAddress {
  ip: string;
  port: number;
}

export function formatAddress({ ip, port }: SocketAddress): string {
  return `${ip}:${port}`;
}

export function isSameAddress(first: SocketAddress, second: SocketAddress): boolean {
  return first.ip === second.ip && first.port === second.port;
}
