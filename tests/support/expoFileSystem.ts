// A stand-in for expo-file-system on a temporary directory. It keeps the library's own path joining, and
// fails where its Swift and Kotlin do: a missing parent or file, a taken name, an unescaped URI.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { PathUtilities } from '../../node_modules/expo-file-system/src/pathUtilities';

export const disk = { root: '', freeBytes: 0, openHandles: 0 };

export function freshDisk() {
  Object.assign(disk, { root: fs.mkdtempSync(join(tmpdir(), 'tablet-')), freeBytes: 1e12, openHandles: 0 });
  for (const name of ['Documents', 'Caches', 'tmp']) fs.mkdirSync(join(disk.root, name));
}

export function removeDisk() {
  fs.rmSync(disk.root, { recursive: true });
}

/** Every file on the disk. */
export function diskFiles() {
  return fs
    .readdirSync(disk.root, { recursive: true })
    .filter((path) => fs.statSync(join(disk.root, path)).isFile());
}

class Entry {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
  }

  get path() {
    if (/[ [\]|^{}"<>`\\]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    return fileURLToPath(
      this.uri.replace('content://provider', pathToFileURL(join(disk.root, 'Provider')).href),
    );
  }

  get name() {
    return PathUtilities.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(PathUtilities.dirname(this.uri));
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts);
    this.uri = this.uri.replace(/\/?$/, '/');
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(
        (entry) => new (entry.isFile() ? File : Directory)(pathToFileURL(join(this.path, entry.name)).href),
      );
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async copy(target, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, target.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(target, options) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }

  open(mode) {
    if (!this.uri.startsWith('file:'))
      throw new Error("A provider's file may be a stream, which has no offset");
    const descriptor = fs.openSync(this.path, mode);
    disk.openHandles++;
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        disk.openHandles--;
      },
    };
  }
}

/** Of expo-file-system/legacy. Android reads the whole file unless it is given both ends of the range. */
export async function readAsStringAsync(uri, { encoding = 'utf8', position, length }) {
  const range = position === undefined || length === undefined ? [] : [position, position + length];
  return fs.readFileSync(new File(uri).path).toString(encoding, ...range);
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(disk.root).href, 'Documents');
  },
  get cache() {
    return new Directory(pathToFileURL(disk.root).href, 'Caches');
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
