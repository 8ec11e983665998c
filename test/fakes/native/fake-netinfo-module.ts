import { DeviceEventEmitter } from 'react-native';

let network;

function describeInterface(type = network.defaultRoute) {
  const details = type === 'wifi' ? { ipAddress: network.wifiIp } : {};
  return { type, isConnected: type !== 'none' && type === network.defaultRoute, details };
}

/** The native side of @react-native-community/netinfo. */
export const netInfoModule = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async (type) => describeInterface(type),

  reset() {
    network = { defaultRoute: 'wifi', wifiIp: '192.168.1.50' };
  },

  setNetwork(newNetwork) {
    network = newNetwork;
  },

  emitChange() {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', describeInterface());
  },
};
