import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { showError } from '@/components/overlay/Toast';
import { RADIUS, themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { formatNumber } from '@/domain/format';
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
  const styles = useStyles();
  const { textScale } = useLayout();
  const items = useSelection((selection) => selection.items);
  const iconOnly = width < LABELS_FROM * textScale;
  const actions = Object.values(groupActions([...items.values()], query.folderId === TRASH_ID));
  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <Label aria-live="polite" variant="row" color="accent" style={styles.count}>
        {formatNumber(items.size)} selected
      </Label>
      <Button label="Select all" icon="select-all" iconOnly={iconOnly} onPress={() => selectAll(query)} />
      <Button
        label="Select none"
        icon="select-off"
        iconOnly
        disabled={items.size === 0}
        onPress={() => deselect(() => true)}
      />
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
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: 4,
    marginBottom: 6,
    padding: 4,
    borderRadius: RADIUS.card,
    backgroundColor: theme.accentTint,
  },
  count: { flexGrow: 1, paddingHorizontal: 10 },
}));
