import { readFileSync } from 'node:fs';

import { PDFName, PDFString } from 'pdf-lib';

import { PAPER_SIZES } from '@/domain/paper';

import { performJob } from '../support/nodeEngine';
import { corpusPdfs } from '../support/pdfCorpus';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { damageOf, pageTexts, runOn, structureOf } from '../support/pdfReaders';
import { meanDifference, planOn, rawPdf, shownSizes, splitMargins } from '../support/resizing';

/** A page of 400 by 400 lands on it at half the size, 100 up. */
const TALL = { width: 200, height: 400 };

async function resized(input, pageCount = 1, paper = TALL) {
  const request = {
    plan: planOn('in', pageCount),
    paper,
    quality: null,
    outputPath: 'out',
    picturePaths: {},
  };
  return (await performJob('resize', request, { in: input })).written.out;
}

/** For square pages. The output shows the same in its middle, and nothing in its margins. */
function expectSameLook(output, input, pageNumber = 1) {
  const before = popplerPicture(input, pageNumber, 400);
  const { middle, inkedMarginPixels } = splitMargins(popplerPicture(output, pageNumber, 800), before);
  expect(inkedMarginPixels).toBe(0);
  expect(meanDifference(middle, before)).toBeLessThan(2);
  expect(Math.min(...new Set(before.data))).toBeLessThan(128);
  expect(damageOf(output)).toBe(0);
}

/** Every dictionary in the file, as qpdf reads it. */
const objectsOf = (pdf) => Object.values(structureOf(pdf, 'qpdf').qpdf[1]).map(({ value }) => value ?? {});
const named = (pdf, name) => objectsOf(pdf).find((object) => object['/NM'] === `u:${name}`);
const annotation = (name, Subtype, entries) => ({ Subtype, NM: PDFString.of(name), ...entries });

test('what was cropped away stays out of sight, with offset, reversed and inherited boxes', async () => {
  const input = await rawPdf(({ pdf, addPage }) => {
    addPage(
      { CropBox: [300, 500, 100, 300], TrimBox: [150, 350, 250, 450], BleedBox: [-50, -50, 900, 900] },
      '1 0 0 rg -100 -100 1000 1000 re f 0 0 1 rg 120 320 60 100 re f',
    );
    pdf.getPage(0).node.delete(PDFName.MediaBox);
    pdf.catalog.Pages().set(PDFName.MediaBox, pdf.context.obj([-100, -100, 900, 900]));
  });
  const output = await resized(input);
  expectSameLook(output, input);
  expect(objectsOf(output).find((object) => object['/Type'] === '/Page')).toMatchObject({
    '/MediaBox': [0, 0, 200, 400],
    '/TrimBox': [50, 150, 150, 250],
    '/BleedBox': [0, 100, 200, 300],
  });
});

test('content that restores too often or too seldom still moves whole, also when pages share it', async () => {
  const page = (content) =>
    rawPdf(({ addPage, stream }) => {
      const Contents = stream(content);
      addPage({ Contents }, '');
      addPage({ Contents, MediaBox: [0, 0, 800, 800] }, '');
    });
  const drawing = '0 0 1 rg 0 0 100 100 re f q 2 0 0 2 0 0 cm q 100 100 100 100 re f';
  const output = await resized(await page(`Q Q ${drawing}`), 2);
  for (const number of [1, 2]) expectSameLook(output, await page(drawing), number);
});

test('patterns move with the content on pages of different sizes that share them, and in forms', async () => {
  const input = await rawPdf(({ addPage, object, stream }) => {
    const Function = { FunctionType: 2, Domain: [0, 1], C0: [1, 0, 0], C1: [0, 0, 1], N: 1 };
    const Shading = { ShadingType: 2, ColorSpace: 'DeviceRGB', Coords: [0, 0, 150, 150], Function };
    const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, XStep: 200, YStep: 200, Resources: {} };
    const Pattern = {
      Fade: object({ PatternType: 2, Shading, Matrix: [1, 0, 0, 1, 20, 30] }),
      Tile: stream('0 0.5 0 rg 0 0 100 100 re f', { ...tiling, BBox: [0, 0, 200, 200] }),
    };
    const fade = '/Pattern cs /Fade scn 0 0 200 200 re f';
    const Borrower = stream(fade, { Subtype: 'Form', BBox: [0, 0, 200, 200], Matrix: [1, 0, 0, 1, 200, 0] });
    const Resources = object({ Pattern, XObject: { Borrower } });
    for (const side of [400, 800])
      addPage(
        { Resources, MediaBox: [0, 0, side, side] },
        `${fade} /Tile scn 0 200 400 200 re f /Borrower Do`,
      );
  });
  const output = await resized(input, 2);
  for (const number of [1, 2]) expectSameLook(output, input, number);
});

test('annotations move with every measure that they have', async () => {
  const Rect = [40, 40, 200, 120];
  const input = await rawPdf(({ addPage, object }) => {
    const BS = object({ W: 4, D: [6, 2] });
    const Annots = [
      annotation('link', 'Link', {
        Rect,
        Border: [0, 0, 2, [4]],
        QuadPoints: [40, 120, 200, 120, 40, 40, 200, 40],
      }),
      annotation('ink', 'Ink', {
        Rect,
        BS,
        InkList: [
          [40, 40, 60, 80],
          [100, 100],
        ],
      }),
      annotation('polygon', 'Polygon', { Rect, BS, Vertices: [40, 40, 200, 40, 100, 120] }),
      annotation('line', 'Line', { Rect, L: [40, 40, 200, 120], LL: 10 }),
      annotation('box', 'FreeText', {
        Rect,
        CL: [40, 40, 80, 80],
        RD: [40, 2, 2, 2],
        DA: PDFString.of('/Helv 12 Tf 0 g'),
        DS: PDFString.of('font: Helvetica 12.0pt'),
      }),
      annotation('popup', 'Popup', { Rect: [420, 200, 600, 300] }),
    ];
    addPage({ Annots }, '');
  });
  const output = await resized(input);
  const moved = { '/Rect': [20, 120, 100, 160] };
  const style = { '/BS': { '/W': 2, '/D': [3, 1] } };
  expect(['link', 'ink', 'polygon', 'line', 'box'].map((name) => named(output, name))).toMatchObject([
    { ...moved, '/Border': [0, 0, 1, [2]], '/QuadPoints': [20, 160, 100, 160, 20, 120, 100, 120] },
    {
      ...moved,
      ...style,
      '/InkList': [
        [20, 120, 30, 140],
        [50, 150],
      ],
    },
    { ...moved, ...style, '/Vertices': [20, 120, 100, 120, 50, 160] },
    { ...moved, '/L': [20, 120, 100, 160], '/LL': 5, '/BS': { '/W': 0.5 } },
    {
      '/CL': [20, 120, 40, 140],
      '/RD': [20, 1, 1, 1],
      '/DA': 'u:/Helv 6 Tf 0 g',
      '/DS': 'u:font: Helvetica 6pt',
    },
  ]);
  expect(named(output, 'popup')).toEqual({
    '/Subtype': '/Popup',
    '/NM': 'u:popup',
    '/Rect': [210, 200, 300, 250],
  });
});

test('an annotation shows no more than it did inside the old crop', async () => {
  const input = await rawPdf(({ addPage, stream }) => {
    const halves = '1 0 0 rg 0 0 5 10 re f 0 0 1 rg 5 0 5 10 re f';
    const form = stream(halves, { BBox: [0, 0, 10, 10], Matrix: [0, 1, -1, 0, 0, 0] });
    const Annots = [
      annotation('outside', 'Stamp', { Rect: [40, 420, 140, 500], AP: { N: form } }),
      annotation('across', 'Stamp', { Rect: [200, 240, 300, 480], AP: { N: { On: form } }, AS: 'On' }),
      annotation('misplaced', 'Highlight', {
        Rect: [900, 900, 950, 950],
        C: [0, 0, 1],
        QuadPoints: [40, 200, 160, 200, 40, 140, 160, 140],
      }),
      annotation('marked', 'Highlight', {
        Rect: [0, -80, 100, 4],
        C: [0, 1, 0],
        QuadPoints: [40, 4, 60, 4, 40, -80, 60, -80],
      }),
    ];
    addPage({ MediaBox: [0, -200, 400, 600], CropBox: [0, 0, 400, 400], Annots }, '');
  });
  expectSameLook(await resized(input), input);
});

test('a field without an appearance shows its value at the new size', async () => {
  const input = await rawPdf(({ pdf, addPage, object }) => {
    const field = object({ FT: 'Tx', T: PDFString.of('total'), V: PDFString.of('Total') });
    const Kids = [100, 250].map((y) =>
      object({ Subtype: 'Widget', Parent: field, Rect: [40, y, 360, y + 80] }),
    );
    pdf.context.lookup(field).set(PDFName.of('Kids'), pdf.context.obj(Kids));
    addPage({ Annots: Kids }, '');
    const DR = { Font: { Helv: object({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' }) } };
    const form = { Fields: [field], DR, DA: PDFString.of('/Helv 40 Tf 0 g'), NeedAppearances: true };
    pdf.catalog.set(PDFName.of('AcroForm'), object(form));
  });
  const wordWidths = (pdf) =>
    [
      ...String(runOn(pdf, 'pdftotext', (path) => ['-bbox', path, '-']).output).matchAll(
        /xMin="(.+?)".*xMax="(.+?)"/g,
      ),
    ].map(([, left, right]) => right - left);
  expect(wordWidths(input)).toHaveLength(2);
  expect(wordWidths(await resized(input))).toEqual(
    wordWidths(input).map((width) => expect.closeTo(width / 2)),
  );
});

test('links, the outline and names point at the moved spot of their own page', async () => {
  const input = await rawPdf(({ pdf, addPage, object }) => {
    const large = addPage({ MediaBox: [0, 0, 800, 800] }, '');
    const shared = object([large, 'XYZ', 400, 800, null]);
    const link = (name, entries) => annotation(name, 'Link', { Rect: [0, 0, 9, 9], ...entries });
    const Annots = [
      link('shared', { Dest: shared }),
      link('numbered', { A: { S: 'GoTo', D: [1, 'FitR', 0, 0, 400, 200] } }),
      link('remote', { A: { S: 'GoToR', F: PDFString.of('other.pdf'), D: [0, 'FitH', 400] } }),
    ];
    addPage({ Annots }, '');
    const item = object({ Title: PDFString.of('Start'), Dest: shared });
    pdf.catalog.set(PDFName.of('Outlines'), object({ First: item, Last: item, Count: 1 }));
    pdf.catalog.set(PDFName.of('Dests'), object({ Side: [large, 'XYZ', null, 400, 0] }));
  });
  const output = await resized(input, 2);
  const [first, second] = structureOf(output, 'pages').pages.map((page) => page.object);
  expect(structureOf(output, 'outlines').outlines[0].dest).toEqual([first, '/XYZ', 100, 300, null]);
  expect(named(output, 'numbered')['/A']['/D']).toEqual([second, '/FitR', 0, 100, 200, 200]);
  expect(named(output, 'remote')['/A']['/D']).toEqual([0, '/FitH', 400]);
  expect(objectsOf(output).find((object) => object['/Side'])['/Side']).toEqual([first, '/XYZ', null, 200, 0]);
});

// Jest's sandbox is slow on the longest books, so only the browser tests resize those.
const samples = corpusPdfs.filter(({ encryption, pages }) => encryption === 'none' && pages < 100);
(samples.length > 0 ? describe : describe.skip)('the corpus on A5', () => {
  /** Poppler's reading order and spacing depend on the size of the text. */
  const lettersOf = (pdf) =>
    pageTexts(pdf).map((text) => [...text.replace(/[\s\p{Cf}-]/gu, '')].sort().join(''));

  for (const { file, path, pages } of samples)
    test(file, async () => {
      const output = await resized(readFileSync(path), pages, PAPER_SIZES.A5);
      const sizes = shownSizes(path);
      expect(shownSizes(output)).toEqual(
        sizes.map(([width, height]) => (width > height ? [210, 148] : [148, 210])),
      );
      expect(lettersOf(output)).toEqual(lettersOf(path));
      const number = Math.min(pages, 2);
      // A narrow strip needs more pixels, or rounding alone moves its ink.
      const longSide = Math.max(...sizes[number - 1]) > 4 * Math.min(...sizes[number - 1]) ? 1800 : 600;
      const before = popplerPicture(path, number, longSide);
      const { middle, inkedMarginPixels } = splitMargins(popplerPicture(output, number, longSide), before);
      expect([pictureDifference(middle, before), inkedMarginPixels]).toEqual([null, 0]);
      const damage = damageOf(output);
      expect(damage).toBeLessThanOrEqual(damage && damageOf(path));
    });
});
