import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Size } from '@/domain/pageGeometry';

import { themedStyles, useTheme } from '../theme';
import { PageScroller } from './PageScroller';
import type { PageCanvasProps } from './types';
import { useMeasures } from './useMeasures';
import { useMeasuring } from './useMeasuring';

/** Continuous pages that scroll and zoom. Only those near the screen are measured, mounted and drawn. */
export function PageCanvas(props: PageCanvasProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const measures = useMeasures();
  const [viewport, setViewport] = useState<Size | null>(null);

  // The opening zoom depends on the first page's size.
  const [first] = props.pages;
  const [isOpen, setIsOpen] = useState(false);
  useMeasuring(isOpen ? undefined : first, measures);
  if (!isOpen && first && measures.of(first)) setIsOpen(true);

  return (
    <View
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports no size while another screen covers this one.
        if (layout.width > 0 && layout.height > 0)
          setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {isOpen && viewport ? (
        <PageScroller {...props} measures={measures} viewport={viewport} />
      ) : (
        <ActivityIndicator aria-label="Opening" size="large" color={theme.onGradient} />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  canvas: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: theme.behindPages },
}));
