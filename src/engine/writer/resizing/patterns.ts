import { type PDFContext, PDFDict, type PDFObject, type PDFRef, PDFStream } from 'pdf-lib';

import type { Matrix } from '@/domain/pageGeometry';

import { dictAt, hasName, valueAt } from '../assembly/objects';
import { dictOf, soundNumbersAt, putAll } from './values';

/**
 * A pattern is placed in the page's default space, whatever `cm` has done since. So each page gets
 * moved copies of its patterns, and the originals stay for the forms and pages that share them.
 */
export class PatternMover {
  /** By the original and the matrix, so that pages of one size go on sharing. */
  private readonly copies = new Map<PDFObject, Map<string, PDFRef>>();

  constructor(private readonly context: PDFContext) {}

  moveOn(page: PDFDict, matrix: Matrix): void {
    const resources = dictAt(page, 'Resources');
    const patterns = dictAt(resources, 'Pattern');
    if (!resources || !patterns?.keys().length) return;
    const moved = this.copyOf(resources, matrix, () => {
      this.pinResourcesOfForms(resources);
      const movedPatterns = this.context.obj({});
      for (const name of patterns.keys()) {
        const pattern = patterns.lookup(name);
        if (pattern instanceof PDFDict || pattern instanceof PDFStream)
          movedPatterns.set(
            name,
            this.copyOf(pattern, matrix, () => movedPattern(pattern, matrix)),
          );
      }
      const copy = resources.clone();
      putAll(copy, { Pattern: movedPatterns });
      return copy;
    });
    putAll(page, { Resources: moved });
  }

  private copyOf(original: PDFObject, matrix: Matrix, make: () => PDFObject): PDFRef {
    const byMatrix = this.copies.get(original) ?? new Map<string, PDFRef>();
    const copy = byMatrix.get(String(matrix)) ?? this.context.register(make());
    this.copies.set(original, byMatrix.set(String(matrix), copy));
    return copy;
  }

  /** A form without resources borrows the page's. Its patterns move with it, so it needs the originals. */
  private pinResourcesOfForms(resources: PDFDict): void {
    const borrowers = (dictAt(resources, 'XObject')?.values() ?? [])
      .flatMap((value) => dictOf(this.context.lookup(value)) ?? [])
      .filter((form) => hasName(form, 'Subtype', 'Form') && !valueAt(form, 'Resources'));
    if (borrowers.length === 0) return;
    const originals = this.context.register(resources.clone());
    for (const form of borrowers) putAll(form, { Resources: originals });
  }
}

function movedPattern(pattern: PDFDict | PDFStream, [scale, , , , left, bottom]: Matrix): PDFObject {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = soundNumbersAt(dictOf(pattern), 'Matrix') ?? [];
  const copy = pattern.clone();
  putAll(copy instanceof PDFStream ? copy.dict : copy, {
    Matrix: [a * scale, b * scale, c * scale, d * scale, e * scale + left, f * scale + bottom],
  });
  return copy;
}
