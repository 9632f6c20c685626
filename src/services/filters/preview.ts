import { isStored, type PlanPage } from '@/domain/editPlan';
import { type Filter, pictureSizeOf } from '@/domain/filters';
import { type PageGeometry, rotated } from '@/domain/pageGeometry';
import { loadSkia } from '@/platform/skia';

import { measurePage, renderPageAsJpeg } from '../engine';
import { paintPreview } from './painting';

/** Sharp on a tablet, and quick enough to follow the slider. */
const PREVIEW_MEGAPIXELS = 2;

export interface FilterPreview {
  /** As the page is shown, with its extra rotation. */
  geometry: PageGeometry;
  /** An address for an image view, or null for a blank page. */
  paint(filter: Filter): string | null;
}

/** Draws the unfiltered page once, so that any filter can then be tried on it. */
export async function preparePreview(
  { source, rotation }: PlanPage,
  signal: AbortSignal,
): Promise<FilterPreview> {
  if (!isStored(source)) return { geometry: rotated(source.blank, rotation), paint: () => null };
  const unfiltered = { path: source.path, pageIndex: source.pageIndex };
  const geometry = rotated(await measurePage(unfiltered, { signal }), rotation);
  const request = { ...unfiltered, rotation, size: pictureSizeOf(geometry, PREVIEW_MEGAPIXELS) };
  const [skia, content, annotations] = await Promise.all([
    loadSkia(),
    renderPageAsJpeg({ ...request, layer: 'content' }, { signal }),
    renderPageAsJpeg({ ...request, layer: 'annotations' }, { signal }),
  ]);
  return { geometry, paint: (filter) => paintPreview(skia, content, annotations, filter) };
}
