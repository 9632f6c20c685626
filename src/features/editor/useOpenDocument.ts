import { useEffect, useState } from 'react';

import type { CanvasPage } from '@/components/pages';
import { messageOf } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';
import { closePdf } from '@/services/engine';
import { getLibrary } from '@/services/library';

type OpenDocument =
  | { status: 'opening' }
  | { status: 'failed'; reason: string }
  | { status: 'open'; item: LibraryDocument; pages: CanvasPage[] };

/** The page count comes from the record, so the list is there before the engine has read a byte. */
function pagesOf({ filePath, pageCount }: LibraryDocument): CanvasPage[] {
  return Array.from({ length: pageCount ?? 1 }, (_, pageIndex) => ({
    id: String(pageIndex),
    source: { path: filePath, pageIndex },
    rotation: 0,
  }));
}

export function useOpenDocument(documentId: string): OpenDocument {
  const [opened, setOpened] = useState<OpenDocument>({ status: 'opening' });
  useEffect(() => {
    getLibrary()
      .document(documentId)
      .then(
        (item) => setOpened({ status: 'open', item, pages: pagesOf(item) }),
        (error) => setOpened({ status: 'failed', reason: messageOf(error) }),
      );
  }, [documentId]);

  const path = opened.status === 'open' ? opened.item.filePath : null;
  useEffect(() => (path === null ? undefined : () => closePdf(path)), [path]);
  return opened;
}
