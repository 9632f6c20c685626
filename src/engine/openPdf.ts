import {
  getDocument,
  PDFDataRangeTransport,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
  type PDFPageProxy,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { Refusal } from '@/domain/errors';
import { MEGABYTE } from '@/domain/format';
import { MAX_EDITABLE_BYTES } from '@/domain/pdfLimits';

import { embeddedBytes, startWorker } from './embedded';
import { host, readRange } from './host';
import { openingReader } from './openingReader';

const DAMAGED = 'The file is damaged';
/** Pages whose decoded images and drawing steps are kept for their next tile. */
const WARM_PAGES = 6;
/** PDF.js keeps every byte and font that it has read. Past these, the file is opened afresh. */
const WORN_AT_BYTES = 32 * MEGABYTE;
const WORN_AT_PAGES = 150;

const verbosity = VerbosityLevel.ERRORS;
const worker = PDFWorker.create({
  port: startWorker('pdfjs', () => void host.call('broken', null)),
  verbosity,
});

/** Gives PDF.js its cmaps, standard fonts and image decoders. */
class EmbeddedData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return embeddedBytes(filename);
  }
}

const READING = {
  worker,
  verbosity,
  disableWorkerRendering: true,
  useSystemFonts: false,
  BinaryDataFactory: EmbeddedData,
};

/** Opens a PDF that the engine has made itself. The caller destroys it. */
export function openBytes(data: Uint8Array): PDFDocumentLoadingTask {
  return getDocument({ ...READING, data });
}

function explain(error: Error): Error {
  if (error.name === 'PasswordException') return new Refusal('Remove the password first');
  if (/encryption/i.test(error.message)) return new Refusal('Its kind of encryption is not supported');
  if (/allocation failed|out of memory/i.test(error.message))
    return new Refusal('Not enough memory to open it');
  return new Refusal(DAMAGED);
}

/** A stored file in PDF.js, read by byte ranges as they are needed. */
export class OpenPdf {
  private readonly reading = new AbortController();
  private readonly warmPages = new Set<PDFPageProxy>();
  private readonly interruptions = new Set<(error: unknown) => void>();
  private readonly loaded: Promise<PDFDocumentProxy>;
  private loading?: PDFDocumentLoadingTask;
  private failure?: unknown;
  private bytesRead = 0;
  private pagesCooled = 0;
  private isClosing = false;

  constructor(private readonly path: string) {
    this.loaded = this.load();
    this.loaded.catch((error) => this.fail(error));
  }

  /** It has failed, or holds too much. */
  get isSpent(): boolean {
    const isWorn =
      this.pagesCooled > WORN_AT_PAGES || (this.pagesCooled > 0 && this.bytesRead > WORN_AT_BYTES);
    return isWorn || this.failure !== undefined;
  }

  /** Fails when a read fails, which PDF.js itself would wait out for ever. */
  use<Result>(work: (pdf: PDFDocumentProxy) => Promise<Result>): Promise<Result> {
    const { promise, resolve, reject } = Promise.withResolvers<Result>();
    this.interruptions.add(reject);
    this.loaded.then(work).then(resolve, reject);
    return promise.finally(() => {
      this.interruptions.delete(reject);
      if (this.isClosing) this.close();
    });
  }

  usePage<Result>(pageIndex: number, work: (page: PDFPageProxy) => Promise<Result>): Promise<Result> {
    return this.use(async (pdf) => {
      const page = await pdf.getPage(pageIndex + 1).catch((error) => Promise.reject(explain(error)));
      this.keepWarm(page);
      return work(page);
    });
  }

  /** Takes effect when the work in progress has ended. */
  close(): void {
    this.isClosing = true;
    if (this.interruptions.size > 0) return;
    this.reading.abort();
    void this.loading?.destroy();
  }

  private keepWarm(page: PDFPageProxy): void {
    this.warmPages.delete(page);
    this.warmPages.add(page);
    for (const oldest of this.warmPages) {
      if (this.warmPages.size <= WARM_PAGES) break;
      this.warmPages.delete(oldest);
      oldest.cleanup();
      this.pagesCooled++;
    }
  }

  private fail(error: unknown): void {
    this.failure = error;
    this.interruptions.forEach((interrupt) => interrupt(error));
  }

  private async load(): Promise<PDFDocumentProxy> {
    const { signal } = this.reading;
    const size = await host.call('sizeOf', { path: this.path });
    if (size === 0) throw new Refusal(DAMAGED);
    const range = new PDFDataRangeTransport(size, null);
    range.abort = () => this.reading.abort();
    let read = openingReader(this.path, size, signal);
    range.requestDataRange = (begin, end) => {
      // PDF.js asks for everything at once to repair a file. A large one would not fit in memory.
      if (end - begin > MAX_EDITABLE_BYTES) return this.fail(new Refusal(DAMAGED));
      this.bytesRead += end - begin;
      read(begin, end)
        .then((bytes) => range.onDataRange(begin, bytes))
        .catch((error) => this.fail(error));
    };
    this.loading = getDocument({ ...READING, range, disableAutoFetch: true, disableStream: true });
    const pdf = await this.loading.promise.catch((error) => Promise.reject(explain(error)));
    read = (begin, end) => readRange(this.path, begin, end, signal);
    return pdf;
  }
}
