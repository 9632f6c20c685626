import type { PageSpot } from '@/components/pages';
import { Refusal } from '@/domain/errors';
import { boxAround } from '@/domain/frames';
import type { Signature } from '@/services/signatures';

import { newRecord, putAnnotation } from './stroke';
import { takeTool } from './toolState';

/** A signature starts as large as fits in this, in points. */
const ROOM = { width: 160, height: 80 };
/** Every record has a colour, though a picture brings its own. */
const UNUSED_COLOR = '#000000';

/** Puts the signature at the spot, selected, so that it can be dragged and resized at once. */
export function placeSignature({ imagePath, width, height }: Signature, spot: PageSpot | null): void {
  if (!spot) throw new Refusal('Wait until the page shows, then place the signature');
  const scale = Math.min(ROOM.width / width, ROOM.height / height);
  const box = boxAround(spot.point, { width: width * scale, height: height * scale }, spot.geometry);
  const record = newRecord(spot.page, UNUSED_COLOR);
  putAnnotation({ ...record, ...box, type: 'signature', imagePath });
  takeTool('select', record.id);
}
