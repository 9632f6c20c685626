import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Matrix } from '@/domain/pageGeometry';
import type { TextRun } from '@/domain/textRuns';

/** For fonts that do not state theirs, as fractions of the size. */
const USUAL_ASCENT = 0.8;
const USUAL_DESCENT = 0.2;
/** Some fonts state heights that would miss their letters, or reach into the next line. */
const ASCENTS = [0.7, 0.92] as const;
const DESCENTS = [0.18, 0.26] as const;

function within([least, most]: readonly [number, number], value: number): number {
  return Math.min(Math.max(Math.abs(value), least), most);
}

export async function textRunsOf(page: PDFPageProxy): Promise<TextRun[]> {
  const { items, styles } = await page.getTextContent();
  const runs: TextRun[] = [];
  for (const item of items) {
    if (!('str' in item)) continue;
    if (item.str === '') {
      // PDF.js marks some line ends with an empty item.
      const previous = runs.at(-1);
      if (previous && item.hasEOL) previous.endsLine = true;
      continue;
    }
    const [a, b, c, d, x, y] = item.transform as unknown as Matrix;
    const style = styles[item.fontName];
    const isVertical = style?.vertical ?? false;
    // Measured square to the baseline, so that slanted text is no larger.
    const fontSize = Math.abs(a * d - b * c) / (Math.hypot(a, b) || 1);
    runs.push({
      text: item.str,
      origin: { x, y },
      angle: Math.atan2(b, a) - (isVertical ? Math.PI / 2 : 0),
      length: isVertical ? item.height : item.width,
      fontSize,
      ascent: fontSize * (isVertical ? 0.5 : within(ASCENTS, style?.ascent || USUAL_ASCENT)),
      descent: fontSize * (isVertical ? 0.5 : within(DESCENTS, style?.descent || USUAL_DESCENT)),
      fontFamily: style?.fontFamily ?? 'sans-serif',
      isRightToLeft: item.dir === 'rtl',
      endsLine: item.hasEOL,
    });
  }
  return runs;
}
