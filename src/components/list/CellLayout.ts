import type { Point, Rect } from '../measure';

/** A run of equal cells. A list is a section with one column. */
export interface Section {
  count: number;
  columns: number;
  cellHeight: number;
}

export interface Spacing {
  padding: number;
  gap: number;
  /** Extra room after the last row, so that it can be scrolled clear of a toast. */
  tail?: number;
}

/** A place between two cells. */
export interface Gap {
  /** Of the cell that follows it. */
  index: number;
  /** Along its middle, so it has no width in a grid and no height in a list. */
  line: Rect;
}

interface PlacedSection extends Section {
  firstIndex: number;
  top: number;
  bottom: number;
  /** From one cell's edge to the next one's. */
  stepX: number;
  stepY: number;
}

/** As many columns as fit, none narrower than `minCellWidth`. */
export function columnsFor(width: number, minCellWidth: number, { padding, gap }: Spacing): number {
  return Math.max(1, Math.floor((width - 2 * padding + gap) / (minCellWidth + gap)));
}

/** Where every cell is, by arithmetic alone: nothing is measured, so no answer depends on the number of cells. */
export class CellLayout {
  readonly count: number;
  readonly height: number;
  private readonly sections: PlacedSection[] = [];

  constructor(
    sections: readonly Section[],
    width: number,
    private readonly spacing: Spacing,
  ) {
    const { padding, gap, tail = 0 } = spacing;
    let [firstIndex, top] = [0, padding];
    for (const section of sections) {
      const stepY = section.cellHeight + gap;
      const bottom = top + Math.ceil(section.count / section.columns) * stepY;
      this.sections.push({
        ...section,
        firstIndex,
        top,
        bottom,
        stepY,
        stepX: (width - 2 * padding + gap) / section.columns,
      });
      [firstIndex, top] = [firstIndex + section.count, bottom];
    }
    this.count = firstIndex;
    this.height = top - gap + padding + tail;
  }

  frameOf(index: number): Rect {
    const section = this.sectionOf(index);
    const position = index - section.firstIndex;
    return {
      x: this.spacing.padding + (position % section.columns) * section.stepX,
      y: section.top + Math.floor(position / section.columns) * section.stepY,
      width: section.stepX - this.spacing.gap,
      height: section.cellHeight,
    };
  }

  /** A gap belongs to the cells on either side of it, so a drag never falls between two. */
  indexAt({ x, y }: Point): number | undefined {
    const { padding, gap } = this.spacing;
    const shiftedY = y + gap / 2;
    const section = this.sections.find(({ top, bottom }) => shiftedY >= top && shiftedY < bottom);
    if (!section) return undefined;
    const column = Math.max(
      0,
      Math.min(section.columns - 1, Math.floor((x - padding + gap / 2) / section.stepX)),
    );
    const position = Math.floor((shiftedY - section.top) / section.stepY) * section.columns + column;
    return position < section.count ? section.firstIndex + position : undefined;
  }

  /** The gap nearest to a point, also from outside the cells. Undefined when there are none. */
  gapAt({ x, y }: Point): Gap | undefined {
    const last = this.count - 1;
    if (last < 0) return undefined;
    const hit = this.indexAt({ x, y: Math.max(y, this.spacing.padding) });
    const index = hit ?? last;
    const cell = this.frameOf(index);
    const half = this.spacing.gap / 2;
    const isList = this.sectionOf(index).columns === 1;
    const isPastMiddle = isList ? y > cell.y + cell.height / 2 : x > cell.x + cell.width / 2;
    const isAfter = hit === undefined || isPastMiddle;
    const line = isList
      ? { ...cell, y: isAfter ? cell.y + cell.height + half : cell.y - half, height: 0 }
      : { ...cell, x: isAfter ? cell.x + cell.width + half : cell.x - half, width: 0 };
    return { index: isAfter ? index + 1 : index, line };
  }

  /** The cells between two heights, as a start and an exclusive end. */
  rangeBetween(top: number, bottom: number): [number, number] {
    return [this.cellsAbove(top, Math.floor), this.cellsAbove(bottom, Math.ceil)];
  }

  /** The height at which this layout shows what `other` shows at `y`. They have the same cells. */
  matching(other: CellLayout, y: number): number {
    const [index] = other.rangeBetween(y, y);
    if (y <= 0 || index >= Math.min(this.count, other.count)) return y;
    return y + this.frameOf(index).y - other.frameOf(index).y;
  }

  private sectionOf(index: number): PlacedSection {
    const section = this.sections.find(({ firstIndex, count }) => index < firstIndex + count);
    if (!section) throw new RangeError(`There is no cell ${index}`);
    return section;
  }

  private cellsAbove(y: number, wholeRows: (rows: number) => number): number {
    const section = this.sections.find(({ bottom }) => y < bottom);
    if (!section) return this.count;
    const rows = Math.max(0, wholeRows((y - section.top) / section.stepY));
    return section.firstIndex + Math.min(section.count, rows * section.columns);
  }
}
