import { clearConvertedImages } from '@/platform/images';
import { clearPickedFiles } from '@/platform/picker';
import { clearPrintedFiles } from '@/platform/printer';
import { clearStoredSiteData } from '@/platform/siteData';

import { clearLeftoverExports } from './exportItems';
import { getLibrary } from './library';
import { recoverDocuments } from './recoverDocuments';

const CLEARERS = [
  clearPickedFiles,
  clearConvertedImages,
  clearLeftoverExports,
  clearPrintedFiles,
  clearStoredSiteData,
];

/** Runs once after start-up: removes temporary copies, and brings back the files of a lost database. */
export async function tidyTransfers(): Promise<void> {
  // A leftover that will not go is tried again at the next start.
  const clearing = Promise.allSettled(CLEARERS.map(async (clear) => clear()));
  await Promise.all([clearing, recoverDocuments(getLibrary())]);
}
