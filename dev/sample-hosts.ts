import type { Host } from '@/features/hosts/hosts-slice';

import { ADVERTISED_IP, DEFAULT_HOST_NAME, DEFAULT_PORT } from './plugin/pairing';

const MS_PER_HOUR = 3_600_000;

const SAMPLES = [
  { name: DEFAULT_HOST_NAME, ip: ADVERTISED_IP, ageHours: 0.2 },
  { name: 'MacBook Pro', ip: '192.168.1.34', ageHours: 2 },
  { name: 'Writing room', ip: '10.0.0.12', ageHours: 24 },
  { name: 'Mastering suite', ip: '172.16.4.8', ageHours: 120 },
  { name: 'Control room B, the Mac behind the racks', ip: '192.168.100.200', ageHours: 200 },
  { name: 'Live room', ip: '192.168.1.61', ageHours: 400 },
  { name: 'Tour laptop', ip: '172.20.10.2', ageHours: 800 },
  { name: 'Vocal booth', ip: '192.168.1.77', ageHours: 1600 },
  { name: 'Home iMac', ip: '192.168.0.5', ageHours: 3200 },
  { name: 'Mac mini', ip: '10.0.1.9', ageHours: 9600 },
];

/** Returns up to ten hosts, newest first. The first one is the stand-in plugin. */
export function createSampleHosts(hostCount = SAMPLES.length): Host[] {
  return SAMPLES.slice(0, hostCount).map(({ name, ip, ageHours }, index) => {
    const timeMs = Date.now() - ageHours * MS_PER_HOUR;
    return {
      id: `sample-${index}`,
      name,
      ip,
      port: DEFAULT_PORT,
      sessionToken: null,
      lastConnectedAt: timeMs,
      createdAt: timeMs,
    };
  });
}
