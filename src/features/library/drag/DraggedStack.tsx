import type { ReactElement } from 'react';

import { DraggedCard } from '@/components/drag/DraggedCard';
import { ItemTile } from '@/components/items/ItemTile';
import { Label } from '@/components/Label';
import { countOf } from '@/domain/format';
import { getLibrary } from '@/services/library';

import { useItemDrag } from './itemDrag';

/** The dragged items, saying what a drop would do, or why not. */
export function DraggedStack(): ReactElement | null {
  const lifted = useItemDrag((drag) => drag.lifted);
  const isRejected = useItemDrag((drag) => drag.isRejected);
  if (!lifted) return null;
  const { item, count } = lifted;
  return (
    <DraggedCard
      tile={<ItemTile item={item} />}
      title={count > 1 ? countOf(count, 'item') : item.name}
      count={count}
      isShaking={isRejected}
    >
      <Outcome />
    </DraggedCard>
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
