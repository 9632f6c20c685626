import { useEffect, useEffectEvent, useState } from 'react';

import { BoundedCache } from '@/domain/BoundedCache';
import { isStored, type PageSource, type PlanPage } from '@/domain/editPlan';
import { Cancelled } from '@/domain/errors';
import { type PageGeometry, viewSize, withLongSide } from '@/domain/pageGeometry';
import { measurePage, renderPage } from '@/services/engine';

/** Pictures are drawn in steps of this many pixels, so that dragging a panel wider redraws them seldom. */
const SIZE_STEP = 128;
const MAX_CACHED_CHARACTERS = 12e6;

interface SmallPicture {
  geometry: PageGeometry;
  /** A blank page has none. */
  uri?: string;
}

interface Drawn extends Required<SmallPicture> {
  longSide: number;
}

const cache = new BoundedCache<Drawn>(MAX_CACHED_CHARACTERS, ({ uri }) => uri.length);

async function draw(source: PageSource, longSide: number, signal: AbortSignal): Promise<Drawn> {
  const options = { signal, priority: 'nearby' } as const;
  const geometry = await measurePage(source, options);
  const size = withLongSide(viewSize(geometry), longSide);
  return { geometry, longSide, uri: await renderPage({ ...source, rotation: 0, size }, options) };
}

/** The whole page, at least `pixels` on its longer side once that has been drawn. Undefined until there is one. */
export function useSmallPicture(
  source: PlanPage['source'],
  pixels: number,
): SmallPicture | 'failed' | undefined {
  const key = JSON.stringify(source);
  const longSide = Math.max(1, Math.ceil(pixels / SIZE_STEP)) * SIZE_STEP;
  const [held, setHeld] = useState<{ key: string; picture?: Drawn | 'failed' }>(() => ({
    key,
    picture: cache.get(key),
  }));
  if (held.key !== key) setHeld({ key, picture: cache.get(key) });

  const sharpen = useEffectEvent((signal: AbortSignal) => {
    const { picture } = held;
    if (!isStored(source) || (typeof picture === 'object' && picture.longSide >= longSide)) return;
    draw(source, longSide, signal).then(
      (drawn) => {
        cache.set(key, drawn);
        if (!signal.aborted) setHeld({ key, picture: drawn });
      },
      (error) => {
        if (!(error instanceof Cancelled) && !signal.aborted) setHeld({ key, picture: picture ?? 'failed' });
      },
    );
  });
  useEffect(() => {
    const work = new AbortController();
    sharpen(work.signal);
    return () => work.abort();
  }, [key, longSide]);

  return isStored(source) ? held.picture : { geometry: source.blank };
}
