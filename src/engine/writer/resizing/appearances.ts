import {
  concatTransformationMatrix,
  drawObject,
  PDFDict,
  type PDFObject,
  type PDFRef,
  PDFStream,
} from 'pdf-lib';

import { boundsOf, mapPoint, type Rect } from '@/domain/pageGeometry';

import { cornersOfRect } from './movement';
import { soundNumbersAt, putAll, rectAt } from './values';

/** What a reader stretches over the annotation's rectangle: the form's box, through the form's matrix. */
function extentOf(form: PDFStream): Rect | undefined {
  const box = rectAt(form.dict, 'BBox');
  if (!box) return undefined;
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = soundNumbersAt(form.dict, 'Matrix') ?? [];
  const corners = [box.x, box.x + box.width].flatMap((x) =>
    [box.y, box.y + box.height].map((y) => ({ x, y })),
  );
  return boundsOf(corners.map((corner) => mapPoint([a, b, c, d, e, f], corner)));
}

/** A form that draws `form` over `whole`, and shows only `part` of that. */
function croppedForm(form: PDFStream, reference: PDFObject, whole: Rect, part: Rect): PDFRef | undefined {
  const extent = extentOf(form);
  if (!extent?.width || !extent.height) return undefined;
  const { context } = form.dict;
  const [across, up] = [whole.width / extent.width, whole.height / extent.height];
  const placement = [across, 0, 0, up, whole.x - extent.x * across, whole.y - extent.y * up] as const;
  // An appearance may leave this out, but a form that another one draws may not.
  putAll(form.dict, { Subtype: 'Form' });
  return context.register(
    context.formXObject([concatTransformationMatrix(...placement), drawObject('Whole')], {
      BBox: cornersOfRect(part),
      Resources: { XObject: { Whole: reference } },
    }),
  );
}

/** A copy of an appearance dictionary, with all its states, for an annotation cut from `whole` to `part`. */
export function croppedAppearances(
  appearances: PDFDict,
  whole: Rect,
  part: Rect,
  holdsStates = true,
): PDFDict {
  const copy = appearances.clone();
  for (const [key, reference] of appearances.entries()) {
    const value = appearances.lookup(key);
    if (value instanceof PDFStream) copy.set(key, croppedForm(value, reference, whole, part) ?? reference);
    if (value instanceof PDFDict && holdsStates) copy.set(key, croppedAppearances(value, whole, part, false));
  }
  return copy;
}
