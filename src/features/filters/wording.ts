import { type Filter, FILTER_DPI, MAX_PICTURE_MEGAPIXELS } from '@/domain/filters';
import { countOf } from '@/domain/format';

/** What Apply would do, or why it has nothing to do. */
export function outcomeOf({ name }: Filter, isAllPages: boolean, changedCount: number): string {
  if (name === 'Original') {
    if (changedCount > 0)
      return `Takes the filter off ${countOf(changedCount, 'page')}, and brings the text back.`;
    const subject = isAllPages ? 'No page has a' : 'This page has no';
    return `${subject} filter to take off. A saved filter is permanent once the document has been closed.`;
  }
  if (changedCount === 0) return 'A blank page has nothing to filter.';
  const subject =
    changedCount === 1 ? 'The page becomes a picture, so its' : 'The pages become pictures, so their';
  return `${subject} text can no longer be searched, copied or edited. Original undoes that until you close the document.`;
}

export const PICTURE_LIMITS = `Pictures have ${FILTER_DPI} dpi. Pages larger than A2 are limited to ${MAX_PICTURE_MEGAPIXELS} megapixels. Page size, annotations and links stay.`;

export function doneMessage({ name }: Filter, changedCount: number): string {
  const pages = countOf(changedCount, 'page');
  return name === 'Original' ? `Took the filter off ${pages}` : `Applied ${name} to ${pages}`;
}
