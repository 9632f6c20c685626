import { Directory, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import type { FileStore } from './fileStore';
import { createWriter, deleteIfPresent, fileAt, readRange, UNFINISHED } from './localFile';

export const files: FileStore = {
  freeBytes: async () => Paths.availableDiskSpace,
  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path, offset, length) => readRange(fileAt(path), offset, length),
  // The newer interface encodes only whole files.
  readBase64: (path, position, length) =>
    readAsStringAsync(fileAt(path).uri, { encoding: 'base64', position, length }),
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
