import { transformed } from './annotations';
import { type EditPlan, isStored, type PlanPage } from './editPlan';
import { mapRect, type Matrix, type PageGeometry, type Size, viewSize } from './pageGeometry';

export const CUSTOM_MM = { min: 50, max: 1000 };
export const QUALITY = { min: 40, max: 90, usual: 70 };

export interface ResizeOptions {
  /** In points. Null keeps each page's size. */
  paper: Size | null;
  /** The JPEG quality in percent. Null leaves images as they are. */
  quality: number | null;
}

/** A typed side of a custom page. Keypads give a comma or a point, and the digits of their language. */
export function readMillimetres(typed: string): { value?: number; error?: string } {
  const text = typed
    .normalize('NFKC')
    // Both sets of Arabic digits start at a multiple of 16.
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/mm\s*$/i, '')
    .trim()
    .replace(/^1[., ]000$/, '1000')
    .replace(/[,\u066b]/, '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(text)) return { error: 'Enter a number, such as 210.5' };
  const value = Number(text);
  const { min, max } = CUSTOM_MM;
  return value < min || value > max ? { error: `Use ${min} to ${max} mm` } : { value };
}

interface PageFit {
  /** The new page's box, which starts at the origin and is measured in points. The page keeps its rotation. */
  size: Size;
  /** From the old page space to the new one. It only scales and moves. */
  matrix: Matrix;
}

/** Scales a page to fit the paper, and centres it. Upright paper is turned for a page that is shown as landscape. */
export function fitToPaper(page: PageGeometry, paper: Size): PageFit {
  const shown = viewSize(page);
  const isPaperTurned = shown.width > shown.height && paper.width < paper.height;
  const isPageTurned = page.rotation % 180 !== 0;
  const size = isPaperTurned === isPageTurned ? paper : { width: paper.height, height: paper.width };
  const { x, y, width, height } = page.box;
  const scale = Math.min(size.width / width, size.height / height);
  const left = (size.width - width * scale) / 2 - x * scale;
  const bottom = (size.height - height * scale) / 2 - y * scale;
  return { size, matrix: [scale, 0, 0, scale, left, bottom] };
}

export function picturePathsOf(pages: readonly PlanPage[]): string[] {
  return [...new Set(pages.flatMap(({ source }) => (isStored(source) && source.picture?.path) || []))];
}

export interface ResizeOutcome {
  /** For each page that was fitted, by its id: the matrix from its old page space to its new one. */
  matrices: Record<string, Matrix>;
  /** The new path of each page picture that was compressed, by its old one. */
  pictures: Record<string, string>;
}

/** The plan on the file at `path`, which holds its pages resized, turned and without their pictures. */
export function resizedPlan(plan: EditPlan, path: string, { matrices, pictures }: ResizeOutcome): EditPlan {
  const pages = plan.pages.map(({ id, source }, pageIndex): PlanPage => {
    const old = isStored(source) ? source.picture : undefined;
    const matrix = matrices[id];
    const picture = old && {
      path: pictures[old.path] ?? old.path,
      rect: matrix ? mapRect(matrix, old.rect) : old.rect,
    };
    return { id, source: { path, pageIndex, ...(picture && { picture }) }, rotation: 0 };
  });
  const annotations = plan.annotations.map((annotation) => {
    const matrix = matrices[annotation.pageId];
    return matrix ? transformed(annotation, matrix, matrix[0]) : annotation;
  });
  return { ...plan, main: { path, pageCount: pages.length }, pages, annotations };
}
