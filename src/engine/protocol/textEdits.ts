import type { TextEdit } from '@/domain/annotations';
import type { PageSource } from '@/domain/editPlan';
import type { TextRun } from '@/domain/textRuns';

export type TextLook = Pick<TextEdit, 'font' | 'color'>;

export interface TextEditRequest {
  page: PageSource;
  /** One of the runs that `extractText` gives for the page. */
  replaced: TextRun;
  text: string;
  /** The edit that is being typed again. Its look is kept where the page has since become a picture. */
  earlier?: TextLook;
}

/** What the annotation needs beyond the request. */
export type TextEditCheck = Pick<TextEdit, 'font' | 'length' | 'color'>;

export type TextEditCalls = {
  /** Refuses an edit that could not be saved faithfully, with the reason. */
  checkTextEdit(input: TextEditRequest): TextEditCheck;
};

/** A job that the engine runs for itself, so its result can hold bytes. */
export type TextEditJobs = {
  /** `trial` is a PDF of the page without the run, and then of that page's own annotations alone. */
  tryTextEdit(input: TextEditRequest): { check: TextEditCheck; trial: Uint8Array };
};
