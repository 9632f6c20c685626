import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { loadFonts } from '@/components/fonts';
import { showError } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { messageOf, Refusal } from '@/domain/errors';
import { becomeOnlyInstance } from '@/platform/singleInstance';
import { startEngine } from '@/services/engine';
import { getLibrary, openLibrary } from '@/services/library';
import { loadLibraryView } from '@/services/libraryView';
import { loadSettings } from '@/services/settings';
import { tidyTransfers } from '@/services/tidyTransfers';

type Stage = { name: 'starting' | 'openElsewhere' | 'ready' } | { name: 'failed'; error: unknown };

/** Long enough for the first screen to read what it shows. */
const TIDY_AFTER_MS = 300;

void preventAutoHideAsync();

async function start(setStage: (stage: Stage) => void): Promise<void> {
  // The system's font will do if the app's cannot be loaded.
  const fonts = loadFonts().catch(() => undefined);
  try {
    await becomeOnlyInstance(() => setStage({ name: 'openElsewhere' }));
    await Promise.all([openLibrary(), loadSettings(), loadLibraryView(), fonts]);
    setStage({ name: 'ready' });
  } catch (error) {
    await fonts;
    setStage({ name: 'failed', error });
  }
}

async function finishStarting(): Promise<void> {
  await Promise.all([getLibrary().tidy(), tidyTransfers()]).catch(showError);
  // Last, because tidying deletes files that Android's WebView would hold open.
  startEngine();
}

/** Shows its children once the library is open and the settings are read, so that no layout flips after launch. */
export function StartUp({ children }: { children: ReactNode }): ReactElement {
  const [stage, setStage] = useState<Stage>({ name: 'starting' });
  useEffect(() => void start(setStage), []);
  useEffect(() => {
    if (stage.name !== 'starting') hideSplashScreen();
    if (stage.name !== 'ready') return;
    const timer = setTimeout(finishStarting, TIDY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  if (stage.name === 'ready') return <>{children}</>;
  return (
    <Screen>
      {stage.name === 'openElsewhere' && (
        <EmptyState
          icon="tab"
          title="The library is open in another tab"
          message="Close that tab, and the library will open here."
        />
      )}
      {stage.name === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="The library can't be opened"
          message={
            stage.error instanceof Refusal
              ? stage.error.message
              : `Your documents have not been touched. The cause: ${messageOf(stage.error)}`
          }
        >
          {/* A reload, because the browser's SQLite worker stays broken once it has failed to open its storage. */}
          <Button label="Retry" variant="gradient" onPress={() => void reloadAppAsync().catch(showError)} />
        </EmptyState>
      )}
    </Screen>
  );
}
