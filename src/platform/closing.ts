/** Has the platform ask before the app is closed, until the returned function is called. Tablets cannot. */
export function askBeforeClosing(): () => void {
  return () => undefined;
}
