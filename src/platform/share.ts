import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { v4 as uuid } from 'uuid';

import { createWriter, deleteIfPresent, fileAt } from './localFile';
import { type HandOver, KEEP_EXPORT_MS, type OutgoingFile } from './outgoingFile';

const EXPORTS = 'exports';

/** The share sheet shows a file under its name on disk, so a stored document needs a copy. */
export const SHARES_BY_COPY: boolean = true;

function stage(name: string, mimeType: string): { file: File; remove(): void; handOver: HandOver } {
  const directory = new Directory(Paths.cache, EXPORTS, uuid());
  directory.create({ intermediates: true });
  // Joining would leave brackets and the like unescaped, which Android's URI parser rejects.
  const file = new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);
  const remove = (): void => deleteIfPresent(directory);
  async function handOver(): Promise<void> {
    try {
      await shareAsync(file.uri, { mimeType });
    } finally {
      // Android may answer while the receiver has yet to read the file. iOS also answers when the person backs out
      // of one receiver, and its sheet may then stay open for another.
      setTimeout(remove, KEEP_EXPORT_MS);
    }
  }
  return { file, remove, handOver };
}

export async function prepareStoredFile(path: string, name: string, mimeType: string): Promise<HandOver> {
  const { file, remove, handOver } = stage(name, mimeType);
  try {
    await fileAt(path).copy(file);
    return handOver;
  } catch (error) {
    remove();
    throw error;
  }
}

export async function createOutgoingFile(name: string, mimeType: string): Promise<OutgoingFile> {
  const { file, remove, handOver } = stage(name, mimeType);
  const writer = createWriter(file);
  return { ...writer, abandon: () => writer.abandon().finally(remove), handOver };
}

export async function clearExports(): Promise<void> {
  deleteIfPresent(new Directory(Paths.cache, EXPORTS));
}
