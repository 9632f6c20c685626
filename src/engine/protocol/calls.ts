import type { EditPlan, PageSource } from '@/domain/editPlan';
import type { PageGeometry, Rect, Rotation, Size } from '@/domain/pageGeometry';
import type { TextLine, TextRun } from '@/domain/textRuns';

import type { JobRequest } from './jobs';
import type { TextEditCalls } from './textEdits';

export interface RenderRequest extends PageSource {
  /** Added to the page's own rotation. */
  rotation: Rotation;
  /** The whole page as shown, in pixels. */
  size: Size;
  /** The part of `size` to draw. Without it, all is drawn. */
  tile?: Rect;
  /** Draws only the page's content, or only the file's own annotations and form fields, on white. */
  layer?: 'content' | 'annotations';
  /** Stretches of text to paint over with white. */
  covered?: readonly TextLine[];
}

export interface PdfSummary {
  pageCount: number;
  /** It opens without a password, but is encrypted. */
  isProtected: boolean;
}

/** What the app asks of the engine. Bytes travel as base64. */
export type EngineCalls = TextEditCalls & {
  inspect(input: { path: string }): PdfSummary;
  renderThumbnail(input: { path: string; longSide: number }): { jpeg: string };
  measurePage(input: PageSource): PageGeometry;
  renderPage(input: RenderRequest): { jpeg: string };
  extractText(input: PageSource): TextRun[];
  /** Gives the ink of an upright JPEG or PNG as a transparent PNG, cropped to it. */
  cutOutInk(input: { image: string }): Size & { png: string };
  /** Has the writer read and parse the file before a job needs it, until `close`. */
  readAhead(input: EditPlan['main']): void;
  close(input: { path: string }): void;
  /** Runs one of the `WriterJobs`. Its calls to the app carry `jobId`. */
  runJob(input: JobRequest & { jobId: number }): unknown;
};

/** What the engine asks of the app. */
export type HostCalls = {
  /** The page has loaded and takes calls. */
  ready(input: null): void;
  /** A worker has failed, and the page needs a restart. */
  broken(input: null): void;
  sizeOf(input: { path: string }): number;
  read(input: { path: string; offset: number; length: number }): string;
  /** The next part of a file that the job was given to write. */
  write(input: { jobId: number; path: string; chunk: string; isLast: boolean }): void;
  report(input: { jobId: number; fractionDone: number }): void;
};

/** Most urgent first. */
export const PRIORITIES = ['visible', 'nearby', 'background'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** The most bytes to ask for in one call: 1 MB as base64, less room for the envelope. */
export const CHUNK_BYTES = 767 * 1024;
