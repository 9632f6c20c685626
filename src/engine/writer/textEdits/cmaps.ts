import { PDFName, type PDFObject, PDFStream } from 'pdf-lib';

import { numberAt } from '@/domain/bytes';

import { valueAt } from '../assembly/objects';
import { decoded, type Operand, operationsIn } from '../content';
import type { JobIo } from '../io';

/** Codes of `size` bytes, from `low` to `high`. */
interface CodeRange {
  size: number;
  low: number;
  high: number;
}

/** How a composite font's strings divide into codes, and the CID of each. A later range overrides an earlier one. */
interface CMap {
  isVertical: boolean;
  spaces: CodeRange[];
  cids: (CodeRange & { firstCid: number })[];
}

const [SPACE_RECORD, NOTDEF_RECORD, CID_RECORD, CID_RANGE_RECORD] = [0, 1, 2, 3];
const [COMMENT_HEAD, PARENT_HEAD] = [0xe0, 0xe1];

function extended(parent: CMap, child: CMap): CMap {
  return { ...child, spaces: [...parent.spaces, ...child.spaces], cids: [...parent.cids, ...child.cids] };
}

/** PDF.js's packed form: records of ranges, each given by its distance from the one before. */
async function unpacked(bytes: Uint8Array, io: JobIo): Promise<CMap> {
  const cmap: CMap = { isVertical: numberAt(bytes, 0, 1) % 2 === 1, spaces: [], cids: [] };
  let offset = 1;
  let parent = '';
  const fixed = (size: number): number => numberAt(bytes, (offset += size) - size, size);
  const varying = (): number => {
    for (let value = 0; ;) {
      const byte = fixed(1);
      value = value * 128 + (byte % 128);
      if (byte < 128) return value;
    }
  };
  while (offset < bytes.length) {
    const head = fixed(1);
    const count = varying();
    if (head >= COMMENT_HEAD) {
      const text = String.fromCharCode(...Array.from({ length: count }, varying));
      if (head === PARENT_HEAD) parent = text;
      continue;
    }
    const [kind, size] = [head >> 5, (head & 15) + 1];
    const hasGaps = kind <= NOTDEF_RECORD || (head & 16) === 0;
    for (let index = 0, high = 0, firstCid = 0; index < count && kind <= CID_RANGE_RECORD; index++) {
      const low = index === 0 ? fixed(size) : (high + 1 + (hasGaps ? varying() : 0)) % 256 ** size;
      high = kind === CID_RECORD ? low : low + varying();
      const value = kind === SPACE_RECORD ? 0 : varying();
      const signed = value % 2 === 0 ? value / 2 : -(value + 1) / 2;
      firstCid = kind === CID_RECORD && index > 0 ? firstCid + 1 + signed : value;
      if (kind === SPACE_RECORD) cmap.spaces.push({ size, low, high });
      else if (kind !== NOTDEF_RECORD) cmap.cids.push({ size, low, high, firstCid });
    }
    // The other kinds map to Unicode, and are in no font's encoding.
    if (kind > CID_RANGE_RECORD) break;
  }
  return parent ? extended(await named(parent, io), cmap) : cmap;
}

async function named(name: string, io: JobIo): Promise<CMap> {
  // A name of another form is of no CMap that is built in, and readers fall back on Identity.
  if (!name.startsWith('Identity') && /^([\w-]+-)?[HV]$/.test(name))
    return unpacked(await io.embedded(`${name}.bcmap`), io);
  const all = { size: 2, low: 0, high: 0xffff };
  return { isVertical: name.endsWith('-V'), spaces: [all], cids: [{ ...all, firstCid: 0 }] };
}

function rangeOf(low: Operand | undefined, high: Operand | undefined): CodeRange[] {
  if (!(low instanceof Uint8Array && high instanceof Uint8Array)) return [];
  return [{ size: low.length, low: numberAt(low, 0, low.length), high: numberAt(high, 0, high.length) }];
}

export async function cmapOf(encoding: PDFObject | undefined, io: JobIo): Promise<CMap> {
  if (!(encoding instanceof PDFStream))
    return named(encoding instanceof PDFName ? encoding.decodeText() : 'Identity-H', io);
  const cmap: CMap = { isVertical: false, spaces: [], cids: [] };
  let parent = valueAt(encoding.dict, 'UseCMap');
  for (const { operator, operands } of operationsIn(decoded(encoding) ?? new Uint8Array())) {
    if (operator === 'usecmap' && operands[0] instanceof PDFName) parent = operands[0];
    if (operator === 'def' && operands[0] === PDFName.of('WMode')) cmap.isVertical = operands[1] === 1;
    const stride = operator === 'endcidrange' ? 3 : 2;
    for (let index = 0; index < operands.length; index += stride) {
      const [low, second, third] = operands.slice(index, index + stride);
      if (operator === 'endcodespacerange') cmap.spaces.push(...rangeOf(low, second));
      if (operator !== 'endcidchar' && operator !== 'endcidrange') continue;
      for (const range of rangeOf(low, stride === 3 ? second : low))
        cmap.cids.push({ ...range, firstCid: Number(third ?? second) });
    }
  }
  return parent instanceof PDFName ? extended(await named(parent.decodeText(), io), cmap) : cmap;
}

/** The code that starts at `offset`. */
export function codeAt(
  { spaces, cids }: CMap,
  string: Uint8Array,
  offset: number,
): { size: number; cid: number } {
  const holds = ({ size, low, high }: CodeRange): boolean => {
    const code = numberAt(string, offset, size);
    return code >= low && code <= high;
  };
  const size = Math.min(...spaces.filter(holds).map((space) => space.size));
  if (!Number.isFinite(size) || size === 0) return { size: 1, cid: 0 };
  const range = cids.findLast((each) => each.size === size && holds(each));
  return { size, cid: range ? range.firstCid + numberAt(string, offset, size) - range.low : 0 };
}
