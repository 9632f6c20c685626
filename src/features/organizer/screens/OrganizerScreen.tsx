import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { ReorderableList, ReorderGhost } from '@/components/list/ReorderableList';
import { hideToast, showError } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { useLayout } from '@/components/useLayout';
import { countOf } from '@/domain/format';
import { movePages } from '@/domain/pageEdits';
import { getEditSession, useEditState } from '@/services/editing';

import { applyChange, PageActions } from '../components/PageActions';
import { PageCell, pageCells, pageName } from '../components/PageCell';
import { askAndInsert } from '../insert';
import { usePageSelection } from '../usePageSelection';

const SPACING = { padding: 10, gap: 14, tail: 80 };

/** A narrow window still gets three columns. */
function minCellWidth(listWidth: number): number {
  return listWidth < 600 ? 130 : 160;
}

export function OrganizerScreen({ navigation, route }: ScreenProps<'Organizer'>): ReactElement {
  const session = getEditSession();
  const { isNarrow } = useLayout();
  const name = useEditState((state) => state.item.name);
  const pages = useEditState((state) => state.plan.pages);
  const canUndo = useEditState((state) => state.undoStack.length > 0);
  const canRedo = useEditState((state) => state.redoStack.length > 0);
  const selection = usePageSelection(pages);
  const [revealed, setRevealed] = useState({ id: route.params.pageId });

  const insert = (): void =>
    void askAndInsert(session, selection.ids).then((added) => {
      if (!added?.[0]) return;
      hideToast();
      selection.select(added);
      setRevealed(added[0]);
    }, showError);

  const inHeader = { variant: 'header', iconOnly: isNarrow } as const;
  return (
    <>
      <Screen>
        <Header title={name}>
          <Button {...inHeader} label="Undo" icon="undo" disabled={!canUndo} onPress={() => session.undo()} />
          <Button {...inHeader} label="Redo" icon="redo" disabled={!canRedo} onPress={() => session.redo()} />
          <Button variant="header" label="Done" icon="check" onPress={() => navigation.goBack()} />
        </Header>
        <View style={styles.actions}>
          <PageActions selection={selection} onInsert={insert} />
        </View>
        <Label variant="label" color="secondaryText" style={styles.hint}>
          {countOf(pages.length, 'page')}. Tap to select, or hold and drag to reorder.
        </Label>
        <ReorderableList
          label="Pages"
          noun="page"
          items={pages}
          nameOf={(_page, index) => pageName(index)}
          spacing={SPACING}
          cells={(width) => pageCells(width, minCellWidth(width), SPACING)}
          selectedIds={selection.ids}
          revealed={revealed}
          onMove={(ids, gap) => applyChange((plan) => movePages(plan, ids, gap))}
          renderCell={(page, cell) => (
            <PageCell
              key={page.id}
              {...cell}
              page={page}
              isSelected={selection.ids.has(page.id)}
              onPress={selection.toggle}
            />
          )}
        />
      </Screen>
      <ReorderGhost icon="file-outline" />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 10, marginHorizontal: 6 },
  hint: { marginHorizontal: 24, marginVertical: 2 },
});
