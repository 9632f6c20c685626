import type { PDFDocument, PDFRef } from 'pdf-lib';

/** Adds a JPEG or a PNG as an image XObject, with its pixels as they are stored. */
export async function embedImage(pdf: PDFDocument, bytes: Uint8Array): Promise<PDFRef> {
  const image = await (bytes[0] === 0xff ? pdf.embedJpg(bytes) : pdf.embedPng(bytes));
  await image.embed();
  return image.ref;
}
