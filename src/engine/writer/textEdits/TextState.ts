import type { Matrix } from '@/domain/pageGeometry';

import type { Operation } from '../content';
import type { FontMetrics } from './fontMetrics';

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** `first`, and then `second`. */
export function product([a, b, c, d, e, f]: Matrix, [g, h, i, j, k, l]: Matrix): Matrix {
  return [a * g + b * i, a * h + b * j, c * g + d * i, c * h + d * j, e * g + f * i + k, e * h + f * j + l];
}

export function matrixOf(numbers: readonly number[]): Matrix {
  return numbers.length < 6 ? IDENTITY : (numbers.slice(-6) as unknown as Matrix);
}

/** The part of the graphics state that places and colours text. */
export class TextState {
  toPage = IDENTITY;
  textMatrix = IDENTITY;
  font?: FontMetrics;
  fontSize = 0;
  characterSpacing = 0;
  wordSpacing = 0;
  stretch = 1;
  rise = 0;
  renderMode = 0;
  /** Gray, RGB or CMYK. Empty when it is not known. */
  fill: number[] = [];
  /** The fill's colour space is one of those three. */
  isFillPlain = true;
  private lineMatrix = IDENTITY;
  private leading = 0;

  copy(): TextState {
    return Object.assign(new TextState(), this);
  }

  /** Moves along the line by a distance in text space, before it is stretched. */
  advance(distance: number): void {
    const [x, y] = this.font?.isVertical ? [0, distance] : [distance * this.stretch, 0];
    this.textMatrix = product([1, 0, 0, 1, x, y], this.textMatrix);
  }

  /** Follows any operation that needs no resource. For one that shows text, this is what it does first. */
  follow({ operator, operands }: Operation): void {
    const numbers = operands.filter((operand) => typeof operand === 'number');
    const [last = 0, beforeLast = 0] = [numbers.at(-1), numbers.at(-2)];
    switch (operator) {
      case 'cm':
        this.toPage = product(matrixOf(numbers), this.toPage);
        break;
      case 'BT':
      case 'Tm':
        this.textMatrix = this.lineMatrix = operator === 'Tm' ? matrixOf(numbers) : IDENTITY;
        break;
      case 'TD':
      case 'Td':
        if (operator === 'TD') this.leading = -last;
        this.startLine(beforeLast, last);
        break;
      case '"':
      case "'":
      case 'T*':
        if (operator === '"') [this.wordSpacing, this.characterSpacing] = [beforeLast, last];
        this.startLine(0, -this.leading);
        break;
      case 'Tf':
        this.fontSize = last;
        break;
      case 'Tc':
        this.characterSpacing = last;
        break;
      case 'Tw':
        this.wordSpacing = last;
        break;
      case 'Tz':
        this.stretch = last / 100;
        break;
      case 'TL':
        this.leading = last;
        break;
      case 'Ts':
        this.rise = last;
        break;
      case 'Tr':
        this.renderMode = last;
        break;
      case 'g':
      case 'rg':
      case 'k':
        [this.fill, this.isFillPlain] = [numbers, true];
        break;
      case 'sc':
      case 'scn':
        this.fill = this.isFillPlain ? numbers : [];
    }
  }

  private startLine(x: number, y: number): void {
    this.textMatrix = this.lineMatrix = product([1, 0, 0, 1, x, y], this.lineMatrix);
  }
}
