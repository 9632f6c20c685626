import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { describeFolderPath } from '@/components/items/wording';
import { Label } from '@/components/Label';
import { askToDiscard } from '@/components/overlay/Dialog';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import { TextField } from '@/components/TextField';
import { useLeavePrompt } from '@/components/useLeavePrompt';
import { useTree } from '@/components/useTree';
import { messageOf } from '@/domain/errors';
import { countOf, formatSize } from '@/domain/format';
import type { LibraryDocument } from '@/domain/items';
import { splitExtension } from '@/domain/nameKeys';
import { acceptName, shorten } from '@/domain/names';
import { getLibrary } from '@/services/library';
import { mergeDocuments, totalsOf } from '@/services/mergeDocuments';

import { SourceList } from './SourceList';

/** Leaves room for the ending within a name's limit. */
const LONGEST_STEM = 120;

/** It sorts beside the first source. */
function suggestedName([first]: readonly LibraryDocument[]): string {
  return `${shorten(splitExtension(first?.name ?? '', 'pdf').stem, LONGEST_STEM)} merged`;
}

function problemWith(name: string): string | undefined {
  try {
    acceptName(name, 'pdf', '.pdf');
    return undefined;
  } catch (error) {
    return messageOf(error);
  }
}

interface MergeFormProps {
  /** In the order that they were picked in. */
  picked: readonly LibraryDocument[];
  folderId: string;
  onMerged(merged: LibraryDocument): void;
}

/** The name is above the list, where the keyboard cannot cover it. */
export function MergeForm({ picked, folderId, onMerged }: MergeFormProps): ReactElement {
  const tree = useTree();
  const [sources, setSources] = useState(picked);
  const [name, setName] = useState(suggestedName(picked));
  const [error, setError] = useState<string>();
  const isMerging = useRef(false);
  const { pageCount, sizeBytes } = totalsOf(sources);

  const isChanged =
    name !== suggestedName(picked) || sources.some((source, index) => source !== picked[index]);
  useLeavePrompt(
    isChanged,
    async () =>
      isMerging.current ||
      askToDiscard('Discard this merge?', 'The name and order that you chose will be lost.'),
  );

  const rename = (typed: string): void => {
    setName(typed);
    // An empty field is not an error until it is submitted.
    setError(typed.trim() === '' ? undefined : problemWith(typed));
  };

  const merge = (): void => {
    const problem = problemWith(name);
    setError(problem);
    if (problem !== undefined || isMerging.current) return;
    isMerging.current = true;
    const request = { documentIds: sources.map(({ id }) => id), folderId, name };
    withProgress('Merging', (task) => mergeDocuments(getLibrary(), request, task)).then(
      (merged) => {
        onMerged(merged);
        showToast({ message: `Merged ${countOf(sources.length, 'PDF')} into "${merged.name}"` });
      },
      (failure: unknown) => {
        isMerging.current = false;
        showError(failure);
      },
    );
  };

  return (
    <View style={styles.column}>
      <View style={styles.fields}>
        <TextField
          label="Name"
          value={name}
          onChangeText={rename}
          onSubmitEditing={merge}
          enterKeyHint="done"
          selectTextOnFocus
          error={error}
          hint={`It will be saved in ${describeFolderPath(tree, folderId)}. The originals are kept.`}
        />
        <View style={styles.summary}>
          <View style={styles.totals}>
            <Label variant="row">
              {countOf(sources.length, 'PDF')} · {countOf(pageCount, 'page')} · {formatSize(sizeBytes)}
            </Label>
            <Label variant="label" color="secondaryText">
              Hold and drag to change the order.
            </Label>
          </View>
          <Button label="Merge" icon="call-merge" variant="gradient" onPress={merge} />
        </View>
      </View>
      <SourceList sources={sources} onReorder={setSources} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center' },
  fields: { gap: 16, paddingHorizontal: 16, paddingTop: 20 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  totals: { flex: 1, gap: 2 },
});
