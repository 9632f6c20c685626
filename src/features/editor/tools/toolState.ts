import { create } from 'zustand';

import type { NamedColor } from '@/components/ColorChoice';
import type { Annotation, Markup, Shape } from '@/domain/annotations';
import { type Settings, useSettings } from '@/services/settings';

export type Tool = 'select' | 'editText' | Markup['type'] | 'note' | 'shape' | 'pen' | 'eraser';

const YELLOW = '#FACC15';
/** For highlights and notes, which dark text must show through. */
export const MARKER_COLORS: readonly NamedColor[] = [
  { value: YELLOW, label: 'Yellow' },
  { value: '#4ADE80', label: 'Green' },
  { value: '#38BDF8', label: 'Blue' },
  { value: '#F472B6', label: 'Pink' },
  { value: '#FB923C', label: 'Orange' },
];

type Pen = Pick<Settings, 'penColor' | 'penWidth'>;

/** What a stroke shows before the finger lifts. Only then does it become a step for Undo. */
interface Preview {
  /** A new annotation. */
  draft: Annotation | null;
  /** The selected annotation, as it is being moved or resized. */
  dragged: Annotation | null;
  erasedIds: ReadonlySet<string>;
}

/** The pen is that of the settings until it is changed here. */
interface ToolState extends Preview, Partial<Pen> {
  /** Without one, a finger scrolls. */
  tool: Tool | null;
  shape: Shape['shape'];
  markerColor: string;
  selectedId: string | null;
}

export const NO_PREVIEW: Preview = { draft: null, dragged: null, erasedIds: new Set() };

export const useTools = create<ToolState>(() => ({
  ...NO_PREVIEW,
  tool: null,
  shape: 'rectangle',
  markerColor: YELLOW,
  selectedId: null,
}));

export function resetTools(): void {
  useTools.setState(useTools.getInitialState(), true);
}

export function takeTool(tool: Tool | null, selectedId: string | null = null): void {
  useTools.setState({ ...NO_PREVIEW, tool, selectedId });
}

export function penOf(chosen: Partial<Pen>, settings: Pen): Pen {
  return { penColor: chosen.penColor ?? settings.penColor, penWidth: chosen.penWidth ?? settings.penWidth };
}

export function currentPen(): Pen {
  return penOf(useTools.getState(), useSettings.getState());
}
