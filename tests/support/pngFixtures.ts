import { crc32, deflateSync } from 'node:zlib';

export function pngChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(data, 'latin1')]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length - 4);
  chunk.writeUInt32BE(crc32(body), chunk.length - 4);
  return chunk;
}

/** The pass that each pixel of an 8 by 8 block belongs to. */
const ADAM7 = [
  '16462646',
  '77777777',
  '56565656',
  '77777777',
  '36463646',
  '77777777',
  '56565656',
  '77777777',
];

function filtered(row, previous, filter, step) {
  const differences = row.map((value, at) => {
    const [left, above, corner] = [row[at - step] ?? 0, previous[at] ?? 0, previous[at - step] ?? 0];
    const distance = (each) => Math.abs(left + above - corner - each);
    const nearest = [left, above, corner].sort((one, other) => distance(one) - distance(other))[0];
    return value - [0, left, above, (left + above) >> 1, nearest][filter];
  });
  return [filter, ...differences];
}

/** A PNG of any kind, whose rows use every filter in turn. `samplesAt(x, y)` gives a pixel's samples. */
export function pngOf({ width, height, colorType, depth, interlaced = false, chunks = [], samplesAt }) {
  const range = (length) => [...Array(length).keys()];
  const step = Math.ceil((samplesAt(0, 0).length * depth) / 8);
  const data = [...(interlaced ? '1234567' : '1')].flatMap((pass) => {
    const rows = range(height)
      .map((y) =>
        range(width)
          .filter((x) => !interlaced || ADAM7[y % 8][x % 8] === pass)
          .flatMap((x) => samplesAt(x, y).map((sample) => sample.toString(2).padStart(depth, '0')))
          .join(''),
      )
      .filter(Boolean)
      .map((bits) => bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
    return rows.flatMap((row, index) => filtered(row, rows[index - 1] ?? [], index % 5, step));
  });
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, depth, colorType, 0, 0, Number(interlaced)]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const compressed = deflateSync(Buffer.from(data));
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', header),
    ...chunks,
    pngChunk('IDAT', compressed.subarray(0, 9)),
    pngChunk('IDAT', compressed.subarray(9)),
    pngChunk('IEND', ''),
  ]);
}
