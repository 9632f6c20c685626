import { storedTypeOf } from '@/domain/fileType';
import type { LibraryDocument } from '@/domain/items';
import { stopIfCancelled } from '@/domain/task';
import { writeFile } from '@/platform/fileStore';
import { reencodeImage } from '@/platform/images';

import { renderThumbnail } from './engine';
import { getLibrary, type Library } from './library';

/** Fills a grid card's width at twice the density, for an upright page. */
const LONG_SIDE_PIXELS = 480;
const DRAWN_AT_ONCE = 2;
const ADDRESSES_KEPT = 1000;

interface Request {
  item: LibraryDocument;
  watchers: Set<() => void>;
  controller: AbortController;
}

// Both are keyed by thumbnail path. The addresses run from the least to the most recently shown.
const addresses = new Map<string, { uri: string; release(): void }>();
const requests = new Map<string, Request>();

const waitingTurns: (() => void)[] = [];
let drawingCount = 0;

async function inTurn(work: () => Promise<void>): Promise<void> {
  if (drawingCount < DRAWN_AT_ONCE) drawingCount++;
  else await new Promise<void>((resolve) => waitingTurns.push(resolve));
  try {
    await work();
  } finally {
    const next = waitingTurns.shift();
    if (next) next();
    else drawingCount--;
  }
}

async function render(library: Library, item: LibraryDocument, signal: AbortSignal): Promise<Uint8Array> {
  const type = storedTypeOf(item.name);
  if (item.kind === 'pdf') return renderThumbnail(item.filePath, LONG_SIDE_PIXELS, signal);
  const { uri, release } = await library.files.display(item.filePath);
  // As a JPEG, a PNG's transparent parts would turn black.
  return reencodeImage(uri, LONG_SIDE_PIXELS, type === 'png' ? 'png' : 'jpeg').finally(release);
}

async function draw(library: Library, item: LibraryDocument, signal: AbortSignal): Promise<void> {
  const isCurrent = async (): Promise<boolean> =>
    (await library.documentsById([item.id]))[0]?.thumbnailPath === item.thumbnailPath;
  stopIfCancelled(signal);
  const bytes = await render(library, item, signal);
  await library.requireSpace(bytes.length);
  if (!(await isCurrent())) return;
  await writeFile(library.files, item.thumbnailPath, bytes);
  // A purge during the write found no thumbnail to delete.
  if (!(await isCurrent())) await library.files.remove(item.thumbnailPath);
}

async function fulfil(request: Request): Promise<void> {
  const { item, watchers } = request;
  const { signal } = request.controller;
  const path = item.thumbnailPath;
  try {
    const library = getLibrary();
    const isStored = async (): Promise<boolean> => (await library.files.sizeOf(path)) !== null;
    if (!(await isStored())) await inTurn(() => draw(library, item, signal));
    if (await isStored()) addresses.set(path, await library.files.display(path));
  } catch {
    // The icon stays, and the next showing tries again. Opening the document says what is wrong with it.
    if (signal.aborted && watchers.size > 0) {
      request.controller = new AbortController();
      return fulfil(request);
    }
  }
  requests.delete(path);
  for (const [oldestPath, oldest] of addresses) {
    if (addresses.size <= ADDRESSES_KEPT) break;
    addresses.delete(oldestPath);
    oldest.release();
  }
  for (const watcher of watchers) watcher();
}

/** The address of a thumbnail that is ready to show. */
export function thumbnailUri(thumbnailPath: string): string | undefined {
  return addresses.get(thumbnailPath)?.uri;
}

/** Finds or draws the thumbnail, then calls `onSettled`. The work stops when nobody watches any more. */
export function watchThumbnail(item: LibraryDocument, onSettled: () => void): () => void {
  const path = item.thumbnailPath;
  const address = addresses.get(path);
  if (address) {
    addresses.delete(path);
    addresses.set(path, address);
    return () => undefined;
  }
  const running = requests.get(path);
  const request = running ?? { item, watchers: new Set<() => void>(), controller: new AbortController() };
  request.watchers.add(onSettled);
  if (!running) {
    requests.set(path, request);
    void fulfil(request);
  }
  return () => {
    request.watchers.delete(onSettled);
    if (request.watchers.size === 0) request.controller.abort();
  };
}
