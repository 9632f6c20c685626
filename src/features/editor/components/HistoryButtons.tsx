import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { getEditSession, hasUnsavedChanges, useEditState } from '@/services/editing';

import { saveDocument } from '../saving';

/** Undo, Redo and Save. Save stands out while there is something to save. */
export function HistoryButtons(): ReactElement {
  const canUndo = useEditState((state) => state.undoStack.length > 0);
  const canRedo = useEditState((state) => state.redoStack.length > 0);
  const isUnsaved = useEditState(hasUnsavedChanges);
  return (
    <View style={styles.buttons}>
      <Button label="Undo" icon="undo" iconOnly disabled={!canUndo} onPress={() => getEditSession().undo()} />
      <Button label="Redo" icon="redo" iconOnly disabled={!canRedo} onPress={() => getEditSession().redo()} />
      <Button
        label="Save"
        variant={isUnsaved ? 'primary' : 'secondary'}
        onPress={() => void saveDocument()}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
  save: { minWidth: 75, marginLeft: 8 },
});
