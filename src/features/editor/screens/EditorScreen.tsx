import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';

import { Workspace } from '../components/Workspace';
import { useOpenDocument } from '../useOpenDocument';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const opened = useOpenDocument(route.params.documentId);
  return (
    <Screen>
      {opened.status === 'open' ? (
        <Workspace />
      ) : (
        <Header flat title="PDF" onBack={() => navigation.goBack()} />
      )}
      {opened.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title={opened.reason}
          message="Go back and choose another document."
        />
      )}
    </Screen>
  );
}
