import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-writer.js';

import { type ArchiveEntry, entryBytes } from '@/domain/archivePlan';
import { CHUNK_BYTES } from '@/domain/bytes';
import { stopIfCancelled, type Task } from '@/domain/task';
import type { FileStore, FileWriter } from '@/platform/fileStore';

/** PDFs and photos are compressed already, so entries are stored as they are. That needs no worker or wasm. */
const OPTIONS = { level: 0, useWebWorkers: false };

function streamOf(
  files: FileStore,
  path: string,
  size: number,
  onChunk: (done: number) => void,
): ReadableStream<Uint8Array> {
  let offset = 0;
  return new ReadableStream({
    async pull(controller) {
      if (offset === size) return controller.close();
      onChunk(offset);
      const chunk = await files.read(path, offset, Math.min(CHUNK_BYTES, size - offset));
      if (chunk.length === 0) throw new Error('A document changed while it was being exported');
      offset += chunk.length;
      controller.enqueue(chunk);
    },
  });
}

/** Streams a ZIP into `output`, as ZIP64 where it must. Returns the paths left out because their file is missing. */
export async function writeZip(
  files: FileStore,
  entries: readonly ArchiveEntry[],
  output: Pick<FileWriter, 'write'>,
  { signal, report }: Task,
): Promise<string[]> {
  const zip = new ZipWriter(
    new WritableStream<Uint8Array>({ write: (chunk) => output.write(chunk) }),
    OPTIONS,
  );
  const totalBytes = entries.reduce((sum, entry) => sum + entryBytes(entry), 0);
  const missing: string[] = [];
  let doneBytes = 0;
  for (const entry of entries) {
    const { path, item } = entry;
    const advance = (bytes: number): void => {
      stopIfCancelled(signal);
      report((doneBytes + bytes) / totalBytes, item.name);
    };
    advance(0);
    const lastModDate = new Date(item.updatedAt);
    if (item.kind === 'folder') await zip.add(path, undefined, { directory: true, lastModDate });
    else {
      const size = await files.sizeOf(item.filePath);
      if (size === null) missing.push(path);
      else {
        // With its size known, an entry gets ZIP64 fields only if it needs them.
        const content = { readable: streamOf(files, item.filePath, size, advance), size };
        await zip.add(path, content, { lastModDate });
      }
    }
    doneBytes += entryBytes(entry);
  }
  await zip.close();
  return missing;
}
