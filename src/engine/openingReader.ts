import { readRange } from './host';
import { CHUNK_BYTES } from './protocol';

type Read = (begin: number, end: number) => Promise<Uint8Array>;

/**
 * To open a file, PDF.js reads its cross-references in small pieces, and waits for each. A long tagged file has
 * megabytes of them, so a read that follows on from the last one fetches a whole chunk for the reads to come.
 */
export function openingReader(path: string, size: number, signal: AbortSignal): Read {
  let lastEnd = -1;
  let ahead: { begin: number; end: number; bytes: Promise<Uint8Array> } | undefined;
  return async (begin, end) => {
    const followsOn = begin === lastEnd;
    lastEnd = end;
    if (!ahead || begin < ahead.begin || end > ahead.end) {
      if (!followsOn || end - begin > CHUNK_BYTES) return readRange(path, begin, end, signal);
      const chunkEnd = Math.min(begin + CHUNK_BYTES, size);
      ahead = { begin, end: chunkEnd, bytes: readRange(path, begin, chunkEnd, signal) };
    }
    const offset = ahead.begin;
    return (await ahead.bytes).slice(begin - offset, end - offset);
  };
}
