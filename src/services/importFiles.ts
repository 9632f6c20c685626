import { type ByteSource, CHUNK_BYTES } from '@/domain/bytes';
import { Cancelled, messageOf, Refusal } from '@/domain/errors';
import { detectFileType, type FileType, HEAD_BYTES, importedName } from '@/domain/fileType';
import { formatSize, MEGABYTE } from '@/domain/format';
import { checkImage, DAMAGED_IMAGE } from '@/domain/imageHeader';
import type { LibraryDocument } from '@/domain/items';
import { stopIfCancelled, type Task } from '@/domain/task';
import type { FileStore } from '@/platform/fileStore';
import { reencodeImage } from '@/platform/images';
import type { OpenedFile, PickedFile } from '@/platform/pickedFile';

import { inspectPdf } from './engine';
import type { Library } from './library';

const MAX_FILE_BYTES = 2048 * MEGABYTE;
/** A 48-megapixel photo keeps every pixel. A larger bitmap would not fit in a tablet's memory. */
const MAX_CONVERTED_PIXELS = 50e6;
/** An image is decoded once at this size, to learn whether it can be. */
const TRIAL_PIXELS = 256;
const UNREADABLE = "The file couldn't be read whole. Save it on this device, and import it from there";

export interface ImportResult {
  imported: LibraryDocument[];
  skipped: { name: string; reason: string }[];
}

function checkSize(bytes: number): void {
  if (bytes > MAX_FILE_BYTES) throw new Refusal(`The file is over ${formatSize(MAX_FILE_BYTES)}`);
}

async function convertHeic(file: OpenedFile): Promise<ByteSource> {
  const { width, height } = await checkImage(file, 'heic');
  const scale = Math.min(1, Math.sqrt(MAX_CONVERTED_PIXELS / (width * height)));
  const jpeg = await reencodeImage(file.uri, Math.floor(Math.max(width, height) * scale), 'jpeg').catch(
    () => {
      throw new Refusal("This HEIC photo can't be decoded here. Save it as a JPEG, and import that");
    },
  );
  return { size: jpeg.length, read: async (offset, length) => jpeg.slice(offset, offset + length) };
}

export async function storeBytes(
  source: ByteSource,
  files: FileStore,
  path: string,
  task: Task,
): Promise<void> {
  const writer = await files.create(path);
  try {
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
      stopIfCancelled(task.signal);
      task.report(offset / source.size);
      const length = Math.min(CHUNK_BYTES, source.size - offset);
      const chunk = await source.read(offset, length);
      if (chunk.length < length) throw new Refusal(UNREADABLE);
      await writer.write(chunk);
    }
    await writer.finish();
  } catch (error) {
    await writer.abandon().catch(() => undefined);
    throw error;
  }
}

/**
 * What to store of a picked file, with a HEIC turned into a JPEG, or a Refusal with the reason against it.
 * `uri` leads the image decoder to the file as it was picked.
 */
export async function readPickedFile(
  library: Library,
  picked: PickedFile,
): Promise<{ type: Exclude<FileType, 'heic'>; content: ByteSource; uri: string }> {
  // Opening may download or copy the file, so the size that the picker states is judged first.
  checkSize(picked.size ?? 0);
  await library.requireSpace(picked.size ?? 0);
  const file = await picked.open();
  checkSize(file.size);
  // Android's copy of a file that is only streamed, as by some cloud apps, can come out empty.
  if (file.size === 0 && picked.size) throw new Refusal(UNREADABLE);
  if (file.size === 0) throw new Refusal('The file is empty');
  const type = detectFileType(await file.read(0, HEAD_BYTES));
  if (!type) throw new Refusal('Not a PDF, JPEG, PNG or HEIC file');
  if (type === 'jpeg' || type === 'png') {
    await checkImage(file, type);
    await reencodeImage(file.uri, TRIAL_PIXELS, 'jpeg').catch(() => {
      throw new Refusal(DAMAGED_IMAGE);
    });
  }
  const { uri } = file;
  return type === 'heic'
    ? { type: 'jpeg', content: await convertHeic(file), uri }
    : { type, content: file, uri };
}

export function discardPickedFile(picked: PickedFile): void {
  try {
    picked.discard();
  } catch {
    // The next start removes the copy, and the work that used it must go on.
  }
}

async function importFile(
  library: Library,
  parentId: string,
  picked: PickedFile,
  task: Task,
): Promise<LibraryDocument> {
  const { type, content } = await readPickedFile(library, picked);
  const name = importedName(picked.name, type);
  const kind = type === 'pdf' ? 'pdf' : 'image';
  return library.addDocument(
    { parentId, name, kind, source: 'import', estimatedBytes: content.size },
    async (path) => {
      await storeBytes(content, library.files, path, task);
      const facts = kind === 'pdf' ? await inspectPdf(path) : { pageCount: null, isProtected: false };
      stopIfCancelled(task.signal);
      return facts;
    },
  );
}

/** Imports each file whole or not at all. Cancelling keeps those that have finished. */
export async function importFiles(
  library: Library,
  folderId: string,
  pickedFiles: readonly PickedFile[],
  { signal, report }: Task,
): Promise<ImportResult> {
  const result: ImportResult = { imported: [], skipped: [] };
  for (const [index, picked] of pickedFiles.entries()) {
    const detail =
      pickedFiles.length > 1 ? `${index + 1} of ${pickedFiles.length}: ${picked.name}` : picked.name;
    const reportPart = (fraction: number): void => report((index + fraction) / pickedFiles.length, detail);
    try {
      stopIfCancelled(signal);
      reportPart(0);
      result.imported.push(await importFile(library, folderId, picked, { signal, report: reportPart }));
    } catch (error) {
      if (!(error instanceof Cancelled)) result.skipped.push({ name: picked.name, reason: messageOf(error) });
    }
    discardPickedFile(picked);
  }
  return result;
}
