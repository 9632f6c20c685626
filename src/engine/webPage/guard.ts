// Runs in a webpage before its own scripts do.
import { OPEN_REQUEST } from '@/domain/pageMessages';

/** Allows all that a page normally may, except plain http. */
const ENCRYPTED_ONLY =
  "upgrade-insecure-requests; default-src https: wss: data: blob: 'unsafe-inline' 'unsafe-eval'";

/** WebKit has no setting against mixed content. A policy stays in force once its element has been in a head. */
function forbidPlainContent(): void {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = ENCRYPTED_ONLY;
  const head = document.createElement('head');
  document.documentElement.prepend(head);
  head.append(policy);
  head.remove();
}

/** These would open the system's file picker, its camera or its downloads. */
function refuseFileControls(event: Event): void {
  const isFileControl = (target: EventTarget): boolean =>
    target instanceof Element && target.matches('input[type="file" i], a[download]');
  if (event.composedPath().some(isFileControl)) event.preventDefault();
}

/**
 * Android follows a link when the app takes over 250 ms to refuse it. Here it is stopped first, and the app is
 * then asked. A form is left alone: the policy sends an https page's forms over https.
 */
function holdBackPlainLinks(event: NavigateEvent): void {
  const { protocol, origin, href } = new URL(event.destination.url);
  if (typeof event.downloadRequest === 'string') return event.preventDefault();
  if (protocol !== 'http:' || origin === location.origin || event.formData) return;
  event.preventDefault();
  window.ReactNativeWebView?.postMessage(OPEN_REQUEST + href);
}

if (window === top && 'navigation' in window) navigation.addEventListener('navigate', holdBackPlainLinks);
addEventListener('click', refuseFileControls, true);
if (location.protocol === 'https:') forbidPlainContent();
