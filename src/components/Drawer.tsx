import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { themedStyles } from './theme';
import { useLayout } from './useLayout';

const MAX_WIDTH = 300;
/** What stays of the window beside the drawer, to tap on. */
const LEAST_ROOM_BESIDE = 64;

interface DrawerProps {
  closeLabel: string;
  /** A tap beside the drawer calls it. Without it, what lies there can still be touched. */
  onClose?(): void;
  isVeiled?: boolean;
  renderPane(width: number): ReactNode;
}

/** A side pane over its parent, for a narrow window. Mirror layout puts it on the right. */
export function Drawer({ closeLabel, onClose, isVeiled = true, renderPane }: DrawerProps): ReactElement {
  const styles = useStyles();
  const { width, rowDirection } = useLayout();
  return (
    <View style={[styles.drawer, { flexDirection: rowDirection }]}>
      {onClose && (
        <Pressable
          role="button"
          aria-label={closeLabel}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, isVeiled && styles.veil]}
        />
      )}
      {renderPane(Math.min(MAX_WIDTH, width - LEAST_ROOM_BESIDE))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  drawer: { ...StyleSheet.absoluteFill, padding: 10, pointerEvents: 'box-none' },
  veil: { backgroundColor: theme.page, opacity: 0.7 },
}));
