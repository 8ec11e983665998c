import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hostConnected } from '@/features/hosts/hosts-slice';
import { type BufferMs, DEFAULT_BUFFER_MS } from '@/features/player/buffer-sizes';

export interface Preferences {
  onboardingSeen: boolean;
  defaultBufferMs: BufferMs;
  keepAwake: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  onboardingSeen: false,
  defaultBufferMs: DEFAULT_BUFFER_MS,
  keepAwake: false,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    onboardingCompleted(preferences) {
      preferences.onboardingSeen = true;
    },
    defaultBufferChanged(preferences, action: PayloadAction<BufferMs>) {
      preferences.defaultBufferMs = action.payload;
    },
    keepAwakeChanged(preferences, action: PayloadAction<boolean>) {
      preferences.keepAwake = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(hostConnected, (preferences) => {
      preferences.onboardingSeen = true;
    });
  },
});

export const { onboardingCompleted, defaultBufferChanged, keepAwakeChanged } =
  preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
