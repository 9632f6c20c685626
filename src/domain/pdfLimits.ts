import { Refusal } from './errors';
import { formatSize, MEGABYTE } from './format';
import type { DocumentFile } from './items';

/** A larger PDF is never read whole, so it opens read-only. */
export const MAX_EDITABLE_BYTES = 200 * MEGABYTE;
/** Writing a PDF holds all of its inputs in memory. */
const MAX_INPUT_BYTES = 400 * MEGABYTE;

export const REMOVE_PASSWORD = 'Remove the password first';

/** Why the document's pages cannot be changed, or null when they can. */
export function readOnlyReason({
  isProtected,
  sizeBytes,
}: Pick<DocumentFile, 'isProtected' | 'sizeBytes'>): string | null {
  if (isProtected) return REMOVE_PASSWORD;
  return sizeBytes > MAX_EDITABLE_BYTES ? `Files over ${formatSize(MAX_EDITABLE_BYTES)} are read-only` : null;
}

export function requireWorkableSize(totalBytes: number): void {
  if (totalBytes <= MAX_INPUT_BYTES) return;
  throw new Refusal(
    `These files come to ${formatSize(totalBytes)}. At most ${formatSize(MAX_INPUT_BYTES)} can be worked on at once.`,
  );
}
