import { type ComponentType, type ReactElement, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PlanPage } from '@/domain/editPlan';
import { mapRect, type Rect } from '@/domain/pageGeometry';

import { Button } from '../Button';
import { Label } from '../Label';
import { PAPER, RADIUS, themedStyles } from '../theme';
import { PagePicture, ScaledLayer } from './PagePicture';
import { cameraOf, type Rig } from './rig';
import type { PageOverlayProps } from './types';
import type { Measures } from './useMeasures';
import { useMeasuring } from './useMeasuring';

interface PageViewProps {
  page: PlanPage;
  number: number;
  /** In stack space. */
  rect: Rect;
  /** The part on or near the screen, from the page's top left. */
  part: Rect | null;
  /** The zoom to be sharp at. */
  zoom: number;
  isZooming: boolean;
  rig: Rig;
  measures: Measures;
  /** Counts the presses of Retry, on any page: one dead engine fails them all. */
  attempt: number;
  onRetry(): void;
  Overlay?: ComponentType<PageOverlayProps>;
}

export function PageView(props: PageViewProps): ReactElement {
  const { page, number, rect, part, zoom, isZooming, rig, measures, attempt, onRetry, Overlay } = props;
  const styles = useStyles();
  useMeasuring(page, measures);
  const measure = measures.of(page);
  const subject = 'blank' in page.source ? null : { ...page.source, rotation: page.rotation };
  const pictureKey = JSON.stringify([subject, attempt]);
  const [failed, setFailed] = useState<{ pictureKey: string; reason: string } | null>(null);
  const failure = measure?.failure ?? (failed?.pictureKey === pictureKey ? failed.reason : undefined);

  const { x, y, width, height } = rect;
  const density = PixelRatio.get();
  // Each page is placed by itself: one view of a thousand pages would outgrow the precision of native layout.
  const placement = useAnimatedStyle(() => {
    const camera = cameraOf(rig);
    const toWholePixels = (points: number): number => Math.round(points * camera.zoom * density) / density;
    return {
      transform: [
        { translateX: toWholePixels(x - camera.x) },
        { translateY: toWholePixels(y - camera.y) },
        { scale: camera.zoom },
      ],
    };
  });
  const visible = part && mapRect([zoom, 0, 0, zoom, 0, 0], part);

  return (
    <Animated.View style={[styles.page, { width, height }, placement]}>
      <View accessible role="img" aria-label={`Page ${number}`} style={StyleSheet.absoluteFill}>
        {subject && measure?.geometry && (
          <PagePicture
            key={pictureKey}
            subject={subject}
            size={{ width, height }}
            zoom={zoom}
            isZooming={isZooming}
            part={part}
            onFailure={(reason) => setFailed({ pictureKey, reason })}
          />
        )}
      </View>
      {visible && (Overlay || failure !== undefined) && (
        <ScaledLayer page={rect} scale={zoom}>
          {Overlay && measure?.geometry && (
            <Overlay page={page} geometry={measure.geometry} scale={zoom} visible={visible} />
          )}
          {failure !== undefined && (
            <View
              style={[
                styles.notice,
                { left: visible.x, top: visible.y, width: visible.width, height: visible.height },
              ]}
            >
              <View role="alert" style={styles.card}>
                <Label variant="row" style={styles.text}>{`Page ${number} couldn't be drawn`}</Label>
                <Label variant="detail" color="secondaryText" numberOfLines={2} style={styles.text}>
                  {failure}
                </Label>
                <Button label="Retry" icon="refresh" variant="primary" onPress={onRetry} />
              </View>
            </View>
          )}
        </ScaledLayer>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: {
    position: 'absolute',
    left: 0,
    top: 0,
    backgroundColor: PAPER,
    transformOrigin: 'top left',
    // Gives the page a layer of its own in a browser, so that scrolling repaints nothing.
    backfaceVisibility: 'hidden',
  },
  notice: { position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  card: {
    gap: 8,
    padding: 16,
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.border,
  },
  text: { textAlign: 'center', userSelect: 'none' },
}));
