import type { FileStore } from '@/platform/fileStore';

const WORKING_DIRECTORIES = ['bases', 'signatures'];
/** A tablet reads sizes synchronously, so the count gives way to taps after this many. */
const FILES_IN_A_TURN = 200;

/** A stored file never changes, so each is measured once. */
const sizeByPath = new Map<string, number>();

/** The bytes that no folder counts: the copies that keep annotations editable, and signatures. */
export async function measureWorkingFiles(files: FileStore, signal: AbortSignal): Promise<number> {
  const paths = (await Promise.all(WORKING_DIRECTORIES.map((directory) => files.list(directory)))).flat();
  const unmeasured = paths.filter((path) => !sizeByPath.has(path));
  const measure = async (path: string): Promise<void> => {
    const size = await files.sizeOf(path);
    if (size !== null) sizeByPath.set(path, size);
  };
  for (let start = 0; start < unmeasured.length && !signal.aborted; start += FILES_IN_A_TURN) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    await Promise.all(unmeasured.slice(start, start + FILES_IN_A_TURN).map(measure));
  }
  return paths.reduce((total, path) => total + (sizeByPath.get(path) ?? 0), 0);
}
