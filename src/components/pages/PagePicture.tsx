import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';

import { Cancelled, messageOf } from '@/domain/errors';
import { type Rect, type Size, withLongSide } from '@/domain/pageGeometry';
import { tilesCovering } from '@/domain/pageStack';
import { type Priority, renderPage, type RenderRequest } from '@/services/engine';

const PREVIEW_LONG_SIDE = 640;

type Subject = Omit<RenderRequest, 'size' | 'tile'>;

interface PictureProps {
  /** Must not change: another picture is another element. */
  request: RenderRequest;
  /** Null keeps the picture if it has arrived, and otherwise stops asking for it. */
  priority: Priority | null;
  style: ViewStyle;
  onDrawn?(): void;
  onFailure(reason: string): void;
}

function Picture({ request, priority, style, onDrawn, onFailure }: PictureProps): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);
  const draw = useEffectEvent((urgency: Priority, signal: AbortSignal) =>
    renderPage(request, { signal, priority: urgency }).then(
      (drawn) => {
        setUri(drawn);
        onDrawn?.();
      },
      (error) => {
        if (!(error instanceof Cancelled)) onFailure(messageOf(error));
      },
    ),
  );
  const urgency = uri === null ? priority : null;
  useEffect(() => {
    if (urgency === null) return;
    const work = new AbortController();
    void draw(urgency, work.signal);
    return () => work.abort();
  }, [urgency]);

  if (uri === null) return null;
  return (
    // Untouchable, or a mouse would drag the picture away and a touch would end when its tile is replaced.
    <View style={[styles.placed, styles.untouchable, style]}>
      {/* No cache: pictures of a document must neither pile up in memory nor reach the disk. */}
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="fill"
        allowDownscaling={false}
        alt=""
        style={styles.fill}
      />
    </View>
  );
}

/** Covers the page with a view that is `scale` times its size, so that its content is sharp at that zoom. */
export function ScaledLayer({
  page,
  scale,
  children,
}: {
  page: Size;
  scale: number;
  children: ReactNode;
}): ReactElement {
  const size = { width: page.width * scale, height: page.height * scale };
  return (
    <View style={[styles.placed, styles.layer, size, { transform: [{ scale: 1 / scale }] }]}>{children}</View>
  );
}

interface PagePictureProps {
  subject: Subject;
  size: Size;
  zoom: number;
  /** No tiles are asked for while `zoom` is about to change. */
  isZooming: boolean;
  /** The part to draw sharply, in points. Null while the page is only near the screen. */
  part: Rect | null;
  onFailure(reason: string): void;
}

/** A small picture of the whole page, under sharp tiles of the part in view. */
export function PagePicture({
  subject,
  size,
  zoom,
  isZooming,
  part,
  onFailure,
}: PagePictureProps): ReactElement {
  const [hasPreview, setHasPreview] = useState(false);
  // The tiles of the zoom before stay beneath the new ones, so that the page does not blur while those are drawn.
  const [zooms, setZooms] = useState([zoom]);
  if (zooms.at(-1) !== zoom) setZooms([...zooms.slice(-1), zoom]);

  const density = PixelRatio.get();
  const preview = withLongSide(size, PREVIEW_LONG_SIDE);
  const longSideAt = (scale: number): number => Math.max(size.width, size.height) * scale * density;

  const tilesAt = (scale: number, covered: Rect): ReactElement[] => {
    const pixels = withLongSide(size, longSideAt(scale));
    return tilesCovering(size, covered, pixels).map((tile) => (
      <Picture
        key={`${tile.x} ${tile.y}`}
        request={{ ...subject, size: pixels, tile }}
        priority={scale === zoom && !isZooming ? 'visible' : null}
        style={{
          left: tile.x / density,
          top: tile.y / density,
          width: tile.width / density,
          height: tile.height / density,
        }}
        onFailure={onFailure}
      />
    ));
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Picture
        request={{ ...subject, size: preview }}
        priority={part ? 'visible' : 'nearby'}
        style={size}
        onDrawn={() => setHasPreview(true)}
        onFailure={onFailure}
      />
      {hasPreview &&
        part &&
        zooms.map((scale) => (
          <ScaledLayer key={scale} page={size} scale={scale}>
            {tilesAt(scale, part)}
          </ScaledLayer>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', left: 0, top: 0 },
  layer: { transformOrigin: 'top left', pointerEvents: 'box-none' },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
