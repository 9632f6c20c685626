import type { EditPlan } from '@/domain/editPlan';
import type { ResizeOptions, ResizeOutcome } from '@/domain/resizing';

export interface ResizeRequest extends ResizeOptions {
  plan: Pick<EditPlan, 'main' | 'pages'>;
  outputPath: string;
  /** For each page picture, where to write it if compression makes it smaller. */
  picturePaths: Record<string, string>;
}

export interface SizeEstimate {
  bytes: number;
  /** How much larger it would be without compression. */
  savedBytes: number;
}

export type ResizeJobs = {
  /** Writes the plan's pages resized, with their own content in place of any picture. */
  resize(input: ResizeRequest): ResizeOutcome;
  /** The size of the file that resizing and then saving the plan would give. */
  estimateResize(input: ResizeOptions & { plan: Omit<EditPlan, 'bookmarks'> }): SizeEstimate;
};
