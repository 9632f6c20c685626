import { type ReactElement, useState } from 'react';

import { NameDialog } from '@/components/overlay/NameDialog';
import { showOverlay } from '@/components/overlay/overlays';
import { showToast } from '@/components/overlay/Toast';
import type { Folder } from '@/domain/items';
import { tidyName } from '@/domain/names';
import { getLibrary } from '@/services/library';

import { revealFolder } from '../store/place';
import { ColorChoice } from './ColorDialog';

/** Resolves with the new folder, or undefined when cancelled. */
export async function askForNewFolder(parentId: string): Promise<Folder | undefined> {
  const parent = getLibrary().tree.node(parentId).folder;
  return showOverlay<Folder>((close) => <NewFolderDialog parent={parent} close={close} />);
}

function NewFolderDialog({ parent, close }: { parent: Folder; close(created?: Folder): void }): ReactElement {
  const [color, setColor] = useState(parent.color);

  const preview = async (typed: string): Promise<string | undefined> => {
    const name = await getLibrary().previewFolderName(parent.id, typed);
    return name === tidyName(typed) ? undefined : `That name is taken. It will be saved as "${name}".`;
  };
  const create = async (typed: string): Promise<void> => {
    const created = await getLibrary().createFolder(parent.id, typed, color);
    close(created);
    revealFolder(created.id);
    showToast({ message: `Created "${created.name}"` });
  };

  return (
    <NameDialog
      title={`New folder in "${parent.name}"`}
      confirmLabel="Create"
      preview={preview}
      submit={create}
      onCancel={() => close()}
    >
      <ColorChoice value={color} onChange={setColor} />
    </NameDialog>
  );
}
