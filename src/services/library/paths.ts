import { v4 as uuid } from 'uuid';

import type { DocumentFile, DocumentKind } from '@/domain/items';
import { splitExtension } from '@/domain/nameKeys';

/** New paths for a document's bytes. Only the extension comes from its name, for the views that go by it. */
export function newDocumentPaths(
  name: string,
  kind: DocumentKind,
): Pick<DocumentFile, 'filePath' | 'thumbnailPath'> {
  const id = uuid();
  return {
    filePath: `documents/${id}${splitExtension(name, kind).extension.toLowerCase()}`,
    thumbnailPath: `thumbnails/${id}.jpg`,
  };
}

/** Apart from `documents/`, so that a lost database never brings one back as a document. */
export function newBasePath(): string {
  return `bases/${uuid()}.pdf`;
}

/** For a file that only an open document's plan uses. */
export function newScratchPath(extension: 'pdf' | 'jpg' | 'png'): string {
  return `scratch/${uuid()}.${extension}`;
}
