import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Annotation } from '@/domain/annotations';
import { extentOf, overlaps } from '@/domain/extents';
import { mapRect, pageToView, viewToPage } from '@/domain/pageGeometry';

import { MarkShapes } from './MarkShapes';
import type { PageOverlayProps } from './types';

interface MarksProps extends Omit<PageOverlayProps, 'page'> {
  annotations: readonly Annotation[];
}

/** Draws a page's annotations over it. */
export function Marks({ annotations, geometry, scale, visible }: MarksProps): ReactElement | null {
  const area = mapRect(viewToPage(geometry, scale), visible);
  const shown = annotations.filter((annotation) => overlaps(extentOf(annotation), area));
  if (shown.length === 0) return null;
  const [a, b, c, d, e, f] = pageToView(geometry, scale);
  return (
    <View aria-hidden style={[styles.layer, { left: visible.x, top: visible.y }]}>
      <Svg width={Math.ceil(visible.width)} height={Math.ceil(visible.height)}>
        <G transform={[a, b, c, d, e - visible.x, f - visible.y]}>
          {shown.map((annotation) => (
            <MarkShapes key={annotation.id} annotation={annotation} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
