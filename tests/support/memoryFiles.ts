import { Faults } from './faults';

/** A FileStore over a map of path to bytes. Lower `capacity` to fill the disk. */
export class MemoryFiles {
  contents = new Map<string, Uint8Array>();
  capacity = 64 * 1024 ** 3;

  constructor(readonly faults = new Faults()) {}

  get free() {
    let used = 0;
    for (const bytes of this.contents.values()) used += bytes.length;
    return this.capacity - used;
  }

  /** Leaves exactly this many bytes free. */
  fill(leftFree = 0) {
    this.capacity -= this.free - leftFree;
  }

  async freeBytes() {
    return this.free;
  }

  async sizeOf(path) {
    return this.contents.get(path)?.length ?? null;
  }

  async read(path, offset, length) {
    return this.bytesOf(path).slice(offset, offset + length);
  }

  async readBase64(...range) {
    return Buffer.from(await this.read(...range)).toString('base64');
  }

  async create(path) {
    this.faults.beforeWrite();
    const chunks = [];
    return {
      write: async (chunk) => {
        this.faults.beforeWrite();
        chunks.push(chunk.slice());
      },
      finish: async () => this.put(path, new Uint8Array(Buffer.concat(chunks))),
      abandon: async () => undefined,
    };
  }

  async copy(fromPath, toPath) {
    this.put(toPath, this.bytesOf(fromPath));
  }

  async remove(path) {
    this.faults.beforeWrite();
    this.contents.delete(path);
  }

  async list(directory) {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  async display(path) {
    this.bytesOf(path);
    return { uri: `memory:///${path}`, release() {} };
  }

  bytesOf(path) {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  private put(path, bytes) {
    this.faults.beforeWrite();
    if (bytes.length > this.free) throw new Error('No space left on device');
    this.contents.set(path, bytes);
  }
}
