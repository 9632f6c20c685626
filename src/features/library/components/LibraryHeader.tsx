import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { hideToast, showError, showToast } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header } from '@/components/Screen';
import { importInto } from '@/components/transfer';
import { useLayout } from '@/components/useLayout';
import { getLibrary } from '@/services/library';
import { mergeSourcesOf } from '@/services/mergeDocuments';

import { askForNewFolder } from '../dialogs/NewFolderDialog';
import { enterDestination, useBrowsing } from '../store/place';
import { endSelecting, selectedItems, startSelecting, useSelection } from '../store/selection';

const LABELS_FROM = { main: 780, all: 1000 };

export function LibraryHeader(): ReactElement {
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const { width, textScale, isNarrow } = useLayout();
  const isSelecting = useSelection((selection) => selection.isSelecting);
  const main = { variant: 'header', iconOnly: width < LABELS_FROM.main * textScale } as const;
  const other = { variant: 'header', iconOnly: width < LABELS_FROM.all * textScale } as const;
  const merge = async (): Promise<void> => {
    const items = selectedItems();
    const stranger = items.find(({ kind }) => kind !== 'pdf');
    if (stranger || items.length < 2) {
      startSelecting();
      const lead = stranger ? `"${stranger.name}" isn't a PDF. ` : '';
      return showToast({ message: `${lead}Select 2 or more PDFs, then tap Merge` });
    }
    const documentIds = items.map(({ id }) => id);
    // Refused here, the selection is still there to be put right.
    await mergeSourcesOf(getLibrary(), documentIds);
    hideToast();
    navigation.navigate('Merge', { documentIds, folderId: enterDestination() });
    endSelecting();
    // A filter could hide the new document.
    useBrowsing.setState({ filter: '' });
  };
  return (
    <Header title="Tablet Pdf Editor">
      <Button
        {...main}
        label="New folder"
        icon="folder-plus-outline"
        onPress={() => void askForNewFolder(enterDestination())}
      />
      <Button
        {...main}
        label="Import"
        icon="tray-arrow-down"
        onPress={() => void importInto(enterDestination())}
      />
      {/* A narrow header has room for one of Web to PDF and Merge, and Merge needs a selection. */}
      {!(isNarrow && isSelecting) && (
        <Button
          {...main}
          label="Web to PDF"
          icon="web"
          onPress={() => navigation.navigate('WebCapture', { folderId: enterDestination() })}
        />
      )}
      {(!isNarrow || isSelecting) && (
        <Button {...other} label="Merge" icon="call-merge" onPress={() => void merge().catch(showError)} />
      )}
      <Button
        {...other}
        label="Select"
        icon="check-circle-outline"
        active={isSelecting}
        onPress={isSelecting ? endSelecting : startSelecting}
      />
      <Button
        {...other}
        label="Settings"
        icon="cog-outline"
        onPress={() => navigation.navigate('Settings')}
      />
    </Header>
  );
}
