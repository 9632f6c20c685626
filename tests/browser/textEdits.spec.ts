import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { PDFHexString, PDFString } from 'pdf-lib';

import { transformed } from '@/domain/annotations';
import { pagesOf } from '@/domain/editPlan';
import { Refusal } from '@/domain/errors';

import { pdfOfContent, standardFont, wordsMissing, wordsOn } from '../support/contentFixtures';
import { startEngine } from '../support/enginePage';
import { corpusPdfs } from '../support/pdfCorpus';
import { popplerPicture } from '../support/pdfJudges';
import { damageOf, holdsText, pageTexts } from '../support/pdfReaders';

/** Edits PDFs, given as bytes, as the app does: in the built engine page, with the real PDF.js. */
async function startEditor(page) {
  const files = {};
  const engine = await startEngine(page, files);
  const stored = (bytes) => {
    const path = Object.keys(files).find((each) => files[each] === bytes) ?? `${Object.keys(files).length}`;
    files[path] = bytes;
    return path;
  };
  const runsOf = (bytes) => engine.call('extractText', { path: stored(bytes), pageIndex: 0 });
  return {
    runsOf,
    /** `old` is a run of the first page, or its text. */
    async edit(bytes, old, text, earlier = undefined) {
      const replaced = old.text ? old : (await runsOf(bytes)).find((run) => run.text === old);
      expect(replaced, `a run "${old}"`).toBeDefined();
      const check = await engine.call('checkTextEdit', {
        page: { path: stored(bytes), pageIndex: 0 },
        replaced,
        text,
        earlier,
      });
      return { id: text, pageId: '0', createdAt: 0, type: 'textEdit', replaced, text, ...check };
    },
    async save(bytes, annotations) {
      const path = stored(bytes);
      const main = { path, pageCount: (await engine.call('inspect', { path })).pageCount };
      const input = {
        plan: { main, pages: pagesOf(main), annotations },
        outputPath: `${Object.keys(files).length}`,
      };
      await engine.call('runJob', { name: 'compose', input, jobId: 1 });
      return files[input.outputPath];
    },
  };
}

const OLD = 'Rent 900';
const text = (operations, font = 'F') => `BT /${font} 12 Tf 14 TL 50 300 Td ${operations} ET`;
/** The run between two neighbours, whose places depend on its width. */
const between = (shown, font = 'F') =>
  text(`[(Left) -2000] TJ /${font} 12 Tf ${shown} /F 12 Tf [-2000 (Right)] TJ`);
const utf16 = `<${Buffer.from(OLD, 'utf16le').swap16().toString('hex')}>`;
const cidFont = (Encoding, ordering, more) => ({
  Type: 'Font',
  Subtype: 'Type0',
  BaseFont: 'Plain',
  Encoding,
  DescendantFonts: [
    {
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: 'Plain',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering), Supplement: 0 },
      FontDescriptor: { Type: 'FontDescriptor', FontName: 'Plain', Flags: 4 },
      W: [32, [250], 48, 57, 610, 82, [700], 231, 325, 500],
      DW: 450,
    },
  ],
  ...more,
});
const cmap = (body) => `/CIDInit /ProcSet findresource begin 12 dict begin begincmap ${body} endcmap end end`;
const toUnicode = (low, high) =>
  cmap(
    `1 begincodespacerange <${low}> <${high}> endcodespacerange 1 beginbfrange <${low}> <${high}> <0000> endbfrange`,
  );
const withFont = (make) => (parts) => ({ Font: { G: parts.add(make(parts)) } });

const WAYS_OF_DRAWING = {
  'one array with its neighbours': [text('[(Left) -2000 (Re) 20 (nt 900) -2000 (Right)] TJ')],
  'spacing and a stretch': [text('0.4 Tc 2 Tw 80 Tz 1 Ts [(Left) -2000 (Rent 900) -2000 (Right)] TJ')],
  'spacing, first in its array': [text('0.9 Tc [(Rent 900) -2000 (Right)] TJ')],
  'the quote operators': [text(`(Left) Tj 1 0.3 (Rent 900) " (Right side) '`)],
  'a quote': [text(`(Left) Tj (Rent 900) ' (Right) '`)],
  'a move for each letter': [
    text('(R) Tj 8.66 0 Td (e) Tj 6.67 0 Td (n) Tj 6.67 0 Td (t) Tj 6.67 0 Td (900) Tj 50 0 Td (Right) Tj'),
  ],
  'spaces that are stepped back over': [between('[(Rent  ) 300 ( ) 300 (900)] TJ')],
  'a turn': [`0 1 -1 0 400 0 cm ${between('(Rent 900) Tj')}`],
  'several streams': [
    ['BT /F 12 Tf 50 300 Td [(Left) -2000] TJ (Rent ) Tj (900)', 'Tj [-2000 (Right)] TJ ET'],
  ],
  'an inline image before it': [
    `q BI /W 6 /H 1 /BPC 8 /CS /G ID (EI \x80(\nEI Q ${between('(Rent 900) Tj')}`,
  ],
  'a second copy for bold': [`${between('(Rent 900) Tj')} BT 94.4 300.2 Td (Rent 900) Tj ET`],
  'an OCR layer': [
    `${between('(Rent 900) Tj')} BT 3 Tr /F 10 Tf 95 299 Td 110 Tz (Rent) Tj 27 0 Td (900) Tj ET`,
  ],
  'a line under it': [`BT /F 12 Tf 85 300 Td (______________) Tj ET ${between('(Rent 900) Tj')}`],
  ActualText: [between(`/Span <</ActualText ${utf16} /Lang (en)>> BDC (Rent 900) Tj EMC`)],
  'ActualText in a resource': [
    between('/Span /Told BDC (Rent 900) Tj EMC'),
    ({ add }) => ({ Properties: { Told: add({ Alt: PDFString.of(OLD) }) } }),
  ],
  tags: [
    between('/P <</MCID 0>> BDC (Rent 900) Tj EMC'),
    ({ pdf, pages, add, set }) => {
      const span = add({ S: 'Span', K: 0, ActualText: PDFHexString.fromText(OLD) });
      const figure = add({ S: 'Figure', Pg: pages[0].ref, K: [span], Alt: PDFString.of(`It says ${OLD}.`) });
      set(pdf.catalog, 'StructTreeRoot', add({ Type: 'StructTreeRoot', K: figure }));
    },
  ],
  'nested forms': [
    '/Outer Do',
    ({ form }) => ({
      XObject: {
        Outer: form('/Inner Do', { Matrix: [0.5, 0, 0, 0.5, 10, 20] }),
        Inner: form(between('(Rent 900) Tj')),
      },
    }),
  ],
  'a standard font with its own encoding': [
    between('(\\001ent 900) Tj', 'G'),
    withFont(() =>
      standardFont('Times-Bold', { Encoding: { BaseEncoding: 'MacRomanEncoding', Differences: [1, 'R'] } }),
    ),
  ],
  'a CID font': [
    between(`3 Tw ${utf16} Tj`, 'G'),
    withFont(({ stream }) =>
      cidFont('Identity-H', 'Identity', { ToUnicode: stream(toUnicode('0000', '00FF')) }),
    ),
  ],
  'a CID font with its own CMap': [
    between('(Rent 900) Tj', 'G'),
    withFont(({ stream }) => {
      const ranges =
        '1 begincodespacerange <00> <FF> endcodespacerange 1 begincidrange <20> <7E> 32 endcidrange';
      return cidFont(stream(cmap(ranges)), 'Identity', { ToUnicode: stream(toUnicode('00', 'FF')) });
    }),
  ],
  'a CID font with a named CMap': [
    between('(Rent 900) Tj', 'G'),
    withFont(() => cidFont('90ms-RKSJ-H', 'Japan1')),
  ],
  'a Type 3 font': [
    between('(Rent 900) Tj', 'G'),
    withFont(({ stream }) => {
      const names = { 32: 'space', 48: 'zero', 57: 'nine', 82: 'R', 101: 'e', 110: 'n', 116: 't' };
      return {
        Type: 'Font',
        Subtype: 'Type3',
        FontBBox: [0, 0, 50, 100],
        FontMatrix: [0.01, 0, 0, 0.01, 0, 0],
        FirstChar: 32,
        LastChar: 116,
        Widths: Array(85).fill(55),
        Encoding: { Differences: Object.entries(names).flatMap(([code, name]) => [Number(code), name]) },
        CharProcs: Object.fromEntries(
          Object.values(names).map((name) => [name, stream('55 0 d0 0 0 40 70 re f')]),
        ),
      };
    }),
  ],
};

test('the old run leaves the file and its neighbours stay, however it is drawn', async ({ page }) => {
  const editor = await startEditor(page);
  for (const [way, [content, furnish]] of Object.entries(WAYS_OF_DRAWING))
    await test.step(way, async () => {
      const input = await pdfOfContent([content], furnish);
      const output = await editor.save(input, [await editor.edit(input, OLD, 'Fee')]);
      const neighbours = wordsOn(input).filter((word) => /Left|Right|side|__/.test(word.text));
      expect.soft(neighbours.length, way).toBeGreaterThan(0);
      expect.soft(wordsMissing(neighbours, wordsOn(output)), way).toEqual([]);
      expect.soft(pageTexts(output)[0].replace(/Left|Right|side|[_\s]/g, ''), way).toBe('Fee');
      expect
        .soft(
          ['nt 900', '(900)', '6.67'].filter((trace) => holdsText(output, trace)),
          way,
        )
        .toEqual([]);
      expect.soft(damageOf(output), way).toBeLessThanOrEqual(damageOf(input));
    });
});

test('text that other pages share stays on them, and where a form is drawn again', async ({ page }) => {
  const editor = await startEditor(page);
  const content = `/Head Do 1 0 0 1 0 -100 cm /Head Do ${text('0 -50 Td (Shared) Tj')}`;
  const input = await pdfOfContent([content, content], ({ form }) => ({
    XObject: { Head: form(text('(Rent 900) Tj')) },
  }));
  const edits = [await editor.edit(input, OLD, 'Rent 950'), await editor.edit(input, 'Shared', 'Own')];
  const [first, second] = pageTexts(await editor.save(input, edits));
  expect(first.trim().split(/\n+/)).toEqual(['Rent 950', OLD, 'Own']);
  expect(second).toBe(pageTexts(input)[1]);
});

test('several edits of one line hold after the page is scaled, and on a page that has become a picture', async ({
  page,
}) => {
  const editor = await startEditor(page);
  const content = between('(Rent 900) Tj');
  const input = await pdfOfContent([content]);
  const edits = [await editor.edit(input, 'Left', 'Łódź'), await editor.edit(input, OLD, 'Иск')];
  for (const matrix of [
    [0.7, 0, 0, 0.7, 20, 30],
    [1.2, 0, 0, 0.6, 0, 0],
  ]) {
    const scaled = await pdfOfContent([`${matrix.join(' ')} cm ${content}`]);
    const output = await editor.save(
      scaled,
      edits.map((edit) => transformed(edit, matrix)),
    );
    const words = wordsOn(output);
    expect(words.map((word) => word.text).sort()).toEqual(['Right', 'Łódź', 'Иск']);
    const { box } = words.find((word) => word.text === 'Łódź');
    expect([box[0], box[2] - box[0]]).toEqual([
      expect.closeTo(50 * matrix[0] + matrix[4]),
      expect.closeTo(edits[0].length * matrix[0], 1),
    ]);
  }
  const picture = await pdfOfContent(['0 0 400 400 re f']);
  const look = { font: { family: 'serif', isBold: true, isItalic: false }, color: '#CC0000' };
  expect(await editor.edit(picture, edits[0].replaced, 'Again', look)).toMatchObject(look);
  const onPicture = await editor.save(picture, edits);
  expect(pageTexts(onPicture)[0].trim().split(/\s+/)).toEqual(['Łódź', 'Иск']);
  // The white box shows beyond the end of the shorter new text, and the subset's glyphs within it.
  const { data } = popplerPicture(onPicture, 1, 400);
  const shades = (from, to) =>
    Array.from({ length: to - from }, (_, step) => data[(97 * 400 + from + step) * 4]);
  expect(Math.min(...shades(120, 140))).toBe(255);
  expect(Math.min(...shades(96, 112))).toBeLessThan(128);
});

test("new text takes the run's style and colour", async ({ page }) => {
  const editor = await startEditor(page);
  const input = await pdfOfContent(
    [text('0.8 0 0 rg /G 12 Tf (Red) Tj T* 1 g /H 12 Tf (White) Tj T* 1 1 0 0 k 2 Tr /F 12 Tf (Blue) Tj')],
    ({ add }) => ({ Font: { G: add(standardFont('Times-BoldItalic')), H: add(standardFont('Courier')) } }),
  );
  const font = (family, isBold, isItalic) => ({ family, isBold, isItalic });
  expect(await editor.edit(input, 'Red', 'Wine')).toMatchObject({
    font: font('serif', true, true),
    color: '#CC0000',
  });
  expect(await editor.edit(input, 'White', 'Snow')).toMatchObject({
    font: font('monospace', false, false),
    color: '#000000',
    length: expect.closeTo(4 * 0.6 * 12),
  });
  expect(await editor.edit(input, 'Blue', 'Sky')).toMatchObject({
    font: font('sans-serif', true, false),
    color: '#0000FF',
  });
});

test('an edit that could not be saved faithfully is refused at once, with the reason', async ({ page }) => {
  const editor = await startEditor(page);
  const outcome = async (content, furnish, typed = 'Rent 950') =>
    editor.edit(await pdfOfContent([content], furnish), OLD, typed).then(
      () => 'accepted',
      (error) => (error instanceof Refusal ? error.message : error),
    );
  const plain = text('(Rent 900) Tj');
  const under =
    (annotation) =>
    ({ pages, add, set, form }) =>
      set(pages[0].node, 'Annots', [add({ Rect: [40, 290, 120, 320], ...annotation(form) })]);
  const patch = (form) => ({ Subtype: 'Stamp', AP: { N: form('1 g 0 0 400 400 re f') } });

  expect(await outcome(plain, undefined, 'Rent 税')).toBe('None of the app’s fonts has the character “税”');
  expect(await outcome(plain, undefined, 'Rent 🙂')).toContain('“🙂”');
  expect(await outcome(text('7 Tr (Rent 900) Tj'))).toContain('cut out of a picture');
  expect(await outcome(text('3 Tr (Rent 900) Tj'))).toContain('part of a scanned picture');
  expect(await outcome(plain, under(patch))).toContain('would hide the change');
  expect(
    await outcome(
      plain,
      under((form) => ({ ...patch(form), Rect: [40, 90, 120, 120] })),
    ),
  ).toBe('accepted');
  const field = (MK) => () => ({
    Subtype: 'Widget',
    FT: 'Tx',
    T: PDFString.of('Rent'),
    V: PDFString.of(''),
    MK,
  });
  expect(await outcome(plain, under(field({ BG: [0.9, 0.9, 1] })))).toContain('would hide the change');
  expect(await outcome(plain, under(field({})))).toBe('accepted');
  const highlight = {
    Subtype: 'Highlight',
    C: [1, 1, 0],
    QuadPoints: [40, 320, 120, 320, 40, 290, 120, 290],
  };
  expect(
    await outcome(
      plain,
      under(() => highlight),
    ),
  ).toBe('accepted');
  const hyphensAs = (code) =>
    withFont(({ stream }) =>
      standardFont('Helvetica', { ToUnicode: stream(cmap(`1 beginbfchar <2D> <${code}> endbfchar`)) }),
    );
  const hyphenated = await pdfOfContent([text('(Rent--- 900) Tj', 'G')], hyphensAs('00AD'));
  const edit = await editor.edit(hyphenated, 'Rent\u00ad\u00ad\u00ad 900', 'Free');
  expect(pageTexts(await editor.save(hyphenated, [edit]))[0].trim()).toBe('Free');
  // PDF.js gives an invisible character no width, so the run that it reports ends before the last digits do.
  expect(await outcome(text('(Rent--- 900) Tj', 'G'), hyphensAs('200B'))).toMatch(
    /cannot be (fully removed|separated)/,
  );
});

test("a run of each corpus PDF's first page is replaced, and the other words stay", async ({ page }) => {
  const samples = corpusPdfs.filter(({ hasText, encryption }) => hasText && encryption === 'none');
  test.skip(samples.length === 0, 'PDF_CORPUS_DIR names no corpus');
  test.setTimeout(300_000);
  const editor = await startEditor(page);
  const refused = [];
  let tried = 0;
  for (const { file, path } of samples) {
    const input = readFileSync(path);
    const runs = (await editor.runsOf(input)).filter((run) => run.text.trim());
    if (runs.length === 0) continue;
    tried++;
    const replaced = runs.reduce((longest, run) => (run.text.length > longest.text.length ? run : longest));
    const edit = await editor
      .edit(input, replaced, 'Zq')
      .catch((error) => void refused.push(`${file}: ${error}`));
    if (!edit) continue;
    const output = await editor.save(input, [edit]);

    const [before, after] = [wordsOn(input), wordsOn(output)];
    const letters = (words) =>
      [
        ...words
          .map((word) => word.text.replace(/&\w+;/g, '&'))
          .join('')
          .normalize('NFKC')
          .replace(/\s/g, ''),
      ].length;
    // Only a word that the run starts or ends within may change.
    const [lost, gained] = [wordsMissing(before, after), wordsMissing(after, before)];
    expect.soft(letters(lost) - letters(gained) + 2, file).toBe(letters([replaced]));
    expect.soft(gained.length, file).toBeLessThanOrEqual(3);
    const count = async (bytes) =>
      (await editor.runsOf(bytes)).filter((run) => run.text === replaced.text).length;
    expect.soft(await count(output), file).toBe((await count(input)) - 1);
  }
  test.info().annotations.push({ type: 'edited', description: `${tried - refused.length} of ${tried}` });
  expect(refused.length, refused.join('\n')).toBeLessThanOrEqual(tried / 10);
});
