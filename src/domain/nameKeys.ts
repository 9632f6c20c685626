import type { ItemKind } from './items';

// The database stores these keys, so a change to any of them needs a migration that recomputes it.

const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]/g;
/** Letters that people read as accented, though Unicode does not decompose them. */
const PLAIN_LETTERS: Record<string, string> = { Ł: 'L', Ø: 'O', Đ: 'D', Ħ: 'H', Æ: 'AE', Œ: 'OE', '’': "'" };
const HAS_PLAIN_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** A document's extension is kept apart from its stem; a folder's dots are part of its name. */
export function splitExtension(name: string, kind: ItemKind): { stem: string; extension: string } {
  const extension = kind === 'folder' ? '' : (/\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? '');
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/**
 * Equal for names that differ only in letter case, in any script. Lower then upper case joins ẞ, ß and
 * SS, and both Greek sigmas; the Turkish dotted capital joins I.
 */
export function nameKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFD').replaceAll('I\u0307', 'I');
}

/** Ignores accents and width as well as case. */
export function searchKey(text: string): string {
  return nameKey(text.normalize('NFKD'))
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** Plain comparison of these keys gives natural order: "2" before "10", "a.pdf" before "a (2).pdf". */
export function sortKey(name: string, kind: ItemKind): string {
  const { stem, extension } = splitExtension(name, kind);
  const natural = searchKey(stem).replace(
    /0*(\d+)/g,
    (_, digits: string) => `${String(digits.length).padStart(3, '0')}${digits}`,
  );
  return extension ? `${natural}\u0001${nameKey(extension)}` : natural;
}
