import type { ItemRef } from './items';

export const MEGABYTE = 1024 * 1024;

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function formatSize(bytes: number): string {
  let amount = bytes;
  let unit = 0;
  for (; amount >= 999.5 && unit < SIZE_UNITS.length - 1; unit++) amount /= 1024;
  return `${Number(amount.toFixed(unit > 1 && amount < 10 ? 1 : 0))} ${SIZE_UNITS[unit]}`;
}

/** "6 Jan", with the year when it is not the current one. */
export function formatDate(time: number, now: number = Date.now()): string {
  const date = new Date(time);
  const year = date.getFullYear() === new Date(now).getFullYear() ? '' : ` ${date.getFullYear()}`;
  return `${date.getDate()} ${MONTHS[date.getMonth()]}${year}`;
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 page", "1,200 pages". */
export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** One item by its name, several by their number. */
export function describeItems(items: readonly Pick<ItemRef, 'name'>[]): string {
  return items.length === 1 ? `"${items[0]?.name}"` : countOf(items.length, 'item');
}
