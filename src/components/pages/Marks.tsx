import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Annotation } from '@/domain/annotations';
import { extentOf, grown, overlaps } from '@/domain/extents';
import { boundsOf, mapRect, pageToView, type Rect, viewToPage } from '@/domain/pageGeometry';

import { MarkShapes } from './MarkShapes';
import type { PageOverlayProps } from './types';

// On tablets an SVG view is one bitmap of its whole size, which is made anew at every change.

/** More than any screen. Android ends the app at 25 million, which a page reaches while it is pinched out from 400%. */
const MAX_PIXELS = 12e6;
/** In page points, for letters that lean out of their box. */
const OVERHANG = 16;

interface MarksProps extends Omit<PageOverlayProps, 'page'> {
  annotations: readonly Annotation[];
}

/** The whole points of `visible` that the rectangles reach. */
function partReached(visible: Rect, rects: readonly Rect[]): Rect {
  const reach = boundsOf(
    rects.flatMap((rect) => [rect, { x: rect.x + rect.width, y: rect.y + rect.height }]),
  );
  const [x, y] = [Math.floor(Math.max(visible.x, reach.x)), Math.floor(Math.max(visible.y, reach.y))];
  return {
    x,
    y,
    width: Math.ceil(Math.min(visible.x + visible.width, reach.x + reach.width) - x),
    height: Math.ceil(Math.min(visible.y + visible.height, reach.y + reach.height) - y),
  };
}

/** Draws a page's annotations over it. */
export function Marks({ annotations, geometry, scale, visible }: MarksProps): ReactElement | null {
  const area = mapRect(viewToPage(geometry, scale), visible);
  const shown = annotations.filter((annotation) => overlaps(extentOf(annotation), area));
  if (shown.length === 0) return null;
  const toView = pageToView(geometry, scale);
  const { x, y, width, height } = partReached(
    visible,
    shown.map((annotation) => mapRect(toView, grown(extentOf(annotation), OVERHANG))),
  );
  const coarseness = Math.max(1, PixelRatio.get() * Math.sqrt((width * height) / MAX_PIXELS));
  const [a, b, c, d, e, f] = toView;
  const fine = 1 / coarseness;
  return (
    <View aria-hidden style={[styles.layer, { left: x, top: y, transform: [{ scale: coarseness }] }]}>
      <Svg width={Math.ceil(width * fine)} height={Math.ceil(height * fine)}>
        <G transform={[a * fine, b * fine, c * fine, d * fine, (e - x) * fine, (f - y) * fine]}>
          {shown.map((annotation) => (
            <MarkShapes key={annotation.id} annotation={annotation} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none', userSelect: 'none' },
});
