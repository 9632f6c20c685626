import type { EditPlan } from '@/domain/editPlan';
import type { Matrix } from '@/domain/pageGeometry';

export type ResizeJobs = {
  /** Gives, for each page, the matrix from its old page space to its new one. */
  resize(input: { plan: Pick<EditPlan, 'main' | 'pages'>; outputPath: string }): Matrix[];
};
