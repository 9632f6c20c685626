import { File, FileMode, Paths } from 'expo-file-system';

import type { FileWriter } from './fileStore';

export const UNFINISHED = '.part';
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
