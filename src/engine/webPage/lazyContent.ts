import { allElements, isMainScroller } from './layout';

/** A feed can grow without end, and an image may never arrive. */
const SCROLL_LIMIT_MS = 10_000;
const IMAGE_LIMIT_MS = 10_000;
/** Pages often wait a moment after a scroll before they act on it. */
const PAUSE_MS = 60;
/** A view that is out of sight draws no frames. */
const FRAME_LIMIT_MS = 500;

const pause = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Observers learn what is in view only when a frame is drawn, which on a busy page takes a while. */
async function scrollTo(scroller: Element, top: number): Promise<void> {
  scroller.scrollTo({ top, behavior: 'instant' });
  await Promise.race([new Promise((resolve) => requestAnimationFrame(resolve)), pause(FRAME_LIMIT_MS)]);
  await pause(PAUSE_MS);
}

async function scrollThrough(scroller: Element, deadline: number): Promise<void> {
  const start = scroller.scrollTop;
  const step = Math.max(Math.min(scroller.clientHeight, innerHeight), 200);
  for (let top = 0; top < scroller.scrollHeight && Date.now() < deadline; top += step)
    await scrollTo(scroller, top);
  await scrollTo(scroller, start);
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
