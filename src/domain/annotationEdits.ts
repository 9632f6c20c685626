import type { Annotation } from './annotations';
import type { EditPlan } from './editPlan';

/** Adds the annotation, or puts it in the place of the one with its id. Its page may have gone meanwhile. */
export function withAnnotation(plan: EditPlan, annotation: Annotation): EditPlan {
  const { pages, annotations } = plan;
  if (!pages.some(({ id }) => id === annotation.pageId)) return plan;
  if (annotations.some(({ id }) => id === annotation.id))
    return {
      ...plan,
      annotations: annotations.map((each) => (each.id === annotation.id ? annotation : each)),
    };
  // New text goes beneath everything else, so that its white box hides no other annotation.
  const isText = annotation.type === 'textEdit';
  return { ...plan, annotations: isText ? [annotation, ...annotations] : [...annotations, annotation] };
}

export function withoutAnnotations(plan: EditPlan, ids: ReadonlySet<string>): EditPlan {
  const annotations = plan.annotations.filter(({ id }) => !ids.has(id));
  return annotations.length === plan.annotations.length ? plan : { ...plan, annotations };
}
