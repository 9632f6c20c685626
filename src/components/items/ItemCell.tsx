import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/items';

import { Button } from '../Button';
import { Label } from '../Label';
import { CellCard, type CellState, SelectionMark } from '../list/CellCard';
import type { SpokenAction } from '../list/spokenActions';
import type { Rect } from '../measure';
import { RADIUS, TOUCH_TARGET } from '../theme';
import { Thumbnail } from '../Thumbnail';
import { ItemTile } from './ItemTile';

const PICTURE_HEIGHT = 148;
export const FACT_SEPARATOR = ' · ';

/** The heights of a row and of a grid card, with or without a line for the item's whereabouts. */
export function cellHeights(textScale: number, hasWhereabouts: boolean): { row: number; card: number } {
  const details = hasWhereabouts ? 32 : 16;
  return {
    row: Math.max(TOUCH_TARGET, (22 + details) * textScale) + 20,
    card: PICTURE_HEIGHT + (40 + details) * textScale + 22,
  };
}

interface ItemCellProps extends Rect, CellState {
  item: Item;
  isCard?: boolean;
  facts: string;
  whereabouts?: string;
  actionsFor?(item: Item): readonly SpokenAction[];
  onPress?(item: Item, anchor: View | null): void;
  onFocus?(item: Item): void;
  /** Adds the button of the item's menu, outside select mode. */
  onMenu?(item: Item, anchor: View | null): void;
  /** Other buttons at the end of a row. */
  children?: ReactNode;
}

/** A folder or a document, as a row or as a grid card. */
export const ItemCell = memo(function ItemCell(props: ItemCellProps): ReactElement {
  const { item, isCard, facts, whereabouts, actionsFor, onPress, onFocus, onMenu, children } = props;
  const { isSelected, isCarried, isDisabled, light } = props;
  return (
    <CellCard
      frame={props}
      label={[item.name, ...facts.split(FACT_SEPARATOR), whereabouts].filter(Boolean).join(', ')}
      actions={actionsFor?.(item)}
      onPress={(anchor) => onPress?.(item, anchor)}
      onFocus={() => onFocus?.(item)}
      style={!isCard && styles.row}
      {...{ isSelected, isCarried, isDisabled, light }}
    >
      {isCard && item.kind !== 'folder' ? (
        <View style={styles.picture}>
          <Thumbnail document={item} />
        </View>
      ) : (
        <ItemTile item={item} />
      )}
      <View style={isCard ? styles.cardText : styles.rowText}>
        <View style={isCard && styles.cardName}>
          <Label variant="row" numberOfLines={isCard ? 2 : 1}>
            {item.name}
          </Label>
        </View>
        <Label variant="detail" color="secondaryText" numberOfLines={1}>
          {facts}
        </Label>
        {whereabouts !== undefined && (
          <Label variant="detail" color="accent" numberOfLines={1}>
            {whereabouts}
          </Label>
        )}
      </View>
      <View style={isCard && styles.cardControl}>
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        {isSelected === undefined && onMenu && (
          <Button
            label={`Actions for ${item.name}`}
            icon="dots-vertical"
            iconOnly
            onPress={(anchor) => onMenu(item, anchor)}
          />
        )}
      </View>
      {children}
    </CellCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  rowText: { flex: 1, marginLeft: 12, gap: 1 },
  picture: {
    height: PICTURE_HEIGHT,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    overflow: 'hidden',
  },
  cardText: { flex: 1, paddingLeft: 10, paddingRight: 4, paddingVertical: 8 },
  cardName: { flex: 1, marginRight: 30, justifyContent: 'center' },
  cardControl: { position: 'absolute', top: PICTURE_HEIGHT + 6, right: -4 },
});
