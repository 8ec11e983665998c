import { AppState } from 'react-native';

import { FakeEventSource } from '../fake-event-source';
import { FakeScheduler } from '../fake-scheduler';
import { FakeSockets } from '../fake-sockets';

/** What runs outside JavaScript: the monotonic clock, the network and the app's lifecycle. */
class SimulatedPhone {
  reset() {
    this.clock = new FakeScheduler();
    this.network = new FakeSockets(this.clock);
    this.appStateChanges = new FakeEventSource();

    performance.now = () => this.clock.getTimeMs();
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => ({
      remove: this.appStateChanges.subscribe(listener),
    });
  }

  setAppState(state) {
    AppState.currentState = state;
    this.appStateChanges.emit(state);
  }
}

export const phone = new SimulatedPhone();
