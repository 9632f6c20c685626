import { useState } from 'react';

import type { PlanPage } from '@/domain/editPlan';

export interface PageSelection {
  /** Only ids of pages that are there. Deleted pages that Undo brings back are selected as they were. */
  ids: ReadonlySet<string>;
  select(pages: readonly PlanPage[]): void;
  toggle(page: PlanPage): void;
}

export function usePageSelection(
  pages: readonly PlanPage[],
  initial: readonly PlanPage[] = [],
): PageSelection {
  const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(initial.map(({ id }) => id)));
  const present = (ids: ReadonlySet<string>): Set<string> =>
    new Set(pages.map(({ id }) => id).filter((id) => ids.has(id)));
  return {
    ids: present(chosen),
    select: (selected) => setChosen(new Set(selected.map(({ id }) => id))),
    toggle: ({ id }) =>
      setChosen((before) => {
        const ids = present(before);
        if (!ids.delete(id)) ids.add(id);
        return ids;
      }),
  };
}
