import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { ScreenProps } from '@/components/routes';
import { Header, Screen } from '@/components/Screen';
import { themedStyles, useTheme } from '@/components/theme';
import { exportItems } from '@/components/transfer';

import { ZoomableImage } from '../components/ZoomableImage';
import { useStoredImage } from '../useStoredImage';

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [image, retry] = useStoredImage(route.params.documentId);
  const { item } = image;
  return (
    <Screen>
      <Header flat title={item?.name ?? 'Image'} onBack={() => navigation.goBack()}>
        {item && <Button label="Export" icon="export-variant" onPress={() => void exportItems([item])} />}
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
