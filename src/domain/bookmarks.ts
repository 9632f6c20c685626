import type { Bookmark, EditPlan } from './editPlan';
import { Refusal } from './errors';
import { tidyName } from './names';

/** In Unicode code points. */
const LABEL_LIMIT = 80;

/** The label to store for what a person typed. */
export function acceptLabel(typed: string): string {
  const label = tidyName(typed);
  if (!label) throw new Refusal('Enter a name');
  if ([...label].length > LABEL_LIMIT) throw new Refusal(`Use at most ${LABEL_LIMIT} characters`);
  return label;
}

export function withBookmark(plan: EditPlan, bookmark: Bookmark): EditPlan {
  return { ...plan, bookmarks: [...plan.bookmarks, { ...bookmark, label: acceptLabel(bookmark.label) }] };
}

export function withLabel(plan: EditPlan, id: string, typed: string): EditPlan {
  const label = acceptLabel(typed);
  if (!plan.bookmarks.some((bookmark) => bookmark.id === id && bookmark.label !== label)) return plan;
  const bookmarks = plan.bookmarks.map((bookmark) =>
    bookmark.id === id ? { ...bookmark, label } : bookmark,
  );
  return { ...plan, bookmarks };
}

export function withoutBookmark(plan: EditPlan, id: string): EditPlan {
  return { ...plan, bookmarks: plan.bookmarks.filter((bookmark) => bookmark.id !== id) };
}

/** By page, and on one page oldest first. */
export function inPageOrder({
  pages,
  bookmarks,
}: Pick<EditPlan, 'pages' | 'bookmarks'>): { bookmark: Bookmark; pageNumber: number }[] {
  const numbers = new Map(pages.map(({ id }, index) => [id, index + 1]));
  return bookmarks
    .flatMap((bookmark) => {
      const pageNumber = numbers.get(bookmark.pageId);
      return pageNumber === undefined ? [] : { bookmark, pageNumber };
    })
    .sort(
      (one, other) => one.pageNumber - other.pageNumber || one.bookmark.createdAt - other.bookmark.createdAt,
    );
}
