import type { EditPlan, PlanPage } from './editPlan';
import { Refusal } from './errors';
import { type PageGeometry, rotated, viewSize } from './pageGeometry';
import { movedTo } from './reorder';

// Each operation returns the plan that it was given when it changes nothing, which makes no step for Undo.

type PageIds = ReadonlySet<string>;

function hasAnyOf({ pages }: EditPlan, ids: PageIds): boolean {
  return pages.some(({ id }) => ids.has(id));
}

export function movePages(plan: EditPlan, ids: PageIds, gap: number): EditPlan {
  const pages = movedTo(plan.pages, ids, gap);
  return pages === plan.pages ? plan : { ...plan, pages };
}

/** Annotations are in page space, so they turn with their page. */
export function rotatePages(plan: EditPlan, ids: PageIds, degrees: 90 | -90): EditPlan {
  if (!hasAnyOf(plan, ids)) return plan;
  return { ...plan, pages: plan.pages.map((page) => (ids.has(page.id) ? rotated(page, degrees) : page)) };
}

export function deletePages(plan: EditPlan, ids: PageIds): EditPlan {
  if (!hasAnyOf(plan, ids)) return plan;
  const pages = plan.pages.filter(({ id }) => !ids.has(id));
  if (pages.length === 0) throw new Refusal('A PDF needs at least one page');
  const remaining = <Placed extends { pageId: string }>(records: readonly Placed[]): readonly Placed[] => {
    const kept = records.filter(({ pageId }) => !ids.has(pageId));
    return kept.length === records.length ? records : kept;
  };
  return { ...plan, pages, annotations: remaining(plan.annotations), bookmarks: remaining(plan.bookmarks) };
}

/** Each copy follows its original. It gets its annotations too, or it would show the text that an edit replaced. */
export function duplicatePages(plan: EditPlan, ids: PageIds, newId: () => string): EditPlan {
  if (!hasAnyOf(plan, ids)) return plan;
  const copyIds = new Map(plan.pages.filter(({ id }) => ids.has(id)).map(({ id }) => [id, newId()]));
  const pages = plan.pages.flatMap((page) => {
    const id = copyIds.get(page.id);
    return id === undefined ? page : [page, { ...page, id }];
  });
  const copies = plan.annotations.flatMap((annotation) => {
    const pageId = copyIds.get(annotation.pageId);
    return pageId === undefined ? [] : { ...annotation, id: newId(), pageId };
  });
  return {
    ...plan,
    pages,
    annotations: copies.length > 0 ? [...plan.annotations, ...copies] : plan.annotations,
  };
}

/** The ids of `added` must be new to the plan. */
export function insertPages(plan: EditPlan, added: readonly PlanPage[], gap: number): EditPlan {
  if (added.length === 0) return plan;
  return { ...plan, pages: [...plan.pages.slice(0, gap), ...added, ...plan.pages.slice(gap)] };
}

/** An upright page of the size that `neighbour` is shown at. It keeps the unit, which a poster needs. */
export function blankLike(neighbour: PageGeometry): PageGeometry {
  const size = viewSize({ ...neighbour, userUnit: 1 });
  return { box: { x: 0, y: 0, ...size }, rotation: 0, userUnit: neighbour.userUnit };
}
