export interface Identified {
  id: string;
}

export type Side = 'before' | 'after';

// A gap is a place between items: gap 0 is before the first, and gap `length` is after the last.

/** The gap before the first of `ids` or after the last. Without any of them it is the end. */
export function gapBeside(items: readonly Identified[], ids: ReadonlySet<string>, side: Side): number {
  const isChosen = ({ id }: Identified): boolean => ids.has(id);
  const index = side === 'before' ? items.findIndex(isChosen) : items.findLastIndex(isChosen);
  if (index < 0) return items.length;
  return side === 'before' ? index : index + 1;
}

/** The gap that takes `ids` this many places on, or back when `distance` is negative. It stops at either end. */
export function gapAfterStep(
  items: readonly Identified[],
  ids: ReadonlySet<string>,
  distance: number,
): number {
  const gap = gapBeside(items, ids, distance < 0 ? 'before' : 'after') + distance;
  return Math.max(0, Math.min(gap, items.length));
}

/** Gathers `ids` at the gap, in the order that they have. Returns `items` itself when that changes nothing. */
export function movedTo<Item extends Identified>(
  items: readonly Item[],
  ids: ReadonlySet<string>,
  gap: number,
): readonly Item[] {
  const stays = ({ id }: Item): boolean => !ids.has(id);
  const moved = [
    ...items.slice(0, gap).filter(stays),
    ...items.filter(({ id }) => ids.has(id)),
    ...items.slice(gap).filter(stays),
  ];
  return moved.every((item, index) => item === items[index]) ? items : moved;
}
