import type { TextEdit } from '@/domain/annotations';
import type { PageSource } from '@/domain/editPlan';
import type { TextRun } from '@/domain/textRuns';

export interface TextEditRequest {
  page: PageSource;
  /** One of the runs that `extractText` gives for the page. */
  replaced: TextRun;
  text: string;
}

/** What the annotation needs beyond the request. */
export type TextEditCheck = Pick<TextEdit, 'font' | 'length' | 'color'>;

export type TextEditCalls = {
  checkTextEdit(input: TextEditRequest): TextEditCheck;
};

export type TextEditJobs = {
  tryTextEdit(input: TextEditRequest): TextEditCheck;
};
