import { type PDFArray, type PDFDocument, PDFNumber, type PDFObject } from 'pdf-lib';

import { mapPoint, type Matrix } from '@/domain/pageGeometry';

import { namedDestinations, pinJumps } from '../assembly/destinations';
import { rounded } from './movement';
import { nameOf } from './values';

/** What the numbers after each kind of destination measure. */
const AXES = new Map(
  Object.entries<readonly ('x' | 'y')[]>({
    XYZ: ['x', 'y'],
    FitH: ['y'],
    FitBH: ['y'],
    FitV: ['x'],
    FitBV: ['x'],
    FitR: ['x', 'y', 'x', 'y'],
  }),
);

function move(destination: PDFArray, matrix: Matrix): void {
  AXES.get(nameOf(destination.lookup(1)))?.forEach((axis, index) => {
    const number = destination.lookup(index + 2);
    // Null means "as it is now".
    if (!(number instanceof PDFNumber)) return;
    const value = number.asNumber();
    destination.set(index + 2, PDFNumber.of(rounded(mapPoint(matrix, { x: value, y: value })[axis])));
  });
}

/** Points links, the outline and named destinations at the moved spot. `matrices` are by page. */
export function moveDestinations(
  pdf: PDFDocument,
  matrices: ReadonlyMap<PDFObject | undefined, Matrix>,
): void {
  // Several jumps may share a destination, which must move only once.
  const destinations = new Set([
    ...pinJumps(pdf).flatMap(({ destination }) => destination ?? []),
    ...namedDestinations(pdf).values(),
  ]);
  for (const destination of destinations) {
    const matrix = matrices.get(destination.lookup(0));
    if (matrix) move(destination, matrix);
  }
}
