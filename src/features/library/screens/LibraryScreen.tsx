import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';

import { ContentsPane } from '../components/ContentsPane';
import { LibraryHeader } from '../components/LibraryHeader';
import { TreePane } from '../components/TreePane';
import { DraggedStack } from '../drag/DraggedStack';
import { useItemDrag } from '../drag/itemDrag';
import { useBrowsing } from '../store/place';
import { useLibraryKeys } from './useLibraryKeys';

const MARGIN = 10;
const DRAWER_WIDTH = 300;

export function LibraryScreen(): ReactElement {
  const styles = useStyles();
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
  const styles = useStyles();
  const { width, rowDirection } = useLayout();
  const isOpen = useBrowsing((browsing) => browsing.isDrawerOpen);
  const isDragging = useItemDrag((drag) => drag.lifted !== null);
  if (!isOpen && !isDragging) return null;
  return (
    <View style={[styles.drawer, { flexDirection: rowDirection }]}>
      {isOpen && (
        <Pressable
          role="button"
          aria-label="Close folders"
          onPress={() => useBrowsing.setState({ isDrawerOpen: false })}
          style={[StyleSheet.absoluteFill, !isDragging && styles.veil]}
        />
      )}
      <TreePane width={Math.min(DRAWER_WIDTH, width - 64)} isDrawer />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panes: { flex: 1, gap: MARGIN, padding: MARGIN },
  drawer: { ...StyleSheet.absoluteFill, padding: MARGIN, pointerEvents: 'box-none' },
  veil: { backgroundColor: theme.page, opacity: 0.7 },
}));
