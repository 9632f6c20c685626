export { SearchHighlights } from './SearchHighlights';
export { type PanelTab, togglePanel, useShownPanel } from './store';
export { WithSidePanel } from './WithSidePanel';
