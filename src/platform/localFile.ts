import { type File, FileMode } from 'expo-file-system';

export function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function deleteIfPresent(entry: { exists: boolean; delete(): void }): void {
  if (entry.exists) entry.delete();
}
