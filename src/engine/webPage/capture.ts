// Runs in a webpage when it is saved, and posts a copy of it that needs no script and no base address.
import { messageOf } from '@/domain/errors';
import type { CaptureReply } from '@/domain/webSnapshot';

import { loadLazyContent } from './lazyContent';
import { copyDocument } from './markup';
import { Resources } from './resources';

/** The app wraps this script in a function with this parameter. */
declare const token: string;
declare const ReactNativeWebView: { postMessage(message: string): void };

async function capture(): Promise<CaptureReply> {
  // WebKit shows a PDF or a film itself, in a document that holds nothing to copy.
  if (!document.body || !/html|^text\/|^image\//.test(document.contentType))
    return { error: 'it is a file, not a webpage' };
  await loadLazyContent();
  return {
    title: document.title,
    html: await copyDocument(document, new Resources()),
    hasDoctype: document.compatMode === 'CSS1Compat',
  };
}

void capture()
  .catch((error: unknown): CaptureReply => ({ error: messageOf(error) }))
  .then((reply) => ReactNativeWebView.postMessage(token + JSON.stringify(reply)));
