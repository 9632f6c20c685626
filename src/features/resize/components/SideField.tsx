import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/TextField';
import { CUSTOM_MM, readMillimetres } from '@/domain/resizing';

interface SideFieldProps {
  label: string;
  value: string;
  onChange(typed: string): void;
}

/** One side of a custom page. */
export function SideField({ label, value, onChange }: SideFieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  // On the way to 210, neither "2" nor "21" is a mistake.
  const isUnfinished = isFocused && /^\s*\d{0,2}$/.test(value);
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        hint={`${CUSTOM_MM.min} to ${CUSTOM_MM.max} mm`}
        error={isUnfinished ? undefined : readMillimetres(value).error}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
