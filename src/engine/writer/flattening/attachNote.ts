import { PDFArray, PDFHexString, PDFName, type PDFPage, PDFString } from 'pdf-lib';

import type { Note } from '@/domain/annotations';

import { channelsOf } from './Painter';

const PRINTED = 4;

/**
 * Lets other viewers show the note's text. Its bubble is in the page's content, because viewers disagree
 * on where a Text annotation lies on a turned page. The empty appearance keeps them from adding an icon.
 */
export function attachNote({ node, ref }: PDFPage, { rect, text, color, createdAt }: Note): void {
  const { context } = node;
  const { x, y, width, height } = rect;
  const appearance = context.stream('q Q', { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, width, height] });
  const note = context.obj({
    Type: 'Annot',
    Subtype: 'Text',
    Name: 'Comment',
    P: ref,
    F: PRINTED,
    Rect: [x, y, x + width, y + height],
    C: channelsOf(color),
    M: PDFString.fromDate(new Date(createdAt)),
    Contents: PDFHexString.fromText(text),
    AP: { N: context.register(appearance) },
  });
  // A new list, because other pages may share the old one.
  const others = node.lookup(PDFName.Annots);
  const kept = others instanceof PDFArray ? others.asArray() : [];
  node.set(PDFName.Annots, context.obj([...kept, context.register(note)]));
}
