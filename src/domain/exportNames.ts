import type { ItemKind, ItemRef } from './items';
import { splitExtension } from './nameKeys';
import { shorten, SiblingNames } from './names';

/** File systems take 255 bytes. The rest is for a " (n)" and the ending of an unfinished download. */
const MAX_NAME_BYTES = 230;
const FORBIDDEN = /[<>:"/\\|?*\u0000-\u001f]/g;
/** Windows keeps these for devices, whatever extension follows. */
const DEVICE_NAME = /^(con|conin\$|conout\$|prn|aux|nul|(com|lpt)[0-9¹²³]) *(\.|$)/i;

export function utf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

function fitBytes(text: string, maxBytes: number): string {
  let fitted = text;
  for (let limit = text.length - 1; utf8Length(fitted) > maxBytes; limit--) fitted = shorten(text, limit);
  return fitted;
}

/** A name that Windows, macOS, Linux, iPadOS and Android all accept, and that none of them hides. */
export function portableName(name: string, kind: ItemKind): string {
  const { stem, extension } = splitExtension(name, kind);
  const plain = stem.replace(FORBIDDEN, '_').replace(/^\.+/, '_') || '_';
  const fitted = fitBytes(DEVICE_NAME.test(plain) ? `_${plain}` : plain, MAX_NAME_BYTES - extension.length);
  return (fitted + extension).replace(/[. ]+$/, '_');
}

/**
 * Portable names for the items of one directory, where folders and files share one namespace and letter
 * case does not count. An item whose own name is portable has the first claim to it.
 */
export function withPortableNames<Named extends Pick<ItemRef, 'name' | 'kind'>>(
  items: readonly Named[],
): { item: Named; name: string }[] {
  const taken = new SiblingNames();
  const entries = items.map((item) => ({ item, name: portableName(item.name, item.kind) }));
  const unsettled = entries.filter(({ item, name }) => {
    if (name !== item.name || taken.holderOf(name) !== undefined) return true;
    taken.add(name);
    return false;
  });
  for (const entry of unsettled) entry.name = taken.claim(entry.name, entry.item.kind);
  return entries;
}
