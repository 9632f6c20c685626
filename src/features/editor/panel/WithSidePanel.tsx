import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, useCallback, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Drawer } from '@/components/Drawer';
import { isOverlayOpen } from '@/components/overlay/overlays';
import type { PageCanvasHandle } from '@/components/pages';
import { RADIUS, SHADOW, themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { listenToBack, listenToKeys } from '@/platform/input';
import { useEditState } from '@/services/editing';

import { Dock } from './Dock';
import { SidePanel } from './SidePanel';
import { hidePanel, usePanel, useShownPanel, useTextEdits } from './store';
import type { Jump } from './tabs';

interface WithSidePanelProps {
  canvas: RefObject<PageCanvasHandle | null>;
  /** The page being read, or null while the canvas opens. */
  pageIndex: number | null;
  children: ReactNode;
}

/** Puts the side panel beside the pages, or over them in a narrow window. */
export function WithSidePanel({ canvas, pageIndex, children }: WithSidePanelProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, rowDirection } = useLayout();
  const tab = useShownPanel();
  const pages = useEditState((state) => state.plan.pages);
  const edits = useTextEdits();

  useEffect(() => () => usePanel.setState(usePanel.getInitialState()), []);
  // The match may have moved, or be gone.
  useEffect(() => usePanel.setState({ chosen: null }), [pages, edits]);

  // The panel shows before the canvas can move, so an early jump waits for it.
  const [target, setTarget] = useState<Parameters<Jump> | null>(null);
  const isOpen = pageIndex !== null;
  useEffect(() => {
    if (isOpen && target) void canvas.current?.scrollTo(...target);
  }, [canvas, isOpen, target]);

  const jump: Jump = (pageId, rect) => {
    Keyboard.dismiss();
    usePanel.setState({ isDrawerOpen: false });
    setTarget([pageId, rect]);
  };
  const panel = tab && <SidePanel tab={tab} pageIndex={pageIndex ?? 0} onJump={jump} />;

  return (
    <View style={[styles.row, { flexDirection: rowDirection }]}>
      {panel && !isNarrow && <Dock>{panel}</Dock>}
      <View style={styles.pages}>{children}</View>
      {panel && isNarrow && <PanelDrawer>{panel}</PanelDrawer>}
    </View>
  );
}

function PanelDrawer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  useFocusEffect(
    useCallback(() => {
      const close = (): boolean => {
        if (isOverlayOpen()) return false;
        hidePanel();
        return true;
      };
      const stops = [listenToBack(close), listenToKeys(({ key }) => key === 'Escape' && close())];
      return () => stops.forEach((stop) => stop());
    }, []),
  );
  return (
    <Drawer
      closeLabel="Close side panel"
      onClose={hidePanel}
      renderPane={(width) => <View style={[styles.card, { width }]}>{children}</View>}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flex: 1, backgroundColor: theme.behindPages },
  pages: { flex: 1 },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.header,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
}));
