import { CHUNK_BYTES } from '@/domain/bytes';
import { detectFileType, importedName } from '@/domain/fileType';
import { checkImage } from '@/domain/imageHeader';

import { heicOutline, jpegOutline, pngClaiming, quadrantPng, sourceOf } from '../support/imageFixtures';

describe('the type of a file', () => {
  test.each([
    ['a PDF', '%PDF-1.7', 'pdf'],
    ['a PDF after a byte order mark', '\ufeff\r\n%PDF-1.4', 'pdf'],
    ['a PDF after a long preamble', `${'X-Header: 100%\r\n'.repeat(200)}%PDF-1.4`, 'pdf'],
    ['a JPEG', jpegOutline(8, 8), 'jpeg'],
    ['a PNG', quadrantPng(), 'png'],
    ['a HEIC', heicOutline(8, 8), 'heic'],
    ['a video', '\0\0\0\x10ftypmp42\0\0\0\0 heic', null],
    ['a ZIP of PDFs', 'PK\x03\x04 a.pdf%PDF-1.7', null],
    ['text', 'Dear Sir', null],
  ])('%s', (_name, content, type) => expect(detectFileType(Buffer.from(content))).toBe(type));
});

test.each([
  ['SCAN.PDF', 'pdf', 'SCAN.PDF'],
  ['scan', 'pdf', 'scan.pdf'],
  ['scan.', 'pdf', 'scan.pdf'],
  ['scan.pdf ', 'pdf', 'scan.pdf'],
  ['Bill 2024.03', 'pdf', 'Bill 2024.03.pdf'],
  ['Dr.Smith', 'pdf', 'Dr.Smith.pdf'],
  ['photo.JPEG', 'jpeg', 'photo.JPEG'],
  ['photo.png', 'jpeg', 'photo.jpg'],
  ['IMG_1.HEIC', 'jpeg', 'IMG_1.jpg'],
  ['map.pdf', 'png', 'map.png'],
  ['.pdf', 'pdf', 'Untitled.pdf'],
  [`${'税'.repeat(200)}.pdf`, 'pdf', `${'税'.repeat(146)}.pdf`],
])('%j holding a %s is imported as %j', (fileName, type, name) =>
  expect(importedName(fileName, type)).toBe(name),
);

describe.each([
  ['jpeg', jpegOutline],
  ['png', pngClaiming],
  ['heic', heicOutline],
])('a %s header', (type, make) => {
  test('gives the size of the picture, not of a preview or tile', async () => {
    expect(await checkImage(sourceOf(make(12000, 10000)), type)).toEqual({ width: 12000, height: 10000 });
  });

  test('over 120 megapixels is refused', async () => {
    await expect(checkImage(sourceOf(make(12000, 10001)), type)).rejects.toThrow('over 120 megapixels');
  });

  test('is refused wherever the file is cut', async () => {
    const whole = make(800, 600);
    // A PNG's last four bytes are the checksum of an empty chunk.
    for (let length = 0; length < whole.length - (type === 'png' ? 4 : 0); length++)
      await expect(checkImage(sourceOf(whole.subarray(0, length)), type)).rejects.toThrow(
        'damaged or incomplete',
      );
  });

  test.each([-1, 0, 1])('may be followed by a video (%i bytes from a chunk boundary)', async (extra) => {
    const bytes = Buffer.concat([make(800, 600), Buffer.alloc(CHUNK_BYTES + extra, 1)]);
    expect(await checkImage(sourceOf(bytes), type)).toEqual({ width: 800, height: 600 });
  });
});
