// Bundled into the page of tests/browser/contracts.spec.ts, where each import finds the browser's version.
import { openDatabase } from '@/platform/database';
import { files } from '@/platform/files';
import * as images from '@/platform/images';
import * as picker from '@/platform/picker';
import * as share from '@/platform/share';

import { casesOf, CONTRACTS } from './cases';

window.runCase = async (index, png) => {
  const { received } = window;
  const platform = { files, database: await openDatabase(), picker, share, received, images, png };
  return casesOf(CONTRACTS)[index].run(platform);
};
