import { PDFName } from 'pdf-lib';

import { endOfInlineImage } from './inlineImages';
import type { Operand } from './operands';

export interface Operation {
  /** An inline image is one "BI" operation, whose operands are its keys and values in turn. */
  operator: string;
  operands: Operand[];
  /** Where it lies in the bytes, with its operands. */
  start: number;
  end: number;
}

const [REGULAR, SPACE, DELIMITER] = [0, 1, 2];
const KINDS = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') KINDS[character.charCodeAt(0)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[character.charCodeAt(0)] = DELIMITER;

const ESCAPES: Record<string, number> = { n: 10, r: 13, t: 9, b: 8, f: 12 };
const KEYWORDS = new Map<string, Operand>(Object.entries({ true: true, false: false, null: null }));
/** Viewers also accept a doubled sign, and a stray minus among the digits. */
const NUMBER = /^[+-]*(\d+\.?\d*|\.\d*)(-\d+)?/;

class Scanner {
  offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  /** Empty past the end. */
  peek(ahead = 0): string {
    const byte = this.bytes[this.offset + ahead];
    return byte === undefined ? '' : String.fromCharCode(byte);
  }

  take(): string {
    const character = this.peek();
    this.offset++;
    return character;
  }

  skipBlanks(): void {
    for (let isComment = false; this.offset < this.bytes.length; this.offset++) {
      const character = this.peek();
      if (character === '%') isComment = true;
      else if (character === '\n' || character === '\r') isComment = false;
      else if (!isComment && this.kindAt(this.offset) !== SPACE) return;
    }
  }

  word(): string {
    let word = '';
    while (this.kindAt(this.offset) === REGULAR) word += this.take();
    return word;
  }

  /** From after the opening bracket. */
  literalString(): Uint8Array {
    const string: number[] = [];
    for (let depth = 1, character = this.take(); character; character = this.take()) {
      if (character === '(') depth++;
      if (character === ')' && --depth === 0) break;
      const byte = character === '\\' ? this.escaped() : character.charCodeAt(0);
      if (byte !== undefined) string.push(byte);
    }
    return new Uint8Array(string);
  }

  /** From after the opening bracket. */
  hexString(): Uint8Array {
    let digits = '';
    for (let character = this.take(); character && character !== '>'; character = this.take())
      digits += character;
    const pairs = digits.replace(/[^\da-f]/gi, '').match(/..?/g) ?? [];
    return new Uint8Array(pairs.map((pair) => parseInt(pair.padEnd(2, '0'), 16)));
  }

  private kindAt(offset: number): number | undefined {
    return KINDS[this.bytes[offset] ?? 0];
  }

  /** Nothing for a line that is continued. */
  private escaped(): number | undefined {
    const isOctal = (character: string): boolean => character >= '0' && character <= '7';
    let escape = this.take();
    if (escape === '\r' && this.peek() === '\n') this.offset++;
    if (escape === '\r' || escape === '\n') return undefined;
    if (!isOctal(escape)) return ESCAPES[escape] ?? escape.charCodeAt(0);
    while (escape.length < 3 && isOctal(this.peek())) escape += this.take();
    return parseInt(escape, 8);
  }
}

/** Reads a content stream, or a CMap, as leniently as viewers do. An unfinished last operation is left out. */
export function* operationsIn(bytes: Uint8Array): Generator<Operation> {
  const scanner = new Scanner(bytes);
  let operands: Operand[] = [];
  /** The lists that hold the open arrays and dictionaries, the outermost first. */
  const outer: Operand[][] = [];
  let start: number | undefined;

  const open = (inner: Operand[], operand: Operand): void => {
    operands.push(operand);
    outer.push(operands);
    operands = inner;
  };

  for (scanner.skipBlanks(); scanner.peek(); scanner.skipBlanks()) {
    start ??= scanner.offset;
    const word = scanner.word();
    if (!word) {
      const delimiter = scanner.take();
      const isDoubled = (delimiter === '<' || delimiter === '>') && scanner.peek() === delimiter;
      if (isDoubled) scanner.offset++;
      const inner: Operand[] = [];
      if (delimiter === '/') operands.push(PDFName.of(scanner.word()));
      else if (delimiter === '(') operands.push(scanner.literalString());
      else if (delimiter === '[') open(inner, inner);
      else if (delimiter === '<' && isDoubled) open(inner, { pairs: inner });
      else if (delimiter === '<') operands.push(scanner.hexString());
      else if (delimiter === ']' || isDoubled) operands = outer.pop() ?? operands;
      continue;
    }
    const number = NUMBER.exec(word);
    if (number) {
      // Some writers leave no gap between a number and its operator.
      scanner.offset -= word.length - number[0].length;
      operands.push((Number(number[1]) || 0) * (word.startsWith('-') ? -1 : 1));
    } else if (KEYWORDS.has(word)) operands.push(KEYWORDS.get(word) ?? null);
    else if (word !== 'BI' && outer.length === 0) {
      if (word === 'ID') scanner.offset = endOfInlineImage(bytes, scanner.offset + 1, operands);
      if (scanner.offset < 0) return;
      yield { operator: word === 'ID' ? 'BI' : word, operands, start, end: scanner.offset };
      [operands, start] = [[], undefined];
    }
  }
}
