import { PNG } from 'pngjs';

export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];
export const YELLOW = [255, 255, 0];

/** Top left, top right, bottom left, bottom right. */
const QUADRANTS = [RED, GREEN, BLUE, YELLOW];

export function quadrantPng(width = 64, height = 64, alpha = 255) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      png.data.set(
        [...QUADRANTS[Number(x >= width / 2) + 2 * Number(y >= height / 2)], alpha],
        (y * width + x) * 4,
      );
  return PNG.sync.write(png);
}

/** A small PNG whose header claims another size. */
export function pngClaiming(width, height) {
  const bytes = quadrantPng();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

const u16 = (value) => Buffer.from([value >> 8, value & 255]);
const u32 = (value) => Buffer.concat([u16(value >>> 16), u16(value & 0xffff)]);
const join = (parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

export function segment(marker, ...parts) {
  const body = join(parts);
  return Buffer.concat([Buffer.from([0xff, marker]), u16(body.length + 2), body]);
}

/** The structure of a JPEG, with an EXIF preview inside and no picture that could be decoded. */
export function jpegOutline(width, height, scanBytes = 100) {
  const frame = (frameWidth, frameHeight) =>
    segment(0xc0, '\x08', u16(frameHeight), u16(frameWidth), '\x01\x01\x11\0');
  const preview = join(['\xff\xd8', frame(160, 120), '\xff\xd9']);
  const scan = [segment(0xda, '\x01\x01\0\0\x3f\0'), Buffer.alloc(scanBytes, 7)];
  return join(['\xff\xd8', segment(0xe1, 'Exif\0\0', preview), frame(width, height), ...scan, '\xff\xd9']);
}

export function withExifOrientation(jpeg, orientation) {
  const tiff = ['MM\0*', u32(8), u16(1), u16(0x112), u16(3), u32(1), u16(orientation), u16(0), u32(0)];
  return join([jpeg.subarray(0, 2), segment(0xe1, 'Exif\0\0', ...tiff), jpeg.subarray(2)]);
}

function box(type, ...parts) {
  const body = join(parts);
  return join([u32(body.length + 8), type, body]);
}

/** The boxes of a tiled HEIC, with no picture that could be decoded. */
export function heicOutline(width, height) {
  const extents = [box('ispe', u32(0), u32(512), u32(512)), box('ispe', u32(0), u32(width), u32(height))];
  const meta = box('meta', u32(0), box('iprp', box('ipco', ...extents)));
  return join([box('ftyp', 'mif1', u32(0), 'mif1heic'), meta, box('mdat', Buffer.alloc(200, 7))]);
}

export function sourceOf(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}
