import { CustomFontSubsetEmbedder, type PDFContext, type PDFRef, StandardFontEmbedder } from 'pdf-lib';

import type { TextFont } from '@/domain/annotations';
import { Refusal } from '@/domain/errors';

import type { JobIo } from '../io';

type Embedder = StandardFontEmbedder | CustomFontSubsetEmbedder;
type Styles = readonly [regular: string, bold: string, italic: string, boldItalic: string];

const STANDARD: Record<TextFont['family'], Styles> = {
  'sans-serif': ['Helvetica', 'Helvetica-Bold', 'Helvetica-Oblique', 'Helvetica-BoldOblique'],
  serif: ['Times-Roman', 'Times-Bold', 'Times-Italic', 'Times-BoldItalic'],
  monospace: ['Courier', 'Courier-Bold', 'Courier-Oblique', 'Courier-BoldOblique'],
};
const BUNDLED: Styles = ['Regular', 'Bold', 'Italic', 'BoldItalic'];
/** Ligatures would make the saved text differ from what was typed. */
const NO_LIGATURES = { liga: false, clig: false };

function styled(styles: Styles, { isBold, isItalic }: TextFont): string {
  return isItalic ? styles[isBold ? 3 : 2] : styles[isBold ? 1 : 0];
}

export function standardFont(name: string): StandardFontEmbedder {
  return StandardFontEmbedder.for(name as Parameters<typeof StandardFontEmbedder.for>[0]);
}

export function standardNameOf(font: TextFont): string {
  return styled(STANDARD[font.family], font);
}

/** One line of composed characters, whatever keyboard or clipboard the text came from. */
function cleaned(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\r\n|[\s\p{Cc}]/gu, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[\uFB00-\uFB06]/g, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC');
}

interface SetText {
  /** The font that is really used. */
  font: TextFont;
  /** How far the text advances at size 1. */
  width: number;
  codes: Uint8Array;
  /** Refers to the font once `embed` has run. */
  ref: PDFRef;
}

/** The fonts of a document's new text: a standard font where it has every character, or else a bundled one. */
export class Typefaces {
  private readonly used = new Map<string, { embedder: Embedder; ref: PDFRef }>();

  constructor(
    private readonly context: PDFContext,
    private readonly io: JobIo,
  ) {}

  async set(typed: string, wanted: TextFont): Promise<SetText> {
    const text = cleaned(typed);
    const standard = standardFont(standardNameOf(wanted));
    const isStandard = [...text].every((each) => standard.encoding.canEncodeUnicodeCodePoint(codeOf(each)));
    const name = isStandard ? standard.fontName : `LiberationSans-${styled(BUNDLED, wanted)}`;
    const { embedder, ref } = this.used.get(name) ?? {
      embedder: isStandard ? standard : await this.bundled(name),
      ref: this.context.nextRef(),
    };
    this.used.set(name, { embedder, ref });
    if (embedder instanceof CustomFontSubsetEmbedder) requireGlyphs(embedder, text);
    return {
      font: isStandard ? wanted : { ...wanted, family: 'sans-serif' },
      // One at a time, because pdf-lib measures with kerning that it does not draw.
      width: [...text].reduce((sum, each) => sum + embedder.widthOfTextAtSize(each, 1), 0),
      codes: embedder.encodeText(text).asBytes(),
      ref,
    };
  }

  /** Call it after the last `set`: a subset holds only what has been set so far. */
  async embed(): Promise<void> {
    for (const { embedder, ref } of this.used.values()) await embedder.embedIntoContext(this.context, ref);
  }

  private async bundled(name: string): Promise<CustomFontSubsetEmbedder> {
    // Loaded late, because it unpacks large tables as it starts and few jobs need it.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const loaded = require('@pdf-lib/fontkit');
    const bytes = await this.io.embedded(`${name}.ttf`);
    return CustomFontSubsetEmbedder.for(loaded.default ?? loaded, bytes, `EDITED+${name}`, NO_LIGATURES);
  }
}

function codeOf(character: string): number {
  return character.codePointAt(0) ?? 0;
}

function requireGlyphs({ font }: CustomFontSubsetEmbedder, text: string): void {
  // An accent that could not be composed is named with its letter.
  const missing = text
    .match(/\P{M}\p{M}*|\p{M}+/gu)
    ?.find((letter) => [...letter].some((each) => !font.hasGlyphForCodePoint(codeOf(each))));
  if (missing) throw new Refusal(`None of the app’s fonts has the character “${missing}”`);
}
