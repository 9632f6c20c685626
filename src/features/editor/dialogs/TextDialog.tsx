import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ask, Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { TextField } from '@/components/TextField';
import { messageOf } from '@/domain/errors';

interface TextRequest {
  title: string;
  label: string;
  initialText: string;
  hint?: string;
  multiline?: boolean;
  /** Its rejection shows by the field, and the typed text stays. `signal` aborts when the dialog is closed. */
  submit(typed: string, signal: AbortSignal): Promise<void>;
}

export function askForText(request: TextRequest): void {
  const work = new AbortController();
  let typed = request.initialText;
  let close = (): void => undefined;
  // Escape and Android's back button are easily pressed by mistake.
  const dismiss = async (): Promise<void> => {
    const answers = [{ label: 'Discard', variant: 'danger' }] as const;
    const question = { title: 'Discard your text?', message: "What you typed hasn't been applied.", answers };
    if (typed === request.initialText || (await ask(question))) close();
  };
  void showOverlay((closeOverlay) => {
    close = () => {
      work.abort();
      closeOverlay();
    };
    return <TextDialog {...request} signal={work.signal} onType={(text) => (typed = text)} onClose={close} />;
  }, dismiss);
}

interface TextDialogProps extends TextRequest {
  signal: AbortSignal;
  onType(text: string): void;
  onClose(): void;
}

function TextDialog(props: TextDialogProps): ReactElement {
  const { title, label, initialText, hint, multiline, submit, signal, onType, onClose } = props;
  const [typed, setTyped] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isBusy, setBusy] = useState(false);
  const isSubmitting = useRef(false);

  const apply = (): void => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setBusy(true);
    submit(typed, signal).then(onClose, (reason: unknown) => {
      isSubmitting.current = false;
      setBusy(false);
      setError(messageOf(reason));
    });
  };
  const change = (text: string): void => {
    // What is being checked is what will be applied.
    if (isSubmitting.current) return;
    setTyped(text);
    setError(undefined);
    onType(text);
  };

  return (
    <Dialog
      title={title}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Apply', variant: 'primary', disabled: isBusy, onPress: apply },
      ]}
    >
      <TextField
        label={label}
        value={typed}
        onChangeText={change}
        error={error}
        hint={isBusy ? 'Applying…' : hint}
        autoFocus
        {...(multiline
          ? { multiline, style: styles.lines }
          : {
              onSubmitEditing: apply,
              submitBehavior: 'submit',
              blurOnSubmit: false,
              enterKeyHint: 'done',
              autoCapitalize: 'none',
            })}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ lines: { height: 140, paddingVertical: 12, textAlignVertical: 'top' } });
