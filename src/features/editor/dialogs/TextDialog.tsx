import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { askToDiscard, Dialog } from '@/components/overlay/Dialog';
import { showOverlay } from '@/components/overlay/overlays';
import { TextField } from '@/components/TextField';
import { useLayout } from '@/components/useLayout';
import { messageOf } from '@/domain/errors';

const LINE_HEIGHT = 22;
const PADDING = 12;

interface TextRequest {
  title: string;
  label: string;
  initialText: string;
  hint?: string;
  /** Enter starts a new line. Without it, Enter applies, and the one line wraps so that all of it shows. */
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
    const isUnchanged = typed === request.initialText;
    if (isUnchanged || (await askToDiscard('Discard your text?', "What you typed hasn't been applied.")))
      close();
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
  const { textScale } = useLayout();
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
  const change = (entered: string): void => {
    // What is being checked is what will be applied.
    if (isSubmitting.current) return;
    const text = multiline ? entered : entered.replace(/[\r\n]+/g, ' ');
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
        multiline
        style={[styles.lines, { height: (multiline ? 5 : 3) * LINE_HEIGHT * textScale + 2 * PADDING }]}
        {...(!multiline && {
          onSubmitEditing: apply,
          submitBehavior: 'submit',
          // A browser's field of several lines submits only if it may lose the focus.
          blurOnSubmit: true,
          enterKeyHint: 'done',
          autoCapitalize: 'none',
        })}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: PADDING, textAlignVertical: 'top' } });
