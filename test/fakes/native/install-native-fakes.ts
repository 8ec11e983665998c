/**
 * Import this before any adapter. The socket and network libraries run their real JavaScript on a
 * fake native module. The other libraries are replaced whole.
 */
import { NativeModules } from 'react-native';

import { audioSystem } from './fake-audio-system';
import { fileSystem } from './fake-file-system';
import { netInfoModule } from './fake-netinfo-module';
import { tcpModule } from './fake-tcp-module';
import { phone } from './simulated-phone';

jest.mock('expo-camera', () => jest.requireActual('./fake-expo-camera'));
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('react-native-audio-api', () => ({
  ...jest.requireActual('./fake-audio-context'),
  ...jest.requireActual('./fake-audio-system'),
}));

Object.defineProperties(NativeModules, {
  RNCNetInfo: { value: netInfoModule },
  TcpSockets: { value: tcpModule },
});

beforeEach(() => {
  for (const fake of [phone, audioSystem, fileSystem, netInfoModule, tcpModule]) fake.reset();
});
