import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { type CanvasPosition, PageCanvas, type PageCanvasHandle } from '@/components/pages';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { themedStyles } from '@/components/theme';
import { useLayout } from '@/components/useLayout';
import { MAX_EDITABLE_BYTES } from '@/domain/pdfLimits';

import { ReadOnlyNotice } from '../components/ReadOnlyNotice';
import { ViewControls } from '../components/ViewControls';
import { useOpenDocument } from '../useOpenDocument';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const opened = useOpenDocument(route.params.documentId);
  const canvas = useRef<PageCanvasHandle>(null);
  const [position, setPosition] = useState<CanvasPosition | null>(null);

  const controls = opened.status === 'open' && position && (
    <ViewControls
      position={position}
      pageCount={opened.pages.length}
      onStepZoom={(direction) => canvas.current?.stepZoom(direction)}
      onFit={(fit) => canvas.current?.fit(fit)}
    />
  );
  return (
    <Screen>
      <Header
        flat
        title={opened.status === 'open' ? opened.item.name : 'PDF'}
        onBack={() => navigation.goBack()}
      >
        {!isNarrow && controls}
      </Header>
      {opened.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title={opened.reason}
          message="Go back and choose another document."
        />
      )}
      {opened.status === 'open' && (
        <>
          {/* Above the pages, because toasts lie along the bottom and some stay until dismissed. */}
          {isNarrow && <View style={styles.controlBar}>{controls}</View>}
          {opened.item.sizeBytes > MAX_EDITABLE_BYTES && <ReadOnlyNotice />}
          <PageCanvas ref={canvas} pages={opened.pages} onPosition={setPosition} />
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  controlBar: {
    minHeight: 53,
    paddingHorizontal: 12,
    paddingVertical: 4,
    backgroundColor: theme.card,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
}));
