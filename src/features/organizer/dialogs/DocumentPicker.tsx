import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FilterField } from '@/components/FilterField';
import { cellHeights, FACT_SEPARATOR, ItemCell } from '@/components/items/ItemCell';
import { itemAt, useListing } from '@/components/items/useListing';
import { describeFolderPath, factsOf, whereaboutsOf } from '@/components/items/wording';
import { Label } from '@/components/Label';
import { VirtualList } from '@/components/list/VirtualList';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { hideToast, showError } from '@/components/overlay/Toast';
import { useLayout } from '@/components/useLayout';
import { useTree } from '@/components/useTree';
import { type DocumentKind, type Item, type LibraryDocument, ROOT_ID } from '@/domain/items';
import { filterKey } from '@/domain/names';
import { useSettings } from '@/services/settings';

const SPACING = { padding: 4, gap: 8 };
const TITLES: Record<DocumentKind, string> = { pdf: 'Choose a PDF', image: 'Choose an image' };

/** Resolves with what `accept` makes of the chosen document. When it refuses one, the picker stays for another try. */
export function askForDocument<Result>(
  kind: DocumentKind,
  startFolderId: string,
  accept: (item: LibraryDocument) => Promise<Result>,
): Promise<Result | undefined> {
  return showOverlay<Result>((close) => (
    <DocumentPicker
      kind={kind}
      startFolderId={startFolderId}
      onChoose={(item) => {
        hideToast();
        accept(item).then(close, showError);
      }}
      onCancel={() => close()}
    />
  ));
}

interface DocumentPickerProps {
  kind: DocumentKind;
  startFolderId: string;
  onChoose(item: LibraryDocument): void;
  onCancel(): void;
}

function DocumentPicker({ kind, startFolderId, onChoose, onCancel }: DocumentPickerProps): ReactElement {
  const tree = useTree();
  const { textScale } = useLayout();
  const order = useSettings((settings) => settings.sortOrder);
  const [openId, setOpenId] = useState(startFolderId);
  const [filter, setFilter] = useState('');
  // A filter looks through the whole library.
  const folderId = filterKey(filter) ? ROOT_ID : openId;
  // A new query starts at the top, so its identity is part of the behaviour.
  const query = useMemo(() => ({ folderId, filter, order }), [folderId, filter, order]);
  const { listing, problem, onFirstIndexChange } = useListing(query);
  const count = listing ? listing.folders.length + listing.documentCount : 0;

  const press = (item: Item): void => {
    if (item.kind !== 'folder') return onChoose(item);
    setFilter('');
    setOpenId(item.id);
  };
  const nothingHere = listing?.isFiltered
    ? 'Nothing in the library has that in its name.'
    : 'This folder is empty.';

  return (
    <Dialog title={TITLES[kind]} holdsList buttons={[{ label: 'Cancel', onPress: onCancel }]}>
      <FilterField value={filter} onChange={setFilter} />
      <View style={styles.place}>
        <Button
          label="Up one folder"
          icon="arrow-up"
          iconOnly
          disabled={folderId === ROOT_ID}
          onPress={() => setOpenId(tree.node(folderId).folder.parentId)}
        />
        <Label variant="label" color="secondaryText" numberOfLines={2} style={styles.path}>
          {describeFolderPath(tree, folderId)}
        </Label>
      </View>
      <View style={styles.list}>
        {(problem !== undefined || (listing && count === 0)) && (
          <Label color="secondaryText" style={styles.notice}>
            {problem === undefined ? nothingHere : `This folder can't be read: ${problem}`}
          </Label>
        )}
        {problem === undefined && listing && count > 0 && (
          <VirtualList
            role="list"
            label="Documents"
            spacing={SPACING}
            sections={() => [
              { count, columns: 1, cellHeight: cellHeights(textScale, listing.isFiltered).row },
            ]}
            contentKey={listing.query}
            onFirstIndexChange={onFirstIndexChange}
            renderCell={(index, frame) => {
              const item = itemAt(listing, index);
              return (
                item && (
                  <ItemCell
                    key={item.id}
                    {...frame}
                    item={item}
                    facts={factsOf(tree, item).join(FACT_SEPARATOR)}
                    whereabouts={listing.isFiltered ? whereaboutsOf(tree, item) : undefined}
                    isDisabled={item.kind !== 'folder' && item.kind !== kind}
                    onPress={press}
                  />
                )
              );
            }}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -12 },
  path: { flex: 1 },
  list: { flex: 1, marginHorizontal: -SPACING.padding },
  notice: { padding: 24, textAlign: 'center' },
});
