import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showToast } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header } from '@/components/Screen';
import { importInto } from '@/components/transfer';
import { useLayout } from '@/components/useLayout';

import { askForNewFolder } from '../dialogs/NewFolderDialog';
import { enterDestination } from '../store/place';
import { endSelecting, selectedItems, startSelecting, useSelection } from '../store/selection';

const LABELS_FROM = { main: 780, all: 1000 };

export function LibraryHeader(): ReactElement {
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  const { width, textScale, isNarrow } = useLayout();
  const isSelecting = useSelection((selection) => selection.isSelecting);
  const main = { variant: 'header', iconOnly: width < LABELS_FROM.main * textScale } as const;
  const other = { variant: 'header', iconOnly: width < LABELS_FROM.all * textScale } as const;
  const merge = (): void => {
    const items = selectedItems();
    if (items.length < 2 || items.some(({ kind }) => kind !== 'pdf')) {
      startSelecting();
      return showToast({
        message: `Select 2 or more PDFs${items.length < 2 ? '' : ' and nothing else'}, then tap Merge`,
      });
    }
    navigation.navigate('Merge', { documentIds: items.map(({ id }) => id), folderId: enterDestination() });
    endSelecting();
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
      {(!isNarrow || isSelecting) && <Button {...other} label="Merge" icon="call-merge" onPress={merge} />}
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
