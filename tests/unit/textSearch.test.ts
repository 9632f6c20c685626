import * as fc from 'fast-check';

import { stretchOf } from '@/domain/runStretches';
import {
  countMatches,
  linesOfMatch,
  matchesIn,
  patternOf,
  searchableTextOf,
  snippetOf,
} from '@/domain/textSearch';

import { runAt } from '../support/textRuns';

const linesAsRuns = (text) => text.split('\n').map((line, index) => runAt(line, 0, -12 * index));

/** The page's own spelling of each match. */
function found(runs, query) {
  const page = searchableTextOf(typeof runs === 'string' ? linesAsRuns(runs) : runs);
  const matches = matchesIn(page, patternOf(query));
  expect(countMatches(page, patternOf(query))).toBe(matches.length);
  return matches.map(({ start, end }) => page.text.slice(start, end));
}

test.each([
  ['one character', 'Banana', 'a', ['a', 'a', 'a']],
  ['case', 'INVOICE, Invoices', 'inVoice', ['INVOICE', 'Invoice']],
  ['case beyond ASCII', 'СЧЁТ Straße ΟΔΟΣ', 'счёт STRASSE οδος', ['СЧЁТ Straße ΟΔΟΣ']],
  ['ligatures', 'ﬁrst oﬃce', 'office', ['oﬃce']],
  ['part of a ligature', 'oﬃce', 'ice', ['ﬃce']],
  ['a typed ligature', 'office', 'oﬃce', ['office']],
  ['a line break', 'the total\namount due', 'total amount', ['total\namount']],
  ['a hyphenated word', 'an in-\nvoice here', 'invoice', ['in-\nvoice']],
  ['a hyphen that the font calls soft', '9\u00ad5', '9-5', ['9\u00ad5']],
  ['a pasted soft hyphen', 'invoice', 'in\u00advoice', ['invoice']],
  ['a soft hyphen', 'in\u00advoice in\u00ad\nvoice', 'invoice', ['in\u00advoice', 'in\u00ad\nvoice']],
  ['a compound at a line end', 'well-\nknown well-known', 'well-known', ['well-\nknown', 'well-known']],
  ['a hanging hyphen', 'pre-\nand post-war', 'pre- and', ['pre-\nand']],
  ['a decomposed page', 'Dvor\u030ca\u0301k.', 'Dvořák', ['Dvor\u030ca\u0301k']],
  ['a decomposed query', 'café', 'cafe\u0301', ['café']],
  ["TeX's accents", 'f¨ur', 'für', ['f¨ur']],
  ['curly quotes', '“It’s”', '"it\'s"', ['“It’s”']],
  ['typed curly quotes', "it's", 'it’s', ["it's"]],
  ['dashes', '1990–95', '1990-95', ['1990–95']],
  ['spaces of any kind', 'a\u00a0 b', '  a   b ', ['a\u00a0 b']],
  ['signs that patterns use', 'cost (a+b)*$5.00 [x]\\', '(a+b)*$5.00 [x]\\', ['(a+b)*$5.00 [x]\\']],
  ['Chinese across lines', '主管会\n计工作 2015\n年', '会计工作2015年', ['会\n计工作 2015\n年']],
  ['narrow and decomposed kana', 'ｶﾞｽ カ\u3099ス カス', 'ガス', ['ｶﾞｽ', 'カ\u3099ス']],
  ['decomposed Hangul', '한글'.normalize('NFD'), '한', ['한'.normalize('NFD')]],
  ['Arabic forms and vowels', 'ﻓﺎﺗﻮﺭﺓ فَاتُورَة فاتـورة', 'فاتورة', ['ﻓﺎﺗﻮﺭﺓ', 'فَاتُورَة', 'فاتـورة']],
  ['an alef without its hamza', 'أحمد', 'احمد', ['أحمد']],
  ['characters beyond 16 bits', '😀 𝐀b 😀', 'ab 😀', ['𝐀b 😀']],
])('search finds %s', (_, page, query, expected) => {
  expect(found(page, query)).toEqual(expected);
});

test.each([
  ['to\ngether', 'together'],
  ['in voice', 'invoice'],
  ['re-sign', 'resign'],
  ['a1b', 'a.b'],
  ['각', '가'],
  ['الخط', 'لا'],
  ['سالم', 'سلام'],
])('%j does not match %j', (page, query) => {
  expect(found(page, query)).toEqual([]);
});

test('a query of nothing visible looks for nothing', () => {
  expect(['', '  ', '\u200b', '\u0301'].map(patternOf)).toEqual([null, null, null, null]);
});

test('runs that touch make one word, and runs that stand apart make two', () => {
  expect(found([runAt('In', 0, 0), runAt('voi', 12.5, 0), runAt('ce', 30, 0)], 'invoice')).toEqual([
    'Invoice',
  ]);
  expect(found([runAt('in', 0, 0), runAt('voice', 60, 0)], 'invoice')).toEqual([]);
  expect(found([runAt('in', 0, 0), runAt('voice', 60, 0)], 'in voice')).toEqual(['in voice']);
});

test('right-to-left runs are read from the right, whichever was drawn first', () => {
  const rightToLeft = { isRightToLeft: true };
  const runs = [runAt('ورة', 0, 0, rightToLeft), runAt('فات', 18, 0, rightToLeft)];
  expect(found(runs, 'فاتورة')).toHaveLength(1);
  expect(found([...runs].reverse(), 'فاتورة')).toHaveLength(1);
});

test('any words of a page find themselves', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aBß-ﬁé’.(会ガ한ا😀İ1'), minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 2 }), fc.constantFrom(' ', '\n'), (words, between) => {
      expect(found(words.join(between), words.slice(-2).join(' '))).not.toEqual([]);
    }),
  );
});

test('a match lies on each line that it runs over, after text that folding shortened', () => {
  const runs = linesAsRuns('e\u0301  an in-\nvoice here');
  const [match] = matchesIn(searchableTextOf(runs), patternOf('invoice'));
  expect(linesOfMatch(runs, match)).toEqual([stretchOf(runs[0], 7, 10), stretchOf(runs[1], 0, 5)]);
});

test('a snippet starts at a word, and shows where text is left out', () => {
  const page = searchableTextOf(linesAsRuns(`Please settle the enclosed\nInvoice by Fri-\nday.`));
  expect(snippetOf(page, matchesIn(page, patternOf('invoice'))[0])).toEqual({
    before: '…the enclosed ',
    found: 'Invoice',
    after: ' by Fri-day.',
  });
});

describe('stretchOf', () => {
  const span = (run, from, to) => {
    const { origin, length } = stretchOf(run, from, to);
    return [origin.x, origin.x + length].map(Math.round);
  };

  test("follows the glyphs' widths", () => {
    // In Helvetica at 100 points, i is 22.2 wide and W is 94.4.
    const run = runAt('iiiWWW', 0, 0, { fontFamily: 'sans-serif', length: 349.8 });
    expect(Math.abs(span(run, 0, 3)[1] - 66.6)).toBeLessThan(3);
    expect(span(run, 0, 6)).toEqual([0, 350]);
  });

  test('starts right-to-left text at the right, with its numbers from the left', () => {
    const run = runAt('אבג 123', 0, 0, { isRightToLeft: true });
    expect([span(run, 0, 1), span(run, 4, 5), span(run, 0, 0)]).toEqual([
      [36, 42],
      [0, 6],
      [42, 42],
    ]);
  });
});
