import { allElements, isMainScroller } from './layout';

/** A feed can grow without end, and an image may never arrive. */
const SCROLL_LIMIT_MS = 10_000;
const IMAGE_LIMIT_MS = 10_000;
/** Long enough for a page's observers to notice what has come into view. */
const PAUSE_MS = 80;

const pause = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

async function scrollThrough(scroller: Element, deadline: number): Promise<void> {
  const start = scroller.scrollTop;
  const step = Math.max(Math.min(scroller.clientHeight, innerHeight), 200);
  for (let top = 0; top < scroller.scrollHeight && Date.now() < deadline; top += step) {
    scroller.scrollTo({ top, behavior: 'instant' });
    await pause(PAUSE_MS);
  }
  scroller.scrollTo({ top: start, behavior: 'instant' });
  await pause(PAUSE_MS);
}

/** Shows the page all of itself, so that it loads what it would load only for a reader who got that far. */
export async function loadLazyContent(): Promise<void> {
  const deadline = Date.now() + SCROLL_LIMIT_MS;
  const page = document.scrollingElement ?? document.documentElement;
  for (const scroller of new Set([page, ...allElements(document).filter(isMainScroller)]))
    await scrollThrough(scroller, deadline);

  const images = allElements(document).filter((element) => element instanceof HTMLImageElement);
  for (const image of images) image.loading = 'eager';
  const arrivals = images.filter((image) => !image.complete).map((image) => image.decode());
  await Promise.race([Promise.allSettled([...arrivals, document.fonts.ready]), pause(IMAGE_LIMIT_MS)]);
}
