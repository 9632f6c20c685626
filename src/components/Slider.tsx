import SystemSlider from '@react-native-community/slider';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { listenToKeys, spokenSlider } from '@/platform/input';
import type { KeyPress } from '@/platform/keyPress';

import { Label } from './Label';
import { TOUCH_TARGET, useTheme } from './theme';

const STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value as it is shown and read out, such as "70%". */
  format?(value: number): string;
  onChange(value: number): void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: SliderProps): ReactElement {
  const theme = useTheme();
  const view = useRef<View>(null);
  const text = format(value);
  const change = (wanted: number): void => {
    // Tablets report single-precision numbers, such as 0.30000001.
    const next = Number(Math.min(max, Math.max(min, wanted)).toFixed(4));
    if (next !== value) onChange(next);
  };
  const onKey = useEffectEvent(({ key, command }: KeyPress): boolean => {
    const steps = STEPS_BY_KEY[key];
    if (steps === undefined || command) return false;
    change(value + steps * step);
    return true;
  });
  useEffect(() => listenToKeys((press) => onKey(press), view.current), []);

  return (
    <View ref={view} {...spokenSlider(label, text, (direction) => change(value + direction * step))}>
      <View aria-hidden style={styles.heading}>
        <Label variant="label" color="secondaryText" style={styles.label}>
          {label}
        </Label>
        <Label variant="label" style={styles.value}>
          {text}
        </Label>
      </View>
      <SystemSlider
        // Only the browser reads the aria props. On tablets the view around it speaks.
        importantForAccessibility="no"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={text}
        tabIndex={0}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={change}
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.border}
        thumbTintColor={theme.accent}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  label: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
  track: { height: TOUCH_TARGET },
});
