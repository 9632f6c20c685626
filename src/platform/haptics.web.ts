export function tick(): void {
  // Not every browser vibrates, and Chromium logs an error if asked before the first tap.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(10);
}
