import type { PDFDict } from 'pdf-lib';

import type { TextFont } from '@/domain/annotations';

import { byteTextOf, dictAt, numberAt, valueAt } from '../assembly/objects';

const [FIXED_PITCH, SERIF, ITALIC, FORCE_BOLD] = [1, 1 << 1, 1 << 6, 1 << 18];

// Many writers leave the flags unset, so a well-known name counts for more. "CM" and "SF" are TeX's fonts.
const FAMILY_NAMES: readonly [TextFont['family'], RegExp][] = [
  ['monospace', /mono(?!type)|courier|consol|menlo|monaco|typewriter|nimbusmon|^(cm|sf)\w?tt/i],
  [
    'sans-serif',
    /san[sl]|arial|helvet|calibri|carlito|verdana|tahoma|segoe|roboto|gothic|myriad|^(cm|sf)ss/i,
  ],
  ['serif', /serif|times|roman|nimbusrom|georgia|cambria|garamond|palat|pallad|minion|book(man|antiqua)/i],
  ['serif', /century|baskerville|caslon|charter|libertine|tinos|mincho|song|simsun|^(cm|sf)[a-z]{1,4}\d/i],
];
const BOLD_NAME = /bold|black|heavy|demi|-medi(ital)?$|[-,]bd|^(cm|sf)(ss)?bx?(ti|sl)?\d/i;
const ITALIC_NAME = /ital|obli|slant|-(bold|bd)?it$|^(cm|sf)(bx)?(ti|mi|sl)\d/i;

/** The standard font that is nearest to a simple font, or to a composite font's descendant. */
export function styleOf(font: PDFDict | undefined): TextFont {
  const descriptor = dictAt(font, 'FontDescriptor');
  const fullName = byteTextOf(valueAt(font, 'BaseFont') ?? valueAt(descriptor, 'FontName')) ?? '';
  const name = fullName.replace(/^[A-Z]{6}\+/, '');
  const has = (flag: number): boolean => ((numberAt(descriptor, 'Flags') ?? 0) & flag) !== 0;
  const flagged = has(FIXED_PITCH) ? 'monospace' : has(SERIF) ? 'serif' : 'sans-serif';
  return {
    family: FAMILY_NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? flagged,
    isBold: BOLD_NAME.test(name) || has(FORCE_BOLD) || (numberAt(descriptor, 'FontWeight') ?? 0) >= 600,
    isItalic: ITALIC_NAME.test(name) || has(ITALIC) || Math.abs(numberAt(descriptor, 'ItalicAngle') ?? 0) > 4,
  };
}
