import { OpenPdf } from './openPdf';

const MAX_OPEN_FILES = 4;

/** By path, the longest unused first. */
const openFiles = new Map<string, OpenPdf>();

export function closeFile(path: string): void {
  openFiles.get(path)?.close();
  openFiles.delete(path);
}

/** The file, kept open for the calls that follow. */
export function keptOpen(path: string): OpenPdf {
  if (openFiles.get(path)?.isSpent) closeFile(path);
  const file = openFiles.get(path) ?? new OpenPdf(path);
  openFiles.delete(path);
  openFiles.set(path, file);
  const [oldest] = openFiles.keys();
  if (oldest !== undefined && openFiles.size > MAX_OPEN_FILES) closeFile(oldest);
  return file;
}

/** Opens the file for one piece of work. */
export function briefly<Result>(path: string, work: (file: OpenPdf) => Promise<Result>): Promise<Result> {
  const file = new OpenPdf(path);
  return work(file).finally(() => file.close());
}
