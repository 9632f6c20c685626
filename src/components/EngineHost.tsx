import type { ReactElement } from 'react';

import { EngineView } from '@/platform/engineView';
import { useEngine } from '@/services/engine';

/** Holds the hidden engine page. Mounted once, at the root. */
export function EngineHost(): ReactElement | null {
  const connection = useEngine((state) => state.connection);
  return connection && <EngineView key={connection.id} link={connection} />;
}
