import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawer } from '@/components/Drawer';
import { Screen } from '@/components/Screen';
import { useLayout } from '@/components/useLayout';

import { ContentsPane } from '../components/ContentsPane';
import { LibraryHeader } from '../components/LibraryHeader';
import { TreePane } from '../components/TreePane';
import { DraggedStack } from '../drag/DraggedStack';
import { useItemDrag } from '../drag/itemDrag';
import { useBrowsing } from '../store/place';
import { useLibraryKeys } from './useLibraryKeys';

const MARGIN = 10;

export function LibraryScreen(): ReactElement {
  const { width, isNarrow, rowDirection } = useLayout();
  useLibraryKeys();
  const treeWidth = isNarrow ? 0 : Math.round(Math.max(260, Math.min(340, width * 0.37)));
  return (
    <>
      <Screen>
        <LibraryHeader />
        <View style={[styles.panes, { flexDirection: rowDirection }]}>
          {!isNarrow && <TreePane width={treeWidth} />}
          <ContentsPane width={width - treeWidth - 3 * MARGIN} />
          {isNarrow && <TreeDrawer />}
        </View>
      </Screen>
      <DraggedStack />
    </>
  );
}

/** Opens by its button, and by itself for as long as something is dragged. */
function TreeDrawer(): ReactElement | null {
  const isOpen = useBrowsing((browsing) => browsing.isDrawerOpen);
  const isDragging = useItemDrag((drag) => drag.lifted !== null);
  if (!isOpen && !isDragging) return null;
  return (
    <Drawer
      closeLabel="Close folders"
      onClose={isOpen ? () => useBrowsing.setState({ isDrawerOpen: false }) : undefined}
      isVeiled={!isDragging}
      renderPane={(width) => <TreePane width={width} isDrawer />}
    />
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, gap: MARGIN, padding: MARGIN } });
