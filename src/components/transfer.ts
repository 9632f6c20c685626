import { countOf, describeItems } from '@/domain/format';
import type { ItemRef } from '@/domain/items';
import { stopIfCancelled } from '@/domain/task';
import { pickFiles } from '@/platform/picker';
import { prepareExport } from '@/services/exportItems';
import { importFiles, type ImportResult } from '@/services/importFiles';
import { getLibrary } from '@/services/library';

import { withProgress } from './overlay/progress';
import { showError, showToast } from './overlay/Toast';

function summaryOf({ imported, skipped }: ImportResult, pickedCount: number): string {
  return [
    imported.length + skipped.length < pickedCount && 'Import cancelled',
    imported.length > 0 &&
      `Imported ${imported.length === 1 ? describeItems(imported) : countOf(imported.length, 'file')}`,
    skipped.length > 0 && `Skipped ${countOf(skipped.length, 'file')}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** Asks for files, imports them into the folder, and says how it went. */
export async function importInto(folderId: string): Promise<void> {
  try {
    const picked = await pickFiles();
    if (picked.length === 0) return;
    const result = await withProgress('Importing', (task) =>
      importFiles(getLibrary(), folderId, picked, task),
    );
    const message = summaryOf(result, picked.length);
    const details = result.skipped.map(({ name, reason }) => `${name}: ${reason}`);
    showToast(details.length > 0 ? { message, details, isError: true } : { message });
  } catch (error) {
    showError(error);
  }
}

/** Hands one document, or a ZIP of anything more, to the share sheet or the browser's downloads. */
export async function exportItems(items: readonly ItemRef[]): Promise<void> {
  try {
    const { handOver, missing } = await withProgress('Exporting', async (task) => {
      const prepared = await prepareExport(getLibrary(), items, task);
      stopIfCancelled(task.signal);
      return prepared;
    });
    if (missing.length > 0) {
      const message = `The ZIP lacks ${countOf(missing.length, 'document')} whose file is missing`;
      showToast({ message, details: missing, isError: true });
    }
    await handOver();
  } catch (error) {
    showError(error);
  }
}
