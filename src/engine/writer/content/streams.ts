import {
  decodePDFRawStream,
  mergeIntoTypedArray,
  PDFArray,
  PDFContentStream,
  PDFDict,
  PDFName,
  type PDFObject,
  type PDFPageLeaf,
  PDFRawStream,
  PDFStream,
} from 'pdf-lib';

import { dictAt, dictsAt, numberAt } from '../assembly/objects';

/** Nothing for a stream that is damaged, or packed in a way that pdf-lib cannot undo. */
export function decoded(stream: PDFStream): Uint8Array | undefined {
  if (stream instanceof PDFContentStream) return stream.getUnencodedContents();
  // pdf-lib ignores a predictor, and would give wrong bytes.
  const parameters = [dictAt(stream.dict, 'DecodeParms'), ...dictsAt(stream.dict, 'DecodeParms')];
  if (parameters.some((each) => (numberAt(each, 'Predictor') ?? 1) > 1)) return undefined;
  const contents = stream.getContents();
  if (contents.length === 0) return contents;
  try {
    return decodePDFRawStream(PDFRawStream.of(stream.dict, contents)).decode();
  } catch {
    return undefined;
  }
}

/** The page's Contents as a list, which is not the page's own. */
export function contentEntriesOf(page: PDFPageLeaf): PDFObject[] {
  const entry = page.get(PDFName.Contents);
  const contents = page.context.lookup(entry);
  const entries = contents instanceof PDFArray ? contents.asArray() : entry ? [entry] : [];
  return entries.filter((each) => page.context.lookup(each) instanceof PDFStream);
}

/** All of the page's content streams as one. Nothing when one of them cannot be decoded. */
export function contentOf(page: PDFPageLeaf): Uint8Array | undefined {
  const parts = contentEntriesOf(page).map((entry) => decoded(page.context.lookup(entry, PDFStream)));
  if (!parts.every((part) => part !== undefined)) return undefined;
  return mergeIntoTypedArray(...parts.flatMap((part) => [part, '\n']));
}

export function setContent(page: PDFPageLeaf, content: Uint8Array): void {
  page.set(PDFName.Contents, page.context.register(page.context.flateStream(content)));
}

/** The page's own resources, or those that it inherits. Other pages may share them. */
export function resourcesOf(page: PDFPageLeaf): PDFDict {
  const resources = page.context.lookup(page.getInheritableAttribute(PDFName.Resources));
  return resources instanceof PDFDict ? resources : page.context.obj({});
}
