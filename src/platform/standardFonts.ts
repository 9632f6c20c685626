import { Platform } from 'react-native';

import type { TextFont } from '@/domain/annotations';

/** The installed fonts that are most like a PDF's standard ones. */
export const STANDARD_FONTS = Platform.select<Record<TextFont['family'], string>>({
  ios: { 'sans-serif': 'Helvetica', serif: 'Times New Roman', monospace: 'Courier New' },
  android: { 'sans-serif': 'sans-serif', serif: 'serif', monospace: 'monospace' },
  default: {
    'sans-serif': 'Helvetica, Arial, sans-serif',
    serif: '"Times New Roman", Times, serif',
    monospace: '"Courier New", Courier, monospace',
  },
});
