import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';

import { hostsReducer } from '@/features/hosts/hosts-slice';
import { addressDraftReducer } from '@/features/pairing/address-draft-slice';
import { sessionReducer } from '@/features/player/session-slice';
import { preferencesReducer } from '@/features/settings/preferences-slice';

import { storageReducer } from './storage-slice';

const rootReducer = combineReducers({
  addressDraft: addressDraftReducer,
  hosts: hostsReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
  storage: storageReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createAppStore(preloadedState?: Partial<RootState>): AppStore {
  // The state holds session tokens, so it is not exposed to DevTools.
  return configureStore({ reducer: rootReducer, preloadedState, devTools: false });
}
