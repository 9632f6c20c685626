import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import { messageOf } from '@/domain/errors';

import { TextField } from '../TextField';
import { Dialog } from './Dialog';

interface NameDialogProps {
  title: string;
  confirmLabel: string;
  initialName?: string;
  /** Says what would come of the name, if that needs saying, or rejects with the reason against it. */
  preview(typed: string): Promise<string | undefined>;
  /** Its rejection shows by the field, and the dialog stays. */
  submit(typed: string): Promise<void>;
  onCancel(): void;
  children?: ReactNode;
}

export function NameDialog(props: NameDialogProps): ReactElement {
  const { title, confirmLabel, initialName = '', preview, submit, onCancel, children } = props;
  const [typed, setTyped] = useState(initialName);
  const [feedback, setFeedback] = useState<{ hint?: string; error?: string }>({});
  const isSubmitting = useRef(false);

  const previewTyped = useEffectEvent(preview);
  useEffect(() => {
    let isLatest = true;
    // An empty field is not an error until it is submitted.
    const outcome = typed.trim() === '' ? Promise.resolve(undefined) : previewTyped(typed);
    void outcome
      .then(
        (hint) => ({ hint }),
        (error: unknown) => ({ error: messageOf(error) }),
      )
      .then((next) => isLatest && setFeedback(next));
    return () => {
      isLatest = false;
    };
  }, [typed]);

  const confirm = (): void => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    submit(typed).catch((error: unknown) => {
      isSubmitting.current = false;
      setFeedback({ error: messageOf(error) });
    });
  };

  return (
    <Dialog
      title={title}
      buttons={[
        { label: 'Cancel', onPress: onCancel },
        { label: confirmLabel, variant: 'primary', onPress: confirm },
      ]}
    >
      <TextField
        label="Name"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        {...feedback}
      />
      {children}
    </Dialog>
  );
}
