import { runOf, type TextEdit } from './annotations';
import { placeOnLine, pointOnLine, type TextRun } from './textRuns';

/** How far off the baseline a run may be, as a fraction of the size. Bold type is sometimes drawn twice, a hair apart. */
const BASELINE_TOLERANCE = 0.2;

/** Judged by place and not by equality, because Resize moves both the record and the page. */
function replaces({ replaced }: TextEdit, run: TextRun): boolean {
  const { along, above } = placeOnLine(replaced, pointOnLine(run, run.length / 2));
  return (
    along >= 0 &&
    along <= replaced.length &&
    Math.abs(above) <= BASELINE_TOLERANCE * replaced.fontSize &&
    replaced.text.includes(run.text.trim())
  );
}

/** Each edit's new text takes the place of the run that it replaces, or comes last where that run is gone. */
export function editedRuns(runs: readonly TextRun[], edits: readonly TextEdit[]): readonly TextRun[] {
  if (edits.length === 0) return runs;
  const unplaced = new Set(edits);
  const kept = runs.flatMap((run) => {
    const edit = edits.find((each) => replaces(each, run));
    if (!edit) return run;
    return unplaced.delete(edit) ? runOf(edit) : [];
  });
  return [...kept, ...[...unplaced].map(runOf)];
}
