import { dataAddressOf } from './dataAddress';
import type { FileStore } from './fileStore';

/** Chromium writes beside a file, under its name with this ending. */
const CHROMIUM_DRAFT = '.crswap';
const HELD_IN_MEMORY_BYTES = 256 * 1024;

async function directoryOf(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const [directory = '', name = ''] = path.split('/');
  return [await directoryOf(directory), name];
}

async function open(path: string): Promise<File> {
  const [directory, name] = await locate(path);
  return (await directory.getFileHandle(name)).getFile();
}

async function rangeOf(path: string, offset: number, length: number): Promise<Blob> {
  return (await open(path)).slice(offset, offset + length);
}

function ignoreMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function createWritable(path: string): Promise<FileSystemWritableFileStream> {
  const [directory, name] = await locate(path);
  return (await directory.getFileHandle(name, { create: true })).createWritable();
}

export const files: FileStore = {
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // The browser shows an unfinished write as an empty file.
  sizeOf: (path) => open(path).then((file) => file.size || null, ignoreMissing),
  read: async (...range) => new Uint8Array(await (await rangeOf(...range)).arrayBuffer()),
  readBase64: async (...range) => (await dataAddressOf(await rangeOf(...range))).split(',')[1] ?? '',
  async create(path) {
    const stream = await createWritable(path);
    return {
      write: (chunk) => stream.write(chunk as Uint8Array<ArrayBuffer>),
      finish: () => stream.close(),
      async abandon() {
        await stream.abort();
        if ((await files.sizeOf(path)) === null) await files.remove(path);
      },
    };
  },
  async copy(fromPath, toPath) {
    await (await open(fromPath)).stream().pipeTo(await createWritable(toPath));
  },
  async remove(path) {
    const [directory, name] = await locate(path);
    await directory.removeEntry(name).catch(ignoreMissing);
  },
  async list(directory) {
    const paths: string[] = [];
    for await (const name of (await directoryOf(directory)).keys()) {
      const path = `${directory}/${name}`;
      if (!name.endsWith(CHROMIUM_DRAFT) && (await files.sizeOf(path)) !== null) paths.push(path);
    }
    return paths;
  },
  async display(path) {
    const file = await open(path);
    // A covered screen loads its thumbnails only when it shows again, and a Save may have removed them by then.
    const isSmall = file.size <= HELD_IN_MEMORY_BYTES;
    const uri = URL.createObjectURL(
      isSmall ? new Blob([await file.arrayBuffer()], { type: file.type }) : file,
    );
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
