import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Label } from './Label';
import { themedStyles, TOUCH_TARGET } from './theme';

export interface NamedColor {
  /** As #RRGGBB. */
  value: string;
  label: string;
}

export const PEN_COLORS: readonly NamedColor[] = [
  { value: '#111827', label: 'Black' },
  { value: '#1D4ED8', label: 'Blue' },
  { value: '#DC2626', label: 'Red' },
  { value: '#15803D', label: 'Green' },
  { value: '#EA580C', label: 'Orange' },
  { value: '#7E22CE', label: 'Purple' },
];

interface ColorChoiceProps {
  label: string;
  colors: readonly NamedColor[];
  value: string;
  onChange(value: string): void;
  /** Leaves the label to screen readers, where there is room for one row only. */
  compact?: boolean;
}

/** One of a few colours, as a labelled row of swatches that wraps. */
export function ColorChoice({ label, colors, value, onChange, compact }: ColorChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!compact && (
        <Label aria-hidden variant="label" color="secondaryText">
          {label}
        </Label>
      )}
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {colors.map(({ value: color, label: name }) => {
          const isChosen = color.toUpperCase() === value.toUpperCase();
          return (
            <Pressable
              key={color}
              role="radio"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => onChange(color)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
              <View style={[styles.ring, isChosen && styles.chosen]}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { gap: 6, flexShrink: 1 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 3 },
  ring: { flex: 1, padding: 3, borderRadius: TOUCH_TARGET / 2, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: theme.accent },
  swatch: {
    flex: 1,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    // Black ink must show on a dark card.
    borderColor: theme.isDark ? theme.secondaryText : 'rgba(0, 0, 0, 0.15)',
  },
  pressed: { opacity: 0.6 },
}));
