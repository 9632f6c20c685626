import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { type Extent, fitInside, FITTED, keepInFrame, zoomAround } from '@/domain/imageZoom';
import type { Picture } from '@/platform/picture';

const DOUBLE_TAP_SCALE = 2.5;

/** Fits the picture to its parent. Pinch and double-tap zoom it, and a drag moves it. */
export function ZoomableImage({ picture, name }: { picture: Picture; name: string }): ReactElement {
  const [frame, setFrame] = useState<Extent>({ width: 0, height: 0 });
  const fitted = fitInside(frame, picture.aspectRatio);
  const zoom = useSharedValue({ ...FITTED });
  useEffect(() => zoom.set({ ...FITTED }), [zoom, frame.width, frame.height]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(keepInFrame(zoomAround(zoom.get(), scaleChange, focalX, focalY, frame), fitted, frame));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(keepInFrame({ scale, x: x + changeX, y: y + changeY }, fitted, frame));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(32)
    .onStart(({ x, y }) => {
      'worklet';
      const closer = keepInFrame(zoomAround(FITTED, DOUBLE_TAP_SCALE, x, y, frame), fitted, frame);
      zoom.set(withTiming({ ...(zoom.get().scale > 1 ? FITTED : closer) }, { duration: 200 }));
    });
  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[styles.paper, fitted, transform]}>
          <Image
            accessible
            accessibilityLabel={name}
            source={picture.source}
            // Scaled down to the view, it would blur when zoomed.
            allowDownscaling={false}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  paper: { backgroundColor: '#FFFFFF', pointerEvents: 'none' },
});
