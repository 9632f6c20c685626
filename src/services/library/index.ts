import { openDatabase } from '@/platform/database';
import { files } from '@/platform/files';

import { Library } from './Library';

export type { Library } from './Library';

let library: Library | undefined;

export async function openLibrary(): Promise<Library> {
  library = await Library.open({ database: await openDatabase(), files, now: Date.now });
  return library;
}

/** The library that start-up opened. No screen shows before it has. */
export function getLibrary(): Library {
  if (!library) throw new Error('The library is not open yet');
  return library;
}
