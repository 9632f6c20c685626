import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { test as chromiumTest, expect } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';

import { Refusal } from '@/domain/errors';
import { viewSize, withLongSide } from '@/domain/pageGeometry';
import { countMatches, patternOf, searchableTextOf } from '@/domain/textSearch';

import { startEngine } from '../support/enginePage';
import { quadrantPng } from '../support/imageFixtures';
import { ageingScript, ANDROID_WEBVIEW, SAFARI } from '../support/oldWebViews';
import { corpusPdfs } from '../support/pdfCorpus';
import { makePdf } from '../support/pdfFixtures';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { damageOf, holdsText, pageTexts } from '../support/pdfReaders';
import { imagePages, photoJpeg, photoSamples, SIDE } from '../support/photographs';
import { pngOf } from '../support/pngFixtures';
import { planOn, shownSizes } from '../support/resizing';
import { japanesePdf } from '../support/textFixtures';
import { webKitTest } from '../support/webKit';

const WEB_VIEWS = {
  Chromium: [chromiumTest],
  WebKit: [webKitTest],
  'Chromium with the APIs of Android WebView 110': [chromiumTest, ANDROID_WEBVIEW],
  'WebKit with the APIs of Safari 16.4': [webKitTest, SAFARI],
};
const CORPUS_SAMPLES =
  /^(japanese|chinese|image-jpx|scan-jbig2|scan-ccitt|cmyk|latex-two|acroform|owner-password-text|google)/;
const LONG_SIDE = 600;

async function jpeg2000Pdf() {
  const [source, target] = ['photo.ppm', 'photo.jp2'].map((name) => chromiumTest.info().outputPath(name));
  writeFileSync(source, Buffer.concat([Buffer.from(`P6\n${SIDE} ${SIDE}\n255\n`), photoSamples(3)]));
  execFileSync('opj_compress', ['-i', source, '-o', target], { stdio: 'pipe' });
  return imagePages([[readFileSync(target), { Filter: 'JPXDecode' }]]);
}

/** Poppler decodes it, so that the browser is not its own judge. */
async function pixelsOf(base64, { width, height }) {
  const pdf = await PDFDocument.create();
  pdf.addPage([width, height]).drawImage(await pdf.embedJpg(base64), { width, height });
  return popplerPicture(Buffer.from(await pdf.save()), 1, Math.max(width, height));
}

async function startApp(page, files, oldest) {
  const engine = await startEngine(page, files, oldest && ageingScript(oldest));
  const call = (name, input) => engine.call(name, input);
  return {
    call,
    run: (name, input) => call('runJob', { name, input, jobId: 1 }),
    /** The engine draws the page as Poppler draws that page of `expected`. */
    async expectToDraw(source, expected = files[source.path]) {
      const size = withLongSide(viewSize(await call('measurePage', source)), LONG_SIDE);
      const { jpeg } = await call('renderPage', { ...source, rotation: 0, size });
      const wanted = popplerPicture(expected, source.pageIndex + 1, LONG_SIDE);
      expect.soft(pictureDifference(await pixelsOf(jpeg, size), wanted), source.path).toBeNull();
    },
    async pagesWith(path, word) {
      const found = [];
      const { pageCount } = await call('inspect', { path });
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        const text = searchableTextOf(await call('extractText', { path, pageIndex }));
        if (countMatches(text, patternOf(word)) > 0) found.push(pageIndex + 1);
      }
      return found;
    },
  };
}

for (const [name, [test, oldest]] of Object.entries(WEB_VIEWS))
  test.describe(`the engine in ${name}`, () => {
    test('draws, searches and saves Latin and Japanese text and JPEG 2000', async ({ page }) => {
      const files = {
        latin: await makePdf([{ image: quadrantPng() }, { rotation: 90 }]),
        japanese: japanesePdf('確定申告の控え'),
        jpeg2000: await jpeg2000Pdf(),
      };
      const app = await startApp(page, files, oldest);
      await app.expectToDraw({ path: 'latin', pageIndex: 0 });
      await app.expectToDraw({ path: 'latin', pageIndex: 1 });
      await app.expectToDraw({ path: 'japanese', pageIndex: 1 });
      await app.expectToDraw({ path: 'jpeg2000', pageIndex: 0 });
      const { jpeg } = await app.call('renderThumbnail', { path: 'jpeg2000', longSide: 200 });
      const thumbnail = await pixelsOf(jpeg, { width: 200, height: 200 });
      expect(pictureDifference(thumbnail, popplerPicture(files.jpeg2000, 1, 200))).toBeNull();

      expect(await app.pagesWith('latin', 'sheet 2')).toEqual([2]);
      expect(await app.pagesWith('japanese', '申告')).toEqual([2]);

      const plan = planOn('japanese', 3);
      const inserted = { id: 'inserted', source: { path: 'jpeg2000', pageIndex: 0 }, rotation: 0 };
      const note = {
        id: 'note',
        pageId: '1',
        type: 'note',
        text: '税務署へ',
        color: '#FFCC00',
        createdAt: 0,
      };
      const annotations = [{ ...note, rect: { x: 20, y: 20, width: 24, height: 24 }, rotation: 0 }];
      await app.run('compose', {
        plan: { ...plan, pages: [inserted, plan.pages[1]], annotations },
        outputPath: 'saved',
      });
      expect(damageOf(files.saved)).toBe(0);
      expect(pageTexts(files.saved)[1]).toContain('確定申告の控え');
      expect([holdsText(files.saved, '税務署へ'), holdsText(files.saved, 'Three')]).toEqual([true, false]);
      expect(popplerPicture(files.saved, 1, 200).data).toEqual(popplerPicture(files.jpeg2000, 1, 200).data);
      expect(await app.pagesWith('saved', '申告')).toEqual([2]);
    });

    test('draws, searches and saves real PDFs', async ({ page }) => {
      const samples = corpusPdfs.filter(({ file }) => CORPUS_SAMPLES.test(file));
      test.skip(samples.length === 0, 'PDF_CORPUS_DIR names no corpus');
      test.slow();
      const files = Object.fromEntries(samples.map(({ file, path }) => [file, readFileSync(path)]));
      const app = await startApp(page, files, oldest);
      for (const { file, pages, word, wordPages, encryption } of samples) {
        await app.expectToDraw({ path: file, pageIndex: 0 });
        if (word) expect.soft(await app.pagesWith(file, word), file).toEqual(wordPages);
        if (encryption !== 'none') continue;
        await app.run('compose', { plan: planOn(file, pages), outputPath: `saved ${file}` });
        expect.soft(pageTexts(files[`saved ${file}`]), file).toEqual(pageTexts(files[file]));
        await app.expectToDraw({ path: `saved ${file}`, pageIndex: 0 }, files[file]);
      }
    });

    test('edits text, merges, resizes and works on images', async ({ page }) => {
      const isInk = (x, y) => x >= 40 && x < 160 && Math.abs(y - 50) < 4;
      const paper = { width: 200, height: 100, colorType: 0, depth: 8 };
      const files = {
        letter: await makePdf(1),
        photos: await imagePages([
          [await photoJpeg(), { Filter: 'DCTDecode' }],
          [photoSamples(3), {}],
        ]),
        jpeg: await photoJpeg(),
        png: quadrantPng(64, 64, 128),
        junk: Buffer.from('%PDF-1.7'),
      };
      const app = await startApp(page, files, oldest);
      const expectAlike = (path, pageNumber, original, originalNumber = pageNumber) => {
        const drawn = popplerPicture(files[path], pageNumber, 200);
        expect(pictureDifference(drawn, popplerPicture(original, originalNumber, 200)), path).toBeNull();
      };

      await test.step('Edit Text', async () => {
        const source = { path: 'letter', pageIndex: 0 };
        await app.call('readAhead', { path: 'letter', pageCount: 1 });
        const [replaced] = await app.call('extractText', source);
        const edit = { replaced, text: 'Łódź 2' };
        const check = await app.call('checkTextEdit', { page: source, ...edit });
        const annotations = [{ id: 'edit', pageId: '0', createdAt: 0, type: 'textEdit', ...edit, ...check }];
        await app.run('compose', { plan: { ...planOn('letter', 1), annotations }, outputPath: 'edited' });
        expect(pageTexts(files.edited)[0]).toContain('Łódź 2');
        expect(pageTexts(files.edited)[0]).not.toContain('Sheet 1');
        await app.call('close', { path: 'letter' });
      });

      await test.step('merge', async () => {
        const merge = (...paths) =>
          app.run('merge', { sources: paths.map((path) => ({ path, name: path })), outputPath: 'merged' });
        await expect(merge('letter', 'junk')).rejects.toBeInstanceOf(Refusal);
        expect(await merge('photos', 'letter')).toEqual([2, 1]);
        expectAlike('merged', 3, files.letter, 1);
      });

      await test.step('resize', async () => {
        const request = { plan: planOn('photos', 2), paper: { width: 200, height: 200 }, quality: 60 };
        const { bytes } = await app.run('estimateResize', request);
        await app.run('resize', { ...request, outputPath: 'resized', picturePaths: {} });
        expect(shownSizes(files.resized)).toEqual(Array(2).fill([71, 71]));
        // Either image, left as it was, would be larger than this.
        expect(files.resized.length).toBeLessThan(files.jpeg.length / 2);
        expect(bytes / files.resized.length).toBeCloseTo(1, 0);
        for (const pageNumber of [1, 2]) expectAlike('resized', pageNumber, files.photos);
      });

      await test.step('image to PDF', async () => {
        await app.run('imagesToPdf', { imagePaths: ['jpeg', 'png'], outputPath: 'images' });
        const { data, width, height } = popplerPicture(files.images, 2, 200);
        const at = (Math.round(height * 0.4) * width + Math.round(width * 0.4)) * 4;
        expect([...data.subarray(at, at + 3)], 'half-transparent red').toEqual([255, 127, 127]);
        await app.expectToDraw({ path: 'images', pageIndex: 0 });
      });

      await test.step('a page that a filter has made a picture', async () => {
        const picture = { path: 'png', rect: { x: 0, y: 0, width: 595, height: 842 } };
        const source = { path: 'letter', pageIndex: 0, picture };
        const plan = { ...planOn('letter', 1), pages: [{ id: '0', source, rotation: 0 }] };
        await app.run('compose', { plan, outputPath: 'filtered' });
        expect(holdsText(files.filtered, 'Sheet 1')).toBe(false);
        await app.expectToDraw(source, files.filtered);
      });

      await test.step('a photographed signature', async () => {
        const photo = pngOf({ ...paper, samplesAt: (x, y) => [isInk(x, y) ? 20 : 235] });
        const { png } = await app.call('cutOutInk', { image: photo.toString('base64') });
        const { data, width } = PNG.sync.read(Buffer.from(png, 'base64'));
        expect(width).toBeLessThan(140);
        expect(data.filter((alpha, at) => at % 4 === 3 && alpha > 200)).toHaveLength(120 * 7);
      });
    });
  });
