/**
 * The one transform between a page and the screen.
 *
 * Page space is the PDF's own: y points up, the origin may lie anywhere, and a unit is `userUnit` points.
 * View space is the page as it is shown: cropped and turned, with the origin at its top left and y pointing down.
 * At scale 1 a view unit is one point.
 */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the smallest coordinates, in either space. */
export interface Rect extends Point, Size {}

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export interface PageGeometry {
  /** The CropBox within the MediaBox, in page space. */
  box: Rect;
  rotation: Rotation;
  userUnit: number;
}

/** As in PDF and SVG: x' = a x + c y + e, and y' = b x + d y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export function rotated<Page extends { rotation: Rotation }>(page: Page, degrees: number): Page {
  return { ...page, rotation: ((((page.rotation + degrees) % 360) + 360) % 360) as Rotation };
}

export function viewSize({ box, rotation, userUnit }: PageGeometry, scale = 1): Size {
  const [width, height] = rotation % 180 === 0 ? [box.width, box.height] : [box.height, box.width];
  return { width: width * userUnit * scale, height: height * userUnit * scale };
}

export function pageToView({ box, rotation, userUnit }: PageGeometry, scale = 1): Matrix {
  const unit = userUnit * scale;
  const [left, bottom] = [box.x * unit, box.y * unit];
  const [right, top] = [left + box.width * unit, bottom + box.height * unit];
  switch (rotation) {
    case 0:
      return [unit, 0, 0, -unit, -left, top];
    case 90:
      return [0, unit, unit, 0, -bottom, -left];
    case 180:
      return [-unit, 0, 0, unit, right, -bottom];
    case 270:
      return [0, -unit, -unit, 0, top, right];
  }
}

export function viewToPage(page: PageGeometry, scale = 1): Matrix {
  const [a, b, c, d, e, f] = pageToView(page, scale);
  const area = a * d - b * c;
  return [d / area, -b / area, -c / area, a / area, (c * f - d * e) / area, (b * e - a * f) / area];
}

export function mapPoint([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** For matrices that turn by right angles, as both of the above do. */
export function mapRect(matrix: Matrix, rect: Rect): Rect {
  const farCorner = { x: rect.x + rect.width, y: rect.y + rect.height };
  return boundsOf([mapPoint(matrix, rect), mapPoint(matrix, farCorner)]);
}

/** The smallest rectangle that holds the points. There must be at least one. */
export function boundsOf(points: readonly Point[]): Rect {
  let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [bottom, top] = [Math.min(bottom, y), Math.max(top, y)];
  }
  return { x: left, y: bottom, width: right - left, height: top - bottom };
}

/** The same shape in whole pixels, with its longer side as given. */
export function withLongSide({ width, height }: Size, pixels: number): Size {
  const scale = pixels / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
