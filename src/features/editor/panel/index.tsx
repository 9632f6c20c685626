import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';

import type { PageCanvasHandle, PageOverlayProps } from '@/components/pages';

export type PanelTab = 'thumbnails' | 'bookmarks' | 'search';

/** Shows the tab, or hides the panel when that tab is showing already. */
export function togglePanel(tab: PanelTab): void {}

/** The tab that shows, or null while the panel is hidden. */
export function useShownPanel(): PanelTab | null {
  return null;
}

interface WithSidePanelProps {
  canvas: RefObject<PageCanvasHandle | null>;
  /** The page being read. */
  pageIndex: number;
  children: ReactNode;
}

/** Puts the side panel beside the pages, or over them in a narrow window. */
export function WithSidePanel({ children }: WithSidePanelProps): ReactElement {
  return <View style={{ flex: 1 }}>{children}</View>;
}

/** Highlights the chosen search result on its page. */
export function SearchHighlights(props: PageOverlayProps): ReactElement | null {
  return null;
}
