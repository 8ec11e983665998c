import type { Unsubscribe } from '@/utils/emitter';

/** An emitter whose listeners a test can count. */
export class FakeEventSource<Value> {
  readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
