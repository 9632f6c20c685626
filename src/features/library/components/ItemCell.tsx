import { memo, type ReactElement, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { cellPosition } from '@/components/list/VirtualList';
import type { Rect } from '@/components/measure';
import { RADIUS, SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '@/components/theme';
import { Thumbnail } from '@/components/Thumbnail';
import type { Item } from '@/domain/items';

import type { DropLight } from '../drag/itemDrag';
import { actionsFor, showItemMenu } from '../itemMenu';
import { useHighlights } from './highlights';
import { ItemTile } from './ItemTile';
import { spokenActions } from './spokenActions';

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

interface ItemCellProps extends Rect {
  item: Item;
  isCard: boolean;
  facts: string;
  whereabouts: string | undefined;
  /** Undefined outside select mode. */
  isSelected: boolean | undefined;
  isCarried: boolean;
  light: DropLight;
  onPress(item: Item, anchor: View | null): void;
  onFocus(item: Item): void;
}

/** A folder or a document in the contents pane, as a row or as a grid card. */
export const ItemCell = memo(function ItemCell(props: ItemCellProps): ReactElement {
  const { item, isCard, facts, whereabouts, isSelected, isCarried, light, onPress, onFocus } = props;
  const styles = useStyles();
  const highlights = useHighlights();
  const theme = useTheme();
  const view = useRef<View>(null);
  const spoken = [item.name, ...facts.split(FACT_SEPARATOR), whereabouts, isSelected && 'selected'];
  return (
    <Pressable
      ref={view}
      role="listitem"
      aria-label={spoken.filter(Boolean).join(', ')}
      {...spokenActions(actionsFor(item))}
      onPress={() => onPress(item, view.current)}
      onFocus={() => onFocus(item)}
      style={({ pressed }) => [
        styles.cell,
        !isCard && styles.row,
        cellPosition(props),
        pressed && highlights.pressed,
        isSelected && highlights.allowed,
        isCarried && highlights.carried,
        light && highlights[light],
      ]}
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
        {isSelected === undefined ? (
          <Button
            label={`Actions for ${item.name}`}
            icon="dots-vertical"
            iconOnly
            onPress={(anchor) => showItemMenu(item, anchor)}
          />
        ) : (
          <View style={styles.check}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? theme.accent : theme.secondaryText}
              size={24}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
});

const useStyles = themedStyles((theme) => ({
  cell: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.card,
    boxShadow: `0 0 0 1px ${theme.border}, ${SHADOW.card}`,
    outlineColor: theme.accent,
  },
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
  check: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));
