import { useEffect, useState } from 'react';

import { getLibrary } from '@/services/library';

/** An address at which an image view can show a stored file. Null until it is known, and for a missing file. */
export function useFileUri(path: string): string | null {
  const [shown, setShown] = useState<{ path: string; uri: string } | null>(null);
  useEffect(() => {
    let isWanted = true;
    const opening = getLibrary()
      .files.display(path)
      .catch(() => null);
    void opening.then((address) => isWanted && address && setShown({ path, uri: address.uri }));
    return () => {
      isWanted = false;
      void opening.then((address) => address?.release());
    };
  }, [path]);
  return shown?.path === path ? shown.uri : null;
}
