import { PDFDict, PDFName, type PDFObject, type PDFPageLeaf, type PDFRef } from 'pdf-lib';

import { drop, numberAt, valueAt } from '../assembly/objects';
import { type Operand, operation, OwnResources, setContent, type Splice, spliced, valueIn } from '../content';
import { type Drawing, type Glyph, type Place, resourceIn } from './GlyphReader';
import { splicesFor } from './splicesFor';

/** The entries in which marked content says again what its text says. */
const RETELLINGS = ['ActualText', 'Alt', 'E'];

function depthOf({ form }: Drawing): number {
  return form ? 1 + depthOf(form.drawnAt.drawing) : 0;
}

/** Takes glyphs out of one page. Whatever other pages may share is copied, and the copy is changed. */
export class PageRewrite {
  /** The forms and property lists that the page used before, each with its changed copy. */
  readonly replacements = new Map<PDFObject, PDFRef>();
  /** The MCIDs of the marked content that lost glyphs. */
  readonly contentIds = new Set<Operand | undefined>();
  private readonly changes = new Map<Drawing, { splices: Splice[]; resources: OwnResources }>();

  constructor(private readonly page: PDFPageLeaf) {}

  remove(glyphs: ReadonlySet<Glyph>): void {
    const shows = new Set([...glyphs].map(({ show }) => show));
    for (const { drawing, ...splice } of splicesFor(shows, glyphs))
      this.changesTo(drawing).splices.push(splice);
    for (const section of new Set([...shows].flatMap(({ sections }) => sections)))
      this.dropRetellings(section);
    // The innermost first, because a changed form changes the content that draws it.
    while (this.changes.size > 0)
      this.write([...this.changes.keys()].reduce((a, b) => (depthOf(b) > depthOf(a) ? b : a)));
    // A stored thumbnail, and a drawing program's private copy of the page, hold the old text too.
    drop(this.page, 'Thumb', 'PieceInfo');
  }

  private changesTo(drawing: Drawing): { splices: Splice[]; resources: OwnResources } {
    const changes = this.changes.get(drawing) ?? {
      splices: [],
      resources: new OwnResources(drawing.resources),
    };
    this.changes.set(drawing, changes);
    return changes;
  }

  private replace({ drawing, operation: { start, end } }: Place, text: string): void {
    this.changesTo(drawing).splices.push({ start, end, text });
  }

  /** Gives the name by which the drawing can use the copy. */
  private substitute(
    drawing: Drawing,
    category: 'XObject' | 'Properties',
    old: PDFObject,
    copy: PDFObject,
  ): PDFName {
    const ref = this.page.context.register(copy);
    this.replacements.set(old, ref);
    return this.changesTo(drawing).resources.nameFor(category, ref);
  }

  private dropRetellings(section: Place): void {
    const [tag = null, properties] = section.operation.operands;
    const named = resourceIn(section.drawing, 'Properties', properties);
    if (named instanceof PDFDict) {
      this.contentIds.add(numberAt(named, 'MCID'));
      if (!RETELLINGS.some((key) => valueAt(named, key))) return;
      const copy = named.clone();
      drop(copy, ...RETELLINGS);
      this.replace(
        section,
        operation('BDC', tag, this.substitute(section.drawing, 'Properties', named, copy)),
      );
    } else if (typeof properties === 'object' && properties && 'pairs' in properties) {
      const { pairs } = properties;
      this.contentIds.add(valueIn(pairs, 'MCID'));
      const kept = pairs.filter(
        (_, index) => !RETELLINGS.some((key) => pairs[index - (index % 2)] === PDFName.of(key)),
      );
      if (kept.length < pairs.length) this.replace(section, operation('BDC', tag, { pairs: kept }));
    }
  }

  private write(drawing: Drawing): void {
    const { splices, resources } = this.changesTo(drawing);
    this.changes.delete(drawing);
    const content = spliced(drawing.content, splices);
    if (!drawing.form) {
      this.page.set(PDFName.Resources, resources.dict);
      return setContent(this.page, content);
    }
    const { stream, drawnAt } = drawing.form;
    const copy = this.page.context.flateStream(content);
    for (const [key, value] of stream.dict.entries())
      if (key !== PDFName.of('Filter')) copy.dict.set(key, value);
    drop(copy.dict, 'DecodeParms', 'DL', 'PieceInfo');
    copy.dict.set(PDFName.Resources, resources.dict);
    this.replace(drawnAt, operation('Do', this.substitute(drawnAt.drawing, 'XObject', stream, copy)));
  }
}
