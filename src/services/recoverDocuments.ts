import { detectFileType, HEAD_BYTES, importedName } from '@/domain/fileType';
import { ROOT_ID } from '@/domain/items';
import { type FileStore, writeFile } from '@/platform/fileStore';

import { inspectPdf } from './engine';
import type { Library } from './library';
import { readAll } from './library/reads';

const FOLDER_NAME = 'Recovered';
/** Lists the files to bring back for as long as the work lasts, so that the next start can finish it. */
const WORK_LIST = 'recovery/paths.txt';
const UNKNOWN_PAGES = { pageCount: null, isProtected: false };

async function readWorkList(files: FileStore): Promise<string[]> {
  const size = await files.sizeOf(WORK_LIST);
  return size === null ? [] : new TextDecoder().decode(await files.read(WORK_LIST, 0, size)).split('\n');
}

/** The files of documents, and those being written or deleted, as by an import that has already begun. */
function readClaimedPaths(library: Library): Promise<Set<string>> {
  return library.read(
    async (database) =>
      new Set([
        ...(await readAll<string>(database, 'file_path', 'documents')),
        ...(await readAll<string>(database, 'path', 'loose_files')),
      ]),
  );
}

/** A file that cannot be read becomes a document too, so that it can be exported. */
async function adopt(library: Library, path: string, stem: string): Promise<void> {
  const type = detectFileType(await library.files.read(path, 0, HEAD_BYTES)) ?? 'pdf';
  const kind = type === 'pdf' ? 'pdf' : 'image';
  const facts = kind === 'pdf' ? await inspectPdf(path).catch(() => UNKNOWN_PAGES) : UNKNOWN_PAGES;
  const folder =
    library.tree.childrenOf(ROOT_ID).find(({ name }) => name === FOLDER_NAME) ??
    (await library.createFolder(ROOT_ID, FOLDER_NAME, 'amber'));
  await library.adoptFile({ parentId: folder.id, name: importedName(stem, type), kind }, path, facts);
}

/** Brings the files of a lost database back into one folder. Their names were only in the database. */
export async function recoverDocuments(library: Library): Promise<void> {
  const { files, wasCreated } = library;
  const candidates = await (wasCreated ? files.list('documents') : readWorkList(files));
  if (candidates.length === 0) return;
  const claimed = await readClaimedPaths(library);
  const paths = candidates.filter((path) => !claimed.has(path));
  if (wasCreated && paths.length > 0)
    await writeFile(files, WORK_LIST, new TextEncoder().encode(paths.join('\n')));
  const doneCount = wasCreated ? 0 : candidates.length - paths.length;
  for (const [index, path] of paths.entries()) {
    if (await files.sizeOf(path)) await adopt(library, path, `${FOLDER_NAME} ${doneCount + index + 1}`);
  }
  await files.remove(WORK_LIST);
}
