import { NameDialog } from '@/components/overlay/NameDialog';
import { showOverlay } from '@/components/overlay/overlays';
import type { ItemRef } from '@/domain/items';
import { splitExtension } from '@/domain/nameKeys';
import { getLibrary } from '@/services/library';

import { offerUndo } from '../store/changes';

export function askForNewName(item: ItemRef): void {
  const library = getLibrary();
  const { stem, extension } = splitExtension(item.name, item.kind);

  const preview = async (typed: string): Promise<string | undefined> => {
    const [rename] = await library.previewRename(item, typed);
    return extension ? `It will be saved as "${rename?.to.name ?? item.name}".` : undefined;
  };

  void showOverlay((close) => (
    <NameDialog
      title={`Rename "${item.name}"`}
      confirmLabel="Rename"
      // With a stem such as "a.pdf", leaving the extension off would change the name.
      initialName={stem.toLowerCase().endsWith(extension.toLowerCase()) ? item.name : stem}
      preview={preview}
      submit={async (typed) => {
        const done = await library.rename(item, typed);
        close();
        if (done[0]) offerUndo(`Renamed "${done[0].from.name}" to "${done[0].to.name}"`, done);
      }}
      onCancel={() => close()}
    />
  ));
}
