import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';

import { Refusal } from '@/domain/errors';
import { countMatches, patternOf, searchableTextOf } from '@/domain/textSearch';

import { startEngine } from '../support/enginePage';
import { corpusPdfs } from '../support/pdfCorpus';
import { makePdf } from '../support/pdfFixtures';
import { pdfOfGlyphs } from '../support/textFixtures';
import { bluePdf } from '../support/transfers';

test('extractText gives each run its words, place, direction and size', async ({ page }) => {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Courier);
  pdf.addPage();
  const sheet = pdf.addPage([600, 800]);
  sheet.setRotation(degrees(90));
  sheet.drawText('Café total', { x: 72, y: 700, size: 20, font });
  sheet.drawText('Second line', { x: 72, y: 670, size: 10, font });
  sheet.drawText('Margin', { x: 40, y: 100, size: 10, font, rotate: degrees(90) });
  const engine = await startEngine(page, { letter: Buffer.from(await pdf.save()) });

  const runs = await engine.call('extractText', { path: 'letter', pageIndex: 1 });
  const near = expect.closeTo;
  // Every letter of Courier is 0.6 of the size wide.
  expect(runs).toMatchObject([
    {
      text: 'Café total',
      origin: { x: 72, y: 700 },
      angle: 0,
      length: near(120),
      fontSize: 20,
      fontFamily: 'monospace',
      endsLine: true,
    },
    { text: 'Second line', origin: { x: 72, y: 670 }, angle: 0, length: near(66), fontSize: 10 },
    {
      text: 'Margin',
      origin: { x: 40, y: 100 },
      angle: near(Math.PI / 2),
      length: near(36),
      fontSize: near(10),
    },
  ]);
  // The file gives no heights for a standard font, so the usual ones stand in.
  expect([runs[0].ascent, runs[0].descent]).toEqual([16, 4]);
});

test('extractText keeps the letters of right-to-left ligatures in order, and soft hyphens', async ({
  page,
}) => {
  const fromTheLeft = (...glyphs) => glyphs.reverse();
  const lines = [
    // A font may name a ligature by its letters, or by a presentation form.
    fromTheLeft('س', 'لا', 'م'),
    fromTheLeft('س', '\ufefc', 'م'),
    fromTheLeft('س', 'ا', 'ل', 'م'),
    fromTheLeft('ا', '\ufccb', 'ط'),
    fromTheLeft('ا', 'لمح', 'ل'),
    fromTheLeft('\ufb2a', 'ל', 'ו', 'ם'),
    [...'o', 'ffi', ...'ce', '\u00ad'],
    [...'rs'],
  ];
  const engine = await startEngine(page, { words: pdfOfGlyphs(lines) });
  const text = searchableTextOf(await engine.call('extractText', { path: 'words', pageIndex: 0 }));
  const counts = { سلام: 2, سالم: 1, الخط: 1, المحل: 1, '\u05e9\u05c1לום': 1, officers: 1 };
  for (const [query, count] of Object.entries(counts))
    expect.soft(countMatches(text, patternOf(query)), query).toBe(count);
});

test('extractText finds nothing on a page without text', async ({ page }) => {
  const engine = await startEngine(page, { drawing: await bluePdf() });
  expect(await engine.call('extractText', { path: 'drawing', pageIndex: 0 })).toEqual([]);
});

test("extractText finds each corpus PDF's known word", async ({ page }) => {
  const samples = corpusPdfs.filter(({ word, encryption }) => word && encryption !== 'user');
  test.skip(samples.length === 0, 'PDF_CORPUS_DIR names no corpus');
  const engine = await startEngine(
    page,
    Object.fromEntries(samples.map(({ path }) => [path, readFileSync(path)])),
  );
  for (const { path, file, word, wordPages } of samples) {
    const runs = await engine.call('extractText', { path, pageIndex: wordPages[0] - 1 });
    const text = runs.map((run) => run.text).join('');
    expect.soft(text.toLowerCase(), file).toContain(word.toLowerCase());
  }
});

test('damaged files are refused as such, and the engine goes on working', async ({ page }) => {
  const sound = await makePdf(2);
  const damaged = {
    empty: Buffer.alloc(0),
    headerOnly: Buffer.from('%PDF-1.7\n'),
    cut: sound.subarray(0, sound.length >> 1),
    zeroed: Buffer.from(sound).fill(0, 20),
    pageless: Buffer.from(
      '%PDF-1.4\n1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj\n2 0 obj <</Type/Pages/Count 0/Kids[]>> endobj\ntrailer <</Root 1 0 R>>',
    ),
  };
  const engine = await startEngine(page, { ...damaged, sound });
  for (const path of Object.keys(damaged)) {
    const error = await engine.call('inspect', { path }).catch((reason) => reason);
    expect(error, path).toBeInstanceOf(Refusal);
    expect(error.message, path).toBe('The file is damaged');
  }
  expect(await engine.call('inspect', { path: 'sound' })).toEqual({ pageCount: 2, isProtected: false });
});
