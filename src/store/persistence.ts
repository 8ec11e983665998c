import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/utils/emitter';

import { storageErrorCleared, storageFailed } from './storage-slice';
import { type AppStore, createAppStore } from './store';
import { parseStoredData, serializeStoredData, type StoredData } from './stored-data';

type PersistenceServices = Pick<Services, 'appState' | 'storage'>;

/** A failed save is retried on the next change, and whenever the user leaves or reopens the app. */
function saveOnChange(store: AppStore, { appState, storage }: PersistenceServices): void {
  let latestData: StoredData = store.getState();
  let cancelRetry: Unsubscribe | null = null;

  function saveData(): void {
    try {
      storage.writeText(serializeStoredData(latestData));
      cancelRetry?.();
      cancelRetry = null;
      store.dispatch(storageErrorCleared());
    } catch {
      cancelRetry ??= appState.subscribe(saveData);
      store.dispatch(storageFailed('save_failed'));
    }
  }

  store.subscribe(() => {
    const { hosts, preferences } = store.getState();
    if (hosts === latestData.hosts && preferences === latestData.preferences) return;
    latestData = { hosts, preferences };
    saveData();
  });
}

/** Creates a store from the data file, and saves each change to hosts or preferences. */
export function createPersistentStore(services: PersistenceServices): AppStore {
  let fileText: string | null;
  try {
    fileText = services.storage.readText();
  } catch {
    // A file that could not be read may be intact, so this store never overwrites it.
    return createAppStore({ storage: { error: 'load_failed' } });
  }
  const store = createAppStore(parseStoredData(fileText ?? ''));
  saveOnChange(store, services);
  return store;
}
