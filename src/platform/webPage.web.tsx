import type { WebPageViewProps } from './pageListener';

/** A browser lets no site read another, so nothing below is reached. */
export const SHOWS_WEBPAGES: boolean = false;

export function captureScript(_token: string): string {
  throw new Error('A browser cannot capture a webpage');
}

export function WebPageView(_props: WebPageViewProps): null {
  return null;
}
