import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { FolderColor } from '@/domain/items';

/** An icon's colour and the pale tile behind it. */
export interface Tone {
  ink: string;
  tile: string;
}

const lightTones: Record<FolderColor, Tone> = {
  indigo: { ink: '#4F46E5', tile: '#E0E7FF' },
  blue: { ink: '#0369A1', tile: '#E0F2FE' },
  teal: { ink: '#0F766E', tile: '#CCFBF1' },
  green: { ink: '#15803D', tile: '#DCFCE7' },
  amber: { ink: '#A16207', tile: '#FEF3C7' },
  orange: { ink: '#C2410C', tile: '#FFEDD5' },
  red: { ink: '#B91C1C', tile: '#FEE2E2' },
  pink: { ink: '#BE185D', tile: '#FCE7F3' },
  violet: { ink: '#7E22CE', tile: '#F3E8FF' },
  slate: { ink: '#475569', tile: '#E2E8F0' },
};

const darkTones: Record<FolderColor, Tone> = {
  indigo: { ink: '#A5B4FC', tile: '#312E81' },
  blue: { ink: '#7DD3FC', tile: '#0C4A6E' },
  teal: { ink: '#5EEAD4', tile: '#134E4A' },
  green: { ink: '#86EFAC', tile: '#14532D' },
  amber: { ink: '#FCD34D', tile: '#713F12' },
  orange: { ink: '#FDBA74', tile: '#7C2D12' },
  red: { ink: '#FCA5A5', tile: '#7F1D1D' },
  pink: { ink: '#F9A8D4', tile: '#831843' },
  violet: { ink: '#D8B4FE', tile: '#581C87' },
  slate: { ink: '#CBD5E1', tile: '#334155' },
};

const light = {
  isDark: false,
  page: '#F8FAFC',
  card: '#FFFFFF',
  field: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#475569',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  accentTint: '#EEF2FF',
  danger: '#DC2626',
  dangerTint: '#FEF2F2',
  behindPages: '#525659',
  scrim: 'rgba(0, 0, 0, 0.45)',
  toast: '#0F172A',
  onToast: '#F1F5F9',
  toastAction: '#C7D2FE',
  onGradient: '#FFFFFF',
  tones: lightTones,
};

export type Theme = typeof light;
export type ColorRole = { [Role in keyof Theme]: Theme[Role] extends string ? Role : never }[keyof Theme];

const dark: Theme = {
  ...light,
  isDark: true,
  page: '#0F172A',
  card: '#1E293B',
  field: '#0F172A',
  border: '#334155',
  text: '#F1F5F9',
  secondaryText: '#94A3B8',
  accent: '#818CF8',
  onAccent: '#0F172A',
  accentTint: '#1E1B4B',
  danger: '#F87171',
  dangerTint: '#450A0A',
  behindPages: '#1F2937',
  toast: '#334155',
  tones: darkTones,
};

export const GRADIENT = ['#4F46E5', '#7C3AED', '#BE185D'] as const;
export const RADIUS = { control: 12, card: 14, header: 18, dialog: 20 };
export const SHADOW = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  header: '0 4px 16px rgba(0, 0, 0, 0.15)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.25)',
};
export const TOUCH_TARGET = 44;
/** Paper is white in the dark theme too. */
export const PAPER = '#FFFFFF';

const ThemeContext = createContext(light);

export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={useColorScheme() === 'dark' ? dark : light}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const lightSheet = StyleSheet.create<Styles>(build(light) as never);
  const darkSheet = StyleSheet.create<Styles>(build(dark) as never);
  return function useStyles(): Styles {
    return useTheme().isDark ? darkSheet : lightSheet;
  };
}
