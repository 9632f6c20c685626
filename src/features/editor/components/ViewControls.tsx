import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import type { CanvasPosition } from '@/components/pages';
import { useLayout } from '@/components/useLayout';
import { type Fit, MAX_ZOOM } from '@/domain/camera';
import { formatNumber } from '@/domain/format';

const LABELS_FROM_WIDTH = 900;

interface ViewControlsProps {
  position: CanvasPosition;
  pageCount: number;
  onStepZoom(direction: 1 | -1): void;
  onFit(fit: Fit): void;
}

/** Where the reader is, and the zoom buttons. */
export function ViewControls({ position, pageCount, onStepZoom, onFit }: ViewControlsProps): ReactElement {
  const { width, textScale } = useLayout();
  const iconOnly = width < LABELS_FROM_WIDTH * textScale;
  const { pageIndex, zoom, leastZoom } = position;
  return (
    <View style={styles.controls}>
      <Label variant="label" color="secondaryText" style={styles.figure}>
        {`${formatNumber(pageIndex + 1)} of ${formatNumber(pageCount)}`}
      </Label>
      <View style={styles.group}>
        <Button
          label="Zoom out"
          icon="magnify-minus-outline"
          iconOnly
          disabled={zoom <= leastZoom}
          onPress={() => onStepZoom(-1)}
        />
        <Label variant="label" style={[styles.figure, styles.zoom]}>{`${Math.round(zoom * 100)}%`}</Label>
        <Button
          label="Zoom in"
          icon="magnify-plus-outline"
          iconOnly
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onStepZoom(1)}
        />
      </View>
      <View style={styles.group}>
        <Button
          label="Fit width"
          icon="arrow-expand-horizontal"
          iconOnly={iconOnly}
          onPress={() => onFit('width')}
        />
        <Button
          label="Fit page"
          icon="fit-to-page-outline"
          iconOnly={iconOnly}
          onPress={() => onFit('page')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  figure: { fontVariant: ['tabular-nums'], paddingHorizontal: 4 },
  zoom: { minWidth: 48, textAlign: 'center' },
});
