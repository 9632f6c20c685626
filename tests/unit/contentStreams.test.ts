import { readFileSync } from 'node:fs';

import { PDFName, typedArrayFor } from 'pdf-lib';

import { operation, operationsIn } from '@/engine/writer/content';
import { cmapOf, codeAt } from '@/engine/writer/textEdits/cmaps';

const rewritten = (content) =>
  [...operationsIn(typedArrayFor(content))].map(({ operator, operands }) =>
    operation(operator, ...operands).trim(),
  );

test.each([
  ['strings', '(a(b)\\)\\101\\7\\n\\\r\nc)Tj <4 1 4>Tj', ['<612862292941070A63> Tj', '<4140> Tj']],
  ['numbers', '-.5 +4. --2 10 0.0000001 100Tz', ['-0.5 4 -2 10 0 100 Tz']],
  ['comments', 'q % Q (\nQ', ['q', 'Q']],
  ['nesting', '/P<</A[(Q)1]/B<</C true>>>>BDC', ['/P <</A [<51> 1] /B <</C true>>>> BDC']],
  ['an inline image that holds EI', 'BI/W 9 ID Q( EI \x80\x81 q\nEI Q', ['/W 9 BI', 'Q']],
  [
    'raw image data that reads like its end',
    'BI/W 4/H 2/BPC 8 ID  EI Q Q \nEI q',
    ['/W 4 /H 2 /BPC 8 BI', 'q'],
  ],
  ['ASCII image data that reads like its end', 'BI/F[/A85] ID 9EI\nQ (9~>EI q', ['/F [/A85] BI', 'q']],
  ['an unfinished string', 'q (Q Q', ['q']],
  ['an unfinished image', 'q BI /W 1 ID Q Q', ['q']],
])('a content stream is read past %s', (_, content, expected) => {
  expect(rewritten(content)).toEqual(expected);
});

test.each([
  // Letter A, hiragana A and the first kanji of JIS X 0208, with their CIDs in Adobe-Japan1.
  ['90ms-RKSJ-H', [0x41], 264],
  ['90ms-RKSJ-H', [0x82, 0xa0], 843],
  ['90ms-RKSJ-V', [0x88, 0x9f], 1125],
  ['UniJIS-UTF16-H', [0x4e, 0x9c], 1125],
  ['UniJIS-UTF8-H', [0xe3, 0x81, 0x82], 843],
  ['Identity-V', [0x12, 0x34], 0x1234],
])('the CMap %s reads %j as CID %d', async (name, code, cid) => {
  const embedded = async (file) => readFileSync(`node_modules/pdfjs-dist/cmaps/${file}`);
  const cmap = await cmapOf(PDFName.of(name), { embedded });
  expect(cmap.isVertical).toBe(name.endsWith('V'));
  expect(codeAt(cmap, new Uint8Array([...code, 0x41]), 0)).toEqual({ size: code.length, cid });
});
