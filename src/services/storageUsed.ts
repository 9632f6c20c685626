import type { FileStore } from '@/platform/fileStore';

const WORKING_DIRECTORIES = ['bases', 'signatures'];
/** A tablet reads sizes synchronously, so the count gives way to taps after this many. */
const FILES_IN_A_TURN = 200;

/** A stored file never changes, so each is measured once. */
const sizeByPath = new Map<string, number>();

/** The bytes that no folder counts: the copies that keep annotations editable, and signatures. */
export async function measureWorkingFiles(files: FileStore, signal: AbortSignal): Promise<number> {
  const paths = (await Promise.all(WORKING_DIRECTORIES.map((directory) => files.list(directory)))).flat();
  let total = 0;
  let measured = 0;
  for (const path of paths) {
    if (signal.aborted) break;
    if (!sizeByPath.has(path)) {
      const size = await files.sizeOf(path);
      if (size !== null) sizeByPath.set(path, size);
      if (++measured % FILES_IN_A_TURN === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    total += sizeByPath.get(path) ?? 0;
  }
  return total;
}
