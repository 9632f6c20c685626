import { type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ReorderGhost } from '@/components/list/ReorderableList';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { messageOf } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/items';
import { getLibrary } from '@/services/library';
import { mergeSourcesOf } from '@/services/mergeDocuments';

import { MergeForm } from '../components/MergeForm';

export function MergeScreen({ navigation, route }: ScreenProps<'Merge'>): ReactElement {
  const { documentIds, folderId } = route.params;
  const [sources, setSources] = useState<readonly LibraryDocument[]>();
  const [problem, setProblem] = useState<string>();
  useEffect(() => {
    mergeSourcesOf(getLibrary(), documentIds).then(setSources, (error: unknown) =>
      setProblem(messageOf(error)),
    );
  }, [documentIds]);

  return (
    <>
      <Screen>
        <Header title="Merge PDFs" onBack={() => navigation.goBack()} />
        {problem !== undefined && (
          <EmptyState icon="file-alert-outline" title={problem} message="Go back and choose other PDFs." />
        )}
        {sources && (
          <MergeForm
            picked={sources}
            folderId={folderId}
            onMerged={({ id }) => navigation.popTo('Library', { newDocumentId: id })}
          />
        )}
      </Screen>
      <ReorderGhost icon="file-document-outline" />
    </>
  );
}
