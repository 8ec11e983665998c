/** The app's one data file. Both methods throw on an I/O error. */
export interface FileStorage {
  /** Returns null if the file does not exist. */
  readText(): string | null;
  /** Replaces the content. After a failure or a crash, `readText` returns the old or the new text. */
  writeText(text: string): void;
}
