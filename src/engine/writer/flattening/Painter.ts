import type { PDFDocument, PDFRef } from 'pdf-lib';

import { type Mark, MARKER_OPACITY, type PathMark } from '@/domain/marks';

import { operation, type OwnResources } from '../content';
import { embedImage } from '../images/embedImage';
import type { JobIo } from '../io';
import { Typefaces } from './Typefaces';

const ROUND = 1;

export function channelsOf(color: string): number[] {
  return [1, 3, 5].map((start) => parseInt(color.slice(start, start + 2), 16) / 255);
}

function pathOperations({ start, steps, isClosed, color, strokeWidth }: PathMark): string {
  const outline =
    operation('m', start.x, start.y) +
    steps
      .map((step) => operation(step.length === 1 ? 'l' : 'c', ...step.flatMap(({ x, y }) => [x, y])))
      .join('') +
    (isClosed ? operation('h') : '');
  if (strokeWidth === undefined) return operation('rg', ...channelsOf(color)) + outline + operation('f');
  const pen = operation('w', strokeWidth) + operation('J', ROUND) + operation('j', ROUND);
  return operation('RG', ...channelsOf(color)) + pen + outline + operation('S');
}

/** Turns marks into content. Each image and font goes into the document once, however many pages use it. */
export class Painter {
  private readonly images = new Map<string, PDFRef>();
  private readonly typefaces: Typefaces;
  private marker?: PDFRef;

  constructor(
    private readonly pdf: PDFDocument,
    private readonly io: JobIo,
  ) {
    this.typefaces = new Typefaces(pdf.context, io);
  }

  /** Adds to `resources` whatever the content names. */
  async paint(mark: Mark, resources: OwnResources): Promise<string> {
    return operation('q') + (await this.operationsFor(mark, resources)) + operation('Q');
  }

  finish(): Promise<void> {
    return this.typefaces.embed();
  }

  private async operationsFor(mark: Mark, resources: OwnResources): Promise<string> {
    const { context } = this.pdf;
    switch (mark.kind) {
      case 'path': {
        if (!mark.isMarker) return pathOperations(mark);
        this.marker ??= context.register(
          context.obj({ Type: 'ExtGState', BM: 'Multiply', ca: MARKER_OPACITY, CA: MARKER_OPACITY }),
        );
        return operation('gs', resources.nameFor('ExtGState', this.marker)) + pathOperations(mark);
      }
      case 'image': {
        const image =
          this.images.get(mark.path) ?? (await embedImage(this.pdf, await this.io.read(mark.path)));
        this.images.set(mark.path, image);
        return operation('cm', ...mark.matrix) + operation('Do', resources.nameFor('XObject', image));
      }
      case 'text': {
        const { text, origin, angle, fontSize, length } = mark.run;
        if (text === '') return '';
        const { codes, ref, width } = await this.typefaces.set(text, mark.font);
        const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
        // Other than 1 only on a page that was stretched after the edit.
        const stretch = length / (width * fontSize);
        const along = stretch > 0 && Number.isFinite(stretch) ? stretch : 1;
        return [
          operation('rg', ...channelsOf(mark.color)),
          operation('BT'),
          operation('Tf', resources.nameFor('Font', ref), fontSize),
          operation('Tm', cos * along, sin * along, -sin, cos, origin.x, origin.y),
          operation('Tj', codes),
          operation('ET'),
        ].join('');
      }
    }
  }
}
