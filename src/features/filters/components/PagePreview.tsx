import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Marks } from '@/components/pages/Marks';
import { PAPER, RADIUS, SHADOW, themedStyles, useTheme } from '@/components/theme';
import type { PlanPage } from '@/domain/editPlan';
import type { Filter } from '@/domain/filters';
import { type PageGeometry, type Size, viewSize } from '@/domain/pageGeometry';
import { useEditState } from '@/services/editing';

import { usePreview } from '../usePreview';

const MARGIN = 16;

interface PagePreviewProps {
  page: PlanPage;
  pageNumber: number;
  filter: Filter;
}

/** The page as the filter would leave it, as large as fits. */
export function PagePreview({ page, pageNumber, filter }: PagePreviewProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const annotations = useEditState((state) => state.plan.annotations);
  const [preview, retry] = usePreview(page, filter);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });

  const sheet = (geometry: PageGeometry, uri: string | null): ReactElement => {
    const { width, height } = viewSize(geometry);
    const scale = Math.max(
      Math.min((room.width - 2 * MARGIN) / width, (room.height - 2 * MARGIN) / height),
      1 / Math.max(width, height),
    );
    const size = viewSize(geometry, scale);
    return (
      <View accessible role="img" aria-label={`Preview of page ${pageNumber}`} style={[styles.sheet, size]}>
        {/* No cache: pictures of a document must not reach the disk. */}
        {uri !== null && (
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="fill"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
        <Marks
          annotations={annotations.filter(({ pageId }) => pageId === page.id)}
          geometry={geometry}
          scale={scale}
          visible={{ x: 0, y: 0, ...size }}
        />
      </View>
    );
  };

  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={[styles.stage, preview.status === 'failed' && styles.failed]}
    >
      {preview.status === 'loading' && (
        <ActivityIndicator aria-label="Drawing the preview" size="large" color={theme.onGradient} />
      )}
      {preview.status === 'failed' && (
        <EmptyState icon="file-alert-outline" title="The preview can't be drawn" message={preview.reason}>
          <Button label="Retry" icon="refresh" variant="gradient" onPress={retry} />
        </EmptyState>
      )}
      {preview.status === 'ready' && sheet(preview.geometry, preview.uri)}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  stage: {
    flex: 1,
    minHeight: 160,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: theme.behindPages,
  },
  failed: { backgroundColor: theme.card },
  sheet: { alignSelf: 'center', overflow: 'hidden', backgroundColor: PAPER, boxShadow: SHADOW.header },
}));
