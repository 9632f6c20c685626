import { useEffect, useState } from 'react';

import { messageOf } from '@/domain/errors';
import { type EditSession, openEditSession } from '@/services/editing';

type OpenDocument =
  { status: 'opening' } | { status: 'failed'; reason: string } | { status: 'open'; session: EditSession };

export function useOpenDocument(documentId: string): OpenDocument {
  const [opened, setOpened] = useState<OpenDocument>({ status: 'opening' });
  useEffect(() => {
    const opening = openEditSession(documentId);
    opening.then(
      (session) => setOpened({ status: 'open', session }),
      (error) => setOpened({ status: 'failed', reason: messageOf(error) }),
    );
    return () =>
      void opening.then(
        (session) => session.close(),
        () => undefined,
      );
  }, [documentId]);
  return opened;
}
