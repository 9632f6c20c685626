import { type PDFDict, type PDFDocument, type PDFObject, type PDFPage, type PDFPageLeaf } from 'pdf-lib';

import {
  mapRect,
  type Matrix,
  type PageGeometry,
  type Rect,
  rotated,
  type Size,
} from '@/domain/pageGeometry';
import { PAPER_SIZES } from '@/domain/paper';
import { fitToPaper } from '@/domain/resizing';

import { dictAt, drop, numberAt } from '../assembly/objects';
import { operation, wrapContent } from '../content';
import { moveDestinations } from './destinations';
import { cornersOfRect, type Movement, overlapOf } from './movement';
import { AnnotationMover } from './pageAnnotations';
import { PatternMover } from './patterns';
import { putAll, rectAt } from './values';

const PRINTERS_BOXES = ['BleedBox', 'TrimBox', 'ArtBox'];

function withArea(rect: Rect | null | undefined): Rect | undefined {
  return rect?.width && rect.height ? rect : undefined;
}

/** As PDF.js reads it, which passes over a box without area and a rotation that is no right angle. */
function geometryOf(page: PDFDict): PageGeometry {
  const media = withArea(rectAt(page, 'MediaBox')) ?? { x: 0, y: 0, ...PAPER_SIZES.Letter };
  const box = withArea(overlapOf(rectAt(page, 'CropBox') ?? media, media)) ?? media;
  const [degrees = 0, unit = 1] = [numberAt(page, 'Rotate'), numberAt(page, 'UserUnit')];
  return rotated({ box, rotation: 0, userUnit: unit > 0 ? unit : 1 }, degrees % 90 === 0 ? degrees : 0);
}

function moveContent(page: PDFPageLeaf, { matrix, sheet, content }: Movement): void {
  const { x, y, width, height } = content;
  const clip = `${operation('re', x, y, width, height)}W n\n`;
  wrapContent(page, `q\n${clip}${operation('cm', ...matrix)}`, 'Q');

  putAll(page, { MediaBox: cornersOfRect(sheet) });
  drop(page, 'CropBox', 'UserUnit', 'Thumb');
  for (const key of PRINTERS_BOXES) {
    const box = rectAt(page, key);
    const moved = box && withArea(overlapOf(mapRect(matrix, box), content));
    putAll(page, { [key]: moved && cornersOfRect(moved) });
  }
}

/** Scales each page to fit the paper, with all that lies on it or points at it. Gives the matrices by page id. */
export function fitPages(
  pdf: PDFDocument,
  pages: ReadonlyMap<string, PDFPage>,
  paper: Size,
  report: (fractionDone: number) => void,
): Record<string, Matrix> {
  const patterns = new PatternMover(pdf.context);
  const annotations = new AnnotationMover(dictAt(pdf.catalog, 'AcroForm'));
  const byId: Record<string, Matrix> = {};
  const byPage = new Map<PDFObject, Matrix>();
  for (const [id, { node }] of pages) {
    const geometry = geometryOf(node);
    const { size, matrix } = fitToPaper(geometry, paper);
    const movement = { matrix, sheet: { x: 0, y: 0, ...size }, content: mapRect(matrix, geometry.box) };
    moveContent(node, movement);
    patterns.moveOn(node, matrix);
    annotations.moveOn(node, movement);
    byId[id] = matrix;
    byPage.set(node, matrix);
    report(byPage.size / pages.size);
  }
  moveDestinations(pdf, byPage);
  return byId;
}
