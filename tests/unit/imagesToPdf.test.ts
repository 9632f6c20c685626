import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';

import { PNG } from 'pngjs';

import { Cancelled, Refusal } from '@/domain/errors';
import { convertToPdf } from '@/services/imagesToPdf';

import {
  BLUE,
  GREEN,
  pngClaiming,
  quadrantPng,
  RED,
  segment,
  withExifOrientation,
  YELLOW,
} from '../support/imageFixtures';
import { blockJpeg, popplerJpeg, withSegments } from '../support/jpegFixtures';
import { nodeEngine, performJob } from '../support/nodeEngine';
import { pictureDifference, popplerPicture } from '../support/pdfJudges';
import { damageOf, holdsText, runOn } from '../support/pdfReaders';
import { pngChunk, pngOf } from '../support/pngFixtures';
import { quietTask, TestLibrary } from '../support/testLibrary';

jest.mock('@/services/engine', () => jest.requireActual('../support/nodeEngine').nodeEngine);

async function pdfOf(...images) {
  const imagePaths = Object.keys(images);
  return (await performJob('imagesToPdf', { imagePaths, outputPath: 'out' }, images)).written.out;
}

/** In whole points. */
const pageSizes = (pdf) =>
  [
    ...runOn(pdf, 'pdfinfo', (path) => ['-l', '99', path])
      .output.toString()
      .matchAll(/size: +([\d.]+) x ([\d.]+)/g),
  ].map(([, width, height]) => [Math.round(width), Math.round(height)]);

/** Top left, top right, bottom left, bottom right, each channel rounded to 0 or 255. */
function quadrantsOf(pdf, page = 1) {
  const { width, height, data } = popplerPicture(pdf, page, 60);
  return [0, 1, 2, 3].map((index) => {
    const [x, y] = [index % 2 ? 0.75 : 0.25, index > 1 ? 0.75 : 0.25];
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    return [...data.subarray(at, at + 3)].map((value) => (value > 127 ? 255 : 0));
  });
}

const UPRIGHT = [RED, GREEN, BLUE, YELLOW];
const imageList = (pdf) => runOn(pdf, 'pdfimages', (path) => ['-list', path]).output.toString();

test('all eight EXIF orientations come out upright, on a page of that shape', async () => {
  const jpeg = await popplerJpeg(300, 200);
  const pdf = await pdfOf(...[1, 2, 3, 4, 5, 6, 7, 8].map((turn) => withExifOrientation(jpeg, turn)));
  expect([1, 2, 3, 4, 5, 6, 7, 8].map((page) => quadrantsOf(pdf, page))).toEqual([
    [RED, GREEN, BLUE, YELLOW],
    [GREEN, RED, YELLOW, BLUE],
    [YELLOW, BLUE, GREEN, RED],
    [BLUE, YELLOW, RED, GREEN],
    [RED, BLUE, GREEN, YELLOW],
    [BLUE, RED, YELLOW, GREEN],
    [YELLOW, GREEN, BLUE, RED],
    [GREEN, YELLOW, RED, BLUE],
  ]);
  expect(pageSizes(pdf)).toEqual([...Array(4).fill([108, 72]), ...Array(4).fill([72, 108])]);
  expect(damageOf(pdf)).toBe(0);
});

test('little-endian EXIF data turns a PNG too, and damaged data turns nothing', async () => {
  const png = quadrantPng();
  const withExif = (tiff) => Buffer.concat([png.subarray(0, 33), pngChunk('eXIf', tiff), png.subarray(33)]);
  const tiff = 'II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x03\0\0\0';
  const pdf = await pdfOf(withExif(tiff), withExif('MM\0*\xff\xff\xff\xff'));
  expect([quadrantsOf(pdf, 1), quadrantsOf(pdf, 2)]).toEqual([[YELLOW, BLUE, GREEN, RED], UPRIGHT]);
});

test('a page is the image at 200 dpi, at most A4 either way round, and at least 3 points', async () => {
  const sizes = [
    [1000, 500],
    [2480, 3508],
    [3508, 2480],
    [2000, 2000],
    [6000, 1],
    [1, 1],
  ];
  const pdf = await pdfOf(...(await Promise.all(sizes.map((size) => popplerJpeg(...size, '-gray')))));
  expect(pageSizes(pdf)).toEqual([
    [360, 180],
    [595, 842],
    [842, 595],
    [595, 595],
    [842, 3],
    [3, 3],
  ]);
});

test('progressive, grey and CMYK JPEGs keep their colours', async () => {
  const inks = [
    [0, 255, 255, 0],
    [255, 0, 255, 0],
    [255, 255, 0, 0],
    [0, 0, 255, 0],
  ];
  const inverted = inks.map((samples) => samples.map((sample) => 255 - sample));
  const pdf = await pdfOf(
    await popplerJpeg(90, 60, '-jpegopt', 'progressive=y'),
    blockJpeg(inks),
    withSegments(blockJpeg(inverted), segment(0xee, 'Adobe\0\x64\0\0\0\0\0')),
    blockJpeg([[0], [255], [255], [0]]),
  );
  expect([1, 2, 3].map((page) => quadrantsOf(pdf, page))).toEqual([UPRIGHT, UPRIGHT, UPRIGHT]);
  expect(quadrantsOf(pdf, 4).map(([level]) => level)).toEqual([0, 255, 255, 0]);
});

const PNG_KINDS = Object.entries({
  0: [1, 2, 4, 8, 16],
  2: [8, 16],
  3: [1, 2, 4, 8],
  4: [8, 16],
  6: [8, 16],
}).flatMap(([type, depths]) => depths.map((depth) => [Number(type), depth]));

test.each(PNG_KINDS)(
  'PNG colour type %i at %i bits, interlaced or transparent or not',
  async (colorType, depth) => {
    const [width, height] = [11, 13];
    const channels = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 }[colorType];
    const noise = (length, seed, limit) =>
      Array.from({ length }, (_, at) => ((seed + at * 77) * 7919) % limit);
    const samplesAt = (x, y) => noise(channels, x + y * 29, 2 ** depth);
    const palette = colorType === 3 ? [pngChunk('PLTE', noise(3 * 2 ** depth, 1, 256))] : [];
    const clear =
      colorType === 3 ? [0, 90] : samplesAt(2, 1).flatMap((sample) => [sample >> 8, sample & 255]);
    const pngs = [false, true].flatMap((interlaced) =>
      [palette, ...(colorType < 4 ? [[...palette, pngChunk('tRNS', clear)]] : [])].map((chunks) =>
        pngOf({ width, height, colorType, depth, interlaced, chunks, samplesAt }),
      ),
    );
    const pdf = await pdfOf(...pngs);
    pngs.forEach((png, index) => {
      // Large enough that Poppler draws each pixel as a square, without smoothing.
      const drawn = popplerPicture(pdf, index + 1, height * 10);
      const { data } = PNG.sync.read(png);
      let worst = 0;
      for (let pixel = 0; pixel < width * height; pixel++) {
        const at = ((Math.floor(pixel / width) * 10 + 5) * drawn.width + (pixel % width) * 10 + 5) * 4;
        for (const channel of [0, 1, 2]) {
          const onPaper = 255 - ((255 - data[pixel * 4 + channel]) * data[pixel * 4 + 3]) / 255;
          worst = Math.max(worst, Math.abs(drawn.data[at + channel] - onPaper));
        }
      }
      expect(worst).toBeLessThan(3);
    });
  },
);

test('no metadata travels into the PDF, and the colour profile does', async () => {
  const place = 'GPS-51.5007N';
  const profile = Buffer.alloc(200);
  profile.writeUInt32BE(200);
  profile.write('mntrRGB XYZ ', 12);
  profile.write('acsp', 36);
  profile.write('the whole profile', 90);
  const plain = await popplerJpeg(90, 60, '-jpegopt', 'progressive=y');
  const lastScan = plain.lastIndexOf('\xff\xda', undefined, 'latin1');
  const jpeg = withSegments(
    Buffer.concat([
      plain.subarray(0, lastScan),
      segment(0xfe, place),
      plain.subarray(lastScan),
      withSegments(plain, segment(0xe1, place)),
      Buffer.from(place),
    ]),
    segment(0xe0, 'JFIF\0\x01\x01\0\0\x01\0\x01\x02\x02', place),
    segment(0xe1, 'Exif\0\0', place, plain),
    segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', place),
    segment(0xe2, 'MPF\0', place),
    segment(0xe2, 'ICC_PROFILE\0\x02\x02', profile.subarray(100)),
    segment(0xe2, 'ICC_PROFILE\0\x01\x02', profile.subarray(0, 100)),
    segment(0xed, 'Photoshop 3.0\0', place),
    segment(0xee, 'Adobe\0\x64\0\0\0\0\x01', place),
  );
  const chunks = [
    ...['tEXt', 'iTXt', 'eXIf'].map((type) => pngChunk(type, `Place\0${place}`)),
    pngChunk('iCCP', Buffer.concat([Buffer.from(`${place}\0\0`), deflateSync(profile)])),
  ];
  const png = pngOf({ width: 9, height: 9, colorType: 2, depth: 8, chunks, samplesAt: () => RED });
  for (const image of [jpeg, Buffer.concat([png, Buffer.from(place)])]) {
    const pdf = await pdfOf(image);
    expect([holdsText(pdf, place), holdsText(pdf, 'the whole profile')]).toEqual([false, true]);
    expect(quadrantsOf(pdf)[0]).toEqual(RED);
  }
  const grey = pngOf({ width: 9, height: 9, colorType: 0, depth: 8, chunks, samplesAt: () => [0] });
  expect(holdsText(await pdfOf(grey), 'the whole profile')).toBe(false);
});

test('a damaged, too large or unusual image is refused with the reason', async () => {
  const jpeg = await popplerJpeg(90, 60);
  const opaque = pngOf({ width: 40, height: 40, colorType: 2, depth: 8, samplesAt: (x, y) => [x, y, x ^ y] });
  const arithmetic = Buffer.from(jpeg);
  arithmetic[jpeg.indexOf('\xff\xc0', 0, 'latin1') + 1] = 0xc9;
  const cases = [
    [jpeg.subarray(0, -40), /damaged/],
    [opaque.subarray(0, -40), /damaged/],
    [Buffer.from(opaque).fill(0xff, 41, 50), /damaged/],
    [pngClaiming(64, 65), /damaged/],
    [Buffer.from('not an image'), /damaged/],
    [pngClaiming(20000, 20000), /over 120 megapixels/],
    [pngClaiming(8000, 8000), /at most 50 megapixels/],
    [arithmetic, /this kind of JPEG/],
  ];
  for (const [image, reason] of cases) {
    const error = await pdfOf(image).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(Refusal);
    expect(error.message).toMatch(reason);
  }
});

describe('Convert to PDF', () => {
  let shelf, image;
  beforeEach(async () => {
    shelf = await TestLibrary.open();
    nodeEngine.files = shelf.files;
    image = await shelf.document('Trips/Ticket 2.03.png', new Uint8Array(quadrantPng()));
  });

  test('adds a uniquely named PDF beside the image', async () => {
    await convertToPdf(shelf.library, image, quietTask());
    const second = await convertToPdf(shelf.library, image, quietTask());
    expect(second).toMatchObject({ source: 'created', pageCount: 1 });
    expect(await shelf.paths()).toEqual([
      'Trips/',
      'Trips/Ticket 2.03 (2).pdf',
      'Trips/Ticket 2.03.pdf',
      'Trips/Ticket 2.03.png',
    ]);
    expect(quadrantsOf(Buffer.from(shelf.files.bytesOf(second.filePath)))).toEqual(UPRIGHT);
  });

  test('leaves nothing behind when it is cancelled or the disk is full', async () => {
    const work = new AbortController();
    const task = { signal: work.signal, report: () => work.abort() };
    await expect(convertToPdf(shelf.library, image, task)).rejects.toBeInstanceOf(Cancelled);
    shelf.files.fill(10);
    await expect(convertToPdf(shelf.library, image, quietTask())).rejects.toThrow(/storage/i);
    expect(shelf.documentFiles()).toEqual([image.filePath]);
  });
});

(process.env.PDF_CORPUS_DIR ? describe : describe.skip)('images of the corpus', () => {
  const read = (name) => readFileSync(join(process.env.PDF_CORPUS_DIR, name));
  const drawn = async (name) => popplerPicture(await pdfOf(read(name)), 1, 400);

  test('turned and mirrored photos look like the upright one', async () => {
    const upright = await drawn('jpeg-exif-1-upright.jpg');
    for (const name of ['jpeg-exif-5-mirrored.jpg', 'jpeg-exif-6-landscape.jpg'])
      expect(pictureDifference(await drawn(name), upright)).toBeNull();
    expect(pageSizes(await pdfOf(read('jpeg-exif-3-portrait.jpg')))).toEqual([[432, 648]]);
  });

  test('the CMYK map looks like the transparent one, and a scan does not grow', async () => {
    expect(pictureDifference(await drawn('jpeg-cmyk-map.jpg'), await drawn('png-alpha-map.png'))).toBeNull();
    const scan = read('png-large-scan.png');
    const pdf = await pdfOf(scan);
    expect(pageSizes(pdf)).toEqual([[595, 770]]);
    expect(imageList(pdf)).toMatch(/2550 +3300/);
    expect(pdf.length).toBeLessThan(scan.length + 2000);
  });
});
