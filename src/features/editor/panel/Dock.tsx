import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/Icon';
import { SHADOW, themedStyles, TOUCH_TARGET, useTheme } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { listenToKeys, SLIDER_ROLE } from '@/platform/input';
import { ownTouches } from '@/platform/ownTouches';
import { SIDE_PANEL_WIDTH, useSettings } from '@/services/settings';

const LEAST_ROOM_BESIDE = 200;
const STEP = 20;
const GRIP_HEIGHT = 72;

function remember(sidePanelWidth: number): void {
  useSettings.setState({ sidePanelWidth });
}

/** Holds the panel beside the pages, at a width that its grip changes. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { width: windowWidth, isMirrored } = useLayout();
  const { min } = SIDE_PANEL_WIDTH;
  const max = Math.min(SIDE_PANEL_WIDTH.max, windowWidth - LEAST_ROOM_BESIDE);
  const within = (wanted: number): number => {
    'worklet';
    return Math.round(Math.max(min, Math.min(max, wanted)));
  };
  const width = within(useSettings((settings) => settings.sidePanelWidth));
  const outwards = isMirrored ? -1 : 1;

  // The panel follows the finger over the pages. They are fitted and drawn again only when it lifts.
  const shownWidth = useSharedValue(width);
  const grabbedAt = useSharedValue(0);
  useEffect(() => shownWidth.set(width), [shownWidth, width]);
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX }) => {
      'worklet';
      grabbedAt.set(absoluteX);
    })
    .onUpdate(({ absoluteX }) => {
      'worklet';
      shownWidth.set(within(width + outwards * (absoluteX - grabbedAt.get())));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(remember, shownWidth.get());
    });
  const panelSize = useAnimatedStyle(() => ({ width: shownWidth.get() }));
  const gripPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: outwards * (shownWidth.get() - TOUCH_TARGET / 2) }],
  }));

  const grip = useRef<View>(null);
  const step = (direction: number): void => remember(within(width + direction * STEP));
  const stepByKey = useEffectEvent((key: string) => {
    const direction = { ArrowLeft: -outwards, ArrowRight: outwards }[key];
    if (direction) step(direction);
    return direction !== undefined;
  });
  useEffect(() => listenToKeys(({ key }) => stepByKey(key), grip.current), []);
  useEffect(() => ownTouches(grip.current, false), []);

  return (
    <>
      <View style={{ width }} />
      <Animated.View style={[styles.panel, isMirrored ? styles.onRight : styles.onLeft, panelSize]}>
        {children}
      </Animated.View>
      <GestureDetector gesture={drag}>
        <Animated.View
          ref={grip}
          accessible
          {...SLIDER_ROLE}
          aria-label="Panel width"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={width}
          tabIndex={0}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
          style={[styles.target, isMirrored ? { right: 0 } : { left: 0 }, gripPlace]}
        >
          <View style={styles.grip}>
            <Icon name="drag-vertical-variant" color={theme.secondaryText} size={14} />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: { position: 'absolute', top: 0, bottom: 0, zIndex: 1, backgroundColor: theme.card },
  onLeft: { left: 0, boxShadow: `1px 0 0 ${theme.border}` },
  onRight: { right: 0, boxShadow: `-1px 0 0 ${theme.border}` },
  target: {
    position: 'absolute',
    top: '50%',
    zIndex: 1,
    width: TOUCH_TARGET,
    height: GRIP_HEIGHT,
    marginTop: -GRIP_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    outlineColor: theme.accent,
  },
  grip: {
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: SHADOW.card,
  },
}));
