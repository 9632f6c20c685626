import type { ReactElement } from 'react';

import { Button } from './Button';
import { TextField } from './TextField';

export function FilterField({
  value,
  onChange,
}: {
  value: string;
  onChange(text: string): void;
}): ReactElement {
  return (
    <TextField
      label="Filter"
      icon="magnify"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && <Button label="Clear filter" icon="close" iconOnly onPress={() => onChange('')} />
      }
    />
  );
}
