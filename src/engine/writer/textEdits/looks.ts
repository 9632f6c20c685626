import { toHexString } from 'pdf-lib';

import type { TextFont } from '@/domain/annotations';

import type { TextLook } from '../../protocol';
import type { FoundRun } from './findRun';
import { product } from './TextState';

const BLACK = '#000000';
/** Paler text has under twice the contrast of the white box itself. */
const MAX_LUMINANCE = 0.475;
const FILLED_AND_STROKED = 2;
/** The sine of the lean from which upright letters pass for italics. */
const MIN_SLANT = 0.1;

/** Counts bold and italics that are faked by drawing twice, by an outline or by leaning. */
function fontOf({ first, isDrawnTwice }: FoundRun): TextFont {
  const { font, state } = first.show;
  const { renderMode, textMatrix, toPage } = state;
  const [a, b, c, d] = product(textMatrix, toPage);
  const slant = Math.abs(a * c + b * d) / (Math.hypot(a, b) * Math.hypot(c, d));
  return {
    family: font.style.family,
    isBold: font.style.isBold || isDrawnTwice || renderMode === FILLED_AND_STROKED,
    isItalic: font.style.isItalic || slant > MIN_SLANT,
  };
}

function rgbOf(fill: readonly number[]): number[] {
  const [first = 0, second = first, third = first, black] = fill.map((value) =>
    Math.min(Math.max(value, 0), 1),
  );
  const channels = [first, second, third];
  return black === undefined ? channels : channels.map((ink) => (1 - ink) * (1 - black));
}

function colorOf({ first }: FoundRun): string {
  const channels = rgbOf(first.show.state.fill);
  const [red = 0, green = 0, blue = 0] = channels.map((channel) => channel ** 2.2);
  if (0.2126 * red + 0.7152 * green + 0.0722 * blue > MAX_LUMINANCE) return BLACK;
  return `#${channels.map((channel) => toHexString(Math.round(channel * 255))).join('')}`;
}

export const PLAIN_LOOK: TextLook = {
  font: { family: 'sans-serif', isBold: false, isItalic: false },
  color: BLACK,
};

export function lookOf(run: FoundRun): TextLook {
  return { font: fontOf(run), color: colorOf(run) };
}
