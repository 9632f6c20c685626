import { PNG } from 'pngjs';

import { assembled, fieldsOf, linksOf, objectsOf, outlineOf, pagePrints } from '../support/assembling';
import { makePdf } from '../support/pdfFixtures';
import { popplerPicture } from '../support/pdfJudges';
import { damageOf, holdsText, pageTexts } from '../support/pdfReaders';
import {
  appearance,
  form,
  link,
  outline,
  rawPdf,
  stream,
  threePages,
  widget,
  words,
} from '../support/rawPdf';

const SECRET = 'SECRET-42';
const image = (data) =>
  stream(data, `/Subtype /Image /Width ${data.length} /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8`);
const drawn = (name) => `q 100 0 0 50 10 10 cm /${name} Do Q`;

const TAGGED = {
  catalog: '/StructTreeRoot @tags',
  p1: '/StructParents 0',
  p2: '/StructParents 1',
  tags: `<< /Type /StructTreeRoot /K @section /ParentTree << /Nums [0 [@one] 1 [@two @span]] >>
    /IDTree << /Names [(${SECRET}) @two] >> >>`,
  section: `<< /S /Sect /P @tags /K [@one @two @span] /ActualText (One ${SECRET}) >>`,
  one: '<< /S /P /P @section /Pg @p1 /K 0 /Alt (First) >>',
  two: `<< /S /Figure /P @section /Pg @p2 /K 0 /Alt (${SECRET}) /ID (${SECRET}) >>`,
  span: `<< /S /P /P @section /Pg @p2 /E (${SECRET}) /K [1 << /Type /MCR /Pg @p3 /MCID 0 >>] >>`,
};

/** Ways in which the content of page 2 hides elsewhere in the file. */
const IN_CONTENT = {
  'shared resources': {
    resources:
      '/XObject << /A @a /B @b >> /Pattern << /T @tile >> /Properties << /M << /Alt (SECRET-42) >> >>',
    c1: stream(drawn('A')),
    c2: stream(`/Span /M BDC ${drawn('B')} EMC /Pattern cs /T scn 0 0 9 9 re f`),
    a: image('public'),
    b: image(SECRET),
    tile: stream(
      words(SECRET),
      '/PatternType 1 /PaintType 1 /TilingType 1 /BBox [0 0 9 9] /XStep 9 /YStep 9 /Resources @resources',
    ),
  },
  "a form XObject's shared resources": {
    p1: '/Resources << /XObject << /Frame @frame >> >>',
    p3: '/Resources << /Font << /F @font >> >>',
    resources: '/XObject << /A @a /B @b /Inner @inner >>',
    c1: stream('/Frame Do'),
    c2: stream('/B Do'),
    frame: form('/Inner Do', '/Resources @resources'),
    inner: form(drawn('A')),
    a: image('public'),
    b: form(words(SECRET), '/Resources @resources'),
  },
  'resources that annotations and the form share': {
    catalog: '/AcroForm << /Fields [] /DR << /XObject @list >> >>',
    resources: '/XObject @list',
    list: '<< /A @a /B @b >>',
    p1: '/Annots [<< /Subtype /Stamp /Rect [0 0 300 200] /AS /On /AP << /N << /On @stamp >> >> >>]',
    c2: stream(drawn('B')),
    stamp: form(drawn('A'), '/Resources @resources'),
    a: image('public'),
    b: image(SECRET),
  },
  'structure tags': TAGGED,
  'a thumbnail and private data': {
    catalog: `/PieceInfo << /App << /Private (${SECRET}) >> >>`,
    p2: `/Thumb @thumb /PieceInfo << /App << /Private (${SECRET}) >> >>`,
    thumb: image(SECRET),
  },
};

const LINKED = {
  catalog: `/Outlines @outline /OpenAction [@p2 /Fit] /Dests << /${SECRET} [@p2 /Fit] /old [@p3 /Fit] >>
    /Names << /Dests << /Kids [<< /Names [(${SECRET}.1) << /D [@p2 /Fit] >> (end) [@p3 /Fit]] >>] >> >>`,
  p1: `/Annots [${[
    '/Dest [@p2 /Fit]',
    `/A << /S /GoTo /D (${SECRET}.1) >>`,
    `/Dest /${SECRET}`,
    '/A << /S /GoTo /D (end) >>',
    '/Dest /old',
    '/Dest [2 /Fit]',
  ]
    .map(link)
    .join(' ')}]`,
  ...outline([
    ['First', '/Dest [@p1 /Fit]'],
    [SECRET, '/A << /S /GoTo /D [@p2 /Fit] >>', [['Last', '/Dest (end)']]],
    [`About ${SECRET}`, '', [['Child', '/Dest [1 /Fit]']]],
  ]),
};

const FILLED = {
  catalog: '/AcroForm << /Fields [@name @group @choice @unlisted] /CO [@hidden] /XFA [(datasets) @xfa] >>',
  xfa: stream(`<data>${SECRET}</data>`),
  p1: '/Annots [@name @no]',
  p2: '/Annots [@secret @inheriting @yes]',
  p3: '/Annots [@sibling]',
  name: widget('/FT /Tx /T (name) /V (Ada) /AP << /N @ada >>'),
  group: `<< /FT /Tx /T (group) /V (${SECRET}) /Kids [@hidden @inheriting @sibling] >>`,
  hidden: `<< /Parent @group /T (hidden) /V (${SECRET}) /Kids [@secret] >>`,
  secret: widget('/Parent @hidden /AP << /N @shown >>'),
  inheriting: widget('/Parent @group /T (inheriting)'),
  sibling: widget('/Parent @group /T (sibling) /V (Ada) /AP << /N @ada >>'),
  choice: `<< /FT /Btn /Ff 32768 /T (choice) /V /${SECRET} /Kids [@yes @no] >>`,
  yes: widget(`/Parent @choice /AS /${SECRET} /AP << /N << /${SECRET} @shown >> >>`),
  no: widget('/Parent @choice /AS /Off /AP << /N << /No @ada >> >>'),
  unlisted: widget(`/FT /Tx /T (unlisted) /V (${SECRET}) /P @p2`),
  ada: appearance('Ada'),
  shown: appearance(SECRET),
};

const LABELLED = {
  catalog: `/PageLabels << /Nums [0 << /S /r >> 1 << /P (${SECRET}) >> 2 << /S /D /St 7 >>] >>`,
};

/** Ways in which something else leads to page 2, or repeats what is on it. */
const AROUND_PAGE = {
  'links, the outline and named destinations': LINKED,
  'form fields': FILLED,
  'a page label': LABELLED,
  'article threads': {
    catalog: '/Threads [@thread @lost]',
    p1: '/B [@b1]',
    p2: '/B [@b2 @b3]',
    thread: '<< /F @b2 >>',
    b1: '<< /P @p1 /N @b2 /V @b2 /R [0 0 9 9] >>',
    b2: '<< /T @thread /P @p2 /N @b1 /V @b1 /R [0 0 9 9] >>',
    lost: `<< /F @b3 /I << /Title (${SECRET}) >> >>`,
    b3: '<< /T @lost /P @p2 /N @b3 /V @b3 /R [0 0 9 9] >>',
  },
  'a reply to its note': {
    p1: '/Annots [<< /Subtype /Text /Rect [0 0 20 20] /IRT @note >>]',
    p2: '/Annots [@note]',
    note: `<< /Subtype /Text /Rect [0 0 20 20] /P @p2 /Contents (${SECRET}) >>`,
  },
};

const withoutSecondPage = (parts) => assembled({ main: rawPdf(threePages(parts)) }, [0, 2], 3);

describe.each(Object.entries({ ...IN_CONTENT, ...AROUND_PAGE }))('page 2, with %s,', (_, parts) => {
  const file = rawPdf(threePages(parts));
  let first, third;
  beforeAll(() => {
    [first, , third] = pagePrints(file);
  });

  test('is gone after it is deleted', async () => {
    expect(holdsText(await assembled({ main: file }, [0, 1, 2], 3), SECRET)).toBe(true);
    const output = await withoutSecondPage(parts);
    expect(holdsText(output, SECRET)).toBe(false);
    expect(pagePrints(output)).toEqual([first, third]);
    expect(damageOf(output)).toBe(0);
  });

  test('does not come along when the others are inserted', async () => {
    const inserted = [2, 0].map((pageIndex) => ({ path: 'file', pageIndex }));
    const output = await assembled({ main: await makePdf(1), file }, [...inserted, 0], 1);
    expect(holdsText(output, SECRET)).toBe(false);
    expect(pagePrints(output, 1, 2)).toEqual([third, first]);
    expect(damageOf(output)).toBe(0);
  });
});

test('links and outline entries to the remaining pages still work', async () => {
  const after = objectsOf(await withoutSecondPage(LINKED));
  expect(linksOf(after)).toEqual([[2, 2, 2], []]);
  expect(outlineOf(after)).toEqual(['First > 1', 'Last > 2']);
});

test('links among inserted pages work, whatever their names mean in the main file', async () => {
  const file = rawPdf(threePages(LINKED));
  const inserted = [2, 0].map((pageIndex) => ({ path: 'file', pageIndex }));
  const after = objectsOf(await assembled({ main: file, file }, [...inserted, 0, 1, 2]));
  expect(linksOf(after)).toEqual([[], [1, 1, 1], [4, 4, 4, 5, 5, 5], [], []]);
});

test('a page that another program removed, but left a link to, does not come along', async () => {
  const pages = threePages().pages.replace('@p2 ', '').replace('/Count 3', '/Count 2');
  const file = rawPdf(threePages({ pages, p1: `/Annots [${link('/Dest [@p2 /Fit]')}]` }));
  const output = await assembled({ main: await makePdf(1), file }, [{ path: 'file', pageIndex: 0 }]);
  expect([holdsText(output, 'One'), holdsText(output, SECRET)]).toEqual([true, false]);
});

test('the remaining fields keep their values', async () => {
  expect(fieldsOf(objectsOf(await withoutSecondPage(FILLED)))).toEqual([
    '1: name = u:Ada',
    '1: choice = null',
    '2: group.sibling = u:Ada',
  ]);
});

test('the remaining pages keep their tags and labels', async () => {
  const { all } = objectsOf(await withoutSecondPage(TAGGED));
  expect(all.flatMap((object) => object?.['/S'] ?? []).sort()).toEqual(['/P', '/P', '/Sect']);
  expect(all.flatMap((object) => object?.['/Alt'] ?? [])).toEqual(['u:First']);
  expect(objectsOf(await withoutSecondPage(LABELLED)).pages.map(({ label }) => label)).toEqual([
    { '/S': '/r', '/St': 1 },
    { '/S': '/D', '/St': 7 },
  ]);
});

test('a deletion is refused when unreadable content leaves open whether an image is still needed', async () => {
  const parts = { ...IN_CONTENT['shared resources'], c3: stream('not deflated', '/Filter /FlateDecode') };
  await expect(withoutSecondPage(parts)).rejects.toThrow('Part of the file is damaged');
});

describe('a page that becomes a picture', () => {
  const black = PNG.sync.write(new PNG({ width: 4, height: 4 }), {
    colorType: 0,
    bgColor: { red: 0, green: 0, blue: 0 },
  });
  const pictured = {
    pageIndex: 1,
    picture: { path: 'black', rect: { x: 150, y: 0, width: 150, height: 200 } },
  };

  test.each(Object.entries(IN_CONTENT))('leaves nothing in %s', async (_, parts) => {
    const main = rawPdf(threePages(parts));
    const output = await assembled({ main, black }, [0, pictured, 2], 3);
    expect(holdsText(output, SECRET)).toBe(false);
    expect(pagePrints(output, 1, 1)).toEqual(pagePrints(main, 1, 1));
  });

  test('keeps its size, its annotations and the links to it, and spares its duplicate', async () => {
    const main = rawPdf(
      threePages({
        p1: `/Annots [${link('/Dest [@p2 /Fit]')}]`,
        p2: `/Annots [${link('/Dest [@p1 /Fit]')}]`,
      }),
    );
    const output = await assembled({ main, black }, [0, pictured, 1]);
    expect(linksOf(objectsOf(output))).toEqual([[2], [1], [1]]);
    expect(pageTexts(output).map((text) => text.trim())).toEqual(['One', '', SECRET]);
    const { width, height, data } = popplerPicture(output, 2, 300);
    const grayAt = (x) => data[(100 * width + x) * 4];
    expect([width, height, grayAt(140), grayAt(160)]).toEqual([300, 200, 255, 0]);
  });
});
