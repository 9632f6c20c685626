import { clearConvertedImages } from '@/platform/images';
import { clearPickedFiles } from '@/platform/picker';

import { clearLeftoverExports } from './exportItems';
import { getLibrary } from './library';
import { recoverDocuments } from './recoverDocuments';

async function clearLeftovers(): Promise<void> {
  clearPickedFiles();
  await Promise.all([clearConvertedImages(), clearLeftoverExports()]);
}

/** Runs once after start-up: removes temporary copies, and brings back the files of a lost database. */
export async function tidyTransfers(): Promise<void> {
  // A leftover that will not go is tried again at the next start.
  await Promise.all([clearLeftovers().catch(() => undefined), recoverDocuments(getLibrary())]);
}
