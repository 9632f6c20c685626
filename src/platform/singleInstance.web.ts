const LOCK = 'tablet-pdf-editor';
/** A reloaded page may start before the old one has let go. */
const GRACE_MS = 400;

let held: Promise<void> | undefined;

export function becomeOnlyInstance(onWaiting: () => void): Promise<void> {
  held ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onWaiting, GRACE_MS);
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(timer);
        // Asks the browser not to evict the library when the disk runs low.
        void navigator.storage.persist();
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
  return held;
}
