export { SearchHighlights } from './SearchHighlights';
export { togglePanel, useShownPanel } from './store';
export { WithSidePanel } from './WithSidePanel';
export { TAB_TITLES } from './tabs';
