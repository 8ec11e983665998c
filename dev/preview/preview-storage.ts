import { DEFAULT_PREFERENCES } from '@/features/settings/preferences-slice';
import type { FileStorage } from '@/services/file-storage';
import { serializeStoredData } from '@/store/stored-data';

import { createSampleHosts } from '../sample-hosts';
import { deviceSettings } from './simulated-device';

const STORAGE_KEY = 'foldback';

export const previewStorage: FileStorage = {
  readText: () => localStorage.getItem(STORAGE_KEY),
  writeText(text) {
    if (deviceSettings.storage.getValue() === 'full') throw new Error('Simulated storage is full');
    localStorage.setItem(STORAGE_KEY, text);
  },
};

export function relaunchWithHosts(hostCount: number): void {
  const preferences = { ...DEFAULT_PREFERENCES, onboardingSeen: true };
  localStorage.setItem(
    STORAGE_KEY,
    serializeStoredData({ hosts: createSampleHosts(hostCount), preferences }),
  );
  location.reload();
}

export function relaunchAsFreshInstall(): void {
  localStorage.removeItem(STORAGE_KEY);
  location.reload();
}
