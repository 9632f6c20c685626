import { withProgress } from '@/components/overlay/progress';
import { filesOf, type PlanPage } from '@/domain/editPlan';
import { gapBeside } from '@/domain/reorder';
import type { Task } from '@/domain/task';
import { IMAGE_TYPES } from '@/platform/pickedFile';
import { pickFiles } from '@/platform/picker';
import type { EditSession } from '@/services/editing';
import { closePdf } from '@/services/engine';
import {
  insertablePagesOf,
  insertAt,
  insertBlankPage,
  insertLibraryImage,
  insertPickedImages,
} from '@/services/insertPages';

import { askForDocument } from './dialogs/DocumentPicker';
import { askWhatToInsert } from './dialogs/InsertDialog';
import { askForPages } from './dialogs/PagePicker';

/** The new pages, or undefined when the person backed out. */
type Inserted = Promise<readonly PlanPage[] | undefined>;

function inserting(work: (task: Task) => Inserted): Inserted {
  return withProgress('Inserting', work);
}

async function insertFromPdf(session: EditSession, gap: number, folderId: string): Inserted {
  const source = await askForDocument('pdf', folderId, async (item) => ({
    item,
    pages: await insertablePagesOf(session, item),
  }));
  if (!source) return undefined;
  const { item, pages } = source;
  const chosen = await askForPages(item.name, pages);
  if (chosen) return inserting((task) => insertAt(session, gap, chosen, task));
  if (!filesOf(session.plan).includes(item.filePath)) closePdf(item.filePath);
  return undefined;
}

/** Asks what to insert and on which side of the selection, and inserts it. */
export async function askAndInsert(session: EditSession, selectedIds: ReadonlySet<string>): Inserted {
  const { item, plan } = session.state.getState();
  const answer = await askWhatToInsert(plan.pages, selectedIds);
  if (!answer) return undefined;
  const gap = gapBeside(plan.pages, selectedIds, answer.side);
  switch (answer.content) {
    case 'blank': {
      const neighbour = plan.pages[answer.side === 'before' ? gap : gap - 1];
      return neighbour && inserting((task) => insertBlankPage(session, gap, neighbour, task));
    }
    case 'libraryImage': {
      const image = await askForDocument('image', item.parentId, async (chosen) => chosen);
      return image && inserting((task) => insertLibraryImage(session, gap, image, task));
    }
    case 'deviceImage': {
      const picked = await pickFiles(IMAGE_TYPES);
      return picked.length > 0
        ? inserting((task) => insertPickedImages(session, gap, picked, task))
        : undefined;
    }
    case 'pdf':
      return insertFromPdf(session, gap, item.parentId);
  }
}
