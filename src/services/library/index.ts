import { type Database, openDatabase } from '@/platform/database';
import { files } from '@/platform/files';

import { Library } from './Library';

export type { Library } from './Library';

let library: Library | undefined;
let connection: Database | undefined;

/**
 * Android can make the screen anew while work such as an import carries on, and start-up then runs again.
 * A second library on the same connection would neither wait for that work nor spare its files.
 */
export async function openLibrary(): Promise<Library> {
  const database = await openDatabase();
  if (library && database === connection) return library;
  library = await Library.open({ database, files, now: Date.now });
  connection = database;
  return library;
}

/** The library that start-up opened. No screen shows before it has. */
export function getLibrary(): Library {
  if (!library) throw new Error('The library is not open yet');
  return library;
}
