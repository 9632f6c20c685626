import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { withProgress } from '@/components/overlay/progress';
import { showError, showToast } from '@/components/overlay/Toast';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { themedStyles, useTheme } from '@/components/theme';
import { exportItems } from '@/components/transfer';
import { useLayout } from '@/components/useLayout';
import type { LibraryDocument } from '@/domain/items';
import { convertToPdf } from '@/services/imagesToPdf';
import { getLibrary } from '@/services/library';

import { ZoomableImage } from '../components/ZoomableImage';
import { useStoredImage } from '../useStoredImage';

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [image, retry] = useStoredImage(route.params.documentId);
  const { item } = image;
  const { isNarrow, isCramped } = useLayout();

  const convert = (original: LibraryDocument): Promise<void> =>
    withProgress('Converting to PDF', (task) => convertToPdf(getLibrary(), original, task)).then((pdf) => {
      const message = `Created "${pdf.name}"`;
      if (!navigation.isFocused()) return showToast({ message });
      showToast({ message, onOpen: () => navigation.replace('Editor', { documentId: pdf.id }) });
    }, showError);

  return (
    <Screen>
      <Header flat title={item?.name ?? 'Image'} onBack={() => navigation.goBack()}>
        {image.status === 'ready' && (
          <Button
            label="Convert to PDF"
            icon="file-pdf-box"
            ignoresDoubleTap
            iconOnly={isCramped}
            onPress={() => void convert(image.item)}
          />
        )}
        {item && (
          <Button
            label="Export"
            icon="export-variant"
            ignoresDoubleTap
            iconOnly={isNarrow}
            onPress={() => void exportItems([item])}
          />
        )}
      </Header>
      {image.status === 'failed' ? (
        <EmptyState
          icon="image-broken-variant"
          title="This image can't be shown"
          message="Its file is missing or damaged. Try again, or import the original once more."
        >
          <Button label="Retry" icon="refresh" variant="gradient" onPress={retry} />
        </EmptyState>
      ) : (
        <View style={styles.stage}>
          {image.status === 'ready' ? (
            <ZoomableImage picture={image.picture} name={image.item.name} />
          ) : (
            <ActivityIndicator aria-label="Opening the image" size="large" color={theme.onGradient} />
          )}
        </View>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  stage: { flex: 1, justifyContent: 'center', backgroundColor: theme.behindPages },
}));
