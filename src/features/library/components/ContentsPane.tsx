import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useListing } from '@/components/items/useListing';
import type { ScreenProps } from '@/components/routes';
import { importInto } from '@/components/transfer';
import { ROOT_ID, TRASH_ID } from '@/domain/items';
import type { SortOrder } from '@/domain/sorting';
import { TRASH_DAYS } from '@/domain/trash';
import type { Listing } from '@/services/library/listing';
import { useSettings } from '@/services/settings';

import { useBrowsing, useCurrentFolderId } from '../store/place';
import { useSelection } from '../store/selection';
import { ContentsList } from './ContentsList';
import { ContentsToolbar } from './ContentsToolbar';
import { SelectionBar } from './SelectionBar';

const LAST_DELETED_FIRST: SortOrder = { field: 'date', descending: true };

export function ContentsPane({ width }: { width: number }): ReactElement {
  const folderId = useCurrentFolderId();
  const filter = useBrowsing((browsing) => browsing.filter);
  const sortOrder = useSettings((settings) => settings.sortOrder);
  const isSelecting = useSelection((selection) => selection.isSelecting);
  // A new query starts at the top, so its identity is part of the behaviour.
  const query = useMemo(
    () => ({ folderId, filter, order: folderId === TRASH_ID ? LAST_DELETED_FIRST : sortOrder }),
    [folderId, filter, sortOrder],
  );
  const { listing, problem, onFirstIndexChange } = useListing(query, !useIsFocused());

  return (
    <View style={styles.fill}>
      <ContentsToolbar width={width} />
      {isSelecting && <SelectionBar query={query} width={width} />}
      {problem !== undefined ? (
        <EmptyState
          icon="alert-circle-outline"
          title="This folder can't be read"
          message={`Open it again to retry. The cause: ${problem}`}
        />
      ) : (
        listing && (
          <View testID="contents" style={styles.fill}>
            {listing.folders.length + listing.documentCount > 0 ? (
              <ContentsList listing={listing} onFirstIndexChange={onFirstIndexChange} />
            ) : (
              <NothingHere listing={listing} />
            )}
          </View>
        )
      )}
    </View>
  );
}

function NothingHere({ listing: { query, isFiltered } }: { listing: Listing }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  if (isFiltered) {
    const place = query.folderId === TRASH_ID ? 'in Trash' : 'in this folder or under it';
    return (
      <EmptyState
        icon="magnify"
        title="No matches"
        message={`No name ${place} contains "${query.filter.trim()}".`}
      />
    );
  }
  if (query.folderId === TRASH_ID) {
    return (
      <EmptyState
        icon="trash-can-outline"
        title="Trash is empty"
        message={`What you delete stays here for ${TRASH_DAYS} days.`}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title="No documents yet"
      message={
        query.folderId === ROOT_ID
          ? 'Import PDFs and photos. They stay on this device.'
          : 'Import some, or drag them onto this folder in the tree.'
      }
    >
      <Button
        label="Import"
        icon="tray-arrow-down"
        variant="gradient"
        onPress={() => void importInto(query.folderId)}
      />
      <Button
        label="Web to PDF"
        icon="web"
        variant="gradient"
        onPress={() => navigation.navigate('WebCapture', { folderId: query.folderId })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
