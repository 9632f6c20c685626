import { SORT_FIELDS, type SortOrder } from '@/domain/sorting';

import { persistedStore } from './persistedStore';

export const SIDE_PANEL_WIDTH = { min: 200, max: 480 };
export const PEN_WIDTH = { min: 1, max: 20 };

export interface Settings {
  mirrorLayout: boolean;
  viewMode: 'grid' | 'list';
  sortOrder: SortOrder;
  sidePanelWidth: number;
  sidePanelCollapsed: boolean;
  penColor: string;
  penWidth: number;
}

const isBoolean = (value: unknown): boolean => typeof value === 'boolean';

function isWithin(range: { min: number; max: number }): (value: unknown) => boolean {
  return (value) => typeof value === 'number' && value >= range.min && value <= range.max;
}

function isSortOrder(value: unknown): boolean {
  const order = value as SortOrder | null;
  return order !== null && SORT_FIELDS.includes(order.field) && isBoolean(order.descending);
}

export const { useStore: useSettings, load: loadSettings } = persistedStore<Settings>(
  'settings',
  {
    mirrorLayout: false,
    viewMode: 'grid',
    sortOrder: { field: 'name', descending: false },
    sidePanelWidth: 240,
    sidePanelCollapsed: false,
    penColor: '#1D4ED8',
    penWidth: 2,
  },
  {
    mirrorLayout: isBoolean,
    viewMode: (value) => value === 'grid' || value === 'list',
    sortOrder: isSortOrder,
    sidePanelWidth: isWithin(SIDE_PANEL_WIDTH),
    sidePanelCollapsed: isBoolean,
    penColor: (value) => typeof value === 'string' && /^#[0-9a-f]{6}$/i.test(value),
    penWidth: isWithin(PEN_WIDTH),
  },
);
