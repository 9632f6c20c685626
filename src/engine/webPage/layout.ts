// What a layout made for a window needs in order to run over sheets of paper.

const UNROLLED = 'height:auto!important;max-height:none!important;overflow:visible!important;';

/** Those inside open shadow roots too. */
export function allElements(root: Document | ShadowRoot): Element[] {
  return [...root.querySelectorAll('*')].flatMap((element) =>
    element.shadowRoot ? [element, ...allElements(element.shadowRoot)] : element,
  );
}

/** A pane that scrolls in place of the window, as in a page built like an app. */
export function isMainScroller(element: Element): boolean {
  return (
    element.clientHeight > innerHeight / 2 &&
    element.clientWidth > innerWidth / 2 &&
    element.scrollHeight > element.clientHeight + 1 &&
    /auto|scroll/.test(getComputedStyle(element).overflowY)
  );
}

function parentOf(element: Element): Element | null {
  return element.parentElement ?? (element.parentNode as ShadowRoot | null)?.host ?? null;
}

/** Declarations to add to elements' own, so that nothing is cut off after a sheet or repeated on every one. */
export function paperStyles(page: Document): Map<Element, string> {
  const styles = new Map<Element, string>();
  const elements = allElements(page);
  for (const element of elements) {
    const { position } = getComputedStyle(element);
    if (position === 'fixed') styles.set(element, 'position:absolute!important;');
    if (position === 'sticky') styles.set(element, 'position:relative!important;inset:auto!important;');
  }
  for (const scroller of elements.filter(isMainScroller)) {
    for (let element: Element | null = scroller; element; element = parentOf(element)) {
      const isPinned = /fixed|absolute/.test(getComputedStyle(element).position);
      styles.set(element, UNROLLED + (isPinned ? 'position:absolute!important;bottom:auto!important;' : ''));
    }
  }
  // A page that shows a notice often locks its own scrolling meanwhile.
  for (const root of [page.documentElement, page.body])
    styles.set(root, `${styles.get(root) ?? ''}overflow:visible!important;`);
  return styles;
}
