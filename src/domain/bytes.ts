import { MEGABYTE } from './format';

/** How much of a file is in memory at a time while it is copied or searched. */
export const CHUNK_BYTES = MEGABYTE;

/** A file that is read in ranges. Fewer than `length` bytes come back only at its end. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** `marker` holds one byte in each character. */
export function hasMarkerAt(bytes: Uint8Array, offset: number, marker: string): boolean {
  for (let index = 0; index < marker.length; index++) {
    if (bytes[offset + index] !== marker.charCodeAt(index)) return false;
  }
  return true;
}

/** Where `marker` next starts, or -1. */
export function findMarker(bytes: Uint8Array, marker: string, from: number = 0): number {
  const first = marker.charCodeAt(0);
  let offset = bytes.indexOf(first, from);
  while (offset >= 0 && !hasMarkerAt(bytes, offset, marker)) offset = bytes.indexOf(first, offset + 1);
  return offset;
}

/** A big-endian number. Bytes past the end count as zero. */
export function numberAt(bytes: Uint8Array, offset: number, length: number): number {
  let value = 0;
  for (let index = 0; index < length; index++) value = value * 256 + (bytes[offset + index] ?? 0);
  return value;
}

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}
