import { useEffect, useState } from 'react';

import type { LibraryDocument } from '@/domain/items';
import { loadPicture } from '@/platform/images';
import type { Picture } from '@/platform/picture';
import { getLibrary } from '@/services/library';

/** The largest texture that every supported tablet can draw. */
const LONG_SIDE_PIXELS = 4096;

type StoredImage =
  | { status: 'loading' | 'failed'; item?: LibraryDocument }
  | { status: 'ready'; item: LibraryDocument; picture: Picture };

function load(documentId: string, onChange: (image: StoredImage) => void): () => void {
  const held: { release(): void }[] = [];
  let isWanted = true;
  let item: LibraryDocument | undefined;
  const publish = (image: StoredImage): void => {
    if (isWanted) onChange(image);
  };
  const open = async (): Promise<void> => {
    const library = getLibrary();
    item = await library.document(documentId);
    publish({ status: 'loading', item });
    const address = await library.files.display(item.filePath);
    held.push(address);
    const picture = await loadPicture(address.uri, LONG_SIDE_PIXELS);
    held.push(picture);
    publish({ status: 'ready', item, picture });
  };
  const opening = open().catch(() => publish({ status: 'failed', item }));
  return () => {
    isWanted = false;
    void opening.then(() => held.forEach((resource) => resource.release()));
  };
}

export function useStoredImage(documentId: string): [image: StoredImage, retry: () => void] {
  const [image, setImage] = useState<StoredImage>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => load(documentId, setImage), [documentId, attempt]);
  return [image, () => setAttempt(attempt + 1)];
}
