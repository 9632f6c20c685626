import { v4 as uuid } from 'uuid';

import { files } from './files';
import { type HandOver, KEEP_EXPORT_MS, type OutgoingFile } from './outgoingFile';

const EXPORTS = 'exports';

/** A download is given its name, so it reads the stored file itself. */
export const SHARES_BY_COPY: boolean = false;

async function download(path: string, name: string): Promise<void> {
  const { uri, release } = await files.display(path);
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  setTimeout(release, KEEP_EXPORT_MS);
}

export async function prepareStoredFile(path: string, name: string, _mimeType: string): Promise<HandOver> {
  return () => download(path, name);
}

export async function createOutgoingFile(name: string, _mimeType: string): Promise<OutgoingFile> {
  const path = `${EXPORTS}/${uuid()}.zip`;
  return {
    ...(await files.create(path)),
    async handOver() {
      // A page is not told when its download ends.
      setTimeout(() => void files.remove(path), KEEP_EXPORT_MS);
      await download(path, name);
    },
  };
}

export async function clearExports(): Promise<void> {
  // The whole directory, since a listing leaves out an interrupted export.
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(EXPORTS, { create: true });
  await root.removeEntry(EXPORTS, { recursive: true });
}
