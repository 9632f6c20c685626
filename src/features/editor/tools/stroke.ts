import { v4 as uuid } from 'uuid';

import type { PageSpot } from '@/components/pages';
import { withAnnotation, withoutAnnotations } from '@/domain/annotationEdits';
import type { Annotation } from '@/domain/annotations';
import type { PlanPage } from '@/domain/editPlan';
import type { Point } from '@/domain/pageGeometry';
import { getEditSession } from '@/services/editing';

/** How far beside a thing a finger may land and still touch it, in screen points. */
export const FINGER_REACH = 10;

/** Where a finger has landed. */
export interface Landing extends PageSpot {
  /** The length of one screen point in page space. */
  pixel: number;
}

/** What a tool does with one touch. A touch that a second finger interrupts never ends. */
export interface Stroke {
  /** Called only once the finger has gone too far for a tap, unless the stroke is `exact`. */
  move?(point: Point): void;
  end(isTap: boolean): void;
  exact?: boolean;
}

export function newRecord(
  page: PlanPage,
  color: string,
): Pick<Annotation, 'id' | 'pageId' | 'color' | 'createdAt'> {
  return { id: uuid(), pageId: page.id, color, createdAt: Date.now() };
}

export function annotationsOn(page: PlanPage): Annotation[] {
  return getEditSession().plan.annotations.filter(({ pageId }) => pageId === page.id);
}

export function putAnnotation(annotation: Annotation): void {
  getEditSession().apply((plan) => withAnnotation(plan, annotation));
}

export function removeAnnotations(ids: Iterable<string>): void {
  getEditSession().apply((plan) => withoutAnnotations(plan, new Set(ids)));
}

/** For work that waited for the engine: by then the page may have been changed or deleted. */
export function isUnchanged(page: PlanPage): boolean {
  return getEditSession().plan.pages.includes(page);
}
