// Runs in a webpage before its own scripts do.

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

/** The window hears no click of a link that a script has left outside the document. */
function refuseDownloads(event: NavigateEvent): void {
  if (typeof event.downloadRequest === 'string') event.preventDefault();
}

if (window === top && 'navigation' in window) navigation.addEventListener('navigate', refuseDownloads);
addEventListener('click', refuseFileControls, true);
if (location.protocol === 'https:') forbidPlainContent();
