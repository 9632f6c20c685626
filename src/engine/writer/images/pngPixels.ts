import { numberAt } from '@/domain/bytes';
import { Refusal } from '@/domain/errors';
import { DAMAGED_IMAGE } from '@/domain/imageHeader';
import type { Size } from '@/domain/pageGeometry';

import { inflater } from './zlib';

export interface PngPixels extends Size {
  compressed: Uint8Array;
  depth: number;
  /** Samples in a pixel, without alpha. A palette's index is one. */
  colors: 1 | 3;
  hasAlpha: boolean;
  isIndexed: boolean;
  isInterlaced: boolean;
  /** The alpha of each palette entry, or else the one colour that is transparent. */
  transparency?: Uint8Array;
}

type Pass = readonly [left: number, top: number, stepX: number, stepY: number];

const ONE_PASS: Pass[] = [[0, 0, 1, 1]];
const ADAM7: Pass[] = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];
const [NONE, SUB, UP, AVERAGE, PAETH] = [0, 1, 2, 3, 4];

function paeth(left: number, above: number, corner: number): number {
  const fromLeft = Math.abs(above - corner);
  const fromAbove = Math.abs(left - corner);
  const fromCorner = Math.abs(left + above - 2 * corner);
  if (fromLeft <= fromAbove && fromLeft <= fromCorner) return left;
  return fromAbove <= fromCorner ? above : corner;
}

/** Each row starts with its filter's number. */
export function unfilter(row: Uint8Array, previous: Uint8Array, pixelBytes: number): void {
  const filter = row[0];
  if (filter === NONE) return;
  for (let at = 1; at < row.length; at++) {
    const left = at > pixelBytes ? row[at - pixelBytes]! : 0;
    const above = previous[at]!;
    if (filter === SUB) row[at]! += left;
    else if (filter === UP) row[at]! += above;
    else if (filter === AVERAGE) row[at]! += (left + above) >> 1;
    else row[at]! += paeth(left, above, at > pixelBytes ? previous[at - pixelBytes]! : 0);
  }
}

/** Decompresses one row at a time, and refuses data that is corrupt or short. Without `visit`, that is all. */
export async function readRows(
  png: PngPixels,
  visit?: (row: Uint8Array, y: number, pass: Pass) => void,
): Promise<void> {
  const fill = inflater(png.compressed);
  const pixelBits = (png.colors + Number(png.hasAlpha)) * png.depth;
  for (const pass of png.isInterlaced ? ADAM7 : ONE_PASS) {
    const [left, top, stepX, stepY] = pass;
    if (left >= png.width) continue;
    const rowBytes = 1 + Math.ceil((Math.ceil((png.width - left) / stepX) * pixelBits) / 8);
    let [row, previous] = [new Uint8Array(rowBytes), new Uint8Array(rowBytes)];
    for (let y = top; y < png.height; y += stepY) {
      if (!(await fill(row)) || row[0]! > PAETH) throw new Refusal(DAMAGED_IMAGE);
      if (!visit) continue;
      unfilter(row, previous, Math.ceil(pixelBits / 8));
      visit(row, y, pass);
      [row, previous] = [previous, row];
    }
  }
}

function sampleAt(row: Uint8Array, index: number, depth: number): number {
  if (depth === 8) return row[1 + index]!;
  if (depth === 16) return numberAt(row, 1 + index * 2, 2);
  const bit = index * depth;
  return (row[1 + (bit >> 3)]! >> (8 - depth - (bit & 7))) & ((1 << depth) - 1);
}

/** Rows of 8-bit samples. Each starts with a byte for its PNG filter, which is none. */
interface Planes {
  color: Uint8Array;
  /** Null when every pixel is opaque. */
  alpha: Uint8Array | null;
}

/** A PDF has no interlacing, and keeps alpha in an image of its own. */
export async function planesOf(png: PngPixels): Promise<Planes> {
  const { width, height, depth, colors, hasAlpha, isIndexed, transparency } = png;
  const color = new Uint8Array((1 + width * colors) * height);
  const alpha = new Uint8Array((1 + width) * height);
  const scale = isIndexed ? 1 : 255 / (2 ** depth - 1);
  const key = transparency && !isIndexed ? [0, 2, 4].map((at) => numberAt(transparency, at, 2)) : null;
  let isOpaque = true;
  await readRows(png, (row, y, [left, , stepX]) => {
    for (let x = left, index = 0; x < width; x += stepX) {
      const at = y + 1 + (y * width + x) * colors;
      let isKey = key !== null;
      for (let channel = 0; channel < colors; channel++) {
        const sample = sampleAt(row, index++, depth);
        color[at + channel] = sample * scale + 0.5;
        isKey &&= sample === key?.[channel];
      }
      let opacity = isKey ? 0 : 255;
      if (hasAlpha) opacity = Math.round(sampleAt(row, index++, depth) * scale);
      else if (isIndexed) opacity = transparency?.[color[at]!] ?? 255;
      alpha[y + 1 + y * width + x] = opacity;
      isOpaque &&= opacity === 255;
    }
  });
  return { color, alpha: isOpaque ? null : alpha };
}

/** Turns each row of a plane into its difference from the row above, which compresses far better. */
export function filterPlane(plane: Uint8Array, height: number): void {
  const rowBytes = plane.length / height;
  for (let at = plane.length - 1; at >= rowBytes; at--) plane[at]! -= plane[at - rowBytes]!;
  for (let at = 0; at < plane.length; at += rowBytes) plane[at] = UP;
}
