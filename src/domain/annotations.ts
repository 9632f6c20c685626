import { type Matrix, mapPoint, mapRect, type Point, type Rect, type Rotation } from './pageGeometry';
import type { TextLine, TextRun } from './textRuns';

/** Every measure of an annotation is in the page space of its page. These records are stored. */
interface Placed {
  id: string;
  pageId: string;
  /** As #RRGGBB. */
  color: string;
  createdAt: number;
}

/** A box whose content is upright while its page is shown turned by `rotation` in all. */
export interface UprightBox {
  rect: Rect;
  rotation: Rotation;
}

export interface Markup extends Placed {
  type: 'highlight' | 'underline' | 'strikeout';
  /** The marked stretches of text. A box dragged on a scan is one line with no descent. */
  lines: readonly TextLine[];
}

export interface Note extends Placed, UprightBox {
  type: 'note';
  text: string;
}

export interface Shape extends Placed {
  type: 'shape';
  shape: 'rectangle' | 'ellipse' | 'arrow' | 'line';
  from: Point;
  to: Point;
  strokeWidth: number;
}

export interface Ink extends Placed {
  type: 'ink';
  points: readonly Point[];
  strokeWidth: number;
}

export interface PlacedSignature extends Placed, UprightBox {
  type: 'signature';
  /** A PNG that is kept for as long as a saved signature or an annotation names it. */
  imagePath: string;
}

export interface TextFont {
  family: 'sans-serif' | 'serif' | 'monospace';
  isBold: boolean;
  isItalic: boolean;
}

export interface TextEdit extends Placed {
  type: 'textEdit';
  /** The run that is covered, and removed from the saved page. */
  replaced: TextRun;
  /** Drawn from the start of that run, at its size. It may be empty. */
  text: string;
  font: TextFont;
  /** The distance that the new text advances. */
  length: number;
}

export type Annotation = Markup | Note | Shape | Ink | PlacedSignature | TextEdit;

/** The new text of an edit, as a run of the page. */
export function runOf({ replaced, text, length, font }: TextEdit): TextRun {
  return { ...replaced, text, length, fontFamily: font.family, isRightToLeft: false };
}

/** `matrix` may move and scale, but not turn or flip. Stroke widths are multiplied by `strokeScale`. */
export function transformed(annotation: Annotation, matrix: Matrix, strokeScale = 1): Annotation {
  const point = (each: Point): Point => mapPoint(matrix, each);
  const scaleAt = (angle: number): number =>
    Math.hypot(matrix[0] * Math.cos(angle), matrix[3] * Math.sin(angle));
  const across = ({ angle }: TextLine): number => scaleAt(angle + Math.PI / 2);
  const line = <Line extends TextLine>(each: Line): Line => ({
    ...each,
    origin: point(each.origin),
    length: each.length * scaleAt(each.angle),
    ascent: each.ascent * across(each),
    descent: each.descent * across(each),
  });
  switch (annotation.type) {
    case 'highlight':
    case 'underline':
    case 'strikeout':
      return { ...annotation, lines: annotation.lines.map(line) };
    case 'note':
    case 'signature':
      return { ...annotation, rect: mapRect(matrix, annotation.rect) };
    case 'shape': {
      const { from, to, strokeWidth } = annotation;
      return { ...annotation, from: point(from), to: point(to), strokeWidth: strokeWidth * strokeScale };
    }
    case 'ink': {
      const { points, strokeWidth } = annotation;
      return { ...annotation, points: points.map(point), strokeWidth: strokeWidth * strokeScale };
    }
    case 'textEdit': {
      const { replaced, length } = annotation;
      return {
        ...annotation,
        replaced: { ...line(replaced), fontSize: replaced.fontSize * across(replaced) },
        length: length * scaleAt(replaced.angle),
      };
    }
  }
}
