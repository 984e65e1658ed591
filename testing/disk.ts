// Stands in for expo-file-system: the part of it that the app calls, over a map from address to bytes.
export const disk = new Map();
export const reads = [];

export const Paths = { cache: 'file:///cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  get exists() {
    return disk.has(this.uri);
  }
  textSync() {
    return disk.get(this.uri);
  }
  create({ overwrite }) {
    if (disk.has(this.uri) && !overwrite) throw new Error('File already exists');
  }
  write(bytes) {
    disk.set(this.uri, bytes);
  }
  async bytes() {
    reads.push(this.uri);
    if (!disk.has(this.uri)) throw new Error('No such file');
    return disk.get(this.uri);
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error('No such file');
  }
}

export class Directory extends Entry {
  contents() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents().length > 0;
  }
  list() {
    const names = new Set(this.contents().map((uri) => uri.slice(this.uri.length + 1).split('/')[0]));
    return [...names].map((name) => new (disk.has(`${this.uri}/${name}`) ? File : Directory)(this, name));
  }
  delete() {
    this.contents().forEach((uri) => disk.delete(uri));
  }
}

beforeEach(() => {
  disk.clear();
  reads.length = 0;
});
