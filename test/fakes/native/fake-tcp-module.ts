import { DeviceEventEmitter, Platform } from 'react-native';

import { phone } from './simulated-phone';

const ERROR_MESSAGES = {
  ios: { error: 'Connection refused', no_route: 'No route to host' },
  android: {
    error: 'isConnected failed: ECONNREFUSED (Connection refused)',
    no_route: 'isConnected failed: EHOSTUNREACH (No route to host)',
  },
};

function emitLater(eventName, event) {
  phone.clock.startTimer(0, () => DeviceEventEmitter.emit(eventName, event));
}

/** The native side of react-native-tcp-socket, on `phone.network`. */
export const tcpModule = {
  addListener() {},
  removeListeners() {},

  reset() {
    this.sockets = new Map();
    this.connectOptions = [];
    /** The message with which a connect that is bound to Wi-Fi fails. */
    this.wifiBindingError = null;
  },

  connect(id, ip, port, options) {
    this.connectOptions.push(options);
    if (options.interface === 'wifi' && this.wifiBindingError) {
      emitLater('error', { id, error: this.wifiBindingError });
      emitLater('close', { id });
      return;
    }
    const socket = phone.network.connect(
      { ip, port },
      {
        onConnect: () => {
          this.sockets.set(id, socket);
          DeviceEventEmitter.emit('connect', { id, connection: {} });
        },
        onData: (bytes) =>
          DeviceEventEmitter.emit('data', { id, data: Buffer.from(bytes).toString('base64') }),
        onClose: (reason) => {
          this.sockets.delete(id);
          if (reason !== 'ended')
            DeviceEventEmitter.emit('error', { id, error: ERROR_MESSAGES[Platform.OS][reason] });
          else if (Platform.OS === 'android') DeviceEventEmitter.emit('end', { id });
          DeviceEventEmitter.emit('close', { id });
        },
      },
    );
  },

  write(id, base64Text) {
    if (!this.sockets.has(id)) throw new Error(`No socket with id ${id}`);
    this.sockets.get(id).write(Buffer.from(base64Text, 'base64').toString());
  },

  /** Has no effect during a connect, as can happen on Android. */
  destroy(id) {
    this.sockets.get(id)?.close();
    if (this.sockets.delete(id)) emitLater('close', { id });
  },

  end(id) {
    this.destroy(id);
  },
};
