import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import type { IconName } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import type { PlanPage } from '@/domain/editPlan';
import { gapBeside, type Side } from '@/domain/reorder';

interface Insertion {
  content: 'blank' | 'libraryImage' | 'deviceImage' | 'pdf';
  side: Side;
}

const CONTENTS: readonly { content: Insertion['content']; label: string; icon: IconName }[] = [
  { content: 'blank', label: 'Blank page', icon: 'file-outline' },
  { content: 'libraryImage', label: 'Image from the library', icon: 'image-outline' },
  { content: 'deviceImage', label: 'Image from this device', icon: 'tray-arrow-down' },
  { content: 'pdf', label: 'Pages from another PDF', icon: 'file-document-outline' },
];

export function askWhatToInsert(
  pages: readonly PlanPage[],
  selectedIds: ReadonlySet<string>,
): Promise<Insertion | undefined> {
  return showOverlay<Insertion>((close) => (
    <InsertDialog pages={pages} selectedIds={selectedIds} close={close} />
  ));
}

interface InsertDialogProps {
  pages: readonly PlanPage[];
  selectedIds: ReadonlySet<string>;
  close(insertion?: Insertion): void;
}

function InsertDialog({ pages, selectedIds, close }: InsertDialogProps): ReactElement {
  const [side, setSide] = useState<Side>('after');
  return (
    <Dialog title="Insert" buttons={[{ label: 'Cancel', onPress: () => close() }]}>
      {selectedIds.size > 0 ? (
        <Choice<Side>
          label="Position"
          options={[
            { value: 'before', label: `Before page ${gapBeside(pages, selectedIds, 'before') + 1}` },
            { value: 'after', label: `After page ${gapBeside(pages, selectedIds, 'after')}` },
          ]}
          value={side}
          onChange={setSide}
        />
      ) : (
        <Label color="secondaryText">
          New pages go at the end. To put them elsewhere, select a page first.
        </Label>
      )}
      <View style={styles.contents}>
        {CONTENTS.map(({ content, label, icon }) => (
          <Button
            key={content}
            label={label}
            icon={icon}
            variant="secondary"
            style={styles.content}
            onPress={() => close({ content, side })}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  contents: { gap: 8 },
  content: { minHeight: 52, justifyContent: 'flex-start', gap: 12 },
});
