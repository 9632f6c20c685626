import { PDFArray, type PDFDict, PDFName, type PDFObject } from 'pdf-lib';

import type { TextFont } from '@/domain/annotations';

import {
  byteTextOf,
  dictAt,
  dictsAt,
  hasName,
  itemsOf,
  numberAt,
  numberOf,
  numbersAt,
  valueAt,
} from '../assembly/objects';
import { standardFont, standardNameOf } from '../flattening/Typefaces';
import type { JobIo } from '../io';
import { cmapOf, codeAt } from './cmaps';
import { styleOf } from './fontStyle';

export interface FontMetrics {
  style: TextFont;
  isVertical: boolean;
  /** The code that starts at `offset`: its bytes, and how far it advances at size 1. Downwards is negative. */
  read(string: Uint8Array, offset: number): { size: number; advance: number };
}

/** The codes that StandardEncoding uses, and those of Symbol and ZapfDingbats. Metrics list glyphs in this order. */
const BUILT_IN_CODES: Record<string, string> = {
  text: '32-126 161-175 177-180 182-189 191 193-200 202-203 205-208 225 227 232-235 241 245 248-251',
  Symbol: '32-126 160-239 241-254',
  ZapfDingbats: '32-126 128-141 161-239 241-254',
};

/** By code, for a font that gives no widths because readers know them. */
function standardWidths(font: PDFDict | undefined): (number | undefined)[] {
  const baseFont = byteTextOf(valueAt(font, 'BaseFont')) ?? '';
  const pictorial = /^(Symbol|ZapfDingbats)/.exec(baseFont)?.[0];
  const { font: metrics, encoding } = standardFont(pictorial ?? standardNameOf(styleOf(font)));
  const differing = dictAt(font, 'Encoding');
  const base = byteTextOf(differing ? valueAt(differing, 'BaseEncoding') : valueAt(font, 'Encoding'));
  const charset = base === 'MacRomanEncoding' ? 'macintosh' : 'windows-1252';
  const names: string[] = [];
  if (pictorial || (!/^(WinAnsi|MacRoman)/.test(base ?? '') && !hasName(font, 'Subtype', 'TrueType'))) {
    const glyphs = metrics.CharMetrics.values();
    for (const range of BUILT_IN_CODES[pictorial ?? 'text']?.split(' ') ?? []) {
      const [low = 0, high = low] = range.split('-').map(Number);
      for (let code = low; code <= high; code++) names[code] = glyphs.next().value?.N ?? '';
    }
  } else {
    const characters = new TextDecoder(charset).decode(Uint8Array.from({ length: 256 }, (_, code) => code));
    for (let code = 0; code < 256; code++) {
      const point = characters.charCodeAt(code);
      if (encoding.canEncodeUnicodeCodePoint(point))
        names[code] = encoding.encodeUnicodeCodePoint(point).name;
      else if (point === 0xfb01 || point === 0xfb02)
        names[code] = String.fromCharCode(point).normalize('NFKC');
    }
  }
  let code = 0;
  for (const item of itemsOf(valueAt(differing, 'Differences'))) {
    if (item instanceof PDFName) names[code++] = item.decodeText();
    else code = numberOf(item);
  }
  return names.map((name) => metrics.getWidthOfGlyph(name) || undefined);
}

function simpleMetrics(font: PDFDict | undefined): FontMetrics {
  const stated = numbersAt(font, 'Widths');
  const [widths, first] =
    stated.length > 0 ? [stated, numberAt(font, 'FirstChar')] : [standardWidths(font), 0];
  const missing = numberAt(dictAt(font, 'FontDescriptor'), 'MissingWidth') ?? 0;
  const [unit = 0.001] = hasName(font, 'Subtype', 'Type3') ? numbersAt(font, 'FontMatrix') : [];
  return {
    style: styleOf(font),
    isVertical: false,
    read: (string, offset) => ({
      size: 1,
      advance: (widths[(string[offset] ?? 0) - (first ?? 0)] ?? missing) * unit,
    }),
  };
}

/** Reads W, or W2, in which each CID has `stride` numbers and the first is its advance. */
function advancesByCid(list: PDFObject | undefined, stride: number): Map<number, number> {
  const advances = new Map<number, number>();
  const items = itemsOf(list);
  for (let index = 0; index < items.length; index += 2) {
    const [first, next] = [numberOf(items[index]), items[index + 1]];
    if (next instanceof PDFArray) {
      itemsOf(next).forEach((item, place) => {
        if (place % stride === 0) advances.set(first + place / stride, numberOf(item));
      });
      continue;
    }
    for (let cid = Math.max(first, 0); cid <= Math.min(numberOf(next), 0xffff); cid++)
      advances.set(cid, numberOf(items[index + 2]));
    index += stride;
  }
  return advances;
}

export async function metricsOf(font: PDFDict | undefined, io: JobIo): Promise<FontMetrics> {
  if (!hasName(font, 'Subtype', 'Type0')) return simpleMetrics(font);
  const descendant = dictsAt(font, 'DescendantFonts')[0] ?? dictAt(font, 'DescendantFonts');
  const cmap = await cmapOf(valueAt(font, 'Encoding'), io);
  const { isVertical } = cmap;
  const advances = advancesByCid(valueAt(descendant, isVertical ? 'W2' : 'W'), isVertical ? 3 : 1);
  const usual = isVertical
    ? (numbersAt(descendant, 'DW2')[1] ?? -1000)
    : (numberAt(descendant, 'DW') ?? 1000);
  return {
    style: styleOf(descendant),
    isVertical,
    read(string, offset) {
      const { size, cid } = codeAt(cmap, string, offset);
      return { size, advance: (advances.get(cid) ?? usual) / 1000 };
    },
  };
}
