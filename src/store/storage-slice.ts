import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageError = 'load_failed' | 'save_failed';

const initialState: { error: StorageError | null } = { error: null };

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageFailed: (_storage, action: PayloadAction<StorageError>) => ({ error: action.payload }),
    storageErrorCleared: () => initialState,
  },
});

export const { storageFailed, storageErrorCleared } = storageSlice.actions;
export const storageReducer = storageSlice.reducer;
