import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isWindowNarrow, useLayout } from '@/components/useLayout';
import type { Markup, TextEdit } from '@/domain/annotations';
import { useEditState } from '@/services/editing';
import { useSettings } from '@/services/settings';

export type PanelTab = 'thumbnails' | 'bookmarks' | 'search';

interface PanelState {
  tab: PanelTab;
  /** A drawer covers the page, so unlike the docked panel it never opens by itself. */
  isDrawerOpen: boolean;
  query: string;
  /** The search result that was tapped, by its place in the list, and what marks it on its page. */
  chosen: { index: number; highlight: Markup } | null;
}

/** What the panel holds for the open document. Its width, and whether it is docked, are settings. */
export const usePanel = create<PanelState>(() => ({
  tab: 'thumbnails',
  isDrawerOpen: false,
  query: '',
  chosen: null,
}));

function setShown(isShown: boolean): void {
  if (isWindowNarrow()) usePanel.setState({ isDrawerOpen: isShown });
  else useSettings.setState({ sidePanelCollapsed: !isShown });
}

function showTab(tab: PanelTab): void {
  usePanel.setState(tab === 'search' ? { tab } : { tab, chosen: null });
  setShown(true);
}

export function hidePanel(): void {
  usePanel.setState({ chosen: null });
  setShown(false);
}

/** Shows the tab, or hides the panel when that tab is showing already. */
export function togglePanel(tab: PanelTab): void {
  const panel = usePanel.getState();
  const isShown = isWindowNarrow() ? panel.isDrawerOpen : !useSettings.getState().sidePanelCollapsed;
  if (isShown && panel.tab === tab) hidePanel();
  else showTab(tab);
}

/** The tab that shows, or null while the panel is hidden. */
export function useShownPanel(): PanelTab | null {
  const { isNarrow } = useLayout();
  const isCollapsed = useSettings((settings) => settings.sidePanelCollapsed);
  return usePanel(({ tab, isDrawerOpen }) => ((isNarrow ? isDrawerOpen : !isCollapsed) ? tab : null));
}

/** The same array for as long as no text edit changes, whatever else is drawn. */
export function useTextEdits(): readonly TextEdit[] {
  return useEditState(
    useShallow(({ plan }) => plan.annotations.filter((annotation) => annotation.type === 'textEdit')),
  );
}
