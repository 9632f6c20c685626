import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { messageOf } from '@/domain/errors';
import { acceptAddress } from '@/domain/webAddress';

interface AddressBarProps {
  /** Of the page that is shown. The field follows it, except while something typed has yet to be opened. */
  address: string;
  onOpen(address: URL): void;
}

export function AddressBar({ address, onOpen }: AddressBarProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const text = typed ?? address;

  function submit(): void {
    try {
      onOpen(acceptAddress(text));
      setTyped(null);
      Keyboard.dismiss();
    } catch (refusal) {
      setError(messageOf(refusal));
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          label="Web address"
          icon="web"
          value={text}
          error={error}
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          inputMode="url"
          enterKeyHint="go"
          submitBehavior="submit"
          onChangeText={(changed) => {
            setTyped(changed);
            setError(undefined);
          }}
          onSubmitEditing={submit}
        />
      </View>
      <Button label="Load" variant="secondary" style={styles.button} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
  button: { paddingHorizontal: 20 },
});
