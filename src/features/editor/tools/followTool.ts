import type { ToolEvent } from '@/components/pages';
import { distanceBetween, distanceToRect } from '@/domain/distances';
import type { EditPlan } from '@/domain/editPlan';
import { getEditSession } from '@/services/editing';

import { eraserStroke, penStroke, shapeStroke } from './drawing';
import { markupStroke } from './markup';
import { noteStroke } from './notes';
import { selectStroke } from './selecting';
import { FINGER_REACH, type Landing, type Stroke } from './stroke';
import { textStroke } from './textEditing';
import { NO_PREVIEW, type Tool, useTools } from './toolState';

/** A finger that strays no further than this has tapped, in screen points. */
const TAP_SLOP = 6;

const STROKES: Record<Tool, (landing: Landing) => Stroke> = {
  select: selectStroke,
  editText: textStroke,
  highlight: (landing) => markupStroke('highlight', landing),
  underline: (landing) => markupStroke('underline', landing),
  strikeout: (landing) => markupStroke('strikeout', landing),
  note: noteStroke,
  shape: shapeStroke,
  pen: penStroke,
  eraser: eraserStroke,
};

interface Touch {
  stroke: Stroke;
  landing: Landing;
  tool: Tool;
  pages: EditPlan['pages'];
  isTap: boolean;
}

let touch: Touch | null = null;

function land({ page, geometry, point, zoom }: ToolEvent): Touch | null {
  const { tool } = useTools.getState();
  const landing = { page, geometry, point, pixel: 1 / (zoom * geometry.userUnit) };
  const isBesidePage = distanceToRect(point, geometry.box) > FINGER_REACH * landing.pixel;
  // What would add something there is ignored. The other tools may come in from the side.
  if (!tool || (isBesidePage && ['pen', 'shape', 'note'].includes(tool))) return null;
  return { stroke: STROKES[tool](landing), landing, tool, pages: getEditSession().plan.pages, isTap: true };
}

function dropTouch(): void {
  touch = null;
  useTools.setState(NO_PREVIEW);
}

/** Hands one finger's touch on the pages to the tool in use. */
export function followTool(event: ToolEvent): void {
  if (event.phase === 'start') {
    dropTouch();
    touch = land(event);
    return;
  }
  if (!touch) return;
  const { stroke, landing, tool, pages } = touch;
  // The other hand may have taken another tool, or undone a change to the pages.
  const isOvertaken = tool !== useTools.getState().tool || pages !== getEditSession().plan.pages;
  if (event.phase === 'cancel' || isOvertaken) return dropTouch();
  if (event.phase === 'end') {
    stroke.end(touch.isTap);
    return dropTouch();
  }
  touch.isTap &&= distanceBetween(event.point, landing.point) <= TAP_SLOP * landing.pixel;
  if (stroke.exact || !touch.isTap) stroke.move?.(event.point);
}
