import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { areaShown } from '@/domain/camera';
import type { StrokePhase } from '@/domain/fingers';
import type { Point, Size } from '@/domain/pageGeometry';
import { pageAt, pageRect, pagesIn, partIn } from '@/domain/pageStack';
import { ownTouches } from '@/platform/ownTouches';

import { PageView } from './PageView';
import { REPORT_DISTANCE } from './rig';
import { ScrollThumb } from './ScrollThumb';
import type { PageCanvasProps } from './types';
import { useCommands } from './useCommands';
import { useDesktopInput } from './useDesktopInput';
import type { Measures } from './useMeasures';
import { usePageGesture } from './usePageGesture';
import { useRefit } from './useRefit';
import { useStack } from './useStack';

/** Tiles reach this far beyond the screen, in screen points. */
const SHARP_MARGIN = 3 * REPORT_DISTANCE;

interface PageScrollerProps extends PageCanvasProps {
  measures: Measures;
  viewport: Size;
}

export function PageScroller(props: PageScrollerProps): ReactElement {
  const { ref, pages, Overlay, onTool, onPosition, measures, viewport } = props;
  const view = useStack(pages, measures, viewport);
  const { stack, rig, camera, pageIndex, restingZoom, leastZoom, spotOn } = view;
  const commands = useCommands(pages, measures, viewport, view);
  useRefit(pages, measures, viewport, view);
  useImperativeHandle(ref, () => commands);
  useEffect(
    () => onPosition?.({ pageIndex, zoom: camera.zoom, leastZoom }),
    [onPosition, pageIndex, camera.zoom, leastZoom],
  );

  const surface = useRef<View>(null);
  useDesktopInput(surface, rig);

  const strokePage = useRef(0);
  const onStroke = (phase: StrokePhase, at: Point): void => {
    if (phase === 'start') strokePage.current = pageAt(stack, at.y);
    const spot = spotOn(strokePage.current, at);
    if (spot) onTool?.({ ...spot, phase, zoom: camera.zoom });
  };
  const hasTool = onTool !== undefined;
  const gesture = usePageGesture(rig, hasTool, onStroke);
  useEffect(() => ownTouches(surface.current, hasTool), [hasTool]);

  const [attempt, setAttempt] = useState(0);
  const retry = (): void => {
    measures.forgetFailures();
    setAttempt(attempt + 1);
  };

  const area = areaShown(camera, viewport, SHARP_MARGIN);
  return (
    <View ref={surface} role="group" aria-label="Document" tabIndex={0} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {pagesIn(stack, area, 1).map((index) => {
            const page = pages[index];
            const rect = pageRect(stack, index);
            return (
              page && (
                <PageView
                  key={page.id}
                  page={page}
                  number={index + 1}
                  rect={rect}
                  part={partIn(rect, area)}
                  zoom={restingZoom}
                  isZooming={restingZoom !== camera.zoom}
                  rig={rig}
                  measures={measures}
                  attempt={attempt}
                  onRetry={retry}
                  Overlay={Overlay}
                />
              )
            );
          })}
        </View>
      </GestureDetector>
      {pages.length > 1 && stack.bounds.height * camera.zoom > viewport.height && (
        <ScrollThumb
          rig={rig}
          pageIndex={pageIndex}
          pageCount={pages.length}
          onStep={(direction) => {
            const next = pages[pageIndex + direction];
            if (next) void commands.scrollTo(next.id);
          }}
        />
      )}
    </View>
  );
}
