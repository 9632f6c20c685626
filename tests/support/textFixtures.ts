import { rawPdf, stream, threePages } from './rawPdf';

const hex = (text) => Buffer.from(text, 'utf16le').swap16().toString('hex');

/** Three pages. The second shows the text in a Japanese font that is not embedded, so a reader needs its own cmaps. */
export function japanesePdf(text) {
  const system = '/CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>';
  return rawPdf(
    threePages({
      p2: '/Resources << /Font << /J @japanese >> >>',
      c2: stream(`BT /J 36 Tf 20 100 Td <${hex(text)}> Tj ET`),
      japanese:
        '<< /Type /Font /Subtype /Type0 /BaseFont /MS-Gothic /Encoding /UniJIS-UCS2-H /DescendantFonts [@cid] >>',
      cid: `<< /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic ${system} /FontDescriptor @descriptor >>`,
      descriptor: '<< /Type /FontDescriptor /FontName /MS-Gothic /Flags 5 /FontBBox [0 -150 1000 850] >>',
    }),
  );
}

/** A first page that draws each line's glyphs from the left. A glyph is the text that its font says it stands for. */
export function pdfOfGlyphs(lines) {
  const glyphs = [...new Set(lines.flat())];
  const codeOf = (glyph) => (0x41 + glyphs.indexOf(glyph)).toString(16);
  const meanings = glyphs.map((glyph) => `<${codeOf(glyph)}> <${hex(glyph)}>`).join(' ');
  const shown = lines.map((line) => `<${line.map(codeOf).join('')}> '`).join(' ');
  return rawPdf(
    threePages({
      p1: '/Resources << /Font << /G @mapped >> >>',
      c1: stream(`BT /G 12 Tf 16 TL 20 190 Td ${shown} ET`),
      mapped: '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode @meanings >>',
      meanings: stream(
        `begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${glyphs.length} beginbfchar ${meanings} endbfchar endcmap`,
      ),
    }),
  );
}
