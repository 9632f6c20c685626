import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/domain/format';

import { Label } from '../Label';
import { RADIUS, SHADOW, themedStyles } from '../theme';
import { useLayout } from '../useLayout';
import { DragGhost } from './DragGhost';

interface DraggedCardProps {
  tile: ReactNode;
  title: string;
  count: number;
  isShaking?: boolean;
  /** Says what a drop would do, or why not. */
  children: ReactNode;
}

/** One dragged thing or a stack of them. It belongs at the root of a screen, outside any safe area. */
export function DraggedCard({ tile, title, count, isShaking, children }: DraggedCardProps): ReactElement {
  const styles = useStyles();
  const { width, textScale } = useLayout();
  return (
    <DragGhost width={Math.min(280 * textScale, width - 16)} isShaking={isShaking}>
      {count > 1 && <View style={[styles.card, styles.behind]} />}
      <View style={styles.card}>
        {tile}
        <View style={styles.text}>
          <Label variant="row" numberOfLines={1}>
            {title}
          </Label>
          {children}
        </View>
      </View>
      {count > 1 && (
        <Label variant="label" color="onAccent" style={styles.count}>
          {formatNumber(count)}
        </Label>
      )}
    </DragGhost>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.floating,
  },
  behind: { position: 'absolute', top: -6, bottom: 6, left: 6, right: -6, boxShadow: SHADOW.card },
  text: { flex: 1, gap: 2 },
  count: {
    position: 'absolute',
    top: -12,
    left: -8,
    minWidth: 26,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 13,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: theme.accent,
  },
}));
