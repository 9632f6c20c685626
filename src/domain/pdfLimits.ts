import { MEGABYTE } from './format';

/** A larger PDF is never read whole, so it opens read-only. */
export const MAX_EDITABLE_BYTES = 200 * MEGABYTE;
