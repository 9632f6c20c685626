import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { expect, test } from '@playwright/test';
import { PDFHexString } from 'pdf-lib';
import { PNG } from 'pngjs';

import { PAPER_SIZES } from '@/domain/paper';

import { startEngine } from '../support/enginePage';
import { withExifOrientation } from '../support/imageFixtures';
import { corpusPdfs } from '../support/pdfCorpus';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { runOn } from '../support/pdfReaders';
import { imagePages, photoJpeg, photoSamples, SIDE } from '../support/photographs';
import { meanDifference, planOn, shownSizes } from '../support/resizing';

/** Gives a function that estimates and resizes a plan on `files`. */
async function startResizer(page, files) {
  const engine = await startEngine(page, files);
  const run = (name, input) => engine.call('runJob', { name, input, jobId: 1 });
  return async (plan, options, picturePaths = {}) => {
    const { bytes: estimate } = await run('estimateResize', { plan, ...options });
    delete files.out;
    const outcome = await run('resize', { plan, ...options, outputPath: 'out', picturePaths });
    return { estimate, outcome, output: files.out, error: Math.abs(estimate / files.out.length - 1), run };
  };
}

/** As Poppler lists them, without their masks. */
function imagesOf(pdf) {
  const rows = String(runOn(pdf, 'pdfimages', (path) => ['-list', path]).output).split('\n');
  return rows
    .map((row) => row.trim().split(/\s+/))
    .filter(([, , type]) => type === 'image')
    .map(([, , , width, height, , , , encoding]) => ({ pixels: width * height, encoding }));
}

/** The rows of a PNG, which uses all five filters, are a Flate stream with a predictor. */
function predicted() {
  const png = new PNG({ width: SIDE, height: SIDE });
  png.data = photoSamples(3);
  const bytes = PNG.sync.write(png, { colorType: 2, inputColorType: 2, inputHasAlpha: false });
  return bytes.subarray(bytes.indexOf('IDAT') + 4, -16);
}

test('compression keeps the look of every kind of image, or leaves the image as it is', async ({ page }) => {
  const [rgb, grey, jpeg] = [photoSamples(3), photoSamples(1), await photoJpeg()];
  const flate = { Filter: 'FlateDecode' };
  const dct = { Filter: 'DCTDecode' };
  const greyFlate = { ...flate, ColorSpace: 'DeviceGray' };
  const rows = { Colors: 3, Columns: SIDE };
  const differences = rgb.map((value, at) => (at % (SIDE * 3) < 3 ? value : value - rgb[at - 3]));
  const alpha = deflateSync(grey.toReversed());
  const darkened = ['CalRGB', { WhitePoint: [0.95, 1, 1.09], Gamma: [4, 4, 4] }];
  const inverted = [1, 0, 1, 0, 1, 0];
  const shrinks = {
    JPEG: [jpeg, dct],
    'JPEG with an orientation': [withExifOrientation(jpeg, 6), dct],
    'inverted JPEG': [jpeg, { ...dct, Decode: inverted }],
    'grey JPEG': [await photoJpeg({ isGrey: true }), { ...dct, ColorSpace: 'DeviceGray' }],
    'JPEG in Flate': [deflateSync(jpeg), { Filter: ['FlateDecode', 'DCTDecode'] }],
    unpacked: [rgb, {}],
    'PNG predictor': [predicted(), { ...flate, DecodeParms: { ...rows, Predictor: 15 } }],
    'TIFF predictor': [deflateSync(differences), { ...flate, DecodeParms: { ...rows, Predictor: 2 } }],
    'inverted grey': [deflateSync(grey), { ...greyFlate, Decode: [1, 0] }],
    calibrated: [deflateSync(rgb), { ...flate, ColorSpace: darkened }],
    'soft mask': [deflateSync(rgb), flate, { SMask: [alpha, greyFlate] }],
    'stencil mask': [
      jpeg,
      dct,
      {
        Mask: [
          grey.subarray(0, SIDE ** 2 / 8).map((_, at) => (at % 50 < 20 ? 255 : 0)),
          { ImageMask: true, BitsPerComponent: 1, ColorSpace: undefined },
        ],
      },
    ],
  };
  const stays = {
    'smaller without loss': [
      deflateSync(
        Buffer.alloc(
          rgb.length,
          rgb.subarray(0, SIDE * 24).map((value) => value * 37),
        ),
      ),
      flate,
    ],
    CMYK: [await photoJpeg({ format: '-jpegcmyk' }), { ...dct, ColorSpace: 'DeviceCMYK' }],
    indexed: [
      deflateSync(grey),
      { ...flate, ColorSpace: ['Indexed', 'DeviceRGB', 255, PDFHexString.of(rgb.toString('hex', 0, 768))] },
    ],
    'colour key': [deflateSync(rgb), { ...flate, Mask: [200, 255, 0, 255, 0, 255] }],
    matte: [deflateSync(rgb), flate, { SMask: [alpha, { ...greyFlate, Matte: [0, 0, 0] }] }],
    'untransformed JPEG': [jpeg, { ...dct, DecodeParms: { ColorTransform: 0 } }],
    'JPEG cut short': [jpeg.subarray(0, jpeg.length >> 1), dct],
    'too few samples': [deflateSync(rgb.subarray(0, rgb.length >> 1)), flate],
    'no JPEG at all': [rgb, dct],
  };
  const files = {};
  const resize = await startResizer(page, files);
  for (const [name, image] of Object.entries({ ...shrinks, ...stays })) {
    const input = (files[name] = await imagePages([image]));
    const { output } = await resize(planOn(name, 1), { paper: null, quality: 60 });
    expect.soft(output.includes(image[0]), `${name} is left`).toBe(name in stays);
    if (name in stays) continue;
    expect.soft(output.length, name).toBeLessThan(input.length);
    expect
      .soft(meanDifference(popplerPicture(output, 1, 100), popplerPicture(input, 1, 100)), name)
      .toBeLessThan(5);
    if (image[2]?.SMask) expect.soft(output.includes(alpha), `${name} is exact`).toBe(true);
  }
});

test('an image that no tablet canvas can hold is scaled down to fit one', async ({ page }) => {
  const side = 4400;
  const input = await imagePages([
    [await photoJpeg({ side }), { Filter: 'DCTDecode', Width: side, Height: side }],
  ]);
  const resize = await startResizer(page, { input });
  const { output } = await resize(planOn('input', 1), { paper: null, quality: 60 });
  expect(imagesOf(output)).toEqual([{ pixels: expect.closeTo(4096 ** 2, -5), encoding: 'jpeg' }]);
  expect(meanDifference(popplerPicture(output, 1, 100), popplerPicture(input, 1, 100))).toBeLessThan(5);
});

test('the estimate holds when it tries only a sample of mixed images', async ({ page }) => {
  const images = [];
  for (let index = 0; index < 24; index++) {
    const side = 700 + ((index * 7) % 24) * 30;
    const jpeg = await photoJpeg({ side, quality: 100 - ((index * 5) % 24) * 2 });
    images.push([jpeg, { Filter: 'DCTDecode', Width: side, Height: side }], [photoSamples(3, index), {}]);
  }
  const resize = await startResizer(page, { album: await imagePages(images) });
  const { error } = await resize(planOn('album', images.length), { paper: PAPER_SIZES.A4, quality: 70 });
  expect(error).toBeLessThan(0.25);
});

test("a filtered page's picture is compressed, and counts in place of the page's content", async ({
  page,
}) => {
  const heavy = await imagePages([[photoSamples(3), { Mask: [0, 0, 0, 0, 0, 0] }]]);
  const files = { heavy, picture: await photoJpeg() };
  const resize = await startResizer(page, files);
  const filtered = (path, picturePath) => {
    const plan = planOn(path, 1);
    plan.pages[0].source.picture = { path: picturePath, rect: { x: 0, y: 0, width: 400, height: 400 } };
    return plan;
  };
  const options = { paper: null, quality: 60 };
  const { estimate, outcome, run } = await resize(filtered('heavy', 'picture'), options, {
    picture: 'smaller',
  });
  expect(outcome.pictures).toEqual({ picture: 'smaller' });
  await run('compose', { plan: filtered('out', 'smaller'), outputPath: 'saved' });
  expect(files.saved.length).toBeLessThan(files.picture.length / 2);
  expect(Math.abs(estimate / files.saved.length - 1)).toBeLessThan(0.1);
});

test('on the corpus the estimate is within 25%, and compressed pages look the same', async ({ page }) => {
  const samples = corpusPdfs.filter(({ encryption }) => encryption === 'none');
  test.skip(samples.length === 0, 'PDF_CORPUS_DIR names no corpus');
  test.slow();
  const files = Object.fromEntries(samples.map(({ file, path }) => [file, readFileSync(path)]));
  const resize = await startResizer(page, files);
  for (const { file, pages } of samples) {
    const { output, error } = await resize(planOn(file, pages), { paper: PAPER_SIZES.Letter, quality: 40 });
    expect.soft(error, file).toBeLessThan(0.25);
    expect
      .soft(
        shownSizes(output).map((sides) => sides.toSorted()),
        file,
      )
      .toEqual(Array(pages).fill([216, 279]));
    if (pages > 2 || !output.includes('DCTDecode')) continue;
    const kept = await resize(planOn(file, pages), { paper: null, quality: 40 });
    const [after, before] = [kept.output, files[file]].map((pdf) => popplerPicture(pdf, 1, 400));
    expect.soft([pictureDifference(after, before), kept.error < 0.25], file).toEqual([null, true]);
  }
});
