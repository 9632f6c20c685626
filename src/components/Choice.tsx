import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Label } from './Label';
import { RADIUS, themedStyles, TOUCH_TARGET } from './theme';

interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few options, as a labelled row of chips that wraps. */
export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Label aria-hidden variant="label" color="secondaryText">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.chip, isChosen && styles.chosen, pressed && styles.pressed]}
            >
              <Label variant="row" color={isChosen ? 'onAccent' : 'text'} style={styles.text}>
                {option.label}
              </Label>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minWidth: 64,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.field,
  },
  chosen: { backgroundColor: theme.accent, borderColor: theme.accent },
  pressed: { opacity: 0.6 },
  text: { userSelect: 'none' },
}));
