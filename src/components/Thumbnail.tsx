import { Image } from 'expo-image';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryDocument } from '@/domain/items';
import { thumbnailUri, watchThumbnail } from '@/services/thumbnails';

import { Icon } from './Icon';
import { useTheme } from './theme';

interface ThumbnailProps {
  document: LibraryDocument;
  /** For a list row's small tile. */
  compact?: boolean;
}

/** Fills its parent with the document's picture, or with its kind's icon until that has been drawn. */
export function Thumbnail({ document: item, compact }: ThumbnailProps): ReactElement {
  const { tones } = useTheme();
  const watch = useCallback((onSettled: () => void) => watchThumbnail(item, onSettled), [item]);
  const uri = useSyncExternalStore(watch, () => thumbnailUri(item.thumbnailPath));
  const isPdf = item.kind === 'pdf';
  const tone = isPdf ? tones.red : tones.violet;
  return (
    <View aria-hidden style={[styles.frame, uri ? styles.paper : { backgroundColor: tone.tile }]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // A disk cache would keep the picture after its document is deleted.
          cachePolicy="memory"
          // Under another screen a browser would put off loading until a save had replaced the file.
          loading="eager"
          contentFit="cover"
          contentPosition={isPdf ? 'top' : 'center'}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isPdf ? 'file-document-outline' : 'image-outline'}
          color={tone.ink}
          size={compact ? 24 : 48}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  paper: { backgroundColor: '#FFFFFF' },
});
