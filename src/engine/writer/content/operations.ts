import { PDFName } from 'pdf-lib';

/** A string is its bytes. A dictionary keeps its keys and values in turn. */
export type Operand = number | boolean | null | Uint8Array | PDFName | Operand[] | { pairs: Operand[] };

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
/** Image data can hold "EI" by chance. The real one is followed by this many bytes of plain text. */
const TEXT_AFTER_IMAGE = 10;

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

  /** From after "ID" to after "EI". False when the image never ends. */
  skipImageData(): boolean {
    const { bytes } = this;
    const isText = (byte: number): boolean => byte < 127 && (byte >= 32 || KINDS[byte] === SPACE);
    for (this.offset++; this.offset < bytes.length; this.offset++) {
      if (this.peek() !== 'E' || this.peek(1) !== 'I' || this.kindAt(this.offset + 2) !== SPACE) continue;
      const following = bytes.subarray(this.offset + 2, this.offset + 2 + TEXT_AFTER_IMAGE);
      const stringStart = following.indexOf('('.charCodeAt(0));
      if (!following.subarray(0, stringStart < 0 ? undefined : stringStart).every(isText)) continue;
      // Data in ASCII is all plain text, but what follows the real end also starts like an operation.
      if (!/^\s*($|[-+.\d/[(<%]|[A-Za-z*]{1,3}($|[\s/[(<]))/.test(String.fromCharCode(...following)))
        continue;
      this.offset += 2;
      return true;
    }
    return false;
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
      if (word === 'ID' && !scanner.skipImageData()) return;
      yield { operator: word === 'ID' ? 'BI' : word, operands, start, end: scanner.offset };
      [operands, start] = [[], undefined];
    }
  }
}

/** The value for a key, in a list of keys and values in turn. */
export function valueIn(pairs: readonly Operand[], key: string): Operand | undefined {
  const index = pairs.findIndex((entry, place) => place % 2 === 0 && entry === PDFName.of(key));
  return index < 0 ? undefined : pairs[index + 1];
}
