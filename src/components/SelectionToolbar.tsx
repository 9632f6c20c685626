import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/domain/format';

import { Button } from './Button';
import { Label } from './Label';
import { RADIUS, themedStyles } from './theme';

interface SelectionToolbarProps {
  count: number;
  /** There is no room for the words "Select all". */
  iconOnly: boolean;
  onSelectAll(): void;
  onSelectNone(): void;
  /** The buttons that act on the selection. */
  children?: ReactNode;
}

export function SelectionToolbar({
  count,
  iconOnly,
  onSelectAll,
  onSelectNone,
  children,
}: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <Label aria-live="polite" variant="row" color="accent" style={styles.count}>
        {formatNumber(count)} selected
      </Label>
      <Button label="Select all" icon="select-all" iconOnly={iconOnly} onPress={onSelectAll} />
      <Button label="Select none" icon="select-off" iconOnly disabled={count === 0} onPress={onSelectNone} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginHorizontal: 4,
    marginBottom: 6,
    padding: 4,
    borderRadius: RADIUS.card,
    backgroundColor: theme.accentTint,
  },
  count: { flexGrow: 1, paddingHorizontal: 10 },
}));
