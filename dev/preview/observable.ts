import { useSyncExternalStore } from 'react';

import { createEmitter, type Unsubscribe } from '@/utils/emitter';

export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
