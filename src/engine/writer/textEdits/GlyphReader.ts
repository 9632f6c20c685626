import { PDFArray, PDFDict, PDFName, type PDFObject, type PDFPageLeaf, PDFStream } from 'pdf-lib';

import { Refusal } from '@/domain/errors';
import { mapPoint, type Point } from '@/domain/pageGeometry';

import { dictAt, dictsAt, hasName, numbersAt, valueAt } from '../assembly/objects';
import { contentOf, decoded, type Operand, type Operation, operationsIn, resourcesOf } from '../content';
import type { JobIo } from '../io';
import { type FontMetrics, metricsOf } from './fontMetrics';
import { matrixOf, product, TextState } from './TextState';

/** The page's content, or one use of a form within it. */
export interface Drawing {
  content: Uint8Array;
  resources: PDFDict;
  form?: { stream: PDFStream; drawnAt: Place };
}

export interface Place {
  drawing: Drawing;
  operation: Operation;
}

/** An operation that shows text. */
export interface Show extends Place {
  font: FontMetrics;
  /** As it is at the first glyph. */
  state: TextState;
  /** The starts of the marked content that it lies in. */
  sections: readonly Place[];
  /** Its glyphs, and the adjustments between them. */
  parts: (Glyph | number)[];
}

export interface Glyph {
  show: Show;
  code: Uint8Array;
  /** Where its baseline starts and ends in page space, without spacing. */
  start: Point;
  end: Point;
  /** The adjustment in a TJ array that moves on as far as it does, with spacing. */
  adjustment: number;
}

const SHOWING = new Set(['Tj', 'TJ', "'", '"']);
const PLAIN_COLOR_SPACE = /^\/(Device(Gray|RGB|CMYK)|Cal(Gray|RGB)|ICCBased)$/;

/** The code to which word spacing applies. */
export function isSpace(code: Uint8Array): boolean {
  return code.length === 1 && code[0] === 32;
}

export function resourceIn({ resources }: Drawing, category: string, name?: Operand): PDFObject | undefined {
  return name instanceof PDFName ? dictAt(resources, category)?.lookup(name) : undefined;
}

function glyphsShown(place: Place, state: TextState, sections: readonly Place[]): Glyph[] {
  const { font, fontSize, characterSpacing, wordSpacing, rise } = state;
  if (!font) return [];
  const show: Show = { ...place, font, state: state.copy(), sections, parts: [] };
  const pen = (): Point => mapPoint(state.toPage, mapPoint(state.textMatrix, { x: 0, y: rise }));
  for (const part of [place.operation.operands.at(-1)].flat()) {
    if (typeof part === 'number') {
      show.parts.push(part);
      state.advance((-part * fontSize) / 1000);
    }
    if (!(part instanceof Uint8Array)) continue;
    for (let offset = 0; offset < part.length;) {
      const { size, advance } = font.read(part, offset);
      const code = part.subarray(offset, (offset += size));
      const spacing = characterSpacing + (isSpace(code) ? wordSpacing : 0);
      const start = pen();
      state.advance(advance * fontSize);
      show.parts.push({ show, code, start, end: pen(), adjustment: -1000 * (advance + spacing / fontSize) });
      state.advance(spacing);
    }
  }
  // Text of no size shows nothing, and no adjustment could stand in for it.
  return fontSize === 0 ? [] : show.parts.filter((part) => typeof part !== 'number');
}

/** Finds where each glyph of a page lies. One reader serves a document, and measures each font once. */
export class GlyphReader {
  private readonly fonts = new Map<PDFObject | undefined, FontMetrics>();

  constructor(private readonly io: JobIo) {}

  /** In the order in which they are drawn. */
  async glyphsOf(page: PDFPageLeaf): Promise<Glyph[]> {
    const content = contentOf(page);
    if (!content) throw new Refusal('This page’s content is damaged, so its text cannot be removed');
    const glyphs: Glyph[] = [];
    await this.read({ content, resources: resourcesOf(page) }, new TextState(), [], glyphs);
    return glyphs;
  }

  private async read(
    drawing: Drawing,
    state: TextState,
    outer: readonly Place[],
    glyphs: Glyph[],
  ): Promise<void> {
    const saved: TextState[] = [];
    let sections = outer;
    for (const operation of operationsIn(drawing.content)) {
      const { operator, operands } = operation;
      state.follow(operation);
      if (SHOWING.has(operator)) {
        for (const glyph of glyphsShown({ drawing, operation }, state, sections)) glyphs.push(glyph);
      } else if (operator === 'q') saved.push(state.copy());
      else if (operator === 'Q') state = saved.pop() ?? state;
      else if (operator === 'BMC' || operator === 'BDC') sections = [...sections, { drawing, operation }];
      else if (operator === 'EMC' && sections.length > outer.length) sections = sections.slice(0, -1);
      else if (operator === 'Tf')
        state.font = await this.metrics(resourceIn(drawing, 'Font', operands.at(-2)));
      else if (operator === 'Do') await this.readForm({ drawing, operation }, state.copy(), sections, glyphs);
      else if (operator === 'cs') {
        const space = resourceIn(drawing, 'ColorSpace', operands[0]) ?? operands[0];
        state.isFillPlain = PLAIN_COLOR_SPACE.test(
          String(space instanceof PDFArray ? space.lookup(0) : space),
        );
        state.fill = [];
      } else if (operator === 'gs') {
        const settings = resourceIn(drawing, 'ExtGState', operands[0]);
        if (!(settings instanceof PDFDict) || !valueAt(settings, 'Font')) continue;
        state.font = await this.metrics(dictsAt(settings, 'Font')[0]);
        state.fontSize = numbersAt(settings, 'Font')[1] ?? 0;
      }
    }
  }

  private async readForm(
    drawnAt: Place,
    state: TextState,
    sections: readonly Place[],
    glyphs: Glyph[],
  ): Promise<void> {
    const stream = resourceIn(drawnAt.drawing, 'XObject', drawnAt.operation.operands.at(-1));
    if (!(stream instanceof PDFStream) || !hasName(stream.dict, 'Subtype', 'Form')) return;
    for (let { form } = drawnAt.drawing; form; form = form.drawnAt.drawing.form)
      if (form.stream === stream) return;
    const content = decoded(stream) ?? new Uint8Array();
    const resources = dictAt(stream.dict, 'Resources') ?? drawnAt.drawing.resources;
    state.toPage = product(matrixOf(numbersAt(stream.dict, 'Matrix')), state.toPage);
    await this.read({ content, resources, form: { stream, drawnAt } }, state, sections, glyphs);
  }

  private async metrics(font: PDFObject | undefined): Promise<FontMetrics> {
    const metrics =
      this.fonts.get(font) ?? (await metricsOf(font instanceof PDFDict ? font : undefined, this.io));
    this.fonts.set(font, metrics);
    return metrics;
  }
}
