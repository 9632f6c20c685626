import type { PageGeometry, Point, Rect, Rotation, Size } from '@/domain/pageGeometry';

/** A page of a stored file. A file never changes under its path, so the engine may keep it open. */
export interface PageSource {
  path: string;
  pageIndex: number;
}

export interface RenderRequest extends PageSource {
  /** Added to the page's own rotation. */
  rotation: Rotation;
  /** The whole page as shown, in pixels. */
  size: Size;
  /** The part of `size` to draw. Without it, all is drawn. */
  tile?: Rect;
}

/** Text on one baseline in one font. All measures are in page space. */
export interface TextRun {
  text: string;
  /** Where the baseline starts. */
  origin: Point;
  /** The direction in which the run advances, in radians anticlockwise. */
  angle: number;
  /** The distance that it advances. */
  length: number;
  fontSize: number;
  /** How far the glyphs reach to the left of that direction (up, for upright text), and to its right. */
  ascent: number;
  descent: number;
  /** "serif", "sans-serif" or "monospace". */
  fontFamily: string;
  isRightToLeft: boolean;
  endsLine: boolean;
}

export interface PdfSummary {
  pageCount: number;
  /** It opens without a password, but is encrypted. */
  isProtected: boolean;
}

/** What the app asks of the engine. Bytes travel as base64. */
export type EngineCalls = {
  inspect(input: { path: string }): PdfSummary;
  renderThumbnail(input: { path: string; longSide: number }): { jpeg: string };
  measurePage(input: PageSource): PageGeometry;
  renderPage(input: RenderRequest): { jpeg: string };
  extractText(input: PageSource): TextRun[];
  close(input: { path: string }): void;
};

/** What the engine asks of the app. */
export type HostCalls = {
  /** The page has loaded and takes calls. */
  ready(input: null): void;
  /** A worker has failed, and the page needs a restart. */
  broken(input: null): void;
  sizeOf(input: { path: string }): number;
  read(input: { path: string; offset: number; length: number }): string;
};

/** Most urgent first. */
export const PRIORITIES = ['visible', 'nearby', 'background'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** The most bytes to ask for in one call: 1 MB as base64, less room for the envelope. */
export const CHUNK_BYTES = 767 * 1024;
