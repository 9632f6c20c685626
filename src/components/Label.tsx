import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT } from './fonts';
import { type ColorRole, useTheme } from './theme';

/** Text grows with the system's setting up to this factor, and rows of fixed height grow with it. */
export const MAX_FONT_SCALE = 2;

const variants = StyleSheet.create({
  header: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 22 },
  row: { fontFamily: FONT.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
});

interface LabelProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
}

/** All text in the app. */
export function Label({ variant = 'body', color = 'text', style, ...rest }: LabelProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[variants[variant], { color: theme[color] }, style]}
    />
  );
}
