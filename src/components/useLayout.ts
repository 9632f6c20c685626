import { Dimensions, useWindowDimensions } from 'react-native';

import { useSettings } from '@/services/settings';

import { MAX_FONT_SCALE } from './Label';

const DRAWER_BELOW_WIDTH = 600;
const CRAMPED_BELOW_WIDTH = 400;

interface Layout {
  width: number;
  height: number;
  /** Side panels are drawers. */
  isNarrow: boolean;
  /** A row of captioned buttons does not fit, at this size of text. */
  isCramped: boolean;
  isMirrored: boolean;
  /** The direction of a row whose first child is the side panel. */
  rowDirection: 'row' | 'row-reverse';
  /** How much larger than normal the text is. */
  textScale: number;
}

/** For code outside a component. */
export function isWindowNarrow(): boolean {
  return Dimensions.get('window').width < DRAWER_BELOW_WIDTH;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isMirrored = useSettings((settings) => settings.mirrorLayout);
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    width,
    height,
    isNarrow: width < DRAWER_BELOW_WIDTH,
    isCramped: width < CRAMPED_BELOW_WIDTH * textScale,
    isMirrored,
    rowDirection: isMirrored ? 'row-reverse' : 'row',
    textScale,
  };
}
