import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore, FileWriter } from './fileStore';
import { deleteIfPresent, readRange } from './localFile';

const UNFINISHED = '.part';
const LONGEST_TURN_MS = 30;

let turnStartedAt = 0;

/** File handles are synchronous, so a long copy would otherwise keep out every tap, Cancel included. */
async function giveWay(): Promise<void> {
  if (Math.abs(Date.now() - turnStartedAt) < LONGEST_TURN_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  turnStartedAt = Date.now();
}

export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

/** Writes beside `target`, and gives the file its name only when it is whole. */
export function createWriter(target: File): FileWriter {
  const draft = new File(target.uri + UNFINISHED);
  draft.create({ intermediates: true, overwrite: true });
  const handle = draft.open(FileMode.WriteOnly);
  let isOpen = true;
  const close = (): void => {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  };
  return {
    async write(chunk) {
      handle.writeBytes(chunk);
      await giveWay();
    },
    async finish() {
      close();
      await draft.move(target, { overwrite: true });
    },
    async abandon() {
      close();
      // A moved `File` follows its file, so the draft is looked up again.
      deleteIfPresent(new File(target.uri + UNFINISHED));
    },
  };
}

export const files: FileStore = {
  freeBytes: async () => Paths.availableDiskSpace,
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path, offset, length) => readRange(fileAt(path), offset, length),
  create: async (path) => createWriter(fileAt(path)),
  async copy(fromPath, toPath) {
    const draft = fileAt(toPath + UNFINISHED);
    draft.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileAt(fromPath).copy(draft, { overwrite: true });
    await draft.move(fileAt(toPath), { overwrite: true });
  },
  async remove(path) {
    deleteIfPresent(fileAt(path + UNFINISHED));
    deleteIfPresent(fileAt(path));
  },
  async list(directory) {
    const folder = new Directory(Paths.document, directory);
    const names = folder.exists ? folder.list().map((entry) => entry.name) : [];
    return names.filter((name) => !name.endsWith(UNFINISHED)).map((name) => `${directory}/${name}`);
  },
  display: async (path) => ({ uri: fileAt(path).uri, release: () => undefined }),
};
