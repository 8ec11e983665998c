/** expo-file-system, whose `write` and overwriting move are not atomic. */
export const fileSystem = {
  reset() {
    this.files = new Map();
    /** `'write'` or `'move'` fails halfway through. */
    this.failingOperation = null;
  },
};

export const Paths = { document: 'file:///documents' };

export class File {
  constructor(directory, name) {
    this.uri = `${directory}/${name}`;
  }

  get exists() {
    return fileSystem.files.has(this.uri);
  }

  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return fileSystem.files.get(this.uri);
  }

  write(text) {
    fileSystem.files.set(this.uri, '');
    if (fileSystem.failingOperation === 'write') throw new Error('Simulated write error');
    fileSystem.files.set(this.uri, text);
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    fileSystem.files.delete(destination.uri);
    if (fileSystem.failingOperation === 'move') throw new Error('Simulated move error');
    fileSystem.files.set(destination.uri, this.textSync());
    fileSystem.files.delete(this.uri);
    this.uri = destination.uri;
  }
}
