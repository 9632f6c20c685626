import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { PageOverlayProps } from '@/components/pages';
import { GRADIENT, PAPER } from '@/components/theme';
import type { Annotation } from '@/domain/annotations';
import { grown } from '@/domain/extents';
import { frameOf, handlesOf } from '@/domain/frames';
import { mapPoint, mapRect, pageToView, type Rect } from '@/domain/pageGeometry';

const HANDLE_RADIUS = 7;
const BORDER = 2;
/** The light theme's accent, since paper is white in both. */
const [ACCENT] = GRADIENT;

const NAMES: Partial<Record<Annotation['type'], string>> = { ink: 'drawing', textEdit: 'text edit' };

export function placed({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

/** Only shows the selection. The Select tool works out what a finger takes. */
export function SelectionFrame({
  annotation,
  geometry,
  scale,
}: PageOverlayProps & { annotation: Annotation }): ReactElement {
  const matrix = pageToView(geometry, scale);
  const handles = handlesOf(annotation).map((handle) => mapPoint(matrix, handle));
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Selected ${NAMES[annotation.type] ?? annotation.type}`}
        style={[
          placed(grown(mapRect(matrix, frameOf(annotation)), BORDER)),
          styles.frame,
          // A line is shown by its two ends.
          handles.length !== 2 && styles.outlined,
        ]}
      />
      {handles.map((handle, index) => (
        <View
          key={index}
          style={[placed(grown({ ...handle, width: 0, height: 0 }, HANDLE_RADIUS)), styles.handle]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  outlined: { borderWidth: BORDER, borderColor: ACCENT },
  handle: {
    pointerEvents: 'none',
    borderRadius: HANDLE_RADIUS,
    borderWidth: BORDER,
    borderColor: ACCENT,
    backgroundColor: PAPER,
  },
});
