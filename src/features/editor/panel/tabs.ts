import type { Spacing } from '@/components/list/CellLayout';
import type { Rect } from '@/domain/pageGeometry';

/** Shows a page, or a rectangle of its page space, and closes a drawer that would cover it. */
export type Jump = (pageId: string, rect?: Rect) => void;

export interface TabProps {
  /** The page being read. */
  pageIndex: number;
  onJump: Jump;
}

export const SPACING: Spacing = { padding: 12, gap: 8 };

export const TAB_TITLES = { thumbnails: 'Thumbnails', search: 'Search', bookmarks: 'Bookmarks' };
