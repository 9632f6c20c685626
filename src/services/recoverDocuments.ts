import { detectFileType, HEAD_BYTES, importedName } from '@/domain/fileType';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import { writeFile } from '@/platform/fileStore';

import { inspectPdf } from './engine';
import type { Library } from './library';

const FOLDER_NAME = 'Recovered';
/** Lists the files to bring back for as long as the work lasts, so that the next start can finish it. */
const WORK_LIST = 'recovery/paths.txt';
const UNKNOWN_PAGES = { pageCount: null, isProtected: false };

async function pathsToRecover({ files, wasCreated }: Library): Promise<string[]> {
  if (wasCreated) {
    const paths = await files.list('documents');
    if (paths.length > 0) await writeFile(files, WORK_LIST, new TextEncoder().encode(paths.join('\n')));
    return paths;
  }
  const size = await files.sizeOf(WORK_LIST);
  return size === null ? [] : new TextDecoder().decode(await files.read(WORK_LIST, 0, size)).split('\n');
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
  const paths = await pathsToRecover(library);
  if (paths.length === 0) return;
  const known = await library.documentsIn([ROOT_ID, TRASH_ID].flatMap((id) => library.tree.subtreeIds(id)));
  const knownPaths = new Set(known.map(({ filePath }) => filePath));
  for (const [index, path] of paths.entries()) {
    if (!knownPaths.has(path) && (await library.files.sizeOf(path)))
      await adopt(library, path, `${FOLDER_NAME} ${index + 1}`);
  }
  await library.files.remove(WORK_LIST);
}
