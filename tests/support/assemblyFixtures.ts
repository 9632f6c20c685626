import { pageTexts, runOn } from './pdfReaders';
import { appearance, HELVETICA, link, outline, rawPdf, stream, threePages, widget } from './rawPdf';

export const textsOf = (pdf) => pageTexts(pdf).map((text) => text.trim().replace(/\s+/g, ' '));
export const rewritten = (pdf, ...options) => runOn(pdf, 'qpdf', (path) => [...options, path, '-']).output;
export const SAMPLE = ['One', 'SECRET-42', 'Three'];

/** A form whose field "name" holds `value`. Without an appearance, the reader draws it with the form's font. */
export function filledForm(value, { font = HELVETICA, isDrawn = true } = {}) {
  const defaults = `/DA (/Helv 12 Tf 0 g) /DR << /Font << /Helv ${font} >> >> /NeedAppearances ${!isDrawn}`;
  return rawPdf(
    threePages({
      catalog: `/AcroForm << /Fields [@person] ${defaults} >>`,
      p1: '/Annots [@field]',
      person: '<< /T (person) /FT /Tx /Kids [@field] >>',
      field: widget(`/Parent @person /P @p1 /T (name) /V (${value}) ${isDrawn ? '/AP << /N @shown >>' : ''}`),
      shown: appearance(value),
    }),
  );
}

export const book = (title) =>
  rawPdf(
    threePages({
      catalog: `/Outlines @outline /Dests << /old [@p2 /Fit] >> /Names << /Dests << /Names [(end) [@p3 /Fit]] >>
          /EmbeddedFiles << /Names [(notes.txt) << /Type /Filespec /F (notes.txt) /EF << /F @notes >> >>] >> >>`,
      p1: `/Annots [${['/Dest (end)', '/A << /S /GoTo /D /old >>', '/Dest [0 /Fit]'].map(link).join(' ')}]`,
      notes: stream(title),
      ...outline([[title, '/Dest [@p1 /Fit]', [['End', '/A << /S /GoTo /D (end) >>']]]]),
    }),
  );
