import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { travel } from '@/domain/camera';
import { SLIDER_ROLE } from '@/platform/input';

import { Icon } from '../Icon';
import { RADIUS, SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '../theme';
import { useLayout } from '../useLayout';
import { cameraOf, place, type Rig } from './rig';

const THUMB_HEIGHT = 56;

/** The camera's first row and how far it can go from there, and how far the thumb can. */
function spansOf(rig: Rig): { first: number; rows: number; track: number } {
  'worklet';
  const [bounds, { height }] = [rig.bounds.get(), rig.viewport.get()];
  const [first, last] = travel(bounds.y, bounds.height, height / rig.zoom.get());
  return { first, rows: last - first, track: Math.max(1, height - THUMB_HEIGHT) };
}

function thumbTop(rig: Rig): number {
  'worklet';
  const { first, rows, track } = spansOf(rig);
  return rows > 0 ? ((cameraOf(rig).y - first) / rows) * track : 0;
}

interface ScrollThumbProps {
  rig: Rig;
  pageIndex: number;
  pageCount: number;
  onStep(direction: 1 | -1): void;
}

/** The scroll bar: dragged to cross a long document, and stepped a page at a time by screen readers. */
export function ScrollThumb({ rig, pageIndex, pageCount, onStep }: ScrollThumbProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { isMirrored } = useLayout();
  const grabbedAt = useSharedValue(0);
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteY }) => {
      'worklet';
      grabbedAt.set(absoluteY - thumbTop(rig));
    })
    .onUpdate(({ absoluteY }) => {
      'worklet';
      const { first, rows, track } = spansOf(rig);
      const { x, zoom } = cameraOf(rig);
      place(rig, { x, y: first + ((absoluteY - grabbedAt.get()) / track) * rows, zoom });
    });
  const placement = useAnimatedStyle(() => ({ transform: [{ translateY: thumbTop(rig) }] }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        {...SLIDER_ROLE}
        aria-label="Scroll position"
        aria-valuemin={1}
        aria-valuemax={pageCount}
        aria-valuenow={pageIndex + 1}
        aria-valuetext={`Page ${pageIndex + 1} of ${pageCount}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={[styles.target, isMirrored ? styles.left : styles.right, placement]}
      >
        <View style={styles.thumb}>
          <Icon name="unfold-more-horizontal" color={theme.secondaryText} size={16} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((theme) => ({
  target: {
    position: 'absolute',
    top: 0,
    width: TOUCH_TARGET,
    height: THUMB_HEIGHT,
    padding: 3,
    backfaceVisibility: 'hidden',
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  thumb: {
    flex: 1,
    width: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.header,
  },
}));
