import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { cellHeights, FACT_SEPARATOR, ItemCell } from '@/components/items/ItemCell';
import { factsOf, whereaboutsOf } from '@/components/items/wording';
import { ReorderableList, stepActions } from '@/components/list/ReorderableList';
import { useLayout } from '@/components/useLayout';
import { useTree } from '@/components/useTree';
import type { LibraryDocument } from '@/domain/items';
import { movedTo } from '@/domain/reorder';

const SPACING = { padding: 16, gap: 10, tail: 80 };

interface SourceListProps {
  sources: readonly LibraryDocument[];
  onReorder(sources: readonly LibraryDocument[]): void;
}

export function SourceList({ sources, onReorder }: SourceListProps): ReactElement {
  const tree = useTree();
  const { textScale } = useLayout();
  // Files of several folders may have the same name.
  const hasWhereabouts = new Set(sources.map(({ parentId }) => parentId)).size > 1;
  return (
    <ReorderableList
      label="PDFs to merge"
      noun="PDF"
      items={sources}
      nameOf={({ name }) => name}
      spacing={SPACING}
      cells={() => ({ columns: 1, cellHeight: cellHeights(textScale, hasWhereabouts).row })}
      onMove={(ids, gap) => onReorder(movedTo(sources, ids, gap))}
      renderCell={(item, { index, onStep, ...cell }) => (
        <ItemCell
          key={item.id}
          {...cell}
          item={item}
          facts={factsOf(tree, item).join(FACT_SEPARATOR)}
          whereabouts={hasWhereabouts ? whereaboutsOf(tree, item) : undefined}
          actionsFor={() => stepActions(item, onStep)}
        >
          <Button
            label={`Move ${item.name} up`}
            icon="arrow-up"
            iconOnly
            disabled={index === 0}
            onPress={() => onStep(item, -1)}
          />
          <Button
            label={`Move ${item.name} down`}
            icon="arrow-down"
            iconOnly
            disabled={index === sources.length - 1}
            onPress={() => onStep(item, 1)}
          />
        </ItemCell>
      )}
    />
  );
}
