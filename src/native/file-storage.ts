/**
 * `File.write` is not atomic, so a save writes a temporary file and moves it over the data file.
 * The file is a few kilobytes, so the calls are synchronous, which also serializes saves.
 */
import { File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/file-storage';

// A move changes the `uri` of its File object, so each use creates a new object.
const getDataFile = (): File => new File(Paths.document, 'foldback.json');
const getTemporaryFile = (): File => new File(Paths.document, 'foldback.json.tmp');

/** A move deletes its destination first, so an interrupted one leaves only the temporary file. */
function completeInterruptedMove(): void {
  if (!getDataFile().exists && getTemporaryFile().exists) {
    getTemporaryFile().moveSync(getDataFile());
  }
}

export const fileStorage: FileStorage = {
  readText() {
    completeInterruptedMove();
    const dataFile = getDataFile();
    return dataFile.exists ? dataFile.textSync() : null;
  },
  writeText(text) {
    completeInterruptedMove();
    const temporaryFile = getTemporaryFile();
    temporaryFile.write(text);
    temporaryFile.moveSync(getDataFile(), { overwrite: true });
  },
};
