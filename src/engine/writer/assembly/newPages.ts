import {
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  type PDFDocument,
  PDFName,
  PDFPageLeaf,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';

import type { PageGeometry, Rect } from '@/domain/pageGeometry';

import { addFields, fieldLinesOf } from './forms';
import { copyOf, drop, itemsAt, put, valueAt } from './objects';
import { pageAt } from './pageTree';

export function blankPage({ context }: PDFDocument, { box, rotation, userUnit }: PageGeometry): PDFRef {
  const entries = context.obj({
    Type: 'Page',
    MediaBox: [box.x, box.y, box.x + box.width, box.y + box.height],
    Resources: {},
    Rotate: rotation,
    UserUnit: userUnit === 1 ? undefined : userUnit,
  });
  return context.register(PDFPageLeaf.fromMapWithContext(entries.asMap(), context));
}

/** The copy shares the streams, fonts and images, and has its own annotations and form fields. */
export function duplicatePage(pdf: PDFDocument, original: PDFRef): PDFRef {
  const { context } = pdf;
  const page = pageAt(pdf, original);
  const lines = fieldLinesOf(page);
  const own = new Set([original, ...(itemsAt(page, 'Annots') as PDFRef[]), ...lines.flat()]);
  const twins = new Map([...own].map((ref) => [ref, context.nextRef()]));
  const twinRefs = new Set<unknown>(twins.values());
  for (const [ref, twinRef] of twins) {
    const twin = copyOf(context.lookup(ref, PDFDict), context, (each) => twins.get(each) ?? each) as PDFDict;
    // Tags and article threads know only the original.
    drop(twin, 'StructParent', 'StructParents', 'B');
    const kids = itemsAt(twin, 'Kids').filter((kid) => twinRefs.has(kid));
    if (valueAt(twin, 'Kids')) put(twin, 'Kids', kids);
    context.assign(twinRef, twin);
  }
  addFields(pdf, [...new Set(lines.map((line) => twins.get(line.at(-1)!)!))]);
  return twins.get(original)!;
}

/** Makes the image all that the page draws. */
export function showPicture(page: PDFDict, image: PDFRef, { x, y, width, height }: Rect): void {
  const { context } = page;
  const name = PDFName.of('Picture');
  const operators = [
    pushGraphicsState(),
    concatTransformationMatrix(width, 0, 0, height, x, y),
    drawObject(name),
    popGraphicsState(),
  ];
  put(page, 'Resources', context.obj({ XObject: { Picture: image } }));
  put(page, 'Contents', [context.register(context.stream(operators.join('\n')))]);
}
