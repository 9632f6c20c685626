import { PDFArray, PDFDict, PDFNumber, type PDFObject } from 'pdf-lib';

import { nearestPointIn } from '@/domain/distances';
import { boundsOf, mapPoint, mapRect, type Point, type Rect } from '@/domain/pageGeometry';

import {
  byteTextOf,
  dictAt,
  dictsAt,
  hasName,
  isString,
  numberAt,
  stringOfBytes,
  valueAt,
  itemsOf,
} from '../assembly/objects';
import { croppedAppearances } from './appearances';
import { cornersOfRect, type Movement, overlapOf, rounded } from './movement';
import { listAt, type Literal, nameOf, pointsOf, putAll, rectAt } from './values';

const POINTS = ['QuadPoints', 'Vertices', 'L', 'CL'];
const LISTS_OF_POINTS = ['InkList', 'Path'];
const LENGTHS = ['RD', 'Border', 'LL', 'LLE', 'LLO', 'CO'];
/** Their lines are one unit wide unless they say otherwise. */
const STROKED = ['Ink', 'Line', 'Square', 'Circle', 'Polygon', 'PolyLine'];
/** The size in "/Helv 12 Tf", and in a style such as "font: Helvetica 12pt". */
const FONT_SIZE = /\d*\.?\d+(?=\s+Tf|pt\b)/g;
const HIDDEN_FLAG = 2;
/** How far, in points, an annotation may reach into the new margin before it is cut. */
const LEEWAY = 1;
const MAX_FIELD_DEPTH = 32;

/** A length, or an array of them such as a border with its dashes. */
function scaled(value: PDFObject | undefined, scale: number, depth = 0): Literal {
  if (value instanceof PDFNumber) return rounded(value.asNumber() * scale);
  if (!(value instanceof PDFArray) || depth > 1) return value;
  return itemsOf(value).map((item) => scaled(item, scale, depth + 1));
}

function withScaledFont(style: PDFObject | undefined, scale: number): PDFObject | undefined {
  const text = isString(style) ? byteTextOf(style) : undefined;
  if (text === undefined) return style;
  return stringOfBytes(text.replace(FONT_SIZE, (size) => String(rounded(Number(size) * scale))));
}

/** Changes each flat list of x and y that the annotation has. */
function mapPoints(annotation: PDFDict, map: (point: Point) => Point): void {
  const mapped = (list: PDFObject | undefined): number[] =>
    pointsOf(list)
      .map(map)
      .flatMap(({ x, y }) => [rounded(x), rounded(y)]);
  for (const key of POINTS) {
    const list = valueAt(annotation, key);
    if (list) putAll(annotation, { [key]: mapped(list) });
  }
  for (const key of LISTS_OF_POINTS) {
    if (valueAt(annotation, key)) putAll(annotation, { [key]: listAt(annotation, key).map(mapped) });
  }
}

/** Without an appearance, readers draw from the points, and some files give a wrong rectangle for those. */
function drawnExtent(annotation: PDFDict, rect: Rect): Rect {
  if (dictAt(annotation, 'AP') || hasName(annotation, 'Subtype', 'FreeText')) return rect;
  const points = [
    ...POINTS.map((key) => valueAt(annotation, key)),
    ...LISTS_OF_POINTS.flatMap((key) => listAt(annotation, key)),
  ].flatMap(pointsOf);
  return points.length > 0 ? boundsOf(points) : rect;
}

function moveGeometry(annotation: PDFDict, { matrix }: Movement): void {
  const [scale] = matrix;
  mapPoints(annotation, (point) => mapPoint(matrix, point));
  for (const key of LENGTHS) putAll(annotation, { [key]: scaled(valueAt(annotation, key), scale) });

  const hasPlainLine =
    !valueAt(annotation, 'Border') && STROKED.includes(nameOf(valueAt(annotation, 'Subtype')));
  const style = dictAt(annotation, 'BS')?.clone() ?? (hasPlainLine && annotation.context.obj({}));
  if (!style) return;
  putAll(style, { W: rounded((numberAt(style, 'W') ?? 1) * scale), D: scaled(valueAt(style, 'D'), scale) });
  putAll(annotation, { BS: style });
}

function hide(annotation: PDFObject | undefined): void {
  if (annotation instanceof PDFDict)
    putAll(annotation, { F: (numberAt(annotation, 'F') ?? 0) | HIDDEN_FLAG });
}

/** What lay outside the old page could now show in the margin. It is hidden, not removed, so a field keeps its value. */
function keepWithinOldPage(annotation: PDFDict, rect: Rect, { sheet, content }: Movement): void {
  const extent = drawnExtent(annotation, rect);
  const [shown, allowed] = [overlapOf(extent, sheet), overlapOf(extent, content)];
  if (!allowed) return [annotation, valueAt(annotation, 'Popup')].forEach(hide);
  if (!shown || Math.max(shown.width - allowed.width, shown.height - allowed.height) <= LEEWAY) return;

  putAll(annotation, { Rect: cornersOfRect(overlapOf(rect, content) ?? allowed) });
  const appearances = dictAt(annotation, 'AP');
  if (appearances) putAll(annotation, { AP: croppedAppearances(appearances, rect, allowed) });
  mapPoints(annotation, (point) => nearestPointIn(content, point));
}

/** Moves the links, form fields and comments that a file holds. A reader fits each appearance to its new rectangle. */
export class AnnotationMover {
  /** The text styles that fields had before any of their widgets moved. */
  private readonly oldStyles = new Map<PDFDict, PDFObject | undefined>();

  constructor(private readonly form: PDFDict | undefined) {}

  moveOn(page: PDFDict, movement: Movement): void {
    for (const annotation of dictsAt(page, 'Annots')) {
      moveGeometry(annotation, movement);
      this.scaleText(annotation, movement.matrix[0]);
      const oldRect = rectAt(annotation, 'Rect');
      if (!oldRect) continue;
      const rect = mapRect(movement.matrix, oldRect);
      putAll(annotation, { Rect: cornersOfRect(rect) });
      // A popup is a window, which often lies beside the page.
      if (!hasName(annotation, 'Subtype', 'Popup')) keepWithinOldPage(annotation, rect, movement);
    }
  }

  /** For the text that a reader lays out itself: a field or a text box with no appearance, or one being filled in. */
  private scaleText(annotation: PDFDict, scale: number): void {
    const isWidget = hasName(annotation, 'Subtype', 'Widget');
    putAll(annotation, {
      DA: withScaledFont(isWidget ? this.styleOf(annotation) : valueAt(annotation, 'DA'), scale),
      DS: withScaledFont(valueAt(annotation, 'DS'), scale),
    });
    // Some readers take the style from the field, not from its widget.
    const field = isWidget && !valueAt(annotation, 'T') && dictAt(annotation, 'Parent');
    if (!field) return;
    this.oldStyles.set(field, this.styleOf(field));
    putAll(field, { DA: withScaledFont(this.oldStyles.get(field), scale) });
  }

  private styleOf(field: PDFDict | undefined, depth = 0): PDFObject | undefined {
    if (!field || depth > MAX_FIELD_DEPTH) return valueAt(this.form, 'DA');
    return (
      this.oldStyles.get(field) ?? valueAt(field, 'DA') ?? this.styleOf(dictAt(field, 'Parent'), depth + 1)
    );
  }
}
