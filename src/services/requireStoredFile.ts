import { refusalAbout } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';

import type { Library } from './library';

/** For work on several files, where the engine's own error would not say which one has gone. */
export async function requireStoredFile(
  library: Library,
  { name, filePath }: LibraryDocument,
): Promise<void> {
  if ((await library.files.sizeOf(filePath)) === null) throw refusalAbout(name, 'The file is missing');
}
