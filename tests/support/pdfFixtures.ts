import { closeSync, openSync, writeSync } from 'node:fs';

import { PDFDocument, PDFName, PDFNumber, degrees, rgb, StandardFonts } from 'pdf-lib';

export const A4 = [595, 842];

/**
 * A PDF whose pages each carry their number, lines of small text and a red square.
 * `pages` is a count, or a list of `{ size, rotation, cropBox, userUnit, image }`, where `image` is a PNG.
 */
export async function makePdf(pages) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const specs = typeof pages === 'number' ? Array(pages).fill({}) : pages;
  for (const [index, { size = A4, rotation = 0, cropBox, userUnit, image }] of specs.entries()) {
    const page = pdf.addPage(size);
    page.setRotation(degrees(rotation));
    if (cropBox) page.setCropBox(...cropBox);
    if (userUnit) page.node.set(PDFName.of('UserUnit'), PDFNumber.of(userUnit));
    const top = size[1];
    page.drawText(`Sheet ${index + 1}`, { x: 72, y: top - 90, size: 36, font });
    page.drawRectangle({ x: size[0] - 150, y: top - 110, width: 60, height: 60, color: rgb(1, 0, 0) });
    for (let line = 0; line < 12; line++)
      page.drawText(`Line ${line}: the quick brown fox jumps over the lazy dog, again and again and again.`, {
        x: 72,
        y: top - 140 - line * 14,
        size: 11,
        font,
      });
    if (image) page.drawImage(await pdf.embedPng(image), { x: 72, y: 72, width: 80, height: 80 });
  }
  return Buffer.from(await pdf.save({ objectsPerTick: Infinity }));
}

/** What the file picker takes. */
export const pdfFile = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

/** Writes a scan: one raw grey image a page, each beside its page object, under one flat page list. */
export function writeScan(path, pageCount, imageSide) {
  const file = openSync(path, 'w');
  const offsets = [];
  let length = 0;
  const write = (...parts) => parts.forEach((part) => (length += writeSync(file, part)));
  const object = (dictionary, stream = undefined) => {
    write(`${offsets.push(length)} 0 obj\n<< ${dictionary}`);
    if (stream) write(` /Length ${stream.length} >>\nstream\n`, stream, '\nendstream\nendobj\n');
    else write(' >>\nendobj\n');
  };
  const pageObjects = Array.from({ length: pageCount }, (_, index) => 3 + index * 3);
  const image = Buffer.alloc(imageSide ** 2, 220).fill(40, 0, (imageSide * imageSide) >> 2);

  write('%PDF-1.4\n');
  object('/Type /Catalog /Pages 2 0 R');
  object(`/Type /Pages /Count ${pageCount} /Kids [${pageObjects.map((id) => `${id} 0 R`).join(' ')}]`);
  pageObjects.forEach((id, index) => {
    const font = '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>';
    const resources = `/Resources << ${font} /XObject << /Scan ${id + 2} 0 R >> >>`;
    object(`/Type /Page /Parent 2 0 R /MediaBox [0 0 ${A4.join(' ')}] /Contents ${id + 1} 0 R ${resources}`);
    object('', `q 451 0 0 500 72 200 cm /Scan Do Q BT /F 60 Tf 72 740 Td (Sheet ${index + 1}) Tj ET`);
    object(
      `/Subtype /Image /Width ${imageSide} /Height ${imageSide} /ColorSpace /DeviceGray /BitsPerComponent 8`,
      image,
    );
  });
  const entries = offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`).join('');
  const size = offsets.length + 1;
  write(
    `xref\n0 ${size}\n0000000000 65535 f \n${entries}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${length}\n%%EOF\n`,
  );
  closeSync(file);
}
