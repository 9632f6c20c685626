import { PDFDocument } from 'pdf-lib';

import { quadrantPng, segment } from './imageFixtures';
import { runOn } from './pdfReaders';

/** The quadrants as a JPEG that Poppler encodes, with further options of pdftoppm. */
export async function popplerJpeg(width, height, ...options) {
  const pdf = await PDFDocument.create();
  pdf
    .addPage([width, height])
    .drawImage(await pdf.embedPng(quadrantPng().toString('base64')), { width, height });
  return runOn(await pdf.save(), 'pdftoppm', (path) => ['-jpeg', '-r', '72', ...options, path]).output;
}

/** A 16 by 16 JPEG with no colour marker, whose four blocks each hold one list of samples. */
export function blockJpeg(blocks) {
  const ids = blocks[0].map((_, index) => index + 1);
  const bits = blocks
    .flatMap((samples, block) =>
      samples.map((sample, channel) => {
        const step = sample - (blocks[block - 1]?.[channel] ?? 128);
        const size = step === 0 ? 0 : Math.abs(step).toString(2).length;
        const amount = (step < 0 ? step + 2 ** size - 1 : step).toString(2).padStart(size, '0');
        return `${size.toString(2).padStart(4, '0')}${size ? amount : ''}0`;
      }),
    )
    .join('');
  const scan = bits
    .match(/.{1,8}/g)
    .map((byte) => parseInt(byte.padEnd(8, '1'), 2))
    .flatMap((byte) => (byte === 255 ? [255, 0] : [byte]));
  const zeros = (count) => Array(count).fill(0);
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    segment(0xdb, [0, ...Array(64).fill(8)]),
    segment(0xc0, [8, 0, 16, 0, 16, ids.length, ...ids.flatMap((id) => [id, 0x11, 0])]),
    segment(0xc4, [0, 0, 0, 0, 12, ...zeros(12), ...Array(12).keys()]),
    segment(0xc4, [0x10, 1, ...zeros(16)]),
    segment(0xda, [ids.length, ...ids.flatMap((id) => [id, 0]), 0, 63, 0]),
    Buffer.from([...scan, 0xff, 0xd9]),
  ]);
}

export const withSegments = (jpeg, ...segments) =>
  Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
