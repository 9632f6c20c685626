import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/list/VirtualList';
import { Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { SelectionToolbar } from '@/components/SelectionToolbar';
import { useLayout } from '@/components/useLayout';
import type { PlanPage } from '@/domain/editPlan';

import { PageCell, pageCells } from '../components/PageCell';
import { usePageSelection } from '../usePageSelection';

const SPACING = { padding: 4, gap: 10 };
const MIN_CELL_WIDTH = 104;

/** Resolves with the chosen pages in the file's order, or undefined when cancelled. */
export function askForPages(name: string, pages: readonly PlanPage[]): Promise<PlanPage[] | undefined> {
  return showOverlay<PlanPage[]>((close) => <PagePicker name={name} pages={pages} close={close} />);
}

interface PagePickerProps {
  name: string;
  pages: readonly PlanPage[];
  close(chosen?: PlanPage[]): void;
}

function PagePicker({ name, pages, close }: PagePickerProps): ReactElement {
  const { textScale } = useLayout();
  const { ids, select, toggle } = usePageSelection(pages, pages.length === 1 ? pages : []);
  return (
    <Dialog
      title={`Choose pages of "${name}"`}
      holdsList
      buttons={[
        { label: 'Cancel', onPress: () => close() },
        {
          label: 'Insert',
          variant: 'primary',
          disabled: ids.size === 0,
          onPress: () => close(pages.filter(({ id }) => ids.has(id))),
        },
      ]}
    >
      <View style={styles.pages}>
        <SelectionToolbar
          count={ids.size}
          iconOnly={textScale > 1}
          onSelectAll={() => select(pages)}
          onSelectNone={() => select([])}
        />
        <VirtualList
          role="list"
          label="Pages to insert"
          spacing={SPACING}
          sections={(width) => [
            { count: pages.length, ...pageCells(width, MIN_CELL_WIDTH * textScale, SPACING) },
          ]}
          renderCell={(index, frame) => {
            const page = pages[index];
            return (
              page && (
                <PageCell
                  key={page.id}
                  {...frame}
                  page={page}
                  index={index}
                  isSelected={ids.has(page.id)}
                  onPress={toggle}
                />
              )
            );
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, marginHorizontal: -SPACING.padding } });
