import type { FileStore } from './fileStore';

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
  async read(path, offset, length) {
    return new Uint8Array(await (await open(path)).slice(offset, offset + length).arrayBuffer());
  },
  async create(path) {
    const stream = await createWritable(path);
    return {
      write: (chunk) => stream.write(chunk as Uint8Array<ArrayBuffer>),
      finish: () => stream.close(),
      abandon: () => stream.abort().then(() => files.remove(path)),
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
    for await (const name of (await directoryOf(directory)).keys()) paths.push(`${directory}/${name}`);
    return paths;
  },
  async display(path) {
    const uri = URL.createObjectURL(await open(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
