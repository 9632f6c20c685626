import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DragGhost } from '@/components/drag/DragGhost';
import { Label } from '@/components/Label';
import { RADIUS, SHADOW, themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { countOf, formatNumber } from '@/domain/format';
import { getLibrary } from '@/services/library';

import { ItemTile } from '../components/ItemTile';
import { useItemDrag } from './itemDrag';

/** The dragged items, saying what a drop would do, or why not. */
export function DraggedStack(): ReactElement | null {
  const styles = useStyles();
  const { width, textScale } = useLayout();
  const lifted = useItemDrag((drag) => drag.lifted);
  const isRejected = useItemDrag((drag) => drag.isRejected);
  if (!lifted) return null;
  const { item, count } = lifted;
  return (
    <DragGhost width={Math.min(280 * textScale, width - 16)} isShaking={isRejected}>
      {count > 1 && <View style={[styles.card, styles.behind]} />}
      <View style={styles.card}>
        <ItemTile item={item} />
        <View style={styles.text}>
          <Label variant="row" numberOfLines={1}>
            {count > 1 ? countOf(count, 'item') : item.name}
          </Label>
          <Outcome />
        </View>
      </View>
      {count > 1 && (
        <Label variant="label" color="onAccent" style={styles.count}>
          {formatNumber(count)}
        </Label>
      )}
    </DragGhost>
  );
}

function Outcome(): ReactElement {
  const target = useItemDrag((drag) => drag.target);
  if (target?.verdict.outcome === 'refused') {
    return (
      <Label variant="label" color="danger" numberOfLines={3}>
        {target.verdict.reason}
      </Label>
    );
  }
  const isAllowed = target?.verdict.outcome === 'allowed';
  const name = target && getLibrary().tree.find(target.folderId)?.folder.name;
  return (
    <Label variant="label" color={isAllowed ? 'accent' : 'secondaryText'} numberOfLines={1}>
      {target ? `${isAllowed ? 'Move to' : 'Already in'} ${name}` : 'Drop on a folder'}
    </Label>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
  behind: { position: 'absolute', top: -6, bottom: 6, left: 6, right: -6, boxShadow: SHADOW.card },
  text: { flex: 1, gap: 2 },
  count: {
    position: 'absolute',
    top: -12,
    left: -8,
    minWidth: 26,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 13,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: theme.accent,
  },
}));
