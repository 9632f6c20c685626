import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showError } from '@/components/overlay/Toast';
import { SelectionToolbar } from '@/components/SelectionToolbar';
import { useLayout } from '@/components/useLayout';
import { TRASH_ID } from '@/domain/items';
import { getLibrary } from '@/services/library';
import { type ListingQuery, readListing } from '@/services/library/listing';

import { groupActions } from '../itemMenu';
import { deselect, endSelecting, select, useSelection } from '../store/selection';

const LABELS_FROM = 700;

/** Selects all that the query shows, also what has not been scrolled to. */
function selectAll(query: ListingQuery): void {
  readListing(getLibrary(), query).then(
    ({ folders, documents }) => select([...folders, ...documents]),
    showError,
  );
}

export function SelectionBar({ query, width }: { query: ListingQuery; width: number }): ReactElement {
  const { textScale } = useLayout();
  const items = useSelection((selection) => selection.items);
  const iconOnly = width < LABELS_FROM * textScale;
  const actions = Object.values(groupActions([...items.values()], query.folderId === TRASH_ID));
  return (
    <SelectionToolbar
      count={items.size}
      iconOnly={iconOnly}
      onSelectAll={() => selectAll(query)}
      onSelectNone={() => deselect(() => true)}
    >
      {actions.map(({ label, icon, onPress }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          iconOnly={iconOnly}
          disabled={items.size === 0}
          onPress={() => onPress()}
        />
      ))}
      <Button label="Done" variant="primary" onPress={endSelecting} />
    </SelectionToolbar>
  );
}
