import { PDFName, type PDFPageLeaf } from 'pdf-lib';

import { operationsIn } from './operations';
import { contentEntriesOf, contentOf, setContent } from './streams';
import { type Splice, spliced } from './writing';

const CLOSERS = new Map(Object.entries({ q: 'Q', BT: 'ET', BMC: 'EMC', BDC: 'EMC' }));

/** Takes out what would reach into content around the page's own. Gives the operators that close what is left open. */
function contain(page: PDFPageLeaf): string[] {
  const content = contentOf(page) ?? new Uint8Array();
  const awaited: string[] = [];
  const surplus: Splice[] = [];
  let last = { operator: '', end: 0 };
  for (const operation of operationsIn(content)) {
    const { operator, start, end } = operation;
    last = operation;
    const closer = CLOSERS.get(operator);
    if (closer && !(closer === 'ET' && awaited.includes(closer))) awaited.push(closer);
    if (operator !== 'Q' && operator !== 'ET' && operator !== 'EMC') continue;
    const index = awaited.lastIndexOf(operator);
    if (index >= 0) awaited.splice(index, 1);
    else if (operator === 'Q') surplus.push({ start, end, text: '' });
  }
  // An unfinished string, array or image would swallow what follows it.
  if (content.subarray(last.end).some((byte) => byte > 32))
    surplus.push({ start: last.end, end: content.length, text: '' });
  if (surplus.length > 0) setContent(page, spliced(content, surplus));
  const hasOpenPath = /^([mlcvyh]|re|W\*?)$/.test(last.operator);
  return [...(hasOpenPath ? ['n'] : []), ...awaited.reverse()];
}

/**
 * Puts operations before and after the page's content, which cannot disturb them however unbalanced it is.
 * Streams and lists that other pages may share are left as they are.
 */
export function wrapContent(page: PDFPageLeaf, before: string, after: string): void {
  const { context } = page;
  const closers = contain(page);
  const opening = context.register(context.stream(`${before}\nq\n`));
  const closing = context.register(context.flateStream(['', ...closers, 'Q', after].join('\n')));
  page.set(PDFName.Contents, context.obj([opening, ...contentEntriesOf(page), closing]));
}
